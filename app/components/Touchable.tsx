import type { ComponentProps } from 'react';
import { Platform, Pressable, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export const DOUBLE_TAP_MS = 350;

export type TouchableProps = Omit<ComponentProps<typeof Pressable>, 'style'> & { style?: StyleProp<ViewStyle> };

/** On the web, Space should work a checkbox, radio or tab, but react-native-web gives it only to buttons. */
function spaceToPress({ role = 'button', onPress }: TouchableProps) {
  if (Platform.OS !== 'web' || role === 'button') return undefined;
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** Whatever can be pressed: a button to screen readers unless told otherwise, and faded while held. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...spaceToPress(props)}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
