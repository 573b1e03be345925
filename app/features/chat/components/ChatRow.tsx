import type { Chat } from '@eme/client/features/chat/model';
import type { OutgoingMessage } from '@eme/client/features/chat/outbound';
import { toOneLine } from '@eme/protocol/core/text';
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
import { useSession } from '@/core/session';
import { useNameOf } from '@/features/people/hooks/use-person';
import { useChat, useChatTitle } from '../hooks/use-chats';
import { useItemText } from '../hooks/use-item-text';
import { openChat } from '../open-chat';
import { useChatTexts } from '../texts';
import { ChatAvatar } from './ChatAvatar';

function useSnippet({ id, type, latest }: Chat) {
  const t = useChatTexts();
  const { userId, outbox } = useSession().core;
  const unsent = useStore(outbox.items.rows, () => outbox.queued<OutgoingMessage['payload']>(id).at(-1));
  const latestSenderId = latest?.type === 'message' ? latest.senderId : undefined;
  const senderName = useNameOf(latestSenderId);
  const latestText = useItemText(latest);
  const text = toOneLine(unsent?.payload.text ?? latestText);
  if (unsent || latestSenderId === userId) return t('said', { name: t('you'), text });
  return latestSenderId && type === 'group' ? t('said', { name: senderName, text }) : text;
}

function LoadedRow({ chat }: { chat: Chat }) {
  const t = useChatTexts();
  const { outbox } = useSession().core;
  const hasFailed = useStore(outbox.items.rows, () => outbox.queued(chat.id)[0]?.state === 'failed');
  const title = useChatTitle(chat);
  const snippet = useSnippet(chat);
  const time = useDates().brief(chat.lastActivityAt ?? chat.createdAt);
  const isUnread = chat.unread > 0;
  const spoken = [title, isUnread && t('unread', { count: chat.unread }), hasFailed && t('failed'), snippet, time];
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
          {hasFailed ? <Icon of={CircleAlert} color="error" /> : <CountBadge count={chat.unread} />}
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
  trailing: { alignSelf: 'stretch', alignItems: 'flex-end', gap: theme.space.xs, paddingTop: 6 },
}));
