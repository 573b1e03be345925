import type { Bytes } from '@eme/protocol/core/bytes';

/** A file that is read a piece at a time, so that its size does not decide our memory. */
export interface ByteSource {
  size: number;
  /** `room` is as long as the piece. A source that can will put the piece there, rather than in a new buffer. */
  read(from: number, to: number, room?: Bytes): Promise<Bytes>;
}

export type Append = (bytes: Bytes) => Promise<void>;
/** Gives a file its content, in order. */
export type Fill = (append: Append) => Promise<void>;

/** One account's files on this device. Nothing private is put here unencrypted. */
export interface FileStore {
  /** The file exists only if `fill` succeeds. */
  write(name: string, fill: Fill): Promise<void>;
  open(name: string): Promise<ByteSource | undefined>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

export const sourceOfBytes = (bytes: Bytes): ByteSource => ({
  size: bytes.length,
  read: (from, to) => Promise.resolve(bytes.slice(from, to)),
});
