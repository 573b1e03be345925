import type { Booking } from '@eme/protocol/features/meetings/api';
import { meetingDay } from './days';
import { useMeetingTexts } from './texts';

export function bookingWording({ state, guestName, start }: Booking, due?: 'soon' | 'waiting') {
  const time = new Date(start).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return {
    title: useMeetingTexts.now(due ?? (state === 'confirmed' ? 'guestBooked' : 'guestCancelled'), { name: guestName }),
    body: `${meetingDay(start)}, ${time}`,
  };
}
