import type { ClientPlatform } from '@eme/client/client';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { loadSignedInPart } from '../signed-in-part';
import { commonPlatform } from './common-platform';
import { files } from './files';
import { host } from './host';

// By default NetInfo polls an outside address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const platform: ClientPlatform = {
  ...commonPlatform,
  loadSession: async () => (await loadSignedInPart()).createSession,
  deviceName: host.deviceName,
  subtle: host.subtle,
  kem: host.kem,
  openFiles: (name) => files.openStore(name),
  watchNetwork(onChange) {
    let wasConnected = true;
    const stopWatching = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === null || (!isConnected && !wasConnected)) return;
      onChange((wasConnected = isConnected));
    });
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && onChange(true));
    return () => {
      stopWatching();
      foreground.remove();
    };
  },
};
