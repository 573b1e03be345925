import { toUtf8 } from '@eme/protocol/core/bytes';
import { groupBy } from '@eme/protocol/core/collections';
import { Refusal } from '@eme/protocol/core/errors';
import { MAX_REPAIR_BYTES } from '@eme/protocol/features/chat/repair';
import type { Core } from '../../../core/core';
import { headsToPass } from '../../../core/keys/passed-heads';
import type { Transaction } from '../../../core/store/transaction';
import type { Chats } from '../chats';
import type { GroupStore } from '../groups/group-store';
import { storedFormOf } from '../model';
import type { Readers } from '../readers';
import type { MarkIndex } from './mark-index';
import type { Repair } from './repair';
import {
  sendersPartOf,
  type Correspondent,
  type RepairAnswer,
  type RepairChannel,
  type RepairRequest,
} from './repair-channel';
import type { Resealing } from './resealing';

type Asked = RepairRequest & { chatId: string; from: Correspondent };

const EMPTY: RepairAnswer = { type: 'answer', messages: [], marks: [], deletedKeys: [] };

/** An answer ends with the first deadline in it, so what lasts travels apart from what disappears. */
function inBatches<Item extends { expiresAt?: number }>(items: Item[]) {
  const batches: Item[][] = [];
  for (const alike of groupBy(items, ({ expiresAt }) => expiresAt === undefined).values()) {
    let room = 0;
    for (const item of alike) {
      const bytes = toUtf8(JSON.stringify(item)).length;
      if (bytes > room) {
        batches.push([]);
        room = MAX_REPAIR_BYTES;
      }
      batches.at(-1)?.push(item);
      room -= bytes;
    }
  }
  return batches;
}

/** Seals again what another device asks for, if it may have it. */
export class RepairAnswers {
  constructor(
    private readonly core: Pick<Core, 'userId' | 'deviceId' | 'store' | 'logs' | 'outbox' | 'deviceLists'>,
    private readonly chats: Chats,
    private readonly groups: GroupStore,
    private readonly readers: Readers,
    private readonly resealing: Resealing,
    private readonly channel: RepairChannel,
    private readonly marks: MarkIndex,
    private readonly repair: Pick<Repair, 'isHistoryArriving'>,
  ) {
    const enqueue = core.outbox.define<Asked>('repair-answer', ({ payload }) => this.answer(payload), {
      untiring: true,
    });
    channel.onRequest = (tx, chatId, from, request) =>
      enqueue(tx, { id: chats.newId(), queue: `repair/${from.userId}`, payload: { ...request, chatId, from } });
  }

  private async answer(asked: Asked) {
    const { chatId, from } = asked;
    // What is asked for may be in the part of the archive that this device has not read yet.
    if (this.repair.isHistoryArriving()) throw new Refusal('archive_not_here');
    if (!this.chats.table.get(chatId)) return;
    await this.readers.ensure([chatId]);
    // The log may hold the asker's removal, or the deletion of what they ask for.
    await Promise.all([this.core.logs.catchUp([chatId]), this.core.deviceLists.refresh([from.userId])]);
    const { messages, marks, deletedKeys, profile } = await this.core.store.transact((tx) => this.gather(tx, asked));
    const send = (part: Partial<RepairAnswer>) => this.channel.send(chatId, from, { ...EMPTY, ...part });
    if (profile || deletedKeys.length > 0) await send({ deletedKeys, profile });
    for (const batch of inBatches(messages)) {
      const senderIds = from.userId === this.core.userId ? batch.map(({ senderId }) => senderId) : [];
      await send({ messages: batch, heads: headsToPass(this.core, senderIds) });
    }
    for (const batch of inBatches(marks)) await send({ marks: batch });
  }

  private async gather(tx: Transaction, { chatId, from, keys, markSeqs, wantsProfile }: Asked): Promise<RepairAnswer> {
    const { userId } = this.core;
    const chat = this.chats.table.get(chatId, tx);
    const isOwn = from.userId === userId;
    // What follows judges the asker as they are now, so that must be who asked.
    if (!chat || !this.channel.isReader(chatId, from)) return EMPTY;
    const messages = [];
    const deletedKeys = [];
    for (const key of keys) {
      const item = (await this.chats.timelines.find(tx, chatId, key))?.item;
      if (item?.type === 'deleted' && (isOwn || item.senderId === userId)) deletedKeys.push(key);
      if (item?.type === 'message' && (await this.resealing.allows(tx, chat, item, from.userId)))
        messages.push(isOwn ? storedFormOf(item) : sendersPartOf(storedFormOf(item)));
    }
    const marks = [];
    for (const seq of markSeqs) {
      const found = await this.marks.find(tx, chatId, seq);
      if (found && (await this.resealing.allowsMark(tx, chat, found.mark, found.message, from.userId)))
        marks.push({ key: found.message.key, mark: found.mark, expiresAt: found.message.expiresAt });
    }
    const profile = wantsProfile ? this.groups.profileOf(chatId, tx) : undefined;
    return { type: 'answer', messages, marks, deletedKeys, profile };
  }
}
