import type { SocialStart } from '@eme/protocol/features/account/social';

/** The way out to other sites, and back. */
export interface Browser {
  app: SocialStart['app'];
  /** The address that started the app, the first time that it is asked for. */
  takeOpeningUrl(): Promise<string | null>;
  /** Gives the address that it came back with. A browser gives none: it loads the app again at that address. */
  visit(url: string): Promise<string | null>;
}
