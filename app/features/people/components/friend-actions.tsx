import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { OptionRow } from '@/components/OptionRow';
import { goTo } from '@/core/navigation/navigator';
import { usePeopleTexts } from '../texts';

/** People become friends by an accepted message, so adding one is writing to them. */
export const addFriend = () => goTo('NewChat');

export const inviteFriends = () => goTo('InviteFriends');

/** `before` closes the sheet that the row is in. */
type RowProps = { before?: () => void };

const after = (before: RowProps['before'], open: () => void) => () => {
  before?.();
  open();
};

export function AddFriendRow({ before }: RowProps) {
  return <OptionRow icon={UserPlus} label={usePeopleTexts()('addFriend')} onPress={after(before, addFriend)} />;
}

export function InviteFriendsRow({ before }: RowProps) {
  return <OptionRow icon={Send} label={usePeopleTexts()('inviteFriends')} onPress={after(before, inviteFriends)} />;
}

export function ShareLinkRow({ before }: RowProps) {
  return (
    <OptionRow icon={Link} label={usePeopleTexts()('shareLink')} onPress={after(before, () => goTo('ProfileLink'))} />
  );
}
