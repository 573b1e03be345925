import { z } from 'zod';
import { defineCommand, defineEndpoint, defineEvent } from '../../core/contract';
import { idSchema, sequenceSchema } from '../../core/ids';
import { covers, MAX_RANGES, rangeSchema, subtract, unite, upTo, type Range } from './ranges';

export const RECEIPTS_PER_REPORT = 200;
/** Long enough to join "delivered" and "read" for an open chat, and a burst of messages, into one report. */
export const REPORT_DELAY_MS = 100;

/** The least time between a device's reports on a chat, and between the server's news of them: 4 s in a full group. */
export const receiptPauseMs = (members: number) => Math.max(0, members - 2) * 16;

/** How far into a conversation's log someone has received and read. */
export interface Position {
  delivered: number;
  read: number;
}

const gapsSchema = z.array(rangeSchema).max(MAX_RANGES).optional();

/** Names the entries that someone has opened and read: all up to each position, less the gaps before it. */
const receiptSchema = z.object({
  delivered: sequenceSchema,
  read: sequenceSchema,
  undelivered: gapsSchema,
  unread: gapsSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

const rangesFrom = (position: number, gaps?: Range[]) =>
  position > 0 ? subtract([[1, position]], gaps ? unite(gaps) : []) : [];
const deliveredIn = ({ delivered, undelivered }: Receipt) => rangesFrom(delivered, undelivered);
const readIn = ({ read, unread }: Receipt) => rangesFrom(read, unread);

const lastOf = (ranges: Range[]) => ranges.at(-1)?.[1] ?? 0;

export function receiptOf(delivered: Range[], read: Range[]): Receipt {
  const undelivered = subtract(rangesFrom(lastOf(delivered)), delivered);
  const unread = subtract(rangesFrom(lastOf(read)), read);
  return {
    delivered: lastOf(delivered),
    read: lastOf(read),
    ...(undelivered.length > 0 && { undelivered }),
    ...(unread.length > 0 && { unread }),
  };
}

/** Names whatever any of them names, as far as `last`. */
export const joinReceipts = (receipts: Receipt[], last = Number.MAX_SAFE_INTEGER - 1) =>
  receiptOf(upTo(unite(...receipts.map(deliveredIn)), last), upTo(unite(...receipts.map(readIn)), last));

export const saysAllOf = (known: Receipt, receipt: Receipt) =>
  covers(deliveredIn(known), deliveredIn(receipt)) && covers(readIn(known), readIn(receipt));

export type SentStatus = 'sent' | 'delivered' | 'read';

export function statusAt(seq: number, { delivered, read, undelivered, unread }: Receipt): SentStatus {
  const isNamed = (position: number, gaps: Range[] = []) =>
    seq <= position && !gaps.some(([from, to]) => from <= seq && seq <= to);
  return isNamed(read, unread) ? 'read' : isNamed(delivered, undelivered) ? 'delivered' : 'sent';
}

/** `readUpTo` is for the user's own devices, which count what is unread by it. The other members see only `receipt`. */
const reportSchema = z.object({ conversationId: idSchema, receipt: receiptSchema, readUpTo: sequenceSchema });
export type ReceiptReport = z.infer<typeof reportSchema>;

export const reportReceiptsCommand = defineCommand({
  type: 'receipt.report',
  input: z.array(reportSchema).min(1).max(RECEIPTS_PER_REPORT),
  reply: z.object({}),
});

/** With `userId` and `readUpTo` it is from another device of the same account. Otherwise it joins other members' receipts. */
export const receiptEvent = defineEvent(
  'receipt',
  reportSchema.partial({ readUpTo: true }).extend({ userId: idSchema.optional() }),
);

export const listReceiptsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/receipts',
  summary: "List the caller's receipt in each conversation, and the other members' receipts joined into one",
  access: 'device',
  input: z.object({ after: idSchema.optional() }),
  reply: z.object({
    items: z.array(reportSchema.extend({ theirs: receiptSchema })),
    nextCursor: idSchema.nullable(),
  }),
});

export const listMemberReceiptsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/conversations/:id/receipts',
  summary: 'List the receipt of each other member who has accepted the conversation',
  access: 'device',
  input: z.object({ id: idSchema }),
  reply: z.object({ items: z.array(z.object({ userId: idSchema, receipt: receiptSchema })) }),
});
