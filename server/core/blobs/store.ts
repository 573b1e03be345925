import type { Readable } from 'node:stream';

/** Keys are made by the server, as `kind/id`. A blob never changes, and is there whole or not at all. */
export interface BlobStore {
  /** Resolves once it is safely stored. A stream is left open on failure, so that its sender can be told why. */
  put(key: string, content: Uint8Array | Readable): Promise<void>;
  get(key: string): Promise<Readable | undefined>;
  remove(key: string): Promise<void>;
  list(): AsyncIterable<{ key: string; bytes: number }>;
}

export const withoutClosing = (content: Readable) => content.iterator({ destroyOnReturn: false });
