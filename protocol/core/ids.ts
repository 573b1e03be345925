import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { toUtf8, type RandomBytes } from './bytes';

/** Every id is 128 bits in lower-case hex. */
export const idSchema = z.string().regex(/^[0-9a-f]{32}$/);
export const sequenceSchema = z.number().int().nonnegative();
/** Milliseconds since 1970, by the server's clock. */
export const instantSchema = z.number().int().nonnegative();

export const randomId = (random: RandomBytes) => bytesToHex(random(16));

/** Starts with the time, so that a device can index ids in small groups. It never decides order. */
export const timedId = (now: number, random: RandomBytes) =>
  Math.floor(now).toString(16).padStart(12, '0') + bytesToHex(random(10));

export const hashedId = (purpose: string, ...parts: string[]) =>
  bytesToHex(sha256(toUtf8(JSON.stringify([purpose, ...parts]))).subarray(0, 16));

/** Names two people in either order. It is also the id of their direct conversation. */
export const pairIdOf = (userId: string, otherId: string) => hashedId('pair', ...[userId, otherId].sort());
