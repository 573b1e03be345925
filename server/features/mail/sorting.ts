import { handleIn, rulesMatching } from '@eme/protocol/features/mail/address';
import type { Context } from '../../core/context';
import type { Database } from '../../core/database/database';
import { contactsOf } from '../people/relations';

/** The narrowest rule decides: an address before its domain, and that before the domain above. */
export async function categoryFor(db: Database, ownerId: string, sender: string) {
  const candidates = rulesMatching(sender);
  const rules = await db
    .selectFrom('mailRules')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('rule', 'in', candidates)
    .execute();
  return rules.sort((a, b) => candidates.indexOf(a.rule) - candidates.indexOf(b.rule))[0]?.categoryId ?? null;
}

/** The owner, a contact, or someone whom the owner has replied to. */
export async function isKnownSender({ settings }: Context, db: Database, ownerId: string, sender: string) {
  const handle = handleIn(settings.MAIL_DOMAIN, sender);
  const users = db.selectFrom('users').select('id');
  const user = await (
    handle
      ? users.where('handle', '=', handle)
      : users.where('email', '=', sender).where('emailVerifiedAt', 'is not', null)
  ).executeTakeFirst();
  if (user?.id === ownerId) return true;
  if (
    user &&
    (await contactsOf(db, ownerId).select('mine.otherId').where('mine.otherId', '=', user.id).executeTakeFirst())
  )
    return true;
  const answered = db.selectFrom('mailAnswered').select('address').where('ownerId', '=', ownerId);
  return (await answered.where('address', '=', sender).executeTakeFirst()) !== undefined;
}
