import { splitAtHandles } from '../../core/text';
import type { ContentBase } from './content';

/** The handles that a text names, in lower case. */
export const handlesIn = (text: string) =>
  splitAtHandles(text).flatMap((piece, index) => (index % 2 === 1 ? piece.toLowerCase() : []));

/** A mention counts only where the text shows it, so that nobody can be alerted through a mute unseen. */
export const mentionsUser = ({ text, mentions = [] }: ContentBase, userId: string) =>
  mentions.some((mention) => mention.userId === userId && handlesIn(text).includes(mention.handle));
