import type { Kem } from '@eme/protocol/core/kem';

/** Why the app cannot run here. `insecure` is plain HTTP other than localhost, where a browser withholds encryption. */
export type HostObstacle = 'insecure' | 'unsupported' | 'erased';

/** What the app runs in: a phone (`host.ts`) or a browser tab (`host.web.ts`). */
export interface Host {
  deviceName: string;
  subtle: SubtleCrypto;
  kem: Kem;
  /** A web app talks to the server that sent it. On a phone the user chooses. */
  fixedServerUrl: string | undefined;
  /** Tries everything that the app cannot do without. */
  findObstacle(): Promise<HostObstacle | null>;
  /**
   * Makes this the only copy of the app that uses the stored data, or says that another has it.
   * `onLost` must stop all writing: another copy is taking over.
   */
  claimStore(options: { takeOver: boolean; onLost: () => Promise<void> }): Promise<boolean>;
  /** Asks that the stored data never be erased to make room, and says whether that was promised. */
  keepStorage(): Promise<boolean>;
  onStorageErased(listener: () => void): void;
  /** Starts afresh, once the user has read that the storage was erased. */
  forgetErasure(): void;
  /** Loads the server's newest app, after `prepare`. A phone's app cannot update itself, and does nothing. */
  update(prepare: () => Promise<void>): Promise<void>;
  /** The app has something to show, so the page's own frame can go, and the work that can wait may begin. */
  finishLaunch(): void;
  /** A part of the app that is loaded late is no longer on the server, which has been upgraded. */
  onScriptGone(listener: () => Promise<void>): void;
  setLanguage(language: string): void;
}
