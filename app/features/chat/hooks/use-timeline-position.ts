import type { TimelineWindow } from '@eme/client/features/chat/timeline-window';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { useIsWatched } from '@/core/navigation/use-is-watched';
import { useSession } from '@/core/session';
import { useOpenChat } from './use-open-chat';
import { useTimelineJumps } from './use-timeline-jumps';
import type { TimelineRow } from './use-timeline-rows';

/** Within this of the end, the newest message counts as seen. */
const NEAR_END = 160;
/** The share of the list's height that stays above a message that it moves to, to show what the message follows. */
const CONTEXT_ABOVE = 0.25;
/** Rows change height as they are measured and as their quotes load. After this many still frames, they have stopped. */
const STILL_FRAMES = 12;
const MAX_FRAMES = 120;

type TimelineList = FlashListRef<TimelineRow>;

/** What is in view since the window's move number `moves`. `seq` is the last place in the log that has been. */
interface View {
  moves: number;
  isNearEnd: boolean;
  seq: number;
}

const contentEndOf = (list: TimelineList) => list.getFirstItemOffset() + list.getChildContainerDimensions().height;

/** Scrolls to a row, again and again until the rows around it have their heights. Gives the way to stop. */
function holdInView(listOf: () => TimelineList | null, key: string, onStill: () => void) {
  let [frames, stillFrames, lastOffset] = [0, 0, NaN];
  function step() {
    const list = listOf();
    const layout = list?.getLayout(list.props.data?.findIndex((row) => row.key === key) ?? -1);
    if (list && layout) {
      const { height } = list.getWindowSize();
      const offset = list.getFirstItemOffset() + layout.y - height * CONTEXT_ABOVE;
      stillFrames = Math.abs(offset - lastOffset) < 1 ? stillFrames + 1 : 0;
      lastOffset = offset;
      if (offset + height >= contentEndOf(list)) list.getNativeScrollRef()?.scrollToEnd({ animated: false });
      else list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
    }
    if (stillFrames < STILL_FRAMES && ++frames < MAX_FRAMES) frame = requestAnimationFrame(step);
    else onStill();
  }
  let frame = requestAnimationFrame(step);
  return () => cancelAnimationFrame(frame);
}

/** Where in the conversation the list is, and so how much of it has been read. */
export function useTimelinePosition(timeline: TimelineWindow) {
  const { chat } = useSession();
  const { chatId } = useOpenChat();
  const list = useRef<TimelineList>(null);
  const height = useRef(0);
  const stopHolding = useRef<() => void>(undefined);
  const { hasNewer, moves, anchorKey } = useStore(timeline.state);
  const [measured, setMeasured] = useState<View>();
  const view = measured?.moves === moves ? measured : undefined;
  const isAtEnd = moves > 0 && !hasNewer && (view?.isNearEnd ?? anchorKey === undefined);

  function measure() {
    const shown = list.current;
    if (!shown || stopHolding.current || !shown.getLayout(0)) return;
    const bottom = shown.getAbsoluteLastScrollOffset() + shown.getWindowSize().height;
    const isNearEnd = !hasNewer && contentEndOf(shown) - bottom <= NEAR_END;
    const { startIndex, endIndex } = shown.computeVisibleIndices();
    const rows = shown.props.data?.slice(Math.max(0, startIndex), endIndex + 1) ?? [];
    const seq = Math.max(view?.seq ?? 0, ...rows.map((row) => ('item' in row && row.item.seq) || 0));
    if (isNearEnd !== view?.isNearEnd || seq !== view.seq) setMeasured({ moves, isNearEnd, seq });
  }

  /** The rows are still, or the user has taken over. */
  function release() {
    if (!stopHolding.current) return;
    stopHolding.current();
    stopHolding.current = undefined;
    measure();
  }

  const onStill = useEffectEvent(release);
  useEffect(() => {
    stopHolding.current =
      anchorKey === undefined
        ? undefined
        : holdInView(
            () => list.current,
            anchorKey,
            () => onStill(),
          );
    return stopHolding.current;
  }, [anchorKey, moves]);

  useTimelineJumps(timeline, () => {
    release();
    list.current?.scrollToEnd({ animated: false });
  });

  const isWatched = useIsWatched();
  const delivered = useStore(chat.chats.table.rows, (chats) => chats.get(chatId)?.mine.delivered);
  const readUpTo = isAtEnd ? delivered : view?.seq;
  useEffect(() => {
    if (isWatched && readUpTo !== undefined) void chat.receipts.markRead(chatId, readUpTo);
  }, [chat, chatId, isWatched, readUpTo]);
  useEffect(
    () => (isWatched && isAtEnd ? chat.list.showAsRead(chatId) : undefined),
    [chat, chatId, isWatched, isAtEnd],
  );
  useEffect(() => {
    if (isWatched) void chat.list.setMarkedUnread(chatId, false);
  }, [chat, chatId, isWatched]);

  /** The keyboard or a growing composer must not cover the newest message. */
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (isAtEnd && layout.height > 0 && layout.height < height.current) list.current?.scrollToEnd({ animated: false });
    height.current = layout.height;
  }

  return {
    list,
    isAtEnd,
    /** False while the list is still finding its place. */
    isPlaced: moves > 0 && (anchorKey === undefined || view !== undefined),
    onScroll: measure,
    areaProps: { onLayout, onTouchStart: release, onWheel: release },
  };
}
