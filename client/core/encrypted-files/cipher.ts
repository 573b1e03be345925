import { fromBase64, toBase64, type Bytes } from '@eme/protocol/core/bytes';
import { Refusal } from '@eme/protocol/core/errors';
import { CHUNK_BYTES, CHUNK_TAG_BYTES, sealedSizeOf, type LocalFileReference } from '@eme/protocol/core/encrypted-file';
import type { Append, ByteSource } from '../files';

/** Chunks being read and ciphered while an earlier one is written. */
const CHUNKS_AT_ONCE = 4;
const DIGEST_BYTES = 32;

/** A file's key is used for nothing else, so a chunk's place can be its nonce. That also pins the order and the end. */
function cipherAt(index: number, count: number) {
  const iv = new Uint8Array(12);
  new DataView(iv.buffer).setUint32(7, index);
  iv[11] = Number(index === count - 1);
  return { name: 'AES-GCM', iv };
}

const importKey = (subtle: SubtleCrypto, key: string) =>
  subtle.importKey('raw', fromBase64(key), { name: 'AES-GCM' }, false, ['encrypt', 'decrypt']);

/** Appends each chunk's `output` in order, and gives the hash of the `sealed` ones. */
async function transform(
  subtle: SubtleCrypto,
  count: number,
  convert: (index: number) => Promise<{ sealed: Bytes; output: Bytes }>,
  append: Append,
) {
  const digests = new Uint8Array(count * DIGEST_BYTES);
  const working: Promise<Bytes>[] = [];
  async function work(index: number) {
    const { sealed, output } = await convert(index);
    digests.set(new Uint8Array(await subtle.digest('SHA-256', sealed)), index * DIGEST_BYTES);
    return output;
  }
  for (let started = 0; started < count || working.length > 0;) {
    while (started < count && working.length < CHUNKS_AT_ONCE) {
      const next = work(started++);
      // Its failure is reported when its turn comes.
      next.catch(() => undefined);
      working.push(next);
    }
    await append(await (working.shift() as Promise<Bytes>));
  }
  return toBase64(new Uint8Array(await subtle.digest('SHA-256', digests)));
}

/** A chunk's buffer is used again by the one that `transform` starts when it has finished with that chunk. */
function chunksOf(source: ByteSource, size: number) {
  const buffers: Bytes[] = [];
  return (index: number) => {
    const [from, to] = [index * size, Math.min(source.size, (index + 1) * size)];
    const buffer = (buffers[index % CHUNKS_AT_ONCE] ??= new Uint8Array(to - from));
    return source.read(from, to, buffer.subarray(0, to - from));
  };
}

/** Gives the file's hash. */
export async function sealFile(subtle: SubtleCrypto, key: string, source: ByteSource, append: Append) {
  const secret = await importKey(subtle, key);
  const count = Math.ceil(source.size / CHUNK_BYTES);
  const chunkAt = chunksOf(source, CHUNK_BYTES);
  const seal = async (index: number) => {
    const plain = await chunkAt(index);
    const sealed = new Uint8Array(await subtle.encrypt(cipherAt(index, count), secret, plain));
    return { sealed, output: sealed };
  };
  return transform(subtle, count, seal, append);
}

/** What was appended must be thrown away if this rejects: the hash is known only at the end. */
export async function openFile(subtle: SubtleCrypto, file: LocalFileReference, source: ByteSource, append: Append) {
  if (source.size !== sealedSizeOf(file.bytes)) throw new Refusal('file_damaged');
  const secret = await importKey(subtle, file.key);
  const count = Math.ceil(file.bytes / CHUNK_BYTES);
  const chunkAt = chunksOf(source, CHUNK_BYTES + CHUNK_TAG_BYTES);
  const open = async (index: number) => {
    const sealed = await chunkAt(index);
    const plain = await subtle.decrypt(cipherAt(index, count), secret, sealed).catch(() => {
      throw new Refusal('file_damaged');
    });
    return { sealed, output: new Uint8Array(plain) };
  };
  if ((await transform(subtle, count, open, append)) !== file.hash) throw new Refusal('file_damaged');
}

/** Seals a file's content under another key, a chunk at a time. Gives the new hash. */
export async function resealFile(
  subtle: SubtleCrypto,
  file: LocalFileReference,
  source: ByteSource,
  key: string,
  append: Append,
) {
  const secret = await importKey(subtle, key);
  const count = Math.ceil(file.bytes / CHUNK_BYTES);
  const digests = new Uint8Array(count * DIGEST_BYTES);
  let index = 0;
  await openFile(subtle, file, source, async (plain) => {
    const sealed = new Uint8Array(await subtle.encrypt(cipherAt(index, count), secret, plain));
    digests.set(new Uint8Array(await subtle.digest('SHA-256', sealed)), index++ * DIGEST_BYTES);
    await append(sealed);
  });
  return toBase64(new Uint8Array(await subtle.digest('SHA-256', digests)));
}
