import { isChatWithSelf, peerIdOf, type Chat } from '@eme/client/features/chat/model';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import { Avatar } from '@/components/Avatar';
import { useSession } from '@/core/session';
import { PersonAvatar, usePerson } from '@/features/people';

export function ChatAvatar({ chat, size }: { chat: Chat; size?: number }) {
  const peer = usePerson(peerIdOf(chat, useSession().userId));
  if (isChatWithSelf(chat)) return <Avatar name="" icon={NotebookPen} size={size} />;
  return chat.type === 'group' ? (
    <Avatar name="" icon={Users} size={size} />
  ) : (
    <PersonAvatar person={peer} size={size} />
  );
}
