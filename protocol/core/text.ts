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

/** Room for the longest real emoji (15 code units) in every place, and none for piles of combining marks. */
const UNITS_PER_CHARACTER = 16;
const UNITS_IN_ONE_CHARACTER = 32;

const hasNoPile = (text: string) => [...splitGraphemes(text)].every(({ length }) => length <= UNITS_IN_ONE_CHARACTER);

/** One line of at most `maxCharacters`, tidied. It may be empty. */
export const optionalLineSchema = (maxCharacters: number) =>
  z
    .string()
    .overwrite(toOneLine)
    .max(maxCharacters * UNITS_PER_CHARACTER, { error: 'too_long', abort: true })
    .refine((text) => countCharacters(text) <= maxCharacters && hasNoPile(text), 'too_long');

export const lineSchema = (maxCharacters: number) =>
  optionalLineSchema(maxCharacters).refine((text) => !isBlank(text), 'required');

const PICTURE = /\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]|\p{Emoji_Modifier}|\u20E3/u;

export const isEmoji = (character: string) => PICTURE.test(character);

export const emojiSchema = z
  .string()
  .max(UNITS_PER_CHARACTER, { abort: true })
  .refine((text) => countCharacters(text) === 1 && isEmoji(text));

/** How many emoji the text is, or 0 if it holds anything else. */
export function countLoneEmoji(text: string): number {
  let count = 0;
  for (const character of splitGraphemes(text)) {
    if (isEmoji(character)) count += 1;
    else if (character !== ' ') return 0;
  }
  return count;
}

const HANDLE = String.raw`\B@([a-z0-9]+(?:[._-][a-z0-9]+)*)`;
const LINK = String.raw`[a-z]+://\S*|[a-z0-9-]+\.[a-z]{2,}(?::\d+)?[/?#]\S*`;
const HANDLE_OR_LINK = new RegExp(`${HANDLE}|${LINK}`, 'gi');

/** Splits a text at its `@handle`s: the odd pieces are the handles, without the sign. One inside a link is no handle. */
export function splitAtHandles(text: string): string[] {
  const pieces: string[] = [];
  let from = 0;
  for (const { 0: whole, 1: handle, index } of text.matchAll(HANDLE_OR_LINK)) {
    if (!handle) continue;
    pieces.push(text.slice(from, index), handle);
    from = index + whole.length;
  }
  return [...pieces, text.slice(from)];
}
