import Archive from 'lucide-react-native/icons/archive';
import { EmptyState } from '@/components/EmptyState';
import { Paragraph } from '@/components/Paragraph';
import { BottomInset, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ChatRows } from '../components/ChatRows';
import { useChatList } from '../hooks/use-chats';
import { useListTexts } from '../list-texts';
import { openChatFromList } from '../open-chat';

export function ArchivedChats() {
  const t = useListTexts();
  return (
    <Screen header={<ScreenHeader title={t('archived')} />}>
      <ChatRows
        chatIds={useChatList((list) => list.idsIn('archived'))}
        onOpen={openChatFromList}
        ListHeaderComponent={<Paragraph text={t('archivedHint')} />}
        ListEmptyComponent={<EmptyState icon={Archive} title={t('noArchived')} />}
        ListFooterComponent={BottomInset}
      />
    </Screen>
  );
}
