import type { Audience } from '@eme/client/features/blurbs/audiences';
import type { Blurb } from '@eme/client/features/blurbs/feed';
import type { Session } from '@eme/client/session';
import { MINUTE } from '@eme/protocol/core/time';
import { BLURB_LIFETIME_MS, type Mood } from '@eme/protocol/features/blurbs/content';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useDates } from '@/core/i18n/use-dates';
import { useSession } from '@/core/session';
import type { ShownWords } from '../shown-words';
import { useBlurbTexts } from '../texts';

/** Redraws only when the selected value, or one of its own fields, changes. */
export function useBlurbs<Value>(select: (blurbs: Session['blurbs']) => Value): Value {
  const { blurbs } = useSession();
  const subscribe = useCallback((onChange: () => void) => blurbs.feed.changed.listen(onChange), [blurbs]);
  const stable = useShallow(select);
  return useSyncExternalStore(subscribe, () => stable(blurbs));
}

export const useBlurbOf = (userId: string) => useBlurbs(({ feed }) => feed.blurbOf(userId));

export function useMoodOf(userId: string | undefined) {
  const isOwn = userId === useSession().userId;
  return useBlurbs(({ feed, mood }) => (isOwn ? mood.current : userId === undefined ? undefined : feed.moodOf(userId)));
}

export const moodLineOf = ({ emoji, label }: Mood) => `${emoji} ${label}`.trim();

/** The user's own blurb as they should see it: a change that is waiting counts as made. */
export function useOwnBlurb() {
  return useBlurbs(({ own: { live, waiting } }) => {
    const change = waiting?.payload;
    const words: ShownWords | undefined = change ? (change.type === 'clear' ? undefined : change) : live?.content;
    return { words, waiting, live: change?.type === 'post' ? undefined : live };
  });
}

export function useBlurbTimes() {
  const t = useBlurbTexts();
  const dates = useDates();
  return ({ expiresAt = 0 }: Blurb, now: number) => {
    const ageMs = now - (expiresAt - BLURB_LIFETIME_MS);
    return {
      age: ageMs < MINUTE ? t('justNow') : t('ago', { span: dates.span(ageMs) }),
      left: t('timeLeft', { span: dates.span(Math.min(expiresAt - now, BLURB_LIFETIME_MS - 1)) }),
    };
  };
}

/** Such as "Close friends · 3 people". */
export function useAudienceLine(audience: Audience | undefined) {
  const t = useBlurbTexts();
  const count = useBlurbs(({ audiences }) => audience && audiences.pick(audience).length);
  if (!audience || count === undefined) return t('chooseSomeone');
  const { kind } = audience;
  return `${t(kind === 'except' || kind === 'only' ? `${kind}Chosen` : kind)} · ${t('people', { count })}`;
}
