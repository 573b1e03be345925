import { find } from 'linkifyjs';

export type Direction = 'ltr' | 'rtl';

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;
const ISOLATED_OR_HANDLE = /[\u2066-\u2068][^\u2069]*\u2069|\B@[\w.-]+/g;

/** By the first letter outside links, handles and isolated names, which say nothing of the language around them. */
export function directionOf(text: string): Direction {
  if (!RIGHT_TO_LEFT.test(text)) return 'ltr';
  const prose = find(text).reduce((rest, { value }) => rest.replace(value, ''), text);
  return RIGHT_TO_LEFT.test(/\p{L}/u.exec(prose.replace(ISOLATED_OR_HANDLE, ''))?.[0] ?? '') ? 'rtl' : 'ltr';
}

/** Keeps a name or a quoted text from reordering the text beside it. */
export const isolate = (text: string) =>
  RIGHT_TO_LEFT.test(text) ? `${directionOf(text) === 'rtl' ? '\u2067' : '\u2066'}${text}\u2069` : text;
