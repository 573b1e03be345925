import { z } from 'zod';
import { base64Of, fromBase64, toUtf8 } from './bytes';
import { defineEndpoint, defineEvent } from './contract';
import { listEntrySchema, MAX_DEVICES, MAX_LIST_ENTRIES } from './device-list/entry';
import { hashedId, idSchema, instantSchema, sequenceSchema } from './ids';
import { KEM_KEY_BYTES } from './kem';
import { DAY, HOUR } from './time';
import { nullIfInputIsBad, proveEd25519, verifyEd25519 } from './web-crypto';

/** Those on the list, and a few that wait to be. One more takes the place of the one that has waited longest. */
export const MAX_SIGNED_IN_DEVICES = MAX_DEVICES + 4;
export const DAY_KEY_LIFETIME_MS = DAY;
export const KEM_KEY_LIFETIME_MS = 7 * DAY;
/** Day keys that share an ML-KEM key are numbered within one run of this many, so a counter names both keys. */
export const COUNTERS_PER_WEEK = 8;
export const weekOf = (counter: number) => Math.floor(counter / COUNTERS_PER_WEEK);
/** A wrap has four bytes for a counter, and their highest value marks a skip. */
const MAX_COUNTER = 2 ** 31;
/** How long the server accepts a replaced day key, so that senders need not ask before each message. */
export const DAY_KEY_GRACE_MS = 48 * HOUR;
/** A device that is away for this long gets no wraps while its account has an active one. */
export const DORMANT_AFTER_MS = 30 * DAY;
export const MAX_DEVICE_NAME_CHARACTERS = 60;
export const USERS_PER_LOOKUP = 1000;

/** A device as others know it: an X25519 day key and the week's ML-KEM key, signed by its Ed25519 identity key. */
export const signedDayKeySchema = z.object({
  identityKey: base64Of(32),
  publicKey: base64Of(32),
  counter: sequenceSchema,
  /** A key from release 0.1.0 has none, and nothing new is sealed to it. */
  kemKeyId: idSchema.optional(),
  signature: base64Of(64),
});
export type SignedDayKey = z.infer<typeof signedDayKeySchema>;

/** A day key together with the ML-KEM key that it names, which is all that is needed to seal to it. */
export const wholeDayKeySchema = signedDayKeySchema.extend({ kemKeyId: idSchema, kemKey: base64Of(KEM_KEY_BYTES) });
export type WholeDayKey = z.infer<typeof wholeDayKeySchema>;

/** The server's word for a signed-in device. A `dormant` one is listed, and has been away while another was active. */
export const deviceStatusSchema = z.enum(['listed', 'waiting', 'dormant']);
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

/** By user id: the day keys of each person's signed-in devices, and the entries that say which of them count. */
export const rosterSchema = z.record(
  idSchema,
  z.object({
    devices: z.array(signedDayKeySchema.extend({ status: deviceStatusSchema })).max(MAX_SIGNED_IN_DEVICES),
    entries: z.array(listEntrySchema).max(MAX_LIST_ENTRIES),
  }),
);
export type Roster = z.infer<typeof rosterSchema>;

/** The context of `roster_changed`. For a conversation it lists every current member. */
export const rosterChangedSchema = z.object({ roster: rosterSchema });

const REMEMBERED_IDS = 50_000;
const deviceIds = new Map<string, string>();

/** Remembered, since every envelope that is opened needs its sender's. */
export function deviceIdOf(identityKey: string): string {
  if (deviceIds.size >= REMEMBERED_IDS) deviceIds.clear();
  const id = deviceIds.get(identityKey) ?? hashedId('device', identityKey);
  deviceIds.set(identityKey, id);
  return id;
}

export function dayKeyStatement(userId: string, key: Omit<SignedDayKey, 'identityKey' | 'signature'>) {
  const { counter, publicKey, kemKeyId } = key;
  return toUtf8(JSON.stringify(['eme day key', userId, counter, publicKey, ...(kemKeyId ? [kemKeyId] : [])]));
}

/** Signed to prove possession of an identity key. It names the session, so it is no use to another. */
export const possessionStatement = (sessionId: string) => toUtf8(JSON.stringify(['eme possession', sessionId]));

/** Bytes that are no key at all fail like any other forgery. It rejects if the platform cannot check signatures. */
export async function isSignedBy(
  subtle: SubtleCrypto,
  identityKey: string,
  signature: string,
  statement: BufferSource,
): Promise<boolean> {
  const verify = async () => verifyEd25519(subtle, fromBase64(identityKey), fromBase64(signature), statement);
  return (await nullIfInputIsBad(verify, () => proveEd25519(subtle))) === true;
}

export const isDayKeyOf = async (subtle: SubtleCrypto, userId: string, key: SignedDayKey) =>
  key.counter <= MAX_COUNTER && isSignedBy(subtle, key.identityKey, key.signature, dayKeyStatement(userId, key));

export const registerDeviceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/devices',
  summary: 'Bind this session to a device, and publish its newest day key',
  access: 'user',
  input: z.object({
    name: z.string().trim().min(1).max(MAX_DEVICE_NAME_CHARACTERS),
    dayKey: signedDayKeySchema,
    /** The ML-KEM key that the day key names. */
    kemKey: wholeDayKeySchema.shape.kemKey.optional(),
    proof: base64Of(64),
    /** The device has destroyed its day keys below this one, so a restored server must not accept them again. */
    oldestHeld: sequenceSchema.default(0),
  }),
  reply: z.object({ deviceId: idSchema, now: instantSchema }),
});

export const acceptedDayKeysEndpoint = defineEndpoint({
  method: 'GET',
  path: '/devices/day-keys',
  summary: "Get the counter of the caller's oldest day key that anything can still be sealed to",
  access: 'device',
  input: z.object({}),
  reply: z.object({ oldestAccepted: sequenceSchema }),
});

export const lookUpDevicesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/devices/lookup',
  summary: "Get people's current devices",
  access: 'device',
  input: z.object({ userIds: z.array(idSchema).max(USERS_PER_LOOKUP) }),
  reply: rosterSchema,
});

export const extendListEndpoint = defineEndpoint({
  method: 'POST',
  path: '/users/:userId/device-list',
  summary: "Add signed entries to someone's device list. They prove themselves, so any device may bring them",
  access: 'device',
  input: z.object({
    userId: idSchema,
    entries: z.array(listEntrySchema).min(1).max(MAX_LIST_ENTRIES),
    /** They are old entries that a restore lost, so they need not follow the newest. Otherwise `revision_conflict`. */
    wereLost: z.boolean().default(false),
  }),
  reply: z.object({}),
});

/** A hint to look again. Nothing depends on its arrival. */
export const devicesChangedEvent = defineEvent('devices.changed', z.object({ userId: idSchema }));
