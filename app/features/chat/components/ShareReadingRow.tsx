import { attempt } from '@eme/client/core/result';
import { HIDES_READING } from '@eme/client/features/chat/model';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { SwitchRow } from '@/components/OptionRow';
import { runAction } from '@/components/toasts';
import { useSession, useSetting } from '@/core/session';
import { useMessageTexts } from '../message-texts';

export function ShareReadingRow() {
  const t = useMessageTexts();
  const { settings } = useSession();
  return (
    <SwitchRow
      icon={CheckCheck}
      label={t('shareReading')}
      hint={t('shareReadingHint')}
      value={!useSetting(HIDES_READING)}
      onChange={(isOn) => void runAction(() => attempt(() => settings.set(HIDES_READING, isOn ? null : true)))}
    />
  );
}
