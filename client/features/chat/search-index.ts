import { chunk } from '@eme/protocol/core/collections';
import { foldForSearch } from '@eme/protocol/core/search';
import { SECOND } from '@eme/protocol/core/time';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { StoredValue } from '../../core/store/stored-value';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import type { MessageKinds } from './kinds';
import { filterOf, filterTestFor, hashOf } from './text-filter';
import { ITEMS_PER_PAGE, pageStartOf } from './timelines';

/** Raise it when the folding or the filters change, and every device builds its index again. */
const VERSION = 1;
/** Part of the stored format. A search reads them all, and a deletion rewrites one. */
const RECORDS = 64;
/** A search reads this many pages in a few milliseconds, so an arriving message need not pay for indexing. */
const UNINDEXED_PAGES_ALLOWED = 32;
const QUIET_MS = 2 * SECOND;
const PAGES_PER_STEP = 100;
const CHATS_PER_STEP = 200;

/** One page of a chat's timeline. */
export interface PagePlace {
  chatId: string;
  position: number;
}

type Filters = Record<string, [newestAt: number, filter: string]>;

const idOf = ({ chatId, position }: PagePlace) => `${chatId}/${position}`;
const recordName = (number: number) => `search-filters/${number}`;
const recordNameOf = (page: PagePlace) => recordName((hashOf(idOf(page)) >>> 8) % RECORDS);

function placeOf(id: string): PagePlace {
  const [chatId = '', position] = id.split('/');
  return { chatId, position: Number(position) };
}

/**
 * Says which pages a search must read. Each page has a filter made from what it holds now, in the encrypted
 * store. The write that changes or removes an item also removes its page's filter, so no old text lingers.
 */
export class SearchIndex {
  /** The pages that have changed since their filter was made. */
  private readonly unindexed: Table<true>;
  private readonly builtFor: StoredValue<string>;
  private cancelIndexing?: () => void;

  constructor(
    private readonly core: Pick<Core, 'store' | 'lifetime'>,
    private readonly chats: Chats,
    private readonly kinds: MessageKinds,
  ) {
    this.unindexed = core.store.table('search-unindexed', 4);
    this.builtFor = core.store.value('search-built-for', '');
    chats.timelines.onSlotWritten(async (tx, chatId, position, wasTaken) => {
      const page = { chatId, position: pageStartOf(position) };
      if (!this.unindexed.get(idOf(page), tx)) this.unindexed.put(tx, idOf(page), true);
      if (wasTaken) await this.setFilter(tx, page, undefined);
    });
    this.unindexed.rows.subscribe(({ size }, before) => {
      if (size <= Math.max(before.size, UNINDEXED_PAGES_ALLOWED)) return;
      this.cancelIndexing?.();
      this.cancelIndexing = core.lifetime.after(QUIET_MS, () => core.lifetime.background(this.build()));
    });
    core.lifetime.onStart(() => this.listPagesOnce());
  }

  /** The pages that may hold all of the words. Nothing in a page is newer than its `newestAt`. */
  async pagesWith(words: string[]): Promise<(PagePlace & { newestAt: number })[]> {
    await this.listPagesOnce();
    const mayHoldWords = filterTestFor(words);
    return this.core.store.transact(async (tx) => {
      const names = Array.from({ length: RECORDS }, (_, number) => recordName(number));
      await tx.prefetch(names);
      const unindexed = this.unindexed.entries(tx);
      const pages = [...unindexed.keys()]
        .map(placeOf)
        .map((page) => ({ ...page, newestAt: this.chats.table.get(page.chatId, tx)?.lastActivityAt ?? Infinity }));
      for (const name of names) {
        for (const [id, [newestAt, filter]] of Object.entries((await tx.get<Filters>(name)) ?? {}))
          if (!unindexed.has(id) && mayHoldWords(filter)) pages.push({ ...placeOf(id), newestAt });
      }
      return pages;
    });
  }

  /** Makes the filters that are missing, a few at a time, so that arriving messages get their turns at the store. */
  readonly build = coalesce(async () => {
    const { store, lifetime } = this.core;
    const { timelines } = this.chats;
    await this.listPagesOnce();
    const all = [...this.unindexed.entries().keys()]
      .map(placeOf)
      .map((page) => ({ ...page, name: recordNameOf(page) }));
    all.sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name));
    for (const pages of chunk(all, PAGES_PER_STEP)) {
      if (lifetime.ended) return;
      await store.transact(async (tx) => {
        await timelines.prefetch(tx, pages);
        for (const page of pages) await this.indexPage(tx, page);
      });
    }
  });

  private async indexPage(tx: Transaction, page: PagePlace) {
    const items = await this.chats.timelines.range(tx, page.chatId, page.position, page.position + ITEMS_PER_PAGE);
    const messages = items.flatMap(({ item }) => (item.type === 'message' ? item : []));
    const words = messages.flatMap(({ content }) => foldForSearch(this.kinds.searchTextOf(content)).split(/\s+/));
    const newestAt = Math.max(...messages.map(({ at }) => at));
    await this.setFilter(tx, page, messages.length > 0 ? [newestAt, filterOf(new Set(words))] : undefined);
    this.unindexed.remove(tx, idOf(page));
  }

  private async setFilter(tx: Transaction, page: PagePlace, filter: Filters[string] | undefined) {
    const [name, id] = [recordNameOf(page), idOf(page)];
    const stored = (await tx.get<Filters>(name)) ?? {};
    if (!filter && !stored[id]) return;
    const { [id]: _replaced, ...others } = stored;
    tx.set(name, filter ? { ...others, [id]: filter } : others);
  }

  /** Marks every page as unindexed if the index is missing, or was built when fewer kinds of message could be read. */
  private readonly listPagesOnce = coalesce(async () => {
    const { store } = this.core;
    const { table, timelines } = this.chats;
    const wanted = [VERSION, ...this.kinds.names()].join();
    if (this.builtFor.get() === wanted) return;
    for (const chatIds of chunk([...table.entries().keys()], CHATS_PER_STEP)) {
      await store.transact(async (tx) => {
        await timelines.prefetchBounds(tx, chatIds);
        for (const chatId of chatIds) {
          const { first, next } = await timelines.boundsOf(tx, chatId);
          for (let position = pageStartOf(first); position < next; position += ITEMS_PER_PAGE)
            this.unindexed.put(tx, idOf({ chatId, position }), true);
        }
      });
    }
    await store.transact((tx) => this.builtFor.set(tx, wanted));
  });
}
