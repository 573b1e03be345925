import type { ChatMessage, TimelineItem } from '@eme/client/features/chat/model';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/core/session';

type Content = ChatMessage['content'];

/** A message's content, with the user's edit if one is waiting. Any other item has none. */
export function useShownContent(message: ChatMessage): Content;
export function useShownContent(item: TimelineItem | null | undefined): Content | undefined;
export function useShownContent(item: TimelineItem | null | undefined) {
  const { outbox, chat } = useSession();
  return useStore(
    outbox.items.rows,
    useShallow(() => (item?.type === 'message' ? chat.edits.contentOf(item) : undefined)),
  );
}
