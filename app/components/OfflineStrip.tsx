import type { Session } from '@eme/client/session';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use } from 'react';
import { useStore } from 'zustand';
import { usePane } from '@/core/frame/panes';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useObstacleTexts } from '@/core/i18n/obstacle-texts';
import { goTo } from '@/core/navigation/navigator';
import { SessionContext } from '@/core/session';
import { NoticeStrip } from './NoticeStrip';

function WhileOffline({ session }: { session: Session }) {
  const [common, t, errorText] = [useCommonTexts(), useObstacleTexts(), useErrorTexts()];
  const isOffline = useStore(session.connectionStatus, (status) => status === 'offline');
  const code = useStore(session.connectionProblem, (problem) => problem?.code);
  switch (code) {
    case 'app_outdated':
    case 'server_outdated':
      return <NoticeStrip icon={TriangleAlert} text={errorText(code)} />;
    case 'device_full':
      return <NoticeStrip icon={HardDrive} text={t('deviceFull')} onPress={() => goTo('FreeSpace')} />;
    case 'device_failed':
      return <NoticeStrip icon={TriangleAlert} text={t('deviceFailed')} />;
    default:
      return isOffline && <NoticeStrip icon={CloudOff} text={common('offline')} />;
  }
}

/** Says that nothing is arriving, and why. */
export function OfflineStrip() {
  const session = use(SessionContext);
  // Beside a list, the list's header says it.
  return usePane() !== 'detail' && session && <WhileOffline session={session} />;
}
