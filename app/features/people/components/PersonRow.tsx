import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { useNameOf, usePerson } from '../hooks/use-person';
import { PersonAvatar } from './PersonAvatar';

interface Props {
  userId: string;
  /** The handle, unless given. */
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PersonRow({ userId, subtitle, ...rest }: Props) {
  const person = usePerson(userId);
  return (
    <ListRow
      avatar={<PersonAvatar person={person} size={44} />}
      title={useNameOf(userId)}
      subtitle={subtitle ?? (person && `@${person.handle}`)}
      {...rest}
    />
  );
}
