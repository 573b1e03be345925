import { textInBlurbLink } from '@eme/protocol/features/blurbs/link';
import { Linking } from 'react-native';

/** Calls `onText` for the sister app's link that started the app, and for each later one. */
export function watchBlurbLinks(onText: (text: string) => void) {
  function take(url: string | null) {
    const text = textInBlurbLink(url);
    if (text) onText(text);
  }
  void Linking.getInitialURL().then(take);
  Linking.addEventListener('url', ({ url }) => take(url));
}
