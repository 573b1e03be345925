import type { CallRecord, Chat } from '@eme/client/features/chat/model';
import type { Problem } from '@eme/protocol/core/errors';
import type { MessageContent } from '@eme/protocol/features/chat/content';
import type { ComponentType, ReactNode } from 'react';
import type { MessageKindView } from './message-kinds';

type Caption = Pick<MessageContent, 'text' | 'replyTo' | 'mentions'>;

/** What the composer tells the feature that attaches things. */
export interface ComposerHandle {
  chatId: string;
  /** Takes the reply that is being written, for something that is sent without the typed text. */
  takeReply: () => Caption['replyTo'];
  onSent: () => void;
  /** Shows why, and puts the reply and `unsentText` back. */
  onRefused: (problem: Problem, unsentText: string) => void;
}

/** What that feature adds to the composer. */
export interface ComposerAttachments {
  /** While there are any, Send calls `send`, with the typed text as their caption. */
  count: number;
  isPreparing: boolean;
  send: (caption: Caption) => Promise<void>;
  /** Above the bar, and inside it above the input. */
  panel?: ReactNode;
  tray?: ReactNode;
  /** Before the input. */
  button?: ReactNode;
  /** Takes the input's place, as a recording does. */
  takeover?: ReactNode;
  /** Takes Send's place while there is nothing to send, and during a takeover. */
  idleAction?: ReactNode;
}

declare module '@/core/feature' {
  interface AppFeature {
    /** How each kind of message that the feature owns is shown, by the kind's name. */
    messageKinds?: Record<string, MessageKindView>;
    /** Above the list of chats, and at the top of the list, where it scrolls away. */
    ChatListNotice?: ComponentType;
    ChatListHeader?: ComponentType;
    /** Stands in for the other person's avatar in a chat's header. */
    ChatHeaderAvatar?: ComponentType<{ userId: string; size: number; children: ReactNode }>;
    /** Stands in for the other person's handle in a chat's header. */
    usePersonStatus?: (userId: string | undefined) => string | undefined;
    ChatHeaderButton?: ComponentType<{ chat: Chat }>;
    /** Between an open chat's header and its messages. `peerId` is missing in a group. */
    ChatBanner?: ComponentType<{ chatId: string; peerId?: string }>;
    /** Stands in for the notice that the first message to someone is a request. */
    ChatRequestNotice?: ComponentType<{ chatId: string; children: ReactNode }>;
    /** Mounted for as long as a chat is open, for viewers and sheets. */
    ChatOverlay?: ComponentType;
    ChatSettingsRow?: ComponentType<{ chat: Chat }>;
    /** The quote in a message that answers a blurb. */
    BlurbQuote?: ComponentType<{ authorId: string; blurbId: string }>;
    /** The line that a call leaves in its chat, and its short form for the list of chats. */
    CallLine?: ComponentType<{ call: CallRecord }>;
    callLineOf?: (call: CallRecord) => string;
    useComposerAttachments?: (composer: ComposerHandle) => ComposerAttachments;
  }
}
