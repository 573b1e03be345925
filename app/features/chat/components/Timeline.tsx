import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { useSession } from '@/core/session';
import { useOpenChat } from '../hooks/use-open-chat';
import { useTimelinePosition } from '../hooks/use-timeline-position';
import { useTimelineRows, type TimelineRow } from '../hooks/use-timeline-rows';
import { useChatTexts } from '../texts';
import { ItemRow } from './ItemRow';
import { NewestButton } from './NewestButton';
import { OutgoingRow } from './OutgoingRow';
import { SystemLine } from './SystemLine';

const STAY_IN_PLACE = { startRenderingFromBottom: true };
const STAY_AT_NEWEST = { ...STAY_IN_PLACE, autoscrollToBottomThreshold: 0.2, animateAutoScrollToBottom: false };
/** Rows kept above a message that the list opens at, to show what it follows. */
const ROWS_OF_CONTEXT = 2;

const keyOf = ({ key }: TimelineRow) => key;

function Beginning() {
  return (
    <View style={styles.beginning}>
      <SystemLine text={useChatTexts()('encrypted')} />
    </View>
  );
}

function End() {
  return <View style={styles.end} />;
}

export const Timeline = memo(function Timeline({ inGroup }: { inGroup: boolean }) {
  const t = useChatTexts();
  const { lifetime, chat } = useSession();
  const { chatId } = useOpenChat();
  const timeline = useMemo(() => chat.windowOn(chatId), [chat, chatId]);
  const { hasOlder, hasNewer, moves, anchorKey } = useStore(timeline.state);
  const rows = useTimelineRows(timeline);
  const { list, isAtEnd, onScroll, onLayout } = useTimelinePosition(timeline);

  const startIndex = useMemo(() => {
    const index = timeline.state.getState().items.findIndex(({ key }) => key === anchorKey);
    return moves > 0 && index >= 0 ? Math.max(0, index - ROWS_OF_CONTEXT) : undefined;
  }, [timeline, anchorKey, moves]);

  const renderRow = useCallback(
    ({ item: { key, ...row } }: { item: TimelineRow }) =>
      'outgoing' in row ? <OutgoingRow {...row} /> : <ItemRow {...row} inGroup={inGroup} />,
    [inGroup],
  );

  return (
    <View style={styles.area} onLayout={onLayout}>
      <View role="log" aria-label={t('messages')} style={styles.area}>
        {moves > 0 && (
          <FlashList
            key={moves}
            ref={list}
            data={rows}
            keyExtractor={keyOf}
            renderItem={renderRow}
            initialScrollIndex={startIndex}
            maintainVisibleContentPosition={hasNewer ? STAY_IN_PLACE : STAY_AT_NEWEST}
            onStartReached={() => hasOlder && lifetime.background(timeline.loadOlder())}
            onStartReachedThreshold={1}
            onEndReached={() => hasNewer && lifetime.background(timeline.loadNewer())}
            onScroll={onScroll}
            ListHeaderComponent={hasOlder ? null : Beginning}
            ListFooterComponent={End}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
          />
        )}
      </View>
      {moves > 0 && !isAtEnd && <NewestButton />}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  area: { flex: 1 },
  beginning: { paddingTop: theme.space.md },
  end: { height: theme.space.md },
}));
