import type { Session } from '@eme/client/session';
import { dismissQuestion } from '@/components/confirm';
import { endToasts } from '@/components/toasts';
import { client } from '../client';
import { useFeatureParts } from '../feature';
import { ScreenStack } from '../navigation/ScreenStack';
import { SessionContext } from '../session';
import { Slot } from '../Slot';
import { HomeFrame, Panes } from './HomeFrame';
import { useActiveTab } from './TabBar';

client.state.subscribe((_state, before) => {
  if (before.status !== 'signed-in') return;
  dismissQuestion();
  endToasts();
  useActiveTab.setState(null, true);
});

export function SignedInFrame({ session }: { session: Session }) {
  const screens = [{ Home: HomeFrame }, ...useFeatureParts('screens')];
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
