import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { AppFeature } from '@/core/feature';
import { TextBubble } from './components/Bubble';
import { ChatsOverlay } from './components/ChatsOverlay';
import { MessageButton } from './components/MessageButton';
import { StorageWarning } from './components/StorageWarning';
import { ShareReadingRow } from './components/ShareReadingRow';
import { TimerRow, timerView } from './components/timers';
import { useUnreadChatCount } from './hooks/use-chats';
import { screenKeyOf } from './open-chat';
import { AddMembers } from './screens/AddMembers';
import { ArchivedChats } from './screens/ArchivedChats';
import { ChatSearch } from './screens/ChatSearch';
import { ChatSettings } from './screens/ChatSettings';
import { ChatsGate, ChatsScreen } from './screens/ChatsScreen';
import { ChatScreen } from './screens/ChatScreen';
import { NewChatScreen } from './screens/NewChatScreen';
import { RequestsScreen } from './screens/RequestsScreen';
import { useChatTexts } from './texts';

declare module '@/core/navigation/routes' {
  interface Routes {
    Conversation: { chatId: string; messageKey?: string };
    ChatSettings: { chatId: string };
    AddMembers: { chatId: string };
    ChatSearch: { chatId?: string };
    NewChat: undefined;
    Requests: undefined;
    ArchivedChats: undefined;
  }
}

export const chatFeature: AppFeature = {
  tab: {
    icon: MessageCircle,
    useLabel: () => useChatTexts()('chats'),
    useBadge: useUnreadChatCount,
    Content: ChatsScreen,
    Beside: ChatsGate,
  },
  messageKinds: { text: { Bubble: TextBubble, snippet: ({ text }) => text, showsText: true }, timer: timerView },
  PrivacyRow: ShareReadingRow,
  ChatSettingsRow: TimerRow,
  PersonButton: MessageButton,
  ChatListNotice: StorageWarning,
  address: { query: 'chat', screen: 'Conversation', param: 'chatId', keyOf: screenKeyOf },
  Overlay: ChatsOverlay,
  screens: {
    Conversation: ChatScreen,
    NewChat: NewChatScreen,
    Requests: RequestsScreen,
    ChatSettings,
    AddMembers,
    ChatSearch,
    ArchivedChats,
  },
};
