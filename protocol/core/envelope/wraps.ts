import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

export const KEY_BYTES = 32;
export const TAG_BYTES = 16;
const ID_BYTES = 16;
const COUNTER_BYTES = 4;

/** As one device gets it: the counter, and then the box. A skip is as wide, so that a list of both can be sliced. */
export const WRAP_BYTES = COUNTER_BYTES + KEY_BYTES + TAG_BYTES;
/** As the sender lists it, after the id of its device. */
export const LISTED_WRAP_BYTES = ID_BYTES + WRAP_BYTES;

/** The `counter` of a wrap for a recovery phrase, whose keys never rotate. */
export const RECOVERY_COUNTER = 0;
/** In place of a counter, this marks a skip. The next byte is its reason. */
const SKIPPED = 0xffffffff;

/**
 * The sender's claim of why a device has no wrap. `unlisted` and `dormant` repeat the server's word, and it
 * refuses them when they are out of date. `unapproved` is the sender's own decision.
 */
const SKIP_REASONS = ['bad_key', 'unapproved', 'unlisted', 'dormant'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** The content key, boxed for one device. `counter` names the day key that opens it. */
export interface Wrap {
  counter: number;
  box: Uint8Array;
}

export interface Skip {
  reason: SkipReason;
}

export type Listed<Item> = Item & { deviceId: string };

export function writeWrap(wrap: Wrap | Skip, into = new Uint8Array(WRAP_BYTES), at = 0) {
  const counter = 'box' in wrap ? wrap.counter : SKIPPED;
  for (let index = 0; index < COUNTER_BYTES; index++) into[at + index] = counter >>> (24 - 8 * index);
  into.set('box' in wrap ? wrap.box : [SKIP_REASONS.indexOf(wrap.reason)], at + COUNTER_BYTES);
  return into;
}

/** Throws for bytes that are neither. A box of version 1 is longer, so the box is whatever follows the counter. */
export function readWrap(bytes: Uint8Array): Wrap | Skip {
  if (bytes.length < WRAP_BYTES) throw new RangeError('The wrap is too short');
  let counter = 0;
  for (let index = 0; index < COUNTER_BYTES; index++) counter = counter * 256 + (bytes[index] as number);
  if (counter !== SKIPPED) return { counter, box: bytes.subarray(COUNTER_BYTES) };
  const reason = SKIP_REASONS[bytes[COUNTER_BYTES] as number];
  if (!reason) throw new RangeError('The reason for a skip is not known');
  return { reason };
}

export function writeWrapList(listed: Listed<Wrap | Skip>[]) {
  const bytes = new Uint8Array(listed.length * LISTED_WRAP_BYTES);
  listed.forEach((wrap, index) => {
    bytes.set(hexToBytes(wrap.deviceId), index * LISTED_WRAP_BYTES);
    writeWrap(wrap, bytes, index * LISTED_WRAP_BYTES + ID_BYTES);
  });
  return bytes;
}

export function readWrapList(bytes: Uint8Array) {
  const wraps: Listed<Wrap>[] = [];
  const skips: Listed<Skip>[] = [];
  for (let at = 0; at < bytes.length; at += LISTED_WRAP_BYTES) {
    const deviceId = bytesToHex(bytes.subarray(at, at + ID_BYTES));
    const wrap = readWrap(bytes.subarray(at + ID_BYTES, at + LISTED_WRAP_BYTES));
    if ('box' in wrap) wraps.push({ deviceId, counter: wrap.counter, box: wrap.box });
    else skips.push({ deviceId, reason: wrap.reason });
  }
  return { wraps, skips };
}
