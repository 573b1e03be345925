import { create } from 'zustand';

export type BlurbSheet =
  /** `authorIds` is the order to page through, fixed as the sheet opens. */
  | { type: 'read'; authorId: string; authorIds: string[] }
  | { type: 'write'; isEdit: boolean; step?: 'audience' }
  | { type: 'own' }
  | { type: 'mood' };

/** One sheet at a time, above whichever screen opened it. */
export const useBlurbSheet = create<BlurbSheet | null>(() => null);

export const openSheet = (sheet: BlurbSheet) => useBlurbSheet.setState(sheet, true);
export const closeSheet = () => useBlurbSheet.setState(null, true);
export const readBlurbOf = (authorId: string, authorIds = [authorId]) =>
  openSheet({ type: 'read', authorId, authorIds });
