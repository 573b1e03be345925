import type { Element, ElementContent } from 'hast';
import { isRemotePicture, pictureTitleOf } from '../links';
import { LAYOUT_VERSION, type Block, type ShownBody } from '../shown-body';
import { atLevel, tokensOf, type Look, type Run } from './runs';
import { sanitised } from './sanitise';
import { gridOf, sectionsOf } from './tables';

const MARKS: Record<string, Look['marks'][number]> = {
  b: 'strong',
  strong: 'strong',
  i: 'em',
  em: 'em',
  s: 'del',
  strike: 'del',
  del: 'del',
};
const INLINE = new Set([...Object.keys(MARKS), 'a', 'code', 'u', 'sub', 'sup']);
/** More would leave no width for the text on a phone. */
const MAX_INDENTS = 4;
/** A paragraph is cut after this many runs, because a phone lays out a longer one slowly. */
const MAX_RUNS = 300;

/** Lays a page out as a column of blocks, in reading order. */
class Column {
  private readonly blocks: Block[] = [];
  private runs: Run[] = [];
  /** The last character written to the paragraph, kept apart because reading it back would copy a long text. */
  private last = '';
  private heading = 0;

  constructor(
    private readonly pictures: string[],
    private readonly indents = 0,
    private readonly paragraph: 'paragraph' | 'text' = 'paragraph',
  ) {}

  fill(nodes: ElementContent[], look: Look): Block[] {
    this.addAll(nodes, look);
    this.endParagraph();
    return this.blocks;
  }

  private addAll(nodes: ElementContent[], look: Look) {
    for (const node of nodes) {
      if (node.type === 'text') this.write(atLevel(node.value.replace(/[ \t\r\n\f]+/g, ' '), look), look);
      else if (node.type === 'element' && INLINE.has(node.tagName)) this.addAll(node.children, lookInside(node, look));
      else if (node.type === 'element' && node.tagName === 'br') this.breakLine(look);
      else if (node.type === 'element') this.addBlock(node, look);
    }
  }

  private addBlock(node: Element, look: Look) {
    const { tagName, children, properties } = node;
    const mayIndent = this.indents < MAX_INDENTS;
    const indented = (nodes: ElementContent[], as?: 'text') =>
      new Column(this.pictures, this.indents + 1, as).fill(nodes, look);
    const outerHeading = this.heading;
    this.endParagraph();
    if (/^h\d$/.test(tagName)) this.heading = Number(tagName[1]);

    if (tagName === 'img') this.addPicture(node, look);
    else if (tagName === 'hr') this.blocks.push({ type: 'hr' });
    else if (tagName === 'table') this.addTable(node, look);
    else if (tagName === 'blockquote' && mayIndent)
      this.blocks.push({ type: 'blockquote', tokens: indented(children) });
    else if ((tagName === 'ul' || tagName === 'ol') && mayIndent) {
      const items: { tokens: Block[] }[] = [];
      for (const child of children) {
        const [tokens, above] = [indented([child], 'text'), items.at(-1)];
        // Mail programs put a nested list after its item, not inside it.
        if (above && tokens[0]?.type === 'list' && child.type === 'element' && child.tagName !== 'li')
          above.tokens.push(tokens[0]);
        else if (tokens.length > 0) items.push({ tokens });
      }
      if (items.length > 0)
        this.blocks.push({ type: 'list', ordered: tagName === 'ol', start: Number(properties.start) || 1, items });
    } else this.addAll(children, look);

    this.endParagraph();
    this.heading = outerHeading;
  }

  /** Rows of data keep their columns. A table that only lays out a page reads cell by cell. */
  private addTable(table: Element, look: Look) {
    const blocksIn = (cell: Element) =>
      new Column(this.pictures, MAX_INDENTS - 1, 'text').fill(cell.children, lookInside(cell, look));
    for (const section of sectionsOf(table)) {
      const grid = Array.isArray(section) && gridOf(section, blocksIn);
      if (grid) this.blocks.push(grid);
      else this.addAll([section].flat(), look);
      this.endParagraph();
    }
  }

  /** A picture gets a paragraph of its own, since a phone cannot lay a picture out inside a text. */
  private addPicture({ properties: { src, alt, width } }: Element, { href = '' }: Look) {
    const title = pictureTitleOf(Number(width) || 0, href);
    this.pictures.push(String(src));
    this.blocks.push({
      type: this.paragraph,
      tokens: [{ type: 'image', href: String(src), text: String(alt ?? ''), title }],
    });
  }

  private write(given: string, look: Look) {
    const text = ['', ' ', '\n'].includes(this.last) && given.startsWith(' ') ? given.slice(1) : given;
    if (text === '') return;
    if (this.runs.length >= MAX_RUNS) this.endParagraph();
    const run = this.runs.at(-1);
    if (run?.look === look) run.text += text;
    else this.runs.push({ text, look });
    this.last = text.slice(-1);
  }

  /** An empty line starts a new paragraph. */
  private breakLine(look: Look) {
    if (this.last === '' || this.last === '\n') this.endParagraph();
    else this.write('\n', look);
  }

  private endParagraph() {
    const tokens = tokensOf(this.runs);
    if (tokens.length > 0)
      this.blocks.push(
        this.heading ? { type: 'heading', depth: this.heading, tokens } : { type: this.paragraph, tokens },
      );
    this.runs = [];
    this.last = '';
  }
}

function lookInside({ tagName, properties }: Element, look: Look): Look {
  const mark = tagName === 'th' ? 'strong' : MARKS[tagName];
  if (tagName === 'sup' || tagName === 'sub') return { ...look, level: tagName };
  if (tagName === 'a') return { ...look, href: String(properties.href) };
  return mark && !look.marks.includes(mark) ? { ...look, marks: [...look.marks, mark] } : look;
}

export function shownBodyOf(html: string): ShownBody {
  const pictures: string[] = [];
  return {
    version: LAYOUT_VERSION,
    blocks: new Column(pictures).fill(sanitised(html), { marks: [] }),
    pictures: pictures.filter((address) => address.startsWith('cid:')),
    hasRemotePictures: pictures.some(isRemotePicture),
  };
}
