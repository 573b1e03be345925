import { matchesPerson } from '@eme/protocol/core/search';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Paragraph } from '@/components/Paragraph';
import { BottomInset, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { goTo } from '@/core/navigation/navigator';
import { AddFriendRow, InviteFriendsRow, ShareLinkRow } from '../components/friend-actions';
import { PeopleFilter } from '../components/PeopleFilter';
import { PersonRow } from '../components/PersonRow';
import { useSortedFriends } from '../hooks/use-sorted-friends';
import { usePeopleTexts } from '../texts';

export function FriendList() {
  const t = usePeopleTexts();
  const friends = useSortedFriends();
  const [query, setQuery] = useState('');
  return (
    <Screen header={<ScreenHeader title={t('friends')} />}>
      <AddFriendRow />
      <InviteFriendsRow />
      <ShareLinkRow />
      {friends.length === 0 ? (
        <EmptyState icon={Users} title={t('noFriends')} hint={t('noFriendsHint')} />
      ) : (
        <>
          <PeopleFilter query={query} onChange={setQuery} />
          <List
            data={friends.filter((friend) => matchesPerson(friend, query))}
            keyExtractor={({ id }) => id}
            renderItem={({ item: { id } }) => <PersonRow userId={id} onPress={() => goTo('Person', { userId: id })} />}
            ListEmptyComponent={<Paragraph text={t('nobodyFound')} />}
            ListFooterComponent={BottomInset}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </>
      )}
    </Screen>
  );
}
