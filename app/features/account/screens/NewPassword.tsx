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
import { useLinkAccount } from '../hooks/use-link-account';
import { lastServerAddress } from '../server-address';
import { useCredentialTexts } from '../credential-texts';

/** Where a reset link leads. */
export function NewPassword() {
  const t = useCredentialTexts();
  const { code } = useRouteParams<'NewPassword'>();
  const { value: account, problem, reload } = useLinkAccount('reset', code);
  const [expiry, setExpiry] = useState<Problem>();
  const { form, submit, isSubmitting } = useActionForm({
    schema: resetPasswordEndpoint.input,
    defaultValues: { code, newPassword: '' },
    action: ({ newPassword }) => client.signedOut.redeemResetLink(lastServerAddress(), code, newPassword),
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

  if (!account || expiry)
    return <UnfinishedStep title={title} problem={expiry ?? problem} retry={reload} advice={t('resetAgain')} />;
  return (
    <StepScreen
      title={title}
      icon={LockKeyhole}
      heading={t('chooseNewPassword', { handle: `@${account.handle}` })}
      text={t('newPasswordHint')}
    >
      <FormProvider {...form}>
        <PasswordField isNew name="newPassword" label={t('newPassword')} next={submit} />
      </FormProvider>
      <Button large label={t('savePassword')} busy={isSubmitting} onPress={submit} />
    </StepScreen>
  );
}
