import type { Plan } from '@eme/protocol/features/blurbs/content';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { useDates } from '@/core/i18n/use-dates';
import { useSession } from '@/core/session';
import { useBlurbTexts } from '../texts';

/** A plan's time, in this device's zone, and its places. */
export function usePlanWords() {
  const t = useBlurbTexts();
  const dates = useDates();
  const { now } = useSession();
  const locale = useTranslation().i18n.language === 'nb' ? 'nb' : 'en-GB';
  const dateOf = (at: number, weekday: 'short' | 'long') =>
    new Date(at).toLocaleDateString(locale, { weekday, day: 'numeric', month: 'short' });

  function day(at: number, weekday: 'short' | 'long' = 'long') {
    const daysAhead = differenceInCalendarDays(at, now());
    return daysAhead === 0 ? t('today') : daysAhead === 1 ? t('tomorrow') : dateOf(at, weekday);
  }

  return {
    day,
    when: (at: number) => t('dayAndTime', { day: day(at), time: dates.time(at) }),
    /** For a blurb's deadline, in the middle of a sentence. */
    endsWhen: (at: number) => t('dayAndTime', { day: day(at).toLowerCase(), time: dates.time(at) }),
    /** For a message that is read on other days and in other zones. */
    lastingWhen: (at: number) =>
      new Date(at).toLocaleString(locale, {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
        hour: 'numeric',
        minute: '2-digit',
        timeZoneName: 'short',
      }),
    /** Such as "3 in · 1 place left · 2 maybe". */
    count({ places }: Plan, goingCount: number, maybeCount: number) {
      const left = (places ?? Infinity) - goingCount;
      const parts = [
        goingCount > 0 ? t('inCount', { count: Math.min(goingCount, places ?? Infinity) }) : t('nobodyYet'),
        places &&
          (left > 0 ? t('placesLeft', { count: left }) : left < 0 ? t('waitingCount', { count: -left }) : t('full')),
        maybeCount > 0 && t('maybeCount', { count: maybeCount }),
      ];
      return parts.filter(Boolean).join(' · ');
    },
  };
}
