import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { List } from '@/components/List';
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

// Not in `memo`: there React 19.2 never updates the effect events that its hooks use.
export function Timeline({ inGroup }: { inGroup: boolean }) {
  const t = useChatTexts();
  const { lifetime, chat } = useSession();
  const { chatId } = useOpenChat();
  const timeline = useMemo(() => chat.windowOn(chatId), [chat, chatId]);
  const { hasOlder, hasNewer, moves, anchorKey } = useStore(timeline.state);
  const rows = useTimelineRows(timeline);
  const { list, isAtEnd, isPlaced, onScroll, areaProps } = useTimelinePosition(timeline);

  const startIndex = useMemo(() => {
    const index = timeline.state.getState().items.findIndex(({ key }) => key === anchorKey);
    return moves > 0 && index >= 0 ? index : undefined;
  }, [timeline, anchorKey, moves]);

  const renderRow = useCallback(
    ({ item: { key, ...row } }: { item: TimelineRow }) =>
      'outgoing' in row ? <OutgoingRow {...row} /> : <ItemRow {...row} inGroup={inGroup} />,
    [inGroup],
  );

  return (
    <View style={styles.area} {...areaProps}>
      <View role="log" aria-label={t('messages')} style={styles.area}>
        {moves > 0 && (
          <List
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
      {isPlaced && !isAtEnd && <NewestButton />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  area: { flex: 1 },
  beginning: { paddingTop: theme.space.md },
  end: { height: theme.space.md },
}));
