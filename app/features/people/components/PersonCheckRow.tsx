import type { Person } from '@eme/protocol/features/people/profile';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PersonAvatar } from './PersonAvatar';

export function PersonCheckRow({
  person,
  checked,
  onPress,
}: {
  person: Person;
  checked: boolean;
  onPress: () => void;
}) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      avatar={<PersonAvatar person={person} size={44} />}
      title={person.displayName}
      subtitle={`@${person.handle}`}
      trailing={<Icon of={checked ? CircleCheck : Circle} size={24} color={checked ? 'goldText' : 'placeholder'} />}
      onPress={onPress}
    />
  );
}
