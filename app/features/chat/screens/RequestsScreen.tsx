import Inbox from 'lucide-react-native/icons/inbox';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { BottomInset, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { RequestRow } from '../components/RequestRow';
import { SystemLine } from '../components/SystemLine';
import { useChatIds } from '../hooks/use-chats';
import { useChatTexts } from '../texts';

export function RequestsScreen() {
  const t = useChatTexts();
  const chatIds = useChatIds('request');
  return (
    <Screen header={<ScreenHeader title={t('requests')} />}>
      {chatIds.length === 0 ? (
        <EmptyState icon={Inbox} title={t('noRequests')} hint={t('noRequestsHint')} />
      ) : (
        <List
          data={chatIds}
          keyExtractor={(chatId) => chatId}
          // Keyed, so that a recycled row never carries one request's busy button to another.
          renderItem={({ item }) => <RequestRow key={item} chatId={item} />}
          ListHeaderComponent={<SystemLine text={t('requestsHint')} />}
          ListFooterComponent={BottomInset}
        />
      )}
    </Screen>
  );
}
