import { peerIdOf, type Chat } from '@eme/client/features/chat/model';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from '@/components/IconButton';
import { BackButton, HeaderBar, HeaderTitle } from '@/components/ScreenHeader';
import { useFeatureParts } from '@/core/feature';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { Slot, WrappingSlot } from '@/core/Slot';
import { usePerson } from '@/features/people';
import { useGroupTexts } from '../group-texts';
import { useTypingText } from '../hooks/use-typing-text';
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
  const about = peer ? status || `@${peer.handle}` : t('members', { count: chat.memberIds.length });
  return (
    <HeaderBar>
      <BackButton />
      {peerId ? (
        <WrappingSlot name="ChatHeaderAvatar" userId={peerId} size={AVATAR_SIZE}>
          {avatar}
        </WrappingSlot>
      ) : (
        avatar
      )}
      <HeaderTitle title={title} subtitle={useTypingText(chat) ?? about} />
      <Slot name="ChatHeaderButton" chat={chat} />
      <IconButton
        icon={Settings}
        label={groupTexts('chatSettings')}
        onPress={() => goTo('ChatSettings', { chatId: chat.id })}
      />
    </HeaderBar>
  );
}
