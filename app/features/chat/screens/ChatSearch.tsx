import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { create } from 'zustand';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Gutter } from '@/components/Paragraph';
import { PrivateInput } from '@/components/PrivateInput';
import { BottomInset, Screen } from '@/components/Screen';
import { BackButton, HeaderBar } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { useIsWide } from '@/core/frame/panes';
import { useActiveTab } from '@/core/frame/TabBar';
import { goBack, goTo } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { ChatRow } from '../components/ChatRow';
import { SearchHitRow } from '../components/SearchHitRow';
import { useGroupTexts } from '../group-texts';
import { useChatSearch } from '../hooks/use-chat-search';
import { openChat, openChatFromList } from '../open-chat';

interface Props {
  /** Searches only this chat. */
  chatId?: string;
  onOpen: (chatId: string, messageKey?: string) => void;
  onClose: () => void;
}

function SearchView({ chatId, onOpen, onClose }: Props) {
  const t = useGroupTexts();
  const { theme } = useUnistyles();
  const [query, setQuery] = useState('');
  const { words, namedIds, hits, isDone } = useChatSearch(query, chatId);
  const label = t(chatId ? 'searchChat' : 'searchChats');
  const rows = [...namedIds, ...hits];

  function openFirst() {
    const [first] = rows;
    if (typeof first === 'string') onOpen(first);
    else if (first) onOpen(first.chatId, first.message.key);
  }

  const header = (
    <HeaderBar>
      <BackButton onPress={onClose} />
      <PrivateInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.onBarQuiet}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={openFirst}
        onKeyPress={(event) => {
          if (event.nativeEvent.key !== 'Escape') return;
          event.preventDefault();
          onClose();
        }}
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
        <List
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.chatId + row.message.key)}
          getItemType={(row) => typeof row}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <ChatRow chatId={item} onOpen={onOpen} />
            ) : (
              <SearchHitRow hit={item} words={words} onOpen={onOpen} />
            )
          }
          ListFooterComponent={isDone ? BottomInset : waiting}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}

export function ChatSearch() {
  return <SearchView chatId={useRouteParams<'ChatSearch'>().chatId} onOpen={openChatFromList} onClose={goBack} />;
}

/** In a wide window the search takes the list's place, so that its hits stay beside the chat. Each opening starts afresh. */
export const useListSearch = create(() => ({ isOpen: false, openings: 0 }));

export const closeListSearch = () => useListSearch.setState({ isOpen: false });

function openBeside(chatId: string, messageKey?: string) {
  openChat(chatId, messageKey);
  // Someone who looked for a chat has found it. Someone who looked for a message may want the next hit.
  if (!messageKey) closeListSearch();
}

export function ListSearch() {
  return <SearchView key={useListSearch().openings} onOpen={openBeside} onClose={closeListSearch} />;
}

export function useOpenSearch() {
  const isWide = useIsWide();
  return () => {
    if (!isWide) return goTo('ChatSearch', {});
    useActiveTab.setState(null, true);
    useListSearch.setState(({ openings }) => ({ isOpen: true, openings: openings + 1 }));
  };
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
