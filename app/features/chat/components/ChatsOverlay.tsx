import { useEffect } from 'react';
import { useShortcut } from '@/core/use-shortcut';
import { useWindowTitle } from '@/core/use-window-title';
import { useUnreadChatCount } from '../hooks/use-chats';
import { closeListSearch, useOpenSearch } from '../screens/ChatSearch';

/** What chat does on every screen: it counts in the tab's title, and Ctrl or Cmd+K finds a chat. */
export function ChatsOverlay() {
  useWindowTitle(useUnreadChatCount());
  useShortcut('Mod+K', useOpenSearch());
  useEffect(() => closeListSearch, []);
  return null;
}
