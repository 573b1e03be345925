import { createStore } from 'zustand/vanilla';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import type { TimelineItem } from './model';
import { ITEMS_PER_PAGE } from './timelines';

export interface WindowState {
  /** Oldest first. An item keeps its identity until it changes. */
  items: TimelineItem[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** Counts the times that the window has moved to another place; 0 until it has loaded. */
  moves: number;
  /** The item that it last moved to, unless that was the end. */
  anchorKey?: string;
  /** The first message that was unread when the chat was opened. */
  firstUnreadKey?: string;
}

/** The part of a conversation that is on screen, which grows a page at a time and can move anywhere in it. */
export class TimelineWindow {
  readonly state = createStore<WindowState>(() => ({ items: [], hasOlder: false, hasNewer: false, moves: 0 }));
  private readonly held = new Map<number, TimelineItem>();
  private from = Infinity;
  /** Infinity once it reaches the newest item, so that arrivals fall inside it. */
  private to = Infinity;

  constructor(
    private readonly core: Pick<Core, 'store' | 'userId'>,
    private readonly chats: Chats,
    private readonly chatId: string,
  ) {}

  /** Keeps the window up to date. Gives the way to stop. */
  follow() {
    return this.chats.timelines.changed.listen((chatId, changes) => {
      if (chatId !== this.chatId) return;
      let { hasOlder } = this.state.getState();
      for (const [position, item] of changes) {
        if (item && position >= this.from && position < this.to) this.held.set(position, item);
        else this.held.delete(position);
        hasOlder ||= position < this.from && item !== null;
      }
      this.publish({ hasOlder });
    });
  }

  /** Starts at the given message, or else at the first unread one, or else at the end. */
  open(key?: string) {
    return this.core.store.transact(async (tx) => {
      const firstUnreadKey = await this.findFirstUnread(tx);
      await this.moveTo(tx, key ?? firstUnreadKey, { firstUnreadKey });
    });
  }

  /** With no key, to the end. */
  jumpTo(key?: string) {
    return this.core.store.transact((tx) => this.moveTo(tx, key, {}));
  }

  loadOlder() {
    return this.core.store.transact(async (tx) => this.publish(await this.grow(tx, 'older')));
  }

  loadNewer() {
    return this.core.store.transact(async (tx) => this.publish(await this.grow(tx, 'newer')));
  }

  private async findFirstUnread(tx: Transaction) {
    let left = this.chats.table.get(this.chatId, tx)?.unread ?? 0;
    let key: string | undefined;
    if (left === 0) return undefined;
    await this.chats.timelines.walkBack(tx, this.chatId, (item) => {
      if (item.type !== 'message' || item.senderId === this.core.userId) return true;
      key = item.key;
      return --left > 0;
    });
    return key;
  }

  private async moveTo(tx: Transaction, key: string | undefined, change: Partial<WindowState>) {
    const { timelines } = this.chats;
    const anchor = key === undefined ? undefined : await timelines.find(tx, this.chatId, key);
    this.held.clear();
    this.from = this.to = anchor?.position ?? (await timelines.boundsOf(tx, this.chatId)).next;
    await this.grow(tx, 'older');
    const reach = await this.grow(tx, 'newer');
    this.publish({ ...change, ...reach, anchorKey: anchor?.item.key, moves: this.state.getState().moves + 1 });
  }

  private async grow(tx: Transaction, side: 'older' | 'newer') {
    const { timelines } = this.chats;
    const { first, next } = await timelines.boundsOf(tx, this.chatId);
    // Removed items leave holes, so a page can be empty.
    for (const size = this.held.size; this.held.size - size < ITEMS_PER_PAGE / 2;) {
      const from = side === 'older' ? Math.max(first, this.from - ITEMS_PER_PAGE) : this.to;
      const to = side === 'older' ? this.from : Math.min(next, this.to + ITEMS_PER_PAGE);
      if (from >= to || to === Infinity) break;
      for (const { position, item } of await timelines.range(tx, this.chatId, from, to)) this.held.set(position, item);
      this.from = Math.min(this.from, from);
      this.to = Math.max(this.to, to);
    }
    if (this.to >= next) this.to = Infinity;
    return { hasOlder: this.from > first, hasNewer: this.to !== Infinity };
  }

  private publish(change: Partial<WindowState>) {
    const items = [...this.held].sort(([a], [b]) => a - b).map(([, item]) => item);
    this.state.setState({ ...change, items });
  }
}
