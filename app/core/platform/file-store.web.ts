import type { ByteSource, FileStore, Fill } from '@eme/client/core/files';
import { databaseNamed } from './database.web';

/** It is part of the stored format. */
const PIECE_BYTES = 1024 * 1024;

export const sourceOfBlob = (blob: Blob): ByteSource => ({
  size: blob.size,
  read: async (from, to) => new Uint8Array(await blob.slice(from, to).arrayBuffer()),
});

/** Each piece becomes a blob at once, which takes it out of the page's memory. */
export async function blobOf(fill: Fill, type?: string) {
  const pieces: Blob[] = [];
  await fill((bytes) => Promise.resolve(void pieces.push(new Blob([bytes]))));
  return new Blob(pieces, { type });
}

/**
 * A file is its size under its name, and its bytes in pieces under `[name, index]`, because WebKit stores no blob in
 * a private window. The size is written last, so a file is whole or missing. Release 0.1.0 kept a blob under the name.
 */
export function openFileStore(storeName: string): FileStore {
  const database = databaseNamed(`eme-files-${storeName}`, 'files');
  const piecesOf = (name: string, first = 0, last = Infinity) => IDBKeyRange.bound([name, first], [name, last]);
  const remove = (name: string) => database.write((store) => [store.delete(name), store.delete(piecesOf(name))]);

  async function read(name: string, from: number, to: number) {
    const first = Math.floor(from / PIECE_BYTES);
    const range = piecesOf(name, first, Math.max(first, Math.ceil(to / PIECE_BYTES) - 1));
    const pieces = await database.read((store) => store.getAll(range) as Promise<ArrayBuffer[]>);
    const start = first * PIECE_BYTES;
    return sourceOfBlob(new Blob(pieces)).read(from - start, to - start);
  }

  return {
    async write(name, fill) {
      const blob = await blobOf(fill);
      await remove(name);
      try {
        for (let index = 0; index * PIECE_BYTES < blob.size; index++) {
          const piece = await blob.slice(index * PIECE_BYTES, (index + 1) * PIECE_BYTES).arrayBuffer();
          await database.write((store) => [store.put(piece, [name, index])]);
        }
        await database.write((store) => [store.put(blob.size, name)]);
      } catch (error) {
        await remove(name);
        throw error;
      }
    },
    async open(name) {
      const stored = await database.read((store) => store.get(name) as Promise<number | Blob | undefined>);
      if (typeof stored !== 'number') return stored && sourceOfBlob(stored);
      return { size: stored, read: (from, to) => read(name, from, to) };
    },
    remove,
    clear: () => database.write((store) => [store.clear()]),
  };
}
