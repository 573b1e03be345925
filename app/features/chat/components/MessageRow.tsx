import { deletionQueueOf } from '@eme/client/features/chat/message-actions';
import { statusOf, type ChatMessage, type DeletedMessage } from '@eme/client/features/chat/model';
import Ban from 'lucide-react-native/icons/ban';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { PersonAvatar, usePerson } from '@/features/people';
import { useOpenChat } from '../hooks/use-open-chat';
import { useShownContent } from '../hooks/use-shown-content';
import { useChatTexts } from '../texts';
import { BubbleWithMenu } from './BubbleWithMenu';
import { NotDelivered } from './NotDelivered';
import { ReactionPills } from './reactions';
import { SelectionTick } from './selection';
import { TimerLine } from './timers';

const AVATAR_SIZE = 24;

function SenderAvatar({ senderId }: { senderId: string }) {
  return <PersonAvatar person={usePerson(senderId)} size={AVATAR_SIZE} />;
}

function Tombstone({ isOwn, text }: { isOwn: boolean; text: string }) {
  return (
    <View style={styles.tombstone(isOwn)}>
      <Icon of={Ban} size={14} color="quiet" />
      <Txt size="small" color="quiet" style={styles.italic}>
        {text}
      </Txt>
    </View>
  );
}

function LiveMessage({ message, isOwn, showsName }: { message: ChatMessage; isOwn: boolean; showsName: boolean }) {
  const t = useChatTexts();
  const { outbox, chat } = useSession();
  const { chatId } = useOpenChat();
  const isDeleting = useStore(outbox.items.rows, () => isOwn && outbox.queued(deletionQueueOf(message.key)).length > 0);
  const status = useStore(chat.chats.table.rows, (chats) => {
    const theirs = chats.get(chatId)?.theirs;
    return isOwn && theirs ? statusOf(message, theirs) : undefined;
  });
  const unsentEdit = useStore(outbox.items.rows, () => (isOwn ? chat.edits.unsent(message.key) : undefined));
  const content = useShownContent(message);
  if (isDeleting) return <Tombstone isOwn text={t('deleting')} />;
  return (
    <>
      <BubbleWithMenu
        subject={{ message }}
        messageKey={message.key}
        content={content}
        at={message.at}
        authorId={showsName ? message.senderId : undefined}
        isEdited={message.editedAt !== undefined}
        expiresAt={message.expiresAt}
        status={unsentEdit ? 'sending' : status}
      />
      <ReactionPills message={message} isOwn={isOwn} />
      {message.fromUnlistedDevice && (
        <Txt size="caption" color="error" style={styles.note}>
          {t('fromUnlistedDevice')}
        </Txt>
      )}
      {status === 'sent' && <NotDelivered message={message} />}
      {message.skippedSome && (
        <Txt size="caption" color="quiet" style={styles.note}>
          {t('skippedSome')}
        </Txt>
      )}
    </>
  );
}

interface Props {
  message: ChatMessage | DeletedMessage;
  startsRun: boolean;
  inGroup: boolean;
}

export function MessageRow({ message, startsRun, inGroup }: Props) {
  const t = useChatTexts();
  const isOwn = message.senderId === useSession().userId;
  const isHighlighted = useStore(useOpenChat().state, ({ highlightedKey }) => highlightedKey === message.key);
  const isSelecting = useStore(useOpenChat().state, (open) => open.isSelecting === true);
  if (message.type === 'message' && message.content.kind === 'timer' && !message.fromUnlistedDevice)
    return <TimerLine senderId={message.senderId} content={message.content} />;
  const hasAvatar = inGroup && !isOwn;
  return (
    <View style={[styles.row(startsRun, isSelecting), isHighlighted && styles.highlighted]}>
      {hasAvatar && <View style={styles.avatar}>{startsRun && <SenderAvatar senderId={message.senderId} />}</View>}
      <View style={styles.body}>
        {message.type === 'deleted' ? (
          <Tombstone isOwn={isOwn} text={t('deleted')} />
        ) : (
          <LiveMessage message={message} isOwn={isOwn} showsName={hasAvatar && startsRun} />
        )}
      </View>
      {isSelecting && message.type === 'message' && <SelectionTick message={message} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (startsRun: boolean, isSelecting: boolean) => ({
    flexDirection: 'row',
    gap: theme.space.sm,
    paddingLeft: isSelecting ? theme.space.huge : theme.space.lg,
    paddingRight: theme.space.lg,
    paddingVertical: 2,
    marginTop: startsRun ? theme.space.sm : 0,
  }),
  highlighted: { backgroundColor: theme.colors.notice },
  avatar: { width: AVATAR_SIZE },
  body: { flex: 1, gap: theme.space.xs },
  note: { textAlign: 'right' },
  tombstone: (isOwn: boolean) => ({
    alignSelf: isOwn ? 'flex-end' : 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.md,
    borderWidth: 1,
    borderColor: theme.colors.line,
  }),
  italic: { fontStyle: 'italic' },
}));
