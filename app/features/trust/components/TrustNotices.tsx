import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { NoticeStrip } from '@/components/NoticeStrip';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { useDeviceTexts } from '../device-texts';
import { useRecoveryTexts } from '../recovery-texts';
import { useTrust } from '../use-trust';
import { ChangedStrip } from './VerificationNotice';

/** Above the chats: the one thing about the account's safety that most needs the user. */
export function TrustNotice() {
  const t = useDeviceTexts();
  const friendIds = useStore(useSession().relations.friendIds);
  const concern = useTrust(({ devices }) => devices.concern);
  const changedId = useTrust(({ verification }) =>
    [...friendIds].find((id) => verification.statusOf(id) === 'changed'),
  );
  if (!concern) return changedId !== undefined && <ChangedStrip userId={changedId} />;
  const open = () => goTo(concern === 'oldPassword' ? 'ChangePassword' : 'Devices');
  return <NoticeStrip icon={ShieldAlert} text={t(`${concern}Notice`)} onPress={open} />;
}

/** Shown in Chats once there is something to lose, and again now and then until there is a phrase. */
export function PhraseOffer() {
  const t = useRecoveryTexts();
  const { trust, now } = useSession();
  if (useTrust(({ recovery }) => recovery.hasPhrase || recovery.remindAt.get() > now())) return null;
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Icon of={KeyRound} size={24} color="goldText" />
        <Txt size="small" style={styles.text}>
          {t('offer')}
        </Txt>
      </View>
      <View style={styles.buttons}>
        <Button look="text" label={t('later')} onPress={() => runAction(() => trust.recovery.remindLater())} />
        <Button label={t('setUp')} onPress={() => goTo('RecoveryPhrase')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    margin: theme.space.lg,
    padding: theme.space.lg,
    gap: theme.space.sm,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.card,
  },
  words: { flexDirection: 'row', gap: theme.space.md },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: theme.space.sm },
}));
