import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DetailRow, OptionRow } from '@/components/OptionRow';
import { runAction } from '@/components/toasts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { sizeText } from '@/core/i18n/size-text';
import { useDates } from '@/core/i18n/use-dates';
import { useSession } from '@/core/session';
import { useTrust } from '@/features/trust';
import { useArchiveTexts } from '../texts';

/** When the last backup was made and its size, and whatever keeps it from being current. */
export function BackupStatus() {
  const t = useArchiveTexts();
  const errors = useErrorTexts();
  const dates = useDates();
  const { archive } = useSession();
  const { phase, progress, savedAt, restoredFrom, bytes, isBackup } = useStore(archive.status);
  const isJustRecovered = useTrust(({ recovery }) => recovery.isReviewing.get());
  const when = dates.dateAndTime(isJustRecovered ? restoredFrom : savedAt);
  const problem = useStore(archive.saving.problem);
  const hints = {
    off: undefined,
    waiting: t('waiting'),
    restoring: t('restoring', { percent: Math.floor(progress * 100) }),
    behind: problem ? errors(problem.code) : t('behind'),
    current: undefined,
  };
  const isFailing = phase === 'behind' && problem !== null;
  return (
    <>
      <View role="status">
        <DetailRow
          icon={isBackup && !isFailing ? CloudCheck : CloudAlert}
          label={isBackup ? t('backedUp', { when, size: sizeText(bytes) }) : t('notBackedUp')}
          hint={hints[phase]}
        />
      </View>
      {phase === 'behind' && !isJustRecovered && (
        <OptionRow icon={CloudUpload} label={t('backUpNow')} onPress={() => runAction(() => archive.bringUpToDate())} />
      )}
    </>
  );
}
