import AppWindow from 'lucide-react-native/icons/app-window';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { launch, type Obstacle } from '../client';
import { useCommonTexts } from '../i18n/common-texts';
import { useObstacleTexts } from '../i18n/obstacle-texts';
import { host } from '../platform/host';

/** The one page that is shown in place of the app when it cannot run here. */
export function ObstaclePage({ obstacle }: { obstacle: Obstacle }) {
  const [common, t] = [useCommonTexts(), useObstacleTexts()];
  switch (obstacle) {
    case 'insecure':
      return <EmptyState icon={ShieldAlert} title={t('insecureTitle')} hint={t('insecureHint')} />;
    case 'unsupported':
      return (
        <EmptyState icon={ShieldAlert} title={t('unsupportedTitle')} hint={t('unsupportedHint')}>
          <Button label={common('retry')} onPress={() => launch({ takeOver: false })} />
        </EmptyState>
      );
    case 'erased':
      return (
        <EmptyState icon={DatabaseZap} title={t('erasedTitle')} hint={t('erasedHint')}>
          <Button label={t('signInAgain')} onPress={() => host.forgetErasure()} />
        </EmptyState>
      );
    case 'other-tab':
      return (
        <EmptyState icon={AppWindow} title={t('otherTabTitle')} hint={t('otherTabHint')}>
          <Button label={t('useHere')} onPress={() => launch({ takeOver: true })} />
        </EmptyState>
      );
  }
}
