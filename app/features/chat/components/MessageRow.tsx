import { statusOf, type ChatMessage } from '@eme/client/features/chat/model';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { PersonAvatar } from '@/features/people/components/PersonAvatar';
import { useNameOf, usePerson } from '@/features/people/hooks/use-person';
import { useChatTexts } from '../texts';
import { Bubble } from './Bubble';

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

interface Props {
  chatId: string;
  message: ChatMessage;
  startsRun: boolean;
  inGroup: boolean;
}

export const MessageRow = memo(function MessageRow({ chatId, message, startsRun, inGroup }: Props) {
  const t = useChatTexts();
  const { core, chat } = useSession();
  const isOwn = message.senderId === core.userId;
  const status = useStore(chat.chats.table.rows, (chats) => {
    const theirs = chats.get(chatId)?.theirs;
    return isOwn && theirs ? statusOf(message, theirs) : undefined;
  });
  return (
    <View style={styles.row(startsRun)}>
      {inGroup && startsRun && !isOwn && <SenderLine senderId={message.senderId} />}
      <Bubble text={message.content.text} at={message.at} status={status} />
      {message.skippedSome && (
        <Txt size="caption" color="quiet" style={styles.note}>
          {t('skippedSome')}
        </Txt>
      )}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: (startsRun: boolean) => ({
    gap: theme.space.xs,
    paddingHorizontal: theme.space.lg,
    paddingTop: startsRun ? theme.space.md : theme.space.xs,
  }),
  sender: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  note: { textAlign: 'right' },
}));
