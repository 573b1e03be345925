import { reactionQueueOf, type OutgoingReaction } from '@eme/client/features/chat/message-actions';
import { withReactions } from '@eme/client/features/chat/marks';
import type { ChatMessage } from '@eme/client/features/chat/model';
import { groupBy } from '@eme/protocol/core/collections';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { runAction } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { PersonAvatar } from '@/features/people';
import { useOpenChat } from '../hooks/use-open-chat';
import { useTimelineItem } from '../hooks/use-timeline-item';
import { useChatTexts } from '../texts';

/** With one's own shown at once, while it is still on its way. */
export function useReactionsTo(message: ChatMessage) {
  const { outbox, userId } = useSession();
  const waiting = useStore(outbox.items.rows, () =>
    outbox.queued<OutgoingReaction>(reactionQueueOf(message.key)).at(-1),
  );
  return (waiting ? withReactions(message, { [userId]: waiting.payload.emoji }) : message).reactions ?? {};
}

export function ReactionPills({ message, isOwn }: { message: ChatMessage; isOwn: boolean }) {
  const t = useChatTexts();
  const { userId } = useSession();
  const { state } = useOpenChat();
  const reactions = useReactionsTo(message);
  const pills = [...groupBy(Object.values(reactions), (emoji) => emoji)].map(([emoji, { length }]) => ({
    emoji,
    label: length > 1 ? `${emoji} ${length}` : emoji,
  }));
  if (pills.length === 0) return null;
  return (
    <Touchable
      aria-label={`${t('reactions')}, ${pills.map(({ label }) => label).join(' ')}`}
      hitSlop={10}
      style={styles.pills(isOwn)}
      onPress={() => state.setState({ reactionsOf: message.key })}
    >
      {pills.map(({ emoji, label }) => (
        <View key={emoji} style={styles.pill(emoji === reactions[userId])}>
          <Txt size="small">{label}</Txt>
        </View>
      ))}
    </Touchable>
  );
}

function Reactors({ message, close }: { message: ChatMessage; close: () => void }) {
  const t = useChatTexts();
  const { userId: ownId, people, chat } = useSession();
  const { chatId } = useOpenChat();
  const takeBack = () => void runAction(() => chat.actions.react(chatId, message.key, null), close);
  return Object.entries(useReactionsTo(message)).map(([userId, emoji]) => {
    const person = people.profiles.get(userId);
    const isOwn = userId === ownId;
    return (
      <ListRow
        key={userId}
        avatar={<PersonAvatar person={person} size={40} />}
        title={isOwn ? t('you') : (person?.displayName ?? '')}
        subtitle={isOwn ? t('tapToRemove') : undefined}
        trailing={<Txt size="heading">{emoji}</Txt>}
        onPress={isOwn ? takeBack : undefined}
      />
    );
  });
}

export function ReactorsSheet() {
  const t = useChatTexts();
  const { state } = useOpenChat();
  const item = useTimelineItem(useStore(state, (open) => open.reactionsOf));
  const close = () => state.setState({ reactionsOf: undefined });
  if (item?.type !== 'message') return null;
  return (
    <Sheet title={t('reactions')} onClose={close}>
      <Reactors message={item} close={close} />
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  pills: (isOwn: boolean) => ({
    alignSelf: isOwn ? 'flex-end' : 'flex-start',
    maxWidth: '80%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.space.xs,
    marginTop: -theme.space.sm,
    paddingHorizontal: theme.space.sm,
  }),
  pill: (isMine: boolean) => ({
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: theme.radius.pill,
    borderWidth: 1.5,
    borderColor: isMine ? theme.colors.gold : theme.colors.page,
    backgroundColor: isMine ? theme.colors.goldWash : theme.colors.card,
  }),
}));
