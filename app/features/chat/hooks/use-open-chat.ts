import type { ChatMessage, OutgoingMessage } from '@eme/client/features/chat/model';
import { Signal } from '@eme/client/core/concurrency';
import { createContext, use } from 'react';
import { createStore } from 'zustand/vanilla';

export type MenuSubject = { message: ChatMessage } | { outgoing: OutgoingMessage };

interface OpenChatState {
  replyKey?: string;
  highlightedKey?: string;
  /** `y` is where on the screen the message is. */
  menu?: MenuSubject & { y: number };
  /** The message whose reactions are listed. */
  reactionsOf?: string;
}

/** What the parts of one open conversation share. Each selects its own piece, so that a change redraws little. */
export const createOpenChat = (chatId: string, replyKey?: string) => ({
  chatId,
  state: createStore<OpenChatState>(() => ({ replyKey })),
  /** Asks the list to show a message, or with no key the newest. */
  jumps: new Signal<[key?: string]>(),
});

export const OpenChatContext = createContext<ReturnType<typeof createOpenChat> | null>(null);

export const useOpenChat = () => use(OpenChatContext) as ReturnType<typeof createOpenChat>;
