import type { ServerEvent } from '@eme/protocol/core/contract';
import type { EnvelopeHeader } from '@eme/protocol/core/envelope/format';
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
  header: EnvelopeHeader;
  /** The current devices that the envelope has a wrap or a skip for. */
  devices: AddressedDevice[];
}

export interface StateRules {
  event: ServerEvent<typeof stateUpdateSchema>;
  maxBytes: number;
  /** Runs inside the commit, and throws a refusal if the slot, the deadline or an addressee is not allowed. */
  check: (work: Work, write: StateWrite) => void | Promise<void>;
}

export const settingsRules: StateRules = {
  event: settingsUpdatedEvent,
  maxBytes: MAX_SETTINGS_BYTES,
  check(_work, { caller, header, devices }) {
    if (header.scope !== SETTINGS_SLOT || header.expiresAt !== undefined) throw new Refusal('invalid');
    if (devices.some(({ userId }) => userId !== caller.userId)) throw new Refusal('forbidden');
  },
};
