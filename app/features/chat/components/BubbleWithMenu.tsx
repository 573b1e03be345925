import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useOpenChat, type MenuSubject } from '../hooks/use-open-chat';
import type { BubbleProps } from '../message-kinds';
import { useChatTexts } from '../texts';
import { Bubble } from './Bubble';

/** It is apart from the bubble, so that rows which scroll past a resting pointer are not drawn again. */
function Line({ isOwn, onMenu, children }: { isOwn: boolean; onMenu: () => void; children: ReactNode }) {
  const t = useChatTexts();
  const [isPointedAt, setPointedAt] = useState(false);
  return (
    <View
      style={styles.line(isOwn)}
      onPointerEnter={() => setPointedAt(true)}
      onPointerLeave={() => setPointedAt(false)}
    >
      {children}
      {Platform.OS === 'web' && (
        <Touchable
          aria-label={t('messageActions')}
          onFocus={() => setPointedAt(true)}
          onBlur={() => setPointedAt(false)}
          onPress={onMenu}
          style={styles.more}
        >
          {isPointedAt && <Icon of={Ellipsis} color="quiet" />}
        </Touchable>
      )}
    </View>
  );
}

/** Sets a bubble on its side. Its menu opens by a long press, a right click, or a button that shows on hover and on keyboard focus. */
export function BubbleWithMenu({ subject, ...shown }: BubbleProps & { subject: MenuSubject }) {
  const { state } = useOpenChat();
  const bubble = useRef<View>(null);
  const open = () =>
    bubble.current?.measureInWindow((x, y, width, height) =>
      state.setState({ menu: { subject, bubble: shown, place: { x, y, width, height } } }),
    );
  const onContextMenu = (event: MouseEvent) => {
    event.preventDefault();
    open();
  };

  return (
    <Line isOwn={shown.status !== undefined} onMenu={open}>
      <Pressable
        ref={bubble}
        accessible={false}
        tabIndex={-1}
        delayLongPress={350}
        onLongPress={open}
        {...{ onContextMenu }}
        style={styles.bubble}
      >
        <Bubble {...shown} onMenu={open} />
      </Pressable>
    </Line>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: (isOwn: boolean) => ({ flexDirection: isOwn ? 'row-reverse' : 'row' }),
  bubble: { maxWidth: '80%', _web: { cursor: 'auto', outlineStyle: 'none' } },
  more: { width: theme.size.touch, alignItems: 'center', justifyContent: 'center' },
}));
