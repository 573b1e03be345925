import { isMemberOf, muteKeyOf, peerIdOf, type Chat } from '@eme/client/features/chat/model';
import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { CardSection } from '@/components/CardSection';
import { askToConfirm } from '@/components/confirm';
import { OptionRow, SwitchRow } from '@/components/OptionRow';
import { Portrait, PORTRAIT_SIZE } from '@/components/Portrait';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { goBack, goHome, goTo } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession, useSetting } from '@/core/session';
import { Slot } from '@/core/Slot';
import { usePeopleTexts } from '@/features/people';
import { SafetyNumberRow } from '@/features/trust';
import { ChatAvatar } from '../components/ChatAvatar';
import { GroupNameCard } from '../components/GroupNameCard';
import { MemberList } from '../components/MemberList';
import { useGroupTexts } from '../group-texts';
import { useChat, useChatTitle } from '../hooks/use-chats';
import { useChatTexts } from '../texts';

function Cards({ chat }: { chat: Chat }) {
  const t = useGroupTexts();
  const chatTexts = useChatTexts();
  const peopleTexts = usePeopleTexts();
  const session = useSession();
  const { chats, groups } = session.chat;
  const { userId } = session;
  const chatId = chat.id;
  const peerId = peerIdOf(chat, userId);
  const isInGroup = !peerId && isMemberOf(chat, userId);
  const canManage = isInGroup && chat.adminIds.includes(userId);
  const isMuted = useSetting(muteKeyOf(chatId)) === true;

  async function leave() {
    if (!(await askToConfirm({ title: t('leaveTitle'), message: t('leaveHint'), action: t('leave'), danger: true })))
      return;
    await runAction(() => groups.change(chatId, { type: 'remove', userId }), goBack);
  }
  async function erase() {
    if (
      !(await askToConfirm({
        title: t('eraseTitle'),
        message: t('eraseHint'),
        action: chatTexts('delete'),
        danger: true,
      }))
    )
      return;
    await runAction(() => chats.erase(chatId), goHome);
  }

  return (
    <ScrollColumn>
      <Portrait name={useChatTitle(chat)}>
        <ChatAvatar chat={chat} size={PORTRAIT_SIZE} />
      </Portrait>
      {canManage && <GroupNameCard chat={chat} />}
      <CardSection>
        {peerId && (
          <OptionRow
            icon={User}
            label={peopleTexts('viewProfile')}
            onPress={() => goTo('Person', { userId: peerId })}
          />
        )}
        <OptionRow icon={Search} label={t('searchChat')} onPress={() => goTo('ChatSearch', { chatId })} />
        <SwitchRow
          icon={BellOff}
          label={t('mute')}
          hint={t('muteHint')}
          value={isMuted}
          onChange={(on) => void runAction(() => chats.setMuted(chatId, on))}
        />
        <Slot name="ChatSettingsRow" chat={chat} />
        {peerId && <SafetyNumberRow userId={peerId} />}
      </CardSection>
      {isInGroup && <MemberList chat={chat} canManage={canManage} />}
      <CardSection>
        {isInGroup && <OptionRow danger icon={LogOut} label={t('leave')} onPress={leave} />}
        <OptionRow danger icon={Trash} label={t('eraseChat')} onPress={erase} />
      </CardSection>
    </ScrollColumn>
  );
}

export function ChatSettings() {
  const t = useGroupTexts();
  const chat = useChat(useRouteParams<'ChatSettings'>().chatId);
  return <Screen header={<ScreenHeader title={t('chatSettings')} />}>{chat && <Cards chat={chat} />}</Screen>;
}
