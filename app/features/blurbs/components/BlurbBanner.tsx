import type { BlurbColor } from '@eme/protocol/features/blurbs/content';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Hand from 'lucide-react-native/icons/hand';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useNameOf } from '@/features/people';
import { useBlurbs } from '../hooks/use-blurbs';
import { readBlurbOf } from '../open-sheet';
import { lineOf } from '../shown-words';
import { useBlurbTexts } from '../texts';
import { BlurbPicture } from './BlurbPicture';
import { BlurbWords, INKS } from './SpeechBubble';

/** A friend's live blurb, as a bubble that hangs from their avatar in the header of their chat. */
export function BlurbBanner({ userId }: { userId: string }) {
  const t = useBlurbTexts();
  const name = useNameOf(userId);
  const blurb = useBlurbs(({ feed }) => (feed.isMuted(userId) ? undefined : feed.blurbOf(userId)?.content));
  if (!blurb) return null;
  const { color, picture, plan, poll, text } = blurb;
  return (
    <Banner>
      <View style={styles.row}>
        <View style={styles.dot(color)} />
        <Touchable
          aria-label={`${t('quoteOf', { name })}, ${lineOf(blurb)}`}
          style={styles.bubble(color)}
          onPress={() => readBlurbOf(userId)}
        >
          {picture && <BlurbPicture picture={picture} width={32} height={32} />}
          {(plan ?? poll) && <Icon of={plan ? Hand : ChartBar} size={16} color={INKS[color]} />}
          {text !== '' && (
            <BlurbWords blurb={blurb} size="small" centered={false} numberOfLines={2} style={styles.words} />
          )}
        </Touchable>
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    alignItems: 'flex-start',
    paddingTop: 10,
    paddingBottom: theme.space.xs,
    paddingLeft: 44,
    paddingRight: theme.space.lg,
  },
  dot: (color: BlurbColor) => ({
    position: 'absolute',
    top: 4,
    left: 62,
    width: 14,
    height: 14,
    borderRadius: 7,
    backgroundColor: theme.colors[color],
    boxShadow: theme.shadow,
  }),
  bubble: (color: BlurbColor) => ({
    minHeight: theme.size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingHorizontal: 14,
    paddingVertical: theme.space.xs,
    borderRadius: theme.size.touch / 2,
    backgroundColor: theme.colors[color],
    boxShadow: theme.shadow,
  }),
  words: { flexShrink: 1, minWidth: 0 },
}));
