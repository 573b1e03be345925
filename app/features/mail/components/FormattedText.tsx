import { isSafeLink } from '@eme/client/features/mail/links';
import type { Block } from '@eme/client/features/mail/shown-body';
import { useMemo, type ReactNode } from 'react';
import { Text, View, type TextStyle } from 'react-native';
import { MarkedTokenizer, Renderer, useMarkdown, type MarkedStyles, type Tokens } from 'react-native-marked';
import { useUnistyles } from 'react-native-unistyles';
import { Link } from '@/components/LinkedText';
import type { Theme } from '@/core/theme/themes';
import { MailPicture } from './MailPicture';

/** The library takes its input as text. Here that is a line of JSON for each block, which needs no lexing. */
class BlockTokenizer extends MarkedTokenizer {
  override space(source: string) {
    const raw = source.slice(0, source.indexOf('\n') + 1);
    return { ...(JSON.parse(raw) as Tokens.Space), raw };
  }
}

/** Takes over all that could fetch or open something. */
class MailRenderer extends Renderer {
  override link(content: string | ReactNode[], href: string, style?: TextStyle) {
    return (
      <Text key={this.getKey()} style={style}>
        {isSafeLink(href) ? <Link href={href} label={content} /> : content}
      </Text>
    );
  }

  override image(address: string, alt?: string, _style?: unknown, title?: string) {
    return <MailPicture key={this.getKey()} address={address} alt={alt} title={title} />;
  }
}

function stylesOf({ colors, type, space }: Theme): MarkedStyles {
  const text = { ...type.body, color: colors.text };
  const heading = (size: keyof Theme['type']) =>
    ({
      ...type[size],
      color: colors.text,
      fontWeight: '700',
      marginTop: space.md,
      marginBottom: space.xs,
      paddingBottom: 0,
      borderBottomWidth: 0,
      letterSpacing: 0,
    }) as const;
  return {
    text,
    li: text,
    em: text,
    strong: { ...text, fontWeight: '700' },
    strikethrough: text,
    link: { ...type.body, color: colors.goldText, fontStyle: undefined },
    paragraph: { paddingVertical: 6 },
    blockquote: { opacity: 1, borderLeftWidth: 3, borderLeftColor: colors.line, paddingLeft: space.md },
    hr: { borderBottomColor: colors.line, marginVertical: space.sm },
    h1: heading('heading'),
    h2: heading('title'),
    h3: heading('body'),
    h4: heading('body'),
    h5: heading('body'),
    h6: heading('body'),
  };
}

export function FormattedText({ blocks }: { blocks: Block[] }) {
  const { theme } = useUnistyles();
  const options = useMemo(
    () => ({ renderer: new MailRenderer(), tokenizer: new BlockTokenizer(), styles: stylesOf(theme) }),
    [theme],
  );
  const source = useMemo(() => blocks.map((block) => `${JSON.stringify(block)}\n`).join(''), [blocks]);
  return <View>{useMarkdown(source, options)}</View>;
}
