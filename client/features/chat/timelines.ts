import { unique } from '@eme/protocol/core/collections';
import { Signal } from '../../core/concurrency';
import type { Transaction } from '../../core/store/transaction';
import type { ChatMessage, TimelineItem } from './model';

/** Part of the stored format. */
export const ITEMS_PER_PAGE = 50;

/** Items have positions `first` to `next - 1`. Older history goes in front, so `first` can be negative. */
export interface Bounds {
  first: number;
  next: number;
}

export interface Positioned {
  position: number;
  item: TimelineItem;
}

type Page = (TimelineItem | null)[];
/** Null for a key that was seen and has no item. */
type KeyIndex = Record<string, number | null>;

export const pageStartOf = (position: number) => pageNumberOf(position) * ITEMS_PER_PAGE;
const pageNumberOf = (position: number) => Math.floor(position / ITEMS_PER_PAGE);
const slotOf = (position: number) => position - pageStartOf(position);
const pageName = (chatId: string, page: number) => `timeline/${chatId}/${page}`;
const boundsName = (chatId: string) => `timeline/${chatId}`;
/** Keys start with the time, and eight digits of it span about a minute, so each index record stays small. */
const indexName = (chatId: string, key: string) => `timeline-keys/${chatId}/${key.slice(0, 8)}`;

/** Each conversation's items, in small pages, so that the cost of a change does not grow with its history. */
export class Timelines {
  /** After a commit: the positions that were written. A null item was removed. */
  readonly changed = new Signal<[chatId: string, changes: Map<number, TimelineItem | null>]>();
  /** After a commit: a message that is no longer on this device. */
  readonly dropped = new Signal<[message: ChatMessage, chatId: string]>();
  private readonly changesIn = new WeakMap<Transaction, Map<string, Map<number, TimelineItem | null>>>();

  async boundsOf(tx: Transaction, chatId: string): Promise<Bounds> {
    return (await tx.get<Bounds>(boundsName(chatId))) ?? { first: 0, next: 0 };
  }

  /** Stays true after the item is removed, so that a repeat never brings it back. */
  async hasSeen(tx: Transaction, chatId: string, key: string) {
    return (await tx.get<KeyIndex>(indexName(chatId, key)))?.[key] !== undefined;
  }

  async find(tx: Transaction, chatId: string, key: string): Promise<Positioned | undefined> {
    const position = (await tx.get<KeyIndex>(indexName(chatId, key)))?.[key];
    if (typeof position !== 'number') return undefined;
    const [found] = await this.range(tx, chatId, position, position + 1);
    return found?.item.key === key ? found : undefined;
  }

  /** The items from `from` up to, but not including, `to`. */
  async range(tx: Transaction, chatId: string, from: number, to: number): Promise<Positioned[]> {
    const positions = Array.from({ length: Math.max(0, to - from) }, (_, index) => from + index);
    const pageNumbers = unique(positions.map(pageNumberOf));
    await tx.prefetch(pageNumbers.map((page) => pageName(chatId, page)));
    const pages = new Map<number, Page | undefined>();
    for (const page of pageNumbers) pages.set(page, await tx.get<Page>(pageName(chatId, page)));
    return positions.flatMap((position) => {
      const item = pages.get(pageNumberOf(position))?.[slotOf(position)];
      return item ? { position, item } : [];
    });
  }

  /** Visits items from the newest back, until `visit` returns false. */
  async walkBack(tx: Transaction, chatId: string, visit: (item: TimelineItem, position: number) => boolean) {
    const { first, next } = await this.boundsOf(tx, chatId);
    for (let to = next; to > first; to -= ITEMS_PER_PAGE) {
      const items = await this.range(tx, chatId, Math.max(first, to - ITEMS_PER_PAGE), to);
      for (const { item, position } of items.reverse()) if (!visit(item, position)) return;
    }
  }

  async append(tx: Transaction, chatId: string, item: TimelineItem) {
    const { first, next } = await this.boundsOf(tx, chatId);
    await this.place(tx, chatId, { first, next: next + 1 }, next, item);
  }

  async prepend(tx: Transaction, chatId: string, item: TimelineItem) {
    const { first, next } = await this.boundsOf(tx, chatId);
    await this.place(tx, chatId, { first: first - 1, next }, first - 1, item);
  }

  async markSeen(tx: Transaction, chatId: string, key: string, position: number | null = null) {
    const index = await this.editable<KeyIndex>(tx, indexName(chatId, key), (stored) => ({ ...stored }));
    index[key] ??= position;
  }

  /** One trip to storage for the pages that hold these positions. */
  prefetch(tx: Transaction, places: { chatId: string; position: number }[]) {
    return tx.prefetch(places.map(({ chatId, position }) => pageName(chatId, pageNumberOf(position))));
  }

  prefetchBounds(tx: Transaction, chatIds: string[]) {
    return tx.prefetch(chatIds.map(boundsName));
  }

  /** Null removes the item, and leaves a hole. */
  async replace(tx: Transaction, chatId: string, position: number, item: TimelineItem | null) {
    const page = await this.editable<Page>(tx, pageName(chatId, pageNumberOf(position)), (stored) => [
      ...(stored ?? []),
    ]);
    const old = page[slotOf(position)];
    if (old?.type === 'message' && item?.type !== 'message') tx.afterCommit(() => this.dropped.emit(old, chatId));
    page[slotOf(position)] = item;
    this.noteChange(tx, chatId, position, item);
  }

  async removeFrom(tx: Transaction, chatId: string, from: number) {
    const { first, next } = await this.boundsOf(tx, chatId);
    for (const { position } of await this.range(tx, chatId, Math.max(first, from), next)) {
      await this.replace(tx, chatId, position, null);
    }
    // So that opening an emptied chat does not page through its holes.
    if (from <= first) tx.set(boundsName(chatId), { first: next, next });
  }

  private async place(tx: Transaction, chatId: string, bounds: Bounds, position: number, item: TimelineItem) {
    tx.set(boundsName(chatId), bounds);
    await this.markSeen(tx, chatId, item.key, position);
    await this.replace(tx, chatId, position, item);
  }

  /** Copies a record once in a transaction, so that catching up does not copy it for each entry. */
  private async editable<Value>(tx: Transaction, name: string, copy: (stored?: Value) => Value): Promise<Value> {
    if (!tx.writes.get(name)) tx.set(name, copy(await tx.get<Value>(name)));
    return tx.writes.get(name) as Value;
  }

  private noteChange(tx: Transaction, chatId: string, position: number, item: TimelineItem | null) {
    let byChat = this.changesIn.get(tx);
    if (!byChat) {
      const created = (byChat = new Map<string, Map<number, TimelineItem | null>>());
      this.changesIn.set(tx, created);
      tx.afterCommit(() => created.forEach((changes, id) => this.changed.emit(id, changes)));
    }
    byChat.set(chatId, (byChat.get(chatId) ?? new Map<number, TimelineItem | null>()).set(position, item));
  }
}
