import EyeOff from 'lucide-react-native/icons/eye-off';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardSection } from '@/components/CardSection';
import { OptionRow, SwitchRow } from '@/components/OptionRow';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { moodLineOf, useBlurbOf, useBlurbs, useMoodOf, useOwnBlurb } from '../hooks/use-blurbs';
import { piecesOf } from '../shown-words';
import { openSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { BlurbWordsText, SpeechBubble } from './SpeechBubble';

export function OwnBlurbCard() {
  const t = useBlurbTexts();
  const { words } = useOwnBlurb();
  const mood = useMoodOf(useSession().userId);
  return (
    <CardSection>
      <OptionRow
        icon={MessageCircleMore}
        label={t('yourBlurb')}
        hint={words ? piecesOf(words).join('') : t('addBlurb')}
        onPress={() => openSheet(words ? { type: 'own' } : { type: 'write', isEdit: false })}
      />
      <OptionRow
        icon={Smile}
        label={t('mood')}
        hint={mood ? moodLineOf(mood) : t('addMood')}
        onPress={() => openSheet({ type: 'mood' })}
      />
    </CardSection>
  );
}

/** Puts a friend's blurb over their portrait, and their mood under it. */
export function FriendBlurb({ userId, children }: { userId: string; children: ReactNode }) {
  const words = useBlurbOf(userId)?.content;
  const mood = useMoodOf(userId);
  return (
    <View>
      {words && (
        <SpeechBubble large color={words.color}>
          <BlurbWordsText large words={words} />
        </SpeechBubble>
      )}
      {children}
      {mood && <Txt centered>{moodLineOf(mood)}</Txt>}
    </View>
  );
}

export function FriendBlurbRows({ userId }: { userId: string }) {
  const t = useBlurbTexts();
  const { audiences, reading } = useSession().blurbs;
  const { hasLists, isClose, isMuted } = useBlurbs(({ feed }) => ({
    hasLists: audiences.hasLists,
    isClose: audiences.ofKind('close').ids.includes(userId),
    isMuted: feed.isMuted(userId),
  }));
  return (
    <>
      {hasLists && (
        <SwitchRow
          icon={Star}
          label={t('closeFriendRow')}
          hint={t('closeFriendHint')}
          value={isClose}
          onChange={(on) => void runAction(() => audiences.setCloseFriend(userId, on))}
        />
      )}
      <SwitchRow
        icon={EyeOff}
        label={t('muteRow')}
        value={isMuted}
        onChange={(on) => void runAction(() => reading.setMuted(userId, on))}
      />
    </>
  );
}
