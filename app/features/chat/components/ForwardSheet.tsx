import type { Chat } from '@eme/client/features/chat/model';
import { hasAllWords, searchWordsOf } from '@eme/protocol/core/search';
import { MAX_FORWARD_CHATS } from '@eme/protocol/features/chat/messages';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { runAction, showToast } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { titleOf } from '../chat-title';
import { useChatIds } from '../hooks/use-chats';
import type { MessageSheetProps } from '../hooks/use-open-chat';
import { useMessageTexts } from '../message-texts';
import { ChatAvatar } from './ChatAvatar';

export function ForwardSheet({ messages, onClose, onDone }: MessageSheetProps) {
  const t = useMessageTexts();
  const session = useSession();
  const { chats, outbound, forwarding } = session.chat;
  const { height } = useWindowDimensions();
  // Fixed while it is shown, so that a new message moves no row under a finger.
  const [chatIds] = useState(useChatIds('active'));
  const [query, setQuery] = useState('');
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const words = searchWordsOf(query);
  const offered = chatIds
    .flatMap((id) => chats.table.get(id) ?? [])
    .filter((chat) => outbound.isWritable(chat) && hasAllWords(titleOf(session, chat), words));
  const count = tickedIds.length;

  function toggle(id: string) {
    if (tickedIds.includes(id)) setTickedIds(tickedIds.filter((each) => each !== id));
    else if (count < MAX_FORWARD_CHATS) setTickedIds([...tickedIds, id]);
    else showToast({ text: t('forwardLimit', { count: MAX_FORWARD_CHATS }) });
  }

  function rowOf({ item: chat }: { item: Chat }) {
    const isTicked = tickedIds.includes(chat.id);
    const title = titleOf(session, chat);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isTicked}
        aria-label={title}
        avatar={<ChatAvatar chat={chat} size={40} />}
        title={title}
        trailing={<Icon of={isTicked ? CircleCheck : Circle} size={24} color={isTicked ? 'goldText' : 'placeholder'} />}
        onPress={() => toggle(chat.id)}
      />
    );
  }

  const forward = () =>
    runAction(
      () => forwarding.forward(messages, tickedIds),
      () => {
        onDone();
        showToast({ text: t('forwarding', { count }) });
      },
    );

  return (
    <Sheet title={t('forwardTo')} onClose={onClose}>
      <View style={styles.padded}>
        <TextField icon={Search} label={t('findChat')} value={query} onChangeText={setQuery} />
      </View>
      <View style={{ height: height * 0.4 }}>
        <List
          data={offered}
          keyExtractor={({ id }) => id}
          renderItem={rowOf}
          ListEmptyComponent={
            <Txt color="quiet" centered style={styles.padded}>
              {t('noChatFound')}
            </Txt>
          }
          keyboardShouldPersistTaps="handled"
          nestedScrollEnabled
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
      <View style={styles.padded}>
        <Button
          label={count > 0 ? t('forwardNow', { count }) : t('forward')}
          disabled={count === 0}
          onPress={forward}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  padded: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.sm },
}));
