import {
  finishSocialEndpoint,
  socialCallbackEndpoint,
  startSocialEndpoint,
} from '@eme/protocol/features/account/social';
import type { Router } from '../../../core/http/router';
import type { AccountContext } from '../context';
import { SocialLogin } from './login';

export function serveSocialLogin(context: AccountContext, router: Router) {
  const login = new SocialLogin(context);
  router.on(startSocialEndpoint, async (start, _caller, { request, reply }) =>
    reply.redirect(await login.start(request.ip, start)),
  );
  router.on(socialCallbackEndpoint, async ({ state }, _caller, { request, reply }) => {
    const query = request.url.replace(/^[^?]*/, '');
    return reply.redirect(await login.answer(request.ip, state, query));
  });
  router.on(finishSocialEndpoint, (finish, _caller, { request }) => login.finish(request.ip, finish));
}
