import type { Control, FieldPath } from 'react-hook-form';
import { ControlledField } from '@/components/ControlledField';
import { host } from '@/core/platform/host';
import { usePreferences } from '@/core/preferences';
import { useAccountTexts } from '../texts';

/** On phones only. What is typed is remembered, so that sign-in and sign-up share it. */
export function ServerField<Values extends { server: string }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const t = useAccountTexts();
  if (host.fixedServerUrl) return null;
  return (
    <ControlledField
      control={control}
      name={'server' as FieldPath<Values>}
      label={t('server')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      onChange={({ nativeEvent }) => usePreferences.setState({ serverUrl: nativeEvent.text })}
    />
  );
}
