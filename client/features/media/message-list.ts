import type { Transaction } from '../../core/store/transaction';

/** Part of the stored format: one record holds the entries from this many places in the log. */
const PLACES_PER_PAGE = 256;

export interface ListEntry {
  seq: number;
  key: string;
}

export interface ListRange {
  towards: 'older' | 'newer';
  /** Where to start, which is itself left out. Without it, the list is read from its end. */
  from?: ListEntry;
  limit: number;
}

const pageOf = ({ seq }: ListEntry) => Math.floor(seq / PLACES_PER_PAGE);
const compare = (a: ListEntry, b: ListEntry) => a.seq - b.seq || Number(a.key > b.key) - Number(a.key < b.key);

/** Some of a chat's messages in the log's order, stored in pages, so that no use of it grows with the chat's history. */
export class MessageList {
  /** The record that holds the numbers of the pages that exist. */
  private readonly name: string;

  constructor(
    private readonly tx: Transaction,
    name: string,
  ) {
    this.name = `message-list/${name}`;
  }

  add({ seq, key }: ListEntry) {
    return this.rewrite({ seq, key }, (others) => [...others, { seq, key }].sort(compare));
  }

  remove(entry: ListEntry) {
    return this.rewrite(entry, (others) => others);
  }

  async read({ towards, from, limit }: ListRange) {
    const step = towards === 'newer' ? 1 : -1;
    const inOrder = <Item>(items: Item[]) => (towards === 'newer' ? items : [...items].reverse());
    const found: ListEntry[] = [];
    for (const page of inOrder(await this.pages())) {
      if (found.length >= limit) break;
      if (from && step * (page - pageOf(from)) < 0) continue;
      found.push(...inOrder(await this.entriesIn(page)).filter((entry) => !from || step * compare(entry, from) > 0));
    }
    return found.slice(0, limit);
  }

  private async rewrite(entry: ListEntry, change: (others: ListEntry[]) => ListEntry[]) {
    const page = pageOf(entry);
    const before = await this.entriesIn(page);
    const after = change(before.filter(({ key }) => key !== entry.key));
    this.tx.set(`${this.name}/${page}`, after.length > 0 ? after : undefined);
    if (before.length > 0 && after.length > 0) return;
    const others = (await this.pages()).filter((each) => each !== page);
    const pages = after.length > 0 ? [...others, page].sort((a, b) => a - b) : others;
    this.tx.set(this.name, pages.length > 0 ? pages : undefined);
  }

  private async pages() {
    return (await this.tx.get<number[]>(this.name)) ?? [];
  }

  private async entriesIn(page: number) {
    return (await this.tx.get<ListEntry[]>(`${this.name}/${page}`)) ?? [];
  }
}
