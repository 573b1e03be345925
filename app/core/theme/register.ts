import { StyleSheet } from 'react-native-unistyles';
import { extraTextScale } from '../platform/text-scale';
import { systemTheme } from './system-theme';
import { createThemes, type Theme } from './themes';

declare module 'react-native-unistyles' {
  interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({ themes: createThemes(extraTextScale), settings: { initialTheme: systemTheme } });
