import type { ChatMessage } from '@eme/client/features/chat/index';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { runAction } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useSession } from '@/core/session';
import { useGroupTexts } from '../group-texts';
import { useOpenChat } from '../hooks/use-open-chat';

/** Under one of the user's messages, if it was written to someone who has started over without opening it. */
export function NotDelivered({ message }: { message: ChatMessage }) {
  const t = useGroupTexts();
  const { deliveries } = useSession().chat;
  const { chatId } = useOpenChat();
  if (!useStore(deliveries.listRows, () => deliveries.isNotDelivered(chatId, message))) return null;
  return (
    <View style={styles.row}>
      <Txt size="caption" color="error">
        {t('notDelivered')}
      </Txt>
      <Button
        look="text"
        label={t('sendAgain')}
        onPress={() => runAction(() => deliveries.sendAgain(chatId, message))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
});
