import { Editor } from '@tiptap/core';
import { StarterKit } from '@tiptap/starter-kit';
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { Txt } from '@/components/Txt';
import { EDITOR_HEIGHT, type RichTextProps } from './rich-text-types';

/** Only what the formatting bar has, so that pasted text brings nothing that cannot be taken off. */
const EXTENSIONS = [
  StarterKit.configure({
    blockquote: false,
    code: false,
    codeBlock: false,
    heading: false,
    horizontalRule: false,
    strike: false,
    trailingNode: false,
    underline: false,
    link: { autolink: false, linkOnPaste: false, openOnClick: false },
  }),
];

const formatsOf = (editor: Editor) => ({
  bold: editor.isActive('bold'),
  italic: editor.isActive('italic'),
  bullets: editor.isActive('bulletList'),
  numbers: editor.isActive('orderedList'),
  link: editor.isActive('link'),
});

const COMMANDS = {
  bold: 'toggleBold',
  italic: 'toggleItalic',
  bullets: 'toggleBulletList',
  numbers: 'toggleOrderedList',
  link: 'unsetLink',
} as const;

export default function RichText({ ref, ...props }: RichTextProps) {
  const { colors, space } = useUnistyles().theme;
  const host = useRef<HTMLDivElement>(null);
  const mounted = useRef<Editor>(null);
  const latest = useEffectEvent(() => props);

  useLayoutEffect(() => {
    const { label, initialHtml, autoFocus } = latest();
    const editor: Editor = new Editor({
      element: host.current,
      extensions: EXTENSIONS,
      content: initialHtml,
      parseOptions: { preserveWhitespace: 'full' },
      autofocus: autoFocus && 'start',
      // Nothing that is typed or pasted turns into formatting by itself.
      enableInputRules: false,
      enablePasteRules: false,
      editorProps: {
        attributes: { role: 'textbox', 'aria-label': label, 'aria-multiline': 'true', dir: 'auto', class: 'mail-body' },
      },
      onUpdate: () => latest().onChange(editor.getHTML()),
      onTransaction: ({ editor }) => latest().onFormats(formatsOf(editor)),
      onFocus: () => latest().onFocusChange(true),
      onBlur: () => latest().onFocusChange(false),
    });
    mounted.current = editor;
    return () => editor.destroy();
  }, []);

  useImperativeHandle(ref, () => ({
    toggle(format) {
      // The editor's own focus command waits a frame, in which a key would go to the button.
      mounted.current?.view.focus();
      mounted.current?.commands[COMMANDS[format]]();
    },
    addLink(href, text) {
      const chain = mounted.current?.chain().focus();
      const link = { type: 'text', text, marks: [{ type: 'link', attrs: { href } }] };
      (mounted.current?.state.selection.empty ? chain?.insertContent(link) : chain?.setLink({ href }))?.run();
    },
  }));

  const css = `
    .mail-body { box-sizing: border-box; min-height: ${EDITOR_HEIGHT}px; padding: ${space.md}px; outline: none }
    .mail-body :is(p, ul, ol) { margin: 0 }
    .mail-body a { color: ${colors.goldText} }`;
  return (
    <Txt selectable>
      <style>{css}</style>
      <div ref={host} />
    </Txt>
  );
}
