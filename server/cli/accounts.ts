import { normalizeEmail, normalizeHandle } from '@eme/protocol/features/account/fields';
import { linkTo } from '@eme/protocol/features/account/links';
import { Command } from 'commander';
import { transact } from '../core/database/database';
import { StartupError } from '../core/settings';
import { accountContextOf, type AccountContext } from '../features/account/context';
import { mailLink } from '../features/account/mailed-links';
import { accountWith } from '../features/account/service';
import { resetStateOf } from '../features/account/sign-in-email';
import { liftSuspension, suspend } from '../features/account/suspension';
import { ticketsOf } from '../features/account/tickets';
import { withContext } from './with-context';

// A link goes to standard output alone, so that a script can take it. What explains it goes to standard error.

const WHO = ['<account>', 'a handle, or a sign-in email'] as const;

const withAccounts = (run: (context: AccountContext) => Promise<void>) =>
  withContext((context) => run(accountContextOf(context)));

async function findAccount({ db }: AccountContext, typed: string) {
  const handle = normalizeHandle(typed);
  const account = await (handle.includes('@')
    ? accountWith(db, 'email', normalizeEmail(typed))
    : accountWith(db, 'handle', handle));
  if (!account) throw new StartupError(`No account has the handle or sign-in email ${typed.trim()}.`);
  return account;
}

const inviteCommand = new Command('invite')
  .description('print a link with which one person can sign up, for a server with SIGN_UP=invite')
  .action(() =>
    withAccounts(async (context) => {
      console.log(linkTo(context.publicUrl(), 'invite', await ticketsOf(context, context.db).issue('invite', {})));
      console.error('It works once, within 7 days.');
      if (!context.needsInvitation)
        console.error('Anyone can sign up without one, unless the server has SIGN_UP=invite.');
    }),
  );

const suspendCommand = new Command('suspend')
  .description('sign an account out everywhere and keep it out; nothing is erased')
  .argument(...WHO)
  .option('--lift', 'let it sign in again')
  .action((who: string, { lift }: { lift?: boolean }) =>
    withAccounts(async (context) => {
      const { id, handle } = await findAccount(context, who);
      await (lift ? liftSuspension : suspend)(context, id);
      console.log(`@${handle} ${lift ? 'can sign in again' : 'is suspended'}.`);
    }),
  );

const resetCommand = new Command('reset')
  .description(
    'mail an account a link that sets a new password, or print it if its email is unverified or cannot be mailed',
  )
  .argument(...WHO)
  .option('--print', 'print the link even where it could be mailed')
  .action((who: string, { print }: { print?: boolean }) =>
    withAccounts(async (context) => {
      const account = await findAccount(context, who);
      if (!print && resetStateOf(context, account) === 'ready') {
        await transact(context.db, (work) => mailLink(context, work, 'reset', account));
        return console.log(`The running server mails the link to ${account.email} within a minute.`);
      }
      const code = await ticketsOf(context, context.db).issue('reset', { userId: account.id });
      console.log(linkTo(context.publicUrl(), 'reset', code));
      console.error(`It works once, within an hour. Whoever has it can take over @${account.handle}.`);
    }),
  );

export const accountCommands = [inviteCommand, suspendCommand, resetCommand];
