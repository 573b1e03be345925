/** What the app runs in: a phone (`host.ts`) or a browser tab (`host.web.ts`). */
export interface Host {
  deviceName: string;
  subtle: SubtleCrypto;
  /** False where a browser withholds encryption: on plain HTTP other than localhost. */
  isSecure: boolean;
  /** A web app talks to the server that sent it. On a phone the user chooses. */
  fixedServerUrl: string | undefined;
  /**
   * Makes this the only copy of the app that uses the stored data, or says that another has it.
   * `onLost` must stop all writing: another copy is taking over.
   */
  claimStore(options: { takeOver: boolean; onLost: () => Promise<void> }): Promise<boolean>;
  onSignedIn(): void;
  setLanguage(language: string): void;
}
