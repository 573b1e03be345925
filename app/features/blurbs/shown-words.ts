import { splitAtHandles } from '@eme/protocol/core/text';
import type { BlurbContent } from '@eme/protocol/features/blurbs/content';
import { isolate } from '@/core/i18n/direction';

export type ShownWords = Pick<BlurbContent, 'text' | 'color'> & Partial<Pick<BlurbContent, 'mentions'>>;

/** The text's pieces: the odd ones are mentions, by name. */
export function piecesOf({ text, mentions = [] }: Omit<ShownWords, 'color'>): string[] {
  const pieces = [''];
  splitAtHandles(text).forEach((piece, index) => {
    const name = index % 2 === 1 ? mentions.find(({ handle }) => handle === piece.toLowerCase())?.name : undefined;
    if (name) pieces.push(`@${isolate(name)}`, '');
    else pieces[pieces.length - 1] += index % 2 === 1 ? `@${piece}` : piece;
  });
  return pieces;
}
