import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Characters as people count them: a flag or a family emoji is one. */
export const countCharacters = (text: string) => countGraphemes(text);

export function firstCharacters(text: string, count: number): string {
  let taken = '';
  for (const character of splitGraphemes(text)) {
    if (count-- <= 0) break;
    taken += character;
  }
  return taken;
}

// Direction overrides and isolates would let one text reorder the text beside it.
const CONTROLS = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

export const isBlank = (text: string) => !VISIBLE.test(text);

export const toOneLine = (text: string) =>
  text
    .replace(/[\s\u0085]/g, ' ')
    .replace(CONTROLS, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');

/** The form in which texts are compared when searching: no case, no accents. */
export const foldForSearch = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Room for the longest real emoji (15 code units), and none for piles of combining marks. */
const UNITS_PER_CHARACTER = 16;

/** One visible line of at most `maxCharacters`, tidied. */
export const lineSchema = (maxCharacters: number) =>
  z
    .string()
    .overwrite(toOneLine)
    .max(maxCharacters * UNITS_PER_CHARACTER, { error: 'too_long', abort: true })
    .refine((text) => !isBlank(text), 'required')
    .refine((text) => countCharacters(text) <= maxCharacters, 'too_long');
