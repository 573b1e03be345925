import { groupBy } from '@eme/protocol/core/collections';
import { DAY } from '@eme/protocol/core/time';
import { TRASH_DAYS, UNSENT_UPLOAD_MS } from '@eme/protocol/features/mail/model';
import type { Context } from '../../core/context';
import { transact, type Work } from '../../core/database/database';
import { lockLogs } from '../../core/logs/append';
import { SWEEP_JOB, sweepContent } from './contents';
import { eraseMails, MAILS_PER_STEP } from './mailbox';
import { dropUploads } from './uploads';

const REPEATS_REMEMBERED_MS = 30 * DAY;

async function emptyOldTrash(context: Context) {
  const before = context.now() - TRASH_DAYS * DAY;
  const oldIn = (db: Work['db']) => db.selectFrom('mails').select(['id', 'ownerId']).where('trashedAt', '<', before);
  for (;;) {
    const old = await oldIn(context.db).limit(MAILS_PER_STEP).execute();
    if (old.length === 0) return;
    for (const [ownerId, mails] of groupBy(old, (mail) => mail.ownerId)) {
      await transact(context.db, async (work) => {
        await lockLogs(work, [ownerId]);
        // The owner may have taken one out of Trash meanwhile.
        const still = await oldIn(work.db)
          .where(
            'id',
            'in',
            mails.map(({ id }) => id),
          )
          .execute();
        if (still.length > 0)
          await eraseMails(
            context,
            work,
            ownerId,
            still.map(({ id }) => id),
          );
      });
      await new Promise(setImmediate);
    }
  }
}

export async function sweepMail(context: Context) {
  const { db, now } = context;
  await emptyOldTrash(context);
  await db
    .deleteFrom('mailSends')
    .where('at', '<', now() - REPEATS_REMEMBERED_MS)
    .execute();
  const stale = await db
    .selectFrom('mailUploads')
    .selectAll()
    .where('createdAt', '<', now() - UNSENT_UPLOAD_MS)
    .execute();
  for (const { id, ownerId } of stale) await transact(db, (work) => dropUploads(context, work, ownerId, [id]));
  for (const { id } of await db.selectFrom('mailContents').select('id').where('sweepAt', '<=', now()).execute()) {
    await sweepContent(context, id);
    // SQLite answers without yielding, so give waiting sends their turn.
    await new Promise(setImmediate);
  }
}

/** The rows go with the account. This has the sweep remove the bytes behind them. */
export async function releaseAccountMail({ jobs }: Context, work: Work, ownerId: string) {
  const used = work.db
    .selectFrom('mails')
    .select('contentId')
    .where('ownerId', '=', ownerId)
    .union(work.db.selectFrom('mailUploads').select('id as contentId').where('ownerId', '=', ownerId))
    .union(work.db.selectFrom('mailQueue').select('contentId').where('senderId', '=', ownerId));
  await work.db.updateTable('mailContents').set({ sweepAt: 0 }).where('id', 'in', used).execute();
  work.afterCommit(() => jobs.runSoon(SWEEP_JOB));
}
