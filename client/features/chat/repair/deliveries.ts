import { Refusal } from '@eme/protocol/core/errors';
import { joinReceipts, listMemberReceiptsEndpoint, type SentStatus } from '@eme/protocol/features/chat/receipts';
import type { Core } from '../../../core/core';
import { attempt } from '../../../core/result';
import type { Chats } from '../chats';
import { otherMemberIds, peerIdOf, statusOf, type ChatMessage } from '../model';
import type { Outbound } from '../outbound';
import type { Readers } from '../readers';

/**
 * `not-delivered`: it was not written to this person as they are now, so nothing will deliver it.
 * `waiting`: their app has to be updated before it can be sealed to them.
 */
export type DeliveryStatus = SentStatus | 'not-delivered' | 'waiting';

/** Tells the sender what has become of a message, and lets them send one again that cannot arrive by itself. */
export class Deliveries {
  private readonly sendingAgain = new Set<string>();

  constructor(
    private readonly core: Pick<Core, 'userId' | 'store' | 'api' | 'deviceLists'>,
    private readonly chats: Chats,
    private readonly readers: Readers,
    private readonly outbound: Outbound,
  ) {}

  /** Changes whenever `isNotDelivered` may give something else, beside the chat's own row. */
  get listRows() {
    return this.core.deviceLists.table.rows;
  }

  /** In a direct chat: nobody opened it, and the other person has started over since. */
  isNotDelivered(chatId: string, message: ChatMessage) {
    const { userId, deviceLists } = this.core;
    const chat = this.chats.table.get(chatId);
    const peerId = chat && peerIdOf(chat, userId);
    const identity = peerId && deviceLists.identityOf(peerId);
    if (!identity || message.senderId !== userId || (message.addressed ?? identity) === identity) return false;
    return statusOf(message, chat.theirs) === 'sent';
  }

  /** The members of a group whose apps cannot be sealed to yet. What is sent reaches them once they have updated. */
  waitingIdsIn(chatId: string) {
    const { deviceLists } = this.core;
    const memberIds = this.chats.table.get(chatId)?.memberIds ?? [];
    return memberIds.filter((userId) => deviceLists.table.get(userId) && !deviceLists.identityOf(userId));
  }

  /** How one of the user's messages stands with each other member. It needs the server. */
  listFor(chatId: string, message: ChatMessage) {
    return attempt(async () => {
      const { api, store, userId: ownId } = this.core;
      const { items } = await api.call(listMemberReceiptsEndpoint, { id: chatId });
      const receipts = new Map(items.map(({ userId, receipt }) => [userId, receipt]));
      const waitingIds = this.waitingIdsIn(chatId);
      return store.transact(async (tx) => {
        const chat = this.chats.table.get(chatId, tx);
        if (!chat) throw new Refusal('not_found');
        const listed: { userId: string; status: DeliveryStatus }[] = [];
        for (const userId of otherMemberIds(chat, ownId)) {
          let status: DeliveryStatus = statusOf(message, receipts.get(userId) ?? joinReceipts([]));
          if (status === 'sent' && waitingIds.includes(userId)) status = 'waiting';
          else if (
            status === 'sent' &&
            message.addressed &&
            !(await this.readers.wasAddressed(tx, chat, message.addressed, userId))
          )
            status = 'not-delivered';
          listed.push({ userId, status });
        }
        return listed;
      });
    });
  }

  /** Queues it as a new message, which takes the old one's place. */
  sendAgain(chatId: string, { key }: ChatMessage) {
    return attempt(async () => {
      const { chats, outbound } = this;
      if (this.sendingAgain.has(key)) return;
      this.sendingAgain.add(key);
      try {
        const message = await outbound.itemOf(chatId, key);
        if (message?.type !== 'message' || !this.isNotDelivered(chatId, message)) return;
        outbound.checkWritable(chatId);
        const kind = chats.kinds.of(message.content);
        await kind.sendCopy?.(chatId, message.content);
        await this.core.store.transact(async (tx) => {
          if (!kind.sendCopy) outbound.queue(tx, chatId, chats.kinds.check(message.received));
          const found = await chats.timelines.find(tx, chatId, key);
          if (found) await chats.replace(tx, chatId, found, null);
        });
      } finally {
        this.sendingAgain.delete(key);
      }
    });
  }
}
