import { muteKeyOf, otherMemberIds, type Chat } from '@eme/client/features/chat/model';
import type { ConversationState } from '@eme/protocol/features/chat/conversations';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isolate } from '@/core/i18n/direction';
import { useSession, useTableRow } from '@/core/session';
import { usePeopleTexts } from '@/features/people/texts';
import { useGroupTexts } from '../group-texts';

/** More would not fit on a row. */
const NAMES_IN_TITLE = 5;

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
  const { core, chat } = useSession();
  const settings = useStore(core.settings.values);
  return useStore(
    chat.chats.table.rows,
    (chats) => listed(chats, 'active').filter(({ id, unread }) => unread > 0 && !settings.get(muteKeyOf(id))).length,
  );
}

/** A group's title, or the other people's names. */
export function useChatTitle(chat: Chat) {
  const { core, people } = useSession();
  const t = usePeopleTexts();
  const groupTexts = useGroupTexts();
  return useStore(people.profiles.rows, (profiles) => {
    const names = otherMemberIds(chat, core.userId)
      .slice(0, NAMES_IN_TITLE)
      .map((id) => profiles.get(id)?.displayName ?? t('someone'));
    return chat.title ?? ((names.length === 1 ? names : names.map(isolate)).join(', ') || groupTexts('group'));
  });
}
