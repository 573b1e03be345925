import type { ConsentGiver } from '@eme/client/features/account/signed-out';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { DetailRow } from '@/components/OptionRow';
import { showProblem } from '@/components/toasts';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useRouteParams } from '@/core/navigation/routes';
import { useSignInPurpose } from '../opening-link';
import { browser } from '../browser';
import { StepScreen } from '../components/StepScreen';
import { UnfinishedStep } from '../components/UnfinishedStep';
import { useConsentRequest } from '../hooks/use-consent-request';
import { useAccountTexts } from '../texts';
import { useCredentialTexts } from '../credential-texts';

export function Consent({ person, answer, onTooOld }: ConsentGiver & { onTooOld?: (app: string) => void }) {
  const t = useCredentialTexts();
  const account = useAccountTexts();
  const common = useCommonTexts();
  const { consentId } = useRouteParams<'Consent'>();
  const { value, problem, reload } = useConsentRequest(consentId);
  const title = account('signIn');
  if (!value) return <UnfinishedStep title={title} problem={problem} retry={reload} advice={t('consentAgain')} />;

  const { appName: app, scopes } = value;
  async function reply(allow: boolean) {
    const result = await answer(consentId, allow);
    if (result.ok) void browser.visit(result.value);
    else if (result.problem.code === 'sign_in_again' && onTooOld) onTooOld(app);
    else showProblem(result.problem, () => reply(allow));
  }
  const text = t('consentHint', { app, handle: `@${person.handle}` });
  return (
    <StepScreen title={title} icon={Link} heading={t('consentQuestion', { app })} text={text}>
      <CardSection title={t('itGets', { app })}>
        <DetailRow icon={Fingerprint} label={t('accountId')} />
        {scopes.includes('profile') && (
          <DetailRow icon={UserRound} label={t('profileClaims')} hint={person.displayName} />
        )}
        {scopes.includes('email') && <DetailRow icon={Mail} label={t('mailClaim')} hint={person.mailAddress} />}
      </CardSection>
      <Button large label={t('allow')} onPress={() => reply(true)} />
      <Button look="quiet" label={common('cancel')} onPress={() => reply(false)} />
    </StepScreen>
  );
}

export function VisitorConsent() {
  const visitor = useSignInPurpose((purpose) => purpose.visitor);
  return visitor && <Consent {...visitor} />;
}
