import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Txt } from '@/components/Txt';

/** Groups of digits in a grid, for two people to read to each other. */
export function Digits({ label, digits }: { label: string; digits: string }) {
  return (
    <View role="img" accessible aria-label={`${label}: ${digits}`} style={styles.grid}>
      {digits.split(' ').map((group, index) => (
        <Txt key={index} size="title" weight="semibold" centered style={styles.group}>
          {group}
        </Txt>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: theme.space.sm,
    padding: theme.space.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.inset,
  },
  group: { minWidth: '33%', flexGrow: 1, letterSpacing: 1, fontVariant: ['tabular-nums'] },
}));
