import { messageKeyOf, type MessageContent, type ReactionContent } from '@eme/protocol/features/chat/content';
import { canDeleteForEveryone } from '@eme/protocol/features/chat/messages';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import type { Drafts } from './drafts';
import type { ChatMessage, TimelineItem } from './model';
import type { Receipts } from './receipts';
import type { Typing } from './typing';

/** An entry that has been opened and found genuine. */
export type Arrival = { chatId: string; seq: number; at: number; id: string; senderId: string } & (
  | { class: 'message'; content: MessageContent; skippedSome?: true }
  | { class: 'reaction'; content: ReactionContent }
  | { class: 'deletion'; target: string; inPlace?: boolean }
);

export type Reactions = Record<string, string | null>;

export function withReactions(message: ChatMessage, changes: Reactions): ChatMessage {
  const kept = Object.entries({ ...message.reactions, ...changes }).filter(
    (entry): entry is [string, string] => entry[1] !== null,
  );
  return { ...message, reactions: kept.length > 0 ? Object.fromEntries(kept) : undefined };
}

/** Reactions to a message that is not here yet: one that is held, or that is to come with handed-over history. */
const earlyReactionsName = (chatId: string, key: string) => `early-reactions/${chatId}/${key}`;

export async function withEarlyReactions(tx: Transaction, chatId: string, message: ChatMessage) {
  const early = await tx.get<Reactions>(earlyReactionsName(chatId, message.key));
  if (early) tx.remove(earlyReactionsName(chatId, message.key));
  return early ? withReactions(message, early) : message;
}

/** What each kind of entry does to its conversation. */
export class Arrivals {
  constructor(
    private readonly core: Core,
    private readonly chats: Chats,
    private readonly receipts: Receipts,
    private readonly drafts: Drafts,
    private readonly typing: Typing,
  ) {}

  async apply(tx: Transaction, arrival: Arrival) {
    if (arrival.senderId === this.core.userId) this.core.outbox.items.remove(tx, arrival.id);
    if (arrival.class === 'message') await this.addMessage(tx, arrival);
    else if (arrival.class === 'reaction') await this.addReaction(tx, arrival);
    else await this.delete(tx, arrival);
  }

  private async addMessage(tx: Transaction, { chatId, class: type, ...rest }: Arrival & { class: 'message' }) {
    const { chats } = this;
    const message = { ...rest, type, key: messageKeyOf(rest.senderId, rest.id) };
    if (await chats.timelines.hasSeen(tx, chatId, message.key)) {
      // It was held. Its place is still there, unless it was deleted meanwhile.
      const place = await chats.timelines.find(tx, chatId, message.key);
      if (place?.item.type !== 'set-aside') return;
      await chats.replace(tx, chatId, place, await withEarlyReactions(tx, chatId, message));
    } else await chats.add(tx, chatId, message);
    if (message.senderId === this.core.userId) return;
    this.receipts.noteDelivered(tx, chatId, message.seq);
    tx.afterCommit(() => this.typing.stop(chatId, message.senderId));
  }

  private async addReaction(
    tx: Transaction,
    { chatId, senderId, content: { key, emoji } }: Arrival & { class: 'reaction' },
  ) {
    const { timelines } = this.chats;
    const found = await timelines.find(tx, chatId, key);
    if (found?.item.type === 'message')
      return timelines.replace(tx, chatId, found.position, withReactions(found.item, { [senderId]: emoji }));
    if (found?.item.type !== 'set-aside' && (await timelines.hasSeen(tx, chatId, key))) return;
    const name = earlyReactionsName(chatId, key);
    tx.set(name, { ...(await tx.get<Reactions>(name)), [senderId]: emoji });
  }

  /** The key holds the sender, so nobody can delete another's message. */
  private async delete(tx: Transaction, { chatId, senderId, target, at, inPlace }: Arrival & { class: 'deletion' }) {
    const { chats, drafts } = this;
    const key = messageKeyOf(senderId, target);
    const found = await chats.timelines.find(tx, chatId, key);
    const deleted: TimelineItem = { type: 'deleted', key, senderId, at: found?.item.at ?? at };
    if (found) {
      if (!canDeleteForEveryone(found.item.at, at)) return;
      await chats.replace(tx, chatId, found, deleted);
      if (drafts.table.get(chatId, tx)?.replyKey === key) drafts.table.patch(tx, chatId, { replyKey: undefined });
    } else if (inPlace && !(await chats.timelines.hasSeen(tx, chatId, key))) await chats.add(tx, chatId, deleted);
    else await chats.timelines.markSeen(tx, chatId, key);
    // One's own message that was waiting on a lost acknowledgement must not be sent again.
    if (senderId === this.core.userId) this.core.outbox.items.remove(tx, target);
  }
}
