import type { BlurbColor } from '@eme/protocol/features/blurbs/content';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useNameOf } from '@/features/people';
import { useBlurbs } from '../hooks/use-blurbs';
import { piecesOf } from '../shown-words';
import { readBlurbOf } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { BlurbWordsText, INKS } from './SpeechBubble';

/** A friend's live blurb, under the header of their chat. */
export function BlurbBanner({ userId }: { userId: string }) {
  const t = useBlurbTexts();
  const name = useNameOf(userId);
  const words = useBlurbs(({ feed }) => (feed.isMuted(userId) ? undefined : feed.blurbOf(userId)?.content));
  if (!words) return null;
  return (
    <Touchable
      aria-label={`${t('quoteOf', { name })}, ${piecesOf(words).join('')}`}
      style={styles.banner(words.color)}
      onPress={() => readBlurbOf(userId)}
    >
      <Icon of={MessageCircleMore} size={16} color={INKS[words.color]} />
      <BlurbWordsText words={words} size="small" centered={false} numberOfLines={2} style={styles.words} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (color: BlurbColor) => ({
    minHeight: theme.size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xs,
    backgroundColor: theme.colors[color],
  }),
  words: { flexShrink: 1, minWidth: 0 },
}));
