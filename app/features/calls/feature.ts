import { client } from '@/core/client';
import type { AppFeature } from '@/core/feature';
import { CallBar } from './components/CallBar';
import { CallButtons } from './components/CallButtons';
import { CallLine } from './components/CallLine';
import { CallOverlay } from './components/CallOverlay';
import { soundCalls } from './sound-calls';
import { callLineOf } from './texts';

client.state.subscribe((state) => state.status === 'signed-in' && soundCalls(state.session));

export const callsFeature: AppFeature = {
  Overlay: CallOverlay,
  WindowBar: CallBar,
  ChatHeaderButton: CallButtons,
  CallLine,
  callLineOf,
};
