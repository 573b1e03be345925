import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { ByteSource, FileStore } from '@eme/client/core/files';

export async function sourceOfPath(path: string): Promise<ByteSource> {
  const { size } = await stat(path);
  return {
    size,
    async read(from, to) {
      const bytes = new Uint8Array(Math.min(to, size) - from);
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
    async upload(name, url, { headers, signal, onProgress }) {
      const { size } = await stat(join(directory, name));
      const posting = request(url, { method: 'POST', headers: { ...headers, 'content-length': size }, signal });
      const file = createReadStream(join(directory, name));
      file.on('data', () => onProgress(file.bytesRead)).on('error', (error) => posting.destroy(error));
      // A refusal can close the connection after its reply, while the body is still being sent.
      file.pipe(posting.on('error', () => undefined).on('close', () => file.destroy()));
      const [reply] = (await once(posting, 'response')) as [IncomingMessage];
      return { status: reply.statusCode ?? 0, body: await text(reply) };
    },
  };
}
