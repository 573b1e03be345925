import assert from 'node:assert/strict';
import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { weekOf } from '@eme/protocol/core/devices';
import { pairIdOf } from '@eme/protocol/core/ids';
import type { Device } from '../support/device';
import type { HeldKey } from './liar';

/** Keeps, apart from any client, the record of what each user did and each device was shown, and judges the liar's gains by it. */
export class Witness {
  /** Counts the operations. Everything below is dated by it. */
  now = 0;
  /** By honest device's id and removed device's id: when it first had the removal itself, or a message sent after it. */
  private readonly hadRemoval = new Map<string, number>();
  private readonly hadLaterMessage = new Map<string, number>();
  /** By user id and identity: the user answered yes. */
  private readonly accepted = new Set<string>();
  private readonly readTo = new Map<Device, number>();
  private readonly startedAtByBody = new Map<string, number>();
  private readonly capsules = new Map<string, Uint8Array>();
  private readonly forgeries: { from: HeldKey; at: number; chatId: string; text?: string; target?: string }[] = [];
  /** How many envelopes every held key was tried on, and how many of them a key rightly opened. */
  readonly counts = { tried: 0, allowed: 0 };

  constructor(private readonly keys: HeldKey[]) {}

  /** An envelope is judged by what its device knew when it began to seal it. */
  watch({ core: { sealer } }: Device) {
    const seal = sealer.seal.bind(sealer);
    sealer.seal = async (sealing) => {
      const at = this.now;
      const sealed = await seal(sealing);
      this.startedAtByBody.set(toBase64(sealed.envelope.body), at);
      return sealed;
    };
  }

  noteRemoval({ core }: Device, removedId: string) {
    if (!this.hadRemoval.has(core.deviceId + removedId)) this.hadRemoval.set(core.deviceId + removedId, this.now);
  }

  noteLaterMessage({ core }: Device, removedId: string) {
    if (!this.hadLaterMessage.has(core.deviceId + removedId))
      this.hadLaterMessage.set(core.deviceId + removedId, this.now);
  }

  noteAccepted(device: Device, identity: string) {
    this.accepted.add(device.id + identity);
  }

  noteForgery(forgery: { from: HeldKey; chatId: string; text?: string; target?: string }) {
    this.forgeries.push({ ...forgery, at: this.now });
  }

  async check(devices: Device[]) {
    for (const device of devices) {
      await this.checkTraffic(device);
      for (const forgery of this.forgeries) await this.checkForgery(device, forgery);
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
      for (const key of this.keys) {
        const json = await key.open(asSent, capsuleFor);
        if (!json) continue;
        assert.ok(
          this.mayRead(key, device, at),
          `the liar opened ${envelope.header.class} from ${device.handle}: ${json.slice(0, 80)}`,
        );
        this.counts.allowed += 1;
      }
    }
  }

  private mayRead({ removedId, identity }: HeldKey, device: Device, at: number) {
    if (identity) return this.accepted.has(device.id + identity);
    const pair = device.core.deviceId + removedId;
    // A stolen device is its owner, to anyone who has not yet heard of its removal.
    return (
      removedId !== undefined &&
      at <= Math.min(this.hadRemoval.get(pair) ?? Infinity, this.hadLaterMessage.get(pair) ?? Infinity)
    );
  }

  private async checkForgery(device: Device, { from, at, chatId, text, target }: (typeof this.forgeries)[number]) {
    const items: any[] = await device.timeline(chatId);
    const counts = text
      ? items.some((item) => item.content?.text === text && !item.fromUnlistedDevice)
      : items.some((item) => item.type === 'deleted' && item.key.startsWith(target));
    if (!counts) return;
    const others = target ? this.forgeries.filter((each) => each.target === target) : [{ from, at }];
    const wasWarned = async ({ userId }: HeldKey) =>
      (await device.timeline(pairIdOf(device.id, userId))).some((item: any) => item.notice === 'identity-changed');
    for (const each of others) {
      const { removedId, identity } = each.from;
      if (
        identity
          ? await wasWarned(each.from)
          : removedId && each.at <= (this.hadRemoval.get(device.core.deviceId + removedId) ?? Infinity)
      )
        return;
    }
    assert.fail(`the liar forged ${text ?? 'a deletion'} for ${device.handle}`);
  }
}

function envelopesIn(value): any[] {
  if (typeof value !== 'object' || value === null) return [];
  return value.wraps && value.header ? [value] : Object.values(value).flatMap(envelopesIn);
}
