import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { GestureHandlerRootView, KeyboardProvider } from '@/components/input-views';
import { DialogOutlet } from '@/components/modal-host';
import { SecondTapCover } from '@/components/second-tap';
import { ToastHost } from '@/components/toasts';
import { useWindowPadding } from '@/components/use-window-padding';
import { launched } from '@/core/client';
import { FeaturesContext } from '@/core/feature';
import { CrashBoundary } from '@/core/frame/CrashBoundary';
import { Root } from '@/core/frame/Root';
import { host } from '@/core/platform/host';
import { provideSignedInPart } from '@/core/signed-in-part';
import { signedOutFeatures } from '@/features/signed-out';
import { fetchAhead, loadSignedIn } from './load-signed-in';

provideSignedInPart(loadSignedIn);
fetchAhead();

function SafeWindow({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.window, useWindowPadding()]}>
      <View style={styles.page}>{children}</View>
    </View>
  );
}

export function App() {
  useEffect(() => void launched().then(() => host.finishLaunch()), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <FeaturesContext value={signedOutFeatures}>
            <StatusBar style="light" />
            <SafeWindow>
              <CrashBoundary>
                <Root />
                <DialogOutlet />
              </CrashBoundary>
            </SafeWindow>
            <ToastHost />
            <SecondTapCover />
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
