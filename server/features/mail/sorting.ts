import { groupBy, unique } from '@eme/protocol/core/collections';
import { handleIn, rulesMatching } from '@eme/protocol/features/mail/address';
import { boxOf, isInInbox, SERVICE_HANDLES } from '@eme/protocol/features/mail/model';
import { currentAccounts } from '../../core/accounts';
import type { Context } from '../../core/context';
import type { Database, Work } from '../../core/database/database';
import { lockLogs } from '../../core/logs/append';
import { inSlices, inSlicesFrom } from '../../core/slices';
import { contactsOf } from '../people/relations';

/** Most mails that a rule is tried on stay where they are, and reading them costs little. */
const MAILS_READ_PER_STEP = 200;

/** The narrowest rule decides: an address before its domain, and that before the domain above. */
async function categoriesFor(db: Database, ownerId: string, senders: string[]) {
  const rules = await db
    .selectFrom('mailRules')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('rule', 'in', unique(senders.flatMap(rulesMatching)))
    .execute();
  const byRule = new Map(rules.map(({ rule, categoryId }) => [rule, categoryId]));
  return (sender: string) => rulesMatching(sender).flatMap((rule) => byRule.get(rule) ?? [])[0] ?? null;
}

/** The account whose address here, or whose verified email, this is. */
export function accountBehind({ settings }: Context, db: Database, sender: string) {
  const handle = handleIn(settings.MAIL_DOMAIN, sender);
  const users = currentAccounts(db).select('id');
  return (
    handle
      ? users.where('handle', '=', handle)
      : users.where('email', '=', sender).where('emailVerifiedAt', 'is not', null)
  ).executeTakeFirst();
}

/** The service, the owner, a contact, or someone whom the owner has replied to. */
async function isKnownSender(context: Context, db: Database, ownerId: string, sender: string) {
  if (SERVICE_HANDLES.includes(handleIn(context.settings.MAIL_DOMAIN, sender) ?? '')) return true;
  const user = await accountBehind(context, db, sender);
  if (user?.id === ownerId) return true;
  if (
    user &&
    (await contactsOf(db, ownerId).select('mine.otherId').where('mine.otherId', '=', user.id).executeTakeFirst())
  )
    return true;
  const answered = db.selectFrom('mailAnswered').select('address').where('ownerId', '=', ownerId);
  return (await answered.where('address', '=', sender).executeTakeFirst()) !== undefined;
}

/** Where a mail belongs in the inbox. */
export async function placeFor(context: Context, db: Database, ownerId: string, sender: string, suspect: boolean) {
  const isKnown = !suspect && (await isKnownSender(context, db, ownerId, sender));
  const categoryOf = await categoriesFor(db, ownerId, [sender]);
  return { folder: isKnown ? 'focused' : 'other', categoryId: categoryOf(sender) } as const;
}

const sortable = (db: Database) => db.selectFrom('mails').select(['id', 'sender', 'suspect', 'folder', 'receivedAt']);
type Sortable = Awaited<ReturnType<ReturnType<typeof sortable>['execute']>>[number];
type Place = Parameters<typeof boxOf>[0];

async function move({ db }: Work, mails: Sortable[], placeOf: (mail: Sortable) => Place | Promise<Place>) {
  const moves = [];
  for (const mail of mails) moves.push({ id: mail.id, place: await placeOf(mail) });
  for (const alike of groupBy(moves, ({ place }) => `${place.folder} ${place.categoryId}`).values()) {
    const [ids, place] = [alike.map(({ id }) => id), alike[0]?.place as Place];
    await db
      .updateTable('mails')
      .set({ ...place, box: boxOf(place) })
      .where('id', 'in', ids)
      .execute();
  }
}

/** Works out each sender's place once. */
function placesFor(context: Context, ownerId: string) {
  const places = new Map<string, Place>();
  return async ({ db }: Work, { sender, suspect }: Sortable) => {
    const key = `${suspect} ${sender}`;
    if (!places.has(key)) places.set(key, await placeFor(context, db, ownerId, sender, suspect === 1));
    return places.get(key) as Place;
  };
}

/** The rules are read under the lock, since one may have gone while the mail is sorted, and its category too. */
async function moveInto(work: Work, ownerId: string, mails: Sortable[], categoryId: string) {
  if (mails.length === 0) return;
  const senders = mails.map(({ sender }) => sender);
  const categoryOf = await categoriesFor(work.db, ownerId, senders);
  const belonging = mails.filter(({ sender }) => categoryOf(sender) === categoryId);
  await move(work, belonging, ({ folder }) => ({ folder, categoryId }));
}

/** Moves the mail from these senders out of a box: into a category, or with none to where it would go if it came now. */
export function sortAgain(
  context: Context,
  { ownerId, box, into }: { ownerId: string; box: string; into?: string },
  isAffected: (sender: string) => boolean,
) {
  const placeOf = placesFor(context, ownerId);
  return inSlicesFrom(context, { receivedAt: -1, id: '' }, async (work, last, limit) => {
    await lockLogs(work, [ownerId]);
    const mails = await sortable(work.db)
      .where('ownerId', '=', ownerId)
      .where('box', '=', box)
      .where((row) => row(row.refTuple('receivedAt', 'id'), '>', row.tuple(last.receivedAt, last.id)))
      .orderBy('receivedAt')
      .orderBy('id')
      .limit(MAILS_READ_PER_STEP)
      .execute();
    const affected = mails.filter(({ sender }) => isAffected(sender)).slice(0, limit);
    if (into) await moveInto(work, ownerId, affected, into);
    else await move(work, affected, (mail) => placeOf(work, mail));
    return (affected.length === limit ? affected : mails).at(-1);
  });
}

/** Sorts its mail as if it came now, and then deletes it. What is archived or in Trash stays there. */
export function dissolveCategory(context: Context, ownerId: string, id: string) {
  const placeOf = placesFor(context, ownerId);
  return inSlices(context, async (work, limit) => {
    const { db } = work;
    await lockLogs(work, [ownerId]);
    await db.deleteFrom('mailRules').where('categoryId', '=', id).execute();
    const mails = await sortable(db).where('categoryId', '=', id).limit(limit).execute();
    await move(work, mails, (mail) =>
      isInInbox(mail) ? placeOf(work, mail) : { folder: mail.folder, categoryId: null },
    );
    if (mails.length < limit) await db.deleteFrom('mailCategories').where('id', '=', id).execute();
    return mails.length === limit;
  });
}
