import { toUtf8 } from '@eme/protocol/core/bytes';
import { idSchema } from '@eme/protocol/core/ids';
import { MAX_HISTORY_PART_BYTES } from '@eme/protocol/features/trust/api';
import { z } from 'zod';
import type { Transaction } from '../../core/store/transaction';
import { storedFormOf, storedMessageSchema } from '../chat';
import type { ChatFeature } from '../chat/chat';
import { ITEMS_PER_PAGE } from '../chat/timelines';

/** Leaves room for the largest single message. */
const TARGET_PART_BYTES = MAX_HISTORY_PART_BYTES / 2;

/** Positions `from` up to `to` of one chat's timeline. */
export interface Stretch {
  chatId: string;
  from: number;
  to: number;
}

export const historyPartSchema = z.object({
  /** From 0 to 1: how much of the history has been sent with this part. */
  progress: z.number(),
  /** Each chat's messages are newest first, so that each goes in front of what is there. */
  chats: z.array(z.object({ chatId: idSchema, messages: z.array(storedMessageSchema) })),
});
export type HistoryPart = z.infer<typeof historyPartSchema>;

export const sizeOf = (stretches: Stretch[]) => stretches.reduce((sum, { from, to }) => sum + to - from, 0);

/** Splits off as much of the newest history as fits in one part. */
export async function cutPart(tx: Transaction, { chats }: ChatFeature, remaining: Stretch[]) {
  const [part, rest]: [Stretch[], Stretch[]] = [[], []];
  let bytes = 0;
  for (const { chatId, from, to } of remaining) {
    let cut = to;
    while (cut > from && bytes < TARGET_PART_BYTES) {
      const pageFrom = Math.max(from, cut - ITEMS_PER_PAGE);
      const items = (await chats.timelines.range(tx, chatId, pageFrom, cut)).reverse();
      const last = items.find(({ item }) => (bytes += toUtf8(JSON.stringify(item)).length) >= TARGET_PART_BYTES);
      cut = last?.position ?? pageFrom;
    }
    if (cut < to) part.push({ chatId, from: cut, to });
    if (cut > from) rest.push({ chatId, from, to: cut });
  }
  return { part, rest };
}

/** Messages only: nothing deleted, and no line that this device wrote for itself. */
export async function readPart(tx: Transaction, { chats }: ChatFeature, stretches: Stretch[]) {
  const read = [];
  for (const { chatId, from, to } of stretches) {
    const items = (await chats.timelines.range(tx, chatId, from, to)).reverse();
    const messages = items.flatMap(({ item }) =>
      item.type === 'message' && !item.expiresAt ? storedFormOf(item) : [],
    );
    read.push({ chatId, messages });
  }
  return read;
}

export async function mergePart(tx: Transaction, { mergeHistory }: ChatFeature, part: HistoryPart) {
  for (const { chatId, messages } of part.chats) await mergeHistory(tx, chatId, messages);
}
