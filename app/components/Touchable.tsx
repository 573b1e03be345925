import { useId, useLayoutEffect, type ComponentProps } from 'react';
import { Platform, Pressable, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { coverLastTap, noteTap } from './second-tap';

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
  const id = useId();
  useLayoutEffect(() => () => coverLastTap(id), [id]);
  function press(event: GestureResponderEvent) {
    noteTap(id, event);
    return props.onPress?.(event);
  }
  return (
    <Pressable
      role="button"
      {...spaceToPress(props)}
      {...props}
      onPress={props.onPress && press}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
