import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { DialogOutlet } from '@/components/modal-host';
import { ToastHost } from '@/components/toasts';
import { useWindowPadding } from '@/components/use-window-padding';
import { launched } from '@/core/client';
import { FeaturesContext } from '@/core/feature';
import { CrashBoundary } from '@/core/frame/CrashBoundary';
import { Root } from '@/core/frame/Root';
import { appFeatures } from '@/features';

function SafeWindow({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.window, useWindowPadding()]}>
      <View style={styles.page}>{children}</View>
    </View>
  );
}

export function App() {
  useEffect(() => void launched(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <FeaturesContext value={appFeatures}>
            <StatusBar style="light" />
            <SafeWindow>
              <CrashBoundary>
                <Root />
                <DialogOutlet />
              </CrashBoundary>
            </SafeWindow>
            <ToastHost />
          </FeaturesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create((theme) => ({
  window: { flex: 1, backgroundColor: theme.colors.bar },
  page: { flex: 1, backgroundColor: theme.colors.page },
}));
