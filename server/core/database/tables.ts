import type { DeviceStatus } from '@eme/protocol/core/devices';
import type { Generated } from 'kysely';

/** Features add their own tables to this interface, beside their migrations. Times are milliseconds. */
export interface Tables {
  meta: { name: string; value: string };
  /** Each start of a server; see `Runs`. `hasStopped` is 1 after an orderly stop. */
  runs: { id: string; startedAt: number; aliveUntil: number; hasStopped: number };
  users: {
    id: string;
    email: string;
    handle: string;
    displayName: string;
    avatarUrl: string | null;
    emailVerifiedAt: number | null;
    /** While it is set, a search for the email does not find the account. */
    emailHiddenAt: number | null;
    /** Null for someone who has only used social login. */
    passwordHash: string | null;
    passwordChangedAt: number | null;
    storedBytes: Generated<number>;
    mailBytes: Generated<number>;
    archiveBytes: Generated<number>;
    /** At least what its capsules take. Those that have been erased count until `thinCapsules` counts again. */
    capsuleBytes: Generated<number>;
    createdAt: number;
    updatedAt: number;
    /** The row goes once all that belongs to it has been erased. */
    deletedAt: number | null;
  };
  sessions: {
    id: string;
    userId: string;
    deviceId: string | null;
    /** With a refresh token it gives the next tokens; alone it gives nothing. */
    salt: string;
    accessHash: string;
    accessExpiresAt: number;
    /** Of the part that all its refresh tokens share. It opens nothing, except once after a restore. */
    lastingHash: string;
    refreshHash: string;
    /** The number in the current refresh token. */
    refreshCount: Generated<number>;
    /** Still good until the tokens that replaced it are used, in case they never arrived. */
    previousRefreshHash: string | null;
    createdAt: number | null;
  };
  devices: {
    id: string;
    userId: string;
    name: string;
    identityKey: string;
    publicKey: string;
    counter: number;
    kemKeyId: string | null;
    signature: string;
    /** JSON: the day keys still in their grace period. */
    replacedKeys: string;
    createdAt: number;
    lastSeen: number;
    syncedUntil: number;
    retiredAt: number | null;
    retiredFor: 'removed' | 'started-over' | null;
    status: Generated<DeviceStatus>;
    /** When it last cancelled a waiting change to its account. */
    cancelledAt: number | null;
  };
  /** `list` is JSON: the account's checked `DeviceList`. Starting over replaces it. */
  deviceLists: { userId: string; list: string };
  /** Each device's newest ML-KEM key. */
  kemKeys: { deviceId: string; id: string; publicKey: Uint8Array };
  capsules: {
    source: string;
    toId: string;
    week: number;
    /** The account that it was made for. */
    userId: string;
    capsule: Uint8Array;
    /** The account that it counts against, until that is deleted. */
    senderId: string | null;
    createdAt: number | null;
  };
  /** A device's capsules up to this week wait to be erased. */
  spentCapsules: { deviceId: string; lastWeek: number };
  /** Retired devices whose wraps and starting points wait to be erased. */
  unclearedDevices: { deviceId: string };
  /** `stamp` changes whenever the devices that an entry must be sealed for do. */
  logs: { id: string; head: number; stamp: Generated<number> };
  logReaders: { userId: string; logId: string; afterSeq: number; untilSeq: number | null };
  /** Where each log stood when a device was added. Nothing up to there was sealed for it. */
  deviceStarts: { deviceId: string; logId: string; startSeq: number };
  entries: {
    logId: string;
    seq: number;
    at: number;
    type: string;
    senderId: string | null;
    messageId: string | null;
    /** About what one device is sent of it. */
    bytes: number;
    /** JSON: the data of a plain event, or what a delivery has beside its body and wrap. */
    data: string;
    /** An envelope's. It is null for a plain event, which every reader gets. */
    body: Uint8Array | null;
    /** A wrap or a skip for each device; see `storeWraps`. */
    wraps: Uint8Array | null;
    /** When a disappearing message, or an entry about one, is erased. */
    expiresAt?: number | null;
    /** The id of the message that an edit changes. */
    editOf?: string | null;
  };
  states: {
    ownerId: string;
    slot: string;
    class: string;
    id: string;
    revision: number;
    expiresAt: number | null;
    bytes: number;
    body: Uint8Array;
  };
  /** `opens` is 1 for a wrap and 0 for a skip. */
  stateWraps: { ownerId: string; slot: string; deviceId: string; opens: number; wrap: Uint8Array };
}
