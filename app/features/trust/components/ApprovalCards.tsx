import type { OwnSignIn } from '@eme/client/features/trust/index';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { Spinner } from '@/components/Spinner';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { useDeviceTexts } from '../device-texts';
import { useNotMe } from '../use-removal';
import { useSignInWords } from '../use-sign-in-words';
import { useTrust } from '../use-trust';
import { Digits } from './Digits';

const useExchange = (otherId: string) =>
  useTrust(({ approvals }) => {
    const exchange = approvals.exchanges.get(otherId);
    return exchange && { code: approvals.codeWith(otherId), isConfirmed: exchange.isConfirmed };
  });

/** On a listed device, for each that waits. */
export function ApproveCard({ signIn }: { signIn: OwnSignIn }) {
  const t = useDeviceTexts();
  const { approvals } = useSession().trust;
  const { id } = signIn;
  const name = useSignInWords().fullNameOf(signIn);
  const exchange = useExchange(id);
  const code = exchange?.code;
  const notMe = useNotMe(signIn);
  return (
    <CardSection padded title={t('isThisYou')}>
      <Txt aria-live="polite">
        {t(!exchange ? 'asksToJoin' : !code ? 'openThere' : exchange.isConfirmed ? 'finishThere' : 'compareThere', {
          name,
        })}
      </Txt>
      {!exchange && <Button label={t('showCode')} onPress={() => runAction(() => approvals.begin(id))} />}
      {exchange && (code ? <Digits label={t('code')} digits={code} /> : <Spinner />)}
      {code && !exchange.isConfirmed && (
        <Button label={t('approve')} onPress={() => runAction(() => approvals.confirm(id, code))} />
      )}
      <Button look="neutral" label={t('notMe')} onPress={notMe} />
    </CardSection>
  );
}

/** On a device that waits, for each listed one that has begun to approve it. */
export function CompareCode({ approverId }: { approverId: string }) {
  const t = useDeviceTexts();
  const { approvals } = useSession().trust;
  const approver = useTrust(({ devices }) => devices.all().find(({ id }) => id === approverId));
  const name = useSignInWords().nameOf(approver);
  const { code, isConfirmed } = useExchange(approverId) ?? {};
  if (!code) return <Spinner />;
  return (
    <>
      <Txt aria-live="polite">{t(isConfirmed ? 'approveThere' : 'compareHere', { name })}</Txt>
      <Digits label={t('code')} digits={code} />
      {!isConfirmed && (
        <Button label={t('codesMatch')} onPress={() => runAction(() => approvals.confirm(approverId, code))} />
      )}
      {!isConfirmed && (
        <Txt size="small" color="quiet">
          {t('ifCodesDiffer')}
        </Txt>
      )}
    </>
  );
}
