import { useEffect } from 'react';
import { client } from '@/core/client';
import { useUnreadChatCount } from '@/features/chat';

/** Zero takes the badge away. Browsers without badges, and those that want notifications allowed first, show nothing. */
const setBadge = (count: number) => void navigator.setAppBadge?.(count).catch(() => undefined);

client.state.subscribe(({ status }) => status === 'signed-out' && setBadge(0));

/** Shows the number of unread chats on the installed app's icon. It stays there when the app is closed. */
export function useIconBadge() {
  const count = useUnreadChatCount();
  useEffect(() => setBadge(count), [count]);
}
