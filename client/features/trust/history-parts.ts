import { toUtf8 } from '@eme/protocol/core/bytes';
import { idSchema, instantSchema, sequenceSchema } from '@eme/protocol/core/ids';
import { emojiSchema } from '@eme/protocol/core/text';
import { messageContentSchema, messageKeyOf } from '@eme/protocol/features/chat/content';
import { MAX_HISTORY_PART_BYTES } from '@eme/protocol/features/trust/api';
import { z } from 'zod';
import type { Transaction } from '../../core/store/transaction';
import { withEarlyReactions } from '../chat/arrivals';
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

const messageSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  seq: sequenceSchema,
  at: instantSchema,
  content: messageContentSchema,
  reactions: z.record(idSchema, emojiSchema).optional(),
});

export const historyPartSchema = z.object({
  /** From 0 to 1: how much of the history has been sent with this part. */
  progress: z.number(),
  /** Each chat's messages are newest first, so that each goes in front of what is there. */
  chats: z.array(z.object({ chatId: idSchema, messages: z.array(messageSchema) })),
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
export async function readPart(
  tx: Transaction,
  { chats }: ChatFeature,
  stretches: Stretch[],
): Promise<HistoryPart['chats']> {
  const read = [];
  for (const { chatId, from, to } of stretches) {
    const items = (await chats.timelines.range(tx, chatId, from, to)).reverse();
    const messages = items.flatMap(({ item }) => (item.type === 'message' ? messageSchema.parse(item) : []));
    read.push({ chatId, messages });
  }
  return read;
}

export async function mergePart(tx: Transaction, { chats, receipts }: ChatFeature, userId: string, part: HistoryPart) {
  const { timelines, table } = chats;
  for (const { chatId, messages } of part.chats) {
    const chat = table.get(chatId, tx);
    if (!chat || (chat.state === 'declined' && messages.length === 0)) continue;
    // Declining erases a request, so messages from someone who is shut out are history from before that.
    if (chat.state === 'declined') table.patch(tx, chatId, { state: 'active' });
    // A new device's first line in a chat says that the history is missing.
    const [opening] = await timelines.range(tx, chatId, 0, 1);
    if (opening?.item.type === 'notice' && opening.item.notice === 'earlier-history')
      await timelines.replace(tx, chatId, 0, null);

    for (const handed of messages) {
      const key = messageKeyOf(handed.senderId, handed.id);
      const place = await timelines.find(tx, chatId, key);
      const isSkipped = place?.item.type === 'set-aside' && place.item.reason !== 'held';
      if (!isSkipped && (await timelines.hasSeen(tx, chatId, key))) continue;
      const message = await withEarlyReactions(tx, chatId, { ...handed, type: 'message', key });
      if (place) await timelines.replace(tx, chatId, place.position, message);
      else await timelines.prepend(tx, chatId, message);
      if (handed.senderId !== userId) receipts.noteDelivered(tx, chatId, handed.seq);
    }
    table.patch(tx, chatId, { lastActivityAt: Math.max(chat.lastActivityAt ?? 0, messages[0]?.at ?? 0) });
    await chats.summarize(tx, chatId);
  }
}
