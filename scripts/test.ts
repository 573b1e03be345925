import { ensureChromium } from './chromium';
import { run } from './run';

const SIDE_BY_SIDE = 'npx concurrently --group --timings --max-processes 100% --kill-others-on-fail';

ensureChromium();
run(`${SIDE_BY_SIDE} npm:test:phones npm:build:web npm:lint npm:types`);
// These two each keep every core busy by themselves.
run('npm run test:unit');
run('npm run test:browser');
