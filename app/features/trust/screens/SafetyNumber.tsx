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
  const digits = useTrust(() => verification.safetyNumberWith(userId).digits);
  const { deviceIds } = verification.safetyNumberWith(userId);
  const mark = (ids: string[] | null) => runAction(() => verification.markVerified(userId, ids));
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
          <Digits label={t('safetyNumber')} digits={digits} />
          <Txt color="quiet">{t('safetyHint', { name })}</Txt>
          {status !== 'verified' && (
            <Button
              label={t(status === 'changed' ? 'approveDevice' : 'markVerified')}
              disabled={deviceIds.length === 0}
              onPress={() => mark(deviceIds)}
            />
          )}
          {status !== 'unverified' && <Button look="neutral" label={t('unverify')} onPress={() => mark(null)} />}
        </CardSection>
      </ScrollColumn>
    </Screen>
  );
}
