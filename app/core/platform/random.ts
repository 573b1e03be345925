import type { RandomBytes } from '@eme/protocol/core/bytes';
import { getRandomValues } from 'expo-crypto';

export const random: RandomBytes = (length) => getRandomValues(new Uint8Array(length));
