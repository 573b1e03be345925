import type { ReactNode } from 'react';
import { View, type Role } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Txt } from './Txt';

interface Props {
  title?: string;
  /** For fields and buttons. Rows bring their own padding. */
  padded?: boolean;
  role?: Role;
  children: ReactNode;
}

export function CardSection({ title, padded, role, children }: Props) {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Txt role="heading" aria-level={2} size="small" weight="semibold" color="quiet" style={styles.title}>
          {title}
        </Txt>
      )}
      <View role={role} aria-label={role && title} style={[styles.card, padded && styles.padded]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.space.sm },
  title: { paddingHorizontal: theme.space.xs },
  card: {
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.card,
    boxShadow: theme.shadow,
  },
  padded: { paddingVertical: theme.space.xl, paddingHorizontal: theme.space.xl, gap: theme.space.lg },
}));
