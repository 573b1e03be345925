import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { OptionRow } from '@/components/OptionRow';
import { goTo } from '@/core/navigation/navigator';
import { useDeviceTexts } from '../device-texts';
import { useRecoveryTexts } from '../recovery-texts';
import { useTrust } from '../use-trust';

export function PrivacyRows() {
  const t = useRecoveryTexts();
  const deviceTexts = useDeviceTexts();
  const hasPhrase = useTrust(({ recovery }) => recovery.hasPhrase);
  if (useTrust((trust) => trust.admission() !== 'approved')) return null;
  return (
    <>
      <OptionRow icon={MonitorSmartphone} label={deviceTexts('devices')} onPress={() => goTo('Devices')} />
      <OptionRow
        icon={KeyRound}
        label={t('phrase')}
        hint={hasPhrase ? undefined : t('notSetUp')}
        onPress={() => goTo('RecoveryPhrase')}
      />
    </>
  );
}
