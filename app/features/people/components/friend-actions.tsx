import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { OptionRow } from '@/components/OptionRow';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { useMe } from '../hooks/use-person';
import { shareProfileLink } from '../profile-link';
import { usePeopleTexts } from '../texts';

/** People become friends by an accepted message, so adding one is writing to them. */
export const addFriend = () => goTo('NewChat');

export function useShareLink() {
  const { serverUrl } = useSession();
  const { handle } = useMe();
  return () => shareProfileLink(serverUrl, handle);
}

export function AddFriendRow({ before }: { before?: () => void }) {
  const press = () => {
    before?.();
    addFriend();
  };
  return <OptionRow icon={UserPlus} label={usePeopleTexts()('addFriend')} onPress={press} />;
}

export function ShareLinkRow() {
  return <OptionRow icon={Link} label={usePeopleTexts()('shareLink')} onPress={useShareLink()} />;
}
