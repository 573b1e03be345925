import { devicesChangedEvent } from '@eme/protocol/core/devices';
import { ServerClock } from './clock';
import { EncryptedFiles } from './encrypted-files/encrypted-files';
import type { FileStore } from './files';
import { DeviceLists } from './keys/device-lists';
import type { OwnKeys } from './keys/own-keys';
import { OwnList } from './keys/own-list';
import { Pins } from './keys/pins';
import { Sealer } from './keys/sealer';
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
  const sync = new Sync({ api, connection, logs, keys, clock, store, lifetime, syncedUntil });
  const outbox = new Outbox(store, sync, clock, lifetime);
  const pins: Pins = new Pins(platform, () => deviceLists, store, clock, syncedUntil);
  const deviceLists = new DeviceLists({ platform, api, store, dayKeys: pins, userId, deviceId });
  const ownList = new OwnList({ platform, api, keys, deviceLists, userId });
  const sealer = new Sealer(platform, userId, keys, pins, deviceLists);
  const states = new SealedState(platform, api, connection, clock, pins, sealer);

  sync.beforeLogs(() => ownList.catchUp());
  sync.onEvent(devicesChangedEvent, async (changed) => {
    if (pins.people.get(changed.userId)) await pins.refresh([changed.userId]);
    outbox.wake();
  });
  const settings = new PrivateSettings({ userId, keys, platform, clock, store, sync, sealer, states, lifetime });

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
    pins,
    deviceLists,
    ownList,
    sealer,
    states,
    settings,
    notices: new Notices(store, settings, lifetime),
  };
}

export type Core = ReturnType<typeof createCore>;
