import { pairIdOf } from '@eme/protocol/core/ids';
import {
  answerInvitationEndpoint,
  membershipChangedEvent,
  type ConversationState,
} from '@eme/protocol/features/chat/conversations';
import { isShutOut } from '@eme/protocol/features/people/api';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { Relations } from '../people/relations';
import type { Chats } from './chats';
import { peerIdOf, type Chat } from './model';

/** Decides whether a conversation is a chat, a request, or declined. */
export class Requests {
  constructor(
    private readonly core: Core,
    private readonly chats: Chats,
    private readonly relations: Relations,
  ) {
    relations.onChange(async (tx, { userId, stance }) => {
      const chatId = pairIdOf(core.userId, userId);
      if (stance === 'open') await this.settle(tx, chatId, 'active');
      else if (isShutOut(stance)) await this.settle(tx, chatId, 'declined');
    });
    core.logs.on(membershipChangedEvent, {
      apply: async (tx, { data: { conversationId, state, requestedBy } }) => {
        chats.table.patch(tx, conversationId, { requestedBy });
        await this.settle(tx, conversationId, state);
      },
    });
  }

  accept(chatId: string) {
    return this.answer(chatId, true);
  }

  decline(chatId: string) {
    return this.answer(chatId, false);
  }

  /** Whether something from another member may enter the chat. From a non-contact, it makes the chat a request. */
  async admits(tx: Transaction, chat: Chat, at: number): Promise<boolean> {
    const peerId = peerIdOf(chat, this.core.userId);
    if (!peerId) return chat.state !== 'declined';
    const stance = this.relations.stanceTo(peerId, tx);
    if (stance === 'open') return true;
    if (this.relations.wasContactAt(peerId, at, tx)) {
      await this.settle(tx, chat.id, 'active');
      return true;
    }
    if (isShutOut(stance)) return false;
    await this.settle(tx, chat.id, 'request');
    return true;
  }

  private answer(chatId: string, accept: boolean) {
    return attempt(async () => {
      const { api, logs, userId } = this.core;
      const chat = this.chats.table.get(chatId);
      const peerId = chat && peerIdOf(chat, userId);
      if (peerId) return this.relations.setStance(peerId, accept ? 'open' : 'declined');
      await api.call(answerInvitationEndpoint, { id: chatId, accept });
      await logs.catchUp([userId]);
    });
  }

  private async settle(tx: Transaction, chatId: string, state: ConversationState) {
    const { table, timelines } = this.chats;
    const chat = table.get(chatId, tx);
    tx.afterCommit(() => this.core.outbox.wake());
    if (!chat || chat.state === state) return;
    if (state === 'active') return table.patch(tx, chatId, { state, requestFrom: undefined });
    if (state === 'request') {
      const hasHistory = chat.state === 'active' && chat.latest;
      return table.patch(tx, chatId, {
        state,
        requestFrom: hasHistory ? (await timelines.boundsOf(tx, chatId)).next : undefined,
      });
    }
    if (chat.state !== 'request') return;

    const keepsHistory = chat.requestFrom !== undefined;
    // What was declined unseen must not be named in a later receipt.
    table.patch(tx, chatId, { opened: chat.seen });
    await timelines.removeFrom(tx, chatId, chat.requestFrom ?? -Infinity);
    table.patch(
      tx,
      chatId,
      keepsHistory ? { state: 'active', requestFrom: undefined } : { state, lastActivityAt: null },
    );
    await this.chats.summarize(tx, chatId);
  }
}
