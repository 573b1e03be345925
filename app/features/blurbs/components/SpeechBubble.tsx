import { countLoneEmoji } from '@eme/protocol/core/text';
import type { BlurbColor } from '@eme/protocol/features/blurbs/content';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LinkedText } from '@/components/LinkedText';
import { Txt, type TxtProps } from '@/components/Txt';
import { directionOf } from '@/core/i18n/direction';
import { piecesOf, type ShownWords } from '../shown-words';

export const INKS = { paper: 'onPaper', sun: 'onSun', rose: 'onRose', sky: 'onSky', moss: 'onMoss' } as const;

/** How far the tail reaches down over the avatar. */
export const TAIL = { small: 10, large: 16 };

interface BubbleProps {
  color: BlurbColor;
  large?: boolean;
  isRefused?: boolean;
  children: ReactNode;
}

/** A thought bubble, whose two dots trail down onto the avatar that follows it. */
export function SpeechBubble({ color, large = false, isRefused = false, children }: BubbleProps) {
  const unit = large ? TAIL.large : TAIL.small;
  const root = styles.dot(color, unit * 1.2, -unit * 0.5, -unit * 2.6);
  return (
    <View style={styles.frame(unit)}>
      <View style={[root, styles.lifted]} />
      <View style={[styles.bubble(color, large), styles.lifted, isRefused && styles.refused]}>{children}</View>
      {/* Again over the bubble's shadow, so that the two read as one shape. */}
      <View style={root} />
      <View style={[styles.dot(color, unit * 0.55, -unit * 1.2, -unit * 1.5), styles.lifted]} />
    </View>
  );
}

const MAX_LARGE_EMOJI = 3;

/** On a tile it is cut at three lines and its links are plain, since the whole tile is one button. */
export function BlurbWordsText({ words, large = false, ...props }: TxtProps & { words: ShownWords; large?: boolean }) {
  const emoji = countLoneEmoji(words.text);
  const isPicture = emoji > 0 && emoji <= (large ? 2 * MAX_LARGE_EMOJI : MAX_LARGE_EMOJI);
  const size = large ? (isPicture ? 'display' : 'title') : isPicture ? 'title' : 'caption';
  return (
    <Txt
      size={size}
      weight="medium"
      color={INKS[words.color]}
      centered
      direction={directionOf(words.text)}
      numberOfLines={large ? undefined : 3}
      {...props}
    >
      {piecesOf(words).map((piece, index) =>
        index % 2 === 1 ? (
          <Text key={index} style={styles.mention}>
            {piece}
          </Text>
        ) : large ? (
          <LinkedText key={index} text={piece} />
        ) : (
          piece
        ),
      )}
    </Txt>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (unit: number) => ({ alignSelf: 'center', maxWidth: '100%', marginBottom: -unit * 0.8, zIndex: 1 }),
  bubble: (color: BlurbColor, large: boolean) => ({
    minWidth: large ? 128 : 68,
    minHeight: large ? 56 : 34,
    justifyContent: 'center',
    paddingHorizontal: large ? 20 : theme.space.sm,
    paddingVertical: large ? 14 : 6,
    borderRadius: large ? 28 : theme.radius.lg,
    backgroundColor: theme.colors[color],
  }),
  lifted: { boxShadow: theme.lift },
  refused: { boxShadow: `0 0 0 2px ${theme.colors.error}` },
  dot: (color: BlurbColor, size: number, bottom: number, fromCentre: number) => ({
    position: 'absolute',
    width: size,
    height: size,
    bottom,
    left: '50%',
    marginLeft: fromCentre,
    borderRadius: size,
    backgroundColor: theme.colors[color],
  }),
  mention: { fontWeight: '700' },
}));
