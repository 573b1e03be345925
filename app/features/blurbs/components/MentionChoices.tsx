import type { Person } from '@eme/protocol/features/people/profile';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { matchesPerson, PersonChip, useSortedPeople } from '@/features/people';
import { useBlurbWritingTexts } from '../writing-texts';

const MAX_CHOICES = 8;

/** Those in the audience whom an `@` just before the caret could name, and the text with one of them put in. */
export function useMentionChoices(text: string, caret: number, readerIds: string[]) {
  const typed = /(?:^|\s)@([^\s@]*)$/.exec(text.slice(0, caret))?.[1];
  const readers = useSortedPeople(readerIds);
  return {
    people: typed === undefined ? [] : readers.filter((person) => matchesPerson(person, typed)).slice(0, MAX_CHOICES),
    complete: ({ handle }: Person) =>
      `${text.slice(0, caret - (typed?.length ?? 0))}${handle} ${text.slice(caret).trimStart()}`,
  };
}

export function MentionChoices({ people, onChoose }: { people: Person[]; onChoose: (person: Person) => void }) {
  const t = useBlurbWritingTexts();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always">
      <View style={styles.chips}>
        {people.map((person) => (
          <PersonChip
            key={person.id}
            person={person}
            label={t('mention', { name: person.displayName })}
            onPress={() => onChoose(person)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: 'row', gap: theme.space.sm, paddingHorizontal: theme.space.lg },
}));
