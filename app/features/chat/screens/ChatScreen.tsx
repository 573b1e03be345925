import { isMemberOf, peerIdOf, type Chat } from '@eme/client/features/chat/model';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo, useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { NoticeStrip } from '@/components/NoticeStrip';
import { Screen } from '@/components/Screen';
import { runAction } from '@/components/toasts';
import { goHome } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { useWatchThread } from '@/core/navigation/use-is-watched';
import { useSession, useTableRow } from '@/core/session';
import { Slot } from '@/core/Slot';
import { usePeopleTexts } from '@/features/people';
import { VerificationNotice } from '@/features/trust';
import { ChatHeader } from '../components/ChatHeader';
import { Composer, LockedComposer } from '../components/Composer';
import { MessageMenu } from '../components/MessageMenu';
import { ReactorsSheet } from '../components/reactions';
import { RequestGate } from '../components/RequestGate';
import { Timeline } from '../components/Timeline';
import { useChat, useChatTitle } from '../hooks/use-chats';
import { createOpenChat, OpenChatContext } from '../hooks/use-open-chat';
import { useChatTexts } from '../texts';

interface Props {
  chatId: string;
  title: string;
  /** Missing in a group. */
  peerId?: string;
  isMember: boolean;
}

const OpenChat = memo(function OpenChat({ chatId, title, peerId, isMember }: Props) {
  const t = useChatTexts();
  const peopleTexts = usePeopleTexts();
  const { relations, chat } = useSession();
  const [shared] = useState(() => createOpenChat(chatId, chat.drafts.get(chatId).replyKey));
  const relation = useTableRow(relations.table, peerId);
  const isBlocked = relation?.stance === 'blocked';
  const canWrite = isMember && !isBlocked;
  return (
    <OpenChatContext value={shared}>
      {peerId && canWrite && !relation?.theyAreOpen && (
        <NoticeStrip icon={Hourglass} text={t('awaitingAcceptance', { name: title })} />
      )}
      {peerId && <VerificationNotice userId={peerId} />}
      <Slot name="ChatBanner" chatId={chatId} peerId={peerId} />
      <Timeline inGroup={!peerId} />
      {canWrite && <Composer />}
      {!isMember && <LockedComposer reason={t('lockedOut')} />}
      {isBlocked && (
        <LockedComposer reason={t('lockedBlocked', { name: title })}>
          <Button
            label={peopleTexts('unblock')}
            onPress={() => runAction(() => relations.change(relation.userId, 'none'))}
          />
        </LockedComposer>
      )}
      <MessageMenu canWrite={canWrite} />
      <ReactorsSheet />
      <Slot name="ChatOverlay" />
    </OpenChatContext>
  );
});

function LoadedScreen({ chat }: { chat: Chat }) {
  const { userId } = useSession();
  const title = useChatTitle(chat);
  useWatchThread(chat.id);
  const isDeclined = chat.state === 'declined';
  useEffect(() => {
    if (isDeclined) goHome();
  }, [isDeclined]);
  return (
    <Screen header={<ChatHeader chat={chat} title={title} />}>
      {chat.state === 'request' && <RequestGate chatId={chat.id} title={title} />}
      {chat.state === 'active' && (
        <OpenChat chatId={chat.id} title={title} peerId={peerIdOf(chat, userId)} isMember={isMemberOf(chat, userId)} />
      )}
    </Screen>
  );
}

export function ChatScreen() {
  const chat = useChat(useRouteParams<'Conversation'>().chatId);
  return chat && <LoadedScreen chat={chat} />;
}
