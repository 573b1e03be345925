import type { Block, TableCell } from '@eme/client/features/mail/shown-body';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** A wide letter or digit of the body text, and what a cell needs besides. */
const CHARACTER_WIDTH = 9.5;
const CELL_MARGIN = 14;

type Props = Extract<Block, { type: 'table' }> & { draw: (block: Block, key: number) => ReactNode };

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** It fills the width, and scrolls sideways where its words would not fit. */
export function MailTable({ rows, columns, draw }: Props) {
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(0);
  const narrowest = columns.map((column) => column.narrowest * CHARACTER_WIDTH * fontScale + CELL_MARGIN);
  const spare = room - sum(narrowest);
  const totalWeight = sum(columns.map(({ weight }) => weight));
  const widths = columns.map(
    ({ weight }, index) => (narrowest[index] ?? 0) + (Math.max(0, spare) * weight) / totalWeight,
  );

  function drawRow(cells: TableCell[], key: number) {
    const left = [...widths];
    return (
      <View key={key} role="row" style={styles.row}>
        {cells.map(({ span, tokens }, index) => (
          <View key={index} role="cell" style={[styles.cell, { width: sum(left.splice(0, span)) }]}>
            {tokens.map(draw)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      // A keyboard must be able to scroll it.
      tabIndex={spare < 0 ? 0 : undefined}
      onLayout={({ nativeEvent }) => setRoom(Math.floor(nativeEvent.layout.width))}
      style={styles.frame}
    >
      <View role="table">{rows.map(drawRow)}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  frame: { flexGrow: 0, marginVertical: space.sm },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.line },
  cell: { paddingVertical: 6, paddingRight: space.md },
}));
