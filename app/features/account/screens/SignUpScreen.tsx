import { signUpEndpoint } from '@eme/protocol/features/account/api';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { client } from '@/core/client';
import { useSignInPurpose } from '../opening-link';
import { EmailField, NewProfileFields, PasswordField, ServerField } from '../components/fields';
import { SocialButton } from '../components/SocialButton';
import { useActionForm } from '../hooks/use-action-form';
import { lastServerAddress, serverAddressSchema } from '../server-address';
import { noteInvitationNeeded } from '../sign-in-options';
import { useAccountTexts } from '../texts';

const schema = signUpEndpoint.input.extend({ server: serverAddressSchema });

export function SignUpScreen() {
  const t = useAccountTexts();
  const invitation = useSignInPurpose((purpose) => purpose.invitation ?? '');
  const { form, submit, isSubmitting } = useActionForm({
    schema,
    defaultValues: { invitation, displayName: '', handle: '', email: '', password: '', server: lastServerAddress() },
    action: ({ server, ...fields }) => client.signUp(server, fields).then(noteInvitationNeeded),
  });
  return (
    <Screen header={<ScreenHeader title={t('createAccount')} />}>
      <ScrollColumn form>
        <FormProvider {...form}>
          <ServerField next="displayName" />
          <NewProfileFields next="email" />
          <EmailField next="password" />
          <PasswordField isNew next={submit} />
        </FormProvider>
        <Button large label={t('createAccount')} busy={isSubmitting} onPress={submit} />
        <SocialButton />
      </ScrollColumn>
    </Screen>
  );
}
