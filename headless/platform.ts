import { randomBytes, randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ClientPlatform } from '@eme/client/client';
import { scriptKem } from '@eme/client/core/keys/kems';
import type { KeyValueStore } from '@eme/client/core/platform';
import { createSession } from '@eme/client/session';
import { WebSocket } from 'ws';
import { fileStoreIn } from './files';

/** What a device would keep on disk. Give the same one to a new platform to restart the device. */
export interface Disk {
  stores: Map<string, Map<string, string>>;
  secrets: Map<string, string>;
  /** Made when the first file is written. */
  directory: string;
}

export const emptyDisk = (): Disk => ({
  stores: new Map(),
  secrets: new Map(),
  directory: join(tmpdir(), `eme-files-${randomUUID()}`),
});

function storeOn(records: Map<string, string>): KeyValueStore {
  return {
    getMany: (keys) => Promise.resolve(Object.fromEntries(keys.map((key) => [key, records.get(key) ?? null]))),
    setMany: (entries) => Promise.resolve(Object.entries(entries).forEach(([key, value]) => records.set(key, value))),
    removeMany: (keys) => Promise.resolve(keys.forEach((key) => records.delete(key))),
    clear: () => Promise.resolve(records.clear()),
  };
}

/** Node's `fetch` keeps copies of a body of bytes long after the request. It makes none of a stream that cannot be redirected. */
const fetchWithoutCopies: ClientPlatform['fetch'] = (url, init) => {
  if (!(init?.body instanceof Uint8Array)) return fetch(url, init);
  const headers = { ...init.headers, 'content-length': `${init.body.length}` };
  const body = new ReadableStream({
    start(stream) {
      stream.enqueue(init.body);
      stream.close();
    },
  });
  return fetch(url, { ...init, headers, body, duplex: 'half', redirect: 'error', window: null } as RequestInit);
};

/** Runs the real client in Node with no screen, for the tests, the demo and the benchmarks. */
export function createHeadlessPlatform(disk = emptyDisk()): ClientPlatform {
  return {
    deviceName: 'Headless',
    openStore(name) {
      const records = disk.stores.get(name) ?? new Map<string, string>();
      disk.stores.set(name, records);
      return storeOn(records);
    },
    openFiles: (name) => fileStoreIn(join(disk.directory, name)),
    secrets: {
      get: (name) => Promise.resolve(disk.secrets.get(name) ?? null),
      set: (name, value) => Promise.resolve(void disk.secrets.set(name, value)),
      remove: (name) => Promise.resolve(void disk.secrets.delete(name)),
    },
    loadSession: () => Promise.resolve(createSession),
    subtle: crypto.subtle,
    kem: scriptKem,
    random: randomBytes,
    now: Date.now,
    elapsed: () => performance.now(),
    fetch: fetchWithoutCopies,
    openSocket(url, listener) {
      const socket = new WebSocket(url);
      socket.on('open', () => listener.onOpen());
      socket.on('message', (data: Buffer, isBinary) => listener.onMessage(isBinary ? data : data.toString()));
      socket.on('close', () => listener.onClose());
      socket.on('error', () => listener.onClose());
      return { send: (frame) => socket.send(frame), close: () => socket.terminate() };
    },
    watchNetwork: () => () => undefined,
    reportError: (error) => console.error(error),
    retryDelayMs: 500,
  };
}
