// A browser resizes the page for its keyboard, and its gestures need no root. The libraries draw only these plain views
// there, and would bring Reanimated into the first load.
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const FILL = { flex: 1 };

export const GestureHandlerRootView = ({ children }: { children: ReactNode }) => <View style={FILL}>{children}</View>;

export const KeyboardProvider = GestureHandlerRootView;

export const KeyboardAvoidingView = ({ behavior, ...props }: ViewProps & { behavior: 'padding' }) => (
  <View {...props} />
);
