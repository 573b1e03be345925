import { z } from 'zod';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { ownDeviceSchema } from '../../core/devices';
import { idSchema } from '../../core/ids';
import { stateUpdateSchema } from '../../core/sealed-state';
import { DAY } from '../../core/time';

export const listDevicesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/devices',
  summary: "List the caller's devices",
  access: 'user',
  input: z.object({}),
  reply: z.object({ items: z.array(ownDeviceSchema) }),
});

export const removeDeviceEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/devices/:id',
  summary: "Retire one of the caller's devices, and sign it out at once",
  access: 'device',
  input: z.object({ id: idSchema }),
  reply: z.object({}),
});

// History goes to a newly approved device as numbered parts, each a sealed value that the receiver erases once it has it.

export const HISTORY_CLASS = 'history';
export const HISTORY_LIFETIME_MS = 7 * DAY;
export const MAX_HISTORY_PART_BYTES = 512 * 1024;
/** Parts that may wait on the server. The sender carries on as the receiver takes them. */
export const MAX_WAITING_HISTORY_PARTS = 400;

export const historySlotOf = (deviceId: string, part: number) => `${HISTORY_CLASS}:${deviceId}:${part}`;
export const historyPartEvent = defineEvent('history.part', stateUpdateSchema);
