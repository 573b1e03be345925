import { closeScreen, showOverCurrent, showOverHome } from '@/core/navigation/navigator';

export const screenKeyOf = (chatId: string) => `chat-${chatId}`;

/** Opens a conversation once from anywhere, so that one Back reaches Chats. */
export const openChat = (chatId: string, messageKey?: string) =>
  showOverHome(screenKeyOf(chatId), 'Conversation', { chatId, messageKey });

/** From a search or from the archived chats, which Back then returns to. */
export const openChatFromList = (chatId: string, messageKey?: string) =>
  showOverCurrent(screenKeyOf(chatId), 'Conversation', { chatId, messageKey });

export const closeChat = (chatId: string) => closeScreen(screenKeyOf(chatId));
