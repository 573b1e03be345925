import { MOOD_LIVES, type Life } from '@eme/client/features/blurbs/index';
import { countCharacters, toOneLine } from '@eme/protocol/core/text';
import { MAX_MOOD_CHARACTERS, moodSchema, type Mood } from '@eme/protocol/features/blurbs/content';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmojiSheet } from '@/components/EmojiSheet';
import { NoticeStrip } from '@/components/NoticeStrip';
import { Gutter } from '@/components/Paragraph';
import { QuickEmoji } from '@/components/QuickEmoji';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useSession, useStoredValue } from '@/core/session';
import { moodLineOf, useBlurbs } from '../hooks/use-blurbs';
import { usePlanWords } from '../hooks/use-plan-words';
import { closeSheet } from '../open-sheet';
import { useBlurbTexts } from '../texts';
import { useBlurbWritingTexts } from '../writing-texts';
import { Chip, Chips } from './Chip';

const MOODS = ['😊', '😴', '🥳', '🤒', '☕', '🎧', '🏃'];

/** With `onBack` it is a step of the writing sheet. */
export function MoodSheet({ onBack, onClose = closeSheet }: { onBack?: () => void; onClose?: () => void }) {
  const t = useBlurbWritingTexts();
  const blurbTexts = useBlurbTexts();
  const words = usePlanWords();
  const own = useSession().blurbs.mood;
  const { current, isWaiting } = useBlurbs(() => ({ current: own.current, isWaiting: own.isWaiting }));
  const recent = useStoredValue(own.recent).filter((each) => !current || moodLineOf(each) !== moodLineOf(current));
  const [mood, setMood] = useState<Mood>(current ?? { emoji: '😊', label: '' });
  const [life, setLife] = useState<Life | number | undefined>(current?.until);
  const [isChoosing, setChoosing] = useState(false);
  const isValid = moodSchema.safeParse(mood).success;
  const left = Math.max(0, MAX_MOOD_CHARACTERS - countCharacters(toOneLine(mood.label)));
  const save = (value: Mood | null) => runAction(() => own.set(value, life), onBack ?? onClose);

  function pick(emoji: string) {
    setMood({ ...mood, emoji });
    setChoosing(false);
  }

  if (isChoosing) return <EmojiSheet onPick={pick} onClose={onClose} onBack={() => setChoosing(false)} />;
  const lives = [undefined, ...(current?.until ? [current.until] : []), ...MOOD_LIVES];
  const labelOf = (each?: Life | number) => (typeof each === 'number' ? words.when(each) : t(each ?? 'untilChanged'));
  return (
    <Sheet title={blurbTexts('mood')} onClose={onClose} onBack={onBack}>
      {isWaiting && <NoticeStrip icon={Clock} text={blurbTexts('moodWaiting')} />}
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
        <Txt size="small" weight="medium" aria-hidden>
          {t('moodLife')}
        </Txt>
        <Chips label={t('moodLife')}>
          {lives.map((each) => (
            <Chip key={each ?? 'always'} label={labelOf(each)} chosen={each === life} onPress={() => setLife(each)} />
          ))}
        </Chips>
        <Button large label={t('saveMood')} disabled={!isValid} onPress={() => save(mood)} />
        {current && <Button look="quiet" label={t('clearMood')} onPress={() => save(null)} />}
        {recent.length > 0 && (
          <>
            <Txt size="small" weight="medium" aria-hidden>
              {t('recentMoods')}
            </Txt>
            <Chips isChoice={false} label={t('recentMoods')}>
              {recent.map((each) => (
                <Chip key={moodLineOf(each)} label={moodLineOf(each)} onPress={() => void save(each)} />
              ))}
            </Chips>
          </>
        )}
      </Gutter>
    </Sheet>
  );
}
