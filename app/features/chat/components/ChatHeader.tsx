import { isChatWithSelf, peerIdOf, type Chat } from '@eme/client/features/chat/model';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/IconButton';
import { BackButton, HeaderBar, HeaderTitle } from '@/components/ScreenHeader';
import { useFeatureParts } from '@/core/feature';
import { usePane } from '@/core/frame/panes';
import { goTo, useOpenKeys } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { Slot, WrappingSlot } from '@/core/Slot';
import { usePerson } from '@/features/people';
import { useGroupTexts } from '../group-texts';
import { useTypingText } from '../hooks/use-typing-text';
import { useListTexts } from '../list-texts';
import { screenKeyOf } from '../open-chat';
import { useChatTexts } from '../texts';
import { ChatAvatar } from './ChatAvatar';

const AVATAR_SIZE = 36;
const useNoStatus = () => undefined;

export function ChatHeader({ chat, title }: { chat: Chat; title: string }) {
  const t = useChatTexts();
  const groupTexts = useGroupTexts();
  const peerId = peerIdOf(chat, useSession().userId);
  const peer = usePerson(peerId);
  const [useStatus = useNoStatus] = useFeatureParts('usePersonStatus');
  const status = useStatus(peerId);
  const avatar = <ChatAvatar chat={chat} size={AVATAR_SIZE} />;
  const listTexts = useListTexts();
  const isAlone = isChatWithSelf(chat);
  const members = isAlone ? listTexts('selfHint') : t('members', { count: chat.memberIds.length });
  const about = peer ? status || `@${peer.handle}` : members;
  // Beside the list there is nowhere to go back to, unless a search or the archive lies underneath.
  const isOnHome = useOpenKeys((keys) => keys[1] === screenKeyOf(chat.id));
  const isBesideList = usePane() === 'detail' && isOnHome;
  return (
    <HeaderBar>
      {isBesideList ? <View style={styles.gutter} /> : <BackButton />}
      {peerId ? (
        <WrappingSlot name="ChatHeaderAvatar" userId={peerId} size={AVATAR_SIZE}>
          {avatar}
        </WrappingSlot>
      ) : (
        avatar
      )}
      <HeaderTitle title={title} subtitle={useTypingText(chat) ?? about} />
      {!isAlone && <Slot name="ChatHeaderButton" chat={chat} />}
      <IconButton
        icon={Settings}
        label={groupTexts('chatSettings')}
        onPress={() => goTo('ChatSettings', { chatId: chat.id })}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create((theme) => ({ gutter: { width: theme.space.md } }));
