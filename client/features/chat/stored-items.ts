import { addressedSchema } from '@eme/protocol/core/envelope/header';
import { idSchema, instantSchema, sequenceSchema } from '@eme/protocol/core/ids';
import { emojiSchema } from '@eme/protocol/core/text';
import { messageKeyOf, receivedContentSchema } from '@eme/protocol/features/chat/content';
import { z } from 'zod';
import type { MessageKinds } from './kinds';
import { stampSchema } from './marks';
import type { SetAside, StoredItem, StoredMessage, TimelineItem } from './model';

/** A message as one of a user's devices passes it to another. */
export const storedMessageSchema = z
  .object({
    id: idSchema,
    senderId: idSchema,
    seq: sequenceSchema,
    at: instantSchema,
    content: receivedContentSchema,
    expiresAt: instantSchema.optional(),
    editedAt: instantSchema.optional(),
    editSeq: sequenceSchema.optional(),
    firstEditSeq: sequenceSchema.optional(),
    unacceptedIdentity: idSchema.optional(),
    fromUnlistedDevice: z.literal(true).optional(),
    pinSeq: sequenceSchema.optional(),
    addressed: addressedSchema.optional(),
    resentSeq: sequenceSchema.optional(),
    reactions: z.record(idSchema, emojiSchema).optional(),
    annotations: z.record(z.string(), z.record(idSchema, z.unknown())).optional(),
    stamps: z.record(z.string(), stampSchema).optional(),
  })
  .transform((message): StoredMessage => ({
    ...message,
    type: 'message',
    key: messageKeyOf(message.senderId, message.id),
  }));

function receivedContentOf(json: string) {
  try {
    return receivedContentSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/**
 * Version 0.1.0 set a message of an unknown kind aside with its JSON, and kept neither its id nor its place in the log.
 * It did so before checking the sender, so `isMember` must rule out a third person in a direct chat.
 */
function messageSetAside(
  { key, at, senderId, json }: SetAside,
  isMember: (userId: string) => boolean,
): StoredMessage | undefined {
  const content = json === undefined ? undefined : receivedContentOf(json);
  if (!content || !senderId || !isMember(senderId)) return undefined;
  return { type: 'message', key, id: key, senderId, seq: 0, at, content };
}

/** Parses what is stored, as far as this version can. */
export function readStoredItem(
  kinds: MessageKinds,
  isMember: (userId: string) => boolean,
  stored: StoredItem,
): TimelineItem {
  const item = (stored.type === 'set-aside' && messageSetAside(stored, isMember)) || stored;
  return item.type === 'message' ? { ...item, content: kinds.read(item.content), received: item.content } : item;
}
