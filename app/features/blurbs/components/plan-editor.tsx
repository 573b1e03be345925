import { normalizeClockTime } from '@eme/protocol/core/clock-time';
import { DAY } from '@eme/protocol/core/time';
import { MAX_PLACES, MAX_PLAN_AHEAD_MS, type Plan } from '@eme/protocol/features/blurbs/content';
import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { DetailRow, OptionRow } from '@/components/OptionRow';
import { Gutter } from '@/components/Paragraph';
import { TextField } from '@/components/TextField';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useDates } from '@/core/i18n/use-dates';
import { useNow } from '@/core/use-now';
import { usePlanWords } from '../hooks/use-plan-words';
import { useBlurbWritingTexts } from '../writing-texts';
import { Chip, Chips } from './Chip';

interface RowsProps {
  plan: Plan;
  hasTimePassed: boolean;
  onChange: (plan: Plan) => void;
  onChooseTime: () => void;
}

export function PlanRows({ plan, hasTimePassed, onChange, onChooseTime }: RowsProps) {
  const t = useBlurbWritingTexts();
  const words = usePlanWords();
  const { startsAt, places = 0 } = plan;
  const setPlaces = (count: number) => onChange({ ...plan, places: count || undefined });
  return (
    <View style={styles.card}>
      <OptionRow
        icon={CalendarClock}
        label={t('when')}
        hint={hasTimePassed ? t('timePassed') : startsAt ? words.when(startsAt) : t('noTime')}
        danger={hasTimePassed}
        trailing={<Icon of={ChevronRight} color="quiet" />}
        onPress={onChooseTime}
      />
      <DetailRow
        icon={Ticket}
        label={t('places')}
        hint={places ? t('placesFor', { count: places }) : t('noLimit')}
        trailing={
          <View style={styles.stepper}>
            <IconButton
              icon={Minus}
              label={t('fewerPlaces')}
              color="text"
              fill="card"
              disabled={places === 0}
              onPress={() => setPlaces(places - 1)}
            />
            <IconButton
              icon={Plus}
              label={t('morePlaces')}
              color="text"
              fill="card"
              disabled={places === MAX_PLACES}
              onPress={() => setPlaces(places + 1)}
            />
          </View>
        }
      />
    </View>
  );
}

const USUAL_HOUR = 18;

function timeOn(day: number, typed: string) {
  const [, hours, minutes] = /^([01]\d|2[0-3]):([0-5]\d)$/.exec(normalizeClockTime(typed)) ?? [];
  return hours ? new Date(day).setHours(Number(hours), Number(minutes), 0, 0) : undefined;
}

export function TimeStep({ startsAt, onDone }: { startsAt?: number; onDone: (startsAt?: number) => void }) {
  const t = useBlurbWritingTexts();
  const common = useCommonTexts();
  const words = usePlanWords();
  const dates = useDates();
  const now = useNow();
  const usual = new Date(now).setHours(USUAL_HOUR, 0, 0, 0);
  const first = startsAt !== undefined && startsAt > now ? startsAt : usual > now ? usual : addDays(usual, 1).getTime();
  const [day, setDay] = useState(first);
  const [typed, setTyped] = useState(dates.time(first));
  const days = Array.from({ length: MAX_PLAN_AHEAD_MS / DAY }, (_, ahead) => addDays(now, ahead).getTime());
  const chosen = timeOn(day, typed);
  const reason = chosen === undefined ? 'time_format' : chosen < now ? 'time_passed' : undefined;
  return (
    <Gutter>
      <Chips label={t('whichDay')}>
        {days.map((each, ahead) => (
          <Chip
            key={ahead}
            label={words.day(each, 'short')}
            chosen={isSameDay(each, day)}
            onPress={() => setDay(each)}
          />
        ))}
      </Chips>
      <TextField
        label={t('time')}
        value={typed}
        onChangeText={setTyped}
        hint={t('timeHint')}
        reason={reason}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        onSubmitEditing={() => !reason && onDone(chosen)}
      />
      <Button label={common('done')} disabled={reason !== undefined} onPress={() => onDone(chosen)} />
      <Button look="quiet" label={t('noTime')} onPress={() => onDone(undefined)} />
    </Gutter>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    marginHorizontal: theme.space.lg,
    marginBottom: theme.space.xs,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.inset,
  },
  stepper: { flexDirection: 'row', gap: theme.space.xs },
}));
