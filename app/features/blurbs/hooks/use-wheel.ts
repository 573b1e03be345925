import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone has no wheel. */
export function useWheel(_area: RefObject<View | null>, _scrollBy: (distance: number) => boolean) {}
