import type { Problem } from '@eme/protocol/core/errors';
import { resetPasswordEndpoint } from '@eme/protocol/features/account/credentials';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toasts';
import { client } from '@/core/client';
import { goBack } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { PasswordField } from '../components/fields';
import { StepScreen } from '../components/StepScreen';
import { UnfinishedStep } from '../components/UnfinishedStep';
import { useActionForm } from '../hooks/use-action-form';
import { lastServerAddress } from '../server-address';
import { useCredentialTexts } from '../credential-texts';

/** Where a reset link leads. */
export function NewPassword() {
  const t = useCredentialTexts();
  const [expiry, setExpiry] = useState<Problem>();
  const { form, submit, isSubmitting } = useActionForm({
    schema: resetPasswordEndpoint.input,
    defaultValues: { code: useRouteParams<'NewPassword'>().code, newPassword: '' },
    action: ({ code, newPassword }) => client.signedOut.redeemResetLink(lastServerAddress(), code, newPassword),
    onDone() {
      showToast({ text: t('passwordReset') });
      goBack();
    },
    onProblem(problem) {
      if (problem.code === 'link_expired') setExpiry(problem);
      return problem.code === 'link_expired';
    },
  });
  const title = t('resetTitle');

  if (expiry) return <UnfinishedStep title={title} problem={expiry} retry={submit} advice={t('resetAgain')} />;
  return (
    <StepScreen title={title} icon={LockKeyhole} heading={t('chooseNewPassword')} text={t('newPasswordHint')}>
      <FormProvider {...form}>
        <PasswordField isNew name="newPassword" label={t('newPassword')} next={submit} />
      </FormProvider>
      <Button large label={t('savePassword')} busy={isSubmitting} onPress={submit} />
    </StepScreen>
  );
}
