import { create } from 'zustand';

export type BlurbSheet =
  /** `authorIds` is the order to page through, fixed as the sheet opens. Without `blurbId` it is the author's newest. */
  | { type: 'read'; authorId: string; authorIds: string[]; blurbId?: string }
  /** With `blurbId` it edits that blurb. */
  | { type: 'write'; blurbId?: string }
  | { type: 'own'; blurbId?: string }
  | { type: 'mood' }
  /** Without `listId` it makes a new list. */
  | { type: 'list'; listId?: string };

/** One sheet at a time, above whichever screen opened it. */
export const useBlurbSheet = create<BlurbSheet | null>(() => null);

export const openSheet = (sheet: BlurbSheet) => useBlurbSheet.setState(sheet, true);
export const closeSheet = () => useBlurbSheet.setState(null, true);
export const readBlurbOf = (authorId: string, blurbId?: string) =>
  openSheet({ type: 'read', authorId, authorIds: [authorId], blurbId });
