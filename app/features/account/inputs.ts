import type { TextInputProps } from 'react-native';

export const HANDLE_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
} satisfies TextInputProps;

export const EMAIL_INPUT = { ...HANDLE_INPUT, inputMode: 'email', autoComplete: 'email' } satisfies TextInputProps;
