import { Signal } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { findLinks } from '../../core/links';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { ChatFeature, ChatMessage, TimelineItem } from '../chat';
import { picturesOf } from './content';
import { MessageList, type ListRange } from './message-list';

export const webLinksOf = (text: string) => findLinks(text).filter(({ href }) => /^http/i.test(href));

const BELONGS_IN = {
  pictures: ({ content }: ChatMessage) => picturesOf(content).length > 0,
  files: ({ content }: ChatMessage) => content.kind === 'file',
  links: ({ content }: ChatMessage) => webLinksOf(content.text).length > 0,
};
export type SharedList = keyof typeof BELONGS_IN;
export const SHARED_LISTS = Object.keys(BELONGS_IN) as SharedList[];

/** Each step is one turn at the store, so an arriving message waits for one at most. */
const ITEMS_PER_STEP = 1000;

const messageIn = (item: TimelineItem | null) => (item?.type === 'message' ? item : undefined);

/** Follows the timelines, to keep each message's files on the device, and to list each chat's pictures, files and links. */
export class SharedItems {
  /** After a commit that changed one of a chat's lists. */
  readonly changed = new Signal<[chatId: string]>();
  private readonly isHistoryIndexed;

  constructor(
    private readonly core: Pick<Core, 'encryptedFiles' | 'lifetime' | 'store'>,
    private readonly chat: ChatFeature,
  ) {
    this.isHistoryIndexed = core.store.value('shared-items-indexed', false);
    chat.chats.timelines.onWrite((tx, chatId, before, after) =>
      this.follow(tx, chatId, messageIn(before), messageIn(after)),
    );
    core.lifetime.onStart(() => this.indexHistory());
  }

  /** The messages that are nearest to the range's start come first. */
  read(chatId: string, list: SharedList, range: ListRange) {
    return attempt(() =>
      this.core.store.transact(async (tx) => {
        const messages: ChatMessage[] = [];
        for (const { key } of await new MessageList(tx, `${list}/${chatId}`).read(range)) {
          const found = await this.chat.chats.timelines.find(tx, chatId, key);
          if (found?.item.type === 'message') messages.push(found.item);
        }
        return messages;
      }),
    );
  }

  private async follow(tx: Transaction, chatId: string, before?: ChatMessage, after?: ChatMessage) {
    const { encryptedFiles } = this.core;
    const filesIn = (message?: ChatMessage) => (message ? this.chat.kinds.filesOf(message.content) : []);
    // A file that both name is held again before the commit, which is when one with no holder is removed.
    for (const file of filesIn(before)) await encryptedFiles.release(tx, `${chatId}/${before?.key}`, file);
    for (const file of filesIn(after)) await encryptedFiles.hold(tx, `${chatId}/${after?.key}`, file);

    for (const name of SHARED_LISTS) {
      const [was, is] = [before, after].map((message) => (message && BELONGS_IN[name](message) ? message : undefined));
      if (!was && !is) continue;
      const list = new MessageList(tx, `${name}/${chatId}`);
      if (was) await list.remove(was);
      if (is) await list.add(is);
      tx.afterCommit(() => this.changed.emit(chatId));
    }
  }

  /** Version 0.1.0 kept none of this, so the messages that it stored are read once. */
  private async indexHistory() {
    const { store, lifetime } = this.core;
    const { table, timelines } = this.chat.chats;
    if (this.isHistoryIndexed.get()) return;
    for (const { id: chatId } of table.all()) {
      let reached: { position: number; key?: string } | undefined = { position: Infinity };
      while (reached && !lifetime.ended) {
        const { position, key }: { position: number; key?: string } = reached;
        reached = await store.transact(async (tx) => {
          const { first, next } = await timelines.boundsOf(tx, chatId);
          // History that is merged in between two steps can move the place that was reached.
          const moved = key === undefined ? undefined : await timelines.find(tx, chatId, key);
          const to = Math.min(next, moved?.position ?? position);
          const from = Math.max(first, to - ITEMS_PER_STEP);
          const items = await timelines.range(tx, chatId, from, to);
          for (const { item } of items) await this.follow(tx, chatId, undefined, messageIn(item));
          return from > first
            ? { position: from, key: items[0]?.position === from ? items[0].item.key : undefined }
            : undefined;
        });
      }
    }
    if (!lifetime.ended) await store.transact((tx) => this.isHistoryIndexed.set(tx, true));
  }
}
