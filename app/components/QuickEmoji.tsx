import { defineSetting } from '@eme/client/core/setting-keys';
import { unique } from '@eme/protocol/core/collections';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { z } from 'zod';
import { useSession, useSetting } from '@/core/session';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const RECENT_KEY = defineSetting('recent-emoji', z.array(z.string()));
const USUAL = ['❤️', '👍', '😂', '😮', '😢', '🙏', '🔥'];
const GUTTERS = 32;
const PITCH = 48;

/** Remembers an emoji that was chosen from the full grid. */
export function useRememberEmoji() {
  const { settings, lifetime } = useSession();
  return (emoji: string) => {
    const recent = settings.get(RECENT_KEY) ?? [];
    lifetime.background(settings.set(RECENT_KEY, unique([emoji, ...recent]).slice(0, USUAL.length)));
  };
}

interface Props {
  chosen?: string | null;
  /** How many to offer before the plus. As many as fit across the screen, unless given. */
  count?: number;
  /** In place of the recent ones. */
  choices?: string[];
  onPick: (emoji: string) => void;
  onMore: () => void;
}

export function QuickEmoji({ chosen, choices, onPick, onMore, ...props }: Props) {
  const { width } = useWindowDimensions();
  const count = props.count ?? Math.min(USUAL.length, Math.floor((width - GUTTERS) / PITCH) - 1);
  const t = useCommonTexts();
  // Fixed while it is shown, so that nothing moves under a finger.
  const [recent] = useState(useSetting(RECENT_KEY) ?? []);
  const offered = (choices ?? unique([...recent, ...USUAL])).slice(0, count);
  if (chosen && !offered.includes(chosen)) offered[count - 1] = chosen;
  return (
    <View style={styles.row}>
      {offered.map((emoji) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={emoji === chosen}
          aria-label={emoji}
          style={styles.choice(emoji === chosen)}
          onPress={() => onPick(emoji)}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Touchable>
      ))}
      <IconButton icon={Plus} label={t('moreEmoji')} color="quiet" fill="inset" onPress={onMore} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: theme.space.xs },
  choice: (isChosen: boolean) => ({
    width: theme.size.touch,
    height: theme.size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    borderWidth: 1.5,
    borderColor: isChosen ? theme.colors.gold : 'transparent',
    backgroundColor: isChosen ? theme.colors.goldWash : 'transparent',
  }),
  emoji: { fontSize: 24, color: theme.colors.text },
}));
