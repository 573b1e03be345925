import { mayUndoPhrase, phraseIdsOf } from '@eme/protocol/core/device-list/list';
import { deviceIdOf } from '@eme/protocol/core/devices';
import { headerIn } from '@eme/protocol/core/envelope/body';
import { Refusal } from '@eme/protocol/core/errors';
import { RECOVERABLE_SLOTS } from '@eme/protocol/core/sealed-state';
import { DAY } from '@eme/protocol/core/time';
import { WAIT_MS } from '@eme/protocol/features/trust/waits';
import type { Context } from '../../core/context';
import { transact, type Database, type Work } from '../../core/database/database';
import type { ListExtension } from '../../core/devices/list';
import { lockLogs } from '../../core/logs/append';
import { requireListed, type DeviceCaller } from '../../core/sessions';
import { beginWait, endWait, listWaits } from './waits';

const RECENT_MS = 30 * DAY;

/** A restore can have lost a whole wait only if the server's record of being alive has a gap that long. */
async function mayHaveLostWait({ db }: Work, now: number) {
  const runs = await db.selectFrom('runs').select(['startedAt', 'aliveUntil']).orderBy('startedAt').execute();
  let aliveUntil = runs[0]?.aliveUntil ?? now;
  for (const run of runs) {
    if (run.startedAt > now - RECENT_MS && run.startedAt - aliveUntil >= WAIT_MS) return true;
    aliveUntil = Math.max(aliveUntil, run.aliveUntil);
  }
  return false;
}

/** The account has had a phrase for less than the wait, so that can still be undone. */
export async function isPhraseNew({ now }: Context, db: Database, userId: string) {
  const first = db.selectFrom('firstPhrases').select('userId').where('userId', '=', userId);
  return (await first.where('addedAt', '>', now() - WAIT_MS).executeTakeFirst()) !== undefined;
}

/** The oldest phrase is the owner's way back from a stolen device, so only it or the wait can remove it. */
export async function guardPhrases(context: Context, work: Work, extension: ListExtension) {
  const { userId, before, after, entries, wereLost } = extension;
  const [oldIds, newIds] = [phraseIdsOf(before), phraseIdsOf(after)];
  const [oldest] = oldIds;
  if (oldest && !newIds.includes(oldest)) {
    const isNew = await isPhraseNew(context, work.db, userId);
    const mayRemove = (signerId: string) => signerId === oldest || (isNew && mayUndoPhrase(before, oldest, signerId));
    const isAllowed = entries.some(
      ({ change, signer }) => change.type === 'remove' && change.deviceId === oldest && mayRemove(deviceIdOf(signer)),
    );
    const waits = await listWaits(work.db, userId);
    const hasWaited = waits.some(({ kind, dueAt }) => kind === 'phrase' && dueAt <= context.now());
    const isPutBack = wereLost && (await mayHaveLostWait(work, context.now()));
    if (!isAllowed && !hasWaited && !isPutBack) throw new Refusal('phrase_protected');
  }
  if (!oldest && newIds.length > 0) {
    const first = { userId, addedAt: context.now() };
    await work.db
      .insertInto('firstPhrases')
      .values(first)
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(first))
      .execute();
  }
  if (newIds.length < 2) await endWait(work, userId, 'phrase');
  else if (newIds.some((id) => !oldIds.includes(id)))
    await beginWait(context, work, { userId, kind: 'phrase', deviceId: null });
}

/** They are of no use without the phrase. A wrap that the device already has for itself is left as it is. */
export async function takeRecoveryWraps(context: Context, caller: DeviceCaller, recoveryId: string) {
  const { userId: ownerId, deviceId } = caller;
  await requireListed(context.db, caller);
  return transact(context.db, async (work) => {
    await lockLogs(work, [ownerId]);
    const rows = await work.db
      .selectFrom('stateWraps')
      .innerJoin('states', (join) =>
        join.onRef('states.ownerId', '=', 'stateWraps.ownerId').onRef('states.slot', '=', 'stateWraps.slot'),
      )
      .select(['states.slot', 'wrap', 'body'])
      .where('states.ownerId', '=', ownerId)
      .where('states.slot', 'in', RECOVERABLE_SLOTS)
      .where('deviceId', '=', recoveryId)
      .execute();
    for (const { slot, wrap } of rows) {
      await work.db
        .insertInto('stateWraps')
        .values({ ownerId, slot, deviceId, wrap, opens: 1 })
        .onConflict((conflict) =>
          conflict
            .columns(['ownerId', 'slot', 'deviceId'])
            .doUpdateSet({ wrap, opens: 1 })
            .where('stateWraps.opens', '=', 0),
        )
        .execute();
    }
    const headers = rows.map(({ body }) => headerIn(body));
    return { senders: headers.map(({ senderKey, capsuleSet }) => ({ senderKey, capsuleSet })) };
  });
}
