import type { EditContent } from '@eme/protocol/features/chat/content';
import { canEdit } from '@eme/protocol/features/chat/messages';
import type { Transaction } from '../../core/store/transaction';
import { isLater, type ChangePlace } from './change-order';
import type { Chats } from './chats';
import type { MessageKinds } from './kinds';
import { withMark, withReactions, type Mark, type Reactions } from './marks';
import { storedFormOf, type StoredMessage } from './model';

type Edit = ChangePlace & { type: 'edit'; at: number; content: EditContent };

/** What a later entry does to a message. It is plain data, so that it can wait for a message that is not here yet. */
export type MessageChange = Mark | Edit;

/** The receiver checks an edit as its sender should have. Of a kind that it does not know, it can only take the sender's word. */
function withEdit(kinds: MessageKinds, message: StoredMessage, edit: Edit) {
  const { seq, firstSeq, at } = edit;
  const content = { ...message.content, text: edit.content.text, mentions: edit.content.mentions };
  const isAllowed = kinds.read(message.content).kind === 'unknown' || kinds.isEditable(kinds.read(content));
  const isInTime =
    canEdit(message.at, at) && isLater(edit, { seq: message.editSeq ?? 0, firstSeq: message.firstEditSeq });
  return isAllowed && isInTime ? { ...message, content, editedAt: at, editSeq: seq, firstEditSeq: firstSeq } : message;
}

const withChange = (kinds: MessageKinds, message: StoredMessage, change: MessageChange) =>
  change.type === 'edit' ? withEdit(kinds, message, change) : withMark(message, change);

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
export async function takeEarlyChanges(tx: Transaction, chatId: string, key: string) {
  const reactions = await tx.get<Reactions>(earlyReactionsName(chatId, key));
  const changes = await tx.get<MessageChange[]>(earlyChangesName(chatId, key));
  if (reactions) tx.remove(earlyReactionsName(chatId, key));
  if (changes) tx.remove(earlyChangesName(chatId, key));
  return { reactions, changes: changes ?? [] };
}

export async function withEarlyChanges(tx: Transaction, { kinds }: Chats, chatId: string, message: StoredMessage) {
  const { reactions, changes } = await takeEarlyChanges(tx, chatId, message.key);
  const start = reactions ? withReactions(message, reactions) : message;
  return changes.reduce((changed, change) => withChange(kinds, changed, change), start);
}
