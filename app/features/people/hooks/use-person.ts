import type { Person } from '@eme/protocol/features/people/profile';
import { useSession, useTableRow } from '@/core/session';
import { usePeopleTexts } from '../texts';

export const usePerson = (userId: string | undefined) => useTableRow(useSession().people.profiles, userId);

/** One's own profile is stored before a session opens, so it is always there. */
export const useMe = () => usePerson(useSession().userId) as Person;

export function useNameOf(userId: string | undefined) {
  const t = usePeopleTexts();
  return usePerson(userId)?.displayName ?? t('someone');
}
