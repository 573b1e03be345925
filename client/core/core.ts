import { devicesChangedEvent } from '@eme/protocol/core/devices';
import { ServerClock } from './clock';
import { EncryptedFiles } from './encrypted-files/encrypted-files';
import type { FileStore } from './files';
import { DayKeys } from './keys/day-keys';
import { DeviceLists } from './keys/device-lists';
import { Identities } from './keys/identities';
import { OpeningKeys } from './keys/opening-keys';
import type { OwnKeys } from './keys/own-keys';
import { OwnList } from './keys/own-list';
import { Sealer } from './keys/sealer';
import { SealingKeys } from './keys/sealing-keys';
import { SentCapsules } from './keys/sent-capsules';
import { Upgrade } from './keys/upgrade';
import { Lifetime } from './lifetime';
import type { Api } from './net/api';
import { Connection } from './net/connection';
import { Notices } from './notices';
import { Outbox } from './outbox';
import type { Platform } from './platform';
import { PrivateSettings } from './private-settings';
import { SealedState } from './sealed-state';
import type { LocalStore } from './store/local-store';
import { LogReader } from './sync/log-reader';
import { Sync } from './sync/sync';

interface CoreInputs {
  platform: Platform;
  userId: string;
  api: Api;
  keys: OwnKeys;
  store: LocalStore;
  files: FileStore;
}

/** What every feature of a signed-in device is built on. It knows no feature: they register with it. */
export function createCore({ platform, userId, api, keys, store, files }: CoreInputs) {
  const { deviceId } = keys;
  const lifetime = new Lifetime(platform);
  const clock = new ServerClock(platform, store);
  const syncedUntil = store.value('synced-until', 0);
  const connection = new Connection(platform, api, clock, lifetime);
  const logs = new LogReader(userId, api, store);
  const upgrade: Upgrade = new Upgrade(userId, store, () => settings);
  const mayReadSealed = (): boolean => settings.access === 'approved';
  const dayKeys = new DayKeys({ platform, store, clock, syncedUntil });
  const deviceLists = new DeviceLists({ platform, api, store, dayKeys, userId, deviceId });
  const sentCapsules = new SentCapsules({ platform, userId, api, store, keys, deviceLists });
  const sealingKeys = new SealingKeys({ platform, keys, sentCapsules });
  const openingKeys = new OpeningKeys({ platform, api, store, keys });
  const sync = new Sync({
    api,
    connection,
    logs,
    keys,
    sentCapsules,
    openingKeys,
    clock,
    store,
    lifetime,
    syncedUntil,
    upgrade,
    mayReadSealed,
  });
  const outbox = new Outbox(store, sync, clock, lifetime);

  const identities: Identities = new Identities({
    userId,
    deviceId: keys.deviceId,
    deviceLists,
    upgrade,
    lifetime,
    settings: () => settings,
  });
  const sealer = new Sealer({
    platform,
    userId,
    keys,
    sealingKeys,
    openingKeys,
    dayKeys,
    deviceLists,
    identities,
    upgrade,
  });
  const states = new SealedState(platform, api, connection, clock, deviceLists, sealer);
  const ownList = new OwnList({ platform, api, keys, deviceLists, upgrade, userId });
  // The settings add their own step after this one.
  sync.beforeLogs(() => ownList.catchUp());
  const settings: PrivateSettings = new PrivateSettings({
    userId,
    deviceId,
    clock,
    store,
    sync,
    deviceLists,
    identities,
    states,
    lifetime,
  });

  settings.approval.rows.subscribe(() => sync.followAccess());
  // Any device gives a restored server the entries that it lost.
  sync.onRestored(() => deviceLists.refresh([...deviceLists.table.entries().keys()]));
  sync.onEvent(devicesChangedEvent, async (changed) => {
    if (changed.userId === userId) await ownList.catchUp().then(() => settings.catchUp());
    else if (deviceLists.table.get(changed.userId)) await deviceLists.refresh([changed.userId]);
    outbox.wake();
  });

  const identity = { userId, deviceId, keys };
  return {
    ...identity,
    platform,
    lifetime,
    clock,
    store,
    files,
    encryptedFiles: new EncryptedFiles({ platform, api, connection, store, files, lifetime }),
    api,
    connection,
    logs,
    sync,
    outbox,
    dayKeys,
    openingKeys,
    identities,
    deviceLists,
    ownList,
    sealer,
    states,
    settings,
    notices: new Notices(store, settings, lifetime),
  };
}

export type Core = ReturnType<typeof createCore>;
