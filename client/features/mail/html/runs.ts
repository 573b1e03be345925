import { findLinks } from '../../../core/links';
import type { Inline } from '../shown-body';

export interface Look {
  marks: ('strong' | 'em' | 'del')[];
  href?: string;
  level?: 'sup' | 'sub';
}

/** A piece of text that looks the same throughout. */
export interface Run {
  text: string;
  look: Look;
}

/** This includes the invisible characters with which newsletters pad their preview line. */
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;
export const isVisible = (text: string) => VISIBLE.test(text);

const pairsOf = (plain: string, moved: string) => new Map([...moved].map((character, at) => [plain[at], character]));
const AT_LEVEL = {
  sup: pairsOf('0123456789+-−=()abcdefghijklmnoprstuvwxyz', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ'),
  sub: pairsOf('0123456789+-−=()', '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎'),
};
/** Some mail sets its small print in these tags. That is not a power or a price. */
const MAX_MOVED_LENGTH = 8;

/** A phone cannot raise a part of a text, so Unicode's raised and lowered characters are used. They also survive copying. */
export const atLevel = (text: string, { level }: Look) =>
  level && text.trim().length <= MAX_MOVED_LENGTH
    ? [...text].map((each) => AT_LEVEL[level].get(each) ?? each).join('')
    : text;

const MAX_LINKS_FOUND = 300;

/** Cuts out the addresses in a text as links. A bare "notes.md" is more often a file than a site. */
function linkified({ text, look }: Run): Run[] {
  if (look.href || !/@|\/\/|www\./i.test(text)) return [{ text, look }];
  const runs: Run[] = [];
  let at = 0;
  for (const { start, end, href, value } of findLinks(text).slice(0, MAX_LINKS_FOUND)) {
    if (!/@|\/\/|^www\./i.test(value)) continue;
    runs.push({ text: text.slice(at, start), look }, { text: value, look: { ...look, href } });
    at = end;
  }
  return [...runs, { text: text.slice(at), look }].filter((run) => run.text !== '');
}

function tokenOf({ text, look: { marks, href } }: Run): Inline {
  const marked = marks.reduce<Inline>((inner, type) => ({ type, tokens: [inner] }), { type: 'escape', text });
  return href && isVisible(text) ? { type: 'link', href, text, tokens: [marked] } : marked;
}

/** The blank that ends the paragraph is left out. */
export function tokensOf(runs: Run[]): Inline[] {
  let end = runs.length;
  while (end > 0 && !isVisible(runs[end - 1]?.text ?? '')) end--;
  const trimmed = runs
    .slice(0, end)
    .map((run, index) => (index === end - 1 ? { ...run, text: run.text.trimEnd() } : run));
  return trimmed.flatMap(linkified).map(tokenOf);
}
