import { Refusal } from '@eme/protocol/core/errors';
import type { Approval, ApprovalAnswer, ApprovalOffer } from '@eme/protocol/features/trust/approvals';
import type { Context } from '../../core/context';
import type { Database, Work } from '../../core/database/database';
import { currentDevices } from '../../core/devices/queries';
import { announceSignIns, requireListed, type DeviceCaller } from '../../core/sessions';

const waitingDevices = (db: Database, userId: string) =>
  currentDevices(db).select('id').where('userId', '=', userId).where('status', '=', 'waiting');

export async function listApprovals(db: Database, userId: string): Promise<Approval[]> {
  const rows = await db.selectFrom('approvals').selectAll().where('userId', '=', userId).execute();
  return rows.map(({ deviceId, approverId, offer, answer }) => ({
    deviceId,
    approverId,
    offer: JSON.parse(offer) as ApprovalOffer,
    answer: answer ? (JSON.parse(answer) as ApprovalAnswer) : null,
  }));
}

export async function offerApproval(
  context: Context,
  caller: DeviceCaller,
  { deviceId, ...half }: ApprovalOffer & { deviceId: string },
) {
  const { db } = context;
  const { userId, deviceId: approverId } = caller;
  await requireListed(db, caller);
  if (!(await waitingDevices(db, userId).where('id', '=', deviceId).executeTakeFirst())) throw new Refusal('not_found');
  const offer = JSON.stringify(half);
  await db
    .insertInto('approvals')
    .values({ userId, deviceId, approverId, offer })
    .onConflict((conflict) => conflict.columns(['userId', 'deviceId', 'approverId']).doUpdateSet({ offer }))
    .execute();
  announceSignIns(context, userId);
}

export async function answerApproval(
  context: Context,
  { userId, deviceId }: DeviceCaller,
  { approverId, ...half }: ApprovalAnswer & { approverId: string },
) {
  const answered = await context.db
    .updateTable('approvals')
    .set({ answer: JSON.stringify(half) })
    .where('userId', '=', userId)
    .where('deviceId', '=', deviceId)
    .where('approverId', '=', approverId)
    .returning('deviceId')
    .executeTakeFirst();
  if (!answered) throw new Refusal('not_found');
  announceSignIns(context, userId);
}

/** An approval has no deadline. It ends when its device no longer waits, or its approver is gone. */
export async function dropFinishedApprovals({ db }: Work, userId: string) {
  const signedIn = currentDevices(db).select('id').where('userId', '=', userId);
  await db
    .deleteFrom('approvals')
    .where('userId', '=', userId)
    .where((row) =>
      row.or([row('deviceId', 'not in', waitingDevices(db, userId)), row('approverId', 'not in', signedIn)]),
    )
    .execute();
}
