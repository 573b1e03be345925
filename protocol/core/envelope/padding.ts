import { toUtf8 } from '../bytes';

const SMALLEST_BUCKET = 256;
const LARGEST_STEP = 4096;
const SPACE = 0x20;

/** Powers of two up to 4 KiB, then steps of 4 KiB. */
export const bucketFor = (length: number) =>
  length > LARGEST_STEP
    ? Math.ceil(length / LARGEST_STEP) * LARGEST_STEP
    : Math.max(SMALLEST_BUCKET, 2 ** Math.ceil(Math.log2(length)));

/** JSON ignores trailing spaces, so nothing has to be removed after opening. */
export function padJson(content: unknown, atLeastBytes = 0): Uint8Array {
  const json = toUtf8(JSON.stringify(content));
  const padded = new Uint8Array(bucketFor(Math.max(json.length, atLeastBytes))).fill(SPACE);
  padded.set(json);
  return padded;
}
