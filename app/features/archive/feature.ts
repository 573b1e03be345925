import type { AppFeature } from '@/core/feature';
import { BackupSettings } from './components/BackupSettings';
import { BackupStatus } from './components/BackupStatus';
import { RestoreNotice } from './components/RestoreNotice';
import { EarlierChats } from './screens/EarlierChats';

declare module '@/core/navigation/routes' {
  interface Routes {
    EarlierChats: undefined;
  }
}

export const archiveFeature: AppFeature = {
  screens: { EarlierChats },
  BackupStatus,
  SettingsSection: BackupSettings,
  ChatListNotice: RestoreNotice,
  ChatBanner: RestoreNotice,
};
