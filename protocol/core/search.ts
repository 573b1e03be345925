import asciiFolder from 'fold-to-ascii';
import { caseFold } from 'unicode-case-folding';
import { split } from 'unicode-default-word-boundary';
import { toOneLine } from './text';

// The server stores names in the form that this file gives them, and a device indexes messages in it.
// A change to that form needs a migration there, and a new version of the index here.

const ASCII = /^[ -~\n]*$/;
/** Marks that people leave out when they type: accents, vowel points and tones, but not the vowels of Indic scripts. */
const ACCENTS =
  /(?=\p{M})\p{Diacritic}|[\u0300-\u036f]|[\u0653-\u0655]|\u0670|\u0640|\p{Default_Ignorable_Code_Point}/gu;

/** The form in which texts are compared when searching: no case, no accents, and "ø" as "o". */
export function foldForSearch(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  const bare = text.normalize('NFKD').replace(ACCENTS, '');
  // Composing again keeps a Korean syllable from matching a part of another.
  return asciiFolder.foldMaintaining(caseFold(bare)).toLowerCase().normalize('NFC');
}

/** What a text must contain, each anywhere, to match the query. */
export const searchWordsOf = (query: string) => foldForSearch(toOneLine(query)).split(' ').filter(Boolean);

export function hasAllWords(text: string, words: string[]) {
  const folded = foldForSearch(text);
  return words.every((word) => folded.includes(word));
}

/** The folded words. Unicode's word breaks keep "O'Brien" whole, so punctuation is taken for a break too. */
export const foldedWordsOf = (text: string) => split(foldForSearch(toOneLine(text)).replace(/\p{P}/gu, ' '));

/** The name from each of its words on. A query finds the name if one of these starts with `nameQueryOf(query)`. */
export const nameTermsOf = (name: string) => foldedWordsOf(name).map((_, index, words) => words.slice(index).join(' '));

export const nameQueryOf = (query: string) => foldedWordsOf(query).join(' ');

/** Whether a person is found by the start of their handle, or of any part of their name. An empty query finds everyone. */
export function matchesPerson({ handle, displayName }: { handle: string; displayName: string }, query: string) {
  const start = nameQueryOf(query);
  return (
    handle.startsWith(foldForSearch(toOneLine(query)).replace(/^@/, '')) ||
    (start !== '' && nameTermsOf(displayName).some((term) => term.startsWith(start)))
  );
}
