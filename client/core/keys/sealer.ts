import { chunk } from '@eme/protocol/core/collections';
import { deviceIdOf } from '@eme/protocol/core/devices';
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
  /** Pads at least to this size, where even the bucket would say too much. */
  padToBytes?: number;
}

export interface Sealed {
  envelope: Envelope;
  /** Those of `userIds` with no device that can open it. */
  unreachedIds: string[];
}

/** Says that a device must get nothing of this envelope until it is approved. */
export type ApprovalGate = (device: { userId: string; deviceId: string }, sealing: Sealing) => boolean;

export type UnopenedReason = SkipReason | 'forged' | 'key_destroyed' | 'unknown_format';

export type Opened<Content> =
  | { ok: true; content: Content; senderDeviceId: string }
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

    await this.forEachDevice(sealing.userIds, async (userId, deviceId, device) => {
      if (this.gates.some((awaitsApproval) => awaitsApproval({ userId, deviceId }, sealing))) {
        return void skips.push({ deviceId, reason: 'unapproved' });
      }
      const key = deviceId === this.keys.deviceId ? senderKey : !device.suspect && device.key;
      const pairKey = key && (await this.keys.pairKey(senderKey.counter, key.publicKey).catch(() => undefined));
      if (!key || !pairKey) return void skips.push({ deviceId, reason: 'bad_key' });
      addressees.push({ deviceId, counter: key.counter, pairKey });
      unreached.delete(userId);
    });

    const header = { ...sealing.header, version: ENVELOPE_VERSION, senderId: this.userId, senderKey };
    const padded = padJson(sealing.content, sealing.padToBytes);
    const envelope = sealEnvelope(header, padded, { addressees, skips }, this.platform.random);
    return { envelope, unreachedIds: [...unreached] };
  }

  /** Makes pair keys ahead, so that the first envelope to these people is as quick as the rest. */
  async warm(userIds: string[]) {
    await this.pins.ensure(userIds);
    await this.forEachDevice(userIds, async (_userId, _deviceId, { key }) => {
      if (key) await this.keys.pairKey(this.keys.current.counter, key.publicKey).catch(() => undefined);
    });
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

    const pairKey = await this.keys.pairKey(wrap.counter, senderKey.publicKey).catch(() => undefined);
    const json = pairKey && openEnvelope(delivery, wrap, pairKey);
    if (typeof json !== 'string') return { ok: false, reason: 'forged' };
    if (tx) await this.pins.noteSender(tx, senderId, senderKey);

    const parsed = parseContent(schema, json);
    if (!parsed) return { ok: false, reason: 'unknown_format', json };
    return { ok: true, content: parsed.content, senderDeviceId: deviceIdOf(senderKey.identityKey) };
  }

  private async forEachDevice(
    userIds: string[],
    visit: (userId: string, deviceId: string, device: PinnedDevice) => Promise<void>,
  ) {
    const devices = userIds.flatMap((userId) => this.pins.devicesOf(userId).map((pin) => [userId, ...pin] as const));
    for (const some of chunk(devices, DEVICES_PER_STEP)) await Promise.all(some.map((device) => visit(...device)));
  }
}
