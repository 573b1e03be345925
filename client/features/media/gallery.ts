import { Refusal, type Problem } from '@eme/protocol/core/errors';
import { foldForSearch } from '@eme/protocol/core/search';
import { listGalleryEndpoint, type GalleryItem } from '@eme/protocol/features/media/api';
import { createStore } from 'zustand/vanilla';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { download } from '../../core/net/download';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';

const FILES_AT_ONCE = 8;

const fileNameOf = ({ id }: GalleryItem) => `gallery-${id}`;

/** Each emoji is a word of its own, whatever its skin tone. */
const WORD = /[\p{L}\p{N}]+|\p{Extended_Pictographic}/gu;
/** English and Norwegian plurals, so that "cats" finds "cat". */
const PLURAL_ENDINGS = ['s', 'es', 'er'];

const wordsOf = (text: string) => foldForSearch(text).match(WORD) ?? [];

const isSameWord = (word: string, asked: string) => ['', ...PLURAL_ENDINGS].some((ending) => word + ending === asked);

/** A word that the gallery has matches only itself, so "hi" does not find "hilarious". Any other matches word starts. */
export function searchGallery(items: GalleryItem[], kind: GalleryItem['kind'], query: string) {
  const ofKind = items.filter((item) => item.kind === kind);
  const words = ofKind.map(({ tags }): string[] => wordsOf(tags.join(' ')));
  const matchers = wordsOf(query).map((asked) =>
    words.flat().some((word) => isSameWord(word, asked))
      ? (word: string) => isSameWord(word, asked)
      : (word: string) => word.startsWith(asked),
  );
  return ofKind.filter((_item, index) => matchers.every((matches) => words[index]?.some(matches)));
}

/** The server's stickers and GIFs. All are fetched, in the server's order, so it learns nothing of a search or a choice. */
export class Gallery {
  /** Those whose files are here. */
  readonly items: StoredValue<GalleryItem[]>;
  readonly status = createStore<{ isLoading: boolean; problem?: Problem }>(() => ({ isLoading: false }));

  constructor(private readonly core: Pick<Core, 'api' | 'files' | 'platform' | 'store'>) {
    this.items = core.store.value<GalleryItem[]>('gallery', []);
  }

  readonly refresh = coalesce(async () => {
    this.status.setState({ isLoading: true }, true);
    const result = await attempt(() => this.fetchAll());
    this.status.setState({ isLoading: false, problem: result.ok ? undefined : result.problem }, true);
  });

  async sourceOf(item: GalleryItem) {
    const source = await this.core.files.open(fileNameOf(item));
    if (!source) throw new Refusal('file_gone');
    return source;
  }

  private async fetchAll() {
    const { api, files, store } = this.core;
    const { items } = await api.call(listGalleryEndpoint, {});
    const before = this.items.get();
    for (let held = 0; held < items.length;) {
      const some = items.slice(held, (held += FILES_AT_ONCE));
      await Promise.all(some.map((item) => this.fetch(item)));
      if (held > before.length) await store.transact((tx) => this.items.set(tx, items.slice(0, held)));
    }
    await store.transact((tx) => this.items.set(tx, items));
    const ids = new Set(items.map(({ id }) => id));
    for (const item of before) if (!ids.has(item.id)) await files.remove(fileNameOf(item));
  }

  private async fetch(item: GalleryItem) {
    const { files } = this.core;
    if (await files.open(fileNameOf(item))) return;
    await files.write(fileNameOf(item), (append) => download(this.core, `/gallery/${item.id}`, append));
  }
}
