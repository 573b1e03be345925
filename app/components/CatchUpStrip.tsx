import type { FeatureSync } from '@eme/client/core/sync/feature-sync';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useStore } from 'zustand';
import { useObstacleTexts } from '@/core/i18n/obstacle-texts';
import { NoticeStrip } from './NoticeStrip';

/** Tells a feature's own screen that what it shows may be old. */
export function CatchUpStrip({ sync }: { sync: Pick<FeatureSync, 'problem' | 'retry'> }) {
  const t = useObstacleTexts();
  const hasFailed = useStore(sync.problem, (problem) => problem !== null);
  return hasFailed && <NoticeStrip icon={RefreshCw} text={t('notUpdated')} onPress={() => void sync.retry()} />;
}
