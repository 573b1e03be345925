import { VERSION_1_WRAP_BYTES } from '@eme/protocol/core/envelope/version-1';
import { WRAP_BYTES, writeWrap, type Skip, type Wrap } from '@eme/protocol/core/envelope/wraps';
import { sql, type Expression } from 'kysely';
import { isSqlite, type Database } from '../database/database';

// An entry's wraps are one value, in which each follows the start of its device's id. All have the same width.

/** A device that shared this much of another's id could at worst be given a wrap that it cannot open. */
const MARK_BYTES = 8;

const markOf = (deviceId: string) => Buffer.from(deviceId.slice(0, 2 * MARK_BYTES), 'hex');

export const wrapBytesFor = (body: Uint8Array) => (body[0] === 1 ? VERSION_1_WRAP_BYTES : WRAP_BYTES);

/** Gives the value to store, and each device's own part of it. */
export function storeWraps(wraps: [deviceId: string, Wrap | Skip][], wrapBytes = WRAP_BYTES) {
  const stored = Buffer.alloc(wraps.length * (MARK_BYTES + wrapBytes));
  const parts = wraps.map(([deviceId, wrap], index) => {
    const at = index * (MARK_BYTES + wrapBytes) + MARK_BYTES;
    stored.write(deviceId, at - MARK_BYTES, MARK_BYTES, 'hex');
    writeWrap(wrap, stored, at);
    return { deviceId, wrap: stored.subarray(at, at + wrapBytes) };
  });
  return { stored, parts };
}

/** In a query of `entries`: where the device's mark is, counted from 1. It is 0 if the device was given nothing. */
export const placeOfWrap = (db: Database, deviceId: string) =>
  isSqlite(db)
    ? sql<number>`instr(wraps, ${markOf(deviceId)})`
    : sql<number>`position(${markOf(deviceId)}::bytea in wraps)`;

/**
 * In a query of `entries`: the device's wrap, or null. It may run on past the wrap's end; see `wrapBytesFor`.
 * A device keeps its place until the members change, so `likelyPlace` mostly spares a search through a large group's wraps.
 */
export function selectWrap(db: Database, deviceId: string, likelyPlace: Expression<unknown>) {
  const wrapAt = (place: Expression<unknown>) =>
    sql`substr(wraps, nullif(${place}, 0) + ${sql.lit(MARK_BYTES)}, ${sql.lit(VERSION_1_WRAP_BYTES)})`;
  return sql<Uint8Array | null>`case when substr(wraps, ${likelyPlace}, ${sql.lit(MARK_BYTES)}) = ${markOf(deviceId)}
    then ${wrapAt(likelyPlace)} else ${wrapAt(placeOfWrap(db, deviceId))} end`;
}

/** The starts of the ids of the devices that an entry was given to, in hex. */
export function idStartsIn({ body, wraps }: { body: Uint8Array | null; wraps: Uint8Array | null }) {
  if (!body || !wraps) return [];
  const width = MARK_BYTES + wrapBytesFor(body);
  const bytes = Buffer.from(wraps.buffer, wraps.byteOffset, wraps.length);
  return Array.from({ length: wraps.length / width }, (_, index) =>
    bytes.toString('hex', index * width, index * width + MARK_BYTES),
  );
}
