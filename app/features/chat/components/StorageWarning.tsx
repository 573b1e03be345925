import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
import { Txt } from '@/components/Txt';
import { isStorageKept } from '@/core/client';
import { useObstacleTexts } from '@/core/i18n/obstacle-texts';
import { goTo } from '@/core/navigation/navigator';
import { usePreferences } from '@/core/preferences';

function ProtectionSheet({ onClose }: { onClose: () => void }) {
  const t = useObstacleTexts();
  function openRecoveryPhrase() {
    onClose();
    goTo('RecoveryPhrase');
  }
  return (
    <Sheet title={t('protectTitle')} onClose={onClose}>
      <Paragraph text={t('protectWhy')} />
      <Paragraph text={t('protectInstall')} />
      <Paragraph text={t('protectRecovery')} />
      <Gutter>
        <Button label={t('recoveryPhrase')} onPress={openRecoveryPhrase} />
      </Gutter>
    </Sheet>
  );
}

/** Says that the browser has refused to keep the app's storage for good, and offers the two remedies. */
export function StorageWarning() {
  const t = useObstacleTexts();
  const isKept = useStore(isStorageKept);
  const isDismissed = usePreferences(({ dismissedStorageWarning }) => dismissedStorageWarning);
  const [isOpen, setOpen] = useState(false);
  if (isKept || isDismissed) return null;
  const dismiss = () => usePreferences.setState({ dismissedStorageWarning: true });
  return (
    <View style={styles.strip}>
      <Txt size="small" style={styles.text}>
        {t('mayErase')}
      </Txt>
      <Button look="text" label={t('protect')} onPress={() => setOpen(true)} />
      <IconButton icon={X} label={t('notNow')} color="quiet" onPress={dismiss} />
      {isOpen && <ProtectionSheet onClose={() => setOpen(false)} />}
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
