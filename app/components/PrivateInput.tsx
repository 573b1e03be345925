import type { Ref } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place that draws it
import { TextInput, type TextInputProps } from 'react-native';

/** Unless autocomplete is off, a browser writes what is typed into its session files, unencrypted. */
export function PrivateInput(props: TextInputProps & { ref?: Ref<TextInput> }) {
  return <TextInput autoComplete="off" {...props} />;
}
