import type { Person } from '@eme/protocol/features/people/profile';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Button } from '@/components/Button';
import { runAction } from '@/components/toasts';
import { useSession } from '@/core/session';
import { usePeopleTexts } from '@/features/people';
import { openChat } from '../open-chat';

/** On a profile. It opens the chat with that person. */
export function MessageButton({ person }: { person: Person }) {
  const { chat } = useSession();
  const open = () => runAction(() => chat.start([person]), openChat);
  return <Button large icon={MessageCircle} label={usePeopleTexts()('message')} onPress={open} />;
}
