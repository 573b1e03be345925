import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Txt } from '@/components/Txt';
import { usePreferences } from '@/core/preferences';
import { useSession } from '@/core/session';
import { stayConnected } from '../background';
import { offerToStayConnected } from '../offer-service';
import { useNotificationTexts } from '../texts';
import { askForPermission, usePermission } from '../use-permission';

/** Asks once there is a conversation to be notified of. */
export function PermissionInvitation() {
  const t = useNotificationTexts();
  const permission = usePermission();
  const isDeclined = usePreferences(({ declinedNotifications }) => declinedNotifications);
  const isUndecided = usePreferences(({ staysConnected }) => staysConnected === undefined);
  const hasChatted = useStore(useSession().chat.chats.table.rows, (chats) => {
    for (const { latest, state } of chats.values()) if (state === 'active' && latest?.type === 'message') return true;
    return false;
  });
  // Android before 13 allows notifications from the start, so only the service is left to offer.
  const offersService = permission === 'granted' && stayConnected !== undefined && isUndecided;
  if (!hasChatted || !(offersService || (permission === 'unasked' && !isDeclined))) return null;
  const decline = () =>
    usePreferences.setState(offersService ? { staysConnected: false } : { declinedNotifications: true });
  const accept = () => (offersService ? offerToStayConnected() : askForPermission().then(decline));
  return (
    <View style={styles.strip}>
      <Txt size="small" style={styles.text}>
        {t(offersService ? 'serviceInvitation' : 'invitation')}
      </Txt>
      <Button look="text" label={t('turnOn')} onPress={accept} />
      <IconButton icon={X} label={t('notNow')} color="quiet" onPress={decline} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: theme.space.xs,
    paddingLeft: theme.space.lg,
    backgroundColor: theme.colors.goldWash,
  },
  text: { flex: 1 },
}));
