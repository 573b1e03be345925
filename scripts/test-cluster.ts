import { ensureClusterPrograms } from './programs';
import { run } from './run';

ensureClusterPrograms();
run(['npx vitest run --config tests/cluster/vitest.config.ts', ...process.argv.slice(2)].join(' '));
