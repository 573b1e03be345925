import { find } from 'linkifyjs';
import type { ReactNode } from 'react';
import { Linking, Platform, Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const SAFE_ADDRESS = /^(https?|mailto):/i;

export function Link({ href, label }: { href: string; label: ReactNode }) {
  const opening =
    Platform.OS === 'web'
      ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => void Linking.openURL(href) };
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
  for (const { start, end, href, value } of find(text, { defaultProtocol: 'https' })) {
    // "https://bank.example@evil.example" would show one address and lead to another.
    if (!SAFE_ADDRESS.test(href) || /^https?:\/\/[^/]*@/i.test(href)) continue;
    pieces.push(text.slice(at, start), <Link key={start} href={href} label={value} />);
    at = end;
  }
  return [...pieces, text.slice(at)];
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
