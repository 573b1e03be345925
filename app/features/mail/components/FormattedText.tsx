import { isSafeLink } from '@eme/client/features/mail/links';
import type { Block, Inline } from '@eme/client/features/mail/shown-body';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Link } from '@/components/LinkedText';
import { Txt } from '@/components/Txt';
import { MailPicture } from './MailPicture';
import { MailTable } from './MailTable';

const HEADING_SIZES = ['heading', 'title'] as const;

function drawInline(inline: Inline, key: number): ReactNode {
  if (inline.type === 'escape') return inline.text;
  // A picture has a paragraph to itself, and is drawn there.
  if (inline.type === 'image') return null;
  const content = inline.tokens.map(drawInline);
  return (
    <Text key={key} style={styles[inline.type]}>
      {inline.type === 'link' && isSafeLink(inline.href) ? <Link href={inline.href} label={content} /> : content}
    </Text>
  );
}

function List({ ordered, start, items }: Extract<Block, { type: 'list' }>) {
  return (
    <View role="list">
      {items.map(({ tokens }, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Txt style={styles.marker}>{ordered ? `${start + index}.` : '•'}</Txt>
          <View style={styles.itemContent}>{tokens.map(drawBlock)}</View>
        </View>
      ))}
    </View>
  );
}

function drawBlock(block: Block, key: number): ReactNode {
  if (block.type === 'hr') return <View key={key} style={styles.rule} />;
  if (block.type === 'table') return <MailTable key={key} {...block} draw={drawBlock} />;
  if (block.type === 'list') return <List key={key} {...block} />;
  if (block.type === 'blockquote') {
    return (
      <View key={key} style={styles.quote}>
        {block.tokens.map(drawBlock)}
      </View>
    );
  }
  const [first] = block.tokens;
  if (first?.type === 'image')
    return <MailPicture key={key} address={first.href} alt={first.text} title={first.title} />;
  const look =
    block.type === 'heading'
      ? ({ size: HEADING_SIZES[block.depth - 1], weight: 'bold', style: styles.heading } as const)
      : { style: block.type === 'paragraph' && styles.paragraph };
  return (
    <Txt key={key} selectable {...look}>
      {block.tokens.map(drawInline)}
    </Txt>
  );
}

export function FormattedText({ blocks }: { blocks: Block[] }) {
  return <View>{blocks.map(drawBlock)}</View>;
}

const styles = StyleSheet.create(({ colors, space }) => ({
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  link: { color: colors.goldText },
  paragraph: { paddingVertical: 6 },
  heading: { marginTop: space.md, marginBottom: space.xs },
  quote: { borderLeftWidth: 3, borderLeftColor: colors.line, paddingLeft: space.md },
  rule: { borderBottomWidth: 1, borderBottomColor: colors.line, marginVertical: space.sm },
  item: { flexDirection: 'row', gap: space.sm },
  marker: { minWidth: space.xl, textAlign: 'right' },
  itemContent: { flex: 1 },
}));
