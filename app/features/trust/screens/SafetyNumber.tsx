import { useEffect } from 'react';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { DetailRow } from '@/components/OptionRow';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession } from '@/core/session';
import { useNameOf } from '@/features/people';
import { Digits } from '../components/Digits';
import { useVerificationOf, VERIFICATION_ICONS } from '../components/VerificationNotice';
import { useTrustTexts } from '../texts';
import { useTrust } from '../use-trust';

export function SafetyNumber() {
  const t = useTrustTexts();
  const { verification } = useSession().trust;
  const { userId } = useRouteParams<'SafetyNumber'>();
  const name = useNameOf(userId);
  const status = useVerificationOf(userId);
  const [digits, identity] = useTrust(() => [verification.safetyNumberWith(userId), verification.identityOf(userId)]);
  useEffect(() => void runAction(() => verification.refresh(userId)), [verification, userId]);

  return (
    <Screen header={<ScreenHeader title={t('safetyNumber')} subtitle={name} />}>
      <ScrollColumn>
        <CardSection>
          <DetailRow
            icon={VERIFICATION_ICONS[status]}
            label={t(status)}
            hint={status === 'unverified' ? undefined : t(`${status}Hint`, { name })}
          />
        </CardSection>
        <CardSection padded>
          {digits && <Digits label={t('safetyNumber')} digits={digits} />}
          <Txt color="quiet">{t(digits ? 'safetyHint' : 'noNumberYet', { name })}</Txt>
          {digits && identity && status !== 'verified' && (
            <Button
              label={t('markVerified')}
              onPress={() => runAction(() => verification.markVerified(userId, identity))}
            />
          )}
          {identity && status === 'changed' && (
            <Button
              look="neutral"
              label={t('acceptChange')}
              onPress={() => runAction(() => verification.accept(userId, identity))}
            />
          )}
          {status === 'verified' && (
            <Button
              look="neutral"
              label={t('unverify')}
              onPress={() => runAction(() => verification.endVerification(userId))}
            />
          )}
        </CardSection>
      </ScrollColumn>
    </Screen>
  );
}
