import type { CssNode, parse as Parse, Selector } from 'css-tree';
// @ts-expect-error -- Only the whole package has types, and that is several times as large.
import parser from 'css-tree/parser';

const parse = parser as typeof Parse;

/** The classes of two nested `div`s: one around the mail, and in it one that stands for its `html` and `body`. */
export interface Scope {
  around: string;
  page: string;
}

const isPage = (node: CssNode) =>
  (node.type === 'TypeSelector' && /^(html|body)$/i.test(node.name)) ||
  (node.type === 'PseudoClassSelector' && /^root$/i.test(node.name));

/**
 * A style sheet that reaches only into `scope`. What cannot be held there is left out: other sheets that it imports,
 * its fonts, which could replace any of the reader's, and rules with rules inside them, which can select an ancestor.
 */
export function scopedSheet(sheet: string, scope: Scope) {
  const sourceOf = (node: CssNode) => sheet.slice(node.loc?.start.offset, node.loc?.end.offset);

  /** Each selector gains exactly one class, so the same rule wins as before. */
  function selectorOf(selector: Selector) {
    const parts = selector.children.toArray();
    const end = parts.findIndex((part) => !isPage(part) && part.type !== 'Combinator');
    const page = (end < 0 ? parts : parts.slice(0, end)).filter(isPage).at(-1);
    if (page) return `div.${scope.page}${sheet.slice(page.loc?.end.offset, selector.loc?.end.offset)}`;
    // The page has the body's own classes, but it was no `div`.
    const namesTag = parts[0]?.type === 'TypeSelector' && parts[0].name !== '*';
    return `.${namesTag ? scope.page : scope.around} ${sourceOf(selector)}`;
  }

  function ruleOf(node: CssNode): string {
    if (node.type === 'StyleSheet' || node.type === 'Block') return node.children.toArray().map(ruleOf).join('');
    if (node.type === 'Rule' && node.prelude.type === 'SelectorList') {
      const [selectors, block] = [node.prelude.children.toArray() as Selector[], sourceOf(node.block)];
      return block.includes('{', 1) ? '' : selectors.map(selectorOf).join(',') + block;
    }
    if (node.type !== 'Atrule' || !node.block) return '';
    if (/^(-webkit-)?keyframes$/i.test(node.name)) return sourceOf(node);
    if (!/^(media|supports|layer|container)$/i.test(node.name)) return '';
    return `${sheet.slice(node.loc?.start.offset, node.block.loc?.start.offset)}{${ruleOf(node.block)}}`;
  }

  return ruleOf(parse(sheet, { positions: true, parseAtrulePrelude: false, parseValue: false }));
}
