import { z } from 'zod';
import { defineEndpoint } from '../../core/contract';
import { listEntrySchema, MAX_BRANCHES } from '../../core/device-list/entry';
import { idSchema } from '../../core/ids';

// The server only carries these steps between a listed device and one that waits. Each side writes its own half.

const offerSchema = z.object({
  commitment: idSchema,
  heads: z.array(idSchema).max(MAX_BRANCHES),
  /** Revealed once the waiting device has answered. */
  nonce: idSchema.optional(),
  /** Once the user has approved: the entry that adds the device, which that device countersigns. */
  entry: listEntrySchema.optional(),
});
export type ApprovalOffer = z.infer<typeof offerSchema>;

const answerSchema = z.object({ commitment: idSchema, nonce: idSchema });
export type ApprovalAnswer = z.infer<typeof answerSchema>;

export const approvalSchema = z.object({
  deviceId: idSchema,
  approverId: idSchema,
  offer: offerSchema,
  answer: answerSchema.nullable(),
});
export type Approval = z.infer<typeof approvalSchema>;

export const offerApprovalEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/devices/:deviceId/approval',
  summary: "Write a listed device's half of approving a device that waits",
  access: 'device',
  input: offerSchema.extend({ deviceId: idSchema }),
  reply: z.object({}),
});

export const answerApprovalEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/devices/:approverId/answer',
  summary: "Write a waiting device's half of its approval by a listed one",
  access: 'device',
  input: answerSchema.extend({ approverId: idSchema }),
  reply: z.object({}),
});
