import type { LucideIcon } from 'lucide-react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorRole } from '@/core/theme/themes';

/** Always beside a label, so screen readers skip it. */
export function Icon({ of: Shape, size = 20, color = 'text' }: { of: LucideIcon; size?: number; color?: ColorRole }) {
  const { theme } = useUnistyles();
  return <Shape size={size} color={theme.colors[color]} aria-hidden style={KEEP_SIZE} />;
}

const KEEP_SIZE = { flexShrink: 0 };
