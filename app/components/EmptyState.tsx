import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Txt } from './Txt';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** The button that leads on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <View style={styles.centre}>
      <Icon of={icon} size={48} color="goldText" />
      <Txt size="title" weight="semibold" centered>
        {title}
      </Txt>
      {hint !== undefined && (
        <Txt color="quiet" centered style={styles.hint}>
          {hint}
        </Txt>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.md,
    padding: theme.space.xxl,
  },
  hint: { maxWidth: 320, marginBottom: theme.space.sm },
}));
