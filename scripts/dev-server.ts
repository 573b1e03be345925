import { serveUntilStopped } from '@eme/server/serve';
import { join } from 'node:path';
import { buildGuestPages } from './guest-build';
import { APP_DIR } from './run';

// Metro serves the app, but the booking pages belong to this port.
const webRoot = join(APP_DIR, '.expo', 'guest-pages');
await serveUntilStopped({ environment: process.env, webRoot }, () => buildGuestPages(webRoot));
