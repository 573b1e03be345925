import { chunk } from '@eme/protocol/core/collections';
import { editContentSchema } from '@eme/protocol/features/chat/content';
import { CONVERSATIONS_PER_LOOKUP, lookUpConversationsEndpoint } from '@eme/protocol/features/chat/conversations';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';
import { ifEverAllowed, ifStillAllowed } from '../../core/sync/restore';
import type { Relations } from '../people';
import { firstSeqOf } from './change-order';
import type { Chats } from './chats';
import type { GroupChains } from './groups/group-chains';
import { contentFor, marksOn } from './marks';
import type { MessageActions } from './message-actions';
import { peerIdOf, resendIdOf, resendQueueOf, statusOf, type Chat } from './model';
import type { Outbound } from './outbound';
import { OwnChanges } from './own-changes';
import type { Readers } from './readers';
import type { Resealing } from './repair/resealing';
import type { Requests } from './requests';

interface Parts {
  relations: Relations;
  chats: Chats;
  chains: GroupChains;
  requests: Requests;
  readers: Readers;
  outbound: Outbound;
  resealing: Resealing;
  actions: MessageActions;
}

/** Gives a server that was restored from a backup what it has lost of this device's conversations. */
export class ChatRestore {
  private readonly enqueue;

  constructor(
    private readonly core: Pick<Core, 'userId' | 'clock' | 'store' | 'api' | 'logs' | 'sync' | 'outbox'>,
    private readonly parts: Parts,
  ) {
    const { chats, chains, requests } = parts;
    this.enqueue = core.outbox.define<{ chatId: string; key: string }>(
      'resend',
      ({ payload }) => this.resend(payload.chatId, payload.key),
      { untiring: true },
    );
    const ownChanges = new OwnChanges(core, chats.timelines);
    const enqueueChanges = core.outbox.define<{ chatId: string; key: string; since: number }>(
      'resend-changes',
      ({ payload }) => this.resendChanges(payload.chatId, payload.key, payload.since),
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
      await core.store.transact(async (tx) => {
        for (const { chatId, key } of await ownChanges.since(tx, restoredTo)) {
          const id = `resend-changes/${key}`;
          const waiting = core.outbox.items.get(id, tx)?.payload as { since: number } | undefined;
          const since = Math.min(restoredTo, waiting?.since ?? Infinity);
          enqueueChanges(tx, { id, queue: resendQueueOf(chatId), payload: { chatId, key, since } });
        }
      });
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
      this.enqueue(tx, { id: resendIdOf(key), queue: resendQueueOf(chatId), payload: { chatId, key } });
  }

  /** It goes under its old id, so a server or a device that still has it takes it for a repeat. */
  private async resend(chatId: string, key: string) {
    const { outbound, resealing } = this.parts;
    const message = await outbound.itemOf(chatId, key);
    if (message?.type !== 'message' || (await this.core.logs.isOnServer(chatId, message.resentSeq ?? message.seq)))
      return;
    const resend = await this.resendTo(chatId, message.addressed, (tx, chat, id) =>
      resealing.allows(tx, chat, message, id),
    );
    if (resend) await ifEverAllowed(outbound.transmitMessage(chatId, message.id, message.received, resend));
  }

  /** Sends the user's last word on a message as new entries. The server refuses an edit or a deletion that comes too late. */
  private async resendChanges(chatId: string, key: string, since: number) {
    const { logs, userId } = this.core;
    const { chats, outbound, resealing, actions } = this.parts;
    const message = await outbound.itemOf(chatId, key);
    const [target = '', senderId] = key.split(':');
    if (message?.type === 'deleted' && senderId === userId) await actions.takeBack(chatId, target);
    if (message?.type !== 'message') return;
    const { editSeq = 0, firstEditSeq = editSeq, editedAt = 0, expiresAt } = message;
    const isLost = async (seq: number, at: number) => at >= since && !(await logs.isOnServer(chatId, seq));
    const headerFrom = (firstSeq: number) => ({ scope: chatId, id: chats.newId(), expiresAt, firstSeq });

    const edit = senderId === userId && editContentSchema.safeParse(message.received).data;
    if (edit && editSeq > 0 && (await isLost(editSeq, editedAt))) {
      const resend = await this.resendTo(chatId, message.addressed, (tx, chat, id) =>
        resealing.allows(tx, chat, message, id),
      );
      const header = { ...headerFrom(firstEditSeq), class: 'edit', target } as const;
      if (resend) await ifEverAllowed(outbound.transmit(header, edit, undefined, resend));
    }
    for (const mark of marksOn(message)) {
      if (!mark.sent || !(await isLost(mark.seq, mark.sent.at))) continue;
      const resend = await this.resendTo(chatId, mark.sent.addressed, (tx, chat, id) =>
        resealing.allowsMark(tx, chat, mark, message, id),
      );
      const header = { ...headerFrom(firstSeqOf(mark)), class: mark.type };
      if (resend) await ifEverAllowed(outbound.transmit(header, contentFor(key, mark), undefined, resend));
    }
  }

  /** Undefined if nobody else may have it again. */
  private async resendTo(
    chatId: string,
    firstAddressed: string | undefined,
    allows: (tx: Transaction, chat: Chat, readerId: string) => Promise<boolean>,
  ) {
    const allowedIds = () => this.parts.readers.othersWhere(chatId, allows);
    return (await allowedIds()).length > 0 ? { firstAddressed, allowedIds } : undefined;
  }
}
