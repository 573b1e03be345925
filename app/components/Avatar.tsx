import { firstCharacters } from '@eme/protocol/core/text';
import type { LucideIcon } from 'lucide-react-native';
import { Image, Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { personColorOf } from '@/core/theme/person-color';
import type { ColorRole } from '@/core/theme/themes';
import { Icon } from './Icon';

export function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(' ').map((word) => firstCharacters(word, 1));
  const initials = [first, rest.at(-1) ?? ''];
  // Only alphabets with capitals abbreviate names; an emoji or another script's letter stands alone.
  const hasCase = (letter: string) => letter.toLowerCase() !== letter.toUpperCase();
  return (initials.every(hasCase) ? initials.join('') : first).toUpperCase();
}

interface Props {
  name: string;
  /** Chooses the colour. The name does, for someone with no account. */
  personId?: string;
  size?: number;
  /** In place of initials, for a group. */
  icon?: LucideIcon;
  /** Covers the initials once it has loaded. */
  pictureUrl?: string;
}

/** Always beside the name, so screen readers skip it. */
export function Avatar({ name, personId = name, size = 50, icon, pictureUrl }: Props) {
  return (
    <View aria-hidden style={styles.circle(size, icon ? 'goldWash' : personColorOf(personId))}>
      {icon ? (
        <Icon of={icon} size={size * 0.46} color="goldText" />
      ) : (
        <Text allowFontScaling={false} selectable={false} style={styles.initials(size)}>
          {initialsOf(name)}
        </Text>
      )}
      {pictureUrl !== undefined && <Image source={{ uri: pictureUrl }} style={styles.picture} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: (size: number, fill: ColorRole) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: size / 2,
    borderWidth: 1,
    borderColor: theme.colors.neutral,
    backgroundColor: theme.colors[fill],
  }),
  picture: { position: 'absolute', width: '100%', height: '100%' },
  initials: (size: number) => ({ fontSize: size * 0.38, fontWeight: '600', color: theme.colors.initials }),
}));
