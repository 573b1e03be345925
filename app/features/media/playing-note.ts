import { create } from 'zustand';

/** The key of the voice note that may play. Any other pauses. */
export const usePlayingNote = create<string | undefined>(() => undefined);

export const letNotePlay = (key: string | undefined) => usePlayingNote.setState(key, true);
