import { unique } from '@eme/protocol/core/collections';
import { digestTextOf } from '@eme/protocol/core/envelope/digest';
import { RECOVERABLE_SLOTS, type stateUpdateSchema, type StateVersion } from '@eme/protocol/core/sealed-state';
import type { z } from 'zod';
import { isNotDeleted } from '../accounts';
import type { Context } from '../context';

const UPDATES_PER_REPLY = 500;
const BYTES_PER_REPLY = 4 * 1024 * 1024;

const keyOf = ({ ownerId, slot }: StateVersion) => `${ownerId}/${slot}`;

/** What differs from the versions that a device holds. Bodies are read only for those. */
export async function stateChanges({ db, now }: Context, deviceId: string, classes: string[], known: StateVersion[]) {
  const addressed = db
    .selectFrom('stateWraps')
    .innerJoin('states', (join) =>
      join.onRef('states.ownerId', '=', 'stateWraps.ownerId').onRef('states.slot', '=', 'stateWraps.slot'),
    )
    .select(['states.ownerId', 'states.slot', 'revision'])
    .where('deviceId', '=', deviceId)
    .where('class', 'in', classes)
    .where(isNotDeleted('states.ownerId'))
    .where((row) => row.or([row('expiresAt', 'is', null), row('expiresAt', '>', now())]));

  const current = new Map(
    (await addressed.select('bytes').orderBy('revision').execute()).map((version) => [keyOf(version), version]),
  );
  const held = new Map(known.map((version) => [keyOf(version), version.revision]));
  const updates: z.input<typeof stateUpdateSchema>[] = known
    .filter((version) => !current.has(keyOf(version)))
    .map((version) => ({ ...version, revision: version.revision + 1, delivery: null }));

  const changed = [...current.values()].filter((version) => version.revision > (held.get(keyOf(version)) ?? 0));
  let bytes = 0;
  const page = changed
    .slice(0, UPDATES_PER_REPLY)
    .filter((each, index) => (bytes += each.bytes) < BYTES_PER_REPLY || index === 0);
  if (page.length > 0) {
    const rows = await addressed
      .select(['body', 'wrap'])
      .where('states.ownerId', 'in', unique(page.map(({ ownerId }) => ownerId)))
      .where('states.slot', 'in', unique(page.map(({ slot }) => slot)))
      .orderBy('revision')
      .execute();
    const wanted = new Set(page.map(keyOf));
    for (const { body, wrap, ...version } of rows.filter((row) => wanted.has(keyOf(row)))) {
      updates.push({ ...version, delivery: { body, wrap } });
    }
  }
  return { updates, more: changed.length > page.length };
}

export async function recoverableDigestsOf({ db }: Context, ownerId: string) {
  const own = db.selectFrom('states').select('body').where('ownerId', '=', ownerId);
  const rows = await own.where('slot', 'in', RECOVERABLE_SLOTS).execute();
  return rows.map(digestTextOf);
}
