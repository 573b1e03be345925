import { webCryptoKem } from '@eme/client/core/keys/kems';
import { Platform } from 'react-native';
import { subtle } from 'react-native-quick-crypto';
import type { Host } from './host-types';

export const host: Host = {
  deviceName: Platform.OS === 'android' ? 'Android' : Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone',
  // quick-crypto declares its own copies of WebCrypto's types.
  subtle: subtle as unknown as SubtleCrypto,
  kem: webCryptoKem(subtle),
  fixedServerUrl: undefined,
  findObstacle: () => Promise.resolve(null),
  claimStore: () => Promise.resolve(true),
  keepStorage: () => Promise.resolve(true),
  onStorageErased: () => undefined,
  forgetErasure: () => undefined,
  update: () => Promise.resolve(),
  finishLaunch: () => undefined,
  onScriptGone: () => undefined,
  setLanguage: () => undefined,
};
