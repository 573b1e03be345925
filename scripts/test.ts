import { ensureChromium } from './chromium';
import { run } from './run';

const SIDE_BY_SIDE = 'npx concurrently --group --timings --max-processes 100% --kill-others-on-fail';

ensureChromium();
// The unit tests start when the first of the others ends, and take up the cores that the slowest would leave idle.
run(`${SIDE_BY_SIDE} npm:test:phones npm:build:web npm:lint npm:types npm:test:unit`);
// These press and hold for set times, so they have the machine to themselves.
run('npm run test:browser');
