import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/core/session';

const byName = new Intl.Collator();

export function useSortedPeople(userIds: Iterable<string>) {
  const profiles = useStore(useSession().people.profiles.rows);
  return useMemo(
    () =>
      [...userIds].flatMap((id) => profiles.get(id) ?? []).sort((a, b) => byName.compare(a.displayName, b.displayName)),
    [userIds, profiles],
  );
}

export const useSortedFriends = () => useSortedPeople(useStore(useSession().relations.friendIds));
