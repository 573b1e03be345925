import { muteKeyOf, type Chat } from '@eme/client/features/chat/model';
import type { ConversationState } from '@eme/protocol/features/chat/conversations';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession, useTableRow } from '@/core/session';
import { titleOf } from '../chat-title';

export const useChat = (chatId: string) => useTableRow(useSession().chat.chats.table, chatId);

const listed = (chats: ReadonlyMap<string, Chat>, state: ConversationState) =>
  [...chats.values()].filter((chat) => chat.state === state && chat.lastActivityAt !== null);

/** Most recently active first. It changes only when the order does, so that a new message redraws one row. */
export function useChatIds(state: ConversationState) {
  return useStore(
    useSession().chat.chats.table.rows,
    useShallow((chats) =>
      listed(chats, state)
        .sort((a, b) => (b.lastActivityAt ?? 0) - (a.lastActivityAt ?? 0))
        .map(({ id }) => id),
    ),
  );
}

export const useRequestCount = () =>
  useStore(useSession().chat.chats.table.rows, (chats) => listed(chats, 'request').length);

export function useUnreadChatCount() {
  const { settings, chat } = useSession();
  const values = useStore(settings.values);
  return useStore(
    chat.chats.table.rows,
    (chats) => listed(chats, 'active').filter(({ id, unread }) => unread > 0 && !values.get(muteKeyOf(id).name)).length,
  );
}

export function useChatTitle(chat: Chat) {
  const session = useSession();
  useTranslation();
  return useStore(session.people.profiles.rows, () => titleOf(session, chat));
}
