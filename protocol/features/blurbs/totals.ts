import { hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { base64UpTo, fromBase64, toBase64 } from '../../core/bytes';
import { hashedId, idSchema } from '../../core/ids';
import { MAX_FRIENDS } from '../people/api';

// A poll's totals travel in the blurb, which the whole audience opens. So they are encrypted once more for each
// voter, under a secret that came with the vote. The envelope authenticates them, so a box needs no tag of its own.

/** A box is this many zero bytes, by which a voter knows theirs, and then two bytes for each of four choices. */
const CHECK_BYTES = 4;
const BOX_BYTES = CHECK_BYTES + 2 * 4;
/** Boxes for nobody fill the list up to a multiple of this, so that its length does not give the number of votes. */
const BOXES_PER_STEP = 16;

const paddedCount = (voters: number) => Math.ceil(voters / BOXES_PER_STEP) * BOXES_PER_STEP;

export const sealedTotalsSchema = z.object({
  salt: idSchema,
  boxes: base64UpTo(paddedCount(MAX_FRIENDS) * BOX_BYTES),
});
export type SealedTotals = z.infer<typeof sealedTotalsSchema>;

const maskOf = (secret: string, salt: string) => hashedId('totals mask', secret, salt).slice(0, 2 * BOX_BYTES);

const masked = (bytes: Uint8Array, mask: Uint8Array) => mask.map((byte, at) => byte ^ (bytes[at] ?? 0));

/**
 * The same votes give the same result, so all the author's devices agree on whether it has changed. Any other votes
 * give another salt, so no mask hides two different totals, and no box can be followed from one version to the next.
 */
export function sealTotals(totals: number[], voteSecrets: string[]): SealedTotals {
  const secrets = [...new Set(voteSecrets)].sort();
  const seed = hashedId('totals seed', totals.join(), ...secrets);
  const salt = hashedId('totals salt', seed);
  while (secrets.length < paddedCount(secrets.length)) secrets.push(hashedId('nobody', seed, `${secrets.length}`));

  const plain = new Uint8Array(BOX_BYTES);
  totals.forEach((total, position) => new DataView(plain.buffer).setUint16(CHECK_BYTES + 2 * position, total));
  const boxes = new Uint8Array(secrets.length * BOX_BYTES);
  // They go in the order of their first bytes, which says nothing of who voted when.
  const masks = secrets.map((secret) => maskOf(secret, salt)).sort();
  masks.forEach((mask, index) => boxes.set(masked(plain, hexToBytes(mask)), index * BOX_BYTES));
  return { salt, boxes: toBase64(boxes) };
}

/** Undefined if none of these secrets has a box. */
export function openTotals({ salt, boxes }: SealedTotals, choiceCount: number, voteSecrets: string[]) {
  const bytes = fromBase64(boxes);
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  for (const secret of voteSecrets) {
    const mask = new DataView(hexToBytes(maskOf(secret, salt)).buffer);
    for (let start = 0; start + BOX_BYTES <= bytes.length; start += BOX_BYTES) {
      if (view.getUint32(start) !== mask.getUint32(0)) continue;
      const totalAt = (at: number) => view.getUint16(start + at) ^ mask.getUint16(at);
      const totals = Array.from({ length: choiceCount }, (_, position) => totalAt(CHECK_BYTES + 2 * position));
      // Once in about a million tries among thousands, another's box starts alike.
      if (totals.every((total) => total <= MAX_FRIENDS)) return totals;
    }
  }
  return undefined;
}
