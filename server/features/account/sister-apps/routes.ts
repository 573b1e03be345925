import { Refusal } from '@eme/protocol/core/errors';
import { SECOND } from '@eme/protocol/core/time';
import { answerConsentEndpoint, getConsentEndpoint } from '@eme/protocol/features/account/consent';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { default as Provider, Interaction } from 'oidc-provider';
import type { Exchange, Router } from '../../../core/http/router';
import type { AccountContext } from '../context';

const MOUNT = '/oidc';
const SCOPES = ['profile', 'email'] as const;

/** How old a sign-in may be, if the request limits it. One that was made since the request always counts. */
function maxAgeMsOf({ params: { prompt, max_age: maxAge }, iat }: Interaction) {
  const seconds = String(prompt).split(' ').includes('login') ? 0 : maxAge;
  return seconds === undefined ? undefined : Math.max(Number(seconds) * SECOND, Date.now() - iat * SECOND);
}

export async function serveSisterApps(context: AccountContext, router: Router) {
  let created: Provider | undefined;

  /** The provider is loaded at first use: the address is known only once the server listens, and most servers have no sister apps. */
  async function getProvider() {
    if (context.sisterApps.length === 0) throw new Refusal('not_found');
    return (created ??= await (await import('./provider')).createProvider(context, context.publicUrl() + MOUNT));
  }

  async function handOver({ raw, ip, method, url }: FastifyRequest, reply: FastifyReply) {
    const provider = await getProvider();
    const path = url.slice(MOUNT.length);
    // Anyone can start a request, and each is stored.
    if (method !== 'OPTIONS' && /^\/auth\b/i.test(path)) await context.limits.spend('link', ip);
    // The library builds its addresses from these, and they must be ours whatever the caller sent.
    const { host, protocol } = new URL(context.publicUrl());
    Object.assign(raw.headers, { 'x-forwarded-host': host, 'x-forwarded-proto': protocol.slice(0, -1) });
    Object.assign(raw, { originalUrl: url, url: path });
    await provider.callback()(raw, reply.hijack().raw);
  }

  /** The request is found by the browser's cookie, so that nobody can get a consent for their own request by passing its link on. */
  async function waitingRequest(id: string, { request, reply }: Exchange) {
    const provider = await getProvider();
    const interaction = await provider.interactionDetails(request.raw, reply.raw).catch((error: Error) => {
      if (error.name !== 'SessionNotFound') throw error;
    });
    const app = context.sisterApps.find((each) => each.id === interaction?.params.client_id);
    if (interaction?.uid !== id || !app) throw new Refusal('link_expired');
    const asked = String(interaction.params.scope).split(' ');
    const scopes = SCOPES.filter((scope) => asked.includes(scope));
    return { provider, app, scopes, maxAgeMs: maxAgeMsOf(interaction) };
  }

  router.on(getConsentEndpoint, async ({ id }, _caller, exchange) => {
    const { app, scopes, maxAgeMs } = await waitingRequest(id, exchange);
    return { appName: app.name, scopes, limitsAge: maxAgeMs !== undefined };
  });

  router.on(answerConsentEndpoint, async ({ id, allow }, { userId: accountId, sessionId }, exchange) => {
    const { provider, app, scopes, maxAgeMs } = await waitingRequest(id, exchange);
    const session = context.db.selectFrom('sessions').select('createdAt').where('id', '=', sessionId);
    // A session from 0.1.0 has no date, so it counts as old. The token has `auth_time` only where the age is limited.
    const signedInAt = (await session.executeTakeFirst())?.createdAt ?? 0;
    if (allow && context.now() - signedInAt > (maxAgeMs ?? Infinity)) throw new Refusal('sign_in_again');
    const grant = new provider.Grant({ accountId, clientId: app.id });
    grant.addOIDCScope(['openid', ...scopes].join(' '));
    const result = allow
      ? {
          login: { accountId, remember: false, ts: Math.floor(signedInAt / SECOND) },
          consent: { grantId: await grant.save() },
        }
      : { error: 'access_denied' };
    return { continueAt: await provider.interactionResult(exchange.request.raw, exchange.reply.raw, result) };
  });

  await router.app.register((scope, _options, done) => {
    // The library reads bodies itself.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _payload, parsed) => parsed(null));
    scope.all(`${MOUNT}/*`, handOver);
    done();
  });
}
