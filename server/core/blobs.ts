import { createReadStream } from 'node:fs';
import { mkdir, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

/** Files under the data directory. Keys are made by the server, as `kind/id`, and a blob never changes. */
export class BlobStore {
  constructor(private readonly directory: string) {}

  /** Resolves once it is on the disk. */
  async put(key: string, content: Uint8Array | Readable, _bytes?: number) {
    const path = join(this.directory, key);
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(path, content, { flush: true });
    } catch (error) {
      await this.remove(key);
      throw error;
    }
  }

  async get(key: string): Promise<Readable | undefined> {
    const path = join(this.directory, key);
    return stat(path).then(
      () => createReadStream(path),
      () => undefined,
    );
  }

  remove(key: string) {
    return rm(join(this.directory, key), { force: true });
  }
}
