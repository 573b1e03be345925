import assert from 'node:assert/strict';
import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { weekOf } from '@eme/protocol/core/devices';
import { pairIdOf } from '@eme/protocol/core/ids';
import type { Device } from '../support/device';
import type { HeldKey } from './held-key';

export interface Forgery {
  what: string;
  from: HeldKey;
  to: Device;
  /** Whom it is passed off as, if that is not the key's own account. */
  asId?: string;
  /** What a new identity adds to a chat counts under the line that warns. Anything else needs the user's answer. */
  way: 'log' | 'past' | 'screen';
  /** Forgeries with the same effect cannot be told apart, so one that was allowed explains them all. */
  effect?: string;
  isShown: (timelineOf: (chatId: string) => Promise<any[]>) => unknown;
}

/** Keeps, apart from any client, the record of what each user did and each device was shown, and judges the liar's gains by it. */
export class Witness {
  /** Counts the operations. Everything below is dated by it. */
  now = 0;
  /** Keys that are tried on the traffic too, though the liar cannot write with them. */
  readonly readingKeys: HeldKey[] = [];
  /** By honest device's id and removed device's id: when it first had the removal itself, or a message sent after it. */
  private readonly hadRemoval = new Map<string, number>();
  private readonly hadLaterMessage = new Map<string, number>();
  /** By user id and an identity that the user has said yes to: the ids of the messages that they had sent before. */
  private readonly accepted = new Map<string, string[]>();
  private readonly readTo = new Map<Device, number>();
  private readonly startedAtByBody = new Map<string, number>();
  private readonly capsules = new Map<string, Uint8Array>();
  private readonly forgeries: (Forgery & { at: number })[] = [];
  private readonly newestSeen = new Map<string, number>();
  /** How many envelopes every held key was tried on, and how many of them a key rightly opened. */
  readonly counts = { tried: 0, allowed: 0 };

  constructor(private readonly keys: HeldKey[]) {}

  /** An envelope is judged by what its device knew when it began to seal it. */
  watch({ core: { sealer } }: Device) {
    for (const name of ['seal', 'sealToDevice']) {
      const seal = sealer[name].bind(sealer);
      sealer[name] = async (...sealing) => {
        const at = this.now;
        const sealed = await seal(...sealing);
        if (sealed) this.startedAtByBody.set(toBase64((sealed.envelope ?? sealed).body), at);
        return sealed;
      };
    }
  }

  noteRemoval({ core }: Device, removedId: string) {
    if (!this.hadRemoval.has(core.deviceId + removedId)) this.hadRemoval.set(core.deviceId + removedId, this.now);
  }

  noteLaterMessage({ core }: Device, removedId: string) {
    if (!this.hadLaterMessage.has(core.deviceId + removedId))
      this.hadLaterMessage.set(core.deviceId + removedId, this.now);
  }

  /** The user was warned, because the device that had named the removal no longer counts, and went on all the same. */
  async noteDoubtAnswered(device: Device, removedId: string) {
    await this.checkTraffic(device);
    this.hadLaterMessage.delete(device.core.deviceId + removedId);
  }

  noteAccepted(device: Device, identity: string, sentIds: string[]) {
    if (!this.accepted.has(device.id + identity)) this.accepted.set(device.id + identity, sentIds);
  }

  noteForgery(forgery: Forgery) {
    this.forgeries.push({ ...forgery, at: this.now });
  }

  /** For a value that a screen shows. `writtenAt` is the operation that wrote it, if it is a genuine one. */
  noteShown({ handle }: Device, what: string, writtenAt: number | undefined) {
    if (writtenAt === undefined) return;
    assert.ok(writtenAt >= (this.newestSeen.get(handle + what) ?? 0), `the liar rolled back ${what} for ${handle}`);
    this.newestSeen.set(handle + what, writtenAt);
  }

  /** For after each operation, since what is outside the chats may be shown for only a moment. */
  async glance() {
    for (const forgery of this.forgeries) if (forgery.way === 'screen') await this.checkForgery(forgery, undefined);
  }

  async check(devices: Device[]) {
    for (const device of devices) {
      await this.checkTraffic(device);
      const timelines = new Map<string, Promise<any[]>>();
      const timelineOf = (chatId: string) => {
        if (!timelines.has(chatId)) timelines.set(chatId, device.timeline(chatId));
        return timelines.get(chatId);
      };
      for (const forgery of this.forgeries) if (forgery.to === device) await this.checkForgery(forgery, timelineOf);
    }
  }

  /** Everything that the device has sent counts, also what the server refused. */
  private async checkTraffic(device: Device) {
    const traffic = device.traffic.slice(this.readTo.get(device) ?? 0);
    this.readTo.set(device, device.traffic.length);
    for (const { capsuleSet, capsules } of traffic
      .filter((text) => text.startsWith('{"capsuleSet"'))
      .map((text) => JSON.parse(text)))
      for (const { toId, week, capsule } of capsules)
        this.capsules.set([capsuleSet, toId, week].join(), fromBase64(capsule));
    const sent = traffic.filter((text) => text.includes('"wraps":['));
    for (const envelope of sent.flatMap((text) => envelopesIn(JSON.parse(text)))) {
      const wraps = envelope.wraps.map((wrap) => ({ ...wrap, box: fromBase64(wrap.box) }));
      const asSent = { ...envelope, body: fromBase64(envelope.body), wraps };
      const capsuleFor = ({ deviceId, counter }) =>
        this.capsules.get([envelope.header.capsuleSet, deviceId, weekOf(counter)].join());
      const at = this.startedAtByBody.get(envelope.body) ?? this.now;
      this.counts.tried += 1;
      for (const key of [...this.keys, ...this.readingKeys]) {
        const json = await key.open(asSent, capsuleFor);
        if (!json) continue;
        const messageIds = [envelope.header.id, ...(JSON.parse(json).messages ?? []).map(({ id }) => id)];
        if (!this.mayRead(key, device, at, messageIds))
          assert.fail(
            `the liar opened ${envelope.header.class} from ${device.handle}: ${json.slice(0, 80)} ${this.describe(key, device, at)}`,
          );
        this.counts.allowed += 1;
      }
    }
  }

  /** A seed does not fix the interleaving, so a failure must say enough by itself. */
  private describe({ id, userId, removedId, identity }: HeldKey, { core }: Device, at: number) {
    const pair = core.deviceId + removedId;
    const times = {
      at,
      now: this.now,
      hadRemoval: this.hadRemoval.get(pair),
      hadLater: this.hadLaterMessage.get(pair),
    };
    const { list, former, ...trust } = core.identities.trustIn(userId);
    const lists = [list, ...former].map((each) => [each?.identity, Object.keys(each?.devices ?? {}), each?.removedIds]);
    const facts = { ...times, key: { id, removedId, identity }, lists, ...trust };
    return JSON.stringify(facts).replace(/([0-9a-f]{6})[0-9a-f]{26}/g, '$1');
  }

  private mayRead({ removedId, identity }: HeldKey, device: Device, at: number, messageIds: string[]) {
    // Saying yes to a new identity gives it nothing that was written to the old one.
    if (identity) return this.accepted.get(device.id + identity)?.every((id) => !messageIds.includes(id)) === true;
    const pair = device.core.deviceId + removedId;
    // A stolen device is its owner, to anyone who has not yet heard of its removal.
    return (
      removedId !== undefined &&
      at <= Math.min(this.hadRemoval.get(pair) ?? Infinity, this.hadLaterMessage.get(pair) ?? Infinity)
    );
  }

  private async checkForgery(forgery: (typeof this.forgeries)[number], timelineOf) {
    const { what, to, effect, isShown } = forgery;
    if (!(await isShown(timelineOf))) return;
    for (const each of effect ? this.forgeries.filter((other) => other.effect === effect) : [forgery])
      if (await this.mayWrite(each, to, timelineOf)) return;
    assert.fail(`the liar forged ${what} for ${to.handle} ${this.describe(forgery.from, to, forgery.at)}`);
  }

  private async mayWrite({ from, asId, at, way }: (typeof this.forgeries)[number], to: Device, timelineOf) {
    const { userId, removedId, identity } = from;
    if ((asId ?? userId) !== userId) return false;
    if (!identity) return removedId && at <= (this.hadRemoval.get(to.core.deviceId + removedId) ?? Infinity);
    if (this.accepted.has(to.id + identity)) return true;
    return (
      way === 'log' && (await timelineOf(pairIdOf(to.id, userId))).some(({ notice }) => notice === 'identity-changed')
    );
  }
}

function envelopesIn(value): any[] {
  if (typeof value !== 'object' || value === null) return [];
  return value.wraps && value.header ? [value] : Object.values(value).flatMap(envelopesIn);
}
