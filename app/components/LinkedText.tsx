import { findLinks } from '@eme/client/core/links';
import type { ReactNode } from 'react';
import { Linking, Platform, Text, type GestureResponderEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useFeatureParts } from '@/core/feature';

/** How the app itself opens this link, if it does. */
export const useOwnOpener = (href: string) =>
  useFeatureParts('openerOf')
    .map((openerOf) => openerOf(href))
    .find(Boolean);

export function Link({ href, label }: { href: string; label: ReactNode }) {
  const openHere = useOwnOpener(href);
  function open(event?: GestureResponderEvent) {
    event?.preventDefault();
    if (openHere) openHere();
    else void Linking.openURL(href);
  }
  const opening =
    Platform.OS === 'web'
      ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' }, onPress: openHere && open }
      : { onPress: open };
  return (
    <Text role="link" {...opening} style={styles.link}>
      {label}
    </Text>
  );
}

/** Goes inside a `Txt`. A link shows exactly what was typed, and nothing is fetched until it is tapped. */
export function LinkedText({ text }: { text: string }) {
  const pieces: ReactNode[] = [];
  let at = 0;
  for (const { start, end, href, value } of findLinks(text)) {
    pieces.push(text.slice(at, start), <Link key={start} href={href} label={value} />);
    at = end;
  }
  return [...pieces, text.slice(at)];
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
