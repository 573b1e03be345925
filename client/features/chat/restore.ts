import { chunk } from '@eme/protocol/core/collections';
import { CONVERSATIONS_PER_LOOKUP, lookUpConversationsEndpoint } from '@eme/protocol/features/chat/conversations';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';
import { ifStillAllowed } from '../../core/sync/restore';
import type { Relations } from '../people';
import type { Chats } from './chats';
import type { GroupChains } from './groups/group-chains';
import { otherMemberIds, peerIdOf, statusOf, type Chat } from './model';
import type { Outbound } from './outbound';
import type { Resealing } from './repair/resealing';
import type { Requests } from './requests';

interface Parts {
  relations: Relations;
  chats: Chats;
  chains: GroupChains;
  requests: Requests;
  outbound: Outbound;
  resealing: Resealing;
}

/** Gives a server that was restored from a backup what it has lost of this device's conversations. */
export class ChatRestore {
  private readonly enqueue;

  constructor(
    private readonly core: Pick<Core, 'userId' | 'store' | 'api' | 'logs' | 'sync' | 'outbox'>,
    private readonly parts: Parts,
  ) {
    const { chats, chains, requests } = parts;
    this.enqueue = core.outbox.define<{ chatId: string; key: string }>(
      'resend',
      ({ payload }) => this.resend(payload.chatId, payload.key),
      { untiring: true },
    );
    core.sync.onRestored(async (restoredTo) => {
      const known = chats.table.all().filter(({ onServer }) => onServer);
      for (const some of chunk(known, CONVERSATIONS_PER_LOOKUP)) {
        for (const { id, type } of some) if (type === 'group') await chains.refresh(id);
        const { items } = await core.api.call(lookUpConversationsEndpoint, { ids: some.map(({ id }) => id) });
        for (const chat of some) {
          const facts = items.find(({ id }) => id === chat.id);
          if (!facts && chat.type === 'direct') await this.createAgain(chat);
          await core.store.transact(async (tx) => {
            if (facts?.state === 'request' && chat.state === 'active')
              await requests.noteGroupState(tx, chat.id, 'request');
            await this.queueLost(tx, chat, restoredTo);
          });
        }
      }
    });
  }

  private async createAgain(chat: Chat) {
    const { chats, relations, outbound } = this.parts;
    const peerId = peerIdOf(chat, this.core.userId);
    await this.core.store.transact((tx) => chats.table.patch(tx, chat.id, { onServer: false }));
    if (!peerId || relations.stanceTo(peerId) === 'open')
      await ifStillAllowed(outbound.introduce({ ...chat, onServer: false }));
  }

  /** A group's receipts say only that someone has a message, so there all of the user's lost ones go again. */
  private async queueLost(tx: Transaction, { id: chatId, type, theirs, lastActivityAt }: Chat, since: number) {
    if ((lastActivityAt ?? 0) < since) return;
    const keys: string[] = [];
    await this.parts.chats.timelines.walkBack(tx, chatId, (item) => {
      if (item.type !== 'message') return true;
      if (
        item.at >= since &&
        item.senderId === this.core.userId &&
        (type === 'group' || statusOf(item, theirs) === 'sent')
      )
        keys.unshift(item.key);
      return item.at >= since;
    });
    for (const key of keys)
      this.enqueue(tx, { id: `resend/${key}`, queue: `resend/${chatId}`, payload: { chatId, key } });
  }

  /** It goes under its old id, so a server or a device that still has it takes it for a repeat. */
  private async resend(chatId: string, key: string) {
    const { store, logs, userId } = this.core;
    const { chats, outbound, resealing } = this.parts;
    const message = (await store.transact((tx) => chats.timelines.find(tx, chatId, key)))?.item;
    if (message?.type !== 'message' || (await logs.isOnServer(chatId, message.resentSeq ?? message.seq))) return;
    const allowedIds = () =>
      store.transact(async (tx) => {
        const chat = chats.table.get(chatId, tx) as Chat;
        const ids: string[] = [];
        for (const id of otherMemberIds(chat, userId)) if (await resealing.allows(tx, chat, message, id)) ids.push(id);
        return ids;
      });
    if ((await allowedIds()).length === 0) return;
    const resend = { firstAddressed: message.addressed, allowedIds };
    await ifStillAllowed(outbound.transmitMessage(chatId, message.id, message.received, resend));
  }
}
