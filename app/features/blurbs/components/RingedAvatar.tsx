import type { LucideIcon } from 'lucide-react-native';
import Star from 'lucide-react-native/icons/star';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import type { ColorRole } from '@/core/theme/themes';
import { PersonAvatar, usePerson } from '@/features/people';
import { useMoodOf } from '../hooks/use-blurbs';

/** The ring and its gap, on each side. */
export const RING = 5;

export interface AvatarMark {
  icon: LucideIcon;
  fill: ColorRole;
  ink: ColorRole;
}

export const CLOSE_FRIENDS_MARK: AvatarMark = { icon: Star, fill: 'success', ink: 'card' };

interface Props {
  userId: string;
  size: number;
  isNew?: boolean;
  /** At the lower left; the mood is at the lower right. */
  mark?: AvatarMark;
}

export function RingedAvatar({ userId, size, isNew = false, mark }: Props) {
  const mood = useMoodOf(userId);
  const badge = size * 0.25 + 10;
  return (
    <View aria-hidden style={styles.ring(isNew)}>
      <PersonAvatar person={usePerson(userId)} size={size} />
      {mark && (
        <View style={[styles.badge(badge - 4, mark.fill), styles.left]}>
          <Icon of={mark.icon} size={badge - 13} color={mark.ink} />
        </View>
      )}
      {mood && (
        <View style={[styles.badge(badge, 'inset'), styles.right]}>
          <Text allowFontScaling={false} style={styles.emoji(badge)}>
            {mood.emoji}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  ring: (isNew: boolean) => ({
    alignSelf: 'center',
    padding: RING - 3,
    borderWidth: 3,
    borderRadius: theme.radius.pill,
    borderColor: isNew ? theme.colors.gold : 'transparent',
  }),
  badge: (size: number, fill: ColorRole) => ({
    position: 'absolute',
    bottom: -2,
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size,
    backgroundColor: theme.colors[fill],
    boxShadow: theme.lift,
  }),
  left: { left: -2 },
  right: { right: -4 },
  emoji: (badge: number) => ({ fontSize: badge * 0.56, color: theme.colors.text }),
}));
