import { find } from 'linkifyjs';

const SAFE_LINK = /^(?:https?:\/\/[^\s/?#\\@]+(?:[/?#]|$)|mailto:|tel:)/i;

/** Not "https://bank.example@evil.example" either, which shows one site and leads to another. */
export const isSafeLink = (address: string) => SAFE_LINK.test(address);

/**
 * Punctuation outside ASCII belongs to the sentence, which in some scripts goes on with no space. The exceptions are
 * the dashes, apostrophes and dots that stand inside a word, as they do in the titles of articles.
 */
const SENTENCE_PUNCTUATION = /([\p{L}\p{N}_][\u2010-\u2013’·・])(?=[\p{L}\p{N}_])|(?![!-~])\p{P}/gu;

export interface FoundLink {
  start: number;
  end: number;
  href: string;
  /** Exactly what was typed. */
  value: string;
}

/** The web and mail addresses in a text that are safe to open. */
export function findLinks(text: string): FoundLink[] {
  if (!/\.\p{L}|:\S/u.test(text)) return [];
  const spaced = text.replace(SENTENCE_PUNCTUATION, (mark, inWord?: string) => inWord ?? ' '.repeat(mark.length));
  return find(spaced, { defaultProtocol: 'https' })
    .filter(({ href }) => isSafeLink(href))
    .map(({ start, end, href, value }) => ({ start, end, href, value }));
}
