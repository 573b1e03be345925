import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn, SlideInRight } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/IconButton';
import { ModalLayer } from '@/components/ModalLayer';
import { useFeatureParts } from '../feature';
import { useCommonTexts } from '../i18n/common-texts';
import { LIST_WIDTH, RAIL_WIDTH, useIsWide } from './panes';

const PANEL = { alignSelf: 'flex-end', flex: 1, width: '85%', maxWidth: 320 } as const;
/** In a wide window it opens over its button, at the end of the list's bar. */
const POPOVER = { marginTop: 4, marginLeft: RAIL_WIDTH + LIST_WIDTH - 324, width: 320, flexShrink: 1 } as const;

export function SideMenu({ close }: { close: () => void }) {
  const t = useCommonTexts();
  const isWide = useIsWide();
  const groups = useFeatureParts('MenuGroup');
  return (
    <ModalLayer label={t('menu')} onClose={close}>
      <Animated.View
        entering={isWide ? FadeIn.duration(200) : SlideInRight.duration(300)}
        style={isWide ? POPOVER : PANEL}
      >
        <View style={isWide ? styles.popover : styles.panel}>
          <View style={styles.top}>
            <IconButton icon={X} label={t('close')} color="text" onPress={close} />
          </View>
          <ScrollView>
            {groups.map((Group, index) => (
              <View key={index} style={styles.group(index > 0)}>
                <Group close={close} />
              </View>
            ))}
          </ScrollView>
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  panel: { flex: 1, backgroundColor: theme.colors.card, paddingTop: insets.top, paddingBottom: insets.bottom },
  popover: {
    flexShrink: 1,
    marginTop: insets.top,
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.gold,
    backgroundColor: theme.colors.card,
  },
  top: { alignItems: 'flex-end', padding: theme.space.xs },
  group: (ruled: boolean) => ({
    paddingVertical: theme.space.sm,
    borderTopWidth: ruled ? 1 : 0,
    borderColor: theme.colors.neutral,
  }),
}));
