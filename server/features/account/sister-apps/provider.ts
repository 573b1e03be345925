import { generateKeyPair } from 'node:crypto';
import { promisify } from 'node:util';
import { linkTo } from '@eme/protocol/features/account/links';
import Provider, { type ClientMetadata, type JWK } from 'oidc-provider';
import type { Database } from '../../../core/database/database';
import { newToken } from '../../../core/random';
import { findPeople } from '../../people/directory';
import type { AccountContext } from '../context';
import type { SisterApp } from '../settings';
import { isSuspended } from '../suspension';
import { recordsOf } from './records';

const TOKEN_SECONDS = 600;
const CODE_SECONDS = 60;
/** This is long enough to create an account on the way. */
const REQUEST_SECONDS = 1800;

/** The keys are made at first use, and shared through the database. If two servers make them at once, the first write stands. */
async function loadKeys(db: Database): Promise<{ signing: JWK; cookie: string }> {
  const name = 'sister-app keys';
  const stored = await db.selectFrom('meta').select('value').where('name', '=', name).executeTakeFirst();
  if (stored) return JSON.parse(stored.value) as { signing: JWK; cookie: string };
  const { privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  await db
    .insertInto('meta')
    .values({ name, value: JSON.stringify({ signing: privateKey.export({ format: 'jwk' }), cookie: newToken() }) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return loadKeys(db);
}

const clientOf = ({ id, name, secret, redirectUris }: SisterApp): ClientMetadata => ({
  client_id: id,
  client_name: name,
  client_secret: secret,
  token_endpoint_auth_method: secret ? 'client_secret_basic' : 'none',
  application_type: redirectUris.every((uri) => /^https?:/.test(uri)) ? 'web' : 'native',
  redirect_uris: redirectUris,
  response_modes: ['query'],
});

async function accountOf(context: AccountContext, userId: string) {
  const [person] = await findPeople(context, context.db, [userId]);
  if (!person || (await isSuspended(context.db, userId))) return undefined;
  const claims = {
    sub: person.id,
    preferred_username: person.handle,
    name: person.displayName,
    picture: person.avatarUrl ? context.publicUrl() + person.avatarUrl : undefined,
    // This is the address on this service. The sign-in email is given to nobody.
    email: person.mailAddress,
    email_verified: true,
  };
  return { accountId: userId, claims: () => claims };
}

/** The authorization code flow with PKCE and nothing else. Its tokens are its own: no other route knows them. */
export async function createProvider(context: AccountContext, issuer: string) {
  const keys = await loadKeys(context.db);
  const off = { enabled: false };
  const provider = new Provider(issuer, {
    adapter: (model: string) => recordsOf(context, model),
    clients: context.sisterApps.map(clientOf),
    clientAuthMethods: ['client_secret_basic', 'client_secret_post', 'none'],
    clientBasedCORS: (_request, origin, client) =>
      origin !== 'null' && Boolean(client.redirectUris?.some((uri) => new URL(uri).origin === origin)),
    jwks: { keys: [keys.signing] },
    // Cookies ignore ports, so the library's own names could meet those of another provider on this host.
    cookies: {
      keys: [keys.cookie],
      names: { session: 'eme_session', interaction: 'eme_consent', resume: 'eme_resume' },
    },
    responseTypes: ['code'],
    pkce: { required: () => true },
    scopes: ['openid'],
    claims: { openid: ['sub'], profile: ['preferred_username', 'name', 'picture'], email: ['email', 'email_verified'] },
    // The ID token carries the claims, so an app needs no second request for the profile.
    conformIdTokenClaims: false,
    findAccount: (_request, userId) => accountOf(context, userId),
    interactions: { url: (_request, { uid }) => linkTo(context.publicUrl(), 'consent', uid) },
    expiresWithSession: () => false,
    features: {
      devInteractions: off,
      dPoP: off,
      pushedAuthorizationRequests: off,
      resourceIndicators: off,
      rpInitiatedLogout: off,
    },
    ttl: {
      AccessToken: TOKEN_SECONDS,
      IdToken: TOKEN_SECONDS,
      AuthorizationCode: CODE_SECONDS,
      Grant: TOKEN_SECONDS + 2 * CODE_SECONDS,
      Interaction: REQUEST_SECONDS,
      Session: 1,
    },
    renderError(request, { error, error_description: description }) {
      request.type = 'text';
      request.body = `This sign-in cannot go on. Go back to the app and start again.\n\n${error}: ${description}\n`;
    },
  });
  provider.proxy = true;
  provider.on('server_error', (_request, error) => context.log.error({ err: error }, 'A sister app’s request failed'));
  return provider;
}
