import MenuIcon from 'lucide-react-native/icons/menu';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { HeaderBar } from '@/components/ScreenHeader';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '../i18n/common-texts';
import { SideMenu } from './SideMenu';

/** The bar of a home tab: the wordmark, the tab's own buttons, and the menu. */
export function TopBar({ title, children }: { title: string; children?: ReactNode }) {
  const t = useCommonTexts();
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <HeaderBar>
      <View role="heading" aria-level={1} aria-label={title} accessible style={styles.brand}>
        <Logo size={28} />
        <Txt size="title" weight="bold" color="gold" numberOfLines={1} style={styles.wordmark}>
          {t('wordmark')}
        </Txt>
      </View>
      {children}
      <IconButton icon={MenuIcon} label={t('menu')} onPress={() => setMenuOpen(true)} />
      {isMenuOpen && <SideMenu close={() => setMenuOpen(false)} />}
    </HeaderBar>
  );
}

const styles = StyleSheet.create((theme) => ({
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.space.sm, paddingLeft: theme.space.md },
  wordmark: { letterSpacing: 2 },
}));
