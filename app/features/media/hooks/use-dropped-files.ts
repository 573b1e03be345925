import type { PickedFile } from '../prepare-attachment';

/** Phones have no paste or drop of files into a text field. */
export const useDroppedFiles: (onFiles: (files: PickedFile[]) => void) => void = () => undefined;
