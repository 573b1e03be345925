import { MAX_DEVICES } from '@eme/protocol/core/device-list/entry';
import type { OwnDevice } from '@eme/protocol/core/devices';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { OptionRow } from '@/components/OptionRow';
import { Paragraph } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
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
      <Paragraph text={t('deviceLimitHint', { count: MAX_DEVICES })} />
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
