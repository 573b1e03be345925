import { run } from './run';

// The faults at their full size, on both databases, and every way of installing.
const long = { env: { TEST_LONG: '1' } };
const options = 'tests/hosting --reporter verbose --no-file-parallelism';
run(`npm run --silent test:unit -- ${options}`, long);
run(`npm run --silent test:cluster -- ${options}`, long);
run('npm run --silent test:install', long);
run('npm run --silent test:unit -- tests/simulation tests/lying-server', { env: { SIMULATED_OPERATIONS: '20000' } });
