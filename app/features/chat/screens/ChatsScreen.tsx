import Archive from 'lucide-react-native/icons/archive';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { OptionRow } from '@/components/OptionRow';
import { BottomInset, Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { useIsWide } from '@/core/frame/panes';
import { TopBar } from '@/core/frame/TopBar';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { goTo, useOpenKeys } from '@/core/navigation/navigator';
import { Slot } from '@/core/Slot';
import { EmailNotice } from '@/features/account';
import { AdmissionGate, PhraseOffer, TrustNotice } from '@/features/trust';
import { ChatRows } from '../components/ChatRows';
import { UnreadFilter } from '../components/UnreadFilter';
import { useChatIds, useChatList } from '../hooks/use-chats';
import { useListTexts } from '../list-texts';
import { openChat, screenKeyOf } from '../open-chat';
import { useChatTexts } from '../texts';
import { ListSearch, useListSearch, useOpenSearch } from './ChatSearch';

const openNewChat = () => goTo('NewChat');

function ChatsBar() {
  const t = useChatTexts();
  const requests = useChatIds('request').length;
  return (
    <TopBar title={t('chats')}>
      <IconButton icon={Search} label={useCommonTexts()('search')} onPress={useOpenSearch()} />
      <IconButton icon={Inbox} label={t('requests')} badge={requests} onPress={() => goTo('Requests')} />
      <IconButton icon={SquarePen} label={t('newChat')} onPress={openNewChat} />
    </TopBar>
  );
}

function NoChats() {
  const t = useChatTexts();
  return (
    <EmptyState icon={MessageCircle} title={t('noChats')} hint={t('noChatsHint')}>
      <Button label={t('newChat')} onPress={openNewChat} />
    </EmptyState>
  );
}

function ArchivedRow({ count }: { count: number }) {
  const trailing = <Txt color="quiet">{count}</Txt>;
  return (
    <OptionRow
      icon={Archive}
      label={useListTexts()('archived')}
      trailing={trailing}
      onPress={() => goTo('ArchivedChats')}
    />
  );
}

function ChatsList() {
  const t = useListTexts();
  const [isFiltered, setFiltered] = useState(false);
  const openKeys = useOpenKeys();
  // The chat that is being read keeps its row until it is left.
  const chatIds = useChatList((list) =>
    isFiltered
      ? list.idsIn('main').filter((id) => list.isUnread(id) || openKeys.includes(screenKeyOf(id)))
      : list.idsIn('main'),
  );
  const archived = useChatList((list) => list.idsIn('archived').length);
  const nothingUnread = (
    <EmptyState icon={CheckCheck} title={t('noUnread')}>
      <Button look="text" label={t('showAll')} onPress={() => setFiltered(false)} />
    </EmptyState>
  );
  return (
    <Screen header={<ChatsBar />}>
      <TrustNotice />
      <EmailNotice />
      <Slot name="ChatListNotice" />
      <ChatRows
        chatIds={chatIds}
        onOpen={openChat}
        hasShortcuts
        ListHeaderComponent={
          <>
            <Slot name="ChatListHeader" />
            {(isFiltered || chatIds.length > 0) && <UnreadFilter isOn={isFiltered} onChange={setFiltered} />}
          </>
        }
        ListEmptyComponent={isFiltered ? nothingUnread : archived > 0 ? null : NoChats}
        ListFooterComponent={
          <>
            {archived > 0 && !isFiltered && <ArchivedRow count={archived} />}
            {chatIds.length > 0 && !isFiltered && <PhraseOffer />}
            <BottomInset />
          </>
        }
      />
    </Screen>
  );
}

export function ChatsGate({ children }: { children: ReactNode }) {
  return <AdmissionGate title={useChatTexts()('chats')}>{children}</AdmissionGate>;
}

export function ChatsScreen() {
  const isSearching = useListSearch(({ isOpen }) => isOpen);
  return <ChatsGate>{useIsWide() && isSearching ? <ListSearch /> : <ChatsList />}</ChatsGate>;
}
