import type { ChatMessage, OutgoingMessage } from '@eme/client/features/chat/model';
import { Signal } from '@eme/client/core/concurrency';
import { createContext, use } from 'react';
import type { LayoutRectangle } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { BubbleProps } from '../message-kinds';

export type MenuSubject = { message: ChatMessage } | { outgoing: OutgoingMessage };

export interface OpenMenu {
  subject: MenuSubject;
  /** What the message's bubble shows and where in the window it is, so that it can be lifted above the scrim. */
  bubble: BubbleProps;
  place: LayoutRectangle;
}

interface OpenChatState {
  replyKey?: string;
  editKey?: string;
  /** The messages that are ticked, or else the one that `sheet` is about. */
  chosen: ChatMessage[];
  isSelecting?: boolean;
  sheet?: 'forward' | 'delete' | 'details';
  highlightedKey?: string;
  menu?: OpenMenu;
  /** The message whose reactions are listed. */
  reactionsOf?: string;
}

/** What the parts of one open conversation share. Each selects its own piece, so that a change redraws little. */
export const createOpenChat = (chatId: string, replyKey?: string) => ({
  chatId,
  state: createStore<OpenChatState>(() => ({ replyKey, chosen: [] })),
  /** Asks the list to show a message, or with no key the newest. */
  jumps: new Signal<[key?: string]>(),
});

export const OpenChatContext = createContext<ReturnType<typeof createOpenChat> | null>(null);

export const useOpenChat = () => use(OpenChatContext) as ReturnType<typeof createOpenChat>;

export const NOTHING_CHOSEN: Partial<OpenChatState> = { chosen: [], isSelecting: false, sheet: undefined };

/** What a sheet about the chosen messages is given. */
export interface MessageSheetProps {
  messages: ChatMessage[];
  /** Leaves a selection as it is. */
  onClose: () => void;
  onDone: () => void;
}
