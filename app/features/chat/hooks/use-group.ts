import { useStore } from 'zustand';
import { useSession, useTableRow } from '@/core/session';

export const useGroup = (chatId: string) => useTableRow(useSession().chat.groups.store.table, chatId);

/** The last profile that this device has. It stays on screen while a newer one is on its way. */
export const useGroupProfile = (chatId: string) =>
  useTableRow(useSession().chat.groups.store.profiles, chatId)?.profile;

/** The members who have started over, and whether the user can let them back in. */
export function useStartedOver(chatId: string) {
  const { chat, userId } = useSession();
  const group = useGroup(chatId);
  const canLetIn = useStore(chat.chats.table.rows, (chats) => chats.get(chatId)?.adminIds.includes(userId) === true);
  const userIds = group ? chat.groups.store.startedOverIn(group).map((member) => member.userId) : [];
  return { userIds, canLetIn };
}

/** How many members have an app that cannot be sealed to yet. */
export function useWaitingCount(chatId: string) {
  const { deliveries } = useSession().chat;
  useGroup(chatId);
  return useStore(deliveries.listRows, () => deliveries.waitingIdsIn(chatId).length);
}
