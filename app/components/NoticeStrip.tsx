import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Txt } from './Txt';

export function NoticeStrip({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View role="status" style={styles.strip}>
      <Icon of={icon} size={16} color="onNotice" />
      <Txt size="small" weight="medium" color="onNotice" style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    paddingVertical: 6,
    paddingHorizontal: theme.space.lg,
    backgroundColor: theme.colors.notice,
  },
  text: { flexShrink: 1 },
}));
