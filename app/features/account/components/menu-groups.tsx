import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import { ListRow } from '@/components/ListRow';
import { OptionRow } from '@/components/OptionRow';
import { goTo } from '@/core/navigation/navigator';
import { PersonAvatar, useMe } from '@/features/people';
import { useAccountTexts } from '../texts';

export function ProfileMenuGroup({ close }: { close: () => void }) {
  const t = useAccountTexts();
  const me = useMe();
  const open = () => {
    close();
    goTo('Profile');
  };
  return (
    <ListRow avatar={<PersonAvatar person={me} />} title={me.displayName} subtitle={t('profile')} onPress={open} />
  );
}

export function SettingsMenuGroup({ close }: { close: () => void }) {
  const t = useAccountTexts();
  const open = (signOut: boolean) => {
    close();
    goTo('Settings', { signOut });
  };
  return (
    <>
      <OptionRow icon={Settings} label={t('settings')} onPress={() => open(false)} />
      <OptionRow icon={LogOut} label={t('signOut')} onPress={() => open(true)} />
    </>
  );
}
