import { findLinks } from '@eme/client/core/links';
import { attempt } from '@eme/client/core/result';
import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import LinkIcon from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { afterModals } from '@/components/modal-host';
import { Gutter } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
import { Spinner } from '@/components/Spinner';
import { TextField } from '@/components/TextField';
import { Txt } from '@/components/Txt';
import { useLoaded } from '@/components/use-loaded';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useWritingTexts } from '../writing-texts';
import { EDITOR_HEIGHT, type Format, type RichTextHandle, type RichTextProps } from './rich-text-types';

/** The editor is large, so it is left out of start-up. */
const loadEditor = () => attempt(async () => (await import('./RichText')).default);

const ICONS = { bold: Bold, italic: Italic, bullets: List, numbers: ListOrdered, link: LinkIcon };

function LinkSheet({ onAdd, onClose }: { onAdd: RichTextHandle['addLink']; onClose: () => void }) {
  const t = useWritingTexts();
  const [typed, setTyped] = useState('');
  const [isRefused, setRefused] = useState(false);
  function add() {
    const link = findLinks(typed).find(({ value }) => value === typed.trim());
    if (!link) return setRefused(true);
    onClose();
    afterModals(() => onAdd(link.href, link.value));
  }
  return (
    <Sheet title={t('link')} onClose={onClose}>
      <Gutter>
        <TextField
          label={t('linkAddress')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={add}
          error={isRefused ? t('linkFormat') : undefined}
        />
        <Button label={t('addLink')} onPress={add} />
      </Gutter>
    </Sheet>
  );
}

export function BodyEditor(props: Pick<RichTextProps, 'initialHtml' | 'autoFocus' | 'onChange'>) {
  const t = useWritingTexts();
  const editor = useRef<RichTextHandle>(null);
  const [formats, setFormats] = useState<Partial<Record<Format, boolean>>>({});
  const [isFocused, setFocused] = useState(false);
  const [isLinking, setLinking] = useState(false);
  const [common, errorText] = [useCommonTexts(), useErrorTexts()];
  const { value: RichText, problem, reload } = useLoaded(loadEditor);
  return (
    <View style={styles.box(isFocused)}>
      <View role="toolbar" aria-label={t('formatting')} style={styles.bar}>
        {(Object.keys(ICONS) as Format[]).map((format) => (
          <IconButton
            key={format}
            icon={ICONS[format]}
            label={t(format)}
            color="text"
            fill={formats[format] ? 'goldWash' : undefined}
            isOn={formats[format] ?? false}
            onPress={() => (format === 'link' && !formats.link ? setLinking(true) : editor.current?.toggle(format))}
          />
        ))}
      </View>
      {RichText ? (
        <RichText {...props} ref={editor} label={t('body')} onFormats={setFormats} onFocusChange={setFocused} />
      ) : (
        <View style={styles.loading}>
          {problem ? <Txt color="quiet">{errorText(problem.code)}</Txt> : <Spinner />}
          {problem && <Button look="text" label={common('retry')} onPress={reload} />}
        </View>
      )}
      {isLinking && (
        <LinkSheet onAdd={(href, text) => editor.current?.addLink(href, text)} onClose={() => setLinking(false)} />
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
  loading: { height: EDITOR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
