import { MAX_DEVICES, type OwnDevice } from '@eme/protocol/core/devices';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native-unistyles';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { Txt } from '@/components/Txt';
import { useDates } from '@/core/i18n/use-dates';
import { useAccountTexts } from '../texts';

interface Props {
  devices: OwnDevice[];
  onChoose: (deviceId: string) => unknown;
  onClose: () => void;
}

export function DeviceLimitSheet({ devices, onChoose, onClose }: Props) {
  const t = useAccountTexts();
  const dates = useDates();
  return (
    <Sheet title={t('deviceLimitTitle')} onClose={onClose}>
      <Txt color="quiet" style={styles.hint}>
        {t('deviceLimitHint', { count: MAX_DEVICES })}
      </Txt>
      {devices.map(({ id, name, lastSeen }) => (
        <OptionRow
          key={id}
          icon={Smartphone}
          label={name}
          hint={t('lastSeen', { day: dates.day(lastSeen) })}
          onPress={() => onChoose(id)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  hint: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm },
}));
