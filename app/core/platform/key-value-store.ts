import type { KeyValueStore } from '@eme/client/core/platform';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const openKeyValueStore = (name: string): KeyValueStore => createAsyncStorage(`eme-${name}`);
