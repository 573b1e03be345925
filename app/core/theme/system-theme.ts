import { Appearance } from 'react-native';

export const systemTheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');
