// Stand-ins for native code, which cannot run here. Everything above them is the real phone build.

require('./phone-system');

// What a phone keeps while the app is not running.
const mockDevice = { keychain: new Map(), stores: new Map(), notifications: new Map() };

jest.mock('react-native-quick-crypto', () => ({ subtle: require('./subtle-with-kem').subtleWithKem }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

jest.mock('expo-secure-store', () => {
  const items = mockDevice.keychain;
  return {
    keychain: items,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: jest.fn(async (name, value) => void items.set(name, value)),
    deleteItemAsync: async (name) => void items.delete(name),
  };
});

jest.mock('@react-native-async-storage/async-storage', () => {
  const { stores } = mockDevice;
  return {
    deleteAll: () => stores.clear(),
    createAsyncStorage(name) {
      const items = stores.get(name) ?? stores.set(name, new Map()).get(name);
      return {
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => void items.set(key, value),
        getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, items.get(key) ?? null])),
        setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => items.set(key, value)),
        removeMany: async (keys) => keys.forEach((key) => items.delete(key)),
        clear: async () => items.clear(),
      };
    },
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

jest.mock('expo-file-system', () => require('./file-system'));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-audio', () => ({ RecordingPresets: {}, useAudioRecorder: () => ({}) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-notifications', () => {
  const listed = mockDevice.notifications;
  return {
    listed,
    AndroidImportance: { HIGH: 'high', LOW: 'low' },
    AndroidNotificationVisibility: { PRIVATE: 'private' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    getPermissionsAsync: async () => ({ granted: true }),
    scheduleNotificationAsync: async (request) => void listed.set(request.identifier, request),
    getPresentedNotificationsAsync: async () => [...listed.values()].map((request) => ({ request })),
    dismissNotificationAsync: async (identifier) => void listed.delete(identifier),
    addNotificationResponseReceivedListener: jest.fn(),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
    registerTaskAsync: jest.fn(),
  };
});

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateSnapshot: jest.fn() })) }));
jest.mock('react-native-android-widget', () => ({
  FlexWidget: 'FlexWidget',
  TextWidget: 'TextWidget',
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  ScreenCapturePickerView: 'ScreenCapturePickerView',
  RTCPeerConnection: jest.fn(),
  MediaStream: jest.fn((tracks) => ({ getTracks: () => tracks, toURL: () => 'stream', release: jest.fn() })),
  mediaDevices: { getUserMedia: jest.fn() },
}));
