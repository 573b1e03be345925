import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';

interface Props {
  label: string;
  icon?: LucideIcon;
  /** With it, the chip is one of several to choose between. Without it, a button. */
  chosen?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, chosen, onPress }: Props) {
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      style={styles.chip(chosen === true)}
      onPress={onPress}
    >
      {icon && <Icon of={icon} size={16} color={chosen ? 'text' : 'goldText'} />}
      <Txt size="small" weight="medium" numberOfLines={2} style={styles.label}>
        {label}
      </Txt>
    </Touchable>
  );
}

export function Chips({
  label,
  isChoice = true,
  children,
}: {
  label: string;
  isChoice?: boolean;
  children: ReactNode;
}) {
  return (
    <View role={isChoice ? 'radiogroup' : 'group'} aria-label={label} style={styles.chips}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  chip: (isChosen: boolean) => ({
    minHeight: theme.size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.size.touch / 2,
    borderWidth: 1.5,
    borderColor: isChosen ? theme.colors.gold : theme.colors.line,
    backgroundColor: isChosen ? theme.colors.goldWash : 'transparent',
  }),
  label: { flexShrink: 1 },
}));
