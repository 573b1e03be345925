import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { reservePort } from './ports';
import { scratchDirectory, startProgram } from './programs';

/** coturn on loopback, which relays to nowhere else. `environment` points a server at it. */
export async function startCoturn() {
  const [port, directory, secret] = [await reservePort(), scratchDirectory('coturn'), randomBytes(16).toString('hex')];
  const options = [
    ['listening-ip=127.0.0.1', 'relay-ip=127.0.0.1', `listening-port=${port}`, 'no-tls', 'no-dtls', 'no-cli'],
    ['use-auth-secret', `static-auth-secret=${secret}`, 'realm=eme.test', 'relay-threads=1'],
    ['allow-loopback-peers', 'denied-peer-ip=0.0.0.0-255.255.255.255', 'allowed-peer-ip=127.0.0.1'],
    ['log-file=stdout', `pidfile=${join(directory, 'pid')}`, `db=${join(directory, 'db')}`],
  ];
  const args = ['-n', ...options.flat().map((option) => `--${option}`)];
  const running = await startProgram('turnserver', args, { port, directory });
  return {
    stop: () => running.stop('SIGKILL'),
    environment: { TURN_URLS: `turn:127.0.0.1:${port}`, TURN_SECRET: secret },
  };
}
