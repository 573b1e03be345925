import type { ServerEvent } from '@eme/protocol/core/contract';
import type { EnvelopeHeader } from '@eme/protocol/core/envelope/header';
import { Refusal } from '@eme/protocol/core/errors';
import {
  MAX_SETTINGS_BYTES,
  SETTINGS_SLOT,
  settingsUpdatedEvent,
  type stateUpdateSchema,
} from '@eme/protocol/core/sealed-state';
import type { Work } from '../database/database';
import type { DeviceKeys } from '../devices/day-keys';
import type { DeviceCaller } from '../sessions';

export type AddressedDevice = DeviceKeys & { id: string; userId: string };

export interface StateWrite {
  caller: DeviceCaller;
  slot: string;
  /** Missing when the slot is being erased. */
  header?: EnvelopeHeader;
  /** The current devices that the envelope has a wrap or a skip for. */
  devices: AddressedDevice[];
  /** The devices that could open the value being replaced. */
  formerReaderIds: string[];
}

export interface StateRules {
  event: ServerEvent<typeof stateUpdateSchema>;
  maxBytes: number;
  /** A value must have a deadline no further off than this. Without it, a value must have none. */
  maxLifetimeMs?: number;
  /** A value may also stay until it is replaced. */
  isDeadlineOptional?: boolean;
  /** Runs inside the commit. It throws a refusal if the slot or an addressee is not allowed. */
  onWrite: (work: Work, write: StateWrite) => void | Promise<void>;
}

export function requireOwnDevices({ caller, devices }: StateWrite) {
  if (devices.some(({ userId }) => userId !== caller.userId)) throw new Refusal('forbidden');
}

export const settingsRules: StateRules = {
  event: settingsUpdatedEvent,
  maxBytes: MAX_SETTINGS_BYTES,
  onWrite(_work, write) {
    const { slot, caller, formerReaderIds } = write;
    if (slot !== SETTINGS_SLOT) throw new Refusal('not_found');
    requireOwnDevices(write);
    // A device that cannot read the settings may replace them only when no device that can is left.
    if (formerReaderIds.length > 0 && !formerReaderIds.includes(caller.deviceId))
      throw new Refusal('device_unapproved');
  },
};
