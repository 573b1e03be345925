import { extendList, phraseIdsOf, type DeviceList } from '@eme/protocol/core/device-list/list';
import { Refusal } from '@eme/protocol/core/errors';
import type { startOverEndpoint } from '@eme/protocol/features/trust/waits';
import type { z } from 'zod';
import type { Context } from '../../core/context';
import { transact, type Work } from '../../core/database/database';
import { storeList } from '../../core/devices/list';
import { deviceListOf, listOwnDevices } from '../../core/devices/queries';
import { retireDevice } from '../../core/devices/service';
import { lockLogs } from '../../core/logs/append';
import type { Caller, DeviceCaller } from '../../core/sessions';
import { inSlices } from '../../core/slices';
import { deleteAccount } from '../account/deletion';
import { confirmOwner, confirmPassword } from '../account/passwords';
import { beginWait } from './waits';

// The two ways in which a password alone can take an account from its devices. A recovery phrase makes both wait.

const hasPhrase = async ({ db }: Work, userId: string) => phraseIdsOf(await deviceListOf(db, userId)).length > 0;

async function startOver(context: Context, work: Work, userId: string, list: DeviceList) {
  const { db } = work;
  await context.hooks.startedOver.run(work, userId);
  for (const { id } of await listOwnDevices(db, userId))
    if (!list.devices[id]) await retireDevice(context, work, userId, id, 'started-over');
  // Nobody would accept what the old devices sealed.
  for (const { slot } of await db.deleteFrom('states').where('ownerId', '=', userId).returning('slot').execute())
    await context.hooks.stateReplaced.run(work, userId, slot, undefined);
  await db.deleteFrom('waits').where('userId', '=', userId).execute();
  await storeList(context, work, userId, list);
}

export async function askToStartOver(
  context: Context,
  caller: DeviceCaller,
  request: z.infer<typeof startOverEndpoint.input>,
) {
  const { userId, deviceId, sessionId } = caller;
  await confirmOwner(context, userId, sessionId, request.password);
  const list = await extendList(crypto.subtle, userId, undefined, [request.entry]);
  if (!list?.devices[deviceId] || list.invitedIds.length > 0) throw new Refusal('bad_signature');
  return transact(context.db, async (work) => {
    await lockLogs(work, [userId]);
    if (!(await hasPhrase(work, userId))) return startOver(context, work, userId, list).then(() => ({ dueAt: null }));
    return {
      dueAt: await beginWait(context, work, { userId, kind: 'start-over', deviceId, list: JSON.stringify(list) }),
    };
  });
}

export async function askToDelete(context: Context, { userId, deviceId, isListed }: Caller, password?: string) {
  await confirmPassword(context, userId, password);
  return transact(context.db, async (work) => {
    await lockLogs(work, [userId]);
    if (!isListed && (await hasPhrase(work, userId)))
      return { dueAt: await beginWait(context, work, { userId, kind: 'deletion', deviceId }) };
    await deleteAccount(context, work, userId);
    return { dueAt: undefined };
  });
}

export function makeDueChanges(context: Context) {
  return inSlices(context, async (work) => {
    const due = work.db.selectFrom('waits').selectAll().where('kind', '!=', 'phrase');
    const wait = await due.where('dueAt', '<=', context.now()).limit(1).executeTakeFirst();
    if (!wait) return false;
    const { id, userId, deviceId, kind, list } = wait;
    await lockLogs(work, [userId]);
    if (!(await work.db.deleteFrom('waits').where('id', '=', id).returning('id').executeTakeFirst())) return true;
    // The device that asked may since have been signed out by the owner, or have got in another way.
    const asker = (await listOwnDevices(work.db, userId)).find((device) => device.id === deviceId);
    if (deviceId && asker?.status !== 'waiting') return true;
    if (list) await startOver(context, work, userId, JSON.parse(list) as DeviceList);
    if (kind === 'deletion') await deleteAccount(context, work, userId);
    return true;
  });
}
