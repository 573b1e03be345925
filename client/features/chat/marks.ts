import { addressedSchema } from '@eme/protocol/core/envelope/header';
import { idSchema, instantSchema, sequenceSchema } from '@eme/protocol/core/ids';
import { annotationContentSchema, reactionContentSchema } from '@eme/protocol/features/chat/content';
import { z } from 'zod';
import { isLater } from './change-order';
import type { StoredMessage } from './model';

// A mark is what a member puts on a message: a reaction, an annotation such as a vote, or a pin. A message keeps
// the log position of the last mark in each slot, so marks give the same result in whatever order they arrive.

export const stampSchema = z.object({
  seq: sequenceSchema,
  firstSeq: sequenceSchema.optional(),
  /** Only on the user's own marks. It decides for whom one may be sealed again. */
  sent: z.object({ at: instantSchema, addressed: addressedSchema.optional() }).optional(),
});
export type Stamp = z.infer<typeof stampSchema>;

const { type: name, value } = annotationContentSchema.shape;

/** A value of null, or of false for a pin, takes the mark back. */
export const markSchema = z.discriminatedUnion('type', [
  stampSchema.extend({ type: z.literal('reaction'), userId: idSchema, value: reactionContentSchema.shape.emoji }),
  stampSchema.extend({ type: z.literal('annotation'), userId: idSchema, name, value }),
  stampSchema.extend({ type: z.literal('pin'), value: z.boolean() }),
]);
export type Mark = z.infer<typeof markSchema>;

type Marked = Pick<StoredMessage, 'reactions' | 'annotations' | 'pinSeq' | 'stamps'>;

/** Emoji by user id. Null takes a reaction back. */
export type Reactions = Record<string, string | null>;

function withoutNulls<Value>(record: Record<string, Value | null | undefined>) {
  const kept = Object.entries(record).filter((entry): entry is [string, Value] => (entry[1] ?? null) !== null);
  return kept.length > 0 ? Object.fromEntries(kept) : undefined;
}

export const withReactions = <Message extends Marked>(message: Message, changes: Reactions): Message => ({
  ...message,
  reactions: withoutNulls({ ...message.reactions, ...changes }),
});

/** Part of the stored format. */
const slotOf = (mark: Mark) =>
  mark.type === 'pin' ? 'pin' : `${mark.type}/${mark.userId}${mark.type === 'annotation' ? `/${mark.name}` : ''}`;

export function withMark<Message extends Marked>(message: Message, mark: Mark): Message {
  const { seq, firstSeq, sent } = mark;
  const held = message.stamps?.[slotOf(mark)];
  // A pin that later ones have pushed out ends where it began.
  if (mark.type === 'pin' && !mark.value && seq === message.pinSeq) return { ...message, pinSeq: undefined };
  if (held && !isLater(mark, held)) return message;

  const stamped = { ...message, stamps: { ...message.stamps, [slotOf(mark)]: { seq, firstSeq, sent } } };
  if (mark.type === 'pin') return { ...stamped, pinSeq: mark.value ? seq : undefined };
  if (mark.type === 'reaction') return withReactions(stamped, { [mark.userId]: mark.value });
  const values = withoutNulls({ ...message.annotations?.[mark.name], [mark.userId]: mark.value });
  return { ...stamped, annotations: withoutNulls({ ...message.annotations, [mark.name]: values }) };
}

/** The content of the entry that puts this mark on a message. The entry's class is the mark's type. */
export function contentFor(key: string, mark: Mark) {
  if (mark.type === 'pin') return { key, isPinned: mark.value };
  return mark.type === 'reaction' ? { key, emoji: mark.value } : { key, type: mark.name, value: mark.value };
}

/** The last mark in each slot, also one that took an earlier one back. */
export function marksOn({ stamps = {}, reactions, annotations, pinSeq }: Marked): Mark[] {
  return Object.entries(stamps).flatMap(([slot, stamp]): Mark | Mark[] => {
    const [type, userId = '', name = ''] = slot.split('/');
    if (type === 'pin') return { ...stamp, type, value: pinSeq !== undefined };
    if (type === 'reaction') return { ...stamp, type, userId, value: reactions?.[userId] ?? null };
    const value = (annotations?.[name]?.[userId] ?? null) as z.core.util.JSONType;
    return type === 'annotation' ? { ...stamp, type, userId, name, value } : [];
  });
}
