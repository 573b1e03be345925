import { Refusal } from '@eme/protocol/core/errors';
import { SECOND } from '@eme/protocol/core/time';
import {
  HISTORY_CLASS,
  HISTORY_LIFETIME_MS,
  historyPartEvent,
  listDevicesEndpoint,
  MAX_HISTORY_PART_BYTES,
  MAX_WAITING_HISTORY_PARTS,
  removeDeviceEndpoint,
} from '@eme/protocol/features/trust/api';
import type { ServerFeature } from '../../core/context';
import { transact } from '../../core/database/database';
import { listOwnDevices } from '../../core/devices/queries';
import { retireDevice } from '../../core/devices/service';
import { requireOwnDevices, type StateRules } from '../../core/state/rules';

const historyRules: StateRules = {
  event: historyPartEvent,
  maxBytes: MAX_HISTORY_PART_BYTES,
  maxLifetimeMs: HISTORY_LIFETIME_MS,
  async onWrite({ db }, write) {
    requireOwnDevices(write);
    const waiting = await db
      .selectFrom('states')
      .select('slot')
      .where('ownerId', '=', write.caller.userId)
      .where('class', '=', HISTORY_CLASS)
      .execute();
    if (write.header && waiting.length >= MAX_WAITING_HISTORY_PARTS)
      throw new Refusal('rate_limited', { retryAfterMs: 10 * SECOND });
  },
};

export const trustFeature: ServerFeature = {
  migrations: {},
  register(context, { router, stateRules }) {
    stateRules.set(HISTORY_CLASS, historyRules);
    router.on(listDevicesEndpoint, async (_input, { userId }) => {
      const devices = await listOwnDevices(context.db, userId);
      const connected = await context.fanOut.connectedAmong(devices.map(({ id }) => id));
      return {
        items: devices.map((device) => (connected.has(device.id) ? { ...device, lastSeen: context.now() } : device)),
      };
    });
    router.on(removeDeviceEndpoint, async ({ id }, { userId }) => {
      await transact(context.db, (work) => retireDevice(context, work, userId, id));
      return {};
    });
  },
};
