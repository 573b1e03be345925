import type { TimelineItem } from '@eme/client/features/chat/model';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Txt } from '@/components/Txt';
import { useDates } from '@/core/i18n/use-dates';
import { useChatTexts } from '../texts';
import { MessageRow } from './MessageRow';
import { NoticeLine } from './SystemLine';

function Divider({ text, isGold = false }: { text: string; isGold?: boolean }) {
  return (
    <View style={styles.divider}>
      <View style={styles.rule(isGold)} />
      <Txt size="caption" weight="semibold" color={isGold ? 'goldText' : 'quiet'}>
        {text}
      </Txt>
      <View style={styles.rule(isGold)} />
    </View>
  );
}

interface Props {
  item: TimelineItem;
  startsRun: boolean;
  startsDay: boolean;
  startsUnread: boolean;
  inGroup: boolean;
}

/** One item of the timeline, with the dividers above it. */
export const ItemRow = memo(function ItemRow({ item, startsRun, startsDay, startsUnread, inGroup }: Props) {
  const t = useChatTexts();
  const dates = useDates();
  return (
    <>
      {startsDay && <Divider text={dates.day(item.at)} />}
      {startsUnread && <Divider isGold text={t('unreadLine')} />}
      {item.type === 'message' || item.type === 'deleted' ? (
        <MessageRow message={item} startsRun={startsRun} inGroup={inGroup} />
      ) : (
        <NoticeLine item={item} />
      )}
    </>
  );
});

const styles = StyleSheet.create((theme) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.lg,
    paddingBottom: theme.space.xs,
  },
  rule: (isGold: boolean) => ({
    flex: 1,
    height: 1,
    backgroundColor: isGold ? theme.colors.gold : theme.colors.neutral,
  }),
}));
