import type { Blurb } from '@eme/client/features/blurbs/feed';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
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
import { moodLineOf, useBlurbOf, useBlurbs, useBlurbTimes, useMoodOf, useOwnBlurb } from '../hooks/use-blurbs';
import { piecesOf } from '../shown-words';
import { useConfirmMute } from '../hooks/use-confirm-mute';
import { FADE_MS } from '../hooks/use-steady-order';
import { openSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { BubbleEntrance } from './BubbleEntrance';
import { RING, RingedAvatar, type AvatarMark } from './RingedAvatar';
import { BlurbWordsText, SpeechBubble } from './SpeechBubble';

const AVATAR = 64;
export const CLOSE_FRIENDS_MARK: AvatarMark = { icon: Star, fill: 'success', ink: 'card' };
const MARKS = {
  empty: { icon: Plus, fill: 'gold', ink: 'onGold' },
  waiting: { icon: Clock, fill: 'neutral', ink: 'text' },
  failed: { icon: CircleAlert, fill: 'error', ink: 'onError' },
} satisfies Record<string, AvatarMark>;

/** It depends on the text size alone, so that the strip's height never changes. */
export function useTileSize() {
  const scale = useTextScale();
  const [threeLines, nameLine] = [3 * 16 * scale, 16 * scale];
  return { width: Math.round(44 + 60 * scale), height: Math.ceil(threeLines + nameLine) + AVATAR + 2 * RING + 20 };
}

function Tile({
  name,
  isStrong,
  children,
  ...pressing
}: TouchableProps & { name: string; isStrong?: boolean; children: ReactNode }) {
  const { width, height } = useTileSize();
  return (
    <Touchable {...pressing} style={styles.tile(width, height)}>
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

export function OwnTile() {
  const t = useBlurbTexts();
  const { userId } = useSession();
  const { words, waiting, live } = useOwnBlurb();
  const reactions = useBlurbs(({ feed }) =>
    live && words ? feed.responses().filter(({ content }) => content.emoji).length : 0,
  );
  const [firstText] = useState(words?.text);
  const status = waiting && words && (waiting.state === 'failed' ? 'failed' : 'waiting');
  const mark = status
    ? MARKS[status]
    : words
      ? live?.content.closeFriends
        ? CLOSE_FRIENDS_MARK
        : undefined
      : MARKS.empty;
  const spoken = [
    t('yourBlurb'),
    words ? piecesOf(words).join('') : t('addBlurb'),
    status && t(status),
    reactions > 0 && t('reactions', { count: reactions }),
  ];
  return (
    <Tile
      name={t('yourBlurb')}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openSheet(words ? { type: 'own' } : { type: 'write', isEdit: false })}
    >
      <BubbleEntrance key={words?.text} springsIn={words?.text !== firstText} isLeaving={false}>
        <SpeechBubble color={words?.color ?? 'paper'}>
          <BlurbWordsText
            words={words ?? { text: t('addBlurb'), color: 'paper' }}
            {...(!words && { color: 'quiet' })}
          />
        </SpeechBubble>
      </BubbleEntrance>
      <RingedAvatar userId={userId} size={AVATAR} mark={mark} />
      <View style={styles.count}>
        <CountBadge count={reactions} />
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
  /** The blurbs that have been drawn before, and so do not spring in. */
  drawnIds: Set<string>;
  onOpen: (authorId: string) => void;
}

export const FriendTile = memo(function FriendTile({ authorId, drawnIds, onOpen }: FriendTileProps) {
  const t = useBlurbTexts();
  const name = useNameOf(authorId);
  const mood = useMoodOf(authorId);
  const live = useBlurbOf(authorId);
  const blurb = useLingering(live);
  const isNew = useBlurbs(({ feed }) => live !== undefined && !feed.isSeen(live));
  const age = useBlurbTimes();
  const now = useNow();
  const mute = useConfirmMute(authorId);
  useEffect(() => void (live && drawnIds.add(live.id)), [live, drawnIds]);

  const spoken = live
    ? [
        piecesOf(live.content).join(''),
        age(live, now).age,
        live.content.closeFriends && t('close'),
        isNew && t('new'),
        mood && moodLineOf(mood),
      ]
    : [];
  return (
    <Tile
      name={name.split(' ')[0] as string}
      isStrong={isNew}
      aria-label={[t('quoteOf', { name }), ...spoken].filter(Boolean).join(', ')}
      disabled={!live}
      onPress={() => onOpen(authorId)}
      onLongPress={() => void mute()}
    >
      {blurb && (
        <BubbleEntrance key={blurb.id} springsIn={!drawnIds.has(blurb.id)} isLeaving={!live}>
          <SpeechBubble color={blurb.content.color}>
            <BlurbWordsText words={blurb.content} />
          </SpeechBubble>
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
  count: { position: 'absolute', left: '50%', marginLeft: 20, bottom: theme.type.caption.lineHeight + 40, zIndex: 2 },
}));
