import { z } from 'zod';
import { base64Of, toUtf8 } from '../../core/bytes';
import { defineEndpoint } from '../../core/contract';
import { listEntrySchema } from '../../core/device-list/entry';
import { idSchema, instantSchema } from '../../core/ids';
import { HOUR, MINUTE } from '../../core/time';
import { passwordSchema } from '../account/fields';

/** Time for the owner of a recovery phrase to notice, and to cancel, what someone else has asked for. */
export const WAIT_MS = 72 * HOUR;
/** An account with no password proves itself by a sign-in no older than this. */
export const FRESH_SIGN_IN_MS = 10 * MINUTE;

/** A change that takes an account from its recovery phrase, and so waits. `phrase` is the old phrase's removal. */
export const waitSchema = z.object({
  id: idSchema,
  kind: z.enum(['start-over', 'deletion', 'phrase']),
  dueAt: instantSchema,
  /** The device that asked, if a device did. */
  deviceId: idSchema.nullable(),
});
export type Wait = z.infer<typeof waitSchema>;

export const startOverEndpoint = defineEndpoint({
  method: 'POST',
  path: '/account/start-over',
  summary:
    'Begin a new device list and sign out the other devices: at once, or after a wait if there is a recovery phrase',
  access: 'device',
  input: z.object({ entry: listEntrySchema, password: passwordSchema.optional() }),
  reply: z.object({ dueAt: instantSchema.nullable() }),
});

// These two need no sign-in, because whoever asked may have changed the password and so ended every other.

const signedSchema = z.object({ userId: idSchema, identityKey: base64Of(32), signature: base64Of(64) });

export const cancelStatement = (waitId: string) => toUtf8(JSON.stringify(['eme cancel', waitId]));

export const cancelWaitEndpoint = defineEndpoint({
  method: 'POST',
  path: '/account/waits/:id/cancellation',
  summary: 'Cancel a waiting change, by the signature of a listed device or a recovery phrase',
  access: 'public',
  /** A device that has cancelled before needs the password, so that a stolen one cannot block its owner for ever. */
  input: signedSchema.extend({ id: idSchema, password: passwordSchema.optional() }),
  reply: z.object({}),
});

export const signOutReasonStatement = (userId: string) => toUtf8(JSON.stringify(['eme sign-out reason', userId]));

const signOutReasonSchema = z.object({
  reason: z.enum(['ended', 'removed', 'started-over', 'account-deleted']),
  waits: z.array(waitSchema),
});
export type SignOutReason = z.infer<typeof signOutReasonSchema>;

export const signOutReasonEndpoint = defineEndpoint({
  method: 'POST',
  path: '/devices/sign-out-reason',
  summary: 'Tell a signed-out device, which proves its key, why it was signed out and what it could still cancel',
  access: 'public',
  input: signedSchema,
  reply: signOutReasonSchema,
});

export const withdrawWaitEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/account/waits/:id',
  summary: 'Take back a waiting change that the calling device asked for',
  access: 'device',
  input: z.object({ id: idSchema }),
  reply: z.object({}),
});
