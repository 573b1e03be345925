import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { CardSection } from '@/components/CardSection';
import { OptionRow } from '@/components/OptionRow';
import { useLoaded } from '@/components/use-loaded';
import { useDates } from '@/core/i18n/use-dates';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { useTrust } from '@/features/trust';
import { useArchiveTexts } from '../texts';
import { BackupStatus } from './BackupStatus';

/** Without a recovery phrase the archive is no backup, so nothing is said of it. */
export function BackupSettings() {
  const t = useArchiveTexts();
  const dates = useDates();
  const isAdmitted = useTrust((trust) => trust.admission() === 'approved');
  const hasPhrase = useTrust(({ recovery }) => recovery.hasPhrase);
  const keptUntil = useLoaded(useSession().archive.kept.deadline).value;
  if (!isAdmitted || (!hasPhrase && keptUntil === undefined)) return null;
  return (
    <CardSection title={t('backup')}>
      {hasPhrase && <BackupStatus />}
      {keptUntil !== undefined && (
        <OptionRow
          icon={History}
          label={t('earlier')}
          hint={t('earlierUntil', { when: dates.dateAndTime(keptUntil) })}
          onPress={() => goTo('EarlierChats')}
        />
      )}
    </CardSection>
  );
}
