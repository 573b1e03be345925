import type { AppFeature } from '@/core/feature';
import { CallButtons } from './components/CallButtons';
import { CallOverlay } from './components/CallOverlay';
import { callLineOf } from './texts';

export const callsFeature: AppFeature = { Overlay: CallOverlay, ChatHeaderButton: CallButtons, callLineOf };
