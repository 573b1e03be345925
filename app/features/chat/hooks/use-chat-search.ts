import { isChatWithSelf, type TimelineItem } from '@eme/client/features/chat/model';
import type { SearchHit } from '@eme/client/features/chat/search';
import { hasAllWords, searchWordsOf } from '@eme/protocol/core/search';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '@/core/session';
import { useListTexts } from '../list-texts';
import { useChatIds } from './use-chats';

const TYPING_PAUSE_MS = 60;

/** Chats whose names match, at once; then messages, as they are found. */
export function useChatSearch(query: string, chatId?: string) {
  const { chat, people, userId: ownId } = useSession();
  const selfTitle = useListTexts()('self');
  const chatIds = useChatIds('active');
  const words = useMemo(() => searchWordsOf(query), [query]);
  const [found, setFound] = useState<{ query: string; hits: SearchHit[]; isDone: boolean }>();
  const [revisions, setRevisions] = useState(0);

  // A hit must not outlive its message, or show what was edited away.
  useEffect(() => {
    const isRevised = (item: TimelineItem | null) =>
      !item || item.type === 'deleted' || (item.type === 'message' && item.editedAt !== undefined);
    return chat.chats.timelines.changed.listen(
      (_id, changes) => [...changes.values()].some(isRevised) && setRevisions((count) => count + 1),
    );
  }, [chat]);

  useEffect(() => {
    let isCurrent = true;
    let hits: SearchHit[] = [];
    async function search() {
      await chat.search(query, chatId, (soFar) => {
        if (isCurrent && soFar.length > 0) setFound({ query, hits: (hits = soFar), isDone: false });
        return isCurrent;
      });
      if (isCurrent) setFound({ query, hits, isDone: true });
    }
    const timer = setTimeout(() => void search(), TYPING_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [chat, query, chatId, revisions]);

  const namedIds = useMemo(() => {
    if (chatId || words.length === 0) return [];
    return chatIds.filter((id) => {
      const found = chat.chats.table.get(id);
      if (found && isChatWithSelf(found)) return hasAllWords(selfTitle, words);
      const { title, memberIds = [] } = found ?? {};
      const others = memberIds.flatMap((userId) => (userId === ownId ? [] : (people.profiles.get(userId) ?? [])));
      return hasAllWords(
        title ?? others.map(({ displayName, handle }) => `${displayName} @${handle}`).join(' '),
        words,
      );
    });
  }, [chat, people, ownId, selfTitle, chatIds, chatId, words]);

  const current = found?.query === query ? found : undefined;
  return { words, namedIds, hits: current?.hits ?? [], isDone: current?.isDone ?? false };
}
