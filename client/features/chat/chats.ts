import { chunk, unique } from '@eme/protocol/core/collections';
import { pairIdOf, timedId } from '@eme/protocol/core/ids';
import {
  CONVERSATIONS_PER_LOOKUP,
  lookUpConversationsEndpoint,
  type ConversationFacts,
  type ConversationState,
} from '@eme/protocol/features/chat/conversations';
import { isShutOut } from '@eme/protocol/features/people/api';
import type { Core } from '../../core/core';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import type { People, Relations } from '../people';
import type { MessageKinds } from './kinds';
import { deletedChatKeyOf, muteKeyOf } from './list-settings';
import {
  peerIdOf,
  uploadQueueOf,
  type Chat,
  type ChatNotice,
  type OutgoingMessage,
  type StoredItem,
  type TimelineItem,
} from './model';
import { readStoredItem } from './stored-items';
import { Timelines, type Positioned } from './timelines';

const START = { delivered: 0, read: 0 };

export const emptyChat = (facts: ConversationFacts, onServer: boolean): Chat => ({
  ...facts,
  onServer,
  lastActivityAt: null,
  unread: 0,
  mine: START,
  theirs: START,
});

/** The conversations on this device: a summary of each, kept in step with its timeline. */
export class Chats {
  readonly table: Table<Chat>;
  readonly timelines: Timelines;

  constructor(
    private readonly core: Pick<
      Core,
      'userId' | 'deviceId' | 'platform' | 'lifetime' | 'clock' | 'store' | 'api' | 'sync' | 'outbox' | 'settings'
    >,
    private readonly people: People,
    private readonly relations: Relations,
    readonly kinds: MessageKinds,
  ) {
    this.timelines = new Timelines((stored, chatId) =>
      readStoredItem(kinds, (senderId) => this.mayHaveWritten(chatId, senderId), stored),
    );
    core.lifetime.onStart(() => this.readUnknownSnippetsAgain());
    this.table = core.store.table('chats', 32);
    core.sync.onLogsListed((logs) =>
      this.meetOlderChats(logs.filter(({ earlier }) => earlier).map(({ logId }) => logId)),
    );
  }

  /** Fetches the conversations that this device has not met, and their members' names. */
  async ensure(chatIds: string[], onMet?: (tx: Transaction, chat: Chat) => Promise<void>) {
    const unknown = unique(chatIds).filter((id) => id !== this.core.userId && !this.table.get(id));
    for (const ids of chunk(unknown, CONVERSATIONS_PER_LOOKUP)) {
      const { items } = await this.core.api.call(lookUpConversationsEndpoint, { ids });
      const credible = items.filter((facts) => ids.includes(facts.id) && this.isCredible(facts));
      await this.people.ensure(credible.flatMap(({ memberIds }) => memberIds));
      await this.core.store.transact(async (tx) => {
        for (const facts of credible.filter(({ id }) => !this.table.get(id, tx))) {
          // A group's members are whoever its signed revisions name, and never the server's word.
          const members = facts.type === 'group' && { memberIds: [], adminIds: [] };
          const chat = emptyChat({ ...facts, ...members, state: this.firstStateOf(facts, tx) }, true);
          this.table.put(tx, chat.id, chat);
          await onMet?.(tx, chat);
        }
      });
    }
  }

  async add(tx: Transaction, chatId: string, added: TimelineItem | StoredItem) {
    if (added.seq !== undefined && this.wasDeleted(tx, chatId, added))
      return this.timelines.markSeen(tx, chatId, added.key);
    const item = await this.timelines.append(tx, chatId, added);
    const chat = this.table.get(chatId, tx) as Chat;
    // A notice is no reason to move a chat to the top, or to hide its last message.
    if (item.type === 'notice' && chat.latest) return;
    const unread = chat.unread + this.unreadCountOf(item, chat);
    this.table.patch(tx, chatId, { latest: this.kinds.snippetOf(item), lastActivityAt: item.at, unread });
  }

  addNotice(
    tx: Transaction,
    chatId: string,
    notice: Omit<ChatNotice, 'type' | 'key' | 'at'>,
    at = this.core.clock.now(),
  ) {
    return this.add(tx, chatId, { ...notice, type: 'notice', key: this.newId(), at });
  }

  /** Works out the snippet and the unread count again, after items were removed or read. */
  async summarize(tx: Transaction, chatId: string) {
    const chat = this.table.get(chatId, tx);
    if (!chat) return;
    let latest: TimelineItem | undefined;
    let unread = 0;
    await this.timelines.walkBack(tx, chatId, (item) => {
      if (!latest || (latest.type === 'notice' && item.type !== 'notice')) latest = item;
      unread += this.unreadCountOf(item, chat);
      // With nothing unread it stops at once, or a chat in which only the user writes would be read to its start.
      return item.type !== 'message' || (item.seq > chat.mine.read && chat.mine.delivered > chat.mine.read);
    });
    this.table.patch(tx, chatId, { latest: latest && this.kinds.snippetOf(latest), unread });
  }

  /** Puts something else, or nothing, in an item's place, and keeps the snippet and the unread count true. */
  async replace(
    tx: Transaction,
    chatId: string,
    { position, item: old }: Positioned,
    replacement: TimelineItem | StoredItem | null,
  ) {
    const item = await this.timelines.replace(tx, chatId, position, replacement);
    const chat = this.table.get(chatId, tx) as Chat;
    const unread = chat.unread + this.unreadCountOf(item, chat) - this.unreadCountOf(old, chat);
    if (unread !== chat.unread) this.table.patch(tx, chatId, { unread });
    if (chat.latest?.key !== old.key) return;
    if (item) this.table.patch(tx, chatId, { latest: this.kinds.snippetOf(item) });
    else await this.summarize(tx, chatId);
  }

  isMuted(chatId: string) {
    const mute = this.core.settings.get(muteKeyOf(chatId));
    return typeof mute === 'number' ? mute > this.core.clock.now() : mute === true;
  }

  /** Whether an item belongs to the part of a chat that the user has deleted, on this device or another. */
  wasDeleted(tx: Transaction, chatId: string, { seq, at }: Pick<TimelineItem, 'seq' | 'at'>) {
    const deletion = this.core.settings.get(deletedChatKeyOf(chatId), tx);
    return deletion !== undefined && (seq === undefined ? at <= deletion.at : seq <= deletion.seq);
  }

  /** The messages in the chat's queue, then those that wait beside it. */
  unsentIn(chatId: string, tx?: Transaction) {
    const { outbox } = this.core;
    const aside = outbox.items.all(tx).filter(({ queue }) => queue.startsWith(uploadQueueOf(chatId)));
    return [...outbox.queued(chatId, tx), ...aside.sort((a, b) => a.order - b.order)] as OutgoingMessage[];
  }

  newId() {
    return timedId(this.core.clock.now(), this.core.platform.random);
  }

  /** After an update of the app, a chat's last message may be of a kind that has become known. */
  private readUnknownSnippetsAgain() {
    const isUnknown = ({ latest }: Chat) =>
      latest?.type === 'message'
        ? latest.content.kind === 'unknown'
        : latest?.type === 'set-aside' && latest.reason === 'unknown_format';
    return this.core.store.transact(async (tx) => {
      for (const { id } of this.table.all(tx).filter(isUnknown)) await this.summarize(tx, id);
    });
  }

  /** A group's past members are not known, but a direct chat only ever has two. */
  private mayHaveWritten(chatId: string, userId: string) {
    const chat = this.table.get(chatId);
    return chat?.type === 'group' || chat?.memberIds.includes(userId) === true;
  }

  private unreadCountOf(item: TimelineItem | null, { mine }: Chat) {
    if (item?.type === 'call') return item.result === 'missed' && (item.seq ?? 0) > mine.read ? 1 : 0;
    return item?.type === 'message' && item.senderId !== this.core.userId && item.seq > mine.read ? 1 : 0;
  }

  /** A direct conversation's id commits to its two members, so the server cannot slip in a third. */
  private isCredible({ id, type, memberIds }: ConversationFacts) {
    const { userId } = this.core;
    const isPairWith = (otherId: string) => pairIdOf(userId, otherId) === id;
    if (type === 'group') return ![...memberIds, ...this.relations.table.entries().keys()].some(isPairWith);
    const otherId = memberIds.find((each) => each !== userId) ?? userId;
    return isPairWith(otherId) && memberIds.includes(userId) && memberIds.length === (otherId === userId ? 1 : 2);
  }

  private firstStateOf(facts: ConversationFacts, tx: Transaction): ConversationState {
    if (facts.type === 'group' || facts.memberIds.length === 1) return facts.state;
    const stance = this.relations.stanceTo(facts.memberIds.find((id) => id !== this.core.userId) as string, tx);
    return stance === 'open' ? 'active' : isShutOut(stance) ? 'declined' : 'request';
  }

  /** A new device lists the conversations that were there before it, each with one line that says why it is empty. */
  private async meetOlderChats(chatIds: string[]) {
    await this.ensure(chatIds, async (tx, chat) => {
      // A chat with a former friend is no request, unless they are asking again.
      const peerId = peerIdOf(chat, this.core.userId);
      if (peerId && chat.state === 'request' && !this.relations.table.get(peerId, tx)?.theyAreOpen)
        this.table.patch(tx, chat.id, { state: 'active' });
      if (chat.state !== 'declined') await this.addNotice(tx, chat.id, { notice: 'earlier-history' }, chat.createdAt);
    });
  }
}
