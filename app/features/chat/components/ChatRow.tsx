import { deletionQueueOf } from '@eme/client/features/chat/message-actions';
import { SNIPPET_CHARACTERS, type Chat } from '@eme/client/features/chat/model';
import { firstCharacters, toOneLine } from '@eme/protocol/core/text';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Txt } from '@/components/Txt';
import { useDates } from '@/core/i18n/use-dates';
import { useIsOpen } from '@/core/navigation/navigator';
import { useSession, useTableRow } from '@/core/session';
import { useNameOf } from '@/features/people';
import { useGroupTexts } from '../group-texts';
import { useChat, useChatMarks, useChatTitle } from '../hooks/use-chats';
import { useIsBeingDeleted } from '../hooks/use-deleting';
import { useStartedOver } from '../hooks/use-group';
import { useItemText } from '../hooks/use-item-text';
import { useTypingText } from '../hooks/use-typing-text';
import { useListTexts } from '../list-texts';
import { useMessageKinds } from '../message-kinds';
import { screenKeyOf } from '../open-chat';
import { useChatTexts } from '../texts';
import { ChatAvatar } from './ChatAvatar';

function useSnippet(chat: Chat) {
  const { id, type, latest } = chat;
  const t = useChatTexts();
  const { snippetOf } = useMessageKinds();
  const session = useSession();
  const { userId, outbox } = session;
  const unsent = useStore(outbox.items.rows, () => session.chat.chats.unsentIn(id).at(-1));
  const draft = useTableRow(session.chat.drafts.table, id)?.text.trim();
  const typing = useTypingText(chat);
  const latestSenderId = latest?.type === 'message' ? latest.senderId : undefined;
  const senderName = useNameOf(latestSenderId);
  const latestText = useItemText(latest);
  const isDeleting = useStore(outbox.items.rows, () => latest && outbox.queued(deletionQueueOf(latest.key)).length > 0);
  const listTexts = useListTexts();
  const isBeingDeleted = useIsBeingDeleted(id);
  const groupTexts = useGroupTexts();
  const isWaitingForAdmin = useStartedOver(id).userIds.includes(userId);
  const brief = (text: string) => toOneLine(firstCharacters(text, SNIPPET_CHARACTERS));
  if (isBeingDeleted) return listTexts('deletingChat');
  if (isWaitingForAdmin) return groupTexts('waitingForAdmin');
  if (typing) return typing;
  if (draft && chat.unread === 0) return t('draft', { text: brief(draft) });
  if (!unsent && isDeleting) return t('deleting');
  if (!unsent && !latestSenderId) return latestText;
  const text = brief(unsent ? snippetOf(unsent.payload) : latestText);
  if (unsent || latestSenderId === userId) return t('said', { name: t('you'), text });
  if (
    latest?.type === 'message' &&
    latest.content.replyTo?.type === 'blurb' &&
    latest.content.replyTo.authorId === userId
  )
    return t('said', { name: t('repliedToBlurb'), text });
  return type === 'group' ? t('said', { name: senderName, text }) : text;
}

interface Actions {
  onOpen: (chatId: string) => void;
  onMenu?: (chatId: string) => void;
}

function LoadedRow({ chat, onOpen, onMenu }: Actions & { chat: Chat }) {
  const listTexts = useListTexts();
  const dates = useDates();
  const t = useChatTexts();
  const title = useChatTitle(chat);
  const snippet = useSnippet(chat);
  const { activeAt, isMuted, isPinned, isUnread, unsent } = useChatMarks(chat.id);
  const time = activeAt === undefined ? '' : dates.brief(activeAt);
  const openMenu = onMenu && (() => onMenu(chat.id));
  const spoken = [
    title,
    isUnread && (chat.unread > 0 ? t('unread', { count: chat.unread }) : listTexts('unread')),
    unsent && t(unsent),
    snippet,
    time,
    isPinned && listTexts('pinned'),
    isMuted && t('muted'),
  ];
  return (
    <ListRow
      aria-label={spoken.filter(Boolean).join(', ')}
      avatar={<ChatAvatar chat={chat} />}
      title={title}
      subtitle={snippet}
      strong={isUnread}
      isOpen={useIsOpen(screenKeyOf(chat.id))}
      onPress={() => onOpen(chat.id)}
      onMenu={openMenu}
      accessibilityActions={openMenu && [{ name: 'menu', label: listTexts('chatActions') }]}
      onAccessibilityAction={openMenu}
      trailing={
        <View style={styles.trailing}>
          <Txt size="caption" weight={isUnread ? 'semibold' : 'regular'} color={isUnread ? 'goldText' : 'quiet'}>
            {time}
          </Txt>
          <View style={styles.marks}>
            {isPinned && <Icon of={Pin} size={16} color="quiet" />}
            {isMuted && <Icon of={BellOff} size={16} color="quiet" />}
            {unsent && unsent !== 'failed' && <Icon of={Clock} size={16} color="quiet" />}
            {unsent === 'failed' ? (
              <Icon of={CircleAlert} color="error" />
            ) : (
              <CountBadge count={isUnread ? chat.unread : 0} />
            )}
            {isUnread && chat.unread === 0 && <View style={styles.dot} />}
          </View>
        </View>
      }
    />
  );
}

export const ChatRow = memo(function ChatRow({ chatId, ...actions }: Actions & { chatId: string }) {
  const chat = useChat(chatId);
  return chat && <LoadedRow chat={chat} {...actions} />;
});

const styles = StyleSheet.create((theme) => ({
  dot: {
    width: 12,
    height: 12,
    margin: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.gold,
  },
  marks: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  trailing: { alignSelf: 'stretch', alignItems: 'flex-end', gap: theme.space.xs, paddingTop: 6 },
}));
