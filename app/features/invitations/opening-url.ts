import { Linking } from 'react-native';

/** Tells of the link that opened the app, and of each that it is given while it runs. */
export function watchLinks(onLink: (url: string | null) => void) {
  void Linking.getInitialURL().then(onLink);
  Linking.addEventListener('url', ({ url }) => onLink(url));
}

export const forgetOpeningLink = () => undefined;
