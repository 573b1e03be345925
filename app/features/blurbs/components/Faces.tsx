import { useEffect } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useSession } from '@/core/session';
import type { ColorRole } from '@/core/theme/themes';
import { PersonAvatar, usePerson } from '@/features/people';

/** Those who are in are the author's friends, whom this device may never have met. */
export function useMeet(userIds: string[]) {
  const { people, lifetime } = useSession();
  const joined = userIds.join();
  useEffect(() => void (joined && lifetime.background(people.ensure(joined.split(',')))), [joined, people, lifetime]);
}

function Face({ userId, size }: { userId: string; size: number }) {
  return <PersonAvatar person={usePerson(userId)} size={size} />;
}

/** Avatars that overlap, each set off by a rim in the colour behind them. */
export function Faces({ userIds, size, ground }: { userIds: string[]; size: number; ground: ColorRole }) {
  useMeet(userIds);
  return (
    <View aria-hidden style={styles.row}>
      {userIds.map((userId, index) => (
        <View key={userId} style={styles.rim(index === 0 ? 0 : -size * 0.28, ground)}>
          <Face userId={userId} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row' },
  rim: (marginLeft: number, ground: ColorRole) => ({
    marginLeft,
    padding: 1,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[ground],
  }),
}));
