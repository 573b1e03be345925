import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import { pairIdOf } from '@eme/protocol/core/ids';
import {
  acceptInvitationEndpoint,
  membershipChangedEvent,
  type ConversationState,
} from '@eme/protocol/features/chat/conversations';
import { isShutOut } from '@eme/protocol/features/people/api';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import { ifEverAllowed } from '../../core/sync/restore';
import type { Relations } from '../people';
import type { Chats } from './chats';
import type { Groups } from './groups/groups';
import { isMemberOf, peerIdOf, resendQueueOf, type Chat } from './model';

/** Decides whether a conversation is a chat, a request, or declined. */
export class Requests {
  private readonly enqueueAcceptance;

  constructor(
    private readonly core: Pick<Core, 'userId' | 'store' | 'api' | 'logs' | 'outbox'>,
    private readonly chats: Chats,
    private readonly relations: Relations,
    private readonly groups: Groups,
  ) {
    this.enqueueAcceptance = core.outbox.define<{ id: string }>(
      'acceptance',
      ({ payload }) => ifEverAllowed(core.api.call(acceptInvitationEndpoint, payload)),
      { untiring: true },
    );
    relations.onChange(async (tx, { userId, stance }) => {
      const chatId = pairIdOf(core.userId, userId);
      if (stance === 'open') await this.settle(tx, chatId, 'active');
      else if (isShutOut(stance)) await this.settle(tx, chatId, 'declined');
    });
    core.logs.on(membershipChangedEvent, {
      apply: async (tx, { data: { conversationId, state, requestedBy } }) => {
        if (chats.table.get(conversationId, tx)?.type !== 'group') return;
        chats.table.patch(tx, conversationId, { requestedBy });
        await this.noteGroupState(tx, conversationId, state);
      },
    });
  }

  accept(chatId: string) {
    return attempt(async () => {
      const { api, logs, userId } = this.core;
      const peerId = this.peerIdIn(chatId);
      if (peerId) return this.relations.setStance(peerId, 'open');
      try {
        await api.call(acceptInvitationEndpoint, { id: chatId });
      } catch (error) {
        if (!isRefusal(error, 'not_found')) throw error;
        await this.closeInvitation(chatId);
        throw new Refusal('invitation_withdrawn');
      }
      await logs.catchUp([userId]);
    });
  }

  /** Declining a group is leaving it, so an admin can invite the user again. */
  decline(chatId: string) {
    return attempt(async () => {
      const peerId = this.peerIdIn(chatId);
      if (peerId) return this.relations.setStance(peerId, 'declined');
      try {
        await this.groups.make(chatId, { type: 'remove', userId: this.core.userId });
      } catch (error) {
        if (!isRefusal(error, 'not_found')) throw error;
      }
      await this.core.logs.catchUp([this.core.userId]);
      await this.closeInvitation(chatId);
    });
  }

  /** The server cannot turn a group that the user is in back into a request. If it has lost the answer, it gets it again. */
  async noteGroupState(tx: Transaction, id: string, state: ConversationState) {
    const chat = this.chats.table.get(id, tx);
    const hasAccepted = chat?.state === 'active' && isMemberOf(chat, this.core.userId);
    if (state === 'request' && hasAccepted)
      this.enqueueAcceptance(tx, { id: `acceptance/${id}`, queue: resendQueueOf(id), payload: { id } });
    else await this.settle(tx, id, state);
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

  private peerIdIn(chatId: string) {
    const chat = this.chats.table.get(chatId);
    return chat && peerIdOf(chat, this.core.userId);
  }

  private closeInvitation(chatId: string) {
    return this.core.store.transact((tx) => this.settle(tx, chatId, 'declined'));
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
    if (chat.state === 'request') await this.eraseRequest(tx, chat);
  }

  /** A chat with earlier history keeps that, and also the lines that the device wrote, since some are warnings. */
  private async eraseRequest(tx: Transaction, { id, requestFrom, seen }: Chat) {
    const { table, timelines } = this.chats;
    // What was declined unseen must not be named in a later receipt.
    table.patch(tx, id, { opened: seen });
    if (requestFrom === undefined) {
      await timelines.removeFrom(tx, id, -Infinity);
      table.patch(tx, id, { state: 'declined', lastActivityAt: null });
    } else {
      const { next } = await timelines.boundsOf(tx, id);
      for (const { position, item } of await timelines.range(tx, id, requestFrom, next))
        if (item.type !== 'notice') await timelines.replace(tx, id, position, null);
      table.patch(tx, id, { state: 'active', requestFrom: undefined });
    }
    await this.chats.summarize(tx, id);
  }
}
