import { MIN_PASSWORD_LENGTH } from '@eme/protocol/features/account/fields';
import { Button } from '@/components/Button';
import { ControlledField } from '@/components/ControlledField';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ServerField } from '../components/ServerField';
import { useSignUpForm } from '../hooks/use-sign-up-form';
import { EMAIL_INPUT, HANDLE_INPUT } from '../inputs';
import { useAccountTexts } from '../texts';

export function SignUpScreen() {
  const t = useAccountTexts();
  const { form, submit } = useSignUpForm();
  const { control, formState, setFocus } = form;
  return (
    <Screen header={<ScreenHeader title={t('createAccount')} />}>
      <ScrollColumn form>
        <ServerField control={control} />
        <ControlledField
          control={control}
          name="displayName"
          label={t('displayName')}
          autoComplete="name"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('handle')}
        />
        <ControlledField
          control={control}
          name="handle"
          label={t('handle')}
          hint={t('handleHint')}
          {...HANDLE_INPUT}
          onSubmitEditing={() => setFocus('email')}
        />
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
          hint={t('passwordHint', { count: MIN_PASSWORD_LENGTH })}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="new-password"
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
        />
        <Button large label={t('createAccount')} busy={formState.isSubmitting} onPress={submit} />
      </ScrollColumn>
    </Screen>
  );
}
