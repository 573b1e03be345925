import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CardSection } from '@/components/CardSection';
import { OptionRow, SwitchRow } from '@/components/OptionRow';
import { runAction } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { moodLineOf, useBlurbOf, useBlurbs, useCircles, useMoodOf } from '../hooks/use-blurbs';
import { openSheet, readBlurbOf } from '../open-sheet';
import { lineOf } from '../shown-words';
import { useBlurbTexts } from '../texts';
import { LargeBubble } from './BlurbBubble';

export function OwnBlurbCard() {
  const t = useBlurbTexts();
  const [newest] = useCircles();
  const mood = useMoodOf(useSession().userId);
  const isWaiting = useBlurbs(({ mood }) => mood.isWaiting);
  const moodHint = [mood ? moodLineOf(mood) : !isWaiting && t('addMood'), isWaiting && t('moodWaiting')];
  return (
    <CardSection>
      <OptionRow
        icon={MessageCircleMore}
        label={t('yourBlurb')}
        hint={newest ? lineOf(newest.writing) : t('addBlurb')}
        onPress={() => openSheet({ type: newest ? 'own' : 'write' })}
      />
      <OptionRow
        icon={Smile}
        label={t('mood')}
        hint={moodHint.filter(Boolean).join(' · ')}
        onPress={() => openSheet({ type: 'mood' })}
      />
    </CardSection>
  );
}

/** Puts a friend's blurb over their portrait, and their mood under it. */
export function FriendBlurb({ userId, children }: { userId: string; children: ReactNode }) {
  const blurb = useBlurbOf(userId)?.content;
  const mood = useMoodOf(userId);
  return (
    <View>
      {blurb && (
        <Touchable aria-label={lineOf(blurb)} style={styles.bubble} onPress={() => readBlurbOf(userId)}>
          <LargeBubble hasTag blurb={blurb} tallestPicture={140} />
        </Touchable>
      )}
      {children}
      {mood && <Txt centered>{moodLineOf(mood)}</Txt>}
    </View>
  );
}

export function FriendBlurbRows({ userId }: { userId: string }) {
  const t = useBlurbTexts();
  const { lists, reading } = useSession().blurbs;
  const { isClose, isFollowed, isMuted } = useBlurbs(({ feed }) => ({
    isClose: lists.membersOf('close').includes(userId),
    isFollowed: feed.isFollowed(userId),
    isMuted: feed.isMuted(userId),
  }));
  return (
    <>
      <SwitchRow
        icon={Star}
        label={t('closeFriendRow')}
        hint={t('closeFriendHint')}
        value={isClose}
        onChange={(on) => void runAction(() => lists.change('close', on ? [] : [userId], on ? [userId] : []))}
      />
      <SwitchRow
        icon={Bell}
        label={t('follow')}
        hint={t('notTold')}
        value={isFollowed}
        onChange={(on) => void runAction(() => reading.setFollowed(userId, on))}
      />
      <SwitchRow
        icon={EyeOff}
        label={t('muteRow')}
        value={isMuted}
        onChange={(on) => void runAction(() => reading.setMuted(userId, on))}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: { alignSelf: 'center', maxWidth: '100%', marginTop: theme.space.sm, marginBottom: theme.space.sm, zIndex: 1 },
}));
