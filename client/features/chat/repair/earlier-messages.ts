import { chunk } from '@eme/protocol/core/collections';
import { messageKeyOf } from '@eme/protocol/features/chat/content';
import {
  EARLIER_MESSAGES_PER_PAGE,
  listEarlierMessagesEndpoint,
  type EarlierMessage,
} from '@eme/protocol/features/chat/repair';
import type { Core } from '../../../core/core';
import type { Chats } from '../chats';

/** A server cannot keep a device busy for ever with one conversation. */
const MAX_PAGES = 50;

/** Finds what the account was sent after the newest message that this device holds, and before the device was added. */
export async function* findEarlierMessages({ api, store }: Pick<Core, 'api' | 'store'>, chats: Chats) {
  async function list(conversations: { id: string; before?: number }[], limit: number) {
    const { items } = await api.call(listEarlierMessagesEndpoint, { conversations, limit });
    return store.transact(async (tx) => {
      const pages = [];
      for (const { id, messages } of items) {
        const missing: EarlierMessage[] = [];
        for (const message of messages)
          if (!(await chats.timelines.hasSeen(tx, id, messageKeyOf(message.senderId, message.id))))
            missing.push(message);
        pages.push({ chatId: id, missing, hasMore: missing.length === limit });
      }
      return pages;
    });
  }

  const conversations = chats.table
    .all()
    .flatMap(({ id, onServer, state }) => (onServer && state !== 'declined' ? { id } : []));
  // Most conversations lack nothing, and their last message shows that.
  for (const some of chunk(conversations, EARLIER_MESSAGES_PER_PAGE)) {
    for (const { chatId, hasMore } of await list(some, 1)) {
      const found: EarlierMessage[] = [];
      for (let pages = 0, more = hasMore; more && pages < MAX_PAGES; pages++) {
        const [page] = await list([{ id: chatId, before: found.at(-1)?.seq }], EARLIER_MESSAGES_PER_PAGE);
        found.push(...(page?.missing ?? []));
        more = page?.hasMore ?? false;
      }
      if (found.length > 0) yield { chatId, messages: found };
    }
  }
}
