import { StyleSheet } from 'react-native-unistyles';
import { extraTextScale } from '../platform/text-scale';
import { createThemes, type Theme } from './themes';

declare module 'react-native-unistyles' {
  interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

// Without CSS variables a role is a plain colour everywhere, so it can be handed to any library.
StyleSheet.configure({ themes: createThemes(extraTextScale), settings: { adaptiveThemes: true, CSSVars: false } });
