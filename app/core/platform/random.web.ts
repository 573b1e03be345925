import type { RandomBytes } from '@eme/protocol/core/bytes';

export const random: RandomBytes = (length) => crypto.getRandomValues(new Uint8Array(length));
