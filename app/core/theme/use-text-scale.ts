import { useWindowDimensions } from 'react-native';
import { extraTextScale } from '../platform/text-scale';

/** How much larger than usual text is drawn, for layouts that must make room for it. */
export const useTextScale = () => useWindowDimensions().fontScale * extraTextScale;
