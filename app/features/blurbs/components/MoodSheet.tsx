import { countCharacters, toOneLine } from '@eme/protocol/core/text';
import { MAX_MOOD_CHARACTERS, moodSchema, type Mood } from '@eme/protocol/features/blurbs/content';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmojiSheet } from '@/components/EmojiSheet';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { QuickEmoji } from '@/components/QuickEmoji';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { closeSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';

const MOODS = ['😊', '😴', '🥳', '🤒', '☕', '🎧', '🏃'];

/** With `onBack` it is a step of the writing sheet. */
export function MoodSheet({ onBack }: { onBack?: () => void }) {
  const t = useBlurbTexts();
  const own = useSession().blurbs.mood;
  const [mood, setMood] = useState<Mood>(() => own.current ?? { emoji: '😊', label: '' });
  const [isChoosing, setChoosing] = useState(false);
  const isValid = moodSchema.safeParse(mood).success;
  const left = Math.max(0, MAX_MOOD_CHARACTERS - countCharacters(toOneLine(mood.label)));
  const save = (value: Mood | null) => runAction(() => own.set(value), onBack ?? closeSheet);

  function pick(emoji: string) {
    setMood({ ...mood, emoji });
    setChoosing(false);
  }

  if (isChoosing) {
    return <EmojiSheet onPick={pick} onClose={closeSheet} onBack={() => setChoosing(false)} />;
  }
  return (
    <Sheet title={t('mood')} onClose={closeSheet} onBack={onBack}>
      <Paragraph text={t('moodHint')} />
      <Gutter>
        <QuickEmoji choices={MOODS} chosen={mood.emoji} onPick={pick} onMore={() => setChoosing(true)} />
        <TextField
          label={t('moodLabel')}
          value={mood.label}
          onChangeText={(label) => setMood({ ...mood, label })}
          hint={t('left', { count: left })}
          reason={isValid ? undefined : 'too_long'}
          onSubmitEditing={() => void (isValid && save(mood))}
        />
        <Button large label={t('saveMood')} disabled={!isValid} onPress={() => save(mood)} />
        {own.current && <Button look="quiet" label={t('clearMood')} onPress={() => save(null)} />}
      </Gutter>
    </Sheet>
  );
}
