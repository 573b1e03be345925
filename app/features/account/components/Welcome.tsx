import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { usePreferences } from '@/core/preferences';
import { useAccountTexts } from '../texts';

/** `isCompact` leaves out the logo, for a screen that has a picture of its own. */
export function Welcome({ isCompact = false }) {
  const t = useAccountTexts();
  const common = useCommonTexts();
  const { isDark } = useUnistyles().theme;
  const otherLanguage = useTranslation().i18n.language === 'nb' ? 'en' : 'nb';
  return (
    <View style={styles.block}>
      <View style={styles.controls}>
        <Touchable
          aria-label={t('switchLanguage')}
          style={styles.pill}
          onPress={() => usePreferences.setState({ language: otherLanguage })}
        >
          <Icon of={Languages} color="gold" />
          <Txt size="small" weight="semibold" color="gold">
            {t('languageCode')}
          </Txt>
        </Touchable>
        <IconButton
          icon={isDark ? Sun : Moon}
          label={t(isDark ? 'useLightTheme' : 'useDarkTheme')}
          fill="barInset"
          onPress={() => usePreferences.setState({ theme: isDark ? 'light' : 'dark' })}
        />
      </View>
      {!isCompact && <Logo size={104} />}
      <Txt role="heading" aria-level={1} size="heading" weight="bold" color="gold" centered>
        {common('appName')}
      </Txt>
      <Txt color="onBarQuiet" centered>
        {t('tagline')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  block: {
    alignItems: 'center',
    gap: theme.space.sm,
    paddingTop: insets.top + theme.space.lg,
    paddingBottom: theme.space.xxl,
    paddingHorizontal: theme.space.xl,
    backgroundColor: theme.colors.bar,
  },
  controls: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
  pill: {
    minHeight: theme.size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.barInset,
  },
}));
