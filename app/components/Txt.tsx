import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorRole, Theme } from '@/core/theme/themes';

const WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export interface TxtProps extends TextProps {
  size?: keyof Theme['type'];
  weight?: keyof typeof WEIGHTS;
  color?: ColorRole;
  centered?: boolean;
}

export function Txt({
  size = 'body',
  weight = 'regular',
  color = 'text',
  centered = false,
  style,
  ...props
}: TxtProps) {
  return <Text {...props} style={[styles.text(size, weight, color), centered && styles.centered, style]} />;
}

const styles = StyleSheet.create((theme) => ({
  text: (size: keyof Theme['type'], weight: keyof typeof WEIGHTS, color: ColorRole) => ({
    ...theme.type[size],
    fontWeight: WEIGHTS[weight],
    color: theme.colors[color],
  }),
  centered: { textAlign: 'center' },
}));
