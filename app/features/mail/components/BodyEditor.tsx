import { applyFormat, type Format, type Selection } from '@eme/client/features/mail/formatting';
import { loadHtmlTools } from '@eme/client/features/mail/load-html-tools';
import type { Block } from '@eme/client/features/mail/shown-body';
import Bold from 'lucide-react-native/icons/bold';
import Eye from 'lucide-react-native/icons/eye';
import Italic from 'lucide-react-native/icons/italic';
import LinkIcon from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { IconButton } from '@/components/IconButton';
import { Gutter } from '@/components/Paragraph';
import { PrivateInput } from '@/components/PrivateInput';
import { Sheet } from '@/components/Sheet';
import { useMailTexts } from '../texts';
import { FormattedText } from './FormattedText';

const ICONS = { bold: Bold, italic: Italic, bullets: List, numbers: ListOrdered, link: LinkIcon };

interface Props {
  text: string;
  onChange: (text: string) => void;
  autoFocus: boolean;
  editable: boolean;
}

/** The buttons write marks into the text, and Preview shows it as it will be read. */
export function BodyEditor({ text, onChange, ...props }: Props) {
  const t = useMailTexts();
  const { theme } = useUnistyles();
  const input = useRef<TextInput>(null);
  const selection = useRef<Selection>({ start: text.length, end: text.length });
  /** Given for one drawing only, so that the caret is otherwise the keyboard's to move. */
  const [moved, setMoved] = useState<Selection>();
  const [preview, setPreview] = useState<Block[]>();
  const [isFocused, setFocused] = useState(false);
  useEffect(() => setMoved(undefined), [moved]);

  function format(kind: Format) {
    const edit = applyFormat(kind, text, selection.current);
    input.current?.focus();
    onChange(edit.text);
    setMoved((selection.current = edit.selection));
  }

  async function showPreview() {
    const { shownBodyOf, htmlOfFormatted } = await loadHtmlTools();
    setPreview(shownBodyOf(htmlOfFormatted(text)).blocks);
  }

  return (
    <View style={styles.box(isFocused)}>
      <View role="toolbar" style={styles.bar}>
        {(Object.keys(ICONS) as Format[]).map((kind) => (
          <IconButton
            key={kind}
            icon={ICONS[kind]}
            label={t(kind)}
            color="text"
            disabled={!props.editable}
            onPress={() => format(kind)}
          />
        ))}
        <View style={styles.gap} />
        <IconButton icon={Eye} label={t('preview')} color="goldText" disabled={!text.trim()} onPress={showPreview} />
      </View>
      <PrivateInput
        {...props}
        ref={input}
        multiline
        aria-label={t('body')}
        placeholder={t('body')}
        placeholderTextColor={theme.colors.placeholder}
        value={text}
        onChangeText={onChange}
        selection={moved}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {preview !== undefined && (
        <Sheet title={t('preview')} onClose={() => setPreview(undefined)}>
          <Gutter>
            <FormattedText blocks={preview} />
          </Gutter>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: (isFocused: boolean) => ({
    borderWidth: 1,
    borderColor: theme.colors[isFocused ? 'gold' : 'line'],
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.card,
    boxShadow: isFocused ? `0 0 0 1px ${theme.colors.gold}` : undefined,
  }),
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderColor: theme.colors.line },
  gap: { flex: 1 },
  input: {
    ...theme.type.body,
    height: 240,
    padding: theme.space.md,
    color: theme.colors.text,
    textAlignVertical: 'top',
    _web: { outlineStyle: 'none' },
  },
}));
