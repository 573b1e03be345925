import type { LocalFile } from '@eme/protocol/features/media/file';
import { create } from 'zustand';

const SPEEDS = [1, 1.5, 2];

/** A message that is not sent yet has no key. */
export interface Note {
  file: LocalFile;
  messageKey?: string;
}

interface Playback {
  note?: Note;
  isPlaying: boolean;
  seconds: number;
  /** A new object for each request, so that asking for the same place twice is heard. */
  seek?: { seconds: number };
  speed: number;
}

/** One voice note plays at a time, and not in its bubble, which the list unmounts when it scrolls away. */
export const usePlayback = create<Playback>(() => ({ isPlaying: false, seconds: 0, speed: 1 }));

export const stopNote = () => usePlayback.setState({ note: undefined, isPlaying: false, seconds: 0, seek: undefined });
export const pauseNote = () => usePlayback.setState({ isPlaying: false });

function choose(note: Note) {
  if (usePlayback.getState().note?.file.key !== note.file.key) stopNote();
  usePlayback.setState({ note });
}

export function playNote(note: Note) {
  choose(note);
  usePlayback.setState({ isPlaying: true });
}

export function seekNote(note: Note, seconds: number) {
  choose(note);
  usePlayback.setState({ seconds, seek: { seconds } });
}

export const changeSpeed = () =>
  usePlayback.setState(({ speed }) => ({ speed: SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length] }));
