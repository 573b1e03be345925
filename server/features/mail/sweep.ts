import { DAY } from '@eme/protocol/core/time';
import { TRASH_DAYS, UNSENT_UPLOAD_MS } from '@eme/protocol/features/mail/model';
import type { Context } from '../../core/context';
import { lockLogs } from '../../core/logs/append';
import { batchesInSlices, deleteInSlices, inSlices } from '../../core/slices';
import { releaseContents, sweepContents } from './contents';
import { eraseMails } from './mailbox';
import { dropUploads } from './uploads';

const REPEATS_REMEMBERED_MS = 30 * DAY;

function emptyOldTrash(context: Context) {
  const before = context.now() - TRASH_DAYS * DAY;
  return inSlices(context, async (work, limit) => {
    const old = work.db.selectFrom('mails').select(['id', 'ownerId']).where('trashedAt', '<', before).limit(limit);
    const ownerId = (await old.execute())[0]?.ownerId;
    if (!ownerId) return false;
    await lockLogs(work, [ownerId]);
    // The owner may have taken one out of Trash before the lock.
    const ids = (await old.execute()).filter((mail) => mail.ownerId === ownerId).map(({ id }) => id);
    if (ids.length > 0) await eraseMails(context, work, ownerId, ids);
    return true;
  });
}

const dropUploadsWhere = (context: Context, column: 'ownerId' | 'createdAt', is: '=' | '<', value: string | number) =>
  inSlices(context, async (work) => {
    const upload = await work.db
      .selectFrom('mailUploads')
      .selectAll()
      .where(column, is, value)
      .limit(1)
      .executeTakeFirst();
    if (upload) await dropUploads(context, work, upload.ownerId, [upload.id]);
    return upload !== undefined;
  });

export async function sweepMail(context: Context) {
  const { db, now } = context;
  await emptyOldTrash(context);
  await deleteInSlices(context, 'mailSends', (row) => row('at', '<', now() - REPEATS_REMEMBERED_MS));
  await dropUploadsWhere(context, 'createdAt', '<', now() - UNSENT_UPLOAD_MS);
  const due = db.selectFrom('mailContents').select('id').where('sweepAt', '<=', now());
  for await (const contents of batchesInSlices(context, due))
    await sweepContents(
      context,
      contents.map(({ id }) => id),
    );
}

/** The sweep then removes the bytes behind the rows. */
export async function eraseAccountMail(context: Context, userId: string) {
  for (const [table, key, owner] of [
    ['mailQueue', 'contentId', 'senderId'],
    ['mails', 'id', 'ownerId'],
  ] as const) {
    await inSlices(context, async (work, limit) => {
      const some = work.db.selectFrom(table).select(key).where(owner, '=', userId).limit(limit);
      const erased = await work.db.deleteFrom(table).where(key, 'in', some).returning('contentId').execute();
      await releaseContents(
        context,
        work,
        erased.map(({ contentId }) => contentId),
      );
      return erased.length > 0;
    });
  }
  await dropUploadsWhere(context, 'ownerId', '=', userId);
  for (const table of ['mailSends', 'mailAnswered', 'mailRules', 'mailBlocks'] as const)
    await deleteInSlices(context, table, (row) => row('ownerId', '=', userId));
}
