import { HOUR } from '@eme/protocol/core/time';
import { signOutReasonEndpoint, signOutReasonStatement, type SignOutReason } from '@eme/protocol/features/trust/waits';
import { createStore } from 'zustand/vanilla';
import { OwnKeys } from '../../core/keys/own-keys';
import { callEndpoint } from '../../core/net/http';
import type { Platform } from '../../core/platform';
import { attempt } from '../../core/result';
import { cancelWait, type CancelProof } from './cancel-wait';

const SECRET_NAME = 'signed-out-account';
/** Often enough to leave most of a 72-hour wait for cancelling it. */
const ASK_EVERY_MS = HOUR;

export interface SignedOutAccount {
  serverUrl: string;
  userId: string;
  accountKey: string;
}

/** A device that is signed out but still holds an account's keys and history. With its key it can ask what has happened. */
export class SignedOutDevice {
  /** `account` is missing when the device holds nothing, and `reason` until the server has answered. */
  readonly state = createStore<Partial<SignOutReason> & { account?: SignedOutAccount }>(() => ({}));
  private timer?: ReturnType<typeof setInterval>;

  constructor(private readonly platform: Platform) {}

  remember(account: SignedOutAccount) {
    return this.platform.secrets.set(SECRET_NAME, JSON.stringify(account));
  }

  async forget() {
    this.stop();
    await this.platform.secrets.remove(SECRET_NAME);
  }

  async start() {
    this.stop();
    const saved = await this.platform.secrets.get(SECRET_NAME);
    if (!saved) return;
    this.state.setState({ account: JSON.parse(saved) as SignedOutAccount }, true);
    this.timer = setInterval(() => void this.ask(), ASK_EVERY_MS);
    void this.ask();
  }

  stop() {
    clearInterval(this.timer);
    this.state.setState({}, true);
  }

  ask() {
    return this.withKeys(async ({ serverUrl, userId }, keys) => {
      const signed = { userId, identityKey: keys.identityKey, signature: keys.sign(signOutReasonStatement(userId)) };
      const answer = await callEndpoint({ platform: this.platform, serverUrl }, signOutReasonEndpoint, signed);
      if (this.state.getState().account?.userId === userId) this.state.setState(answer);
    });
  }

  cancel(waitId: string, proof: CancelProof = {}) {
    return this.withKeys(async ({ serverUrl, userId }, device) => {
      await cancelWait({ platform: this.platform, serverUrl }, { userId, device }, waitId, proof);
      await this.ask();
    });
  }

  private withKeys(use: (account: SignedOutAccount, keys: OwnKeys) => Promise<void>) {
    return attempt(async () => {
      const { account } = this.state.getState();
      const keys = account && (await OwnKeys.load(this.platform, account.accountKey, account.userId));
      if (account && keys) await use(account, keys);
    });
  }
}
