import type { Platform } from '@eme/client/core/platform';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getRandomValues } from 'expo-crypto';
import { AppState } from 'react-native';
import { host } from './host';
import { secrets } from './secrets';

// By default NetInfo polls an outside address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const platform: Platform = {
  deviceName: host.deviceName,
  openStore: (name) => createAsyncStorage(`eme-${name}`),
  secrets,
  subtle: host.subtle,
  random: (length) => getRandomValues(new Uint8Array(length)),
  now: () => Date.now(),
  elapsed: () => performance.now(),
  fetch: (url, init) => fetch(url, init),
  openSocket(url, listener) {
    const socket = new WebSocket(url);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = ({ data }) => listener.onMessage(String(data));
    socket.onclose = () => listener.onClose();
    return socket;
  },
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
  reportError: (error) => console.error(error),
  retryDelayMs: 500,
};
