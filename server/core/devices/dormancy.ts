import { DORMANT_AFTER_MS } from '@eme/protocol/core/devices';
import type { Context } from '../context';
import { transact, type Work } from '../database/database';
import { lockLogs } from '../logs/append';
import { rowsInSlices } from '../slices';
import { currentDevices } from './queries';

// A dormant device gets no wraps, so that its old day key does not hold up anyone's forward secrecy.

export async function wakeDevice(context: Context, work: Work, { id, userId }: { id: string; userId: string }) {
  await work.db
    .updateTable('devices')
    .set({ status: 'listed', lastSeen: context.now() })
    .where('id', '=', id)
    .execute();
  await context.hooks.devicesChanged.run(work, userId);
}

/** An account's last devices get everything, however long they are away. */
export async function wakeIfAllDormant({ db }: Work, userId: string) {
  const active = currentDevices(db).select('id').where('userId', '=', userId).where('status', '=', 'listed');
  if (await active.executeTakeFirst()) return;
  await db
    .updateTable('devices')
    .set({ status: 'listed' })
    .where('userId', '=', userId)
    .where('status', '=', 'dormant')
    .execute();
}

export async function markDormantDevices(context: Context) {
  const since = context.now() - DORMANT_AFTER_MS;
  const devices = context.db.selectFrom('devices').select(['id', 'userId', 'status', 'lastSeen', 'retiredAt']);
  for await (const { id, userId, status, lastSeen, retiredAt } of rowsInSlices(context, devices, 'id')) {
    if (status !== 'listed' || retiredAt || lastSeen >= since) continue;
    const active = currentDevices(context.db)
      .select('id')
      .where('status', '=', 'listed')
      .where('lastSeen', '>=', since);
    if (!(await active.where('userId', '=', userId).executeTakeFirst())) continue;
    if ((await context.fanOut.connectedAmong([id])).size > 0) continue;
    await transact(context.db, async (work) => {
      await lockLogs(work, [userId]);
      await work.db
        .updateTable('devices')
        .set({ status: 'dormant' })
        .where('id', '=', id)
        .where('status', '=', 'listed')
        .where('lastSeen', '<', since)
        .execute();
      await wakeIfAllDormant(work, userId);
      await context.hooks.devicesChanged.run(work, userId);
    });
  }
}
