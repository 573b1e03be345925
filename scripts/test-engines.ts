import { ensureOtherBrowsers } from './programs';
import { run } from './run';
import { buildWebIfStale } from './web-build';

ensureOtherBrowsers();
buildWebIfStale();
run(['npx vitest run --config tests/engines/vitest.config.ts', ...process.argv.slice(2)].join(' '));
