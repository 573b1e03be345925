import { z } from 'zod';
import { defineEndpoint } from '../../core/contract';
import { deviceStatusSchema, MAX_DEVICE_NAME_CHARACTERS } from '../../core/devices';
import { headerSchema } from '../../core/envelope/header';
import { idSchema, instantSchema } from '../../core/ids';
import { RECOVERABLE_SLOTS } from '../../core/sealed-state';
import { lineSchema } from '../../core/text';
import { approvalSchema } from './approvals';
import { waitSchema } from './waits';

/** A device, or a sign-in that has none, such as a program's. */
const signInSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  status: z.enum([...deviceStatusSchema.options, 'no-device']),
  /** Null for a sign-in from before times were kept. */
  createdAt: instantSchema.nullable(),
  lastSeen: instantSchema,
});
export type SignIn = z.infer<typeof signInSchema>;

const devicesOverviewSchema = z.object({
  items: z.array(signInSchema),
  approvals: z.array(approvalSchema),
  waits: z.array(waitSchema),
  /** The account has had a recovery phrase for under 72 hours. */
  isPhraseNew: z.boolean(),
  /** 0 if it never was. A device that knows of a later change can tell that a restore has undone it. */
  passwordChangedAt: instantSchema,
});
export type DevicesOverview = z.infer<typeof devicesOverviewSchema>;

export const listDevicesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/devices',
  summary: "List the caller's devices and other sign-ins, with the approvals and the changes that wait",
  access: 'user',
  input: z.object({}),
  reply: devicesOverviewSchema,
});

export const deviceNameSchema = lineSchema(MAX_DEVICE_NAME_CHARACTERS);

export const renameDeviceEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/devices/:id',
  summary: "Name one of the caller's devices",
  access: 'device',
  input: z.object({ id: idSchema, name: deviceNameSchema }),
  reply: z.object({}),
});

export const endSignInEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/devices/:id',
  summary: 'End a sign-in that is not on the device list. A listed device is removed by a signed entry instead',
  access: 'device',
  input: z.object({ id: idSchema }),
  reply: z.object({}),
});

export const takeRecoveryWrapsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/devices/recovery',
  summary: "Give the calling device a recovery phrase's wraps of the settings and the archive's index",
  access: 'device',
  input: z.object({ recoveryId: idSchema }),
  reply: z.object({
    senders: z.array(headerSchema.pick({ senderKey: true, capsuleSet: true })).max(RECOVERABLE_SLOTS.length),
  }),
});
