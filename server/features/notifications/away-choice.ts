import { Refusal } from '@eme/protocol/core/errors';
import type { MailLanguage } from '@eme/protocol/features/account/credentials';
import { awayMailChangedEvent, type AwayMutes } from '@eme/protocol/features/notifications/away-mail';
import type { Context } from '../../core/context';
import { newToken } from '../../core/random';
import { accountWith } from '../account/service';
import { isLocal } from '../mail/delivery';
import { canReach } from '../mail/service-mail';

function announce({ fanOut }: Context, userId: string, isOn: boolean) {
  fanOut.tell([userId], awayMailChangedEvent, { isOn });
  return { isOn };
}

export async function awayMailOf({ db }: Context, userId: string) {
  const row = await db.selectFrom('awayMails').select('isOn').where('userId', '=', userId).executeTakeFirst();
  return { isOn: row?.isOn === 1 };
}

export async function startAwayMail(context: Context, userId: string, language: MailLanguage, mutes: AwayMutes) {
  const account = await accountWith(context.db, 'id', userId);
  if (!account) throw new Refusal('unauthorized');
  // An address on this server is read in the app, so it cannot reach someone who is away from the app.
  if (isLocal(context, account.email) || !(await canReach(context, account.email)))
    throw new Refusal('mail_not_set_up');
  if (!account.emailVerifiedAt) throw new Refusal('email_unverified');

  const now = context.now();
  const chosen = { isOn: 1, language, mutes: JSON.stringify(mutes), countsFrom: now, seenAt: now, sentAt: 0 };
  await context.db
    .insertInto('awayMails')
    .values({ userId, stopCode: newToken(), ...chosen })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(chosen))
    .execute();
  return announce(context, userId, true);
}

export async function stopAwayMail(context: Context, userId: string) {
  await context.db.updateTable('awayMails').set({ isOn: 0, mutes: '[]' }).where('userId', '=', userId).execute();
  return announce(context, userId, false);
}

export async function setAwayMutes(context: Context, userId: string, mutes: AwayMutes) {
  await context.db
    .updateTable('awayMails')
    .set({ mutes: JSON.stringify(mutes) })
    .where((row) => row.and({ userId, isOn: 1 }))
    .execute();
  return awayMailOf(context, userId);
}
