import { peerIdOf, type Chat } from '@eme/client/features/chat/model';
import { BackButton, HeaderBar, HeaderTitle } from '@/components/ScreenHeader';
import { useSession } from '@/core/session';
import { usePerson } from '@/features/people/hooks/use-person';
import { useChatTexts } from '../texts';
import { ChatAvatar } from './ChatAvatar';

export function ChatHeader({ chat, title }: { chat: Chat; title: string }) {
  const t = useChatTexts();
  const peer = usePerson(peerIdOf(chat, useSession().core.userId));
  const subtitle = chat.type === 'group' ? t('members', { count: chat.memberIds.length }) : peer && `@${peer.handle}`;
  return (
    <HeaderBar>
      <BackButton />
      <ChatAvatar chat={chat} size={36} />
      <HeaderTitle title={title} subtitle={subtitle} />
    </HeaderBar>
  );
}
