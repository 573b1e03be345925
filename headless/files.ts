import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { ByteSource, FileStore } from '@eme/client/core/files';

export async function sourceOfPath(path: string): Promise<ByteSource> {
  const { size } = await stat(path);
  return {
    size,
    async read(from, to, bytes = new Uint8Array(Math.min(to, size) - from)) {
      const file = await open(path);
      await file.read(bytes, 0, bytes.length, from).finally(() => file.close());
      return bytes;
    },
  };
}

export function fileStoreIn(directory: string): FileStore {
  return {
    async write(name, fill) {
      await mkdir(directory, { recursive: true });
      const partial = join(directory, randomUUID());
      const file = await open(partial, 'a');
      try {
        await fill((bytes) => file.appendFile(bytes));
        await rename(partial, join(directory, name));
      } finally {
        await file.close();
        await rm(partial, { force: true });
      }
    },
    open: (name) => sourceOfPath(join(directory, name)).catch(() => undefined),
    remove: (name) => rm(join(directory, name), { force: true }),
    clear: () => rm(directory, { recursive: true, force: true }),
  };
}
