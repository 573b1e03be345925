import type { AppFeature } from '@/core/feature';
import { StorageSettings } from './components/StorageSettings';

export const mediaFeature: AppFeature = { SettingsSection: StorageSettings };
