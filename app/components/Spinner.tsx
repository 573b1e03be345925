import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { useCommonTexts } from '@/core/i18n/common-texts';
import type { ColorRole } from '@/core/theme/themes';

export function Spinner({ color = 'goldText' }: { color?: ColorRole }) {
  const t = useCommonTexts();
  const { theme } = useUnistyles();
  return <ActivityIndicator color={theme.colors[color]} aria-label={t('loading')} />;
}
