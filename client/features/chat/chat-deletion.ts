import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import type { Drafts } from './drafts';
import { archivedChatKeyOf, deletedChatKeyOf, markedUnreadKeyOf, pinnedChatKeyOf } from './list-settings';
import { isLiveGroup, type Chat } from './model';

/** "Delete chat". It is recorded in the private settings, and each of the user's devices carries it out. */
export class ChatDeletion {
  constructor(
    private readonly core: Pick<Core, 'userId' | 'clock' | 'lifetime' | 'store' | 'settings' | 'outbox' | 'sync'>,
    private readonly chats: Chats,
    private readonly drafts: Drafts,
  ) {
    const catchUp = coalesce(() => this.catchUp());
    const soon = () => core.lifetime.background(catchUp());
    core.settings.values.subscribe(() => this.due().length > 0 && soon());
    // A new device has its settings before it has met the chats that they name.
    core.sync.finished.listen(() => this.due().length > 0 && soon());
  }

  /** Erases the messages, the draft and what is unsent. The chat leaves the list until its next message. */
  delete(chatId: string) {
    const { store, settings, outbox, clock } = this.core;
    return attempt(() => {
      this.drafts.forgetUnsaved(chatId);
      return store.transact(async (tx) => {
        const chat = this.chats.table.get(chatId, tx);
        if (!chat) return;
        const deletion = { at: clock.now(), seq: settings.get(deletedChatKeyOf(chatId), tx)?.seq ?? 0 };
        await this.chats.timelines.walkBack(tx, chatId, ({ at, seq }) => {
          deletion.at = Math.max(deletion.at, at);
          deletion.seq = Math.max(deletion.seq, seq ?? 0);
          return seq === undefined;
        });
        settings.edit(tx, deletedChatKeyOf(chatId), deletion);
        for (const key of [pinnedChatKeyOf(chatId), archivedChatKeyOf(chatId), markedUnreadKeyOf(chatId)])
          if (settings.get<unknown>(key, tx)) settings.edit<unknown>(tx, key, null);
        for (const { id } of this.chats.unsentIn(chatId, tx)) outbox.remove(tx, id);
        this.drafts.table.remove(tx, chatId);
        await this.carryOut(tx, chat);
      });
    });
  }

  private due(tx?: Transaction) {
    const { settings } = this.core;
    return settings.idsOf(deletedChatKeyOf, tx).flatMap((chatId) => {
      const chat = this.chats.table.get(chatId, tx);
      return chat && chat.deletedAt !== settings.get(deletedChatKeyOf(chatId), tx)?.at ? chat : [];
    });
  }

  private catchUp() {
    return this.core.store.transact(async (tx) => {
      for (const chat of this.due(tx)) await this.carryOut(tx, chat);
    });
  }

  private async carryOut(tx: Transaction, chat: Chat) {
    const { chats, core } = this;
    const { id } = chat;
    const { first, next } = await chats.timelines.boundsOf(tx, id);
    const items = await chats.timelines.range(tx, id, first, next);
    const gone = items.filter(({ item }) => chats.wasDeleted(tx, id, item));
    if (gone.length === items.length) await chats.timelines.removeFrom(tx, id, -Infinity);
    else for (const { position } of gone) await chats.timelines.replace(tx, id, position, null);
    await chats.summarize(tx, id);

    // The list is the only way to a group, so one that the user is still in stays there, empty.
    const staysListed =
      isLiveGroup(chat, core.userId) ||
      items.some(({ item }) => item.type !== 'notice' && !chats.wasDeleted(tx, id, item)) ||
      chats.unsentIn(id, tx).length > 0 ||
      this.drafts.table.get(id, tx) !== undefined;
    const deletedAt = core.settings.get(deletedChatKeyOf(id), tx)?.at;
    chats.table.patch(tx, id, { deletedAt, lastActivityAt: staysListed ? chat.lastActivityAt : null });
  }
}
