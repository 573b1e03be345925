import type { EditContent } from '@eme/protocol/features/chat/content';
import { canEdit } from '@eme/protocol/features/chat/messages';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import type { MessageKinds } from './kinds';
import { storedFormOf, type StoredMessage } from './model';

/** Emoji by user id. Null takes a reaction back. */
export type Reactions = Record<string, string | null>;

type Edit = { type: 'edit'; seq: number; at: number; content: EditContent };

/** What a later entry does to a message. It is plain data, so that it can wait for a message that is not here yet. */
export type MessageChange =
  | { type: 'reactions'; reactions: Reactions }
  | { type: 'annotation'; name: string; userId: string; value: unknown }
  | { type: 'pin'; seq?: number }
  | Edit;

function withoutNulls<Value>(record: Record<string, Value | null | undefined>) {
  const kept = Object.entries(record).filter((entry): entry is [string, Value] => (entry[1] ?? null) !== null);
  return kept.length > 0 ? Object.fromEntries(kept) : undefined;
}

export const withReactions = <Message extends Pick<StoredMessage, 'reactions'>>(
  message: Message,
  changes: Reactions,
): Message => ({
  ...message,
  reactions: withoutNulls({ ...message.reactions, ...changes }),
});

/** The receiver checks an edit as its sender should have. Of a kind that it does not know, it can only take the sender's word. */
function withEdit(kinds: MessageKinds, message: StoredMessage, { seq, at, content: { text, mentions } }: Edit) {
  const content = { ...message.content, text, mentions };
  const isAllowed = kinds.read(message.content).kind === 'unknown' || kinds.isEditable(kinds.read(content));
  const isInTime = canEdit(message.at, at) && seq > (message.editSeq ?? 0);
  return isAllowed && isInTime ? { ...message, content, editedAt: at, editSeq: seq } : message;
}

function withChange(kinds: MessageKinds, message: StoredMessage, change: MessageChange): StoredMessage {
  if (change.type === 'edit') return withEdit(kinds, message, change);
  if (change.type === 'pin') return { ...message, pinSeq: change.seq };
  if (change.type === 'reactions') return withReactions(message, change.reactions);
  const values = withoutNulls({ ...message.annotations?.[change.name], [change.userId]: change.value });
  return { ...message, annotations: withoutNulls({ ...message.annotations, [change.name]: values }) };
}

const earlyChangesName = (chatId: string, key: string) => `early-changes/${chatId}/${key}`;
/** Where version 0.1.0 kept reactions that were waiting. */
const earlyReactionsName = (chatId: string, key: string) => `early-reactions/${chatId}/${key}`;

/** Applies a change now, or keeps it for a message that may still come: with older history, or once it can be opened. */
export async function changeMessage(
  tx: Transaction,
  chats: Chats,
  chatId: string,
  key: string,
  change: MessageChange,
  expiresAt?: number,
) {
  const found = await chats.timelines.find(tx, chatId, key);
  if (found?.item.type === 'message')
    return chats.replace(tx, chatId, found, withChange(chats.kinds, storedFormOf(found.item), change));
  if (found?.item.type !== 'set-aside' && (await chats.timelines.hasSeen(tx, chatId, key))) return;
  // The words of a disappearing message are kept only in the message, which is removed on time.
  if (expiresAt !== undefined && change.type === 'edit') return;
  const name = earlyChangesName(chatId, key);
  tx.set(name, [...((await tx.get<MessageChange[]>(name)) ?? []), change]);
}

/** Reads in one trip to storage what `withEarlyChanges` will need. */
export const prefetchEarlyChanges = (tx: Transaction, chatId: string, keys: string[]) =>
  tx.prefetch(keys.flatMap((key) => [earlyReactionsName(chatId, key), earlyChangesName(chatId, key)]));

/** Removes the changes that wait for a message, and gives them. */
export async function takeEarlyChanges(tx: Transaction, chatId: string, key: string): Promise<MessageChange[]> {
  const reactions = await tx.get<Reactions>(earlyReactionsName(chatId, key));
  const changes = await tx.get<MessageChange[]>(earlyChangesName(chatId, key));
  if (reactions) tx.remove(earlyReactionsName(chatId, key));
  if (changes) tx.remove(earlyChangesName(chatId, key));
  return [...(reactions ? [{ type: 'reactions', reactions } as const] : []), ...(changes ?? [])];
}

export async function withEarlyChanges(tx: Transaction, { kinds }: Chats, chatId: string, message: StoredMessage) {
  const changes = await takeEarlyChanges(tx, chatId, message.key);
  return changes.reduce((changed, change) => withChange(kinds, changed, change), message);
}
