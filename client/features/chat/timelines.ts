import { unique } from '@eme/protocol/core/collections';
import { Signal } from '../../core/concurrency';
import type { Transaction } from '../../core/store/transaction';
import { storedFormOf, type ChatMessage, type StoredItem, type TimelineItem } from './model';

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

/** An item with its place in the conversation's log. A line that is in no log is given a place half way between two. */
export type LoggedItem = StoredItem & { seq: number };

/** Null for `before` is an addition, and for `after` a removal. */
type WriteHook = (
  tx: Transaction,
  chatId: string,
  before: TimelineItem | null,
  after: TimelineItem | null,
) => void | Promise<void>;

/** `wasTaken` says that another item, or another version of this one, was there. */
type SlotHook = (tx: Transaction, chatId: string, position: number, wasTaken: boolean) => Promise<void>;

/**
 * A hidden field, so that an item is parsed once and keeps its identity until it changes. A `WeakMap` would do the same,
 * but its table grows by megabytes during a restore and never shrinks.
 */
const AS_READ = Symbol('as read');

type Page = (StoredItem | null)[];
/** Null for a key that was seen and has no item. */
type KeyIndex = Record<string, number | null>;

export const pageStartOf = (position: number) => pageNumberOf(position) * ITEMS_PER_PAGE;
const pageNumberOf = (position: number) => Math.floor(position / ITEMS_PER_PAGE);
const slotOf = (position: number) => position - pageStartOf(position);
const pageName = (chatId: string, page: number) => `timeline/${chatId}/${page}`;
const boundsName = (chatId: string) => `timeline/${chatId}`;
/** Keys start with the time, and eight digits of it span about a minute, so each index record stays small. */
const indexName = (chatId: string, key: string) => `timeline-keys/${chatId}/${key.slice(0, 8)}`;

const toStored = (item: TimelineItem | StoredItem): StoredItem => ('received' in item ? storedFormOf(item) : item);

const withoutHalfPlace = (item: StoredItem) => (item.seq && item.seq % 1 !== 0 ? { ...item, seq: 0 } : item);

/** The log decides. Time places an item only among the lines that are in no log. */
const comesBefore = (item: LoggedItem, other: StoredItem) => (other.seq ? item.seq < other.seq : item.at < other.at);

/**
 * Each conversation's items, in small pages, so that the cost of a change does not grow with its history.
 * Nothing else writes these records. Features write through `Chats`, which keeps each chat's summary in step.
 */
export class Timelines {
  /** After a commit: the positions that were written. A null item was removed. */
  readonly changed = new Signal<[chatId: string, changes: Map<number, TimelineItem | null>]>();
  /** After a commit: a message that is no longer on this device. */
  readonly dropped = new Signal<[message: ChatMessage, chatId: string]>();
  private readonly changesIn = new WeakMap<Transaction, Map<string, Map<number, TimelineItem | null>>>();
  private readonly writeHooks: WriteHook[] = [];
  private readonly slotHooks: SlotHook[] = [];

  constructor(private readonly readStored: (stored: StoredItem, chatId: string) => TimelineItem) {}

  /** For what must change in the same transaction as an item. An item that only moves is not reported. */
  onWrite(hook: WriteHook) {
    this.writeHooks.push(hook);
  }

  /** For what is kept by position. Items that only move are reported too. */
  onSlotWritten(hook: SlotHook) {
    this.slotHooks.push(hook);
  }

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
      return item ? { position, item: this.read(chatId, item) } : [];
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

  async append(tx: Transaction, chatId: string, item: TimelineItem | StoredItem) {
    const { first, next } = await this.boundsOf(tx, chatId);
    tx.set(boundsName(chatId), { first, next: next + 1 });
    await this.setPosition(tx, chatId, item.key, next);
    return (await this.replace(tx, chatId, next, item)) as TimelineItem;
  }

  /**
   * Puts items that are not here yet into their places by the log's order. To make room, it shifts
   * whichever side is shorter, so history that is older or newer than all the rest moves nothing.
   */
  async insertInOrder(tx: Transaction, chatId: string, items: LoggedItem[]) {
    const added = [...items].sort((a, b) => a.seq - b.seq);
    const [oldest, newest] = [added[0], added.at(-1)];
    if (!oldest || !newest) return;
    const { first, next } = await this.boundsOf(tx, chatId);
    const from = await this.positionAfter(tx, chatId, oldest.seq);
    const following = await this.firstLogged(tx, chatId, await this.positionAfter(tx, chatId, newest.seq), next);
    const to = Math.max(from, following?.position ?? next);

    const merged: (StoredItem | null)[] = [];
    let taken = 0;
    for (const existing of await this.slots(tx, chatId, from, to)) {
      while (existing && taken < added.length && comesBefore(added[taken] as LoggedItem, existing))
        merged.push(added[taken++] as LoggedItem);
      merged.push(existing);
    }
    const shiftsOlder = from - first <= next - to;
    const older = shiftsOlder ? await this.slots(tx, chatId, first, from) : [];
    const newer = shiftsOlder ? [] : await this.slots(tx, chatId, to, next);
    const start = shiftsOlder ? first - added.length : from;
    tx.set(boundsName(chatId), shiftsOlder ? { first: start, next } : { first, next: next + added.length });
    for (const [offset, item] of [...older, ...merged, ...added.slice(taken), ...newer].entries()) {
      await this.writeSlot(tx, chatId, start + offset, item && withoutHalfPlace(item));
      if (item) await this.setPosition(tx, chatId, item.key, start + offset);
    }
    for (const item of added)
      for (const hook of this.writeHooks) await hook(tx, chatId, null, this.read(chatId, withoutHalfPlace(item)));
  }

  /** For an entry that leaves no item of its own. */
  async markSeen(tx: Transaction, chatId: string, key: string) {
    if (!(await this.hasSeen(tx, chatId, key))) await this.setPosition(tx, chatId, key, null);
  }

  /** One trip to storage for the pages that hold these positions. */
  prefetch(tx: Transaction, places: { chatId: string; position: number }[]) {
    return tx.prefetch(places.map(({ chatId, position }) => pageName(chatId, pageNumberOf(position))));
  }

  prefetchKeys(tx: Transaction, chatId: string, keys: string[]) {
    return tx.prefetch(unique(keys.map((key) => indexName(chatId, key))));
  }

  prefetchBounds(tx: Transaction, chatIds: string[]) {
    return tx.prefetch(chatIds.map(boundsName));
  }

  /** Null removes the item, and leaves a hole. Gives the new item as it reads. */
  async replace(tx: Transaction, chatId: string, position: number, item: TimelineItem | StoredItem | null) {
    const stored = item && toStored(item);
    const old = await this.writeSlot(tx, chatId, position, stored);
    const [before, after] = [old && this.read(chatId, old), stored && this.read(chatId, stored)];
    if (before?.type === 'message' && after?.type !== 'message')
      tx.afterCommit(() => this.dropped.emit(before, chatId));
    for (const hook of this.writeHooks) await hook(tx, chatId, before, after);
    return after;
  }

  async removeFrom(tx: Transaction, chatId: string, from: number) {
    const { first, next } = await this.boundsOf(tx, chatId);
    for (const { position } of await this.range(tx, chatId, Math.max(first, from), next)) {
      await this.replace(tx, chatId, position, null);
    }
    // So that opening an emptied chat does not page through its holes.
    if (from <= first) tx.set(boundsName(chatId), { first: next, next });
  }

  private read(chatId: string, stored: StoredItem) {
    if (!(AS_READ in stored)) Object.defineProperty(stored, AS_READ, { value: this.readStored(stored, chatId) });
    return (stored as StoredItem & { [AS_READ]: TimelineItem })[AS_READ];
  }

  /** What is stored at each of these positions, holes included. */
  private async slots(tx: Transaction, chatId: string, from: number, to: number) {
    const slots: Page = [];
    for (let position = from; position < to; position++)
      slots.push((await tx.get<Page>(pageName(chatId, pageNumberOf(position))))?.[slotOf(position)] ?? null);
    return slots;
  }

  /** The first item in this range that has a place in the log. */
  private async firstLogged(tx: Transaction, chatId: string, from: number, to: number) {
    for (let position = from; position < to; position++) {
      const [stored] = await this.slots(tx, chatId, position, position + 1);
      if (stored?.seq) return { position, seq: stored.seq };
    }
    return undefined;
  }

  /** The position just after the last item that comes before `seq` in the log, found by halving. */
  private async positionAfter(tx: Transaction, chatId: string, seq: number) {
    let { first: low, next: high } = await this.boundsOf(tx, chatId);
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const found = await this.firstLogged(tx, chatId, middle, high);
      if (found && found.seq < seq) low = found.position + 1;
      else high = middle;
    }
    return low;
  }

  /** Gives what was there. */
  private async writeSlot(tx: Transaction, chatId: string, position: number, item: StoredItem | null) {
    const name = pageName(chatId, pageNumberOf(position));
    const page = await this.editable<Page>(tx, name, (stored) => [...(stored ?? [])]);
    const old = page[slotOf(position)] ?? null;
    page[slotOf(position)] = item;
    for (const hook of this.slotHooks) await hook(tx, chatId, position, old !== null);
    this.noteChange(tx, chatId, position, item && this.read(chatId, item));
    return old;
  }

  private async setPosition(tx: Transaction, chatId: string, key: string, position: number | null) {
    const index = await this.editable<KeyIndex>(tx, indexName(chatId, key), (stored) => ({ ...stored }));
    index[key] = position;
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
