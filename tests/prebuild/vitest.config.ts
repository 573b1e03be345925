import { defineConfig } from 'vitest/config';

// These read what `npm run check:phones` has just generated.
export default defineConfig({ test: { include: ['tests/prebuild/*.check.ts'] } });
