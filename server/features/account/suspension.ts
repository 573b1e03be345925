import { HOUR } from '@eme/protocol/core/time';
import type { Context } from '../../core/context';
import { transact, type Database } from '../../core/database/database';
import { currentDevices } from '../../core/devices/queries';
import { endSessions } from '../../core/sessions';

export const isSuspended = async (db: Database, userId: string) =>
  (await db.selectFrom('suspensions').select('at').where('userId', '=', userId).execute()).length > 0;

/** Signs the account out everywhere and keeps it out. Nothing is erased. */
export function suspend(context: Context, userId: string) {
  return transact(context.db, async (work) => {
    await work.db
      .insertInto('suspensions')
      .values({ userId, at: context.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await endSessions(context, work, 'userId', userId);
  });
}

export async function liftSuspension({ db }: Context, userId: string) {
  await db.deleteFrom('suspensions').where('userId', '=', userId).execute();
}

/** The operator's command is a process of its own, so the sockets that it leaves open are closed from here. */
export async function disconnectSuspended({ db, fanOut, now }: Context) {
  const recent = db
    .selectFrom('suspensions')
    .select('userId')
    .where('at', '>', now() - HOUR);
  for (const { id } of await currentDevices(db).select('id').where('userId', 'in', recent).execute())
    fanOut.signOut(id);
}
