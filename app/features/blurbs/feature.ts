import type { AppFeature } from '@/core/feature';
import { BlurbOverlay } from './components/BlurbOverlay';
import { BlurbSettings } from './components/BlurbSettings';
import { OwnBlurbCard } from './components/profile-parts';
import { followMoodInWidget } from './widget/follow-mood';

followMoodInWidget();

export const blurbsFeature: AppFeature = {
  ProfileSection: OwnBlurbCard,
  SettingsSection: BlurbSettings,
  Overlay: BlurbOverlay,
};
