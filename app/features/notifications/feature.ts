import type { AppFeature } from '@/core/feature';
import { Banners } from './components/Banners';
import { NotificationSettings } from './components/NotificationSettings';
import { PermissionInvitation } from './components/PermissionInvitation';
import { startNotifications } from './start';

startNotifications();

export const notificationsFeature: AppFeature = {
  Overlay: Banners,
  SettingsSection: NotificationSettings,
  ChatListNotice: PermissionInvitation,
};
