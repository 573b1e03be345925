import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

// Systems hand out ports from 32768 up, to port 0 and to outgoing connections alike. These all lie below that.
const FIRST_PORT = 20_000;
const PORTS = 6000;

// They are taken in turn, because `fetch` would use a connection that it still has to the last server on the same port.
let taken = randomInt(PORTS);
const reservations = new Map<number, Server>();

function listenOn(port: number) {
  const server = createServer().unref().listen(port, '127.0.0.1');
  return once(server, 'listening').then(
    () => server,
    () => undefined,
  );
}

/**
 * Gives a port that stays free while its program starts or restarts. Tests in other processes keep off it, because
 * this process listens on the port's twin until `releasePort` or its own end.
 */
export async function reservePort() {
  for (let tries = 0; tries < PORTS; tries++) {
    const port = FIRST_PORT + (taken++ % PORTS);
    const twin = await listenOn(port + PORTS);
    const probe = twin && (await listenOn(port));
    if (probe) {
      await once(probe.close(), 'close');
      reservations.set(port, twin);
      return port;
    }
    twin?.close();
  }
  throw new Error('No port is free');
}

export function releasePort(port: number) {
  reservations.get(port)?.close();
  reservations.delete(port);
}
