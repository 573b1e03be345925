import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { CrashBoundary } from '../frame/CrashBoundary';
import { linkingFor, type ScreenAddress } from './addresses';
import { navigationRef, onNavigationChange, onNavigationReady } from './navigator';

const Stack = createStackNavigator();

const IS_WEB = Platform.OS === 'web';

/** In a browser a detached screen has no size, and its lists lose their place. So it stays, and is only hidden. */
function HiddenWhenCovered({ children }: { children: ReactNode }) {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return IS_WEB ? <View style={{ flex: 1, visibility } as ViewStyle}>{children}</View> : children;
}

interface Props {
  /** Each feature's, by name. The first is the one that opens. */
  screens: Record<string, ComponentType>[];
  addresses?: ScreenAddress[];
  layout?: ComponentProps<typeof Stack.Navigator>['layout'];
}

export function ScreenStack({ screens, addresses = [], layout }: Props) {
  const { theme } = useUnistyles();
  const colors = { ...DefaultTheme.colors, background: theme.colors.page };
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={onNavigationReady}
      onStateChange={onNavigationChange}
      linking={linkingFor(addresses)}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors }}
    >
      <Stack.Navigator
        layout={layout}
        screenLayout={({ children }) => (
          <HiddenWhenCovered>
            <CrashBoundary>{children}</CrashBoundary>
          </HiddenWhenCovered>
        )}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...(IS_WEB && { detachPreviousScreen: false }) }}
      >
        {screens
          .flatMap((byName) => Object.entries(byName))
          .map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
