import type { Session } from '@eme/client/session';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { use } from 'react';
import { useStore } from 'zustand';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { SessionContext } from '@/core/session';
import { NoticeStrip } from './NoticeStrip';

function WhileOffline({ session }: { session: Session }) {
  const t = useCommonTexts();
  const isOffline = useStore(session.connectionStatus, (status) => status === 'offline');
  return isOffline && <NoticeStrip icon={CloudOff} text={t('offline')} />;
}

export function OfflineStrip() {
  const session = use(SessionContext);
  return session && <WhileOffline session={session} />;
}
