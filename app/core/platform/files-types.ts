import type { ByteSource, FileStore, Fill } from '@eme/client/core/files';

export interface FileFacts {
  name: string;
  mime: string;
}

/** Decrypted content, at an address that a picture or a player can load. It is gone after `dispose`. */
export interface PlainFile extends FileFacts {
  uri: string;
  dispose(): void;
}

/** Files on a phone (`files.ts`) or in a browser (`files.web.ts`). */
export interface Files {
  openStore(name: string): FileStore;
  /** For an address that a picker or the recorder gave. */
  sourceOf(uri: string): Promise<ByteSource>;
  /** Removes the copy that a picker or the recorder made for us. */
  discard(uri: string): void;
  createPlain(facts: FileFacts, fill: Fill): Promise<PlainFile>;
  /** Removes what a run that was killed left decrypted. */
  sweepPlain(): void;
  /** The share sheet, which on a phone also saves to Files. */
  share(file: PlainFile): Promise<void>;
  canShare: boolean;
  /** Hands a document to the user: the share sheet on a phone, a download in a browser. */
  export(file: PlainFile): Promise<void>;
  /** False if the user has refused access to the photo library. */
  saveToLibrary(file: PlainFile): Promise<boolean>;
}
