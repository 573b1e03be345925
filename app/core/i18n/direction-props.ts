import { Platform } from 'react-native';
import type { Direction } from './direction';

/** In a browser the attribute decides; phones take the `writingDirection` style. */
export const directionProps = (dir: Direction | undefined) => (Platform.OS === 'web' ? { dir } : undefined);
