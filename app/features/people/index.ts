// What higher features may use.
export { PersonChip } from './components/ChosenPeople';
export { PeopleChecklist } from './components/PeopleChecklist';
export { PeoplePicker } from './components/PeoplePicker';
export { PersonAvatar, pictureUrlOf } from './components/PersonAvatar';
export { PersonRow } from './components/PersonRow';
export { addFriend, AddFriendRow, inviteFriends, InviteFriendsRow, ShareLinkRow } from './components/friend-actions';
export { matchesPerson } from '@eme/protocol/core/search';
export { useMe, useNameOf, usePerson } from './hooks/use-person';
export { useSortedPeople } from './hooks/use-sorted-friends';
export { usePeopleTexts } from './texts';
