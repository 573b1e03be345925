import { Refusal, type Problem } from '@eme/protocol/core/errors';
import { listGalleryEndpoint, type GalleryItem } from '@eme/protocol/features/media/api';
import { createStore } from 'zustand/vanilla';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { download } from '../../core/net/download';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import { hasAllWords, searchWordsOf } from '../chat/search';

const FILES_AT_ONCE = 8;

const fileNameOf = ({ id }: GalleryItem) => `gallery-${id}`;

export function searchGallery(items: GalleryItem[], kind: GalleryItem['kind'], query: string) {
  const words = searchWordsOf(query);
  return items.filter((item) => item.kind === kind && hasAllWords(item.tags.join(' '), words));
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
