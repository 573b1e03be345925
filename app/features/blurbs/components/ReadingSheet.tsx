import type { Blurb } from '@eme/client/features/blurbs/feed';
import { isBlank } from '@eme/protocol/core/text';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { EmojiSheet } from '@/components/EmojiSheet';
import { IconButton } from '@/components/IconButton';
import { Gutter } from '@/components/Paragraph';
import { QuickEmoji, useRememberEmoji } from '@/components/QuickEmoji';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { runAction, showToast } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { useNow } from '@/core/use-now';
import { useNameOf } from '@/features/people';
import { moodLineOf, useBlurbOf, useBlurbs, useBlurbTimes, useMoodOf } from '../hooks/use-blurbs';
import { useConfirmMute } from '../hooks/use-confirm-mute';
import { closeSheet, readBlurbOf } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { BlurbFigure, Stage } from './BlurbFigure';

const SWIPE = 48;

/** The blurb, between arrows to its neighbours. A swipe does the same. */
function Pager({ blurb, authorId, authorIds }: { blurb?: Blurb; authorId: string; authorIds: string[] }) {
  const t = useBlurbTexts();
  const mood = useMoodOf(authorId);
  const timesOf = useBlurbTimes();
  const now = useNow();
  const liveIds = useBlurbs(({ feed }) => authorIds.filter((id) => id === authorId || feed.blurbOf(id)));
  const [before, after] = [-1, 1].map((step) => liveIds[liveIds.indexOf(authorId) + step]);
  const turnTo = (id?: string) => void (id && readBlurbOf(id, authorIds));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .onEnd(({ translationX }) => Math.abs(translationX) > SWIPE && turnTo(translationX < 0 ? after : before));
  const times = blurb && timesOf(blurb, now);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} aria-live="polite">
        {blurb ? (
          <BlurbFigure
            userId={authorId}
            words={blurb.content}
            isForCloseFriends={blurb.content.closeFriends}
            lines={[
              [mood && moodLineOf(mood)],
              [times?.age, times?.left, blurb.content.edited && t('edited'), blurb.content.closeFriends && t('close')],
            ]}
          />
        ) : (
          <Stage bubble={null}>
            <Txt color="quiet" centered style={styles.expired}>
              {t('expired')}
            </Txt>
          </Stage>
        )}
        {liveIds.length > 1 && (
          <View pointerEvents="box-none" style={styles.arrows}>
            <IconButton
              icon={ChevronLeft}
              label={t('previous')}
              color="text"
              fill="inset"
              disabled={!before}
              onPress={() => turnTo(before)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('next')}
              color="text"
              fill="inset"
              disabled={!after}
              onPress={() => turnTo(after)}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

export function ReadingSheet({ authorId, authorIds }: { authorId: string; authorIds: string[] }) {
  const t = useBlurbTexts();
  const { reading } = useSession().blurbs;
  const name = useNameOf(authorId);
  const firstName = name.split(' ')[0] as string;
  const blurb = useBlurbOf(authorId);
  const chosen = useBlurbs(() => blurb && reading.reactionTo(blurb));
  const remember = useRememberEmoji();
  const mute = useConfirmMute(authorId);
  const [isChoosing, setChoosing] = useState(false);
  // By author, and with the blurb that each began under, so that neither paging nor expiry loses a reply.
  const [replies, setReplies] = useState<
    Record<string, { text: string; to: Pick<Blurb, 'id' | 'ownerId'> } | undefined>
  >({});
  const reply = replies[authorId];

  useEffect(() => void (blurb && reading.markSeen(blurb)), [reading, blurb]);

  const react = (emoji: string | null) => void (blurb && runAction(() => reading.react(blurb, emoji)));
  function type(text: string) {
    const to = blurb ? { id: blurb.id, ownerId: authorId } : reply?.to;
    setReplies({ ...replies, [authorId]: to && { text, to } });
  }
  async function send() {
    if (!reply || isBlank(reply.text)) return;
    await runAction(
      () => reading.reply(reply.to, reply.text),
      () => {
        setReplies((all) => ({ ...all, [authorId]: undefined }));
        showToast({ text: t('replySent', { name: firstName }) });
      },
    );
  }
  function pick(emoji: string) {
    remember(emoji);
    react(emoji);
    setChoosing(false);
  }

  if (isChoosing) {
    return <EmojiSheet onPick={pick} onClose={closeSheet} onBack={() => setChoosing(false)} />;
  }
  return (
    <Sheet title={name} onClose={closeSheet}>
      <Pager blurb={blurb} authorId={authorId} authorIds={authorIds} />
      <Gutter>
        {blurb && (
          <QuickEmoji
            chosen={chosen}
            onPick={(emoji) => react(emoji === chosen ? null : emoji)}
            onMore={() => setChoosing(true)}
          />
        )}
        {(blurb ?? reply) && (
          <View style={styles.reply}>
            <View style={styles.grow}>
              <TextField
                icon={MessageCircle}
                label={t('replyTo', { name: firstName })}
                value={reply?.text ?? ''}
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
              disabled={isBlank(reply?.text ?? '')}
              onPress={send}
            />
          </View>
        )}
      </Gutter>
      <Button look="quiet" icon={EyeOff} label={t('mute', { name: firstName })} onPress={() => void mute()} />
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  arrows: {
    position: 'absolute',
    left: theme.space.lg,
    right: theme.space.lg,
    bottom: 2 * theme.type.small.lineHeight + theme.space.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  expired: { marginBottom: 64, fontStyle: 'italic' },
  reply: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  grow: { flex: 1 },
}));
