import { textInBlurbLink } from '@eme/protocol/features/blurbs/link';

export function watchBlurbLinks(onText: (text: string) => void) {
  function take() {
    const text = textInBlurbLink(location.href);
    if (!text) return;
    // Otherwise a reload would fill the sheet in again, and the text would stay in the address bar.
    history.replaceState(history.state, '', '/');
    onText(text);
  }
  take();
  addEventListener('hashchange', take);
}
