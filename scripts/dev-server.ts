import { serveUntilStopped } from '@eme/server/serve';

await serveUntilStopped({ environment: process.env });
