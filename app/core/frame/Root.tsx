import type { Session } from '@eme/client/session';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentType } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { dismissQuestion } from '@/components/confirm';
import { EmptyState } from '@/components/EmptyState';
import { endToasts } from '@/components/toasts';
import { client, obstacle } from '../client';
import { useFeatureParts } from '../feature';
import { useCommonTexts } from '../i18n/common-texts';
import { useErrorTexts } from '../i18n/error-texts';
import { useObstacleTexts } from '../i18n/obstacle-texts';
import { ScreenStack } from '../navigation/ScreenStack';
import { SessionContext } from '../session';
import { Slot } from '../Slot';
import { HomeFrame, Panes } from './HomeFrame';
import { ObstaclePage } from './ObstaclePage';
import { useActiveTab } from './TabBar';

const merged = (parts: object[]) => Object.assign({}, ...parts) as Record<string, ComponentType>;

client.state.subscribe((_state, before) => {
  if (before.status !== 'signed-in') return;
  dismissQuestion();
  endToasts();
  useActiveTab.setState(null, true);
});

function SignedIn({ session }: { session: Session }) {
  const screens = merged([{ Home: HomeFrame }, ...useFeatureParts('screens')]);
  const addresses = useFeatureParts('address');
  const overlays = useFeatureParts('Overlay');
  return (
    <SessionContext value={session}>
      <Slot name="WindowBar" />
      <ScreenStack
        screens={screens}
        addresses={addresses}
        layout={({ state, children }) => <Panes opened={state.routes[1]}>{children}</Panes>}
      />
      {overlays.map((Overlay, index) => (
        <Overlay key={index} />
      ))}
    </SessionContext>
  );
}

/** Chooses between the signed-in app, the sign-in screens, and the reasons that neither can be shown. */
export function Root() {
  const t = useCommonTexts();
  const obstacleText = useObstacleTexts();
  const errorText = useErrorTexts();
  const blockedBy = useStore(obstacle);
  const state = useStore(client.state);
  const signedOutScreens = merged(useFeatureParts('signedOutScreens'));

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
    case 'signed-in':
      return <SignedIn session={state.session} />;
  }
}
