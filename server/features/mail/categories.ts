import { unique } from '@eme/protocol/core/collections';
import { Refusal } from '@eme/protocol/core/errors';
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
import { transact, type Database, type Work } from '../../core/database/database';
import { appendEvent, lockLogs } from '../../core/logs/append';
import { newId } from '../../core/random';
import { finishSortings, recordSorting } from './sortings';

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

/** A rule belongs to one category, so adding it takes it from any other. */
async function replaceRules({ db }: Work, ownerId: string, id: string, wanted: string[]) {
  await db.deleteFrom('mailRules').where('categoryId', '=', id).execute();
  if (wanted.length === 0) return;
  await db
    .insertInto('mailRules')
    .values(unique(wanted).map((rule) => ({ ownerId, rule, categoryId: id })))
    .onConflict((conflict) => conflict.columns(['ownerId', 'rule']).doUpdateSet({ categoryId: id }))
    .execute();
}

/** It ends when the mail has been sorted too. */
async function editCategories<Value>(context: Context, ownerId: string, edit: (work: Work) => Promise<Value>) {
  const value = await transact(context.db, async (work) => {
    await lockLogs(work, [ownerId]);
    await appendEvent(context, work, ownerId, mailChangedEvent, { ids: [] });
    return edit(work);
  });
  await finishSortings(context, ownerId);
  return value;
}

export function createCategory(context: Context, ownerId: string, name: string, senderRules: string[]) {
  return editCategories(context, ownerId, async (work) => {
    const others = await categoriesOf(work.db, ownerId);
    if (others.length >= MAX_CATEGORIES) throw new Refusal('too_many_categories');
    refuseTakenName(others, name);
    const id = newId();
    await work.db.insertInto('mailCategories').values({ id, ownerId, name, createdAt: context.now() }).execute();
    await replaceRules(work, ownerId, id, senderRules);
    await recordSorting(context, work, ownerId, { categoryId: id, added: senderRules });
    return requireCategory(work.db, ownerId, id);
  });
}

export function changeCategory(context: Context, ownerId: string, change: CategoryChange) {
  const { id, name, senderRules } = change;
  return editCategories(context, ownerId, async (work) => {
    const { senderRules: before } = await requireCategory(work.db, ownerId, id);
    if (name !== undefined) {
      refuseTakenName(
        (await categoriesOf(work.db, ownerId)).filter((other) => other.id !== id),
        name,
      );
      await work.db.updateTable('mailCategories').set({ name }).where('id', '=', id).execute();
    }
    if (senderRules) await replaceRules(work, ownerId, id, senderRules);
    const category = await requireCategory(work.db, ownerId, id);
    const added = category.senderRules.filter((rule) => !before.includes(rule));
    const released = before.filter((rule) => change.sortAgain && !category.senderRules.includes(rule));
    await recordSorting(context, work, ownerId, { categoryId: id, added, released });
    return category;
  });
}

export function deleteCategory(context: Context, ownerId: string, id: string) {
  return editCategories(context, ownerId, async (work) => {
    await requireCategory(work.db, ownerId, id);
    await recordSorting(context, work, ownerId, { categoryId: id, isDeleted: true });
    return {};
  });
}
