import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { goHome } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { StepScreen } from '@/features/account';
import { PhraseForm } from '@/features/trust';
import { useArchiveTexts } from '../texts';

/** For a recovery phrase that is found after starting over. */
export function EarlierChats() {
  const t = useArchiveTexts();
  const { kept } = useSession().archive;
  return (
    <StepScreen title={t('earlier')} icon={History} text={t('earlierHint')}>
      <PhraseForm
        label={t('earlierPhrase')}
        action={t('bringBack')}
        onSubmit={(typed) => kept.open(typed)}
        onDone={goHome}
      />
    </StepScreen>
  );
}
