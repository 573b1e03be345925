import type { Result } from '@eme/client/core/result';
import { foldForSearch, toOneLine } from '@eme/protocol/core/text';
import { normalizeHandle } from '@eme/protocol/features/account/fields';
import type { Person } from '@eme/protocol/features/people/profile';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '@/core/session';
import { useSortedFriends } from './use-sorted-friends';

const TYPING_PAUSE_MS = 200;

export function matchesPerson({ handle, displayName }: Person, query: string) {
  const start = foldForSearch(normalizeHandle(toOneLine(query)));
  return handle.startsWith(start) || ` ${foldForSearch(displayName)}`.includes(` ${start}`);
}

/** Friends match at once and offline; the directory's answer follows. An empty query lists all friends. */
export function usePeopleSearch(typed: string) {
  const { people: directory } = useSession();
  const friends = useSortedFriends();
  const query = toOneLine(typed);
  const [answer, setAnswer] = useState<{ query: string; result: Result<Person[]> }>();
  const result = answer?.query === query ? answer.result : undefined;
  const isSearching = query !== '' && !result;

  useEffect(() => {
    if (!isSearching) return;
    let isCurrent = true;
    const search = () => directory.search(query).then((found) => isCurrent && setAnswer({ query, result: found }));
    const timer = setTimeout(() => void search(), TYPING_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [directory, query, isSearching]);

  const people = useMemo(() => {
    const all = [...friends.filter((friend) => matchesPerson(friend, query)), ...(result?.ok ? result.value : [])];
    return [...new Map(all.map((person) => [person.id, person])).values()];
  }, [friends, query, result]);

  return {
    people,
    query,
    isSearching,
    problem: result?.ok === false ? result.problem : undefined,
    retry: () => setAnswer(undefined),
  };
}
