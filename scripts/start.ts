import { serveUntilStopped } from '@eme/server/serve';
import { buildWebIfStale, WEB_ROOT } from './web-build';

await serveUntilStopped({ environment: process.env, webRoot: WEB_ROOT }, buildWebIfStale);
