import { matchesPerson } from '@eme/protocol/core/search';
import { toOneLine } from '@eme/protocol/core/text';
import { useCallback, useMemo } from 'react';
import { useSession } from '@/core/session';
import { useTypedSearch } from '@/core/use-typed-search';
import { useSortedFriends } from './use-sorted-friends';

/** Friends match at once and offline; the directory's answer follows. An empty query lists all friends. */
export function usePeopleSearch(typed: string) {
  const { people: directory } = useSession();
  const friends = useSortedFriends();
  const query = toOneLine(typed);
  const search = useCallback((text: string) => directory.search(text), [directory]);
  const { found, ...progress } = useTypedSearch(query, search);

  const people = useMemo(() => {
    const others = found?.map(({ byUnverifiedEmail, ...person }) => person) ?? [];
    const all = [...friends.filter((friend) => matchesPerson(friend, query)), ...others];
    return [...new Map(all.map((person) => [person.id, person])).values()];
  }, [friends, query, found]);

  const isByUnverifiedEmail = found?.some((person) => person.byUnverifiedEmail) ?? false;
  return { people, query, isByUnverifiedEmail, ...progress };
}
