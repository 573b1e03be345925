import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Relations } from '../people';
import { Approvals } from './approvals';
import { cancelWait, type CancelProof } from './cancel-wait';
import { meetFriends } from './meet-friends';
import { OwnDevices } from './own-devices';
import { Recovery } from './recovery';
import { raiseSignInNotices } from './sign-in-notices';
import { StartOver } from './start-over';
import { Verification } from './verification';

type Needs =
  | 'userId'
  | 'deviceId'
  | 'platform'
  | 'clock'
  | 'store'
  | 'api'
  | 'sync'
  | 'outbox'
  | 'keys'
  | 'openingKeys'
  | 'dayKeys'
  | 'deviceLists'
  | 'ownList'
  | 'identities'
  | 'settings'
  | 'notices'
  | 'lifetime';

export function createTrust(core: Pick<Core, Needs>, relations: Relations) {
  const { userId, platform, api, keys, settings, deviceLists } = core;
  const devices = new OwnDevices(core);
  const approvals = new Approvals(core, devices);
  const recovery = new Recovery(core, devices);
  raiseSignInNotices(core, devices);
  meetFriends(core, relations);
  const startOver = new StartOver(core, relations, devices);
  const sources = [
    settings.values,
    ...[settings.approval, deviceLists.table, devices.overview, devices.seenIds, approvals.exchanges].map(
      ({ rows }) => rows,
    ),
    ...[recovery.remindAt, recovery.isReviewing, startOver.asked].map(({ rows }) => rows),
  ];
  return {
    devices,
    approvals,
    recovery,
    startOver,
    verification: new Verification(core),

    /** `finishing` means that this device is on the list, and waits for its approver to seal the settings to it. */
    admission(): 'unknown' | 'waiting' | 'finishing' | 'approved' {
      if (settings.access !== 'unapproved') return settings.access;
      return deviceLists.isListed ? 'finishing' : 'waiting';
    },

    cancelWait: (waitId: string, proof: CancelProof = {}) =>
      attempt(async () => {
        await cancelWait({ platform, serverUrl: api.serverUrl }, { userId, device: keys }, waitId, proof);
        await devices.fetch();
      }),

    /** Calls back when anything that this feature's getters give may have changed. Gives the way to stop. */
    subscribe(onChange: () => void) {
      const stops = sources.map((source) => source.subscribe(onChange));
      return () => stops.forEach((stop) => stop());
    },
  };
}

export type TrustFeature = ReturnType<typeof createTrust>;
