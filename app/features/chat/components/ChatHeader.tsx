import { peerIdOf, type Chat } from '@eme/client/features/chat/model';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from '@/components/IconButton';
import { BackButton, HeaderBar, HeaderTitle } from '@/components/ScreenHeader';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { RingedAvatar } from '@/features/blurbs/components/RingedAvatar';
import { useMoodOf } from '@/features/blurbs/hooks/use-blurbs';
import { CallButtons } from '@/features/calls/components/CallButtons';
import { usePerson } from '@/features/people/hooks/use-person';
import { useGroupTexts } from '../group-texts';
import { useTypingText } from '../hooks/use-typing-text';
import { useChatTexts } from '../texts';
import { ChatAvatar } from './ChatAvatar';

export function ChatHeader({ chat, title }: { chat: Chat; title: string }) {
  const t = useChatTexts();
  const groupTexts = useGroupTexts();
  const peerId = peerIdOf(chat, useSession().core.userId);
  const peer = usePerson(peerId);
  const mood = useMoodOf(peerId);
  const about = peer ? mood?.label || `@${peer.handle}` : t('members', { count: chat.memberIds.length });
  return (
    <HeaderBar>
      <BackButton />
      {peerId ? <RingedAvatar userId={peerId} size={36} /> : <ChatAvatar chat={chat} size={36} />}
      <HeaderTitle title={title} subtitle={useTypingText(chat) ?? about} />
      <CallButtons chat={chat} />
      <IconButton
        icon={Settings}
        label={groupTexts('chatSettings')}
        onPress={() => goTo('ChatSettings', { chatId: chat.id })}
      />
    </HeaderBar>
  );
}
