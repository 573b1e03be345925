import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Txt } from '@/components/Txt';
import type { ShownWords } from '../shown-words';
import { RingedAvatar } from './RingedAvatar';
import { BlurbWordsText, SpeechBubble } from './SpeechBubble';
import { CLOSE_FRIENDS_MARK } from './tiles';

export const SHEET_AVATAR = 80;

/** The top of each sheet: a bubble over an avatar. It has room for most blurbs, so that what is below seldom moves. */
export function Stage({ bubble, children }: { bubble: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.stage}>
      {bubble}
      {children}
    </View>
  );
}

interface Props {
  userId: string;
  words: ShownWords;
  isForCloseFriends?: boolean;
  /** Short facts for the lines under the avatar. */
  lines: (string | false | undefined)[][];
}

export function BlurbFigure({ userId, words, isForCloseFriends, lines }: Props) {
  const bubble = (
    <SpeechBubble large color={words.color}>
      <BlurbWordsText large words={words} />
    </SpeechBubble>
  );
  return (
    <Stage bubble={bubble}>
      <RingedAvatar userId={userId} size={SHEET_AVATAR} mark={isForCloseFriends ? CLOSE_FRIENDS_MARK : undefined} />
      {lines
        .map((facts) => facts.filter(Boolean).join(' · '))
        .filter(Boolean)
        .map((line) => (
          <Txt key={line} size="small" color="quiet" centered style={styles.line}>
            {line}
          </Txt>
        ))}
    </Stage>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: {
    minHeight: 180,
    justifyContent: 'flex-end',
    paddingHorizontal: theme.space.xl,
    paddingVertical: theme.space.sm,
  },
  line: { paddingTop: theme.space.xs },
}));
