import type { Session } from '@eme/client/session';
import { create } from 'zustand';

const useDeletingIds = create<string[]>(() => []);

/** Erasing a long history takes seconds, and the chat's row says so meanwhile. */
export const useIsBeingDeleted = (chatId: string) => useDeletingIds((ids) => ids.includes(chatId));

export async function deleteChat({ chat }: Session, chatId: string) {
  useDeletingIds.setState((ids) => [...ids, chatId], true);
  const result = await chat.deletion.delete(chatId);
  useDeletingIds.setState((ids) => ids.filter((id) => id !== chatId), true);
  return result;
}
