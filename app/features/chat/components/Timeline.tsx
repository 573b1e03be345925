import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useTimelineRows, type TimelineRow } from '../hooks/use-timeline-rows';
import { useChatTexts } from '../texts';
import { MessageRow } from './MessageRow';
import { OutgoingRow } from './OutgoingRow';
import { NoticeLine, SystemLine } from './SystemLine';

const STAY_AT_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

export const Timeline = memo(function Timeline({ chatId, inGroup }: { chatId: string; inGroup: boolean }) {
  const t = useChatTexts();
  const { rows, loaded, hasOlder, loadOlder } = useTimelineRows(chatId);

  function renderRow({ item: row }: { item: TimelineRow }) {
    if ('outgoing' in row) return <OutgoingRow outgoing={row.outgoing} isBehindFailed={row.isBehindFailed} />;
    if (row.item.type !== 'message') return <NoticeLine item={row.item} />;
    return <MessageRow chatId={chatId} message={row.item} startsRun={row.startsRun} inGroup={inGroup} />;
  }

  return (
    <View role="log" aria-label={t('messages')} style={styles.area}>
      {loaded && (
        <FlashList
          data={rows}
          keyExtractor={({ key }) => key}
          renderItem={renderRow}
          maintainVisibleContentPosition={STAY_AT_NEWEST}
          onStartReached={loadOlder}
          ListHeaderComponent={hasOlder ? null : <SystemLine text={t('encrypted')} />}
          ListFooterComponent={<View style={styles.end} />}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({ area: { flex: 1 }, end: { height: theme.space.md } }));
