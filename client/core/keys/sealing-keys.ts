import { fromBase64 } from '@eme/protocol/core/bytes';
import { CAPSULES_PER_REQUEST } from '@eme/protocol/core/capsules';
import { chunk } from '@eme/protocol/core/collections';
import type { SignedDayKey } from '@eme/protocol/core/devices';
import { pairKeyTo, type PairKey, type ReaderKey } from '@eme/protocol/core/envelope/pair-key';
import type { Platform } from '../platform';
import type { OwnKeys } from './own-keys';
import type { SentCapsules } from './sent-capsules';

/** The pair keys from one day key and one set of capsules. */
export class SenderKeys {
  /** By device id. With no `pairKey`, the server did not have the ML-KEM key. */
  readonly made = new Map<string, { to: ReaderKey; pairKey?: PairKey | null }>();

  constructor(
    readonly senderKey: SignedDayKey,
    readonly capsuleSet: string,
  ) {}

  /** Undefined until there has been a try at making it. */
  triedFor({ deviceId, publicKey, counter }: ReaderKey) {
    const tried = this.made.get(deviceId);
    return tried?.to.publicKey === publicKey && tried.to.counter === counter ? tried : undefined;
  }
}

/** Makes and remembers the pair keys that this device seals with. */
export class SealingKeys {
  private latest?: SenderKeys;

  constructor(private readonly parts: { platform: Platform; keys: OwnKeys; sentCapsules: SentCapsules }) {}

  /** Undefined until `make` has begun a set of capsules. */
  get current() {
    const { keys, sentCapsules } = this.parts;
    const capsuleSet = sentCapsules.currentSet();
    if (this.latest?.senderKey !== keys.current || this.latest.capsuleSet !== capsuleSet)
      this.latest = capsuleSet ? new SenderKeys(keys.current, capsuleSet) : undefined;
    return this.latest;
  }

  /** Gives those whose ML-KEM key the server does not have, as when they have replaced it. */
  async make(readers: ReaderKey[]): Promise<ReaderKey[]> {
    const { platform, keys, sentCapsules } = this.parts;
    if (!this.current) await sentCapsules.beginSet();
    const { current } = this;
    const held = current && (await keys.held(current.senderKey.counter));
    if (!current || !held) return this.make(readers);

    const from = { ...current.senderKey, secret: held.secret };
    // One request's worth at a time, so that the screen can draw in between.
    for (const some of chunk(readers, CAPSULES_PER_REQUEST)) {
      const secrets = await sentCapsules.secretsFor(current.capsuleSet, some);
      const makeFor = async (to: ReaderKey) => {
        const secret = secrets.get(to.deviceId);
        const pairKey =
          typeof secret === 'string' ? await pairKeyTo(platform.subtle, from, to, fromBase64(secret)) : secret;
        current.made.set(to.deviceId, { to, pairKey });
      };
      await Promise.all(some.map(makeFor));
    }
    return readers.filter(({ deviceId }) => current.made.get(deviceId)?.pairKey === undefined);
  }
}
