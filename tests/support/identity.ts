import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import Provider from 'oidc-provider';
import { sisterApp } from '../../examples/sister-app.mjs';

export const CLIENT_SECRET = 'a secret of the tests, and no other';

/** Each site's settings name the other's address, so it listens first and gets its handler later. */
async function listen() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => void server.close().closeAllConnections();
  return { server, close, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

let signingKey: object | undefined;

/**
 * A social login provider: the real library, with a login page that asks only for a name. "ada" is Ada Social, with the
 * verified email ada@example.org. A name that starts with "unproven" has an unverified email, and "shy" has none.
 */
export async function startSocialProvider() {
  const { server, url, close } = await listen();
  signingKey ??= generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' });
  const claimsOf = (sub: string) => ({
    sub,
    name: `${sub[0].toUpperCase()}${sub.slice(1)} Social`,
    ...(sub !== 'shy' && { email: `${sub}@Example.org`, email_verified: !sub.startsWith('unproven') }),
  });

  const secretsSentBy: string[] = [];

  function trust(serverUrl: string) {
    const provider = new Provider(url, {
      clients: [
        { client_id: 'eme', client_secret: CLIENT_SECRET, redirect_uris: [`${serverUrl}/auth/social/callback`] },
      ],
      jwks: { keys: [signingKey] },
      cookies: { keys: [CLIENT_SECRET] },
      pkce: { required: () => true },
      claims: { email: ['email', 'email_verified'], profile: ['name'] },
      features: { devInteractions: { enabled: false } },
      ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
      findAccount: (_request, accountId) => ({ accountId, claims: () => claimsOf(accountId) }),
    });
    server.on('request', async (request, response) => {
      const { pathname, searchParams } = new URL(request.url, url);
      if (pathname === '/token') secretsSentBy.push(request.headers.authorization ? 'basic' : 'post');
      if (!pathname.startsWith('/interaction/')) return provider.callback()(request, response);
      const accountId = searchParams.get('name');
      if (accountId === null)
        return response
          .setHeader('content-type', 'text/html')
          .end('<form><input name="name" aria-label="Name"></form>');
      if (!accountId) return provider.interactionFinished(request, response, { error: 'access_denied' });
      const grant = new provider.Grant({ accountId, clientId: 'eme' });
      grant.addOIDCScope('openid email profile');
      await provider.interactionFinished(request, response, {
        login: { accountId },
        consent: { grantId: await grant.save() },
      });
    });
  }

  const environment = {
    SOCIAL_ISSUER: url,
    SOCIAL_CLIENT_ID: 'eme',
    SOCIAL_CLIENT_SECRET: CLIENT_SECRET,
    SOCIAL_NAME: 'Fjord ID',
  };
  return { environment, trust, close, secretsSentBy };
}

/** The example of docs/accounts.md, as "Music". */
export async function startMusicApp() {
  const { server, url, close } = await listen();
  const registration = { id: 'music', name: 'Music', secret: CLIENT_SECRET, redirectUris: [`${url}/callback`] };
  const trust = (serverUrl: string) =>
    server.on(
      'request',
      sisterApp({ issuer: `${serverUrl}/oidc`, clientId: 'music', secret: CLIENT_SECRET, ownUrl: url }),
    );
  return { url, environment: { SISTER_APPS: JSON.stringify([registration]) }, trust, close };
}
