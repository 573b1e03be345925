import { hasAllWords, searchWordsOf } from '@eme/protocol/core/search';
import type { Core } from '../../core/core';
import type { Chats } from './chats';
import type { MessageKinds } from './kinds';
import type { ChatMessage } from './model';
import type { SearchIndex } from './search-index';
import { ITEMS_PER_PAGE } from './timelines';

export const MAX_SEARCH_HITS = 200;
// Each step is one turn at the store, so arriving messages wait for at most one. The first is small, to show something soon.
const FIRST_STEP_PAGES = 16;
const STEP_PAGES = 96;

export interface SearchHit {
  chatId: string;
  message: ChatMessage;
}

interface Parts extends Pick<Core, 'store' | 'clock'> {
  chats: Chats;
  kinds: MessageKinds;
  index: SearchIndex;
}

/**
 * Reads the pages that the index cannot rule out, from the newest back, and gives `onHits` all the
 * hits so far, newest first, until it returns false.
 */
export async function searchMessages(
  { store, clock, chats, kinds, index }: Parts,
  query: string,
  onlyChatId: string | undefined,
  onHits: (hits: SearchHit[]) => boolean,
) {
  const words = searchWordsOf(query);
  if (words.length === 0) return;
  const isHit = ({ content, expiresAt = Infinity }: ChatMessage) =>
    expiresAt > clock.now() && hasAllWords(kinds.searchTextOf(content), words);
  let hits: SearchHit[] = [];
  let pages = (await index.pagesWith(words))
    .filter(({ chatId }) => (onlyChatId ?? chatId) === chatId && chats.table.get(chatId)?.state === 'active')
    .sort((a, b) => b.newestAt - a.newestAt || b.position - a.position);

  for (let count = FIRST_STEP_PAGES, isWanted = true; isWanted; count = STEP_PAGES) {
    const taken = pages.splice(0, count);
    await store.transact(async (tx) => {
      await chats.timelines.prefetch(tx, taken);
      for (const { chatId, position } of taken) {
        for (const { item } of await chats.timelines.range(tx, chatId, position, position + ITEMS_PER_PAGE))
          if (item.type === 'message' && isHit(item)) hits.push({ chatId, message: item });
      }
    });
    // History that is merged in between two steps can move a message into the next page.
    hits = [...new Map(hits.map((hit) => [hit.chatId + hit.message.key, hit])).values()];
    hits = hits.sort((a, b) => b.message.at - a.message.at || b.message.seq - a.message.seq).slice(0, MAX_SEARCH_HITS);
    const oldestKept = hits.length === MAX_SEARCH_HITS ? (hits.at(-1)?.message.at ?? 0) : -Infinity;
    pages = pages.filter(({ newestAt }) => newestAt >= oldestKept);
    isWanted = onHits([...hits]) && pages.length > 0;
  }
}
