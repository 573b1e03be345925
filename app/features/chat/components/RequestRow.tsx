import { peerIdOf, type Chat } from '@eme/client/features/chat/model';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { usePeopleTexts, usePerson } from '@/features/people';
import { useChat, useChatIds, useChatTitle } from '../hooks/use-chats';
import { useRequestAnswers } from '../hooks/use-request-answers';
import { openChat } from '../open-chat';
import { useChatTexts } from '../texts';
import { ChatAvatar } from './ChatAvatar';

function LoadedRow({ chat }: { chat: Chat }) {
  const t = useChatTexts();
  const peopleTexts = usePeopleTexts();
  const title = useChatTitle(chat);
  const asker = usePerson(peerIdOf(chat, useSession().userId) ?? chat.requestedBy ?? undefined);
  // While others wait, the list stays, so that they can be answered one after another.
  const isLast = useChatIds('request').length === 1;
  const { accept, decline } = useRequestAnswers(chat.id, title, isLast ? () => openChat(chat.id) : undefined);
  // Anyone can take any name, so the handle says who is really asking.
  const handle = asker && `@${asker.handle}`;
  return (
    <ListRow
      avatar={
        <Touchable
          aria-label={peopleTexts('viewProfile')}
          disabled={!asker}
          onPress={() => asker && goTo('Person', { userId: asker.id })}
        >
          <ChatAvatar chat={chat} />
        </Touchable>
      }
      title={title}
      subtitle={handle && (chat.type === 'group' ? t('invitedBy', { name: handle }) : handle)}
      trailing={
        <>
          <IconButton icon={Check} label={t('accept')} color="onGold" fill="gold" onPress={accept} />
          <IconButton icon={X} label={t('decline')} color="text" fill="neutral" onPress={decline} />
        </>
      }
    />
  );
}

export function RequestRow({ chatId }: { chatId: string }) {
  const chat = useChat(chatId);
  return chat && <LoadedRow chat={chat} />;
}
