import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { directionOf, type Direction } from '@/core/i18n/direction';
import { directionProps } from '@/core/i18n/direction-props';
import type { ColorRole, Theme } from '@/core/theme/themes';

const WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export interface TxtProps extends TextProps {
  size?: keyof Theme['type'];
  weight?: keyof typeof WEIGHTS;
  color?: ColorRole;
  centered?: boolean;
  /** Worked out from the text when it is one string. */
  direction?: Direction;
}

export function Txt({
  size = 'body',
  weight = 'regular',
  color = 'text',
  centered = false,
  style,
  ...props
}: TxtProps) {
  const direction = props.direction ?? (typeof props.children === 'string' ? directionOf(props.children) : undefined);
  return (
    <Text
      {...props}
      {...directionProps(direction)}
      style={[styles.text(size, weight, color), direction === 'rtl' && styles.rtl, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (size: keyof Theme['type'], weight: keyof typeof WEIGHTS, color: ColorRole) => ({
    ...theme.type[size],
    fontWeight: WEIGHTS[weight],
    color: theme.colors[color],
  }),
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  centered: { textAlign: 'center' },
}));
