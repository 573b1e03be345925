import { isRefusal, type Problem } from '@eme/protocol/core/errors';
import { signOutEndpoint, signUpEndpoint, type SignedIn, type SignUpInput } from '@eme/protocol/features/account/api';
import { deleteAccountEndpoint } from '@eme/protocol/features/account/credentials';
import type { Person } from '@eme/protocol/features/people/profile';
import { createStore } from 'zustand/vanilla';
import { createCore } from './core/core';
import { OwnKeys } from './core/keys/own-keys';
import { Api } from './core/net/api';
import { callEndpoint } from './core/net/http';
import type { Platform } from './core/platform';
import { attempt, type Result } from './core/result';
import { LocalStore } from './core/store/local-store';
import { authenticate, createSignedOutActions, type Proof } from './features/account/signed-out';
import { accountKeyOf, forgetSignIn, loadSignIn, saveSignIn, type SavedSignIn } from './features/account/saved-sign-in';
import { createSession, type Session } from './session';

export type ClientState =
  | { status: 'starting' }
  | { status: 'broken'; problem: Problem }
  /** `expired`: the server ended the session. History, keys and the outbox are still here. */
  | { status: 'signed-out'; expired: boolean }
  | { status: 'signed-in'; session: Session };

/** One device: signs in and out, and holds the session in between. */
export class Client {
  readonly state = createStore<ClientState>(() => ({ status: 'starting' }));
  /** Tokens from a try that stopped before the device was registered, so that trying again does not sign up twice. */
  private unfinished?: { request: string; signedIn: SignedIn };

  readonly signedOut: ReturnType<typeof createSignedOutActions>;

  constructor(private readonly platform: Platform) {
    this.signedOut = createSignedOutActions(platform);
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
      else this.state.setState({ status: 'signed-out', expired: false }, true);
    });
    if (!result.ok) this.state.setState({ status: 'broken', problem: result.problem }, true);
  }

  signUp(serverUrl: string, input: SignUpInput) {
    const { platform } = this;
    return this.enter(serverUrl, input, () => callEndpoint({ platform, serverUrl }, signUpEndpoint, input));
  }

  /** After `too_many_devices`, call again with the device to remove. */
  signIn(serverUrl: string, proof: Proof, replaceDeviceId?: string) {
    const { platform } = this;
    return this.enter(serverUrl, proof, () => authenticate({ platform, serverUrl }, proof), replaceDeviceId);
  }

  /** Erasing needs the server: a device that vanished unannounced would go on being sent messages that nobody can read. */
  signOut({ erase }: { erase: boolean }): Promise<Result> {
    return this.endSession(erase, (api) => {
      const ending = api.call(signOutEndpoint, { retireDevice: erase });
      return erase ? ending : ending.catch(() => undefined);
    });
  }

  /** Erases the account on the server, and then all that this device holds of it. */
  deleteAccount(password?: string): Promise<Result> {
    return this.endSession(true, async (api) => {
      await this.session?.chat.groups.signLeavings();
      await api.call(deleteAccountEndpoint, { password });
    });
  }

  /** Stops all work and leaves everything as it is, for `start` to open again. */
  async stop() {
    const core = this.session?.core;
    core?.lifetime.end();
    this.state.setState({ status: 'starting' }, true);
    await core?.store.close();
  }

  private endSession(erase: boolean, tellServer: (api: Api) => Promise<unknown>) {
    return attempt(async () => {
      const { platform, session } = this;
      const saved = await loadSignIn(platform);
      if (!session || !saved) return;
      await tellServer(session.core.api);
      await this.leave(false);
      if (!erase) return;
      await OwnKeys.erase(platform, accountKeyOf(saved));
      await LocalStore.erase(platform, accountKeyOf(saved));
      await session.core.files.clear();
    });
  }

  private enter(serverUrl: string, input: object, getTokens: () => Promise<SignedIn>, replaceDeviceId?: string) {
    return attempt(async () => {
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
      await this.registerDevice(saved, api, replaceDeviceId);
      await this.open(saved, user);
      this.unfinished = undefined;
    });
  }

  private async registerDevice(saved: SavedSignIn, api: Api, replaceDeviceId?: string) {
    const publish = async () => (await this.keysOf(saved)).publish(api, replaceDeviceId);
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
    const [keys, store] = await Promise.all([this.keysOf(saved), LocalStore.open(platform, accountKeyOf(saved))]);
    const api = new Api(platform, saved.serverUrl, saved.tokens, async (tokens) => {
      if (!core.lifetime.ended) await saveSignIn(platform, { ...saved, tokens });
    });
    const files = platform.openFiles(accountKeyOf(saved));
    const core = createCore({ platform, userId: saved.userId, api, keys, store, files });
    const session = createSession(core);
    await store.loadTables();
    if (justSignedIn) {
      await store.transact((tx) => session.people.remember(tx, [justSignedIn]));
      await saveSignIn(platform, saved);
    }
    core.lifetime.onEnd(api.expired.listen(() => core.lifetime.background(this.leave(true))));
    core.lifetime.start();
    core.sync.start();
    this.state.setState({ status: 'signed-in', session }, true);
  }

  private async leave(expired: boolean) {
    await this.stop();
    await forgetSignIn(this.platform);
    this.state.setState({ status: 'signed-out', expired }, true);
  }
}
