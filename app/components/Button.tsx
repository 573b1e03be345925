import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorRole } from '@/core/theme/themes';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { Txt } from './Txt';
import { useBusy } from './use-busy';

const LOOKS = {
  gold: { fill: 'gold', ink: 'onGold' },
  neutral: { fill: 'neutral', ink: 'text' },
  red: { fill: 'error', ink: 'onError' },
  outline: { border: 'gold', ink: 'goldText' },
  text: { ink: 'goldText' },
  quiet: { ink: 'quiet' },
} satisfies Record<string, Look>;

interface Look {
  ink: ColorRole;
  fill?: ColorRole;
  border?: ColorRole;
}

interface Props {
  label: string;
  /** A returned promise shows a spinner until it settles. */
  onPress: () => unknown;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  large?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({ label, onPress, look = 'gold', icon, large = false, grow, disabled, ...props }: Props) {
  const { busy: pressing, press } = useBusy(onPress);
  const busy = pressing || props.busy;
  const { ink } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : press}
      style={[styles.button(LOOKS[look], large), grow && styles.grow, disabled && styles.disabled]}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon of={icon} color={ink} />}
      <Txt weight="semibold" size={large ? 'title' : 'body'} color={ink} centered style={styles.label}>
        {label}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: ({ fill, border }: Look, large: boolean) => ({
    minHeight: large ? 56 : theme.size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    paddingHorizontal: fill || border ? theme.space.lg : theme.space.sm,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.sm,
    backgroundColor: fill ? theme.colors[fill] : 'transparent',
    borderWidth: border ? 1.5 : 0,
    borderColor: theme.colors[border ?? 'line'],
  }),
  label: { flexShrink: 1 },
  grow: { flexGrow: 1, flexBasis: 110 },
  disabled: { opacity: 0.45 },
}));
