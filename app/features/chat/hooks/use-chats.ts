import type { ChatList } from '@eme/client/features/chat/chat-list';
import type { Chat } from '@eme/client/features/chat/model';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession, useTableRow } from '@/core/session';
import { titleOf } from '../chat-title';

export const useChat = (chatId: string) => useTableRow(useSession().chat.chats.table, chatId);

/** Redraws only when what is selected changes, so that a new message redraws one row. */
export function useChatList<Value>(select: (list: ChatList) => Value) {
  const { list } = useSession().chat;
  const selectSame = useShallow(select);
  return useSyncExternalStore(list.subscribe, () => selectSame(list));
}

export const useChatMarks = (chatId: string) => useChatList((list) => list.marksOf(chatId));

export const useUnreadChatCount = () => useChatList((list) => list.countUnread());

/** In the list's order, archived chats too. Requests are newest first. */
export const useChatIds = (state: 'active' | 'request') =>
  useChatList((list) => list.idsIn(state === 'active' ? 'anywhere' : 'requests'));

export function useChatTitle(chat: Chat) {
  const session = useSession();
  useTranslation();
  return useStore(session.people.profiles.rows, () => titleOf(session, chat));
}
