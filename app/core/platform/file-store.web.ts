import type { ByteSource, FileStore, Fill } from '@eme/client/core/files';
import { openDB } from 'idb';

const STORE = 'files';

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

export function openFileStore(storeName: string): FileStore {
  let opening: ReturnType<typeof openDB> | undefined;
  const database = () =>
    (opening ??= openDB(`eme-files-${storeName}`, 1, { upgrade: (db) => void db.createObjectStore(STORE) }));
  const get = async (name: string) => (await (await database()).get(STORE, name)) as Blob | undefined;
  return {
    write: async (name, fill) => void (await (await database()).put(STORE, await blobOf(fill), name)),
    open: (name) => get(name).then((blob) => blob && sourceOfBlob(blob)),
    remove: async (name) => (await database()).delete(STORE, name),
    clear: async () => (await database()).clear(STORE),
  };
}
