import { deletionQueueOf } from '@eme/client/features/chat/message-actions';
import { statusOf, type ChatMessage, type DeletedMessage } from '@eme/client/features/chat/model';
import Ban from 'lucide-react-native/icons/ban';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { PersonAvatar, useNameOf, usePerson } from '@/features/people';
import { useOpenChat } from '../hooks/use-open-chat';
import { useChatTexts } from '../texts';
import { Bubble } from './Bubble';
import { ReactionPills } from './reactions';
import { WithMenu } from './WithMenu';

function SenderLine({ senderId }: { senderId: string }) {
  return (
    <View style={styles.sender}>
      <PersonAvatar person={usePerson(senderId)} size={24} />
      <Txt size="caption" weight="semibold" color="quiet" numberOfLines={1}>
        {useNameOf(senderId)}
      </Txt>
    </View>
  );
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

function LiveMessage({ message, isOwn }: { message: ChatMessage; isOwn: boolean }) {
  const t = useChatTexts();
  const { outbox, chat } = useSession();
  const { chatId } = useOpenChat();
  const isDeleting = useStore(outbox.items.rows, () => isOwn && outbox.queued(deletionQueueOf(message.key)).length > 0);
  const status = useStore(chat.chats.table.rows, (chats) => {
    const theirs = chats.get(chatId)?.theirs;
    return isOwn && theirs ? statusOf(message, theirs) : undefined;
  });
  if (isDeleting) return <Tombstone isOwn text={t('deleting')} />;
  return (
    <>
      <WithMenu isOwn={isOwn} subject={{ message }}>
        {(onMenu) => (
          <Bubble messageKey={message.key} content={message.content} at={message.at} status={status} onMenu={onMenu} />
        )}
      </WithMenu>
      <ReactionPills message={message} isOwn={isOwn} />
      {message.fromUnlistedDevice && (
        <Txt size="caption" color="error" style={styles.note}>
          {t('fromUnlistedDevice')}
        </Txt>
      )}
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
  return (
    <View style={[styles.row(startsRun), isHighlighted && styles.highlighted]}>
      {inGroup && startsRun && !isOwn && <SenderLine senderId={message.senderId} />}
      {message.type === 'deleted' ? (
        <Tombstone isOwn={isOwn} text={t('deleted')} />
      ) : (
        <LiveMessage message={message} isOwn={isOwn} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (startsRun: boolean) => ({
    gap: theme.space.xs,
    paddingHorizontal: theme.space.lg,
    paddingVertical: 2,
    marginTop: startsRun ? theme.space.sm : 0,
  }),
  highlighted: { backgroundColor: theme.colors.notice },
  sender: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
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
