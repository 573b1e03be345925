import { matchesPerson } from '@eme/protocol/core/search';
import { useState } from 'react';
import { List } from '@/components/List';
import { useSortedPeople } from '../hooks/use-sorted-friends';
import { PeopleFilter } from './PeopleFilter';
import { PersonCheckRow } from './PersonCheckRow';

/** Fewer than this need no search field. */
const SEARCH_FROM = 8;

interface Props {
  userIds: string[];
  checkedIds: string[];
  onChange: (checkedIds: string[]) => void;
}

/** Fills its parent. Those who were checked when it opened come first, and stay where they are. */
export function PeopleChecklist({ userIds, checkedIds, onChange }: Props) {
  const [query, setQuery] = useState('');
  const [first] = useState(() => new Set(checkedIds));
  const checked = new Set(checkedIds);
  const people = useSortedPeople(userIds)
    .filter((person) => matchesPerson(person, query))
    .sort((a, b) => Number(first.has(b.id)) - Number(first.has(a.id)));
  const toggle = (id: string) =>
    onChange(checked.has(id) ? checkedIds.filter((each) => each !== id) : [...checkedIds, id]);
  return (
    <>
      {userIds.length >= SEARCH_FROM && <PeopleFilter query={query} onChange={setQuery} />}
      <List
        data={people}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PersonCheckRow person={item} checked={checked.has(item.id)} onPress={() => toggle(item.id)} />
        )}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}
