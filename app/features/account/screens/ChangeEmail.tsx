import { changeEmailEndpoint } from '@eme/protocol/features/account/credentials';
import AtSign from 'lucide-react-native/icons/at-sign';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toasts';
import { goBack } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession } from '@/core/session';
import { EmailField, PasswordField } from '../components/fields';
import { StepScreen } from '../components/StepScreen';
import { useCredentialTexts } from '../credential-texts';
import { useActionForm } from '../hooks/use-action-form';

export function ChangeEmail() {
  const t = useCredentialTexts();
  const { hasPassword } = useRouteParams<'ChangeEmail'>();
  const { form, submit, isSubmitting } = useActionForm({
    schema: changeEmailEndpoint.input,
    defaultValues: { email: '', password: hasPassword ? '' : undefined },
    action: useSession().account.changeEmail,
    onDone({ email }) {
      showToast({ text: t('emailChanged', { email }) });
      goBack();
    },
  });
  return (
    <StepScreen title={t('changeEmail')} icon={AtSign} text={t('changeEmailHint')}>
      <FormProvider {...form}>
        <EmailField label={t('newEmail')} next={hasPassword ? 'password' : submit} />
        {hasPassword && <PasswordField next={submit} />}
      </FormProvider>
      <Button large label={t('changeEmail')} busy={isSubmitting} onPress={submit} />
    </StepScreen>
  );
}
