import { DefaultTheme, NavigationContainer, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { CrashBoundary } from '../frame/CrashBoundary';
import { navigationRef, onNavigationReady } from './navigator';

const Stack = createStackNavigator();

/** The browser's Back button works, while the address stays the same: its history must not list whom one talks to. */
const linking: LinkingOptions<ParamListBase> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

/** The first screen is the one that opens. */
export function ScreenStack({ screens }: { screens: Record<string, ComponentType> }) {
  const { theme } = useUnistyles();
  const colors = { ...DefaultTheme.colors, background: theme.colors.page };
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={onNavigationReady}
      linking={linking}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors }}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
