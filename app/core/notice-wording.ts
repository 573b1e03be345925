/** Where a tap leads. It outlives the app in the system's list, so it holds only ids. */
export type Opening =
  | { screen: 'chat'; id: string }
  | { screen: 'mail'; id: string }
  | { screen: 'requests' }
  | { screen: 'devices' }
  | { screen: 'meetings' }
  | { screen: 'blurb'; id: string; blurbId?: string }
  | { screen: 'own-blurb'; blurbId?: string };

/** What a notification says. Each feature words its own notices. */
export interface Wording {
  title: string;
  body: string;
  opens: Opening;
  /** Offers Reply and Mark as read. */
  canReply?: boolean;
  /** Whose picture the in-app banner shows. */
  personId?: string;
}
