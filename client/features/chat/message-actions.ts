import { isRefusal, parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { messageKeyOf, reactionContentSchema, type ReactionContent } from '@eme/protocol/features/chat/content';
import { canDeleteForEveryone, deletionStatementOf } from '@eme/protocol/features/chat/messages';
import type { Core } from '../../core/core';
import type { OutboxItem } from '../../core/outbox';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import type { ChatMessage } from './model';
import type { Outbound } from './outbound';
import type { Removals } from './removals';

export type OutgoingReaction = ReactionContent & { chatId: string };

interface OutgoingDeletion {
  chatId: string;
  target: string;
}

// Each has a queue of its own, so neither waits behind the chat's messages.
export const reactionQueueOf = (key: string) => `reaction/${key}`;
export const deletionQueueOf = (key: string) => `deletion/${key}`;

/** What can be done to a message that exists: reacting to it, and deleting it. */
export class MessageActions {
  private readonly enqueueReaction;
  private readonly enqueueDeletion;

  constructor(
    private readonly core: Pick<Core, 'userId' | 'keys' | 'clock' | 'store' | 'logs' | 'outbox'>,
    private readonly chats: Chats,
    private readonly outbound: Outbound,
    private readonly removals: Removals,
  ) {
    const untiring = { untiring: true };
    this.enqueueReaction = core.outbox.define<OutgoingReaction>(
      'reaction',
      ({ id, payload: { chatId, ...content } }) =>
        outbound.transmitAbout(content.key, { class: 'reaction', scope: chatId, id }, content),
      untiring,
    );
    this.enqueueDeletion = core.outbox.define<OutgoingDeletion>(
      'deletion',
      (item) => this.sendDeletion(item),
      untiring,
    );
  }

  /** Null takes the reaction back. */
  react(chatId: string, key: string, emoji: string | null) {
    return attempt(async () => {
      const payload = { ...parseOrRefuse(reactionContentSchema, { key, emoji }), chatId };
      this.outbound.checkWritable(chatId);
      await this.core.store.transact((tx) => {
        this.core.outbox.clear(tx, reactionQueueOf(key));
        this.enqueueReaction(tx, { id: this.chats.newId(), queue: reactionQueueOf(key), payload });
      });
    });
  }

  canDeleteForEveryone({ senderId, at }: ChatMessage) {
    return senderId === this.core.userId && canDeleteForEveryone(at, this.core.clock.now());
  }

  /** If one of them is too old, none is deleted. */
  deleteForEveryone(chatId: string, ...messages: ChatMessage[]) {
    return attempt(async () => {
      if (!messages.every((message) => this.canDeleteForEveryone(message))) throw new Refusal('delete_window');
      await this.core.store.transact((tx) => messages.forEach(({ id }) => this.queueDeletion(tx, chatId, id)));
    });
  }

  /** Also for a message that is still in the outbox. It may have reached the server already, so a deletion always follows it. */
  takeBack(chatId: string, target: string) {
    return attempt(() => this.core.store.transact((tx) => this.queueDeletion(tx, chatId, target)));
  }

  deleteForMe(chatId: string, ...keys: string[]) {
    return attempt(() => this.core.store.transact((tx) => this.removals.remove(tx, chatId, keys)));
  }

  private queueDeletion(tx: Transaction, chatId: string, target: string) {
    const { outbox, userId } = this.core;
    const isUpload = outbox.items.get(target, tx)?.kind === 'upload';
    outbox.remove(tx, target);
    if (isUpload) return;
    const queue = deletionQueueOf(messageKeyOf(userId, target));
    this.enqueueDeletion(tx, { id: this.chats.newId(), queue, payload: { chatId, target } });
  }

  private async sendDeletion({ id, payload: { chatId, target } }: OutboxItem<OutgoingDeletion>) {
    const { store, logs, keys, userId } = this.core;
    await this.outbound.inFlight.get(target)?.catch(() => undefined);
    const key = messageKeyOf(userId, target);
    const { expiresAt, seq: firstSeq } = (await this.outbound.itemOf(chatId, key)) ?? {};
    try {
      const signature = keys.sign(deletionStatementOf(chatId, userId, target));
      await this.outbound.transmit(
        { class: 'deletion', scope: chatId, id, target, expiresAt, firstSeq },
        {},
        signature,
      );
    } catch (error) {
      if (!isRefusal(error, 'not_found', 'forbidden', 'delete_window')) throw error;
      await logs.catchUp([chatId]);
    }
    // It is gone now, or never got there; or else it stays, and the user must not think otherwise.
    await store.transact(async (tx) => {
      const found = await this.chats.timelines.find(tx, chatId, key);
      if (found?.item.type === 'message') await this.chats.addNotice(tx, chatId, { notice: 'not-deleted' });
    });
  }
}
