import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { KeyboardAvoidingView } from './input-views';

const FILL = { flex: 1 };

/** A header over a body that gives way to the keyboard. */
export function Screen({ header, children }: { header?: ReactNode; children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      {header}
      <View role="main" style={styles.body}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A scrolling column of cards, or a narrower one for a `form`. */
export function ScrollColumn({
  form = false,
  top,
  children,
}: {
  form?: boolean;
  top?: ReactNode;
  children: ReactNode;
}) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {top}
      <View style={styles.column(form)}>{children}</View>
    </ScrollView>
  );
}

/** Keeps the end of a list, or a bottom button, clear of the home bar. */
export function BottomInset() {
  return <View style={styles.inset} />;
}

const styles = StyleSheet.create((theme, { insets }) => ({
  body: { flex: 1, backgroundColor: theme.colors.page },
  column: (form: boolean) => ({
    width: '100%',
    maxWidth: form ? theme.size.form + 2 * theme.space.xl : theme.size.column,
    alignSelf: 'center',
    gap: theme.space.lg,
    padding: form ? theme.space.xl : theme.space.lg,
    paddingBottom: theme.space.xl + insets.bottom,
  }),
  inset: { height: insets.bottom },
}));
