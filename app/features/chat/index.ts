// What higher features may use.
export { titleOf } from './chat-title';
export { BubbleFrame, BubbleLines, BubbleQuote } from './components/Bubble';
export { ChatAvatar } from './components/ChatAvatar';
export { SystemLine } from './components/SystemLine';
export { useUnreadChatCount } from './hooks/use-chats';
export { useChatIds } from './hooks/use-chats';
export { useOpenChat } from './hooks/use-open-chat';
export { useTimelineItem } from './hooks/use-timeline-item';
export { defineMessageKind, type BubbleProps, useMessageKinds } from './message-kinds';
export { openChat } from './open-chat';
export { type ComposerAttachments, type ComposerHandle } from './slots';
