import { isActive, type Blurb, type Circle } from '@eme/client/features/blurbs/index';
import { countCharacters } from '@eme/protocol/core/text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CountBadge } from '@/components/CountBadge';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { useTextScale } from '@/core/theme/use-text-scale';
import { useNow } from '@/core/use-now';
import { useNameOf } from '@/features/people';
import { moodLineOf, useBlurbOf, useBlurbs, useBlurbTimes, useCircles, useMoodOf } from '../hooks/use-blurbs';
import { useConfirmMute } from '../hooks/use-confirm-mute';
import { FADE_MS } from '../hooks/use-steady-order';
import { openSheet } from '../open-sheet';
import { lineOf, piecesOf, shortNameOf, type ShownBlurb } from '../shown-words';
import { useBlurbTexts } from '../texts';
import { SmallBubble, THUMBNAIL } from './BlurbBubble';
import { BubbleEntrance } from './BubbleEntrance';
import { CLOSE_FRIENDS_MARK, RING, RingedAvatar, type AvatarMark } from './RingedAvatar';
import { SpeechBubble } from './SpeechBubble';

const AVATAR = 60;
/** The bubble's padding, its tail, and the tag above it. */
const BUBBLE_EXTRAS = 32;
const MARKS = {
  empty: { icon: Plus, fill: 'gold', ink: 'onGold' },
  waiting: { icon: Clock, fill: 'neutral', ink: 'text' },
  failed: { icon: CircleAlert, fill: 'error', ink: 'onError' },
} satisfies Record<string, AvatarMark>;

/** It depends on the text size alone, so that the strip's height never changes. */
export const useTileHeight = () => Math.ceil(4 * 16 * useTextScale()) + AVATAR + 2 * RING + BUBBLE_EXTRAS;

/** The strip asks about every blurb at each change. */
const lengths = new WeakMap<ShownBlurb, number>();

function lengthOf(blurb: ShownBlurb) {
  if (!lengths.has(blurb)) lengths.set(blurb, countCharacters(piecesOf(blurb).join('')));
  return lengths.get(blurb) as number;
}

/** A longer text gets a wider bubble, in steps, so that most blurbs can be read whole without a tap. */
export function tileWidthOf(blurb: ShownBlurb | undefined, textScale: number) {
  const characters = blurb ? lengthOf(blurb) : 0;
  const pictureWidth = blurb?.picture && characters > 0 ? THUMBNAIL + 6 : 0;
  const textWidth = pictureWidth && characters <= 18 ? 58 : characters <= 32 ? 80 : characters <= 50 ? 110 : 146;
  return Math.round(Math.min(280, 26 + pictureWidth + textWidth * (0.25 + 0.75 * textScale)));
}

type TileProps = TouchableProps & { name: string; width: number; isStrong?: boolean; children: ReactNode };

function Tile({ name, width, isStrong, children, ...pressing }: TileProps) {
  return (
    <Touchable {...pressing} style={styles.tile(width, useTileHeight())}>
      {children}
      <Txt
        size="caption"
        weight={isStrong ? 'semibold' : 'regular'}
        color={isStrong ? 'text' : 'quiet'}
        centered
        numberOfLines={1}
      >
        {name}
      </Txt>
    </Touchable>
  );
}

/** What a screen reader hears of a bubble. */
function useSpoken(blurb?: ShownBlurb) {
  const t = useBlurbTexts();
  if (!blurb) return [];
  const { picture, plan, poll, tally, text } = blurb;
  const count = Math.min(tally?.goingCount ?? 0, plan?.places ?? Infinity);
  return [
    lineOf(blurb),
    text && picture && t(picture.kind),
    plan && t('whosIn'),
    count > 0 && t('inCount', { count }),
    poll && t('poll'),
  ];
}

export const pendingTextKeyOf = ({ type, hasFailed }: NonNullable<Circle['pending']>) =>
  `${type}${hasFailed ? 'Failed' : 'Waiting'}` as const;

export function OwnTile({ width }: { width: number }) {
  const t = useBlurbTexts();
  const { userId } = useSession();
  const circles = useCircles();
  const [newest] = circles;
  const answerCount = useBlurbs(
    ({ answers }) => circles.flatMap(({ live }) => (live ? answers.to(live).filter(isActive) : [])).length,
  );
  const [firstId] = useState(newest?.blurbId);
  const unsettled = circles.find(({ pending }) => pending?.hasFailed) ?? circles.find(({ pending }) => pending);
  const pending = unsettled?.pending;
  const settledMark = newest ? (newest.audience?.kind === 'close' ? CLOSE_FRIENDS_MARK : undefined) : MARKS.empty;
  const spoken = [
    t('yourBlurb'),
    ...useSpoken(newest?.writing),
    !newest && t('addBlurb'),
    circles.length > 1 && t('yourBlurbs', { count: circles.length }),
    pending && t(pendingTextKeyOf(pending)),
    answerCount > 0 && t('answerCount', { count: answerCount }),
  ];
  return (
    <Tile
      name={circles.length > 1 ? t('yourBlurbs', { count: circles.length }) : t('yourBlurb')}
      width={width}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openSheet(newest ? { type: 'own', blurbId: unsettled?.blurbId } : { type: 'write' })}
    >
      <BubbleEntrance key={newest?.blurbId} springsIn={newest?.blurbId !== firstId} isLeaving={false}>
        {newest ? (
          <SmallBubble blurb={newest.writing} />
        ) : (
          <SpeechBubble color="paper">
            <Txt size="caption" weight="medium" color="onPaperQuiet" centered numberOfLines={3}>
              {t('addBlurb')}
            </Txt>
          </SpeechBubble>
        )}
      </BubbleEntrance>
      <View style={styles.own}>
        <RingedAvatar
          userId={userId}
          size={AVATAR}
          mark={pending ? MARKS[pending.hasFailed ? 'failed' : 'waiting'] : settledMark}
        />
        <View style={styles.count}>
          <CountBadge count={answerCount} />
        </View>
      </View>
    </Tile>
  );
}

/** The blurb, and for the length of a fade the one that has just gone. */
function useLingering(blurb: Blurb | undefined) {
  const [last, setLast] = useState(blurb);
  useEffect(() => {
    const timer = setTimeout(() => setLast(blurb), blurb ? 0 : FADE_MS);
    return () => clearTimeout(timer);
  }, [blurb]);
  return blurb ?? last;
}

interface FriendTileProps {
  authorId: string;
  width: number;
  /** The blurbs that have been drawn before, and so do not spring in. */
  drawnIds: Set<string>;
  onOpen: (authorId: string) => void;
}

export const FriendTile = memo(function FriendTile({ authorId, width, drawnIds, onOpen }: FriendTileProps) {
  const t = useBlurbTexts();
  const name = useNameOf(authorId);
  const mood = useMoodOf(authorId);
  const live = useBlurbOf(authorId);
  const blurb = useLingering(live);
  const isNew = useBlurbs(({ feed }) => live !== undefined && !feed.isSeen(live));
  const timesOf = useBlurbTimes();
  const now = useNow();
  const mute = useConfirmMute(authorId);
  useEffect(() => void (live && drawnIds.add(live.id)), [live, drawnIds]);

  const spoken = [
    t('quoteOf', { name }),
    ...useSpoken(live?.content),
    live && timesOf(live, now).age,
    live?.content.closeFriends && t('close'),
    isNew && t('new'),
    live && mood && moodLineOf(mood),
  ];
  return (
    <Tile
      name={shortNameOf(name)}
      width={width}
      isStrong={isNew}
      aria-label={spoken.filter(Boolean).join(', ')}
      disabled={!live}
      onPress={() => onOpen(authorId)}
      onLongPress={() => void mute()}
    >
      {blurb && (
        <BubbleEntrance key={blurb.id} springsIn={!drawnIds.has(blurb.id)} isLeaving={!live}>
          <SmallBubble blurb={blurb.content} />
        </BubbleEntrance>
      )}
      <RingedAvatar
        userId={authorId}
        size={AVATAR}
        isNew={isNew}
        mark={live?.content.closeFriends ? CLOSE_FRIENDS_MARK : undefined}
      />
    </Tile>
  );
});

const styles = StyleSheet.create((theme) => ({
  tile: (width: number, height: number) => ({
    width,
    height,
    justifyContent: 'flex-end',
    paddingHorizontal: theme.space.xs,
    paddingBottom: 2,
  }),
  own: { alignSelf: 'center', zIndex: 2 },
  count: { position: 'absolute', top: 4, left: AVATAR - 6 },
}));
