import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { showProblem, showToast } from '@/components/toasts';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { handleInLink, takeOpeningLink } from '../profile-link';
import { usePeopleTexts } from '../texts';

/** Shows the profile that a shared link names. */
export function LinkOpener() {
  const { userId, people } = useSession();
  useEffect(() => {
    async function open(url: string | null) {
      const handle = handleInLink(url);
      if (!handle) return;
      const found =
        handle.toLowerCase() === people.profiles.get(userId)?.handle ? undefined : await people.findByHandle(handle);
      if (!found) goTo('Profile');
      else if (found.ok) goTo('Person', { userId: found.value.id });
      else if (found.problem.code === 'not_found')
        showToast({ text: usePeopleTexts.now('linkNotFound', { handle }), isError: true });
      else showProblem(found.problem, () => open(url));
    }
    void takeOpeningLink().then(open);
    // A browser loads the app afresh for each link.
    if (Platform.OS === 'web') return undefined;
    const subscription = Linking.addEventListener('url', ({ url }) => void open(url));
    return () => subscription.remove();
  }, [userId, people]);
  return null;
}
