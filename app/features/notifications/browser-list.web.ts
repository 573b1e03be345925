import type { CardData, SystemList } from './system-types';
import { useNotificationTexts } from './texts';

/** The address that the service worker opens when a notification is tapped and no tab is there. */
export const OPENING_PREFIX = '#notice=';

/** Through the service worker's registration, which is what allows actions. Pages and the worker both use it. */
export function browserList(registration: () => Promise<ServiceWorkerRegistration | undefined>): SystemList {
  const t = useNotificationTexts.now;
  const listed = async () => (await (await registration())?.getNotifications()) ?? [];
  // Safari ignores tags, so the thread is read from the data, and the earlier notification is closed by hand.
  const threadOf = ({ data }: Notification) => (data as CardData).thread;
  async function dismiss(thread: string, keptStamp?: string) {
    for (const notification of await listed())
      if (threadOf(notification) === thread && (notification.data as CardData).stamp !== keptStamp)
        notification.close();
  }
  return {
    async show({ title, body, canReply, data }, isQuiet) {
      const actions = [
        { action: 'reply', type: 'text', title: t('reply'), placeholder: t('reply') },
        { action: 'read', title: t('markRead') },
      ];
      const options = { body, data, tag: data.thread, icon: '/icon.svg', silent: isQuiet, renotify: !isQuiet };
      await (await registration())?.showNotification(title, { ...options, ...(canReply && { actions }) });
      // Closing cannot be awaited, so done beforehand it could land on the new one, which has the same tag.
      await dismiss(data.thread, data.stamp);
    },
    threads: async () => (await listed()).map(threadOf),
    dismiss,
  };
}
