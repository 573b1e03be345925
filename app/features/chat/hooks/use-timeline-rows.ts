import { messageKeyOf, type TimelineItem } from '@eme/client/features/chat/model';
import type { OutgoingMessage } from '@eme/client/features/chat/outbound';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/core/session';

/** A message keeps its key as it moves from the outbox to the timeline, so that its bubble stays. */
export type TimelineRow =
  | { key: string; item: TimelineItem; startsRun: boolean }
  | { key: string; outgoing: OutgoingMessage; isBehindFailed: boolean };

const senderOf = (item: TimelineItem | undefined) => (item?.type === 'message' ? item.senderId : undefined);

export function useTimelineRows(chatId: string) {
  const { core, chat } = useSession();
  const timeline = useMemo(() => chat.windowOn(chatId), [chat, chatId]);
  const { items, loaded, hasOlder } = useStore(timeline.state);
  const outgoing = useStore(
    core.outbox.items.rows,
    useShallow(() => core.outbox.queued<OutgoingMessage['payload']>(chatId)),
  );

  useEffect(() => {
    core.lifetime.background(timeline.loadOlder());
    return timeline.follow();
  }, [core, timeline]);

  const rows = useMemo((): TimelineRow[] => {
    const hasFailed = outgoing[0]?.state === 'failed';
    return [
      ...items.map((item, index) => ({
        key: item.key,
        item,
        startsRun: senderOf(item) !== senderOf(items[index - 1]),
      })),
      ...outgoing.map((each, index) => ({
        key: messageKeyOf(core.userId, each.id),
        outgoing: each,
        isBehindFailed: hasFailed && index > 0,
      })),
    ];
  }, [core, items, outgoing]);

  const loadOlder = () => hasOlder && core.lifetime.background(timeline.loadOlder());
  return { rows, loaded, hasOlder, loadOlder };
}
