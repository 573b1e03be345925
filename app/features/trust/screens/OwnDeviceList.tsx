import { useEffect } from 'react';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { ApproveCard } from '../components/ApprovalCards';
import { OwnWaits } from '../components/OwnWaits';
import { SignInRows } from '../components/SignInRows';
import { useDeviceTexts } from '../device-texts';
import { useTrust } from '../use-trust';

export function OwnDeviceList() {
  const { trust, lifetime } = useSession();
  const { devices } = trust;
  const waiting = useTrust(() => devices.waiting());
  const hasNews = useTrust(() => devices.unseen().length > 0 || devices.hasUnseenPhrase);
  useEffect(() => void runAction(() => devices.refresh()), [devices]);
  useEffect(() => void (hasNews && lifetime.background(devices.markSeen())), [hasNews, devices, lifetime]);
  return (
    <Screen header={<ScreenHeader title={useDeviceTexts()('devices')} />}>
      <ScrollColumn>
        <OwnWaits />
        {waiting.map((signIn) => (
          <ApproveCard key={signIn.id} signIn={signIn} />
        ))}
        <SignInRows />
      </ScrollColumn>
    </Screen>
  );
}
