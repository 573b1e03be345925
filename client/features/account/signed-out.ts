import { Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import {
  signInEndpoint,
  signInOptionsEndpoint,
  signOutEndpoint,
  type SignInInput,
} from '@eme/protocol/features/account/api';
import { answerConsentEndpoint, getConsentEndpoint } from '@eme/protocol/features/account/consent';
import {
  challengeOf,
  finishSocialEndpoint,
  startSocialEndpoint,
  type SocialFinish,
  type SocialStart,
} from '@eme/protocol/features/account/social';
import {
  askToResetEndpoint,
  describeLinkEndpoint,
  resetPasswordEndpoint,
  verifyEmailEndpoint,
  type MailedLink,
  type ResetRequest,
} from '@eme/protocol/features/account/credentials';
import type { Person } from '@eme/protocol/features/people/profile';
import { Api } from '../../core/net/api';
import { callEndpoint, type ServerAccess } from '../../core/net/http';
import type { Platform } from '../../core/platform';
import { attempt, type Result } from '../../core/result';

const SOCIAL_SECRET = 'social-login';

/** A password, or the one-time code that a social login ended with. */
export type Proof = SignInInput | SocialFinish;

export const authenticate = (server: ServerAccess, proof: Proof) =>
  'code' in proof ? callEndpoint(server, finishSocialEndpoint, proof) : callEndpoint(server, signInEndpoint, proof);

/** Why someone is signing in. It must outlive the trip to the provider, which unloads the web app. */
export interface SignInPurpose {
  invitation?: string;
  consentId?: string;
  /** The sister app wants a new sign-in, so a social provider is told to ask again. */
  limitsAge?: boolean;
}

export interface StartedLogin extends SignInPurpose {
  serverUrl: string;
  verifier: string;
}

/** Someone who can answer a sister app. `answer` gives the address that leads back to it. */
export interface ConsentGiver {
  person: Person;
  answer: (consentId: string, allow: boolean) => Promise<Result<string>>;
}

export const answerConsent = async (api: Api, id: string, allow: boolean) =>
  (await api.call(answerConsentEndpoint, { id, allow })).continueAt;

/** What can be done without being signed in. */
export function createSignedOutActions(platform: Platform) {
  const at = (serverUrl: string) => ({ platform, serverUrl });
  return {
    options: (serverUrl: string) => attempt(() => callEndpoint(at(serverUrl), signInOptionsEndpoint, {})),

    askToReset: (serverUrl: string, request: ResetRequest) =>
      attempt(() => callEndpoint(at(serverUrl), askToResetEndpoint, request)),

    redeemResetLink: (serverUrl: string, code: string, newPassword: string) =>
      attempt(() => callEndpoint(at(serverUrl), resetPasswordEndpoint, { code, newPassword })),

    describeLink: (serverUrl: string, link: MailedLink) =>
      attempt(() => callEndpoint(at(serverUrl), describeLinkEndpoint, link)),

    verifyEmail: (serverUrl: string, code: string, password: string) =>
      attempt(() => callEndpoint(at(serverUrl), verifyEmailEndpoint, { code, password })),

    /** Gives the address to open in a browser. */
    startSocialLogin: (serverUrl: string, app: SocialStart['app'], purpose: SignInPurpose = {}) =>
      attempt(async () => {
        const verifier = randomId(platform.random) + randomId(platform.random);
        await platform.secrets.set(SOCIAL_SECRET, JSON.stringify({ ...purpose, serverUrl, verifier }));
        const prompt = purpose.limitsAge ? '&prompt=login' : '';
        return `${serverUrl}${startSocialEndpoint.path}?app=${app}&challenge=${challengeOf(verifier)}${prompt}`;
      }),

    /** Gives the login that this device started, and forgets it. */
    takeStartedLogin: () =>
      attempt(async () => {
        const saved = await platform.secrets.get(SOCIAL_SECRET);
        if (!saved) throw new Refusal('link_expired');
        await platform.secrets.remove(SOCIAL_SECRET);
        return JSON.parse(saved) as StartedLogin;
      }),

    consentRequest: (serverUrl: string, id: string) =>
      attempt(() => callEndpoint(at(serverUrl), getConsentEndpoint, { id })),

    /** Signs in for one consent alone. The browser does not become a device of the account, and keeps nothing. */
    visit: (serverUrl: string, proof: Proof) =>
      attempt(async (): Promise<ConsentGiver> => {
        const { user, ...tokens } = await authenticate(at(serverUrl), proof);
        const api = new Api(platform, serverUrl, tokens, () => Promise.resolve());
        const answer = async (consentId: string, allow: boolean) => {
          const answered = await attempt(() => answerConsent(api, consentId, allow));
          // If this fails, the tokens are still forgotten with the page.
          if (answered.ok) await attempt(() => api.call(signOutEndpoint, {}));
          return answered;
        };
        return { person: user, answer };
      }),
  };
}
