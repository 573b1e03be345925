import type { CallTarget } from '@eme/client/features/calls/live-call';
import type { Session } from '@eme/client/session';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { makeCallLarge } from './call-switches';
import { rtc } from './rtc';

/** By booking. */
export const useGuestNames = create<Record<string, string | undefined>>(() => ({}));

/** Opens the Call screen, which says how it goes. During a call, it goes back to that one. */
export function joinCall({ calls }: Session, target: CallTarget) {
  Keyboard.dismiss();
  makeCallLarge();
  calls.join(target, rtc);
}

export function joinMeeting(session: Session, { id, guestName }: { id: string; guestName: string }) {
  useGuestNames.setState({ [id]: guestName });
  joinCall(session, { room: { bookingId: id }, kind: 'video' });
}
