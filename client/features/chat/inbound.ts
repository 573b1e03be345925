import type { Delivery } from '@eme/protocol/core/envelope/format';
import type { LogEntry } from '@eme/protocol/core/logs';
import { messageContentSchema } from '@eme/protocol/features/chat/content';
import { messageNewEvent } from '@eme/protocol/features/chat/messages';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';
import type { People } from '../people/people';
import type { Chats } from './chats';
import { messageKeyOf, type SetAside } from './model';
import type { Receipts } from './receipts';
import type { Requests } from './requests';

/** Turns the entries of conversations' logs into timeline items. One's own messages come this way too. */
export class Inbound {
  /** Messages being sent that some member's device was skipped for, by id. */
  readonly partlySkipped = new Set<string>();

  constructor(
    private readonly core: Core,
    private readonly people: People,
    private readonly chats: Chats,
    private readonly requests: Requests,
    private readonly receipts: Receipts,
  ) {
    core.logs.on(messageNewEvent, {
      prepare: (entries) => this.prepare(entries),
      apply: (tx, entry) => this.applyMessage(tx, entry),
    });
    core.logs.onUnparsed({
      prepare: (entries) => chats.ensure(entries.map(({ logId }) => logId)),
      apply: (tx, entry) => this.setAside(tx, entry, { reason: 'unknown_format' }),
    });
  }

  private async prepare(entries: LogEntry<Delivery>[]) {
    const senderIds = entries.map(({ data }) => data.header.senderId);
    await Promise.all([this.chats.ensure(entries.map(({ logId }) => logId)), this.core.pins.ensure(senderIds)]);
    await this.people.ensure(senderIds);
  }

  private async applyMessage(tx: Transaction, entry: LogEntry<Delivery>) {
    const { core, chats } = this;
    const { logId: chatId, seq, at, data: delivery } = entry;
    const { id, senderId } = delivery.header;
    const key = messageKeyOf(senderId, id);
    const isOwn = senderId === core.userId;
    const chat = chats.table.get(chatId, tx);
    if (!chat || (await chats.timelines.hasSeen(tx, chatId, key))) return;

    const opened = await core.sealer.open(delivery, { class: 'message', scope: chatId }, messageContentSchema, tx);
    const isMember = chat.memberIds.includes(senderId);
    if (!opened.ok) return this.setAside(tx, entry, { senderId, reason: opened.reason, json: opened.json });
    if (!isMember && chat.type === 'direct') return this.setAside(tx, entry, { reason: 'forged' });
    if (!isOwn && !(await this.requests.admits(tx, chat))) return;
    if (!isMember) await chats.noteMembers(tx, chatId, [...chat.memberIds, senderId]);

    const skippedSome = (isOwn && this.partlySkipped.has(id)) || undefined;
    await chats.add(tx, chatId, { type: 'message', key, id, senderId, seq, at, content: opened.content, skippedSome });
    if (!chat.onServer) chats.table.patch(tx, chatId, { onServer: true });
    if (isOwn) core.outbox.items.remove(tx, id);
    else this.receipts.noteArrival(tx, chatId, seq);
  }

  /** Under a key of its own: a forgery must not be able to take the place of the real message. */
  private async setAside(
    tx: Transaction,
    { logId, at }: LogEntry,
    why: Pick<SetAside, 'senderId' | 'reason' | 'json'>,
  ) {
    const chat = this.chats.table.get(logId, tx);
    if (!chat || !(await this.requests.admits(tx, chat))) return;
    await this.chats.add(tx, logId, { ...why, type: 'set-aside', key: this.chats.newId(), at });
  }
}
