import { useLayoutEffect, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { GestureHandlerRootView, KeyboardAvoidingView } from './input-views';
import { DialogOutlet, useLayer } from './modal-host';
import { holdRowFocus } from './row-focus';
import { coverLastTap, SecondTapCover } from './second-tap';
import { ToastHost } from './toasts';
import { useWindowPadding } from './use-window-padding';

const FILL = { flex: 1 };

interface Props {
  label: string;
  /** Escape, Android's back button, and a tap outside. */
  onClose: () => void;
  /** For what `showDialog` draws. */
  isDialog?: boolean;
  children: ReactNode;
}

/** A scrim over the app that keeps the keyboard's and a screen reader's focus. It is open while it is mounted. */
export function ModalLayer({ label, onClose, isDialog = false, children }: Props) {
  const layer = useLayer(onClose, isDialog);
  const padding = useWindowPadding();
  useLayoutEffect(() => layer && holdRowFocus(), [layer]);
  useLayoutEffect(() => coverLastTap(), []);
  if (!layer) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <GestureHandlerRootView>
        <View aria-hidden style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={FILL}>
          <View pointerEvents="box-none" style={[styles.window, padding]}>
            {children}
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
        <DialogOutlet layer={layer} />
        <SecondTapCover />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: theme.colors.scrim },
  window: { flex: 1, overflow: 'hidden' },
}));
