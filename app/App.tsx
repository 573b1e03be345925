import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { DialogOutlet } from '@/components/modal-host';
import { ToastHost } from '@/components/toasts';
import { launched } from '@/core/client';
import { FeaturesContext } from '@/core/feature';
import { CrashBoundary } from '@/core/frame/CrashBoundary';
import { Root } from '@/core/frame/Root';
import { appFeatures } from '@/features';

export function App() {
  useEffect(() => void launched(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <FeaturesContext value={appFeatures}>
            <StatusBar style="light" />
            <View style={styles.window}>
              <View style={styles.column}>
                <CrashBoundary>
                  <Root />
                  <DialogOutlet />
                </CrashBoundary>
                <ToastHost />
              </View>
            </View>
          </FeaturesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create((theme) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: theme.colors.barInset },
  column: { flex: 1, width: '100%', maxWidth: theme.size.column, backgroundColor: theme.colors.page },
}));
