import { createStore } from 'zustand/vanilla';
import type { LocalStore } from '../../core/store/local-store';
import type { TimelineItem } from './model';
import { ITEMS_PER_PAGE, type Timelines } from './timelines';

export interface WindowState {
  /** Oldest first. An item keeps its identity until it changes. */
  items: TimelineItem[];
  loaded: boolean;
  hasOlder: boolean;
}

/** The part of a conversation that is on screen: its newest items, and older pages as they are asked for. */
export class TimelineWindow {
  readonly state = createStore<WindowState>(() => ({ items: [], loaded: false, hasOlder: false }));
  private readonly held = new Map<number, TimelineItem>();
  private from = Infinity;

  constructor(
    private readonly store: LocalStore,
    private readonly timelines: Timelines,
    private readonly chatId: string,
  ) {}

  /** Keeps the window up to date. Gives the way to stop. */
  follow() {
    return this.timelines.changed.listen((chatId, changes) => {
      if (chatId !== this.chatId) return;
      for (const [position, item] of changes) {
        if (item && position >= this.from) this.held.set(position, item);
        else this.held.delete(position);
      }
      this.publish({});
    });
  }

  /** The first call loads the newest page. */
  loadOlder() {
    return this.store.transact(async (tx) => {
      const { first, next } = await this.timelines.boundsOf(tx, this.chatId);
      const size = this.held.size;
      this.from = Math.min(this.from, next);
      // Removed items leave holes, so a page can be empty.
      while (this.from > first && this.held.size - size < ITEMS_PER_PAGE / 2) {
        const from = Math.max(first, this.from - ITEMS_PER_PAGE);
        for (const { position, item } of await this.timelines.range(tx, this.chatId, from, this.from)) {
          this.held.set(position, item);
        }
        this.from = from;
      }
      this.publish({ loaded: true, hasOlder: this.from > first });
    });
  }

  private publish(change: Partial<WindowState>) {
    const items = [...this.held].sort(([a], [b]) => a - b).map(([, item]) => item);
    this.state.setState({ ...change, items });
  }
}
