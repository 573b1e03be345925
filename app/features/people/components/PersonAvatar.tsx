import type { Person } from '@eme/protocol/features/people/profile';
import { Avatar } from '@/components/Avatar';
import { useSession } from '@/core/session';

export const pictureUrlOf = (person: Person | undefined, serverUrl: string) =>
  person?.avatarUrl ? serverUrl + person.avatarUrl : undefined;

export function PersonAvatar({ person, size }: { person: Person | undefined; size?: number }) {
  const { serverUrl } = useSession();
  return (
    <Avatar
      name={person?.displayName ?? '?'}
      personId={person?.id}
      size={size}
      pictureUrl={pictureUrlOf(person, serverUrl)}
    />
  );
}
