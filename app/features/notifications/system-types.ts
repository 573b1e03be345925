import type { Opening, Wording } from '@/core/notice-wording';

/** What comes back with a response. */
export interface CardData {
  userId: string;
  thread: string;
  opens: Opening;
  /** Differs each time that a notification is shown. */
  stamp: string;
  language: string;
}

export type Card = Wording & { data: CardData };

export interface NoticeResponse {
  action: 'open' | 'reply' | 'read';
  text?: string;
  data: CardData;
}

/** The system's notification list. */
export interface SystemList {
  /** Takes the place of the thread's earlier one. A quiet one is listed with no sound and no banner. */
  show(card: Card, isQuiet: boolean): Promise<void>;
  threads(): Promise<string[]>;
  dismiss(thread: string): Promise<void>;
}

export type Permission = 'granted' | 'denied' | 'unasked' | 'unavailable';

/** Notifications on a phone (`system.ts`) or in a browser (`system.web.ts`). */
export interface SystemNotifications extends SystemList {
  permission(): Promise<Permission>;
  ask(): Promise<void>;
  /** Also gets the response that started the app. `handle` gives false if this copy of the app cannot act on it. */
  onResponse(handle: (response: NoticeResponse) => Promise<boolean>): void;
}
