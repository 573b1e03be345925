import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCommonTexts } from '@/core/i18n/common-texts';
import type { ColorRole } from '@/core/theme/themes';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { useBusy } from './use-busy';

interface Props {
  icon: LucideIcon;
  label: string;
  /** A returned promise shows a spinner until it settles. */
  onPress: () => unknown;
  /** Gold, for the dark bars, unless given. */
  color?: ColorRole;
  fill?: ColorRole;
  badge?: number;
  disabled?: boolean;
  /** For a button that switches something on and off. */
  isOn?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'gold', fill, badge = 0, disabled, isOn }: Props) {
  const t = useCommonTexts();
  const { busy, press } = useBusy(onPress);
  return (
    <Touchable
      aria-label={badge > 0 ? `${label}, ${t('waitingCount', { count: badge })}` : label}
      {...(isOn !== undefined && { 'aria-pressed': isOn, accessibilityState: { selected: isOn } })}
      disabled={disabled}
      onPress={press}
      style={[styles.button(fill), disabled && styles.disabled]}
    >
      {busy ? <Spinner color={color} /> : <Icon of={icon} size={22} color={color} />}
      <View style={styles.badge}>
        <CountBadge count={badge} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (fill?: ColorRole) => ({
    width: theme.size.touch,
    height: theme.size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: fill ? theme.colors[fill] : 'transparent',
  }),
  badge: { position: 'absolute', top: 0, right: -2 },
  disabled: { opacity: 0.45 },
}));
