import { chunk, unique } from '@eme/protocol/core/collections';
import { Refusal } from '@eme/protocol/core/errors';
import { rulesMatching } from '@eme/protocol/features/mail/address';
import { mailChangedEvent } from '@eme/protocol/features/mail/api';
import type { CategoryChange } from '@eme/protocol/features/mail/categories';
import {
  INBOX_FOLDERS,
  MAX_CATEGORIES,
  MAX_UNREAD_COUNTED,
  type MailCategory,
  type MailOverview,
} from '@eme/protocol/features/mail/model';
import type { Context } from '../../core/context';
import { ROWS_PER_STATEMENT, transact, type Database, type Work } from '../../core/database/database';
import { appendEvent, lockLogs } from '../../core/logs/append';
import { newId } from '../../core/random';
import { sortAgain } from './sorting';

const rulesOf = (db: Database, ownerId: string) =>
  db.selectFrom('mailRules').selectAll().where('ownerId', '=', ownerId).orderBy('rule').execute();

async function categoriesOf(db: Database, ownerId: string): Promise<MailCategory[]> {
  const categories = await db
    .selectFrom('mailCategories')
    .select(['id', 'ownerId', 'name'])
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const rules = await rulesOf(db, ownerId);
  return categories.map((category) => ({
    ...category,
    senderRules: rules.filter(({ categoryId }) => categoryId === category.id).map(({ rule }) => rule),
  }));
}

export async function requireCategory(db: Database, ownerId: string, id: string) {
  const category = (await categoriesOf(db, ownerId)).find((each) => each.id === id);
  if (!category) throw new Refusal('not_found');
  return category;
}

export async function overviewOf(db: Database, ownerId: string): Promise<MailOverview> {
  const items = await categoriesOf(db, ownerId);
  const unread: MailOverview['unread'] = {};
  for (const box of [...INBOX_FOLDERS, ...items.map(({ id }) => id)]) {
    const inBox = db.selectFrom('mails').select('read').where('ownerId', '=', ownerId).where('box', '=', box);
    unread[box] = (await inBox.where('read', '=', 0).limit(MAX_UNREAD_COUNTED).execute()).length;
  }
  return { items, unread };
}

function refuseTakenName(others: MailCategory[], name: string) {
  if (others.some((other) => other.name.toLowerCase() === name.toLowerCase()))
    throw new Refusal('invalid', { fields: { name: 'name_taken' } });
}

/** A rule belongs to one category, so adding it takes it from any other. Says whether mail may have moved. */
async function replaceRules({ db }: Work, { id, ownerId, senderRules }: MailCategory, wanted: string[]) {
  await db.deleteFrom('mailRules').where('ownerId', '=', ownerId).where('categoryId', '=', id).execute();
  if (wanted.length === 0) return false;
  await db
    .insertInto('mailRules')
    .values(unique(wanted).map((rule) => ({ ownerId, rule, categoryId: id })))
    .onConflict((conflict) => conflict.columns(['ownerId', 'rule']).doUpdateSet({ categoryId: id }))
    .execute();

  const added = new Set(wanted.filter((rule) => !senderRules.includes(rule)));
  if (added.size === 0) return false;
  const rules = new Set((await rulesOf(db, ownerId)).map(({ rule }) => rule));
  const senders = await db.selectFrom('mails').select('sender').distinct().where('ownerId', '=', ownerId).execute();
  const matching = senders
    .map(({ sender }) => sender)
    .filter((sender) => added.has(rulesMatching(sender).find((rule) => rules.has(rule)) ?? ''));
  for (const some of chunk(matching, ROWS_PER_STATEMENT)) {
    await db
      .updateTable('mails')
      .set({ categoryId: id, box: id })
      .where('ownerId', '=', ownerId)
      .where('sender', 'in', some)
      .where('folder', 'in', INBOX_FOLDERS)
      .execute();
  }
  return matching.length > 0;
}

function editCategories<Value>(context: Context, ownerId: string, edit: (work: Work) => Promise<[Value, boolean]>) {
  return transact(context.db, async (work) => {
    await lockLogs(work, [ownerId]);
    const [value, resorted] = await edit(work);
    await appendEvent(context, work, ownerId, mailChangedEvent, { ids: [], resorted });
    return value;
  });
}

export function createCategory(context: Context, ownerId: string, name: string, senderRules: string[]) {
  return editCategories(context, ownerId, async (work) => {
    const others = await categoriesOf(work.db, ownerId);
    if (others.length >= MAX_CATEGORIES) throw new Refusal('too_many_categories');
    refuseTakenName(others, name);
    const category = { id: newId(), ownerId, name };
    await work.db
      .insertInto('mailCategories')
      .values({ ...category, createdAt: context.now() })
      .execute();
    const resorted = await replaceRules(work, { ...category, senderRules: [] }, senderRules);
    return [await requireCategory(work.db, ownerId, category.id), resorted];
  });
}

export function changeCategory(context: Context, ownerId: string, change: CategoryChange) {
  const { id, name, senderRules } = change;
  return editCategories(context, ownerId, async (work) => {
    const category = await requireCategory(work.db, ownerId, id);
    if (name !== undefined) {
      refuseTakenName(
        (await categoriesOf(work.db, ownerId)).filter((other) => other.id !== id),
        name,
      );
      await work.db.updateTable('mailCategories').set({ name }).where('id', '=', id).execute();
    }
    const resorted = senderRules !== undefined && (await replaceRules(work, category, senderRules));
    const released = category.senderRules.filter((rule) => change.sortAgain && senderRules?.includes(rule) === false);
    if (released.length > 0)
      await sortAgain(context, work.db, category, (sender) =>
        rulesMatching(sender).some((rule) => released.includes(rule)),
      );
    return [await requireCategory(work.db, ownerId, id), resorted || released.length > 0];
  });
}

export function deleteCategory(context: Context, ownerId: string, id: string) {
  return editCategories(context, ownerId, async ({ db }) => {
    const category = await requireCategory(db, ownerId, id);
    // Its rules go with it.
    await db.deleteFrom('mailCategories').where('id', '=', id).execute();
    await sortAgain(context, db, category, () => true);
    await db
      .updateTable('mails')
      .set((row) => ({ categoryId: null, box: row.ref('folder') }))
      .where('ownerId', '=', ownerId)
      .where('categoryId', '=', id)
      .execute();
    return [{}, true];
  });
}
