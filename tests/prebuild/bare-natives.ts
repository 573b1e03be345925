// The native halves that a release bundle's client calls. React Native's WebSocket and Expo's fetch run as they are in
// the bundle, above these. Whatever goes to the app is made of the app's own types, as it would be on a phone.
import { randomFillSync } from 'node:crypto';
import { EventEmitter } from 'node:events';
import WebSocket from 'ws';
import * as fileSystem from '../../app/tests/file-system';
import { subtleWithKem } from '../../app/tests/subtle-with-kem';

/** What a phone keeps while the app is not running. */
export const newDisk = () => ({ keychain: new Map<string, string>(), stores: new Map<string, Map<string, string>>() });

export function nativesFor(app, disk: ReturnType<typeof newDisk>, isAlive: () => boolean) {
  const bytesOf = (data) => app.Uint8Array.from(new Uint8Array(data));
  const adopt = (value) => (value instanceof ArrayBuffer ? bytesOf(value).buffer : value);
  /** An app that has been killed hears nothing more. */
  const whileAlive = (work: () => unknown) => (isAlive() ? work() : new Promise(() => undefined));

  const sockets = new Map<number, WebSocket>();
  const emit = (name: string, event: object) => whileAlive(() => app.__rctDeviceEventEmitter.emit(name, event));
  const WebSocketModule = {
    connect(url: string, _protocols, _options, id: number) {
      const socket = new WebSocket(url);
      sockets.set(id, socket);
      socket.on('open', () => emit('websocketOpen', { id, protocol: '' }));
      socket.on('message', (data: Buffer, isBinary) =>
        emit('websocketMessage', {
          id,
          type: isBinary ? 'binary' : 'text',
          data: data.toString(isBinary ? 'base64' : 'utf8'),
        }),
      );
      socket.on('close', (code) => emit('websocketClosed', { id, code, reason: '' }));
      socket.on('error', ({ message }) => emit('websocketFailed', { id, message }));
    },
    send: (text: string, id: number) => sockets.get(id).send(text),
    sendBinary: (base64: string, id: number) => sockets.get(id).send(Buffer.from(base64, 'base64')),
    close: (_code, _reason, id: number) => sockets.get(id).close(),
    addListener() {},
    removeListeners() {},
  };

  const responses = new WeakMap<object, Response>();
  // Expo's response extends this class through Babel, which calls it as a plain function would be called.
  function NativeResponse() {}
  Object.setPrototypeOf(NativeResponse.prototype, EventEmitter.prototype);
  Object.assign(NativeResponse.prototype, {
    text() {
      return responses.get(this).text();
    },
    async arrayBuffer() {
      return adopt(await responses.get(this).arrayBuffer());
    },
    async startStreaming() {
      void (async () => {
        for await (const chunk of responses.get(this).body) this.emit('didReceiveResponseData', bytesOf(chunk));
        this.emit('didComplete');
      })();
      return null;
    },
  });
  const fact = (read: (response: Response) => unknown) => ({
    get() {
      return read(responses.get(this));
    },
  });
  Object.defineProperties(NativeResponse.prototype, {
    status: fact(({ status }) => status),
    _rawHeaders: fact(({ headers }) => [...headers]),
  });
  class NativeRequest {
    private readonly abort = new AbortController();
    constructor(private readonly response: object) {}
    start(url: string, { method, headers }, body: Uint8Array | null) {
      const init = { method, headers, body: body && Buffer.from(body), signal: this.abort.signal };
      return whileAlive(async () => void responses.set(this.response, await fetch(url, init)));
    }
    cancel() {
      this.abort.abort();
    }
  }

  const subtle = new Proxy(subtleWithKem, {
    get:
      (real, name) =>
      async (...inputs: unknown[]) =>
        adopt(await real[name](...inputs)),
  });

  function createAsyncStorage(name: string) {
    const items = disk.stores.get(name) ?? disk.stores.set(name, new Map()).get(name);
    const write = (change: () => unknown) => Promise.resolve(whileAlive(change));
    return {
      getItem: async (key: string) => items.get(key) ?? null,
      setItem: (key: string, value: string) => write(() => items.set(key, value)),
      getMany: async (keys: string[]) => Object.fromEntries(keys.map((key) => [key, items.get(key) ?? null])),
      setMany: (entries: object) => write(() => Object.entries(entries).forEach(([key, text]) => items.set(key, text))),
      removeMany: (keys: string[]) => write(() => keys.forEach((key) => items.delete(key))),
      clear: () => write(() => items.clear()),
    };
  }

  class File extends fileSystem.File {
    override open() {
      const handle = super.open();
      const { readBytes } = handle;
      return Object.assign(handle, { readBytes: (length: number) => bytesOf(readBytes.call(handle, length)) });
    }
  }

  const constants = (values: object) => ({ getConstants: () => values, addListener() {}, removeListeners() {} });
  return {
    closeSockets: () => sockets.forEach((socket) => socket.terminate()),
    turboModules: {
      WebSocketModule,
      PlatformConstants: constants({ Version: 35, reactNativeVersion: { major: 0, minor: 86, patch: 0 } }),
      AppState: { ...constants({ initialAppState: 'active' }), getCurrentAppState() {} },
      SourceCode: constants({ scriptURL: 'assets://index.android.bundle' }),
      NativeMicrotasksCxx: { queueMicrotask },
      NativeIdleCallbacksCxx: {},
      DeviceInfo: constants({ Dimensions: { window: { width: 390, height: 844, scale: 3, fontScale: 1 } } }),
      NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
    },
    expoModules: { ExpoFetchModule: { NativeRequest, NativeResponse } },
    /** These packages are native through and through, so each is replaced whole. */
    packages: {
      'react-native-quick-crypto': { subtle },
      'expo-crypto': { getRandomValues: (bytes: Uint8Array) => randomFillSync(bytes) },
      '@react-native-async-storage/async-storage': { createAsyncStorage },
      'expo-secure-store': {
        getItemAsync: async (name: string) => disk.keychain.get(name) ?? null,
        setItemAsync: async (name: string, value: string) => whileAlive(() => disk.keychain.set(name, value)),
        deleteItemAsync: async (name: string) => whileAlive(() => disk.keychain.delete(name)),
      },
      'expo-file-system': { ...fileSystem, File },
      'expo-media-library': {},
      'expo-sharing': {},
      'expo-localization': { getLocales: () => [{ languageCode: 'en' }], getCalendars: () => [{}] },
      'react-native-unistyles': { UnistylesRuntime: new Proxy({}, { get: () => () => undefined }) },
      '@react-native-community/netinfo': { configure() {}, addEventListener: () => () => undefined },
    },
  };
}
