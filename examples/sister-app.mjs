// The smallest sister app: it signs someone in with their account on the messenger, greets them,
// and at /now-playing offers to put the song in a blurb.
//   ISSUER=http://127.0.0.1:8080/oidc CLIENT_ID=music CLIENT_SECRET=... node examples/sister-app.mjs
import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { pathToFileURL } from 'node:url';
import * as oidc from 'openid-client';

/** Opens the messenger's writing sheet, filled in. The text is in the fragment, so no server gets it. On a phone, use `eme://blurb#TEXT`. */
export const blurbLink = (messengerUrl, text) => new URL(`/#blurb=${encodeURIComponent(text)}`, messengerUrl).href;

export function sisterApp({ issuer, clientId, secret, ownUrl }) {
  const callbackUrl = `${ownUrl}/callback`;
  const execute = issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : [];
  /** Logins under way, by their browser's cookie. A real app keeps these in its sessions. */
  const logins = new Map();

  async function start(config, response) {
    const [id, verifier, state, nonce] = [
      randomUUID(),
      oidc.randomPKCECodeVerifier(),
      oidc.randomState(),
      oidc.randomNonce(),
    ];
    logins.set(id, { pkceCodeVerifier: verifier, expectedState: state, expectedNonce: nonce });
    const login = oidc.buildAuthorizationUrl(config, {
      redirect_uri: callbackUrl,
      scope: 'openid profile email',
      code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
      code_challenge_method: 'S256',
      state,
      nonce,
    });
    response.writeHead(303, { location: login.href, 'set-cookie': `login=${id}; HttpOnly; SameSite=Lax` }).end();
  }

  async function finish(config, request, response) {
    const id = /\blogin=([\w-]+)/.exec(request.headers.cookie ?? '')?.[1];
    const checks = logins.get(id);
    if (!logins.delete(id)) throw new Error('This browser started no login');
    const tokens = await oidc.authorizationCodeGrant(config, new URL(request.url, ownUrl), checks);
    // Keep `sub` as the key of your own records. The name and picture can change.
    const { name, preferred_username: handle, email } = tokens.claims();
    response.end(`Hello, ${name} (@${handle}, ${email})`);
  }

  return async (request, response) => {
    response.setHeader('content-type', 'text/plain; charset=utf-8');
    const { pathname } = new URL(request.url, ownUrl);
    if (pathname === '/now-playing')
      return response.writeHead(303, { location: blurbLink(issuer, '🎷 Now playing: So What') }).end();
    if (pathname !== '/' && pathname !== '/callback') return response.writeHead(404).end();
    try {
      const config = await oidc.discovery(new URL(issuer), clientId, secret, undefined, { execute });
      await (pathname === '/' ? start(config, response) : finish(config, request, response));
    } catch (error) {
      response.writeHead(400).end(`Not signed in: ${error.error ?? error.message}`);
    }
  };
}

if (import.meta.url === pathToFileURL(process.argv[1]).href) {
  const { ISSUER: issuer, CLIENT_ID: clientId, CLIENT_SECRET: secret } = process.env;
  const ownUrl = 'http://127.0.0.1:3000';
  createServer(sisterApp({ issuer, clientId, secret, ownUrl })).listen(3000, '127.0.0.1', () => console.log(ownUrl));
}
