import type { TimelineWindow } from '@eme/client/features/chat/timeline-window';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useStore } from 'zustand';
import { useRouteParams } from '@/core/navigation/routes';
import { useIsWatched } from '@/core/navigation/use-is-watched';
import { useSession } from '@/core/session';
import { useOpenChat } from './use-open-chat';
import type { TimelineRow } from './use-timeline-rows';

const HIGHLIGHT_MS = 2000;
/** Within this of the end, the newest message counts as seen. */
const NEAR_END = 160;

/** Where in the conversation the list is: opening it, jumping about in it, and marking it read at its end. */
export function useTimelinePosition(timeline: TimelineWindow) {
  const { lifetime, chat } = useSession();
  const { chatId, state, jumps } = useOpenChat();
  const params = useRouteParams<'Conversation'>();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const height = useRef(0);
  const { hasNewer, moves } = useStore(timeline.state);
  const [scrolledUpAt, setScrolledUpAt] = useState<number>();
  const isAtEnd = moves > 0 && !hasNewer && scrolledUpAt !== moves;

  useEffect(() => {
    let clearHighlight: (() => void) | undefined;
    function jump(key?: string, isOpening = false) {
      const window = timeline.state.getState();
      const index = window.items.findIndex((item) => item.key === key);
      if (isOpening) lifetime.background(timeline.open(key));
      else if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
      else if (key === undefined && !window.hasNewer) list.current?.scrollToEnd({ animated: false });
      else lifetime.background(timeline.jumpTo(key));
      clearHighlight?.();
      state.setState({ highlightedKey: key });
      if (key) clearHighlight = lifetime.after(HIGHLIGHT_MS, () => state.setState({ highlightedKey: undefined }));
    }
    const isOpening = timeline.state.getState().moves === 0;
    if (isOpening || params.messageKey) jump(params.messageKey, isOpening);
    return jumps.listen(jump);
  }, [lifetime, timeline, state, jumps, params]);

  useEffect(() => timeline.follow(), [timeline]);

  const isWatched = useIsWatched();
  const delivered = useStore(chat.chats.table.rows, (chats) => chats.get(chatId)?.mine.delivered);
  // Opening a chat reads it. After that, what arrives is read only at the end.
  const readsNow = isWatched && moves > 0;
  const readUpTo = isAtEnd ? delivered : undefined;
  useEffect(() => {
    if (readsNow) void chat.receipts.markRead(chatId);
  }, [chat, chatId, readsNow, readUpTo]);

  function onScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (layoutMeasurement.height === 0) return;
    setScrolledUpAt(contentSize.height - contentOffset.y - layoutMeasurement.height > NEAR_END ? moves : undefined);
  }

  /** The keyboard or a growing composer must not cover the newest message. */
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (isAtEnd && layout.height > 0 && layout.height < height.current) list.current?.scrollToEnd({ animated: false });
    height.current = layout.height;
  }

  return { list, isAtEnd, onScroll, onLayout };
}
