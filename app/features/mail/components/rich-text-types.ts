import type { Ref } from 'react';

export type Format = 'bold' | 'italic' | 'bullets' | 'numbers' | 'link';

export const EDITOR_HEIGHT = 240;

export interface RichTextHandle {
  /** For `link`, it takes the link off. */
  toggle(format: Format): void;
  /** Links the selection, or writes `text` as a link where nothing is selected. */
  addLink(href: string, text: string): void;
}

export interface RichTextProps {
  ref: Ref<RichTextHandle>;
  label: string;
  /** It is read once, as is `autoFocus`. After that the editor holds the text. */
  initialHtml: string;
  autoFocus: boolean;
  onChange: (html: string) => void;
  /** The formats that are on at the caret. */
  onFormats: (formats: Record<Format, boolean>) => void;
  onFocusChange: (isFocused: boolean) => void;
}
