import type { Person } from '@eme/protocol/features/people/profile';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { usePeopleTexts } from '../texts';
import { PersonAvatar } from './PersonAvatar';

export function PersonChip({
  person,
  label,
  icon,
  onPress,
}: {
  person: Person;
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}) {
  return (
    <Touchable aria-label={label} style={styles.chip} onPress={onPress}>
      <PersonAvatar person={person} size={32} />
      <Txt size="small" weight="medium" numberOfLines={1}>
        {person.displayName}
      </Txt>
      {icon && <Icon of={icon} size={16} color="quiet" />}
    </Touchable>
  );
}

export function ChosenPeople({ people, onRemove }: { people: Person[]; onRemove: (person: Person) => void }) {
  const t = usePeopleTexts();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View style={styles.chips}>
        {people.map((person) => (
          <PersonChip
            key={person.id}
            person={person}
            label={t('removePerson', { name: person.displayName })}
            icon={X}
            onPress={() => onRemove(person)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingBottom: theme.space.sm,
  },
  chip: {
    minHeight: theme.size.touch,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingLeft: 5,
    paddingRight: theme.space.md,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.gold,
    backgroundColor: theme.colors.card,
  },
}));
