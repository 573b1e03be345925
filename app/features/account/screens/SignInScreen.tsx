import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { ControlledField } from '@/components/ControlledField';
import { NoticeStrip } from '@/components/NoticeStrip';
import { Screen, ScrollColumn } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { client } from '@/core/client';
import { goTo } from '@/core/navigation/navigator';
import { DeviceLimitSheet } from '../components/DeviceLimitSheet';
import { ServerField } from '../components/ServerField';
import { Welcome } from '../components/Welcome';
import { useSignInForm } from '../hooks/use-sign-in-form';
import { EMAIL_INPUT } from '../inputs';
import { useAccountTexts } from '../texts';

export function SignInScreen() {
  const t = useAccountTexts();
  const { form, submit, devicesAtLimit, keepDevices } = useSignInForm();
  const { control, formState, setFocus } = form;
  const hasExpired = useStore(client.state, (state) => state.status === 'signed-out' && state.expired);
  return (
    <Screen>
      <ScrollColumn form top={<Welcome />}>
        {hasExpired && <NoticeStrip icon={Info} text={t('sessionEnded')} />}
        <CardSection padded>
          <ServerField control={control} />
          <ControlledField
            control={control}
            name="email"
            label={t('email')}
            {...EMAIL_INPUT}
            onSubmitEditing={() => setFocus('password')}
          />
          <ControlledField
            control={control}
            name="password"
            label={t('password')}
            secureTextEntry
            autoCapitalize="none"
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={() => void submit()}
          />
          <Button large label={t('signIn')} busy={formState.isSubmitting} onPress={() => submit()} />
          <View style={styles.signUp}>
            <Txt color="quiet">{t('newHere')}</Txt>
            <Button look="text" label={t('createAccount')} onPress={() => goTo('SignUp')} />
          </View>
        </CardSection>
      </ScrollColumn>
      {devicesAtLimit && <DeviceLimitSheet devices={devicesAtLimit} onChoose={submit} onClose={keepDevices} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  signUp: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
