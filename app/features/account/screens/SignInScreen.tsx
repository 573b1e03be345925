import { signInEndpoint } from '@eme/protocol/features/account/api';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { Screen, ScrollColumn } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { client } from '@/core/client';
import { goTo } from '@/core/navigation/navigator';
import { Slot } from '@/core/Slot';
import { useSignInPurpose, useOpeningLink } from '../opening-link';
import { ConsentNotice } from '../components/ConsentNotice';
import { EmailField, PasswordField, ServerField } from '../components/fields';
import { SocialButton } from '../components/SocialButton';
import { Welcome } from '../components/Welcome';
import { enter } from '../enter';
import { useActionForm } from '../hooks/use-action-form';
import { lastServerAddress, serverAddressSchema } from '../server-address';
import { loadSignInOptions } from '../sign-in-options';
import { useAccountTexts } from '../texts';

const schema = signInEndpoint.input.extend({ server: serverAddressSchema });

export function SignInScreen() {
  const t = useAccountTexts();
  const { form, submit, isSubmitting } = useActionForm({
    schema,
    defaultValues: { email: '', password: '', server: lastServerAddress() },
    action: ({ server, ...credentials }) => enter(server, credentials),
    onDone: () => useSignInPurpose.getState().visitor && form.resetField('password'),
  });
  const hasExpired = useStore(client.state, (state) => state.status === 'signed-out' && state.expired);
  const consentId = useSignInPurpose((purpose) => purpose.consentId);
  useOpeningLink();
  useEffect(() => void loadSignInOptions(), []);
  const forgot = () => goTo('ForgotPassword', { email: form.getValues('email') });

  return (
    <Screen>
      <ScrollColumn form top={<Welcome />}>
        <Slot name="SignInNotice" hasExpired={hasExpired} />
        {consentId !== undefined && <ConsentNotice consentId={consentId} />}
        <CardSection padded>
          <FormProvider {...form}>
            <ServerField next="email" />
            <EmailField next="password" />
            <PasswordField next={submit} />
          </FormProvider>
          <Button large label={t('signIn')} busy={isSubmitting} onPress={submit} />
          <SocialButton />
          <View>
            <Button look="text" label={t('forgotPassword')} onPress={forgot} />
            <View style={styles.signUp}>
              <Txt color="quiet">{t('newHere')}</Txt>
              <Button look="text" label={t('createAccount')} onPress={() => goTo('SignUp')} />
            </View>
          </View>
        </CardSection>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signUp: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
