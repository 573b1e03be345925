import type { Element, ElementContent, Root } from 'hast';
import { sanitize, type Schema } from 'hast-util-sanitize';
import { Parser } from 'htmlparser2';
import { isEmbeddedPicture, isRemotePicture, isSafeLink, tidyAddress } from '../links';
import { namesOf, STRUCK_OUT, StruckOutRules } from './struck-out';

type Attributes = Record<string, string | undefined>;

const words = (text: string) => text.trim().split(/\s+/);

/** Any other element is replaced by what is inside it. */
const ALLOWED: Schema = {
  tagNames: words(`a b blockquote br code dd del div dl dt em h1 h2 h3 h4 h5 h6 hr i img li ol p s strike strong
    sub sup table tbody td tfoot th thead tr u ul`),
  attributes: {
    a: ['href'],
    img: ['src', 'alt', 'width', 'height'],
    ol: ['start'],
    td: ['colSpan', 'rowSpan'],
    th: ['colSpan', 'rowSpan'],
  },
  protocols: { href: ['http', 'https', 'mailto', 'tel'], src: ['http', 'https', 'cid', 'data'] },
  // These go with all that is inside them.
  strip: words(`applet audio canvas datalist frameset iframe math noembed noframes object script select style
    svg template textarea title video xml`),
  ancestors: {},
  required: {},
  clobber: [],
};

const BLOCKS = new Set(
  words(
    'address article aside caption center details figcaption figure footer form header main nav pre section summary',
  ),
);
const HIDDEN = /(?:^|;)\s*(?:display\s*:\s*none|visibility\s*:\s*hidden)/i;
const RAISED = /vertical-align\s*:\s*super|(?:^|;)\s*top\s*:\s*-/i;
const LOWERED = /vertical-align\s*:\s*sub/i;
const KEEPS_SPACES = /white-space\s*:\s*pre/i;

/** Real mail nests far less. Deeper elements give their text to the one above, so that no walk overflows the stack. */
const MAX_DEPTH = 150;
const MAX_STYLE_LENGTH = 2000;

const element = (tagName: string, properties: Element['properties'] = {}): Element => ({
  type: 'element',
  tagName,
  properties,
  children: [],
});

function withSpacesKept(text: string): ElementContent[] {
  return text
    .replace(/\t/g, '    ')
    .replace(/ {2,}/g, (spaces) => '\u00a0'.repeat(spaces.length))
    .replace(/(?:\r?\n){3,}/g, '\n\n')
    .split(/\r?\n/)
    .flatMap((value, index) => [...(index > 0 ? [element('br')] : []), { type: 'text', value } as const]);
}

/** Leaves out each address that is not plainly safe, and the pictures that are there only to be fetched. */
function nodeOf(
  tagName: string,
  { href = '', src = '', alt = '', width, height, start, colspan, rowspan }: Attributes,
): ElementContent {
  if (tagName === 'a')
    return isSafeLink(tidyAddress(href)) ? element('a', { href: tidyAddress(href) }) : element('span');
  if (tagName !== 'img')
    return element(BLOCKS.has(tagName) ? 'div' : tagName, { start, colSpan: colspan, rowSpan: rowspan });
  if ([width, height].some((size) => Number(size?.replace('px', '') || NaN) <= 2)) return element('span');
  const address = tidyAddress(src);
  const isSafe = isRemotePicture(address) || isEmbeddedPicture(address);
  return isSafe ? element('img', { src: address, alt, width, height }) : { type: 'text', value: alt };
}

/** The elements that say what a style does, where that changes the meaning. */
function marksOf(tagName: string, style: string, isStruckOut: boolean) {
  const isInline = tagName === 'span' || tagName === 'small' || tagName === 'font';
  return [isStruckOut && 's', isInline && RAISED.test(style) && 'sup', isInline && LOWERED.test(style) && 'sub'].filter(
    (mark) => mark !== false,
  );
}

function markedEndOf(parent: Element, mark: string): Element {
  const last = parent.children.at(-1);
  if (last?.type === 'element' && last.tagName === mark) return last;
  const marked = element(mark);
  parent.children.push(marked);
  return marked;
}

/** Acts on what styles say, since the allow-list drops them. */
function treeOf(html: string): Root {
  const root = element('div');
  const open = [{ into: root, keepsSpaces: false, marks: [] as string[], names: new Set<string>() }];
  const rules = new StruckOutRules();
  const innermost = () => open.at(-1) as (typeof open)[number];
  new Parser({
    onopentag(tagName, attributes: Attributes) {
      const { style = '', hidden } = attributes;
      const parent = innermost();
      const node = nodeOf(tagName, attributes);
      const isHidden = hidden !== undefined || HIDDEN.test(style) || ALLOWED.strip?.includes(tagName);
      const isTooDeep = open.length > MAX_DEPTH;
      if (!isHidden) parent.into.children.push(node);
      const into = node.type === 'element' && (isHidden || !isTooDeep) ? node : parent.into;
      const names = namesOf(tagName, attributes.class, attributes.id);
      const isStruckOut =
        STRUCK_OUT.test(style.slice(0, MAX_STYLE_LENGTH)) || (!isTooDeep && rules.strikes(names, open));
      const marks = [...new Set([...parent.marks, ...marksOf(tagName, style, isStruckOut)])];
      open.push({
        into,
        marks,
        names,
        keepsSpaces: parent.keepsSpaces || tagName === 'pre' || KEEPS_SPACES.test(style),
      });
    },
    ontext(value) {
      const { into: parent, keepsSpaces, marks, names } = innermost();
      if (names.has('style')) return rules.read(value);
      // The marks go round the text and not round its element, which may be a part of a table or a list.
      const into = marks.reduce(markedEndOf, parent);
      for (const piece of keepsSpaces ? withSpacesKept(value) : [{ type: 'text', value } as const]) {
        const last = into.children.at(-1);
        // The parser cuts a text at each character reference.
        if (last?.type === 'text' && piece.type === 'text') last.value += piece.value;
        else into.children.push({ ...piece });
      }
    },
    onclosetag: () => void (open.length > 1 && open.pop()),
  }).end(html);
  return { type: 'root', children: root.children };
}

/** A mail's HTML with only text, structure, safe links and pictures left. */
export const sanitised = (html: string) => (sanitize(treeOf(html), ALLOWED) as Root).children as ElementContent[];
