import type { TimelineItem } from '@eme/client/features/chat/model';
import { StyleSheet } from 'react-native-unistyles';
import { Txt } from '@/components/Txt';
import { Slot } from '@/core/Slot';
import { useItemText } from '../hooks/use-item-text';

export function SystemLine({ text }: { text: string }) {
  return (
    <Txt size="caption" color="quiet" centered style={styles.line}>
      {text}
    </Txt>
  );
}

export function NoticeLine({ item }: { item: TimelineItem }) {
  const text = useItemText(item);
  return item.type === 'call' ? <Slot name="CallLine" call={item} /> : <SystemLine text={text} />;
}

const styles = StyleSheet.create((theme) => ({
  line: { paddingHorizontal: theme.space.xxl, paddingTop: theme.space.lg, paddingBottom: theme.space.xs },
}));
