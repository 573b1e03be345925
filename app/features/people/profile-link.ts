import { Linking, Platform, Share } from 'react-native';
import { copyText } from '@/components/copy-text';

export async function shareProfileLink(serverUrl: string, handle: string) {
  const link = `${serverUrl}/?add=${handle}`;
  await (Platform.OS === 'web' ? copyText(link) : Share.share({ message: link }));
}

/** Also from `eme://?add=handle`. */
export const handleInLink = (url: string | null) => /[?&]add=(?:@|%40)?([\w.-]+)/.exec(url ?? '')?.[1];

// Read as the app loads, before navigation tidies the address, and kept until someone is signed in.
let openedWith: Promise<string | null> | undefined = Linking.getInitialURL();

export async function takeOpeningLink() {
  const link = openedWith;
  openedWith = undefined;
  return (await link) ?? null;
}
