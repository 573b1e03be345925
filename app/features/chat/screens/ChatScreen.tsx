import { peerIdOf, type Chat } from '@eme/client/features/chat/model';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { Screen } from '@/components/Screen';
import { goBack } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { useIsWatched } from '@/core/navigation/use-is-watched';
import { useSession, useTableRow } from '@/core/session';
import { ChatHeader } from '../components/ChatHeader';
import { Composer } from '../components/Composer';
import { RequestGate } from '../components/RequestGate';
import { Timeline } from '../components/Timeline';
import { useChat, useChatTitle } from '../hooks/use-chats';
import { useChatTexts } from '../texts';

function OpenChat({ chat, title }: { chat: Chat; title: string }) {
  const t = useChatTexts();
  const { core, relations, chat: feature } = useSession();
  const peerId = peerIdOf(chat, core.userId);
  const relation = useTableRow(relations.table, peerId);
  const isWatched = useIsWatched();

  useEffect(() => {
    if (isWatched) void feature.receipts.markRead(chat.id);
  }, [feature, isWatched, chat.id, chat.mine.delivered]);

  return (
    <>
      {peerId && !relation?.theyAreOpen && (
        <NoticeStrip icon={Hourglass} text={t('awaitingAcceptance', { name: title })} />
      )}
      <Timeline chatId={chat.id} inGroup={chat.type === 'group'} />
      <Composer chatId={chat.id} />
    </>
  );
}

function LoadedScreen({ chat }: { chat: Chat }) {
  const title = useChatTitle(chat);
  const isDeclined = chat.state === 'declined';
  useEffect(() => {
    if (isDeclined) goBack();
  }, [isDeclined]);
  return (
    <Screen header={<ChatHeader chat={chat} title={title} />}>
      {chat.state === 'request' && <RequestGate chatId={chat.id} title={title} />}
      {chat.state === 'active' && <OpenChat chat={chat} title={title} />}
    </Screen>
  );
}

export function ChatScreen() {
  const chat = useChat(useRouteParams<'Conversation'>().chatId);
  return chat && <LoadedScreen chat={chat} />;
}
