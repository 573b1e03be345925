import type { AppFeature } from '@/core/feature';
import { accountFeature, settingsFeature } from './account/feature';
import { chatFeature } from './chat/feature';

export const appFeatures: AppFeature[] = [
  accountFeature,
  chatFeature,
  // Last, so that Settings and Sign out end the menu.
  settingsFeature,
];
