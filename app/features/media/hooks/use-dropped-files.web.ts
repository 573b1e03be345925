import { useEffect, useEffectEvent } from 'react';
import { useIsWatched } from '@/core/navigation/use-is-watched';
import type { PickedFile } from '../prepare-attachment';

/** Files that are pasted, or dropped anywhere on the screen. */
export function useDroppedFiles(onFiles: (files: PickedFile[]) => void) {
  const isWatched = useIsWatched();
  const take = useEffectEvent((event: Event, transfer: DataTransfer | null) => {
    // A word processor puts a picture of copied text beside the text.
    if (!transfer?.files.length || transfer.types.includes('text/rtf')) return;
    event.preventDefault();
    onFiles([...transfer.files].map((file) => ({ uri: URL.createObjectURL(file), mime: file.type, name: file.name })));
  });
  useEffect(() => {
    if (!isWatched) return;
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('paste', (event) => take(event, event.clipboardData), { signal });
    document.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
    document.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    return () => listening.abort();
  }, [isWatched]);
}
