// `npm run test:long` runs all of this. With test files as arguments, it runs only those simulations.
import { availableParallelism } from 'node:os';
import concurrently from 'concurrently';
import { ROOT, run } from './run';

const { SIMULATED_OPERATIONS = '20000', CORES = availableParallelism() } = process.env;
const asked = process.argv.slice(2);

if (asked.length === 0) {
  // The faults at their full size, on both databases, and every way of installing.
  const long = { env: { TEST_LONG: '1' } };
  const options = 'tests/hosting --reporter verbose --no-file-parallelism';
  run(`npm run --silent test:unit -- ${options}`, long);
  run(`npm run --silent test:cluster -- ${options}`, long);
  run('npm run --silent test:install', long);
}

// A simulation keeps one core busy, so each core gets a process and a share of the seeds.
const files = asked.length > 0 ? asked.join(' ') : 'tests/simulation tests/lying-server';
const shares = Array.from({ length: Number(CORES) }, (_, index) => `${index + 1}/${CORES}`);
const commands = shares.map((share) => ({
  name: share,
  command: `npm run --silent test:unit -- ${files} -t "^seed " --reporter verbose --no-file-parallelism`,
  env: { SIMULATED_OPERATIONS, SEED_SHARE: share },
}));
await concurrently(commands, { cwd: ROOT }).result.catch(() => (process.exitCode = 1));
