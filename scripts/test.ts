import { ensureChromium } from './chromium';
import { run } from './run';

ensureChromium();
for (const step of ['lint', 'types', 'test:unit', 'test:phones', 'test:browser']) {
  console.log(`\n== ${step}`);
  run(`npm run --silent ${step}`);
}
