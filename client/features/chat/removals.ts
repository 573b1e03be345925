import { chunk } from '@eme/protocol/core/collections';
import { KEYS_PER_REQUEST } from '@eme/protocol/features/chat/repair';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import type { RepairChannel } from './repair/repair-channel';

/**
 * "Delete for me". The user's other devices are told directly: the archive would tell them
 * only later, and never of a disappearing message.
 */
export class Removals {
  private readonly enqueue;

  constructor(
    core: Pick<Core, 'userId' | 'outbox' | 'deviceLists'>,
    private readonly chats: Chats,
    channel: RepairChannel,
  ) {
    const { userId, outbox, deviceLists } = core;
    this.enqueue = outbox.define<{ chatId: string; keys: string[] }>(
      'removal',
      async ({ payload: { chatId, keys } }) => {
        await deviceLists.refresh([userId]);
        await channel.send(chatId, { userId, identity: deviceLists.identityOf(userId) }, { type: 'removal', keys });
      },
      { untiring: true },
    );
    channel.onRemoval = (tx, chat, from, { keys }) =>
      from.userId === userId ? this.removeHere(tx, chat.id, keys) : undefined;
  }

  async remove(tx: Transaction, chatId: string, allKeys: string[]) {
    await this.removeHere(tx, chatId, allKeys);
    for (const keys of chunk(allKeys, KEYS_PER_REQUEST))
      this.enqueue(tx, { id: this.chats.newId(), queue: `removal/${chatId}`, payload: { chatId, keys } });
  }

  /** A message that has not reached this device yet is kept from coming. */
  private async removeHere(tx: Transaction, chatId: string, keys: string[]) {
    const { chats } = this;
    for (const key of keys) {
      const found = await chats.timelines.find(tx, chatId, key);
      if (found) await chats.replace(tx, chatId, found, null);
      else await chats.timelines.markSeen(tx, chatId, key);
    }
  }
}
