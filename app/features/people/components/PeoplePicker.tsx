import { MAX_SEARCH_LENGTH } from '@eme/protocol/features/people/api';
import type { Person } from '@eme/protocol/features/people/profile';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { NoticeStrip } from '@/components/NoticeStrip';
import { Spinner } from '@/components/Spinner';
import { TextField } from '@/components/TextField';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { usePeopleSearch } from '../hooks/use-people-search';
import { usePeopleTexts } from '../texts';
import { ChosenPeople } from './ChosenPeople';
import { PersonCheckRow } from './PersonCheckRow';

function SearchStatus({ people, query, isSearching, problem, retry, ...search }: ReturnType<typeof usePeopleSearch>) {
  const t = usePeopleTexts();
  const common = useCommonTexts();
  const errorText = useErrorTexts();
  if (isSearching) {
    return (
      <View style={styles.padded}>
        <Spinner />
      </View>
    );
  }
  if (problem) {
    return (
      <EmptyState icon={TriangleAlert} title={t('searchFailed')} hint={errorText(problem.code)}>
        <Button label={common('retry')} onPress={retry} />
      </EmptyState>
    );
  }
  if (people.length > 0)
    return search.isByUnverifiedEmail && <NoticeStrip icon={MailWarning} text={t('unverifiedEmail')} />;
  if (query) return <EmptyState icon={SearchX} title={t('nobodyFound')} hint={t('nobodyFoundHint')} />;
  return <EmptyState icon={UserSearch} title={t('searchTitle')} hint={t('searchHint')} />;
}

interface Props {
  chosen: Person[];
  onChange: (people: Person[]) => void;
  /** Those who cannot be chosen. */
  hiddenIds?: string[];
}

/** A search field over friends and the directory. Those chosen become chips. */
export function PeoplePicker({ chosen, onChange, hiddenIds }: Props) {
  const t = usePeopleTexts();
  const [typed, setTyped] = useState('');
  const found = usePeopleSearch(typed);
  const search = { ...found, people: found.people.filter(({ id }) => !hiddenIds?.includes(id)) };
  const isChosen = ({ id }: Person) => chosen.some((person) => person.id === id);
  const toggle = (person: Person) =>
    onChange(isChosen(person) ? chosen.filter(({ id }) => id !== person.id) : [...chosen, person]);

  return (
    <>
      <View style={styles.padded}>
        <TextField
          icon={Search}
          label={t('searchPeople')}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      {chosen.length > 0 && <ChosenPeople people={chosen} onRemove={toggle} />}
      <List
        data={search.people}
        extraData={chosen}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PersonCheckRow person={item} checked={isChosen(item)} onPress={() => toggle(item)} />
        )}
        ListFooterComponent={<SearchStatus {...search} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ padded: { padding: theme.space.lg } }));
