import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorRole } from '@/core/theme/themes';

interface Props {
  of: LucideIcon;
  size?: number;
  color?: ColorRole;
}

/** Always beside a label, so screen readers skip it. */
export const Icon = memo(function Icon({ of: Shape, size = 20, color = 'text' }: Props) {
  const { theme } = useUnistyles();
  return <Shape size={size} color={theme.colors[color]} aria-hidden style={KEEP_SIZE} />;
});

const KEEP_SIZE = { flexShrink: 0 };
