import { MAX_MENTIONS, type BlurbColor } from '@eme/protocol/features/blurbs/content';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { IconButton } from '@/components/IconButton';
import { PrivateInput } from '@/components/PrivateInput';
import { Txt } from '@/components/Txt';
import { directionOf } from '@/core/i18n/direction';
import { directionProps } from '@/core/i18n/direction-props';
import { useSession } from '@/core/session';
import type { BlurbWriter } from '../hooks/use-blurb-writer';
import { useBlurbWritingTexts } from '../writing-texts';
import { SHEET_AVATAR, Stage } from './BlurbFigure';
import { BlurbPicture, sizeOfPicture } from './BlurbPicture';
import { ColorChoices } from './ColorChoices';
import { MentionChoices, useMentionChoices } from './MentionChoices';
import { CLOSE_FRIENDS_MARK, RingedAvatar } from './RingedAvatar';
import { INKS, SpeechBubble } from './SpeechBubble';

/** Once the sheet is in place. Focusing a field that is still below the screen would scroll the page. */
const FOCUS_DELAY_MS = 380;

function Counter({ writer, isNaming }: { writer: BlurbWriter; isNaming: boolean }) {
  const t = useBlurbWritingTexts();
  const { left, isRefused, hasTooManyMentions, mentionCount } = writer;
  const isFull = hasTooManyMentions || (isNaming && mentionCount >= MAX_MENTIONS);
  const text = isFull
    ? t('mentionLimit', { count: MAX_MENTIONS })
    : isRefused
      ? t('unusable')
      : t('left', { count: left });
  return (
    <Txt
      role={isRefused ? 'alert' : undefined}
      size="caption"
      weight={isRefused ? 'semibold' : 'regular'}
      color={isRefused ? 'error' : 'quiet'}
      centered
    >
      {left < 0 ? t('over', { count: -left }) : text}
    </Txt>
  );
}

/** The bubble is the field, so what is typed is what friends will see. */
export function BubbleEditor({ writer }: { writer: BlurbWriter }) {
  const t = useBlurbWritingTexts();
  const { colors } = useUnistyles().theme;
  const { userId } = useSession();
  const { draft, change, isRefused, audience, readerIds, mentionCount } = writer;
  const { text, color, picture, plan, poll } = draft;
  const input = useRef<TextInput>(null);
  const [startsEmpty] = useState(text === '' || writer.isEdit);
  // Counted from the end, where typing leaves it unchanged.
  const [afterCaret, setAfterCaret] = useState(0);
  const mentions = useMentionChoices(text, text.length - afterCaret, readerIds);

  useEffect(() => {
    if (!startsEmpty) return undefined;
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [startsEmpty]);

  return (
    <>
      <Stage>
        <SpeechBubble large color={color} isRefused={isRefused}>
          {picture && (
            <View style={styles.picture}>
              <BlurbPicture picture={picture} {...sizeOfPicture(picture, 200, 120)} />
              <View style={styles.remove}>
                <IconButton
                  icon={X}
                  label={t('removePicture')}
                  color="onBar"
                  fill="scrim"
                  onPress={() => change({ picture: undefined })}
                />
              </View>
            </View>
          )}
          <PrivateInput
            ref={input}
            aria-label={t('blurbText')}
            aria-invalid={isRefused}
            placeholder={t(plan ? 'planPrompt' : poll ? 'pollPrompt' : picture ? 'picturePrompt' : 'prompt')}
            placeholderTextColor={colors.onPaperQuiet}
            multiline
            submitBehavior="blurAndSubmit"
            value={text}
            onChangeText={(typed) => change({ text: typed.replace(/\r\n|[\r\n]/g, ' ') })}
            onSelectionChange={({ nativeEvent: { selection } }) =>
              setAfterCaret(Math.max(0, text.length - selection.end))
            }
            {...directionProps(directionOf(text))}
            style={styles.input(color)}
          />
        </SpeechBubble>
        <RingedAvatar
          userId={userId}
          size={SHEET_AVATAR}
          mark={audience.kind === 'close' ? CLOSE_FRIENDS_MARK : undefined}
        />
        <Counter writer={writer} isNaming={mentions.people.length > 0} />
      </Stage>
      {mentions.people.length > 0 && mentionCount < MAX_MENTIONS ? (
        <MentionChoices
          people={mentions.people}
          onChoose={(person) => {
            change({ text: mentions.complete(person) });
            input.current?.focus();
          }}
        />
      ) : (
        <ColorChoices chosen={color} onChoose={(chosen) => change({ color: chosen })} />
      )}
    </>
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
  picture: { alignSelf: 'stretch' },
  remove: { position: 'absolute', top: -8, right: -14 },
}));
