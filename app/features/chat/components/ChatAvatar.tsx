import { isChatWithSelf, peerIdOf, type Chat } from '@eme/client/features/chat/model';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import { Avatar } from '@/components/Avatar';
import { useSession } from '@/core/session';
import { PersonAvatar, usePerson } from '@/features/people';
import { useGroupProfile } from '../hooks/use-group';

export function ChatAvatar({ chat, size }: { chat: Chat; size?: number }) {
  const peer = usePerson(peerIdOf(chat, useSession().userId));
  const picture = useGroupProfile(chat.id)?.picture;
  if (isChatWithSelf(chat)) return <Avatar name="" icon={NotebookPen} size={size} />;
  return chat.type === 'group' ? (
    <Avatar name="" icon={Users} size={size} pictureUrl={picture ? `data:image/jpeg;base64,${picture}` : undefined} />
  ) : (
    <PersonAvatar person={peer} size={size} />
  );
}
