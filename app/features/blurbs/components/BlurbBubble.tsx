import ChartBar from 'lucide-react-native/icons/chart-bar';
import Hand from 'lucide-react-native/icons/hand';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import type { ShownBlurb } from '../shown-words';
import { useBlurbTexts } from '../texts';
import { BlurbPicture, sizeOfPicture } from './BlurbPicture';
import { Faces } from './Faces';
import { BlurbWords, SpeechBubble } from './SpeechBubble';

const MAX_FACES = 3;
export const THUMBNAIL = 46;

/** Says what kind of blurb it is. On a plan, the faces of those who are in gather here. */
function KindTag({ blurb: { plan, tally } }: { blurb: ShownBlurb }) {
  const t = useBlurbTexts();
  const count = Math.min(tally?.goingCount ?? 0, plan?.places ?? Infinity);
  const faceIds = tally?.goingIds.slice(0, Math.min(count, MAX_FACES)) ?? [];
  const hasFaces = plan !== undefined && count > 0;
  return (
    <View aria-hidden style={styles.tag(hasFaces)}>
      {hasFaces ? (
        <Faces userIds={faceIds} size={18} ground="gold" />
      ) : (
        <Icon of={plan ? Hand : ChartBar} size={12} color="onGold" />
      )}
      <Text allowFontScaling={false} style={styles.tagText}>
        {hasFaces ? t('inCount', { count }) : t(plan ? 'whosIn' : 'poll')}
      </Text>
    </View>
  );
}

/** A blurb as it is on a tile: the picture beside at most three lines. */
export function SmallBubble({ blurb }: { blurb: ShownBlurb }) {
  const { picture, text, plan, poll } = blurb;
  const size = picture && (text ? { width: THUMBNAIL, height: THUMBNAIL } : sizeOfPicture(picture, 84, 52));
  return (
    <SpeechBubble color={blurb.color} isTight={!text} tag={(plan ?? poll) && <KindTag blurb={blurb} />}>
      <View style={styles.beside}>
        {picture && size && <BlurbPicture picture={picture} {...size} />}
        {text !== '' && <BlurbWords blurb={blurb} style={styles.words} />}
      </View>
    </SpeechBubble>
  );
}

interface LargeProps {
  blurb: ShownBlurb;
  hasLinks?: boolean;
  /** For where the plan or the poll is not drawn in full below it. */
  hasTag?: boolean;
  tallestPicture?: number;
}

export function LargeBubble({ blurb, hasLinks, hasTag = false, tallestPicture = 200 }: LargeProps) {
  const { picture, text, plan, poll } = blurb;
  return (
    <SpeechBubble large color={blurb.color} isTight={!text} tag={hasTag && (plan ?? poll) && <KindTag blurb={blurb} />}>
      {picture && <BlurbPicture picture={picture} {...sizeOfPicture(picture, 232, tallestPicture)} />}
      {text !== '' && <BlurbWords large blurb={blurb} hasLinks={hasLinks} />}
    </SpeechBubble>
  );
}

const styles = StyleSheet.create((theme) => ({
  beside: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  words: { flexShrink: 1, minWidth: 0 },
  tag: (hasFaces: boolean) => ({
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: hasFaces ? 0 : 6,
    paddingRight: 7,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.gold,
    boxShadow: theme.lift,
  }),
  tagText: { fontSize: 11, fontWeight: '700', color: theme.colors.onGold },
}));
