import { isMemberOf } from '@eme/client/features/chat/model';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { useOpenChat, useTimelineItem } from '@/features/chat';

/** A poll's votes by user id. There is no `toggle` until the poll is sent, or once the user has left the chat. */
export function useVotes(key: string | undefined) {
  const { polls, chat, outbox, userId } = useSession();
  const { chatId } = useOpenChat();
  const item = useTimelineItem(key);
  const votesNow = () => (item?.type === 'message' ? polls.votesOn(item) : {});
  const chosen = useStore(
    outbox.items.rows,
    useShallow(() => votesNow()[userId] ?? []),
  );
  const isUnsent = useStore(outbox.items.rows, () => key !== undefined && polls.isVoteUnsent(key));
  const mayVote = useStore(chat.chats.table.rows, (chats) => {
    const found = chats.get(chatId);
    return found !== undefined && isMemberOf(found, userId);
  });
  const { [userId]: _own, ...others } = votesNow();
  return {
    votes: chosen.length > 0 ? { [userId]: chosen, ...others } : others,
    chosen,
    isUnsent,
    toggle:
      key !== undefined && mayVote
        ? (position: number) => void runAction(() => polls.toggle(chatId, key, position))
        : undefined,
  };
}
