import { MIN_PASSWORD_LENGTH } from '@eme/protocol/features/account/fields';
import { useFormContext } from 'react-hook-form';
import { ControlledField } from '@/components/ControlledField';
import type { TextFieldProps } from '@/components/TextField';
import { host } from '@/core/platform/host';
import { usePreferences } from '@/core/preferences';
import { loadSignInOptions, useSignInOptions } from '../sign-in-options';
import { useAccountTexts } from '../texts';

// The fields of the account's forms. Each finds its form through a FormProvider.

interface Step {
  /** What Enter does: go to the field of this name, or send the form. */
  next: string | (() => unknown);
}

function Field({ name, next, ...props }: TextFieldProps & Step & { name: string }) {
  const { control, setFocus } = useFormContext();
  const isLast = typeof next === 'function';
  return (
    <ControlledField
      control={control}
      name={name}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={isLast ? 'go' : 'next'}
      onSubmitEditing={() => void (isLast ? next() : setFocus(next))}
      {...props}
    />
  );
}

/** On phones only. What is typed is remembered, so that the forms share it. */
export function ServerField({ next }: Step) {
  const t = useAccountTexts();
  if (host.fixedServerUrl) return null;
  return (
    <Field
      name="server"
      next={next}
      label={t('server')}
      inputMode="url"
      onChange={({ nativeEvent }) => usePreferences.setState({ serverUrl: nativeEvent.text })}
      // Not at each letter, which would call on hosts that nobody meant.
      onEndEditing={() => void loadSignInOptions()}
    />
  );
}

export function EmailField({ next, label }: Step & { label?: string }) {
  const t = useAccountTexts();
  return <Field name="email" next={next} label={label ?? t('email')} inputMode="email" autoComplete="email" />;
}

interface PasswordProps extends Step {
  name?: string;
  label?: string;
  isNew?: boolean;
}

export function PasswordField({ name = 'password', label, isNew = false, next }: PasswordProps) {
  const t = useAccountTexts();
  return (
    <Field
      name={name}
      next={next}
      label={label ?? t('password')}
      hint={isNew ? t('passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
    />
  );
}

/** What every new account needs, however it signs in. */
export function NewProfileFields({ next }: Step) {
  const t = useAccountTexts();
  const needsInvitation = useSignInOptions((options) => options.needsInvitation);
  return (
    <>
      {needsInvitation && (
        <Field name="invitation" next="displayName" label={t('invitation')} hint={t('invitationHint')} />
      )}
      <Field name="displayName" next="handle" label={t('displayName')} autoCapitalize="words" autoComplete="name" />
      <Field name="handle" next={next} label={t('handle')} hint={t('handleHint')} />
    </>
  );
}
