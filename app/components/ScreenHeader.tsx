import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { goBack } from '@/core/navigation/navigator';
import { IconButton } from './IconButton';
import { OfflineStrip } from './OfflineStrip';
import { Txt } from './Txt';

/** The charcoal bar at the top of every screen, with the "Offline" strip under it. */
export function HeaderBar({ children }: { children?: ReactNode }) {
  return (
    <View role="banner">
      <View style={styles.bar}>{children}</View>
      <OfflineStrip />
    </View>
  );
}

export function BackButton({ onPress = goBack }: { onPress?: () => void }) {
  const t = useCommonTexts();
  return <IconButton icon={ArrowLeft} label={t('back')} onPress={onPress} />;
}

export function HeaderTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <View style={styles.titles}>
      <Txt
        role="heading"
        aria-level={1}
        size="title"
        weight="semibold"
        color="gold"
        numberOfLines={1}
        style={styles.line}
      >
        {title}
      </Txt>
      {subtitle !== undefined && (
        <Txt size="caption" color="onBarQuiet" numberOfLines={1} style={styles.line}>
          {subtitle}
        </Txt>
      )}
    </View>
  );
}

/** `children` are the buttons at right. */
export function ScreenHeader({ children, ...titles }: { title: string; subtitle?: string; children?: ReactNode }) {
  return (
    <HeaderBar>
      <BackButton />
      <HeaderTitle {...titles} />
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52 + insets.top,
    paddingTop: insets.top,
    paddingHorizontal: theme.space.xs,
    backgroundColor: theme.colors.bar,
  },
  titles: { flex: 1, paddingHorizontal: theme.space.sm, paddingVertical: theme.space.xs },
  line: { textAlign: 'left' },
}));
