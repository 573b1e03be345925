import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createWorld } from '../support/setup';

function launch(settings: Record<string, string>) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'eme-process-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'scripts/dev-server.ts'], {
    env: { PATH: process.env.PATH, DATA_DIR, PORT: '0', SMTP_PORT: '0', ...settings },
  });
  onTestFinished(() => {
    child.kill();
    rmSync(DATA_DIR, { recursive: true, force: true });
  });
  return { child, DATA_DIR, ended: Promise.all([text(child.stderr), once(child, 'exit').then(([code]) => code)]) };
}

describe('the server as a program', () => {
  test('a busy port and a bad setting each get one clear line', async () => {
    const { port } = new URL((await createWorld()).url);
    expect(await Promise.all([launch({ PORT: port }).ended, launch({ PUBLIC_URL: 'example.org' }).ended])).toEqual([
      [`Port ${port} is in use. Stop what uses it, or set PORT.\n`, 1],
      ['PUBLIC_URL must be an address with no path, such as https://chat.example.org.\n', 1],
    ]);
  });

  test('it prints its address, describes its routes, and stops cleanly on a signal', async () => {
    const { child, DATA_DIR, ended } = launch({});
    const [url] = /http:\S+/.exec(String(await once(child.stdout, 'data')));
    const health = await fetch(`${url}/healthz`);
    expect(health.status).toBe(200);
    expect(health.headers.get('content-security-policy')).toMatch(/default-src 'none';script-src 'self'[; ]/);
    const { paths } = await (await fetch(`${url}/openapi.json`)).json();
    expect(paths['/users/{id}'].get.parameters).toMatchObject([{ name: 'id', in: 'path', required: true }]);
    expect(paths['/auth/signin'].post.requestBody.content['application/json'].schema.required).toEqual([
      'email',
      'password',
    ]);

    child.kill('SIGTERM');
    expect(await ended).toEqual(['', 0]);
    expect(existsSync(join(DATA_DIR, 'server.sqlite-wal'))).toBe(false);
  });
});
