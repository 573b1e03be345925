import { defineConfig } from 'vitest/config';
import base from '../../vitest.config.ts';

export default defineConfig({
  test: { ...base.test, include: ['tests/engines/*.check.ts'], testTimeout: 300_000 },
});
