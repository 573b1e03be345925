import { deleteAccountEndpoint } from '@eme/protocol/features/account/credentials';
import UserX from 'lucide-react-native/icons/user-x';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/confirm';
import { showToast } from '@/components/toasts';
import { client } from '@/core/client';
import { useDates } from '@/core/i18n/use-dates';
import { goHome } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { useMe } from '@/features/people';
import { PasswordField } from '../components/fields';
import { StepScreen } from '../components/StepScreen';
import { useActionForm } from '../hooks/use-action-form';
import { useCredentialTexts } from '../credential-texts';

export function DeleteAccount() {
  const t = useCredentialTexts();
  const { hasPassword } = useRouteParams<'DeleteAccount'>();
  const handle = `@${useMe().handle}`;
  const dates = useDates();
  function announce(dueAt?: number) {
    if (!dueAt) return showToast({ text: t('accountDeleted') });
    goHome();
    showToast({ text: t('deletionWaits', { when: dates.dateAndTime(dueAt) }) });
  }
  const { form, submit, isSubmitting } = useActionForm({
    schema: deleteAccountEndpoint.input,
    defaultValues: hasPassword ? { password: '' } : {},
    action: async ({ password }) => {
      const result = await client.deleteAccount(password);
      if (result.ok) announce(result.value);
      return result;
    },
  });

  async function confirm() {
    if (!(await form.trigger())) return;
    const question = { title: t('deleteQuestion', { handle }), message: t('deleteWarning'), action: t('delete') };
    if (await askToConfirm({ ...question, danger: true })) await submit();
  }

  return (
    <StepScreen title={t('deleteAccount')} icon={UserX} heading={t('deleteWarning')} text={t('deleteHint', { handle })}>
      <FormProvider {...form}>{hasPassword && <PasswordField next={confirm} />}</FormProvider>
      <Button large look="red" label={t('deleteAccount')} busy={isSubmitting} onPress={confirm} />
    </StepScreen>
  );
}
