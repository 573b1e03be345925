import { FlashList } from '@shopify/flash-list';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { BottomInset, Screen } from '@/components/Screen';
import { TopBar } from '@/core/frame/TopBar';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { goTo } from '@/core/navigation/navigator';
import { Slot } from '@/core/Slot';
import { DeviceNotice } from '@/features/trust';
import { ChatRow } from '../components/ChatRow';
import { useChatIds, useRequestCount } from '../hooks/use-chats';
import { useChatTexts } from '../texts';

const openNewChat = () => goTo('NewChat');
const renderRow = ({ item }: { item: string }) => <ChatRow chatId={item} />;

function ChatsBar() {
  const t = useChatTexts();
  return (
    <TopBar title={t('chats')}>
      <IconButton icon={Search} label={useCommonTexts()('search')} onPress={() => goTo('ChatSearch', {})} />
      <IconButton icon={Inbox} label={t('requests')} badge={useRequestCount()} onPress={() => goTo('Requests')} />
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

export function ChatsScreen() {
  return (
    <Screen header={<ChatsBar />}>
      <DeviceNotice />
      <Slot name="ChatListNotice" />
      <FlashList
        data={useChatIds('active')}
        keyExtractor={(chatId) => chatId}
        renderItem={renderRow}
        ListHeaderComponent={<Slot name="ChatListHeader" />}
        ListEmptyComponent={NoChats}
        ListFooterComponent={BottomInset}
        contentContainerStyle={FILL_HEIGHT}
        // A chat that moves to the top should be seen there, not scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const FILL_HEIGHT = { flexGrow: 1 };
