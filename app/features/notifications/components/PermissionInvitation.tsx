import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Txt } from '@/components/Txt';
import { usePreferences } from '@/core/preferences';
import { useSession } from '@/core/session';
import { useNotificationTexts } from '../texts';
import { askForPermission, usePermission } from '../use-permission';

/** Asks once there is a conversation to be notified of. */
export function PermissionInvitation() {
  const t = useNotificationTexts();
  const permission = usePermission();
  const isDeclined = usePreferences(({ declinedNotifications }) => declinedNotifications);
  const hasChatted = useStore(useSession().chat.chats.table.rows, (chats) => {
    for (const { latest, state } of chats.values()) if (state === 'active' && latest?.type === 'message') return true;
    return false;
  });
  if (permission !== 'unasked' || isDeclined || !hasChatted) return null;
  const decline = () => usePreferences.setState({ declinedNotifications: true });
  return (
    <View style={styles.strip}>
      <Txt size="small" style={styles.text}>
        {t('invitation')}
      </Txt>
      <Button look="text" label={t('turnOn')} onPress={() => askForPermission().then(decline)} />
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
