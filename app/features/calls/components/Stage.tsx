import type { LucideIcon } from 'lucide-react-native';
import { useLayoutEffect, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { coverLastTap, SecondTapCover } from '@/components/second-tap';
import { ToastHost } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useCover } from '@/core/cover';
import type { ColorRole } from '@/core/theme/themes';
import { useTextScale } from '@/core/theme/use-text-scale';
import { CallLayer } from './playback';
import type { LayerProps } from './playback-types';

/** The frame of every call screen: black, with round buttons on a dark bar. */
export function Stage({ buttons, children, ...layer }: LayerProps & { buttons: ReactNode }) {
  useCover('layer');
  useLayoutEffect(() => coverLastTap(), []);
  return (
    <CallLayer {...layer}>
      <View style={styles.stage}>
        {/* A browser puts the focus here, so that a key meant for the chat cannot answer or decline. */}
        <View tabIndex={-1} style={styles.body}>
          {children}
        </View>
        <View style={styles.bar}>
          <View style={styles.buttons}>{buttons}</View>
        </View>
        <ToastHost />
        <SecondTapCover />
      </View>
    </CallLayer>
  );
}

interface PosterProps {
  avatar: ReactNode;
  title: string;
  status: string;
  children?: ReactNode;
}

/** Who the call is with and where it stands, while there is nobody to show in a tile. */
export function Poster({ avatar, title, status, children }: PosterProps) {
  return (
    <ScrollView contentContainerStyle={styles.poster}>
      {avatar}
      <Txt role="heading" aria-level={1} size="heading" weight="semibold" color="onBar" centered numberOfLines={2}>
        {title}
      </Txt>
      <Txt role="status" color="onBarQuiet" centered>
        {status}
      </Txt>
      {children}
    </ScrollView>
  );
}

const LOOKS = {
  plain: { fill: 'barInset', ink: 'onBar' },
  gold: { fill: 'gold', ink: 'onGold' },
  red: { fill: 'alert', ink: 'onBar' },
} as const;

/** Below this width, at the usual text size, four labels would break inside their words. */
const NARROWEST_LABELLED = 190;

interface ButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  look?: keyof typeof LOOKS;
  /** Makes it a toggle, which is gold while on. */
  isOn?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, isOn, disabled, look = isOn ? 'gold' : 'plain' }: ButtonProps) {
  const { fill, ink } = LOOKS[look];
  const hasRoomForLabel = useWindowDimensions().width / useTextScale() >= NARROWEST_LABELLED;
  // Browsers say "pressed" of a toggle button, and phones "selected".
  const state = isOn === undefined ? {} : { 'aria-pressed': isOn, accessibilityState: { selected: isOn } };
  return (
    <Touchable
      aria-label={label}
      {...state}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <View style={styles.circle(fill)}>
        <Icon of={icon} size={24} color={ink} />
      </View>
      {hasRoomForLabel && (
        <Txt size="caption" color="onBarQuiet" centered numberOfLines={2}>
          {label}
        </Txt>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  stage: { flex: 1, paddingTop: insets.top, backgroundColor: theme.colors.stage },
  body: { flex: 1, _web: { outlineStyle: 'none' } },
  poster: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: theme.space.md, padding: theme.space.xl },
  bar: {
    alignItems: 'center',
    paddingTop: theme.space.lg,
    paddingBottom: theme.space.md + insets.bottom,
    paddingHorizontal: theme.space.xs,
    backgroundColor: theme.colors.bar,
  },
  buttons: { flexDirection: 'row', width: '100%', maxWidth: theme.size.form },
  button: { flex: 1, alignItems: 'center', gap: theme.space.xs },
  disabled: { opacity: 0.45 },
  circle: (fill: ColorRole) => ({
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[fill],
  }),
}));
