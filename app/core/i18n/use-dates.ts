import { HOUR, MINUTE } from '@eme/protocol/core/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { nb } from 'date-fns/locale/nb';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommonTexts } from './common-texts';
import { useToday } from './use-today';

const prefers12Hours = getCalendars()[0].uses24hourClock === false;

export function useDates() {
  const t = useCommonTexts();
  const { language } = useTranslation().i18n;
  const today = useToday();
  return useMemo(() => {
    const options = { locale: language === 'nb' ? nb : enGB };
    const daysAgo = (at: number) => differenceInCalendarDays(today, at);
    const time = (at: number) => format(at, prefers12Hours && language === 'en' ? 'h:mm a' : 'HH:mm', options);
    const dayAndMonth = language === 'nb' ? 'd. MMM' : 'd MMM';
    const date = (at: number) => format(at, isSameYear(at, today) ? dayAndMonth : 'PP', options);

    function day(at: number, weekday = 'EEEE') {
      const days = daysAgo(at);
      if (days <= 1) return t(days === 1 ? 'yesterday' : 'today');
      return days < 7 ? format(at, weekday, options) : date(at);
    }

    return {
      time,
      day,
      /** With the weekday and the year. */
      fullDate: (at: number) => format(at, 'PPPP', options),
      dateAndTime: (at: number) => `${date(at)}, ${time(at)}`,
      /** For a list's row: the time today, and the day before that. */
      brief: (at: number) => (daysAgo(at) <= 0 ? time(at) : day(at, 'EEE')),
      /** A time that is still to come, with its date unless that is today. */
      coming: (at: number) => (daysAgo(at) === 0 ? time(at) : `${date(at)} ${time(at)}`),
      /** A length of time in its largest whole unit. */
      span: (ms: number) =>
        formatDistanceStrict(0, Math.max(ms, MINUTE), {
          ...options,
          roundingMethod: 'floor',
          unit: ms < HOUR ? 'minute' : 'hour',
        }),
    };
  }, [t, language, today]);
}
