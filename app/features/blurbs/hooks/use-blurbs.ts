import { postedAtOf, type Blurb, type BlurbsFeature } from '@eme/client/features/blurbs/index';
import { MINUTE } from '@eme/protocol/core/time';
import { BLURB_LIFETIME_MS, type Mood } from '@eme/protocol/features/blurbs/content';
import isEqual from 'fast-deep-equal';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useDates } from '@/core/i18n/use-dates';
import { useSession } from '@/core/session';
import { useBlurbTexts } from '../texts';

/** Redraws only when the selected value is no longer equal to what it was. */
export function useBlurbs<Value>(select: (blurbs: BlurbsFeature) => Value): Value {
  const { blurbs } = useSession();
  const last = useRef<Value>(undefined);
  const subscribe = useCallback((onChange: () => void) => blurbs.changed.listen(onChange), [blurbs]);
  return useSyncExternalStore(subscribe, () => {
    const value = select(blurbs);
    return isEqual(value, last.current) ? (last.current as Value) : (last.current = value);
  });
}

export const useBlurbOf = (userId: string, blurbId?: string) => useBlurbs(({ feed }) => feed.blurbOf(userId, blurbId));

export const useCircles = () => useBlurbs(({ own }) => own.circles());

export function useMoodOf(userId: string | undefined): Mood | undefined {
  const isOwn = userId === useSession().userId;
  return useBlurbs(({ feed, mood }) => (isOwn ? mood.current : userId === undefined ? undefined : feed.moodOf(userId)));
}

export const moodLineOf = ({ emoji, label }: Mood) => `${emoji} ${label}`.trim();

export function useBlurbTimes() {
  const t = useBlurbTexts();
  const dates = useDates();
  return (blurb: Blurb, now: number) => {
    const ageMs = now - postedAtOf(blurb);
    return {
      age: ageMs < MINUTE ? t('justNow') : t('ago', { span: dates.span(ageMs) }),
      left: t('timeLeft', { span: dates.span(Math.min((blurb.expiresAt ?? 0) - now, BLURB_LIFETIME_MS - 1)) }),
    };
  };
}
