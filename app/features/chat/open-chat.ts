import { showOverHome } from '@/core/navigation/navigator';

/** The only way into a conversation, so that it opens once from anywhere, and one Back reaches Chats. */
export const openChat = (chatId: string, messageKey?: string) =>
  showOverHome(`chat-${chatId}`, 'Conversation', { chatId, messageKey });
