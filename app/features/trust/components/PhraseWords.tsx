import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Txt } from '@/components/Txt';
import { useRecoveryTexts } from '../recovery-texts';

export function PhraseWords({ words }: { words: string[] }) {
  return (
    <View role="list" aria-label={useRecoveryTexts()('yourPhrase')} style={styles.grid}>
      {words.map((word, index) => (
        <View key={index} role="listitem" accessible style={styles.item}>
          <Txt size="small" color="quiet" style={styles.number}>{`${index + 1}. `}</Txt>
          <Txt size="title" weight="semibold">{`${word} `}</Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: theme.space.md,
    padding: theme.space.lg,
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.gold,
    backgroundColor: theme.colors.card,
  },
  item: { minWidth: '50%', flexDirection: 'row', alignItems: 'baseline', gap: theme.space.sm },
  number: { minWidth: 26, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
