import type { BlurbColor } from '@eme/protocol/features/blurbs/content';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import { useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { OptionRow } from '@/components/OptionRow';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { PrivateInput } from '@/components/PrivateInput';
import { Sheet } from '@/components/Sheet';
import { Txt } from '@/components/Txt';
import { directionOf } from '@/core/i18n/direction';
import { directionProps } from '@/core/i18n/direction-props';
import { useSession } from '@/core/session';
import { AddFriendRow, ShareLinkRow } from '@/features/people';
import { useBlurbWriter, type BlurbWriter } from '../hooks/use-blurb-writer';
import { moodLineOf, useAudienceLine, useMoodOf } from '../hooks/use-blurbs';
import { closeSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { AUDIENCE_ICONS, AudienceStep } from './AudienceStep';
import { SHEET_AVATAR, Stage } from './BlurbFigure';
import { ColorChoices } from './ColorChoices';
import { MentionChoices, useMentionChoices } from './MentionChoices';
import { MoodSheet } from './MoodSheet';
import { RingedAvatar } from './RingedAvatar';
import { INKS, SpeechBubble } from './SpeechBubble';
import { CLOSE_FRIENDS_MARK } from './tiles';

const chevron = <Icon of={ChevronRight} color="quiet" />;

/** The bubble is the field, so what is typed is what friends will see. */
function BubbleEditor({ writer }: { writer: BlurbWriter }) {
  const t = useBlurbTexts();
  const { colors } = useUnistyles().theme;
  const { userId } = useSession();
  const { words, change, left, isRefused, audience, readerIds } = writer;
  const input = useRef<TextInput>(null);
  // Counted from the end, where typing leaves it unchanged.
  const [afterCaret, setAfterCaret] = useState(0);
  const mentions = useMentionChoices(words.text, words.text.length - afterCaret, readerIds);

  useEffect(() => {
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const bubble = (
    <SpeechBubble large color={words.color} isRefused={isRefused}>
      <PrivateInput
        ref={input}
        aria-label={t('blurbText')}
        aria-invalid={isRefused}
        placeholder={t('prompt')}
        placeholderTextColor={colors[words.color === 'paper' ? 'placeholder' : INKS[words.color]]}
        multiline
        submitBehavior="blurAndSubmit"
        value={words.text}
        onChangeText={(text) => change({ text: text.replace(/\r\n|[\r\n]/g, ' ') })}
        onSelectionChange={({ nativeEvent: { selection } }) =>
          setAfterCaret(Math.max(0, words.text.length - selection.end))
        }
        {...directionProps(directionOf(words.text))}
        style={styles.input(words.color)}
      />
    </SpeechBubble>
  );
  return (
    <>
      <Stage bubble={bubble}>
        <RingedAvatar
          userId={userId}
          size={SHEET_AVATAR}
          mark={audience.kind === 'close' ? CLOSE_FRIENDS_MARK : undefined}
        />
        <Txt
          role={isRefused ? 'alert' : undefined}
          size="caption"
          weight={isRefused ? 'semibold' : 'regular'}
          color={isRefused ? 'error' : 'quiet'}
          centered
        >
          {left < 0 ? t('over', { count: -left }) : isRefused ? t('unusable') : t('left', { count: left })}
        </Txt>
      </Stage>
      <View style={styles.choices}>
        {mentions.people.length > 0 ? (
          <MentionChoices
            people={mentions.people}
            onChoose={(person) => {
              change({ text: mentions.complete(person) });
              input.current?.focus();
            }}
          />
        ) : (
          <ColorChoices chosen={words.color} onChoose={(color) => change({ color })} />
        )}
      </View>
    </>
  );
}

/** Once the sheet is in place. Focusing a field that is still below the screen would scroll the page. */
const FOCUS_DELAY_MS = 380;

export function WritingSheet({ isEdit, step: firstStep }: { isEdit: boolean; step?: 'audience' }) {
  const t = useBlurbTexts();
  const writer = useBlurbWriter(isEdit);
  const mood = useMoodOf(useSession().userId);
  const audienceLine = useAudienceLine(writer.audience);
  const [step, setStep] = useState<'audience' | 'mood' | undefined>(firstStep);
  const back = () => setStep(undefined);

  if (step === 'mood') return <MoodSheet onBack={back} />;
  if (step === 'audience') {
    return (
      <Sheet title={t('audience')} onClose={closeSheet} onBack={back}>
        <AudienceStep writer={writer} onDone={back} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t(isEdit ? 'editBlurb' : 'newBlurb')} onClose={closeSheet}>
      <BubbleEditor writer={writer} />
      {writer.hasFriends && (
        <OptionRow
          icon={AUDIENCE_ICONS[writer.audience.kind]}
          label={t('audience')}
          hint={audienceLine}
          trailing={chevron}
          onPress={() => setStep('audience')}
        />
      )}
      <OptionRow
        icon={Smile}
        label={t(mood ? 'mood' : 'addMood')}
        hint={mood && moodLineOf(mood)}
        trailing={chevron}
        onPress={() => setStep('mood')}
      />
      <Gutter>
        <Button large label={t('share')} disabled={!writer.canShare} onPress={writer.share} />
        <Txt size="caption" color="quiet" centered>
          {t(isEdit ? 'keepsDeadline' : 'lasts')}
        </Txt>
      </Gutter>
      {!writer.hasFriends && (
        <>
          <Paragraph text={t('noFriends')} />
          <AddFriendRow before={closeSheet} />
          <ShareLinkRow />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (color: BlurbColor) => ({
    width: 232,
    maxWidth: '100%',
    maxHeight: 8 * theme.type.title.lineHeight,
    padding: 0,
    ...theme.type.title,
    fontWeight: '500',
    textAlign: 'center',
    color: theme.colors[INKS[color]],
    _web: { fieldSizing: 'content', outlineStyle: 'none' },
  }),
  choices: { paddingBottom: theme.space.sm },
}));
