import { pack, unpack } from '@eme/protocol/core/bytes';
import { entriesInOrder, phraseIdsOf } from '@eme/protocol/core/device-list/list';
import { ARCHIVE_SLOT, KEPT_ARCHIVE_MS, type KeptArchive } from '@eme/protocol/features/archive/api';
import type { Context } from '../../core/context';
import type { Work } from '../../core/database/database';
import { deviceListOf } from '../../core/devices/queries';
import { newId } from '../../core/random';
import { deleteSome, inSlices } from '../../core/slices';

type Contents = Pick<KeptArchive, 'entries' | 'deliveries'>;

/** Moves the archive out of the way of the account's next one, and gives it a deadline. With no phrase, nobody could open it. */
export async function keepArchive({ now }: Context, { db }: Work, ownerId: string) {
  const list = await deviceListOf(db, ownerId);
  const phraseIds = phraseIdsOf(list);
  if (!list || phraseIds.length === 0) return;
  const sealed = await db
    .selectFrom('states')
    .innerJoin('stateWraps', (join) =>
      join.onRef('states.ownerId', '=', 'stateWraps.ownerId').onRef('states.slot', '=', 'stateWraps.slot'),
    )
    .select(['deviceId', 'body', 'wrap'])
    .where('states.ownerId', '=', ownerId)
    .where('states.slot', '=', ARCHIVE_SLOT)
    .where('deviceId', 'in', phraseIds)
    .execute();
  if (sealed.length === 0) return;

  const [id, expiresAt] = [newId(), now() + KEPT_ARCHIVE_MS];
  const deliveries = Object.fromEntries(sealed.map(({ deviceId, ...delivery }) => [deviceId, delivery]));
  const contents = pack({ entries: entriesInOrder(list), deliveries });
  await db.insertInto('keptArchives').values({ id, ownerId, contents, expiresAt }).execute();
  await db
    .updateTable('media')
    .set({ slot: `kept-archive:${id}`, sweepAt: expiresAt })
    .where('ownerId', '=', ownerId)
    .where('slot', '=', ARCHIVE_SLOT)
    .execute();
}

export async function listKeptArchives({ db, now }: Context, ownerId: string): Promise<KeptArchive[]> {
  const kept = await db
    .selectFrom('keptArchives')
    .select(['id', 'contents', 'expiresAt'])
    .where('ownerId', '=', ownerId)
    .where('expiresAt', '>', now())
    .execute();
  return kept.map(({ contents, ...rest }) => ({ ...rest, ...(unpack(contents) as Contents) }));
}

/** An index can be a megabyte, so they go one at a time. */
export const sweepKeptArchives = (context: Context) =>
  inSlices(context, (work) => deleteSome(work, 'keptArchives', (row) => row('expiresAt', '<=', context.now()), 1));
