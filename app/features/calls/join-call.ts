import type { CallTarget } from '@eme/client/features/calls/live-call';
import type { Session } from '@eme/client/session';
import { Keyboard } from 'react-native';
import { makeCallLarge } from './call-switches';
import { rtc } from './rtc';

/** Opens the Call screen, which says how it goes. During a call, it goes back to that one. */
export function joinCall({ calls }: Session, target: CallTarget) {
  Keyboard.dismiss();
  makeCallLarge();
  calls.join(target, rtc);
}
