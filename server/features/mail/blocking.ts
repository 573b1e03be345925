import { Refusal } from '@eme/protocol/core/errors';
import { handleIn } from '@eme/protocol/features/mail/address';
import { MAX_BLOCKED_SENDERS } from '@eme/protocol/features/mail/model';
import type { Context } from '../../core/context';
import { transact, type Database } from '../../core/database/database';
import { lockLogs } from '../../core/logs/append';
import { accountBehind } from './sorting';

/** An address here is one sender whatever its +tag. */
function blockedFormOf({ settings: { MAIL_DOMAIN } }: Context, address: string) {
  const handle = handleIn(MAIL_DOMAIN, address);
  return handle === undefined ? address.toLowerCase() : `${handle}@${MAIL_DOMAIN}`;
}

const blocksOf = (db: Database, ownerId: string) =>
  db.selectFrom('mailBlocks').select('address').where('ownerId', '=', ownerId);

export async function listBlockedSenders(db: Database, ownerId: string) {
  const rows = await blocksOf(db, ownerId).orderBy('address').execute();
  return { addresses: rows.map(({ address }) => address) };
}

export function setBlocked(context: Context, ownerId: string, given: string, isBlocked: boolean) {
  const address = blockedFormOf(context, given);
  return transact(context.db, async (work) => {
    await lockLogs(work, [ownerId]);
    await work.db.deleteFrom('mailBlocks').where('ownerId', '=', ownerId).where('address', '=', address).execute();
    if (isBlocked) await work.db.insertInto('mailBlocks').values({ ownerId, address }).execute();
    const blocked = await listBlockedSenders(work.db, ownerId);
    if (blocked.addresses.length > MAX_BLOCKED_SENDERS) throw new Refusal('too_many_blocked');
    return blocked;
  });
}

/** The owner has blocked this address, or the person whom it belongs to. */
export async function isBlockedSender(context: Context, db: Database, ownerId: string, sender: string) {
  if (await blocksOf(db, ownerId).where('address', '=', blockedFormOf(context, sender)).executeTakeFirst()) return true;
  const person = await accountBehind(context, db, sender);
  if (!person) return false;
  const relation = await db
    .selectFrom('relations')
    .select('stance')
    .where('userId', '=', ownerId)
    .where('otherId', '=', person.id)
    .executeTakeFirst();
  return relation?.stance === 'blocked';
}
