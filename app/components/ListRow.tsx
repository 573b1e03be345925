import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable, type TouchableProps } from './Touchable';
import { Txt } from './Txt';

interface Props extends Pick<
  TouchableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction' | 'role' | 'aria-checked' | 'aria-label'
> {
  avatar: ReactNode;
  title: string;
  subtitle?: string;
  /** Drawn in place of the subtitle's text. */
  richSubtitle?: ReactNode;
  /** Draws the subtitle in full colour, for something unread. */
  strong?: boolean;
  trailing?: ReactNode;
  /** What it leads to is open beside the list. */
  isOpen?: boolean;
  /** A long press, a right click, or the keyboard's menu key. */
  onMenu?: () => void;
}

function menuProps(onMenu?: () => void) {
  const onContextMenu = (event: MouseEvent) => {
    event.preventDefault();
    onMenu?.();
  };
  return onMenu && { onLongPress: onMenu, delayLongPress: 350, onContextMenu };
}

/** A person or a conversation in a list. */
export function ListRow({
  avatar,
  title,
  subtitle,
  richSubtitle,
  strong,
  trailing,
  isOpen,
  onMenu,
  ...pressing
}: Props) {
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
    <Touchable
      {...pressing}
      {...menuProps(onMenu)}
      aria-current={isOpen || undefined}
      style={[styles.row, isOpen && styles.open]}
    >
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
  open: { backgroundColor: theme.colors.goldWash },
  texts: { flex: 1, gap: 2 },
  line: { textAlign: 'left' },
}));
