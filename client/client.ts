import { isRefusal, type Problem } from '@eme/protocol/core/errors';
import { signOutEndpoint, signUpEndpoint, type SignedIn, type SignUpInput } from '@eme/protocol/features/account/api';
import { deleteAccountEndpoint } from '@eme/protocol/features/account/credentials';
import type { Person } from '@eme/protocol/features/people/profile';
import { createStore } from 'zustand/vanilla';
import { createQueue } from './core/concurrency';
import { OwnKeys } from './core/keys/own-keys';
import { Api } from './core/net/api';
import { callEndpoint } from './core/net/http';
import type { Platform } from './core/platform';
import { attempt, type Result } from './core/result';
import { LocalStore } from './core/store/local-store';
import { authenticate, createSignedOutActions, type Proof } from './features/account/signed-out';
import { accountKeyOf, forgetSignIn, loadSignIn, saveSignIn, type SavedSignIn } from './features/account/saved-sign-in';
import { SignedOutDevice } from './features/trust/signed-out-device';
import type { createSession, Session } from './session';

export interface ClientPlatform extends Platform {
  /** Gives the code of a signed-in device. It is most of the client, so a browser fetches it apart from the rest. */
  loadSession: () => Promise<typeof createSession>;
}

export type ClientState =
  | { status: 'starting' }
  | { status: 'broken'; problem: Problem }
  /** `expired`: the server ended the session. History, keys and the outbox are still here. */
  | { status: 'signed-out'; expired: boolean }
  | { status: 'signed-in'; session: Session };

/** One device: signs in and out, and holds the session in between. */
export class Client {
  readonly state = createStore<ClientState>(() => ({ status: 'starting' }));
  private readonly inTurn = createQueue();
  /** Tokens from a try that stopped before the device was registered, so that trying again does not sign up twice. */
  private unfinished?: { request: string; signedIn: SignedIn };

  readonly signedOut: ReturnType<typeof createSignedOutActions>;
  /** What this device can still learn and do for the account that it was last signed in to. */
  readonly lastAccount: SignedOutDevice;

  constructor(private readonly platform: ClientPlatform) {
    this.signedOut = createSignedOutActions(platform);
    this.lastAccount = new SignedOutDevice(platform);
  }

  get session(): Session | undefined {
    const state = this.state.getState();
    return state.status === 'signed-in' ? state.session : undefined;
  }

  /** Opens the saved session, if there is one. It needs no network. */
  async start() {
    const result = await attempt(async () => {
      const saved = await loadSignIn(this.platform);
      if (saved) await this.open(saved);
      else await this.showSignedOut(false);
    });
    if (!result.ok) this.state.setState({ status: 'broken', problem: result.problem }, true);
  }

  signUp(serverUrl: string, input: SignUpInput) {
    const { platform } = this;
    return this.enter(serverUrl, input, () => callEndpoint({ platform, serverUrl }, signUpEndpoint, input));
  }

  signIn(serverUrl: string, proof: Proof) {
    const { platform } = this;
    return this.enter(serverUrl, proof, () => authenticate({ platform, serverUrl }, proof));
  }

  /** Erasing needs the server: a device that vanished unannounced would go on being sent messages that nobody can read. */
  signOut({ erase }: { erase: boolean }): Promise<Result> {
    return this.endSession(erase, async ({ core: { api }, trust, archive }) => {
      if (!erase) return void (await api.call(signOutEndpoint, {}).catch(() => undefined));
      // Messages may have come while the user read the warning.
      await archive.copyAfterErasing();
      if (!(await trust.devices.leaveList())) await api.call(signOutEndpoint, { retireDevice: true });
    });
  }

  /** Erases the account on the server, and then all that this device holds of it. If that has to wait, it gives the time. */
  deleteAccount(password?: string) {
    return attempt(async () => {
      const { session } = this;
      const saved = await loadSignIn(this.platform);
      if (!session || !saved) return undefined;
      if (session.trust.admission() === 'approved') await session.chat.groups.signLeavings();
      const { dueAt } = await session.core.api.call(deleteAccountEndpoint, { password });
      await (dueAt ? session.trust.devices.fetch() : this.leave(saved, 'erased'));
      return dueAt;
    });
  }

  /** For a device that cannot sign in again to erase itself, because it was removed or its account is gone. */
  eraseSignedOut() {
    return attempt(async () => {
      const { account } = this.lastAccount.state.getState();
      if (account) await this.erase(account.accountKey);
    });
  }

  /** Stops all work and leaves everything as it is, for `start` to open again. */
  async stop() {
    const core = this.session?.core;
    core?.lifetime.end();
    this.lastAccount.stop();
    this.state.setState({ status: 'starting' }, true);
    await core?.store.close();
  }

  private endSession(erase: boolean, tellServer: (session: Session) => Promise<void>) {
    return attempt(async () => {
      const { session } = this;
      const saved = await loadSignIn(this.platform);
      if (!session || !saved) return;
      await tellServer(session);
      await this.leave(saved, erase ? 'erased' : 'kept');
    });
  }

  private enter(serverUrl: string, input: object, getTokens: () => Promise<SignedIn>) {
    return attempt(async () => {
      // First, so that no account or sign-in is made that this device then cannot open.
      await this.platform.loadSession();
      const request = JSON.stringify([serverUrl, input]);
      if (this.unfinished?.request !== request) this.unfinished = { request, signedIn: await getTokens() };
      const { signedIn } = this.unfinished;
      const { user, ...tokens } = signedIn;
      const saved = { serverUrl, userId: user.id, tokens };
      const api = new Api(this.platform, serverUrl, tokens, (fresh) => {
        saved.tokens = fresh;
        return Promise.resolve(void Object.assign(signedIn, fresh));
      });
      api.expired.listen(() => (this.unfinished = undefined));
      await this.registerDevice(saved, api);
      await this.open(saved, user);
      this.unfinished = undefined;
    });
  }

  private async registerDevice(saved: SavedSignIn, api: Api) {
    const publish = async () => (await this.keysOf(saved)).publish(api);
    try {
      await publish();
    } catch (error) {
      if (!isRefusal(error, 'device_retired')) throw error;
      // It comes back as a new device, with the history that it had.
      await OwnKeys.erase(this.platform, accountKeyOf(saved));
      await publish();
    }
  }

  private keysOf(saved: SavedSignIn) {
    return OwnKeys.loadOrCreate(this.platform, accountKeyOf(saved), saved.userId);
  }

  private async open(saved: SavedSignIn, justSignedIn?: Person) {
    const { platform } = this;
    const createSession = await platform.loadSession();
    const [keys, store] = await Promise.all([this.keysOf(saved), LocalStore.open(platform, accountKeyOf(saved))]);
    const api = new Api(
      platform,
      saved.serverUrl,
      saved.tokens,
      async (tokens) => {
        if (!core.lifetime.ended) await saveSignIn(platform, { ...saved, tokens });
      },
      (statement) => keys.sign(statement),
    );
    const files = platform.openFiles(accountKeyOf(saved));
    const session = createSession({ platform, userId: saved.userId, api, keys, store, files });
    const { core } = session;
    await store.loadTables();
    if (justSignedIn) {
      await store.transact((tx) => session.people.remember(tx, [justSignedIn]));
      await saveSignIn(platform, saved);
      await this.lastAccount.forget();
    }
    core.lifetime.onEnd(api.expired.listen(() => core.lifetime.background(this.leave(saved, 'expired'))));
    core.lifetime.start();
    core.sync.start();
    this.state.setState({ status: 'signed-in', session }, true);
  }

  /** The server's word that the session has ended can cross the user's own signing out, so these take turns. */
  private leave(saved: SavedSignIn, how: 'expired' | 'kept' | 'erased') {
    return this.inTurn(async () => {
      if (how === 'expired' && !this.session) return;
      const { serverUrl, userId } = saved;
      await this.stop();
      await this.lastAccount.remember({ serverUrl, userId, accountKey: accountKeyOf(saved) });
      await forgetSignIn(this.platform);
      if (how === 'erased') await this.erase(accountKeyOf(saved));
      await this.showSignedOut(how === 'expired');
    });
  }

  private async erase(accountKey: string) {
    const { platform } = this;
    await OwnKeys.erase(platform, accountKey);
    await LocalStore.erase(platform, accountKey);
    await platform.openFiles(accountKey).clear();
    await this.lastAccount.forget();
  }

  private async showSignedOut(expired: boolean) {
    await this.lastAccount.start();
    this.state.setState({ status: 'signed-out', expired }, true);
  }
}
