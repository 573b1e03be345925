import { changePasswordEndpoint } from '@eme/protocol/features/account/credentials';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toasts';
import { goBack } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { PasswordField } from '../components/fields';
import { StepScreen } from '../components/StepScreen';
import { useActionForm } from '../hooks/use-action-form';
import { useCredentialTexts } from '../credential-texts';

export function ChangePassword() {
  const t = useCredentialTexts();
  const { form, submit, isSubmitting } = useActionForm({
    schema: changePasswordEndpoint.input,
    defaultValues: { password: '', newPassword: '' },
    action: useSession().account.changePassword,
    onDone() {
      showToast({ text: t('passwordChanged') });
      goBack();
    },
  });
  return (
    <StepScreen title={t('changePassword')} icon={LockKeyhole} text={t('changeHint')}>
      <FormProvider {...form}>
        <PasswordField label={t('currentPassword')} next="newPassword" />
        <PasswordField isNew name="newPassword" label={t('newPassword')} next={submit} />
      </FormProvider>
      <Button large label={t('savePassword')} busy={isSubmitting} onPress={submit} />
    </StepScreen>
  );
}
