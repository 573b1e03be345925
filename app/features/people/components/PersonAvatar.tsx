import type { Person } from '@eme/protocol/features/people/profile';
import { Avatar } from '@/components/Avatar';

export function PersonAvatar({ person, size }: { person: Person | undefined; size?: number }) {
  return <Avatar name={person?.displayName ?? '?'} size={size} />;
}
