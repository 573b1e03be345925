import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useStore } from 'zustand';
import { NoticeStrip } from '@/components/NoticeStrip';
import { runAction } from '@/components/toasts';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { useTrust } from '@/features/trust';
import { useArchiveTexts } from '../texts';

/** Above the chats, and above an open one, while history is on its way. */
export function RestoreNotice() {
  const t = useArchiveTexts();
  const { archive } = useSession();
  const phase = useStore(archive.status, (status) => (status.phase === 'behind' ? 'current' : status.phase));
  const percent = useStore(archive.status, ({ progress }) => (phase === 'restoring' ? Math.floor(progress * 100) : 0));
  const wasIncomplete = useStore(archive.status, (status) => status.wasIncomplete);
  const isPaused = useStore(archive.reading.problem) !== null;
  const hasPhrase = useTrust(({ recovery }) => recovery.hasPhrase);

  if (phase === 'waiting' && hasPhrase)
    return (
      <NoticeStrip icon={History} text={`${t('waiting')} ${t('orUsePhrase')}`} onPress={() => goTo('UsePhrase')} />
    );
  if (phase === 'waiting') return <NoticeStrip icon={History} text={t('waiting')} />;
  if (phase === 'restoring')
    return <NoticeStrip icon={History} text={t(isPaused ? 'restoringPaused' : 'restoring', { percent })} />;
  const dismiss = () => void runAction(() => archive.dismissIncomplete());
  return wasIncomplete && <NoticeStrip icon={CloudAlert} text={t('incomplete')} onPress={dismiss} />;
}
