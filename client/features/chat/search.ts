import { foldForSearch, toOneLine } from '@eme/protocol/core/text';
import type { Core } from '../../core/core';
import type { Chats } from './chats';
import type { ChatMessage } from './model';
import { pageStartOf } from './timelines';

export const MAX_SEARCH_HITS = 200;
// Each step is one turn at the store, so arriving messages wait for at most one. The first is small, to show something soon.
const FIRST_STEP_PAGES = 16;
const STEP_PAGES = 96;

export interface SearchHit {
  chatId: string;
  message: ChatMessage;
}

interface Place {
  chatId: string;
  /** Nothing in the unread part of this chat is newer. */
  newestAt: number;
  /** Where the unread part ends; missing until the chat is first reached. */
  to?: number;
}

export const searchWordsOf = (query: string) => foldForSearch(toOneLine(query)).split(' ').filter(Boolean);

export function hasAllWords(text: string, words: string[]) {
  const folded = foldForSearch(text);
  return words.every((word) => folded.includes(word));
}

/**
 * Reads pages from the newest back, across chats, and gives `onHits` all the hits so far, newest
 * first, until it returns false. There is no index, so a deleted message cannot linger in one.
 */
export async function searchMessages(
  core: Core,
  chats: Chats,
  query: string,
  onlyChatId: string | undefined,
  onHits: (hits: SearchHit[]) => boolean,
) {
  const { timelines } = chats;
  const words = searchWordsOf(query);
  let hits: SearchHit[] = [];
  let places: Place[] = chats.table
    .all()
    .filter(({ id, state, latest }) => state === 'active' && latest && (onlyChatId ?? id) === id && words.length > 0)
    .map(({ id, lastActivityAt }) => ({ chatId: id, newestAt: lastActivityAt ?? 0 }));

  for (let budget = FIRST_STEP_PAGES; places.length > 0; budget = STEP_PAGES) {
    const taken = places.sort((a, b) => b.newestAt - a.newestAt).splice(0, budget);
    const pagesEach = Math.floor(budget / taken.length);
    await core.store.transact(async (tx) => {
      await timelines.prefetchBounds(
        tx,
        taken.map(({ chatId }) => chatId),
      );
      const stretches = [];
      for (const { chatId, to: reached } of taken) {
        const { first, next } = await timelines.boundsOf(tx, chatId);
        const to = reached ?? next;
        const starts = [pageStartOf(to - 1)];
        while (starts.length < pagesEach && (starts.at(-1) as number) > first)
          starts.push(pageStartOf((starts.at(-1) as number) - 1));
        stretches.push({ chatId, starts, from: Math.max(first, starts.at(-1) as number), to, first });
      }
      await timelines.prefetch(
        tx,
        stretches.flatMap(({ chatId, starts }) => starts.map((position) => ({ chatId, position }))),
      );
      for (const { chatId, from, to, first } of stretches) {
        const items = await timelines.range(tx, chatId, from, to);
        for (const { item } of items)
          if (item.type === 'message' && hasAllWords(item.content.text, words)) hits.push({ chatId, message: item });
        if (from > first) places.push({ chatId, to: from, newestAt: items[0]?.item.at ?? Infinity });
      }
    });
    hits = hits.sort((a, b) => b.message.at - a.message.at || b.message.seq - a.message.seq).slice(0, MAX_SEARCH_HITS);
    const oldestKept = hits.length === MAX_SEARCH_HITS ? (hits.at(-1)?.message.at ?? 0) : -Infinity;
    places = places.filter(({ newestAt }) => newestAt > oldestKept);
    if (!onHits([...hits])) return;
  }
}
