import { chunk } from '@eme/protocol/core/collections';
import {
  answerInvitationEndpoint,
  changeGroupEndpoint,
  CONVERSATIONS_PER_LOOKUP,
  lookUpConversationsEndpoint,
  type ConversationFacts,
} from '@eme/protocol/features/chat/conversations';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';
import { ifStillAllowed } from '../../core/sync/restore';
import type { Relations } from '../people/relations';
import type { Chats } from './chats';
import { isMemberOf, peerIdOf, type Chat, type ChatNotice } from './model';
import type { Outbound } from './outbound';

/** What was written before one of these was not written for everyone who could read it now. */
const WIDENING_NOTICES: ChatNotice['notice'][] = ['joined', 'added', 'device-added'];

/** Gives a server that was restored from a backup what it has lost of this device's conversations. */
export class ChatRestore {
  private readonly enqueue;

  constructor(
    private readonly core: Core,
    private readonly relations: Relations,
    private readonly chats: Chats,
    private readonly outbound: Outbound,
  ) {
    this.enqueue = core.outbox.define<{ chatId: string; key: string }>(
      'resend',
      ({ payload }) => this.resend(payload.chatId, payload.key),
      { untiring: true },
    );
    core.sync.onRestored(async (restoredTo) => {
      const known = chats.table.all().filter(({ onServer }) => onServer);
      for (const some of chunk(known, CONVERSATIONS_PER_LOOKUP)) {
        const { items } = await core.api.call(lookUpConversationsEndpoint, { ids: some.map(({ id }) => id) });
        for (const chat of some) {
          const facts = items.find(({ id }) => id === chat.id);
          if (!facts) await this.createAgain(chat);
          else if (chat.type === 'group') await this.mendGroup(chat, facts);
          await core.store.transact((tx) => this.queueUndelivered(tx, chat, restoredTo));
        }
      }
    });
  }

  /** A group's id comes from its seed, so only the device that started it can bring it back. */
  private async createAgain(chat: Chat) {
    const { store, userId } = this.core;
    const peerId = peerIdOf(chat, userId);
    const isOurs = peerId ? this.relations.stanceTo(peerId) === 'open' : chat.seed && isMemberOf(chat, userId);
    if (peerId || isOurs) await store.transact((tx) => this.chats.table.patch(tx, chat.id, { onServer: false }));
    if (isOurs) await ifStillAllowed(this.outbound.introduce({ ...chat, onServer: false }));
  }

  /** Removals are made again, but additions are not: this device may have missed a later removal. */
  private async mendGroup(chat: Chat, facts: ConversationFacts) {
    const { api, logs, store, userId } = this.core;
    const { id } = chat;
    if (facts.memberIds.length === 0) return;
    if (facts.state === 'request' && chat.state !== 'request')
      await ifStillAllowed(api.call(answerInvitationEndpoint, { id, accept: chat.state === 'active' }));
    const returned = facts.memberIds.filter((memberId) => !isMemberOf(chat, memberId));
    const removable = returned.includes(userId) ? [userId] : facts.adminIds.includes(userId) ? returned : [];
    for (const memberId of removable)
      await ifStillAllowed(api.call(changeGroupEndpoint, { id, change: { type: 'remove', userId: memberId } }));
    if (removable.length > 0) return logs.catchUp([id]);
    await store.transact(async (tx) => {
      if ((this.chats.table.get(id, tx)?.asOf ?? 0) > facts.asOf) return;
      this.chats.table.patch(tx, id, { title: facts.title, adminIds: facts.adminIds });
      await this.chats.noteMembers(tx, id, facts.memberIds);
    });
  }

  private async queueUndelivered(tx: Transaction, { id: chatId, theirs, lastActivityAt }: Chat, since: number) {
    if ((lastActivityAt ?? 0) < since) return;
    const keys: string[] = [];
    await this.chats.timelines.walkBack(tx, chatId, (item) => {
      if (item.type !== 'message') return item.type !== 'notice' || !WIDENING_NOTICES.includes(item.notice);
      const isUndelivered = item.seq > theirs.delivered && item.at >= since;
      if (isUndelivered && item.senderId === this.core.userId) keys.unshift(item.key);
      return isUndelivered;
    });
    for (const key of keys)
      this.enqueue(tx, { id: `resend/${key}`, queue: `resend/${chatId}`, payload: { chatId, key } });
  }

  /** Under its old id, so a server or a device that still has it takes it for a repeat. */
  private async resend(chatId: string, key: string) {
    const found = await this.core.store.transact((tx) => this.chats.timelines.find(tx, chatId, key));
    if (found?.item.type === 'message')
      await ifStillAllowed(this.outbound.transmitMessage(chatId, found.item.id, found.item.received));
  }
}
