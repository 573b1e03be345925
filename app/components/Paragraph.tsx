import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Txt } from './Txt';

/** An explanation among the rows of a card or a sheet. */
export function Paragraph({ text }: { text: string }) {
  return (
    <Txt size="small" color="quiet" style={styles.paragraph}>
      {text}
    </Txt>
  );
}

/** Gives fields and buttons the gutter that rows have. */
export function Gutter({ row = false, children }: { row?: boolean; children: ReactNode }) {
  return <View style={[styles.gutter, row && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  paragraph: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.sm },
  gutter: { gap: theme.space.md, paddingHorizontal: theme.space.lg, paddingVertical: theme.space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
}));
