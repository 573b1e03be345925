import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PeopleChecklist } from '@/features/people';
import { useBlurbs } from '../hooks/use-blurbs';

const PERSON_ROW = 68;
const SEARCH_FIELD = 64;
/** About what the rest of a sheet needs, so that its button stays in sight. */
const REST_OF_SHEET = 430;

export function FriendChecklist({ ids, onChange }: { ids: string[]; onChange: (ids: string[]) => void }) {
  const friendIds = useBlurbs(({ audiences }) => audiences.friendIds());
  const room = Math.max(2.5 * PERSON_ROW + SEARCH_FIELD, useWindowDimensions().height * 0.85 - REST_OF_SHEET);
  return (
    <View style={styles.people(Math.min(friendIds.length * PERSON_ROW, room))}>
      <PeopleChecklist userIds={friendIds} checkedIds={ids} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  people: (height: number) => ({ height, borderTopWidth: 1, borderBottomWidth: 1, borderColor: theme.colors.neutral }),
}));
