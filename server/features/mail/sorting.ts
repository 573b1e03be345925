import { handleIn, rulesMatching } from '@eme/protocol/features/mail/address';
import { boxOf, INBOX_FOLDERS, SERVICE_HANDLES } from '@eme/protocol/features/mail/model';
import type { Context } from '../../core/context';
import type { Database } from '../../core/database/database';
import { contactsOf } from '../people/relations';

/** The narrowest rule decides: an address before its domain, and that before the domain above. */
async function categoryFor(db: Database, ownerId: string, sender: string) {
  const candidates = rulesMatching(sender);
  const rules = await db
    .selectFrom('mailRules')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('rule', 'in', candidates)
    .execute();
  return rules.sort((a, b) => candidates.indexOf(a.rule) - candidates.indexOf(b.rule))[0]?.categoryId ?? null;
}

/** The account whose address here, or whose verified email, this is. */
export function accountBehind({ settings }: Context, db: Database, sender: string) {
  const handle = handleIn(settings.MAIL_DOMAIN, sender);
  const users = db.selectFrom('users').select('id');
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
  return { folder: isKnown ? 'focused' : 'other', categoryId: await categoryFor(db, ownerId, sender) } as const;
}

/** Sorts a category's mail from these senders as if it came now. What is archived or deleted stays so. */
export async function sortAgain(
  context: Context,
  db: Database,
  { id, ownerId }: { id: string; ownerId: string },
  isAffected: (sender: string) => boolean,
) {
  const senders = db.selectFrom('mails').select(['sender', 'suspect']).distinct();
  for (const { sender, suspect } of await senders.where('ownerId', '=', ownerId).where('box', '=', id).execute()) {
    if (!isAffected(sender)) continue;
    const place = await placeFor(context, db, ownerId, sender, suspect === 1);
    await db
      .updateTable('mails')
      .set({ ...place, box: boxOf(place) })
      .where('ownerId', '=', ownerId)
      .where('sender', '=', sender)
      .where('suspect', '=', suspect)
      .where('categoryId', '=', id)
      .where('folder', 'in', INBOX_FOLDERS)
      .execute();
  }
}
