import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { usePollTexts } from '../texts';

interface Props {
  choices: string[];
  /** The votes for each choice. Without them no totals are shown. */
  totals?: number[];
  /** The positions that the user has chosen. */
  chosen?: number[];
  allowsSeveral?: boolean;
  /** Without it the bars only show the result. */
  onChoose?: (position: number) => void;
}

export function ChoiceBars({ choices, totals, chosen = [], allowsSeveral = false, onChoose }: Props) {
  const t = usePollTexts();
  const sum = totals?.reduce((all, votes) => all + votes, 0) ?? 0;
  const [off, on] = allowsSeveral ? [Square, SquareCheck] : [Circle, CircleCheck];
  return (
    <View role={onChoose && !allowsSeveral ? 'radiogroup' : 'group'} aria-label={t('choices')} style={styles.list}>
      {choices.map((choice, position) => {
        const [isChosen, votes] = [chosen.includes(position), totals?.[position]];
        const label = votes === undefined ? choice : `${choice}, ${t('votes', { count: votes })}`;
        const content = (
          <>
            {sum > 0 && <View style={styles.fill((votes ?? 0) / sum)} />}
            {onChoose && (
              <View>
                <Icon of={isChosen ? on : off} color={isChosen ? 'goldText' : 'quiet'} />
              </View>
            )}
            <Txt weight={isChosen ? 'semibold' : 'regular'} style={styles.choice}>
              {choice}
            </Txt>
            {votes !== undefined && <Txt weight="semibold">{String(votes)}</Txt>}
          </>
        );
        return onChoose ? (
          <Touchable
            key={position}
            role={allowsSeveral ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            aria-label={label}
            style={styles.bar(isChosen)}
            onPress={() => onChoose(position)}
          >
            {content}
          </Touchable>
        ) : (
          <View key={position} accessible role="group" aria-label={label} style={styles.bar(isChosen)}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { gap: theme.space.sm },
  bar: (isChosen: boolean) => ({
    minHeight: theme.size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.sm,
    borderWidth: 1.5,
    borderColor: isChosen ? theme.colors.gold : theme.colors.line,
    backgroundColor: theme.colors.card,
    overflow: 'hidden',
  }),
  fill: (share: number) => ({
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: `${share * 100}%`,
    backgroundColor: theme.colors.gold,
    opacity: 0.3,
  }),
  choice: { flex: 1, textAlign: 'left' },
}));
