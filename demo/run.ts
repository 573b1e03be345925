import { serveUntilStopped } from '@eme/server/serve';
import { buildWebIfStale, WEB_ROOT } from '../scripts/web-build';
import { addDemoFriends, throwawayDirectory } from './demo';

// A port of its own, since a browser keeps its sign-in by address.
const environment = {
  PORT: '8090',
  SMTP_PORT: '0',
  ...process.env,
  PUBLIC_URL: undefined,
  DATA_DIR: throwawayDirectory(),
};
const stopFriends = await addDemoFriends(await serveUntilStopped({ environment, webRoot: WEB_ROOT }, buildWebIfStale));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopFriends());
console.log(
  'This is a demo, and is erased when it stops. Create an account, and accept the three requests that are then waiting.',
);
