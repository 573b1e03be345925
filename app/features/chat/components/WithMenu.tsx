import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useOpenChat, type MenuSubject } from '../hooks/use-open-chat';
import { useChatTexts } from '../texts';

interface Props {
  isOwn: boolean;
  subject: MenuSubject;
  children: (openMenu: () => void) => ReactNode;
}

/** Sets a bubble on its side. Its menu opens by a long press, a right click, or a button that shows on hover and on keyboard focus. */
export function WithMenu({ isOwn, subject, children }: Props) {
  const t = useChatTexts();
  const { state } = useOpenChat();
  const bubble = useRef<View>(null);
  const [isPointedAt, setPointedAt] = useState(false);
  const open = (y: number) => state.setState({ menu: { ...subject, y } });
  const openBeside = () => bubble.current?.measureInWindow((_x, y, _width, height) => open(y + height));
  const onContextMenu = (event: MouseEvent) => {
    event.preventDefault();
    openBeside();
  };

  return (
    <View
      style={styles.line(isOwn)}
      onPointerEnter={() => setPointedAt(true)}
      onPointerLeave={() => setPointedAt(false)}
    >
      <Pressable
        ref={bubble}
        accessible={false}
        tabIndex={-1}
        delayLongPress={350}
        onLongPress={({ nativeEvent }) => open(nativeEvent.pageY)}
        {...{ onContextMenu }}
        style={styles.bubble}
      >
        {children(openBeside)}
      </Pressable>
      {Platform.OS === 'web' && (
        <Touchable
          aria-label={t('messageActions')}
          onFocus={() => setPointedAt(true)}
          onBlur={() => setPointedAt(false)}
          onPress={openBeside}
          style={styles.more}
        >
          {isPointedAt && <Icon of={Ellipsis} color="quiet" />}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: (isOwn: boolean) => ({ flexDirection: isOwn ? 'row-reverse' : 'row' }),
  bubble: { maxWidth: '80%', _web: { cursor: 'auto', outlineStyle: 'none' } },
  more: { width: theme.size.touch, alignItems: 'center', justifyContent: 'center' },
}));
