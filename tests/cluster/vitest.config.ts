import { defineConfig, mergeConfig } from 'vitest/config';
import base from '../../vitest.config.ts';

export default mergeConfig(
  base,
  defineConfig({
    test: { include: ['tests/cluster/*.check.ts'], globalSetup: 'tests/cluster/start-services.ts' },
  }),
);
