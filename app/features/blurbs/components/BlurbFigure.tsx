import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Txt } from '@/components/Txt';

export const SHEET_AVATAR = 72;

/** The top of each sheet: a bubble over an avatar. It has room for most blurbs, so that what is below seldom moves. */
export function Stage({ children }: { children: ReactNode }) {
  return <View style={styles.stage}>{children}</View>;
}

/** Short facts on one quiet line. */
export function Facts({ of }: { of: (string | false | undefined)[] }) {
  const line = of.filter(Boolean).join(' · ');
  if (!line) return null;
  return (
    <Txt size="small" color="quiet" centered style={styles.line}>
      {line}
    </Txt>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: {
    minHeight: 168,
    justifyContent: 'flex-end',
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
  line: { paddingTop: theme.space.xs },
}));
