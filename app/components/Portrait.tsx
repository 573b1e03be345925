import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Txt } from './Txt';

export const PORTRAIT_SIZE = 112;

/** The top of a profile or a group: a large avatar in a gold ring, over the name. */
export function Portrait({ name, detail, children }: { name: string; detail?: string; children: ReactNode }) {
  return (
    <View style={styles.portrait}>
      <View style={styles.ring}>{children}</View>
      <Txt size="heading" weight="bold" centered style={styles.line}>
        {name}
      </Txt>
      {detail !== undefined && (
        <Txt color="quiet" centered style={styles.line}>
          {detail}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  portrait: { alignItems: 'center', gap: theme.space.xs, paddingTop: theme.space.sm },
  ring: {
    padding: 3,
    marginBottom: theme.space.sm,
    borderWidth: 3,
    borderColor: theme.colors.gold,
    borderRadius: theme.radius.pill,
  },
  line: { maxWidth: '100%' },
}));
