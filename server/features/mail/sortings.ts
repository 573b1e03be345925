import { rulesMatching } from '@eme/protocol/features/mail/address';
import { mailChangedEvent } from '@eme/protocol/features/mail/api';
import { INBOX_FOLDERS } from '@eme/protocol/features/mail/model';
import type { Context } from '../../core/context';
import { transact, type Work } from '../../core/database/database';
import { appendEvent, lockLogs } from '../../core/logs/append';
import { newId } from '../../core/random';
import { dissolveCategory, sortAgain } from './sorting';

// A change to a category moves mail in slices. What it has to move is recorded with the change, and the request then
// does it. If the server stops meanwhile, a job or the owner's next change does it again, by the rules as they are then.

export const SORT_JOB = 'finish sorting mail';

interface Sorting {
  categoryId: string;
  /** The rules whose mail the category gathers. */
  added?: string[];
  /** The rules whose mail leaves it. */
  released?: string[];
  isDeleted?: true;
}

export async function recordSorting({ now }: Context, { db }: Work, ownerId: string, sorting: Sorting) {
  if (!sorting.added?.length && !sorting.released?.length && !sorting.isDeleted) return;
  await db
    .insertInto('mailSortings')
    .values({ id: newId(), ownerId, sorting: JSON.stringify(sorting), createdAt: now() })
    .execute();
}

/** Moves into the category the inbox's mail for which one of its added rules is now the narrowest. */
async function gatherMail(context: Context, ownerId: string, into: string, added: string[]) {
  const { db } = context;
  const categories = await db.selectFrom('mailCategories').select('id').where('ownerId', '=', ownerId).execute();
  const all = await db.selectFrom('mailRules').select('rule').where('ownerId', '=', ownerId).execute();
  const rules = new Set(all.map(({ rule }) => rule));
  const matches = (sender: string) => added.includes(rulesMatching(sender).find((rule) => rules.has(rule)) ?? '');
  for (const box of [...INBOX_FOLDERS, ...categories.map(({ id }) => id)])
    if (box !== into) await sortAgain(context, { ownerId, box, into }, matches);
}

async function sort(context: Context, ownerId: string, { categoryId, added = [], released = [], isDeleted }: Sorting) {
  if (added.length > 0) await gatherMail(context, ownerId, categoryId, added);
  if (released.length > 0)
    await sortAgain(context, { ownerId, box: categoryId }, (sender) =>
      rulesMatching(sender).some((rule) => released.includes(rule)),
    );
  if (isDeleted) await dissolveCategory(context, ownerId, categoryId);
}

export async function finishSortings(context: Context, ownerId: string) {
  const recorded = context.db.selectFrom('mailSortings').selectAll().where('ownerId', '=', ownerId);
  for (const { id, sorting } of await recorded.orderBy('createdAt').execute()) {
    await sort(context, ownerId, JSON.parse(sorting) as Sorting);
    await transact(context.db, async (work) => {
      await lockLogs(work, [ownerId]);
      await work.db.deleteFrom('mailSortings').where('id', '=', id).execute();
      await appendEvent(context, work, ownerId, mailChangedEvent, { ids: [], resorted: true });
    });
  }
}

/** One that fails is tried again, and holds up no other. */
export async function finishAllSortings(context: Context) {
  for (const { ownerId } of await context.db.selectFrom('mailSortings').select('ownerId').distinct().execute()) {
    try {
      await finishSortings(context, ownerId);
    } catch (error) {
      context.jobs.throwIfStopping();
      context.log.error({ err: error }, 'Mail could not be sorted');
    }
  }
}
