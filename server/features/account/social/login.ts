import { Refusal } from '@eme/protocol/core/errors';
import { linkTo, PHONE_APP_URL } from '@eme/protocol/features/account/links';
import {
  challengeOf,
  socialCallbackEndpoint,
  type NewProfile,
  type SocialFinish,
  type SocialStart,
} from '@eme/protocol/features/account/social';
import { transact, type Work } from '../../../core/database/database';
import { newToken } from '../../../core/random';
import type { AccountContext } from '../context';
import { accountWith, createAccount, openSession } from '../service';
import { ticketsOf } from '../tickets';
import { SocialProvider, type SocialIdentity } from './provider';

/** `start` and `answer` give the address that the browser goes to next. No caller can choose it. */
export class SocialLogin {
  private readonly provider?: SocialProvider;

  constructor(private readonly context: AccountContext) {
    const { social, publicUrl } = context;
    this.provider = social && new SocialProvider(social, () => publicUrl() + socialCallbackEndpoint.path);
  }

  async start(address: string, { prompt, ...start }: SocialStart) {
    const { context } = this;
    const provider = await this.admit(address);
    const checks = { nonce: newToken(), pkceVerifier: newToken() };
    const state = await ticketsOf(context, context.db).issue('social-start', { ...start, ...checks });
    return provider.loginUrl({ ...checks, state }, prompt).catch((error: unknown) => this.failed(start.app, error));
  }

  async answer(address: string, state: string, query: string) {
    const provider = await this.admit(address);
    const tickets = ticketsOf(this.context, this.context.db);
    const started = await tickets.take('social-start', state);
    if (!started) return linkTo(this.appUrl('web'), 'social-failed');
    const { app, challenge, ...checks } = started;
    try {
      const identity = await provider.identify(query, { ...checks, state });
      return linkTo(this.appUrl(app), 'social', await tickets.issue('social', { ...identity, challenge }));
    } catch (error) {
      return this.failed(app, error);
    }
  }

  /** A refusal rolls the transaction back, so the code survives until a session comes of it. */
  async finish(address: string, { code, verifier, profile }: SocialFinish) {
    const { context } = this;
    await this.admit(address);
    if (profile) await context.limits.spend('signup', address);
    const userId = await transact(context.db, async (work) => {
      const identity = await ticketsOf(context, work.db).take('social', code);
      if (identity?.challenge !== challengeOf(verifier)) throw new Refusal('link_expired');
      const known = await work.db
        .selectFrom('socialIdentities')
        .select('userId')
        .where('issuer', '=', identity.issuer)
        .where('subject', '=', identity.subject)
        .executeTakeFirst();
      return known?.userId ?? this.enrol(work, identity, profile);
    });
    return openSession(context, userId);
  }

  private async enrol(work: Work, identity: SocialIdentity, profile: NewProfile | undefined) {
    const { issuer, subject, email: given, emailVerified, name } = identity;
    // An email proves nothing about who holds an account here, so it never joins the two.
    if (given && (await accountWith(work.db, 'email', given))) throw new Refusal('use_password');
    if (!profile) throw new Refusal('handle_needed', { context: { email: given, name } });
    const email = given ?? profile.email;
    if (!email) throw new Refusal('invalid', { fields: { email: 'required' } });
    const emailVerifiedAt = given && emailVerified ? this.context.now() : undefined;
    const userId = await createAccount(this.context, work, { ...profile, email, emailVerifiedAt });
    await work.db.insertInto('socialIdentities').values({ issuer, subject, userId }).execute();
    return userId;
  }

  private async admit(address: string) {
    if (!this.provider) throw new Refusal('not_found');
    await this.context.limits.spend('link', address);
    return this.provider;
  }

  private appUrl(app: SocialStart['app']) {
    return app === 'phone' ? PHONE_APP_URL : this.context.publicUrl();
  }

  private failed(app: SocialStart['app'], error: unknown) {
    // Only the message and the provider's code are logged, because the error's cause can hold its tokens.
    const { message, error: code } = error as Error & { error?: string };
    if (code !== 'access_denied') this.context.log.warn({ reason: message, code }, 'A social login failed');
    return linkTo(this.appUrl(app), 'social-failed');
  }
}
