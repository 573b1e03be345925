import { upcomingOf } from '@eme/client/features/meetings/meetings';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useIsWatched } from '@/core/navigation/use-is-watched';
import { useSession } from '@/core/session';
import { useNow } from '@/core/use-now';

export function useUpcomingBookings() {
  const rows = useStore(useSession().meetings.bookings.rows);
  const now = useNow();
  return useMemo(() => upcomingOf(rows.values(), now), [rows, now]);
}

export const useUnseenBookingCount = () =>
  useStore(
    useSession().notices.table.rows,
    (rows) => [...rows.values()].filter(({ type }) => type === 'booking').length,
  );

/** On arriving and on leaving. One that comes in between still alerts, since its row may be out of sight. */
export function useMarkBookingsSeen() {
  const { meetings } = useSession();
  const isWatched = useIsWatched();
  useEffect(() => {
    if (!isWatched) return;
    meetings.markSeen();
    return () => meetings.markSeen();
  }, [meetings, isWatched]);
}
