import { verifyEmailEndpoint } from '@eme/protocol/features/account/credentials';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/Button';
import { runAction, showToast } from '@/components/toasts';
import { client } from '@/core/client';
import { goBack } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { PasswordField } from '../components/fields';
import { StepScreen } from '../components/StepScreen';
import { UnfinishedStep } from '../components/UnfinishedStep';
import { useCredentialTexts } from '../credential-texts';
import { useActionForm } from '../hooks/use-action-form';
import { useLinkAccount } from '../hooks/use-link-account';
import { lastServerAddress } from '../server-address';

/** Where a verification link leads. Unless its account is signed in here, it asks for that account's password. */
export function VerifyEmail() {
  const t = useCredentialTexts();
  const { code } = useRouteParams<'VerifyEmail'>();
  const { value: account, problem, reload } = useLinkAccount('verify', code);
  function onDone() {
    showToast({ text: t('emailVerified') });
    goBack();
  }
  const { form, submit, isSubmitting } = useActionForm({
    schema: verifyEmailEndpoint.input,
    defaultValues: { code, password: '' },
    action: ({ password }) => client.signedOut.verifyEmail(lastServerAddress(), code, password),
    onDone,
  });

  const title = t('verifyEmail');
  if (!account) return <UnfinishedStep title={title} problem={problem} retry={reload} advice={t('verifyAgain')} />;
  const handle = `@${account.handle}`;
  const { session } = client;
  if (session?.userId === account.userId) {
    const verify = () => runAction(() => session.account.verifyEmail(code), onDone);
    return (
      <StepScreen title={title} icon={MailCheck} text={t('verifyHint', { handle })}>
        <Button large label={t('itIsMine')} onPress={verify} />
      </StepScreen>
    );
  }
  return (
    <StepScreen title={title} icon={MailCheck} text={t('verifyByPassword', { handle })}>
      <FormProvider {...form}>
        <PasswordField next={submit} />
      </FormProvider>
      <Button large label={title} busy={isSubmitting} onPress={submit} />
    </StepScreen>
  );
}
