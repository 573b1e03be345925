import { deviceIdOf, isSignedBy } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { cancelStatement, WAIT_MS, type cancelWaitEndpoint, type Wait } from '@eme/protocol/features/trust/waits';
import type { z } from 'zod';
import type { Context } from '../../core/context';
import { transact, type Database, type Work } from '../../core/database/database';
import { deviceListOf } from '../../core/devices/queries';
import { lockLogs } from '../../core/logs/append';
import { newId } from '../../core/random';
import { announceSignIns, type DeviceCaller } from '../../core/sessions';
import { confirmOwner } from '../account/passwords';

export const listWaits = (db: Database, userId: string): Promise<Wait[]> =>
  db.selectFrom('waits').select(['id', 'kind', 'dueAt', 'deviceId']).where('userId', '=', userId).execute();

export const endWait = ({ db }: Work, userId: string, kind: Wait['kind']) =>
  db.deleteFrom('waits').where('userId', '=', userId).where('kind', '=', kind).execute();

/** It takes the place of an earlier wait of its kind, and its time starts afresh. Gives the time when it is due. */
export async function beginWait(
  context: Context,
  work: Work,
  wait: Pick<Wait, 'kind' | 'deviceId'> & { userId: string; list?: string },
) {
  const dueAt = context.now() + WAIT_MS;
  await endWait(work, wait.userId, wait.kind);
  await work.db
    .insertInto('waits')
    .values({ ...wait, id: newId(), dueAt })
    .execute();
  work.afterCommit(() => announceSignIns(context, wait.userId));
  return dueAt;
}

export async function cancelWait(context: Context, address: string, request: z.infer<typeof cancelWaitEndpoint.input>) {
  const { id, userId, identityKey, signature, password } = request;
  const signerId = deviceIdOf(identityKey);
  await context.limits.spend('link', address);
  const isListed = (await deviceListOf(context.db, userId))?.devices[signerId] !== undefined;
  if (!isListed || !(await isSignedBy(crypto.subtle, identityKey, signature, cancelStatement(id))))
    throw new Refusal('bad_signature');
  if (!(await listWaits(context.db, userId)).some((wait) => wait.id === id)) return;

  // A recovery phrase has no row here, so it can always cancel.
  const device = await context.db
    .selectFrom('devices')
    .leftJoin('sessions', 'sessions.deviceId', 'devices.id')
    .select(['cancelledAt', 'sessions.id as sessionId'])
    .where('devices.id', '=', signerId)
    .executeTakeFirst();
  if (device?.cancelledAt) await confirmOwner(context, userId, device.sessionId ?? undefined, password);

  await transact(context.db, async (work) => {
    await lockLogs(work, [userId]);
    const cancelled = await work.db.deleteFrom('waits').where('id', '=', id).returning('id').executeTakeFirst();
    // It fell due meanwhile, and the user must not be told that it was stopped.
    if (!cancelled) throw new Refusal('not_found');
    await work.db.updateTable('devices').set({ cancelledAt: context.now() }).where('id', '=', signerId).execute();
    work.afterCommit(() => announceSignIns(context, userId));
  });
}

export async function withdrawWait(context: Context, { userId, deviceId }: DeviceCaller, id: string) {
  const own = context.db.deleteFrom('waits').where('id', '=', id).where('deviceId', '=', deviceId);
  if (!(await own.returning('id').executeTakeFirst())) throw new Refusal('not_found');
  announceSignIns(context, userId);
}
