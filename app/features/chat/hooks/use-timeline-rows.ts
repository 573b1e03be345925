import type { OutgoingMessage, TimelineItem } from '@eme/client/features/chat/model';
import type { TimelineWindow } from '@eme/client/features/chat/timeline-window';
import { isGap } from '@eme/client/features/chat/index';
import { messageKeyOf } from '@eme/protocol/features/chat/content';
import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/core/session';
import { useOpenChat } from './use-open-chat';

/** A message keeps its key as it moves from the outbox to the timeline. */
export type TimelineRow =
  | { key: string; item: TimelineItem; startsRun: boolean; startsDay: boolean; startsUnread: boolean }
  | { key: string; outgoing: OutgoingMessage; isBehindFailed: boolean };

const senderOf = (item: TimelineItem | undefined) =>
  (item?.type === 'message' && item.content.kind !== 'timer') || item?.type === 'deleted' ? item.senderId : undefined;

export function useTimelineRows(timeline: TimelineWindow) {
  const { outbox, userId, chat } = useSession();
  const { chatId } = useOpenChat();
  const { items, hasOlder, hasNewer, firstUnreadKey } = useStore(timeline.state);
  const outgoing = useStore(
    outbox.items.rows,
    useShallow(() => chat.chats.unsentIn(chatId)),
  );

  return useMemo((): TimelineRow[] => {
    const failedQueues = outgoing.filter(({ state }) => state === 'failed').map(({ queue }) => queue);
    const shown = items.filter((item, index) => !isGap(item) || !isGap(items[index + 1]));
    const held = shown.map((item, index) => {
      const before = shown[index - 1];
      // The oldest loaded row must not change its height when an older page arrives above it.
      const startsDay = before ? !isSameDay(before.at, item.at) : !hasOlder;
      const startsRun = before ? senderOf(item) !== senderOf(before) || startsDay : !hasOlder;
      return { key: item.key, item, startsRun, startsDay, startsUnread: item.key === firstUnreadKey };
    });
    const waiting = outgoing.map((each) => ({
      key: messageKeyOf(userId, each.id),
      outgoing: each,
      isBehindFailed: each.state !== 'failed' && failedQueues.includes(each.queue),
    }));
    return hasNewer ? held : [...held, ...waiting];
  }, [userId, items, outgoing, hasOlder, hasNewer, firstUnreadKey]);
}
