import { askToResetEndpoint } from '@eme/protocol/features/account/credentials';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/Button';
import { client } from '@/core/client';
import { goBack } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { EmailField, ServerField } from '../components/fields';
import { StepScreen } from '../components/StepScreen';
import { useActionForm } from '../hooks/use-action-form';
import { mailLanguage } from '../mail-language';
import { lastServerAddress, serverAddressSchema } from '../server-address';
import { useCredentialTexts } from '../credential-texts';

const schema = askToResetEndpoint.input.pick({ email: true }).extend({ server: serverAddressSchema });

export function ForgotPassword() {
  const t = useCredentialTexts();
  const [sentTo, setSentTo] = useState<string>();
  const { form, submit, isSubmitting } = useActionForm({
    schema,
    defaultValues: { email: useRouteParams<'ForgotPassword'>().email, server: lastServerAddress() },
    action: ({ server, email }) => client.signedOut.askToReset(server, { email, language: mailLanguage() }),
    onDone: ({ email }) => setSentTo(email),
  });
  const title = t('resetTitle');

  if (sentTo) {
    return (
      <StepScreen title={title} icon={MailCheck} heading={t('checkEmail')} text={t('resetSent', { email: sentTo })}>
        <Button large label={t('backToSignIn')} onPress={goBack} />
        <Button look="text" label={t('sendAgain')} onPress={() => setSentTo(undefined)} />
      </StepScreen>
    );
  }
  return (
    <StepScreen title={title} icon={KeyRound} text={t('resetHint')}>
      <FormProvider {...form}>
        <ServerField next="email" />
        <EmailField next={submit} />
      </FormProvider>
      <Button large label={t('sendLink')} busy={isSubmitting} onPress={submit} />
    </StepScreen>
  );
}
