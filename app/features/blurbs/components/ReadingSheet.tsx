import type { Blurb } from '@eme/client/features/blurbs/index';
import { isBlank } from '@eme/protocol/core/text';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { EmojiSheet } from '@/components/EmojiSheet';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Gutter } from '@/components/Paragraph';
import { QuickEmoji, useRememberEmoji } from '@/components/QuickEmoji';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { runAction, showToast } from '@/components/toasts';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useBusy } from '@/components/use-busy';
import { useSession } from '@/core/session';
import { useNow } from '@/core/use-now';
import { useNameOf } from '@/features/people';
import { moodLineOf, useBlurbOf, useBlurbs, useBlurbTimes, useMoodOf } from '../hooks/use-blurbs';
import { useConfirmMute } from '../hooks/use-confirm-mute';
import { closeSheet, openSheet } from '../open-sheet';
import { shortNameOf } from '../shown-words';
import { useBlurbTexts } from '../texts';
import { LargeBubble } from './BlurbBubble';
import { Facts, SHEET_AVATAR, Stage } from './BlurbFigure';
import { PlanCard } from './PlanCard';
import { PollCard } from './PollCard';
import { CLOSE_FRIENDS_MARK, RingedAvatar } from './RingedAvatar';

const SWIPE = 48;

/** The ways to the blurbs before and after this author's, where there are any. */
function useNeighbours(authorId: string, authorIds: string[]) {
  const liveIds = useBlurbs(({ feed }) => authorIds.filter((id) => id === authorId || feed.blurbOf(id)));
  const [previous, next] = [-1, 1].map((step) => {
    const id = liveIds[liveIds.indexOf(authorId) + step];
    return id === undefined ? undefined : () => openSheet({ type: 'read', authorId: id, authorIds });
  });
  return { previous, next };
}

function Figure({
  blurb,
  authorId,
  previous,
  next,
}: { blurb?: Blurb; authorId: string } & ReturnType<typeof useNeighbours>) {
  const t = useBlurbTexts();
  const mood = useMoodOf(authorId);
  const timesOf = useBlurbTimes();
  const now = useNow();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .onEnd(({ translationX }) => Math.abs(translationX) > SWIPE && (translationX < 0 ? next : previous)?.());
  const times = blurb && timesOf(blurb, now);
  const isClose = blurb?.content.closeFriends;

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} aria-live="polite">
        <Stage>
          {blurb && <LargeBubble hasLinks blurb={blurb.content} />}
          <RingedAvatar userId={authorId} size={SHEET_AVATAR} mark={isClose ? CLOSE_FRIENDS_MARK : undefined} />
          <Facts of={[mood && moodLineOf(mood)]} />
          <Facts
            of={
              times
                ? [times.age, times.left, blurb.content.edited && t('edited'), isClose && t('close')]
                : [t('expired')]
            }
          />
        </Stage>
      </View>
    </GestureDetector>
  );
}

/** What is typed is kept for that friend, so that neither paging, closing nor the blurb's end loses it. */
function ReplyField({ authorId, blurbId, name }: { authorId: string; blurbId?: string; name: string }) {
  const t = useBlurbTexts();
  const { reading } = useSession().blurbs;
  const [text, setText] = useState(() => reading.replyDrafts.get(authorId) ?? '');
  const [lastId, setLastId] = useState(blurbId);
  if (blurbId && blurbId !== lastId) setLastId(blurbId);

  function type(typed: string) {
    setText(typed);
    void reading.saveReply(authorId, typed);
  }
  const { press: send } = useBusy(async () => {
    if (!lastId || isBlank(text)) return;
    await runAction(
      () => reading.reply({ ownerId: authorId, id: lastId }, text),
      () => {
        setText('');
        showToast({ text: t('replySent', { name }) });
      },
    );
  });

  if (!lastId || (!blurbId && !text)) return null;
  return (
    <View style={styles.reply}>
      <View style={styles.grow}>
        <TextField
          icon={MessageCircle}
          label={t('replyTo', { name })}
          value={text}
          onChangeText={type}
          enterKeyHint="send"
          onSubmitEditing={() => void send()}
        />
      </View>
      <IconButton
        icon={SendHorizontal}
        label={t('sendReply')}
        color="onGold"
        fill="gold"
        disabled={isBlank(text)}
        onPress={send}
      />
    </View>
  );
}

function QuietAction({
  icon,
  label,
  isOn = false,
  ...pressing
}: TouchableProps & { icon: LucideIcon; label: string; isOn?: boolean }) {
  const color = isOn ? 'goldText' : 'quiet';
  return (
    <Touchable {...pressing} style={styles.quiet}>
      <Icon of={icon} size={16} color={color} />
      <Txt size="small" weight="medium" color={color} style={styles.shrink}>
        {label}
      </Txt>
    </Touchable>
  );
}

export function ReadingSheet({
  authorId,
  authorIds,
  blurbId,
}: {
  authorId: string;
  authorIds: string[];
  blurbId?: string;
}) {
  const t = useBlurbTexts();
  const { reading } = useSession().blurbs;
  const fullName = useNameOf(authorId);
  const name = shortNameOf(fullName);
  const blurb = useBlurbOf(authorId, blurbId);
  const chosen = useBlurbs(() => blurb && reading.responseTo(blurb).emoji);
  const isFollowed = useBlurbs(({ feed }) => feed.isFollowed(authorId));
  const remember = useRememberEmoji();
  const mute = useConfirmMute(authorId);
  const { previous, next } = useNeighbours(authorId, authorIds);
  const [isChoosing, setChoosing] = useState(false);

  useEffect(() => void (blurb && reading.markSeen(blurb)), [reading, blurb]);

  const react = (emoji: string | null) => void (blurb && runAction(() => reading.react(blurb, emoji)));
  function pick(emoji: string) {
    remember(emoji);
    react(emoji);
    setChoosing(false);
  }

  const arrow = (icon: LucideIcon, label: string, turn?: () => void) =>
    (previous ?? next) && (
      <IconButton icon={icon} label={label} color="text" fill="inset" disabled={!turn} onPress={() => turn?.()} />
    );

  if (isChoosing) return <EmojiSheet onPick={pick} onClose={closeSheet} onBack={() => setChoosing(false)} />;
  return (
    <Sheet title={fullName} onClose={closeSheet}>
      <Figure blurb={blurb} authorId={authorId} previous={previous} next={next} />
      <Gutter>
        {blurb?.content.plan && <PlanCard blurb={blurb} plan={blurb.content.plan} name={name} />}
        {blurb?.content.poll && <PollCard blurb={blurb} choices={blurb.content.poll.choices} name={name} />}
        {blurb && (
          <QuickEmoji
            chosen={chosen}
            onPick={(emoji) => react(emoji === chosen ? null : emoji)}
            onMore={() => setChoosing(true)}
          />
        )}
        <ReplyField key={authorId} authorId={authorId} blurbId={blurb?.id} name={name} />
      </Gutter>
      {/* At the foot, which stays put as the sheet's height changes, so that a second tap cannot land on a vote. */}
      <View style={styles.footer}>
        {arrow(ChevronLeft, t('previous'), previous)}
        <View style={styles.quietActions}>
          <QuietAction
            role="checkbox"
            aria-checked={isFollowed}
            isOn={isFollowed}
            icon={isFollowed ? BellRing : Bell}
            label={t('follow')}
            onPress={() => void runAction(() => reading.setFollowed(authorId, !isFollowed))}
          />
          <QuietAction
            aria-label={t('mute', { name })}
            icon={EyeOff}
            label={t('muteAction')}
            onPress={() => void mute()}
          />
        </View>
        {arrow(ChevronRight, t('next'), next)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  reply: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.xs,
  },
  quietActions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  quiet: {
    minHeight: theme.size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
  },
}));
