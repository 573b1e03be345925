import { isGap, wantedIdOf, type TimelineItem } from '@eme/client/features/chat/index';
import { StyleSheet } from 'react-native-unistyles';
import { Txt } from '@/components/Txt';
import { Slot } from '@/core/Slot';
import { useSession, useTableRow } from '@/core/session';
import { useGroupTexts } from '../group-texts';
import { useItemText } from '../hooks/use-item-text';
import { useOpenChat } from '../hooks/use-open-chat';
import { LetBackIn } from './LetBackIn';

export function SystemLine({ text }: { text: string }) {
  return (
    <Txt size="caption" color="quiet" centered style={styles.line}>
      {text}
    </Txt>
  );
}

export function NoticeLine({ item }: { item: TimelineItem }) {
  const text = useItemText(item);
  const { chatId } = useOpenChat();
  const groupTexts = useGroupTexts();
  const isAskedFor = useTableRow(useSession().chat.repair.wanted, wantedIdOf(chatId, item.key)) !== undefined;
  if (item.type === 'call') return <Slot name="CallLine" call={item} />;
  const startedOverId = item.type === 'notice' && item.notice === 'started-over' ? item.userIds?.[0] : undefined;
  return (
    <>
      <SystemLine text={isAskedFor && isGap(item) ? groupTexts('onItsWay') : text} />
      {startedOverId !== undefined && <LetBackIn chatId={chatId} userId={startedOverId} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { paddingHorizontal: theme.space.xxl, paddingTop: theme.space.lg, paddingBottom: theme.space.xs },
}));
