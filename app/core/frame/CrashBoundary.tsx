import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useCommonTexts } from '../i18n/common-texts';
import { useObstacleTexts } from '../i18n/obstacle-texts';
import { goBack, navigationRef } from '../navigation/navigator';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const [common, t] = [useCommonTexts(), useObstacleTexts()];
  return (
    <EmptyState icon={TriangleAlert} title={t('crashedTitle')} hint={t('crashedHint')}>
      <Button label={common('retry')} onPress={() => resetErrorBoundary()} />
      {navigationRef.isReady() && navigationRef.canGoBack() && (
        <Button look="text" label={common('back')} onPress={goBack} />
      )}
    </EmptyState>
  );
}

/** Shows an error with a way on in place of whatever inside it fails to draw. A new `resetKey` tries again. */
export function CrashBoundary({ resetKey, children }: { resetKey?: unknown; children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} resetKeys={[resetKey]}>
      {children}
    </ErrorBoundary>
  );
}
