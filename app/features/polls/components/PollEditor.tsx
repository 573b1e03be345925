import { isBlank } from '@eme/protocol/core/text';
import { MIN_POLL_CHOICES, pollChoicesSchema, type PollLimits } from '@eme/protocol/features/polls/poll';
import Circle from 'lucide-react-native/icons/circle';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { Txt } from '@/components/Txt';
import { usePollTexts } from '../texts';

export const EMPTY_CHOICES: string[] = Array.from({ length: MIN_POLL_CHOICES }, () => '');

/** A field that was left blank is not a choice. */
export const writtenChoices = (choices: string[]) => choices.filter((choice) => !isBlank(choice));

interface Props {
  /** One for each field, blank ones too. */
  choices: string[];
  limits: PollLimits;
  onChange: (choices: string[]) => void;
}

export function PollEditor({ choices, limits, onChange }: Props) {
  const t = usePollTexts();
  const [addedAt, setAddedAt] = useState<number>();
  const issues = pollChoicesSchema(limits).safeParse(choices).error?.issues ?? [];

  function errorAt(position: number) {
    const issue = issues.find(({ path }) => path[0] === position);
    if (!issue || isBlank(choices[position] ?? '')) return undefined;
    return issue.message === 'repeated' ? t('repeated') : t('tooLong', { count: limits.maxCharacters });
  }

  function add() {
    setAddedAt(choices.length);
    onChange([...choices, '']);
  }

  return (
    <View role="group" aria-label={t('choices')} style={styles.list}>
      {choices.map((choice, position) => {
        const [number, error] = [position + 1, errorAt(position)];
        return (
          <View key={position}>
            <View style={styles.row}>
              <View style={styles.field}>
                <TextField
                  icon={Circle}
                  label={t('choice', { number })}
                  value={choice}
                  autoFocus={position === addedAt}
                  aria-invalid={error !== undefined}
                  onChangeText={(text) => onChange(choices.map((each, at) => (at === position ? text : each)))}
                />
              </View>
              {choices.length > MIN_POLL_CHOICES && (
                <IconButton
                  icon={X}
                  color="quiet"
                  label={t('removeChoice', { number })}
                  onPress={() => onChange(choices.filter((_each, at) => at !== position))}
                />
              )}
            </View>
            {error && (
              <Txt role="alert" size="small" color="error">
                {error}
              </Txt>
            )}
          </View>
        );
      })}
      {choices.length < limits.maxChoices && <Button look="text" icon={Plus} label={t('addChoice')} onPress={add} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { gap: theme.space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
}));
