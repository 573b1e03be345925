import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { EmptyState } from '@/components/EmptyState';
import { Gutter } from '@/components/Paragraph';
import { PrivateInput } from '@/components/PrivateInput';
import { BottomInset, Screen } from '@/components/Screen';
import { BackButton, HeaderBar } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { useRouteParams } from '@/core/navigation/routes';
import { ChatRow } from '../components/ChatRow';
import { SearchHitRow } from '../components/SearchHitRow';
import { useGroupTexts } from '../group-texts';
import { useChatSearch } from '../hooks/use-chat-search';

export function ChatSearch() {
  const t = useGroupTexts();
  const { theme } = useUnistyles();
  const { chatId } = useRouteParams<'ChatSearch'>();
  const [query, setQuery] = useState('');
  const { words, namedIds, hits, isDone } = useChatSearch(query, chatId);
  const label = t(chatId ? 'searchChat' : 'searchChats');
  const rows = [...namedIds, ...hits];

  const header = (
    <HeaderBar>
      <BackButton />
      <PrivateInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.onBarQuiet}
        value={query}
        onChangeText={setQuery}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
    </HeaderBar>
  );
  const waiting = (
    <Gutter>
      <Spinner />
    </Gutter>
  );

  return (
    <Screen header={header}>
      {words.length === 0 && <EmptyState icon={Search} title={label} hint={t('searchHint')} />}
      {words.length > 0 && isDone && rows.length === 0 && (
        <EmptyState icon={SearchX} title={t('noHits')} hint={t('noHitsHint')} />
      )}
      {words.length > 0 && (!isDone || rows.length > 0) && (
        <FlashList
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.chatId + row.message.key)}
          getItemType={(row) => typeof row}
          renderItem={({ item }) =>
            typeof item === 'string' ? <ChatRow chatId={item} /> : <SearchHitRow hit={item} words={words} />
          }
          ListFooterComponent={isDone ? BottomInset : waiting}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 40,
    marginRight: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.pill,
    fontSize: theme.type.body.fontSize,
    color: theme.colors.onBar,
    backgroundColor: theme.colors.barInset,
  },
}));
