import type { LocalStore } from '../../core/store/local-store';
import type { StoredValue } from '../../core/store/stored-value';
import type { Transaction } from '../../core/store/transaction';
import { idOf, type EntryPlace } from './entries';

/** Small, since each arriving message rewrites the last page. */
const PLACES_PER_PAGE = 40;

const pageName = (number: number) => `archive-journal/${number}`;

/** Which entries have changed on this device since they were last saved. It holds no text. */
export class Journal {
  /** The pages `first` to `next - 1` are stored. */
  readonly pages: StoredValue<{ first: number; next: number }>;
  /** The last page of a batch that is being saved takes no more. */
  private openFrom = 0;
  private loaded?: Map<string, EntryPlace>;

  constructor(private readonly store: LocalStore) {
    this.pages = store.value('archive-journal-pages', { first: 0, next: 0 });
  }

  get isEmpty() {
    const { first, next } = this.pages.get();
    return first === next;
  }

  async add(tx: Transaction, { chatId, key, at }: EntryPlace) {
    const place = { chatId, key, at };
    const { first, next } = this.pages.get(tx);
    const last = next > Math.max(first, this.openFrom) ? await tx.get<EntryPlace[]>(pageName(next - 1)) : undefined;
    if (last && last.length < PLACES_PER_PAGE) tx.set(pageName(next - 1), [...last, place]);
    else {
      tx.set(pageName(next), [place]);
      this.pages.set(tx, { first, next: next + 1 });
    }
    this.loaded?.set(idOf(place), place);
  }

  async has(tx: Transaction, place: EntryPlace) {
    return (await this.load(tx)).has(idOf(place));
  }

  /** All that has changed, oldest first. Call `forget` once it is saved; what changes again meanwhile stays. */
  take() {
    return this.store.transact(async (tx) => {
      const changed = await this.load(tx);
      const { first, next: end } = this.pages.get(tx);
      const places = [...changed.values()].sort((a, b) => a.at - b.at);
      this.openFrom = end;
      const forget = () =>
        this.store.transact((tx) => {
          for (let number = first; number < end; number++) tx.remove(pageName(number));
          if (end > first) this.pages.set(tx, { ...this.pages.get(tx), first: end });
          tx.afterCommit(() => (this.loaded = undefined));
        });
      return { places, forget };
    });
  }

  private async load(tx: Transaction) {
    if (this.loaded) return this.loaded;
    const { first, next } = this.pages.get(tx);
    const names = Array.from({ length: next - first }, (_, index) => pageName(first + index));
    await tx.prefetch(names);
    const places = (await Promise.all(names.map((name) => tx.get<EntryPlace[]>(name)))).flatMap((page) => page ?? []);
    return (this.loaded = new Map(places.map((place) => [idOf(place), place])));
  }
}
