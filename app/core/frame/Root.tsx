import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { client, obstacle } from '../client';
import { useFeatureParts } from '../feature';
import { useCommonTexts } from '../i18n/common-texts';
import { useErrorTexts } from '../i18n/error-texts';
import { useObstacleTexts } from '../i18n/obstacle-texts';
import { ScreenStack } from '../navigation/ScreenStack';
import { signedInPart } from '../signed-in-part';
import { ObstaclePage } from './ObstaclePage';

/** Chooses between the signed-in app, the sign-in screens, and the reasons that neither can be shown. */
export function Root() {
  const t = useCommonTexts();
  const obstacleText = useObstacleTexts();
  const errorText = useErrorTexts();
  const blockedBy = useStore(obstacle);
  const state = useStore(client.state);
  const signedOutScreens = useFeatureParts('signedOutScreens');

  if (blockedBy) return <ObstaclePage obstacle={blockedBy} />;
  switch (state.status) {
    case 'starting':
      return null;
    case 'broken':
      return (
        <EmptyState icon={TriangleAlert} title={obstacleText('brokenTitle')} hint={errorText(state.problem.code)}>
          <Button label={t('retry')} onPress={() => client.start()} />
        </EmptyState>
      );
    case 'signed-out':
      return <ScreenStack screens={signedOutScreens} />;
    case 'signed-in': {
      const { SignedIn } = signedInPart();
      return <SignedIn session={state.session} />;
    }
  }
}
