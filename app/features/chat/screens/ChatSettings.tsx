import { isLiveGroup, peerIdOf, type Chat } from '@eme/client/features/chat/model';
import LogOut from 'lucide-react-native/icons/log-out';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import { CardSection } from '@/components/CardSection';
import { askToConfirm } from '@/components/confirm';
import { OptionRow } from '@/components/OptionRow';
import { Portrait, PORTRAIT_SIZE } from '@/components/Portrait';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { goBack, goTo } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession } from '@/core/session';
import { Slot } from '@/core/Slot';
import { usePeopleTexts } from '@/features/people';
import { SafetyNumberRow } from '@/features/trust';
import { DeleteChatRow, MuteRow } from '../components/chat-actions';
import { ChatAvatar } from '../components/ChatAvatar';
import { GroupDetailsCard } from '../components/GroupDetailsCard';
import { MemberList } from '../components/MemberList';
import { useGroupTexts } from '../group-texts';
import { useChat, useChatTitle } from '../hooks/use-chats';
import { useGroupProfile, useStartedOver } from '../hooks/use-group';

function Cards({ chat }: { chat: Chat }) {
  const t = useGroupTexts();
  const peopleTexts = usePeopleTexts();
  const session = useSession();
  const { groups } = session.chat;
  const { userId } = session;
  const chatId = chat.id;
  const peerId = peerIdOf(chat, userId);
  const isInGroup = isLiveGroup(chat, userId);
  const canManage = isInGroup && chat.adminIds.includes(userId);

  const description = useGroupProfile(chatId)?.description;
  const isWaiting = useStartedOver(chatId).userIds.includes(userId);

  async function leave() {
    if (!(await askToConfirm({ title: t('leaveTitle'), message: t('leaveHint'), action: t('leave'), danger: true })))
      return;
    await runAction(() => groups.change(chatId, { type: 'remove', userId }), goBack);
  }

  return (
    <ScrollColumn>
      <Portrait name={useChatTitle(chat)} detail={canManage || !description ? undefined : description}>
        <ChatAvatar chat={chat} size={PORTRAIT_SIZE} />
      </Portrait>
      {canManage && <GroupDetailsCard chat={chat} />}
      <CardSection>
        {peerId && (
          <OptionRow
            icon={User}
            label={peopleTexts('viewProfile')}
            onPress={() => goTo('Person', { userId: peerId })}
          />
        )}
        <OptionRow icon={Search} label={t('searchChat')} onPress={() => goTo('ChatSearch', { chatId })} />
        <MuteRow chatId={chatId} />
        <Slot name="ChatSettingsRow" chat={chat} />
        {peerId && <SafetyNumberRow userId={peerId} />}
      </CardSection>
      {isInGroup && <MemberList chat={chat} canManage={canManage} />}
      <CardSection>
        {(isInGroup || isWaiting) && <OptionRow danger icon={LogOut} label={t('leave')} onPress={leave} />}
        <DeleteChatRow chat={chat} />
      </CardSection>
    </ScrollColumn>
  );
}

export function ChatSettings() {
  const t = useGroupTexts();
  const chat = useChat(useRouteParams<'ChatSettings'>().chatId);
  return <Screen header={<ScreenHeader title={t('chatSettings')} />}>{chat && <Cards chat={chat} />}</Screen>;
}
