import Ban from 'lucide-react-native/icons/ban';
import Users from 'lucide-react-native/icons/users';
import { CardSection } from '@/components/CardSection';
import { OptionRow } from '@/components/OptionRow';
import type { AppFeature } from '@/core/feature';
import { goTo } from '@/core/navigation/navigator';
import { Slot } from '@/core/Slot';
import { BlockedPeople } from './screens/BlockedPeople';
import { FriendList } from './screens/FriendList';
import { PersonProfile } from './screens/PersonProfile';
import { usePeopleTexts } from './texts';

declare module '@/core/navigation/routes' {
  interface Routes {
    Friends: undefined;
    Person: { userId: string };
    Blocked: undefined;
  }
}

function FriendsMenuGroup({ close }: { close: () => void }) {
  const open = () => {
    close();
    goTo('Friends');
  };
  return <OptionRow icon={Users} label={usePeopleTexts()('friends')} onPress={open} />;
}

function PrivacyCard() {
  const t = usePeopleTexts();
  return (
    <CardSection title={t('privacy')}>
      <Slot name="PrivacyRow" />
      <OptionRow icon={Ban} label={t('blockedPeople')} onPress={() => goTo('Blocked')} />
    </CardSection>
  );
}

export const peopleFeature: AppFeature = {
  screens: { Friends: FriendList, Person: PersonProfile, Blocked: BlockedPeople },
  MenuGroup: FriendsMenuGroup,
  SettingsSection: PrivacyCard,
};
