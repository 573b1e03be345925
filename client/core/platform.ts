import type { RandomBytes } from '@eme/protocol/core/bytes';
import type { Kem } from '@eme/protocol/core/kem';
import type { RawFrame } from '@eme/protocol/core/socket';
import type { FileStore } from './files';

/** AsyncStorage's shape. `setMany` must be atomic. */
export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface SecretStore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(frame: RawFrame): void;
  onClose(): void;
}

export interface Socket {
  send(frame: RawFrame): void;
  close(): void;
}

/** Everything that differs between a phone, a browser and Node. */
export interface Platform {
  deviceName: string;
  openStore(name: string): KeyValueStore;
  openFiles(name: string): FileStore;
  secrets: SecretStore;
  subtle: SubtleCrypto;
  kem: Kem;
  random: RandomBytes;
  /** The device's own clock, which may be wrong. */
  now(): number;
  /** A count of milliseconds that never jumps, though it may pause while the device sleeps. */
  elapsed(): number;
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, listener: SocketListener): Socket;
  /** Calls back when the network comes or goes, or the app returns to the front. Gives the way to stop. */
  watchNetwork(onChange: (online: boolean) => void): () => void;
  /** For faults that no screen is waiting on. */
  reportError(error: unknown): void;
  /** The first wait before a retry; later ones double. */
  retryDelayMs: number;
}
