import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import { storedFormOf, type StoredMessage } from './model';

/** Emoji by user id. Null takes a reaction back. */
export type Reactions = Record<string, string | null>;

/** What a later entry does to a message. It is plain data, so that it can wait for a message that is not here yet. */
export type MessageChange =
  { type: 'reactions'; reactions: Reactions } | { type: 'annotation'; name: string; userId: string; value: unknown };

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

function withChange(message: StoredMessage, change: MessageChange): StoredMessage {
  if (change.type === 'reactions') return withReactions(message, change.reactions);
  const values = withoutNulls({ ...message.annotations?.[change.name], [change.userId]: change.value });
  return { ...message, annotations: withoutNulls({ ...message.annotations, [change.name]: values }) };
}

const earlyChangesName = (chatId: string, key: string) => `early-changes/${chatId}/${key}`;
/** Where version 0.1.0 kept reactions that were waiting. */
const earlyReactionsName = (chatId: string, key: string) => `early-reactions/${chatId}/${key}`;

/** Applies a change now, or keeps it for a message that may still come: with older history, or once it can be opened. */
export async function changeMessage(tx: Transaction, chats: Chats, chatId: string, key: string, change: MessageChange) {
  const found = await chats.timelines.find(tx, chatId, key);
  if (found?.item.type === 'message')
    return chats.replace(tx, chatId, found, withChange(storedFormOf(found.item), change));
  if (found?.item.type !== 'set-aside' && (await chats.timelines.hasSeen(tx, chatId, key))) return;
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

export async function withEarlyChanges(tx: Transaction, chatId: string, message: StoredMessage) {
  return (await takeEarlyChanges(tx, chatId, message.key)).reduce(withChange, message);
}
