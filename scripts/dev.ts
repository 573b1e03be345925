import { spawn } from 'node:child_process';
import { APP_DIR, EXPO_ENVIRONMENT, ROOT, run } from './run';

// The API restarts when its source changes, and Metro reloads the app.
const api = spawn(
  process.execPath,
  ['--import', 'tsx', '--watch', '--watch-preserve-output', 'scripts/dev-server.ts'],
  {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
process.on('exit', () => api.kill());

const EXPO_PUBLIC_SERVER_URL = process.env.PUBLIC_URL ?? `http://127.0.0.1:${process.env.PORT ?? 8080}`;
run('npx expo start --port 8081', { cwd: APP_DIR, env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL } });
process.exit();
