import { MAX_WINDOWS } from '@eme/protocol/features/meetings/limits';
import { boundsOf, windowSchema } from '@eme/protocol/features/meetings/page';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ControlledField } from '@/components/ControlledField';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { weekdayName } from '../days';
import { WORKING_DAY, type PageForm } from '../hooks/use-page-form';
import { useMeetingTexts } from '../texts';

type Props = Pick<PageForm, 'form' | 'windows'>;

function WindowFields({ form: { control }, windows, index, day }: Props & { index: number; day: string }) {
  const t = useMeetingTexts();
  const [typed, duration] = useWatch({ control, name: [`windows.${index}`, 'durationMin'] });
  const window = windowSchema.safeParse(typed).data;

  function endHint() {
    if (!window) return undefined;
    const { opens, closes } = boundsOf(window);
    if (closes - opens < Number(duration)) return t('tooShort');
    return window.end < window.start ? t('nextDay') : undefined;
  }

  const shared = { control, inputMode: 'decimal', maxLength: 5, selectTextOnFocus: true } as const;
  return (
    <View style={styles.window}>
      <View style={styles.time}>
        <ControlledField
          {...shared}
          name={`windows.${index}.start`}
          label={t('from')}
          aria-label={t('fromOn', { day })}
        />
      </View>
      <View style={styles.time}>
        <ControlledField
          {...shared}
          name={`windows.${index}.end`}
          label={t('to')}
          aria-label={t('toOn', { day })}
          hint={endHint()}
        />
      </View>
      <View style={styles.remove}>
        <IconButton icon={X} color="quiet" label={t('removeHoursOn', { day })} onPress={() => windows.remove(index)} />
      </View>
    </View>
  );
}

/** One weekday, with a pair of times for each of its windows. */
export function DayHours({ weekday, ...props }: Props & { weekday: number }) {
  const t = useMeetingTexts();
  const { fields, append } = props.windows;
  const day = weekdayName(weekday);
  const own = fields.flatMap((field, index) => (field.weekday === weekday ? [{ key: field.id, index }] : []));

  function add() {
    if (fields.length >= MAX_WINDOWS) return showToast({ text: t('tooManyHours'), isError: true });
    const isFirst = own.length === 0;
    const times = isFirst ? WORKING_DAY : { start: '', end: '' };
    append({ weekday, ...times }, { shouldFocus: !isFirst, focusName: `windows.${fields.length}.start` });
  }

  return (
    <View style={styles.day(weekday !== 1)}>
      <View style={styles.title}>
        <Txt weight="semibold" style={styles.time}>
          {day}
        </Txt>
        {own.length === 0 && (
          <Txt size="small" color="quiet">
            {t('unavailable')}
          </Txt>
        )}
        <IconButton icon={Plus} color="goldText" label={t('addHoursOn', { day })} onPress={add} />
      </View>
      {own.map(({ key, index }) => (
        <WindowFields key={key} {...props} index={index} day={day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  day: (isRuled: boolean) => ({
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.xs,
    paddingVertical: theme.space.xs,
    borderTopWidth: isRuled ? 1 : 0,
    borderColor: theme.colors.neutral,
  }),
  title: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap' },
  window: { flexDirection: 'row', gap: theme.space.sm, paddingBottom: theme.space.md },
  time: { flex: 1 },
  // Level with the inputs, under their labels.
  remove: { paddingTop: theme.type.small.lineHeight + theme.space.xs + 2 },
}));
