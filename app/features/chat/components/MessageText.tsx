import { splitAtHandles } from '@eme/protocol/core/text';
import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LinkedText } from '@/components/LinkedText';
import { isolate } from '@/core/i18n/direction';
import { useSession } from '@/core/session';
import { usePerson } from '@/features/people';
import type { AnyContent } from '../message-kinds';

function Mention({ userId, handle }: { userId: string; handle: string }) {
  const isMe = userId === useSession().userId;
  const name = usePerson(userId)?.displayName ?? handle;
  return <Text style={[styles.mention, isMe && styles.me]}>@{isolate(name)}</Text>;
}

/** Goes inside a `Txt`. Links can be tapped, and a mention shows the member's name. */
export function MessageText({ text, mentions }: Pick<AnyContent, 'text' | 'mentions'>) {
  const parts: (string | { userId: string; handle: string })[] = [''];
  (mentions ? splitAtHandles(text) : [text]).forEach((piece, index) => {
    const isHandle = index % 2 === 1;
    const mention = isHandle && mentions?.find(({ handle }) => handle === piece.toLowerCase());
    if (mention) parts.push(mention, '');
    else parts.push(`${parts.pop() as string}${isHandle ? '@' : ''}${piece}`);
  });
  return parts.map((part, index) =>
    typeof part === 'string' ? <LinkedText key={index} text={part} /> : <Mention key={index} {...part} />,
  );
}

const styles = StyleSheet.create((theme) => ({
  mention: { fontWeight: '600' },
  me: { color: theme.colors.onNotice, backgroundColor: theme.colors.notice, borderRadius: theme.radius.xs },
}));
