import { HOUR, MINUTE, SECOND } from '@eme/protocol/core/time';
import {
  editProfileEndpoint,
  signInEndpoint,
  signInOptionsEndpoint,
  signOutEndpoint,
  signUpEndpoint,
} from '@eme/protocol/features/account/api';
import { getAvatarEndpoint, setAvatarEndpoint } from '@eme/protocol/features/account/avatar';
import {
  askToResetEndpoint,
  askToVerifyEndpoint,
  changeEmailEndpoint,
  changePasswordEndpoint,
  describeLinkEndpoint,
  getAccountEndpoint,
  resetPasswordEndpoint,
  setFindableEndpoint,
  verifyEmailEndpoint,
  verifyOwnEmailEndpoint,
} from '@eme/protocol/features/account/credentials';
import type { ServerFeature } from '../../core/context';
import { done, type Router } from '../../core/http/router';
import { deleteInSlices } from '../../core/slices';
import { sendAvatar, setAvatar } from './avatars';
import { accountChecks } from './checks';
import { accountContextOf, type AccountContext } from './context';
import { ERASE_JOB, eraseDeletedAccounts } from './deletion';
import { accountOfLink, askToReset, askToVerify, mailResetLinks, RESET_JOB } from './mailed-links';
import { changePassword, redeemResetLink } from './passwords';
import { editProfile, signIn, signOut, signUp } from './service';
import { changeEmail, detailsOf, setFindable, verifyEmail, verifyEmailByPassword } from './sign-in-email';
import { serveSisterApps } from './sister-apps/routes';
import { serveSocialLogin } from './social/routes';
import { disconnectSuspended } from './suspension';
import { accountMigrations } from './tables';

function serveCredentials(context: AccountContext, router: Router) {
  router.on(getAccountEndpoint, (_input, { userId }) => detailsOf(context, userId));
  router.on(changeEmailEndpoint, (change, caller) => done(changeEmail(context, caller, change)));
  router.on(setFindableEndpoint, ({ findableByEmail }, { userId }) =>
    done(setFindable(context, userId, findableByEmail)),
  );
  router.on(changePasswordEndpoint, (change, caller) => done(changePassword(context, caller, change)));
  router.on(askToVerifyEndpoint, ({ language }, { userId }) => done(askToVerify(context, userId, language)));
  router.on(describeLinkEndpoint, async (link, _caller, { request }) => {
    const { id, handle } = await accountOfLink(context, request.ip, link);
    return { userId: id, handle };
  });
  router.on(verifyOwnEmailEndpoint, ({ code }, { userId }) => done(verifyEmail(context, userId, code)));
  router.on(verifyEmailEndpoint, ({ code, password }, _caller, { request }) =>
    done(verifyEmailByPassword(context, request.ip, code, password)),
  );
  router.on(askToResetEndpoint, (input, _caller, { request }) => done(askToReset(context, request.ip, input)));
  router.on(resetPasswordEndpoint, ({ code, newPassword }, _caller, { request }) =>
    done(redeemResetLink(context, request.ip, code, newPassword)),
  );
}

export const accountFeature: ServerFeature = {
  migrations: accountMigrations,
  checks: accountChecks,
  async register(shared, { router }) {
    const context = accountContextOf(shared, router.app.server);
    const { jobs, social, needsInvitation } = context;

    router.on(signInOptionsEndpoint, () => ({ socialName: social?.name ?? null, needsInvitation }));
    router.on(signUpEndpoint, (input, _caller, { request }) => signUp(context, request.ip, input));
    router.on(signInEndpoint, (input, _caller, { request }) => signIn(context, request.ip, input));
    router.on(signOutEndpoint, ({ retireDevice }, caller) => done(signOut(context, caller, retireDevice)));
    router.on(setAvatarEndpoint, ({ jpeg }, { userId }) => setAvatar(context, userId, jpeg));
    router.on(getAvatarEndpoint, ({ id }, _caller, exchange) => sendAvatar(context, id, exchange));
    router.on(editProfileEndpoint, (change, { userId }) => editProfile(context, userId, change));
    serveCredentials(context, router);
    serveSocialLogin(context, router);
    await serveSisterApps(context, router);

    jobs.every(MINUTE, ERASE_JOB, () => eraseDeletedAccounts(context));
    jobs.every(MINUTE, RESET_JOB, () => mailResetLinks(context));
    jobs.every(10 * SECOND, 'disconnect suspended accounts', () => disconnectSuspended(context));
    jobs.every(HOUR, 'sweep one-time codes', async () => {
      for (const table of ['tickets', 'sisterAppRecords'] as const)
        await deleteInSlices(context, table, (row) => row('expiresAt', '<=', context.now()));
    });
  },
};
