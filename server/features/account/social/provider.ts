import { REQUEST_TIMEOUT_MS } from '@eme/protocol/core/socket';
import { SECOND } from '@eme/protocol/core/time';
import { emailSchema } from '@eme/protocol/features/account/fields';
import * as oidc from 'openid-client';
import type { SocialSettings } from '../settings';

/** What ties the provider's answer to one request. */
export interface ProviderChecks {
  state: string;
  nonce: string;
  pkceVerifier: string;
}

export interface SocialIdentity {
  issuer: string;
  subject: string;
  /** It is missing if the provider gave none that we can use. */
  email?: string;
  emailVerified: boolean;
  name: string;
}

/** Unless the operator has chosen, the secret goes in the body where the provider says that it may, and else in the header. */
function authenticationWith({ secret, secretIn }: SocialSettings): oidc.ClientAuth {
  if (!secret) return oidc.None();
  return (server, ...request) => {
    const takesBody = secretIn
      ? secretIn === 'post'
      : server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (takesBody ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(secret)(server, ...request);
  };
}

/** The operator's OpenID Connect provider. It is first asked when someone logs in, so the server starts without it. */
export class SocialProvider {
  private configuration?: oidc.Configuration;

  constructor(
    private readonly settings: SocialSettings,
    private readonly callbackUrl: () => string,
  ) {}

  async loginUrl({ state, nonce, pkceVerifier }: ProviderChecks, prompt?: 'login') {
    return oidc.buildAuthorizationUrl(await this.discover(), {
      redirect_uri: this.callbackUrl(),
      scope: 'openid email profile',
      state,
      nonce,
      code_challenge: await oidc.calculatePKCECodeChallenge(pkceVerifier),
      code_challenge_method: 'S256',
      ...(prompt && { prompt }),
    }).href;
  }

  /** `query` is the provider's answer, from its question mark on. */
  async identify(query: string, { state, nonce, pkceVerifier }: ProviderChecks): Promise<SocialIdentity> {
    const configuration = await this.discover();
    const tokens = await oidc.authorizationCodeGrant(configuration, new URL(this.callbackUrl() + query), {
      expectedState: state,
      expectedNonce: nonce,
      pkceCodeVerifier: pkceVerifier,
    });
    // Expecting a nonce makes the library insist on an ID token.
    const idToken = tokens.claims() as oidc.IDToken;
    const asksMore = !idToken.email && configuration.serverMetadata().userinfo_endpoint;
    const claims = asksMore ? await oidc.fetchUserInfo(configuration, tokens.access_token, idToken.sub) : idToken;
    return {
      issuer: idToken.iss,
      subject: idToken.sub,
      email: emailSchema.safeParse(claims.email).data,
      emailVerified: claims.email_verified === true,
      name: typeof claims.name === 'string' ? claims.name : '',
    };
  }

  private async discover() {
    const { issuer, clientId } = this.settings;
    return (this.configuration ??= await oidc.discovery(
      issuer,
      clientId,
      undefined,
      authenticationWith(this.settings),
      {
        timeout: REQUEST_TIMEOUT_MS / SECOND,
        // The settings allow plain HTTP only on loopback.
        execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
      },
    ));
  }
}
