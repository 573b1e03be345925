import { muteKeyOf, SNIPPET_CHARACTERS, type Chat } from '@eme/client/features/chat/model';
import { firstCharacters, toOneLine } from '@eme/protocol/core/text';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Txt } from '@/components/Txt';
import { useDates } from '@/core/i18n/use-dates';
import { useSession, useSetting, useTableRow } from '@/core/session';
import { useNameOf } from '@/features/people';
import { useChat, useChatTitle } from '../hooks/use-chats';
import { useItemText } from '../hooks/use-item-text';
import { useTypingText } from '../hooks/use-typing-text';
import { useMessageKinds } from '../message-kinds';
import { openChat } from '../open-chat';
import { useChatTexts } from '../texts';
import { ChatAvatar } from './ChatAvatar';

function useSnippet(chat: Chat) {
  const { id, type, latest } = chat;
  const t = useChatTexts();
  const { snippetOf } = useMessageKinds();
  const session = useSession();
  const { userId, outbox } = session;
  const unsent = useStore(outbox.items.rows, () => session.media.unsentIn(id).at(-1));
  const draft = useTableRow(session.chat.drafts.table, id)?.text.trim();
  const typing = useTypingText(chat);
  const latestSenderId = latest?.type === 'message' ? latest.senderId : undefined;
  const senderName = useNameOf(latestSenderId);
  const latestText = useItemText(latest);
  const brief = (text: string) => toOneLine(firstCharacters(text, SNIPPET_CHARACTERS));
  if (typing) return typing;
  if (draft && chat.unread === 0) return t('draft', { text: brief(draft) });
  if (!unsent && !latestSenderId) return latestText;
  const text = brief(unsent ? snippetOf(unsent.payload) : latestText);
  if (unsent || latestSenderId === userId) return t('said', { name: t('you'), text });
  return type === 'group' ? t('said', { name: senderName, text }) : text;
}

function LoadedRow({ chat }: { chat: Chat }) {
  const t = useChatTexts();
  const { outbox, media } = useSession();
  const hasFailed = useStore(outbox.items.rows, () => media.unsentIn(chat.id).some(({ state }) => state === 'failed'));
  const title = useChatTitle(chat);
  const snippet = useSnippet(chat);
  const time = useDates().brief(chat.lastActivityAt ?? chat.createdAt);
  const isMuted = useSetting(muteKeyOf(chat.id)) === true;
  const isUnread = chat.unread > 0;
  const spoken = [
    title,
    isUnread && t('unread', { count: chat.unread }),
    hasFailed && t('failed'),
    snippet,
    time,
    isMuted && t('muted'),
  ];
  return (
    <ListRow
      aria-label={spoken.filter(Boolean).join(', ')}
      avatar={<ChatAvatar chat={chat} />}
      title={title}
      subtitle={snippet}
      strong={isUnread}
      onPress={() => openChat(chat.id)}
      trailing={
        <View style={styles.trailing}>
          <Txt size="caption" weight={isUnread ? 'semibold' : 'regular'} color={isUnread ? 'goldText' : 'quiet'}>
            {time}
          </Txt>
          <View style={styles.marks}>
            {isMuted && <Icon of={BellOff} size={16} color="quiet" />}
            {hasFailed ? <Icon of={CircleAlert} color="error" /> : <CountBadge count={chat.unread} />}
          </View>
        </View>
      }
    />
  );
}

export const ChatRow = memo(function ChatRow({ chatId }: { chatId: string }) {
  const chat = useChat(chatId);
  return chat && <LoadedRow chat={chat} />;
});

const styles = StyleSheet.create((theme) => ({
  marks: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  trailing: { alignSelf: 'stretch', alignItems: 'flex-end', gap: theme.space.xs, paddingTop: 6 },
}));
