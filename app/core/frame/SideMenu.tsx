import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import Animated, { SlideInRight } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/IconButton';
import { ModalLayer } from '@/components/ModalLayer';
import { useFeatureParts } from '../feature';
import { useCommonTexts } from '../i18n/common-texts';

const PANEL = { alignSelf: 'flex-end', flex: 1, width: '85%', maxWidth: 320 } as const;

export function SideMenu({ close }: { close: () => void }) {
  const t = useCommonTexts();
  const groups = useFeatureParts('MenuGroup');
  return (
    <ModalLayer label={t('menu')} onClose={close}>
      <Animated.View entering={SlideInRight.duration(300)} style={PANEL}>
        <View style={styles.panel}>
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
  top: { alignItems: 'flex-end', padding: theme.space.xs },
  group: (ruled: boolean) => ({
    paddingVertical: theme.space.sm,
    borderTopWidth: ruled ? 1 : 0,
    borderColor: theme.colors.neutral,
  }),
}));
