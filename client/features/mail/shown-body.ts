/** What the app draws of a mail. It is stored on devices. A mail's text never passes through Markdown, so it cannot turn into markup. */
export type Inline =
  | { type: 'escape'; text: string }
  | { type: 'strong' | 'em' | 'del'; tokens: Inline[] }
  | { type: 'link'; href: string; text: string; tokens: Inline[] }
  | { type: 'image'; href: string; text: string; title: string };

export type Block =
  /** In a list, `text` is a paragraph without its margins. */
  | { type: 'paragraph' | 'text'; tokens: Inline[] }
  | { type: 'heading'; depth: number; tokens: Inline[] }
  | { type: 'blockquote'; tokens: Block[] }
  | { type: 'list'; ordered: boolean; start: number; items: { tokens: Block[] }[] }
  /** A column needs `narrowest` characters, and the spare width is shared by `weight`. */
  | { type: 'table'; rows: TableCell[][]; columns: { narrowest: number; weight: number }[] }
  | { type: 'hr' };

export interface TableCell {
  /** How many columns it covers. */
  span: number;
  tokens: Block[];
}

/** A body that was laid out under another number is laid out again. */
export const LAYOUT_VERSION = 2;

export interface ShownBody {
  version?: number;
  blocks: Block[];
  /** The `cid:` address of each attachment that it shows. */
  pictures: string[];
  hasRemotePictures: boolean;
}
