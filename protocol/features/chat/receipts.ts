import { z } from 'zod';
import { defineCommand, defineEndpoint, defineEvent } from '../../core/contract';
import { idSchema, sequenceSchema } from '../../core/ids';

export const RECEIPTS_PER_REPORT = 200;

/** How far into a conversation's log someone has received and read. */
const positionSchema = z.object({ delivered: sequenceSchema, read: sequenceSchema });
export type Position = z.infer<typeof positionSchema>;

const reportSchema = positionSchema.extend({ conversationId: idSchema });
export type PositionReport = z.infer<typeof reportSchema>;

export const reportPositionsCommand = defineCommand({
  type: 'receipt.report',
  input: z.array(reportSchema).min(1).max(RECEIPTS_PER_REPORT),
  reply: z.object({}),
});

export const receiptEvent = defineEvent('receipt', reportSchema.extend({ userId: idSchema }));

export const listReceiptsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/receipts',
  summary: "List the caller's position in each conversation, and the furthest that another member has reached",
  access: 'device',
  input: z.object({ after: idSchema.optional() }),
  reply: z.object({
    items: z.array(z.object({ conversationId: idSchema, mine: positionSchema, theirs: positionSchema })),
    nextCursor: idSchema.nullable(),
  }),
});
