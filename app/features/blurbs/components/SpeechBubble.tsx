import { countLoneEmoji } from '@eme/protocol/core/text';
import type { BlurbColor } from '@eme/protocol/features/blurbs/content';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LinkedText } from '@/components/LinkedText';
import { Txt, type TxtProps } from '@/components/Txt';
import { directionOf } from '@/core/i18n/direction';
import { piecesOf, type ShownBlurb } from '../shown-words';

export const INKS = { paper: 'onPaper', sun: 'onSun', rose: 'onRose', sky: 'onSky', moss: 'onMoss' } as const;

/** The size that the tail's dots are measured in. */
const TAIL = { small: 10, large: 15 };

interface BubbleProps {
  color: BlurbColor;
  large?: boolean;
  isRefused?: boolean;
  /** For a picture alone, which needs only a thin border. */
  isTight?: boolean;
  /** Sits on the upper edge. */
  tag?: ReactNode;
  children: ReactNode;
}

/** A thought bubble, whose two dots trail down to the rim of the avatar that follows it. */
export function SpeechBubble({ color, large = false, isRefused = false, isTight = false, tag, children }: BubbleProps) {
  const unit = large ? TAIL.large : TAIL.small;
  const root = styles.dot(color, unit * 1.2, -unit * 0.5, -unit * 2.7);
  return (
    <View style={styles.frame(unit)}>
      <View style={[root, styles.lifted]} />
      <View style={[styles.bubble(color, large), styles.lifted, isTight && styles.tight, isRefused && styles.refused]}>
        {children}
      </View>
      {/* Again over the bubble's shadow, so that the two read as one shape. */}
      {!isTight && <View style={root} />}
      <View style={[styles.dot(color, unit * 0.55, -unit * 1.15, -unit * 1.95), styles.lifted]} />
      {tag && <View style={styles.tag(large)}>{tag}</View>}
    </View>
  );
}

const MAX_LARGE_EMOJI = 3;

interface WordsProps extends TxtProps {
  blurb: Pick<ShownBlurb, 'text' | 'color' | 'mentions'>;
  large?: boolean;
  /** Links are plain where the whole bubble is one button. */
  hasLinks?: boolean;
}

/** On a tile it is cut at three lines. */
export function BlurbWords({ blurb, large = false, hasLinks = false, ...props }: WordsProps) {
  const emoji = countLoneEmoji(blurb.text);
  const isPicture = emoji > 0 && emoji <= (large ? 2 * MAX_LARGE_EMOJI : MAX_LARGE_EMOJI);
  const size = large ? (isPicture ? 'display' : 'title') : isPicture ? 'title' : 'caption';
  return (
    <Txt
      size={size}
      weight="medium"
      color={INKS[blurb.color]}
      centered
      direction={directionOf(blurb.text)}
      numberOfLines={large ? undefined : 3}
      {...props}
    >
      {piecesOf(blurb).map((piece, index) =>
        index % 2 === 1 ? (
          <Text key={index} style={styles.mention}>
            {piece}
          </Text>
        ) : hasLinks ? (
          <LinkedText key={index} text={piece} />
        ) : (
          piece
        ),
      )}
    </Txt>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (unit: number) => ({ alignSelf: 'center', maxWidth: '100%', marginBottom: unit * 0.1, zIndex: 1 }),
  bubble: (color: BlurbColor, large: boolean) => ({
    minWidth: large ? 128 : 72,
    minHeight: large ? 56 : 34,
    justifyContent: 'center',
    gap: theme.space.sm,
    paddingHorizontal: large ? 20 : theme.space.sm,
    paddingVertical: large ? 14 : 6,
    borderRadius: large ? 28 : theme.radius.lg,
    backgroundColor: theme.colors[color],
  }),
  tight: { paddingHorizontal: theme.space.xs, paddingVertical: theme.space.xs, borderRadius: theme.radius.lg },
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
  // It has a width of its own, or a tag would wrap over a bubble that is narrower than it.
  tag: (large: boolean) => ({
    position: 'absolute',
    top: large ? -20 : -15,
    right: large ? 8 : -2,
    width: 160,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  }),
  mention: { fontWeight: '700' },
}));
