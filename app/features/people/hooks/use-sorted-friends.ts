import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/core/session';

const byName = new Intl.Collator();

export function useSortedFriends() {
  const { people, relations } = useSession();
  const friendIds = useStore(relations.friendIds);
  const profiles = useStore(people.profiles.rows);
  return useMemo(
    () =>
      [...friendIds]
        .flatMap((id) => profiles.get(id) ?? [])
        .sort((a, b) => byName.compare(a.displayName, b.displayName)),
    [friendIds, profiles],
  );
}
