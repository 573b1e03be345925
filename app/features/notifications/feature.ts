import type { AppFeature } from '@/core/feature';
import { Banners } from './components/Banners';
import { ReplyWatcher } from './components/ReplyWatcher';
import { NotificationSettings } from './components/NotificationSettings';
import { PermissionInvitation } from './components/PermissionInvitation';
import { startNotifications } from './start';

startNotifications();

export const notificationsFeature: AppFeature = {
  Overlay: Banners,
  SettingsSection: NotificationSettings,
  ChatBanner: ReplyWatcher,
  ChatListNotice: PermissionInvitation,
};
