import type { OwnDevice } from '@eme/protocol/core/devices';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { useTrustTexts } from '../texts';
import { useTrust } from '../use-trust';
import { Digits } from './Digits';

/** On an approved device, for each that is waiting. */
export function ApproveCard({ device: { id, name } }: { device: OwnDevice }) {
  const t = useTrustTexts();
  const { devices } = useSession().trust;
  return (
    <CardSection padded title={t('isThisYou')}>
      <Txt>{t('approveHint', { name })}</Txt>
      <Digits label={t('code')} digits={devices.codeWith(id)} />
      <Button label={t('approve')} onPress={() => runAction(() => devices.approve(id))} />
      <Button look="neutral" label={t('notMe')} onPress={() => runAction(() => devices.remove(id))} />
    </CardSection>
  );
}

/** On a device that is waiting, for each that could approve it. */
export function CompareCard({ device: { id, name } }: { device: OwnDevice }) {
  const t = useTrustTexts();
  const { devices } = useSession().trust;
  const isCompared = useTrust(({ settings }) => settings.standing.get().comparedIds.includes(id));
  return (
    <CardSection padded title={t('approveThis')}>
      <Txt>{t(isCompared ? 'waitingForOther' : 'compareHint', { name })}</Txt>
      <Digits label={t('code')} digits={devices.codeWith(id)} />
      {!isCompared && <Button label={t('codesMatch')} onPress={() => runAction(() => devices.confirmCode(id))} />}
    </CardSection>
  );
}
