import { chunk } from '@eme/protocol/core/collections';
import { phraseIdsOf, type DeviceList } from '@eme/protocol/core/device-list/list';
import { deviceIdOf, type WholeDayKey } from '@eme/protocol/core/devices';
import { digestTextOf } from '@eme/protocol/core/envelope/digest';
import type { Delivery, Envelope } from '@eme/protocol/core/envelope/format';
import { ENVELOPE_VERSION, type EnvelopeHeader } from '@eme/protocol/core/envelope/header';
import { openEnvelope } from '@eme/protocol/core/envelope/open';
import { padJson } from '@eme/protocol/core/envelope/padding';
import type { ReaderKey } from '@eme/protocol/core/envelope/pair-key';
import { sealEnvelope, type Addressee } from '@eme/protocol/core/envelope/seal';
import { RECOVERY_COUNTER, type SkipReason } from '@eme/protocol/core/envelope/wraps';
import { Refusal } from '@eme/protocol/core/errors';
import { RECOVERABLE_SLOTS } from '@eme/protocol/core/sealed-state';
import type { z } from 'zod';
import type { Platform } from '../platform';
import type { Transaction } from '../store/transaction';
import type { DayKeys } from './day-keys';
import type { DeviceLists } from './device-lists';
import type { Identities } from './identities';
import type { KnownDayKey } from './known-day-key';
import { readerKeyOf } from './make-keys';
import type { OpeningKeys } from './opening-keys';
import { sealWithOwnCapsule } from './own-capsule';
import type { OwnKeys } from './own-keys';
import type { SealingKeys, SenderKeys } from './sealing-keys';
import type { Upgrade } from './upgrade';
import { hasChanged, verdictOn, type PersonTrust, type Verdict } from './who-may-read';

/** Few enough that a message which needs a new capsule does not wait long for its turn. */
const PEOPLE_WARMED_AT_ONCE = 128;

export interface Sealing {
  header: Omit<EnvelopeHeader, 'version' | 'senderId' | 'senderKey' | 'capsuleSet' | 'capsule' | 'heads'>;
  content: unknown;
  /** Everyone whose devices get a wrap. Include oneself for one's own devices. */
  userIds: string[];
  /** By user id: who they must be, as a group's revision or a repair's record names them. Anyone else gets no wrap. */
  identities?: Record<string, string | null | undefined>;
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

export type UnopenedReason = SkipReason | 'forged' | 'key_destroyed' | 'unknown_format' | 'removed_device';

export type Opened<Content> =
  /** `senderIdentity` is missing for a version 1 envelope from someone who has no device list yet. */
  | { ok: true; content: Content; senderDeviceId: string; senderIdentity: string | undefined }
  /** `json` is authentic content that this version cannot parse. Keep it: the key to open it again will be destroyed. */
  | { ok: false; reason: Exclude<UnopenedReason, 'removed_device'>; json?: string }
  /** It is genuine, but its device no longer counts. A message may be shown marked as such, and nothing else. */
  | { ok: false; reason: 'removed_device'; content: Content; json?: undefined };

/** Sealed state can rightly be far older than its sender's key, so `isState` lets a replaced key pass. */
type Place = Pick<EnvelopeHeader, 'class' | 'scope'> & { isState?: boolean };
/** A device with the key to seal to, or the reason to skip it. */
type Reader = { userId: string; deviceId: string; key: ReaderKey | SkipReason };
type Audience = Pick<Sealing, 'userIds' | 'identities'> & Partial<Pick<Sealing, 'header'>>;
type OneReaderSealing = Omit<Sealing, 'userIds' | 'padToBytes'>;

interface Parts {
  platform: Platform;
  userId: string;
  keys: OwnKeys;
  sealingKeys: SealingKeys;
  openingKeys: OpeningKeys;
  dayKeys: DayKeys;
  deviceLists: DeviceLists;
  identities: Identities;
  upgrade: Upgrade;
}

const FORGED = { ok: false, reason: 'forged' } as const;

/** It comes from a removed device, and the removal named it as staying valid. */
function isKeptBy(list: DeviceList | undefined, delivery: Delivery) {
  const kept = list?.kept.filter(({ deviceId }) => deviceId === deviceIdOf(delivery.header.senderKey.identityKey));
  return kept?.some(({ digest }) => digest === digestTextOf(delivery)) === true;
}

const isPresentVersion = ({ header }: Delivery) => header.version === ENVELOPE_VERSION;

const namedIn = ({ identities }: Pick<Sealing, 'identities'>, userId: string) =>
  identities && (identities[userId] ?? null);

function parseContent<Schema extends z.ZodType>(schema: Schema, json: string) {
  try {
    return { content: schema.parse(JSON.parse(json)) };
  } catch {
    return undefined;
  }
}

/** The one way in which anything private is sealed or opened. `verdictOn` decides for whom, and from whom. */
export class Sealer {
  constructor(private readonly parts: Parts) {}

  seal(sealing: Sealing): Promise<Sealed> {
    return this.withPairKeys(sealing, (readers, senderKeys, people) => {
      const { platform } = this.parts;
      const to: { addressees: Addressee[]; skips: Envelope['skips'] } = { addressees: [], skips: [] };
      const unreachedIds = new Set(sealing.userIds);
      for (const { userId, deviceId, key } of readers) {
        const pairKey = typeof key !== 'string' && senderKeys.triedFor(key)?.pairKey;
        if (pairKey) {
          to.addressees.push({ deviceId, counter: key.counter, pairKey });
          unreachedIds.delete(userId);
        } else to.skips.push({ deviceId, reason: typeof key === 'string' ? key : 'bad_key' });
      }
      const addressed: Sealed['addressed'] = {};
      for (const [userId, person] of people) {
        // What is held back from a changed identity was not meant for it, so a repair must not deliver it.
        addressed[userId] =
          namedIn(sealing, userId) ?? (hasChanged(person) ? person.accepted : person.list)?.identity ?? null;
      }
      const header = this.headerOf(sealing, senderKeys.capsuleSet);
      const padded = padJson(sealing.content, sealing.padToBytes);
      return {
        envelope: sealEnvelope(header, padded, to, platform.random),
        unreachedIds: [...unreachedIds],
        addressed,
      };
    });
  }

  /** For one device, whose key came with the call that it is in. Undefined if it may not be sealed to. */
  async sealToDevice(sealing: OneReaderSealing, userId: string, key: WholeDayKey) {
    const { deviceLists, identities, dayKeys } = this.parts;
    const isTrusted = () => identities.isTrusted(userId, deviceIdOf(key.identityKey), namedIn(sealing, userId));
    if (!isTrusted()) await deviceLists.refresh([userId]);
    if (!isTrusted() || !deviceLists.isListed || dayKeys.isLongReplaced(userId, key)) return undefined;
    return this.sealToKey(sealing, userId, key);
  }

  /** For a booking's guest, who has no account and so no device list. */
  sealToGuest(sealing: OneReaderSealing, bookingId: string, key: WholeDayKey) {
    return this.sealToKey(sealing, bookingId, key);
  }

  /** Makes pair keys ahead, so that the first envelope to these people is as quick as the rest. */
  async warm(userIds: string[]) {
    const { deviceLists } = this.parts;
    await deviceLists.ensure(userIds);
    for (const some of chunk(userIds, PEOPLE_WARMED_AT_ONCE))
      if (deviceLists.isListed) await this.withPairKeys({ userIds: some }, () => undefined);
  }

  /** Those of someone's devices that would get a wrap, as far as is known without sealing. */
  reachableDevicesOf(userId: string, sealing: Pick<Sealing, 'identities'> = {}) {
    const { identities, sealingKeys } = this.parts;
    return this.readersAmong(userId, identities.trustIn(userId), sealing).flatMap(({ deviceId, key }) => {
      if (typeof key === 'string') return [];
      const tried = sealingKeys.current?.triedFor(key);
      return !tried || tried.pairKey ? deviceId : [];
    });
  }

  /** Fetches the device lists and capsules that `open` will need. It uses the network, which `open` does not. */
  async prepareToOpen(deliveries: Delivery[]) {
    const { deviceLists, openingKeys } = this.parts;
    const isUnfamiliar = ({ header: { senderId, heads = [] } }: Delivery) =>
      !deviceLists.table.get(senderId) || heads.some((head) => !deviceLists.listOf(senderId)?.entries[head]);
    await Promise.all([
      deviceLists.refresh(deliveries.filter(isUnfamiliar).map(({ header }) => header.senderId)),
      openingKeys.prepare(deliveries),
    ]);
  }

  /**
   * `expected` is where the delivery was found, which the authenticated header must agree with.
   * With `tx`, the sender's day key and heads are remembered. Without it nothing is written.
   */
  async open<Schema extends z.ZodType>(
    delivery: Delivery,
    expected: Place,
    schema: Schema,
    tx?: Transaction,
  ): Promise<Opened<z.output<Schema>>> {
    const { dayKeys, deviceLists, upgrade } = this.parts;
    const { header } = delivery;
    const { senderId, senderKey, heads = [] } = header;
    const senderDeviceId = deviceIdOf(senderKey.identityKey);
    const json = await this.unwrap(delivery, expected, tx);
    if (typeof json !== 'string') return json;
    const verdict = this.verdictOnSender(delivery, tx);
    if (verdict === 'unknown') return FORGED;
    const parsed = parseContent(schema, json);
    // Also for an identity that the server has put aside, since it can bring that one back.
    const identity = deviceLists.identityListing(senderId, senderDeviceId, tx);
    if (tx && identity) deviceLists.noteHeads(tx, senderId, { identity, deviceId: senderDeviceId }, heads);
    if (verdict === 'removed') return parsed ? { ok: false, reason: 'removed_device', ...parsed } : FORGED;

    if (tx) {
      dayKeys.noteSender(tx, senderId, senderKey);
      if (header.version === 1) upgrade.noteSender(tx, header);
    }
    if (!parsed) return { ok: false, reason: 'unknown_format', json };
    return { ok: true, ...parsed, senderDeviceId, senderIdentity: deviceLists.identityOf(senderId, tx) };
  }

  /** The content, if the guest of this booking sealed it. */
  async openFromGuest<Schema extends z.ZodType>(
    delivery: Delivery,
    expected: Place,
    schema: Schema,
    bookingId: string,
  ) {
    const json =
      delivery.header.senderId === bookingId && isPresentVersion(delivery) && (await this.unwrap(delivery, expected));
    return typeof json === 'string' ? parseContent(schema, json)?.content : undefined;
  }

  /** The content, if a device on this list from before the user started over sealed it. */
  async openFromOwnFormerList<Schema extends z.ZodType>(
    delivery: Delivery,
    expected: Place,
    schema: Schema,
    list: DeviceList,
  ) {
    const { senderId, senderKey } = delivery.header;
    const verdict = verdictOn(deviceIdOf(senderKey.identityKey), { isSelf: true, list, former: [] });
    const counts = verdict === 'trusted' || (verdict === 'removed' && isKeptBy(list, delivery));
    const json =
      counts &&
      senderId === this.parts.userId &&
      isPresentVersion(delivery) &&
      (await this.unwrap(delivery, { ...expected, isState: true }));
    return typeof json === 'string' ? parseContent(schema, json)?.content : undefined;
  }

  private verdictOnSender(delivery: Delivery, tx?: Transaction): Verdict {
    const { identities, upgrade } = this.parts;
    const { header } = delivery;
    const person = identities.trustIn(header.senderId, tx);
    const verdict = verdictOn(deviceIdOf(header.senderKey.identityKey), person);
    if (header.version === 1) {
      const before = upgrade.verdictOn(header, person.list, tx);
      return before === 'unknown' || verdict === 'unknown' ? before : verdict;
    }
    const isKept = verdict === 'removed' && person.isSelf && isKeptBy(person.list, delivery);
    return isKept ? 'trusted' : verdict;
  }

  /** The content as JSON text, if the holder of the header's day key sealed it for this place. */
  private async unwrap(delivery: Delivery, expected: Place, tx?: Transaction) {
    const { dayKeys, openingKeys } = this.parts;
    const { header, wrap } = delivery;
    const { senderId, senderKey, version } = header;
    if (version < 1 || version > ENVELOPE_VERSION) return { ok: false, reason: 'unknown_format' } as const;
    if (header.class !== expected.class || header.scope !== expected.scope) return FORGED;
    if ('reason' in wrap) return { ok: false, reason: wrap.reason } as const;
    const isStale = !expected.isState && dayKeys.isLongReplaced(senderId, senderKey, tx);
    if (isStale || !(await dayKeys.isGenuine(senderId, senderKey, tx))) return FORGED;

    const pairKey = await openingKeys.pairKeyFor(header, wrap.counter);
    if (pairKey === undefined) return { ok: false, reason: 'key_destroyed' } as const;
    return (pairKey && openEnvelope(delivery, wrap, pairKey)) ?? FORGED;
  }

  /** Making pair keys takes the network, and a device may be removed meanwhile. So `use` gets the readers as they are after it. */
  private async withPairKeys<Value>(
    audience: Audience,
    use: (readers: Reader[], senderKeys: SenderKeys, people: [string, PersonTrust][]) => Value,
  ) {
    const { deviceLists, identities, sealingKeys } = this.parts;
    const keyless = new Set<string>();
    for (;;) {
      await deviceLists.ensure(audience.userIds);
      if (!deviceLists.isListed) throw new Refusal('device_unapproved');
      const people = audience.userIds.map((id): [string, PersonTrust] => [id, identities.trustIn(id)]);
      const readers = people.flatMap(([id, person]) => this.readersAmong(id, person, audience));
      const senderKeys = sealingKeys.current;
      const lacking = readers.flatMap(({ key }) =>
        typeof key === 'string' || senderKeys?.triedFor(key)?.pairKey !== undefined || keyless.has(key.kemKeyId)
          ? []
          : key,
      );
      if (senderKeys && lacking.length === 0) return use(readers, senderKeys, people);
      // The server has only a device's newest ML-KEM key, so what is known of these devices is likely out of date.
      const stale = new Set(await sealingKeys.make(lacking));
      for (const { kemKeyId } of stale) keyless.add(kemKeyId);
      await deviceLists.refresh(
        readers.filter(({ key }) => typeof key !== 'string' && stale.has(key)).map(({ userId }) => userId),
      );
    }
  }

  private readersAmong(userId: string, person: PersonTrust, sealing: Partial<Sealing>): Reader[] {
    const { dayKeys, keys } = this.parts;
    const named = namedIn(sealing, userId);
    const isRecoverable = person.isSelf && RECOVERABLE_SLOTS.includes(sealing.header?.class ?? '');
    const isTrusted = (deviceId: string) => verdictOn(deviceId, person, named) === 'trusted';
    function keyOf(deviceId: string, { key, suspect, status }: KnownDayKey): Reader['key'] {
      if (deviceId === keys.deviceId) return readerKeyOf(keys.current);
      // A phrase is sealed to under the keys in its own entry, and only below.
      if (!isTrusted(deviceId) || person.list?.devices[deviceId]?.recoveryKey)
        return status === 'waiting' ? 'unlisted' : 'unapproved';
      if (status === 'dormant' && !isRecoverable) return 'dormant';
      if (suspect || !key?.kemKeyId) return 'bad_key';
      return { deviceId, counter: key.counter, publicKey: key.publicKey, kemKeyId: key.kemKeyId };
    }
    const devices = dayKeys
      .signedInOf(userId)
      .map(([deviceId, known]) => ({ userId, deviceId, key: keyOf(deviceId, known) }));
    const phrases = (isRecoverable ? phraseIdsOf(person.list).filter(isTrusted) : []).flatMap((deviceId) => {
      const key = person.list?.devices[deviceId]?.recoveryKey;
      return key ? { userId, deviceId, key: { deviceId, counter: RECOVERY_COUNTER, ...key } } : [];
    });
    return [...devices, ...phrases];
  }

  private async sealToKey(sealing: OneReaderSealing, userId: string, key: WholeDayKey) {
    const { platform, keys, dayKeys } = this.parts;
    const header = this.headerOf(sealing);
    const held = (await dayKeys.isGenuine(userId, key)) && (await keys.held(header.senderKey.counter));
    return held ? sealWithOwnCapsule(platform, held, key, header, sealing.content) : undefined;
  }

  private headerOf({ header }: Pick<Sealing, 'header'>, capsuleSet?: string): EnvelopeHeader {
    const { userId: senderId, keys, deviceLists } = this.parts;
    const own = {
      version: ENVELOPE_VERSION,
      senderId,
      senderKey: keys.current,
      capsuleSet,
      heads: deviceLists.own?.heads,
    };
    // A spread followed by more fields takes several times as long.
    return Object.assign({}, header, own);
  }
}
