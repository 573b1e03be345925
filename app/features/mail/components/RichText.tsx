import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { EnrichedTextInput, type EnrichedTextInputInstance } from 'react-native-enriched-html';
import { useUnistyles } from 'react-native-unistyles';
import { EDITOR_HEIGHT, type RichTextProps } from './rich-text-types';

const NONE: never[] = [];

/** The native editor takes a text for HTML only inside this element, and writes an empty line as a break. */
const toNative = (html: string) => html && `<html>${html.replaceAll('<p></p>', '<br>')}</html>`;
const fromNative = (html: string) => html.replace(/^<html>\s*|\s*<\/html>$/g, '');

export default function RichText({ ref, label, onChange, onFormats, onFocusChange, ...first }: RichTextProps) {
  const { colors, space, type } = useUnistyles().theme;
  const [{ initialHtml, autoFocus }] = useState(first);
  const input = useRef<EnrichedTextInputInstance>(null);
  const selection = useRef({ start: 0, end: 0, text: '' });
  const link = useRef({ start: 0, end: 0 });
  const html = useRef(initialHtml);
  const htmlStyle = useMemo(
    () => ({ a: { color: colors.goldText }, ul: { bulletColor: colors.text }, ol: { markerColor: colors.text } }),
    [colors],
  );

  useImperativeHandle(ref, () => ({
    toggle(format) {
      const editor = input.current;
      if (format === 'bold') editor?.toggleBold();
      if (format === 'italic') editor?.toggleItalic();
      if (format === 'bullets') editor?.toggleUnorderedList();
      if (format === 'numbers') editor?.toggleOrderedList();
      if (format === 'link') editor?.removeLink(link.current.start, link.current.end);
    },
    addLink(href, text) {
      const { start, end, text: selected } = selection.current;
      input.current?.setLink(start, end, selected || text, href);
    },
  }));

  return (
    <EnrichedTextInput
      ref={input}
      accessibilityLabel={label}
      placeholder={label}
      placeholderTextColor={colors.placeholder}
      defaultValue={toNative(initialHtml)}
      autoFocus={autoFocus}
      // Nothing that is typed turns into formatting by itself.
      textShortcuts={NONE}
      mentionIndicators={NONE}
      linkRegex={null}
      onChangeHtml={({ nativeEvent }) => {
        const changed = fromNative(nativeEvent.value);
        if (changed !== html.current) onChange((html.current = changed));
      }}
      onChangeSelection={({ nativeEvent }) => (selection.current = nativeEvent)}
      onLinkDetected={(found) => (link.current = found)}
      onChangeState={({ nativeEvent: state }) =>
        onFormats({
          bold: state.bold.isActive,
          italic: state.italic.isActive,
          bullets: state.unorderedList.isActive,
          numbers: state.orderedList.isActive,
          link: state.link.isActive,
        })
      }
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      htmlStyle={htmlStyle}
      style={{ height: EDITOR_HEIGHT, padding: space.md, fontSize: type.body.fontSize, color: colors.text }}
    />
  );
}
