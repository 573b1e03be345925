import type { LocalPicture } from '@eme/client/features/blurbs/index';
import { splitAtHandles } from '@eme/protocol/core/text';
import type { BlurbContent, BlurbWriting } from '@eme/protocol/features/blurbs/content';
import { isolate } from '@/core/i18n/direction';
import { useBlurbTexts } from './texts';

/** What a bubble draws, of a blurb or of one that is waiting to be shared. */
export type ShownBlurb = BlurbWriting & Partial<Pick<BlurbContent, 'mentions' | 'tally'>> & { picture?: LocalPicture };

/** The text's pieces: the odd ones are mentions, by name. */
export function piecesOf({ text, mentions = [] }: Pick<ShownBlurb, 'text' | 'mentions'>): string[] {
  const pieces = [''];
  splitAtHandles(text).forEach((piece, index) => {
    const name = index % 2 === 1 ? mentions.find(({ handle }) => handle === piece.toLowerCase())?.name : undefined;
    if (name) pieces.push(`@${isolate(name)}`, '');
    else pieces[pieces.length - 1] += index % 2 === 1 ? `@${piece}` : piece;
  });
  return pieces;
}

/** A blurb as one line. A picture with no words is named for what it is. */
export const lineOf = (blurb: Pick<ShownBlurb, 'text' | 'mentions' | 'picture'>) =>
  piecesOf(blurb).join('') || (blurb.picture ? useBlurbTexts.now(blurb.picture.kind) : '');

/** The first name, past any title or initial: "Dr. Dina Moe" is Dina. */
export function shortNameOf(name: string) {
  const words = name.split(' ');
  return words.find((word) => !/\.$|^(dr|mr|mrs|ms|mx|prof)$/i.test(word)) ?? name;
}
