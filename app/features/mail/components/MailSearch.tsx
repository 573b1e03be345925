import { MAX_SEARCH_CHARACTERS, type MailSummary } from '@eme/protocol/features/mail/model';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { NoticeStrip } from '@/components/NoticeStrip';
import { Gutter } from '@/components/Paragraph';
import { Screen } from '@/components/Screen';
import { BackButton, HeaderBar, HeaderTitle } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { useFoundMail } from '../hooks/use-found-mail';
import { useReadingTexts } from '../reading-texts';
import { LoadingMail } from './LoadingMail';
import { MailRow } from './MailRow';

const TYPING_PAUSE_MS = 200;

const renderRow = ({ item }: { item: MailSummary }) => <MailRow mail={item} />;

function Found({ query }: { query: string }) {
  const t = useReadingTexts();
  const { mails, isWaiting, hasMore, problem, loadMore } = useFoundMail({ query }, TYPING_PAUSE_MS);
  const nothing = isWaiting ? (
    <LoadingMail retry={loadMore} />
  ) : (
    <EmptyState icon={SearchX} title={t('nothingFound')} hint={t('nothingFoundHint')} />
  );
  return (
    <>
      {problem && <NoticeStrip icon={CloudOff} text={t('searchedHere')} onPress={() => void loadMore()} />}
      {mails.length === 0 ? (
        nothing
      ) : (
        <List
          data={mails}
          keyExtractor={({ id }) => id}
          renderItem={renderRow}
          keyboardShouldPersistTaps="handled"
          onEndReached={() => hasMore && void loadMore()}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </>
  );
}

/** Takes the list's place, so that the hits stay beside the open mail in a wide window, and Back returns to them. */
export function MailSearch({ close }: { close: () => void }) {
  const t = useReadingTexts();
  const [typed, setTyped] = useState('');
  const header = (
    <HeaderBar>
      <BackButton onPress={close} />
      <HeaderTitle title={t('search')} />
    </HeaderBar>
  );
  return (
    <Screen header={header}>
      <Gutter>
        <TextField
          autoFocus
          icon={Search}
          label={t('searchField')}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_SEARCH_CHARACTERS}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Gutter>
      {typed.trim() !== '' && <Found query={typed.trim()} />}
    </Screen>
  );
}
