import { existsSync } from 'node:fs';
import { mkdir, open, opendir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';
import { Readable } from 'node:stream';
import { withoutClosing, type BlobStore } from './store';

const UNFINISHED = '.part';

function unlessMissing(error: NodeJS.ErrnoException) {
  if (error.code !== 'ENOENT') throw error;
  return undefined;
}

/** Makes a new name in it survive a power cut. Windows has no such call, and needs none. */
async function syncDirectory(path: string) {
  if (process.platform === 'win32') return;
  const directory = await open(path);
  await directory.sync().finally(() => directory.close());
}

export class DiskBlobs implements BlobStore {
  constructor(private readonly directory: string) {}

  async put(key: string, content: Uint8Array | Readable) {
    const path = join(this.directory, key);
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(path + UNFINISHED, content instanceof Readable ? withoutClosing(content) : content, {
        flush: true,
      });
      await rename(path + UNFINISHED, path);
      await syncDirectory(dirname(path));
    } catch (error) {
      await this.remove(key);
      throw error;
    }
  }

  async get(key: string) {
    return (await open(join(this.directory, key)).catch(unlessMissing))?.createReadStream();
  }

  async remove(key: string) {
    for (const name of [key, key + UNFINISHED]) await rm(join(this.directory, name), { force: true });
  }

  async *list(folder = this.directory): ReturnType<BlobStore['list']> {
    if (!existsSync(folder)) return;
    for await (const entry of await opendir(folder)) {
      const path = join(folder, entry.name);
      if (entry.isDirectory()) yield* this.list(path);
      const file = entry.isFile() && !path.endsWith(UNFINISHED) && (await stat(path).catch(unlessMissing));
      if (file) yield { key: relative(this.directory, path).replaceAll(sep, '/'), bytes: file.size };
    }
  }
}
