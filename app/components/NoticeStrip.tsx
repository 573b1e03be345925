import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from './Banner';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

/** With `onPress` the whole strip is a button that leads to the remedy. */
export function NoticeStrip({ icon, text, onPress }: { icon: LucideIcon; text: string; onPress?: () => void }) {
  const content = (
    <>
      <Icon of={icon} size={16} color="onNotice" />
      <Txt size="small" weight="medium" color="onNotice" style={styles.text}>
        {text}
      </Txt>
    </>
  );
  return onPress ? (
    <Banner>
      <Touchable onPress={onPress} style={[styles.strip, styles.pressable]}>
        {content}
        <Icon of={ChevronRight} size={16} color="onNotice" />
      </Touchable>
    </Banner>
  ) : (
    <Banner>
      <View role="status" style={styles.strip}>
        {content}
      </View>
    </Banner>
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
  pressable: { minHeight: theme.size.touch },
  text: { flexShrink: 1 },
}));
