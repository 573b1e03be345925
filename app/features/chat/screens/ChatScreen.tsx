import { isMemberOf, peerIdOf, type Chat } from '@eme/client/features/chat/model';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { memo, useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NoticeStrip } from '@/components/NoticeStrip';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { goHome } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { useWatchThread } from '@/core/navigation/use-is-watched';
import { useSession, useTableRow } from '@/core/session';
import { Slot, WrappingSlot } from '@/core/Slot';
import { usePeopleTexts } from '@/features/people';
import { VerificationNotice } from '@/features/trust';
import { ChatHeader } from '../components/ChatHeader';
import { Composer, LockedComposer } from '../components/Composer';
import { GroupNotices } from '../components/GroupNotices';
import { MessageMenu } from '../components/MessageMenu';
import { MessageSheets } from '../components/MessageSheets';
import { PinnedBar } from '../components/PinnedBar';
import { ReactorsSheet } from '../components/reactions';
import { RequestGate } from '../components/RequestGate';
import { SelectionBar } from '../components/selection';
import { Timeline } from '../components/Timeline';
import { useChat, useChatTitle } from '../hooks/use-chats';
import { useStartedOver } from '../hooks/use-group';
import { useGroupTexts } from '../group-texts';
import { createOpenChat, OpenChatContext } from '../hooks/use-open-chat';
import { useListTexts } from '../list-texts';
import { useChatTexts } from '../texts';

interface Props {
  chatId: string;
  title: string;
  /** Missing in a group, and in the chat with oneself. */
  peerId?: string;
  isGroup: boolean;
  isMember: boolean;
}

/** For someone who is not a friend: whether a message could reach them. Undefined until the server has been asked. */
function useAccountOf(userId: string | undefined) {
  const { people } = useSession();
  const isGone = useTableRow(people.gone, userId);
  const [isAsked, setAsked] = useState(false);
  useEffect(() => {
    if (userId) void people.checkExists(userId).then(() => setAsked(true));
    return () => setAsked(false);
  }, [people, userId]);
  if (isGone) return 'gone';
  return userId && isAsked ? 'exists' : undefined;
}

const OpenChat = memo(function OpenChat({ chatId, title, peerId, isGroup, isMember }: Props) {
  const t = useChatTexts();
  const peopleTexts = usePeopleTexts();
  const { relations, chat, userId } = useSession();
  const groupTexts = useGroupTexts();
  const [shared] = useState(() => createOpenChat(chatId, chat.drafts.get(chatId).replyKey));
  const relation = useTableRow(relations.table, peerId);
  const isBlocked = relation?.stance === 'blocked';
  const listTexts = useListTexts();
  const account = useAccountOf(relation?.theyAreOpen ? undefined : peerId);
  // A former friend may have blocked the user, and that must not show.
  const isNewRequest = relation?.contactUntil === undefined;
  const isWaitingForAdmin = useStartedOver(chatId).userIds.includes(userId);
  const canWrite = isMember && !isBlocked && account !== 'gone';
  return (
    <OpenChatContext value={shared}>
      {canWrite && account === 'exists' && isNewRequest && (
        <WrappingSlot name="ChatRequestNotice" chatId={chatId}>
          <NoticeStrip icon={Hourglass} text={t('awaitingAcceptance', { name: title })} />
        </WrappingSlot>
      )}
      {peerId && <VerificationNotice userId={peerId} chatId={chatId} />}
      {isGroup && isMember && <GroupNotices chatId={chatId} />}
      <Slot name="ChatBanner" chatId={chatId} peerId={peerId} />
      <PinnedBar canWrite={canWrite} />
      <Timeline inGroup={isGroup} />
      <SelectionBar />
      {canWrite && <Composer />}
      {!isMember && <LockedComposer reason={isWaitingForAdmin ? groupTexts('waitingForAdmin') : t('lockedOut')} />}
      {account === 'gone' && !isBlocked && <LockedComposer reason={listTexts('accountGone')} />}
      {isBlocked && (
        <LockedComposer reason={t('lockedBlocked', { name: title })}>
          <Button
            label={peopleTexts('unblock')}
            onPress={() => runAction(() => relations.change(relation.userId, 'none'))}
          />
        </LockedComposer>
      )}
      <MessageMenu canWrite={canWrite} />
      <MessageSheets />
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
        <OpenChat
          chatId={chat.id}
          title={title}
          peerId={peerIdOf(chat, userId)}
          isGroup={chat.type === 'group'}
          isMember={isMemberOf(chat, userId)}
        />
      )}
    </Screen>
  );
}

/** An address can outlive its chat, or come from another account. */
function NoSuchChat() {
  const t = useListTexts();
  return (
    <Screen header={<ScreenHeader title={useChatTexts()('chats')} />}>
      <EmptyState icon={MessageCircleOff} title={t('noSuchChat')} hint={t('noSuchChatHint')} />
    </Screen>
  );
}

export function ChatScreen() {
  const chat = useChat(useRouteParams<'Conversation'>().chatId);
  return chat ? <LoadedScreen chat={chat} /> : <NoSuchChat />;
}
