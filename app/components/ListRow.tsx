import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable, type TouchableProps } from './Touchable';
import { Txt } from './Txt';

interface Props extends Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked' | 'aria-label'> {
  avatar: ReactNode;
  title: string;
  subtitle?: string;
  /** Drawn in place of the subtitle's text. */
  richSubtitle?: ReactNode;
  /** Draws the subtitle in full colour, for something unread. */
  strong?: boolean;
  trailing?: ReactNode;
}

/** A person or a conversation in a list. */
export function ListRow({ avatar, title, subtitle, richSubtitle, strong, trailing, ...pressing }: Props) {
  const content = (
    <>
      {avatar}
      <View style={styles.texts}>
        <Txt weight="semibold" numberOfLines={1} style={styles.line}>
          {title}
        </Txt>
        {(richSubtitle ?? subtitle) !== undefined && (
          <Txt
            size="small"
            weight={strong ? 'medium' : 'regular'}
            color={strong ? 'text' : 'quiet'}
            numberOfLines={1}
            style={styles.line}
          >
            {richSubtitle ?? subtitle}
          </Txt>
        )}
      </View>
      {trailing}
    </>
  );
  if (!pressing.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...pressing} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
  texts: { flex: 1, gap: 2 },
  line: { textAlign: 'left' },
}));
