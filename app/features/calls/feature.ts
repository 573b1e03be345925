import type { AppFeature } from '@/core/feature';
import { CallOverlay } from './components/CallOverlay';

export const callsFeature: AppFeature = { Overlay: CallOverlay };
