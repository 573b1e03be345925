export { GestureHandlerRootView } from 'react-native-gesture-handler';
export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';
