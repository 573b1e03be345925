import { chunk } from '@eme/protocol/core/collections';
import { deviceIdOf, type SignedDayKey } from '@eme/protocol/core/devices';
import {
  ENVELOPE_VERSION,
  type Delivery,
  type Envelope,
  type EnvelopeHeader,
  type Skip,
  type SkipReason,
} from '@eme/protocol/core/envelope/format';
import { openEnvelope } from '@eme/protocol/core/envelope/open';
import { padJson } from '@eme/protocol/core/envelope/padding';
import { sealEnvelope, type Addressee } from '@eme/protocol/core/envelope/seal';
import type { z } from 'zod';
import type { Platform } from '../platform';
import type { Transaction } from '../store/transaction';
import type { DeviceLists } from './device-lists';
import type { OwnKeys } from './own-keys';
import type { PinnedDevice } from './pinned-device';
import type { Pins } from './pins';

/** Key agreements started side by side, between chances for the screen to draw. */
const DEVICES_PER_STEP = 128;

export interface Sealing {
  header: Omit<EnvelopeHeader, 'version' | 'senderId' | 'senderKey'>;
  content: unknown;
  /** Everyone whose devices get a wrap. Include oneself for one's own devices. */
  userIds: string[];
  /** By user id: who they must be, as a group's revision or a repair's record names them. Anyone else gets no wrap. */
  identities?: Record<string, string | undefined>;
  /** Pads at least to this size, where even the bucket would say too much. */
  padToBytes?: number;
}

export interface Sealed {
  envelope: Envelope;
  /** Those of `userIds` with no device that can open it. */
  unreachedIds: string[];
  /** By user id: the identity that it was meant for, also where every device was skipped. Null for someone with no list yet. */
  addressed: Record<string, string | null>;
}

/** Says that a device must get nothing of this envelope until it is approved. */
export type ApprovalGate = (device: { userId: string; deviceId: string }, sealing: Sealing) => boolean;

export type UnopenedReason = SkipReason | 'forged' | 'key_destroyed' | 'unknown_format';

export type Opened<Content> =
  | { ok: true; content: Content; senderDeviceId: string; senderIdentity: string | undefined }
  /** `json` is authentic content that this version cannot parse. Keep it: the key to open it again will be destroyed. */
  | { ok: false; reason: UnopenedReason; json?: string };

function parseContent<Schema extends z.ZodType>(schema: Schema, json: string) {
  try {
    return { content: schema.parse(JSON.parse(json)) };
  } catch {
    return undefined;
  }
}

/** The one way in which anything private is sealed or opened. */
export class Sealer {
  private readonly gates: ApprovalGate[] = [];

  constructor(
    private readonly platform: Platform,
    private readonly userId: string,
    private readonly keys: OwnKeys,
    private readonly pins: Pins,
    private readonly lists: DeviceLists,
  ) {}

  addGate(gate: ApprovalGate) {
    this.gates.push(gate);
  }

  async seal(sealing: Sealing): Promise<Sealed> {
    await this.pins.ensure(sealing.userIds);
    const senderKey = this.keys.current;
    const addressees: Addressee[] = [];
    const skips: Skip[] = [];
    const unreached = new Set(sealing.userIds);

    const devices = sealing.userIds.flatMap((userId) =>
      this.pins
        .devicesOf(userId)
        .map(([deviceId, pinned]) => ({ userId, deviceId, key: this.keyFor({ userId, deviceId }, pinned, sealing) })),
    );
    await this.agreeWith(
      devices.flatMap(({ key }) => (typeof key === 'string' ? [] : key)),
      senderKey.counter,
    );
    for (const { userId, deviceId, key } of devices) {
      const pairKey = typeof key !== 'string' && this.keys.agreed(senderKey.counter, key.publicKey);
      if (pairKey) {
        addressees.push({ deviceId, counter: key.counter, pairKey });
        unreached.delete(userId);
      } else skips.push({ deviceId, reason: typeof key === 'string' ? key : 'bad_key' });
    }

    const header = { ...sealing.header, version: ENVELOPE_VERSION, senderId: this.userId, senderKey };
    const padded = padJson(sealing.content, sealing.padToBytes);
    const envelope = sealEnvelope(header, padded, { addressees, skips }, this.platform.random);
    const meant = sealing.userIds.map((id) => [id, sealing.identities?.[id] ?? this.lists.identityOf(id) ?? null]);
    return { envelope, unreachedIds: [...unreached], addressed: Object.fromEntries(meant) as Sealed['addressed'] };
  }

  /** For one device, whose key came with what it is taking part in. Undefined if the key fails its check. */
  async sealToDevice({ header, content }: Pick<Sealing, 'header' | 'content'>, userId: string, key: SignedDayKey) {
    if (!(await this.pins.acceptsSender(userId, key))) return undefined;
    const senderKey = this.keys.current;
    await this.agreeWith([key], senderKey.counter);
    const pairKey = this.keys.agreed(senderKey.counter, key.publicKey);
    if (!pairKey) return undefined;
    const addressees = [{ deviceId: deviceIdOf(key.identityKey), counter: key.counter, pairKey }];
    const whole = { ...header, version: ENVELOPE_VERSION, senderId: this.userId, senderKey };
    return sealEnvelope(whole, padJson(content), { addressees, skips: [] }, this.platform.random);
  }

  /** Makes pair keys ahead, so that the first envelope to these people is as quick as the rest. */
  async warm(userIds: string[]) {
    await this.pins.ensure(userIds);
    const keys = userIds.flatMap((userId) => this.pins.devicesOf(userId).flatMap(([, { key }]) => key ?? []));
    await this.agreeWith(keys, this.keys.current.counter);
  }

  /** Whether this device would get a wrap, as far as is known without sealing. */
  wouldReach(device: { userId: string; deviceId: string }, sealing: Sealing) {
    const pinned = this.pins.people.get(device.userId)?.[device.deviceId];
    const key = pinned?.listed ? this.keyFor(device, pinned, sealing) : 'bad_key';
    return typeof key !== 'string' && this.keys.agreed(this.keys.current.counter, key.publicKey) !== null;
  }

  /**
   * `expected` is where the delivery was found, which the authenticated header must agree with.
   * With `tx` the sender's key is pinned; without it nothing is written.
   */
  async open<Schema extends z.ZodType>(
    delivery: Delivery,
    expected: Pick<EnvelopeHeader, 'class' | 'scope'>,
    schema: Schema,
    tx?: Transaction,
  ): Promise<Opened<z.output<Schema>>> {
    const { header, wrap } = delivery;
    const { senderId, senderKey } = header;
    if (header.version !== ENVELOPE_VERSION) return { ok: false, reason: 'unknown_format' };
    if (header.class !== expected.class || header.scope !== expected.scope) return { ok: false, reason: 'forged' };
    if ('reason' in wrap) return { ok: false, reason: wrap.reason };
    if (!(await this.pins.acceptsSender(senderId, senderKey, tx))) return { ok: false, reason: 'forged' };
    if (!this.keys.holds(wrap.counter)) return { ok: false, reason: 'key_destroyed' };

    await this.agreeWith([senderKey], wrap.counter);
    const pairKey = this.keys.agreed(wrap.counter, senderKey.publicKey);
    const json = pairKey && openEnvelope(delivery, wrap, pairKey);
    if (typeof json !== 'string') return { ok: false, reason: 'forged' };
    if (tx) await this.pins.noteSender(tx, senderId, senderKey);

    const parsed = parseContent(schema, json);
    if (!parsed) return { ok: false, reason: 'unknown_format', json };
    return {
      ok: true,
      content: parsed.content,
      senderIdentity: this.lists.identityOf(senderId, tx),
      senderDeviceId: deviceIdOf(senderKey.identityKey),
    };
  }

  private keyFor(
    device: { userId: string; deviceId: string },
    pinned: PinnedDevice,
    sealing: Sealing,
  ): SignedDayKey | SkipReason {
    if (device.deviceId === this.keys.deviceId) return this.keys.current;
    if (sealing.identities && sealing.identities[device.userId] !== this.lists.identityOf(device.userId))
      return 'unapproved';
    if (this.gates.some((awaitsApproval) => awaitsApproval(device, sealing))) return 'unapproved';
    return pinned.suspect || !pinned.key ? 'bad_key' : pinned.key;
  }

  private async agreeWith(keys: SignedDayKey[], ownCounter: number) {
    const missing = keys.filter(({ publicKey }) => this.keys.agreed(ownCounter, publicKey) === undefined);
    for (const some of chunk(missing, DEVICES_PER_STEP)) {
      await Promise.all(some.map(({ publicKey }) => this.keys.agree(ownCounter, publicKey)));
    }
  }
}
