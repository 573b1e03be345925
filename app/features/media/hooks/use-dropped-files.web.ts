import { useEffect, useEffectEvent } from 'react';
import { useIsWatched } from '@/core/navigation/use-is-watched';
import type { PickedFile } from '../prepare-attachment';

/**
 * Spreadsheets and word processors put a picture of copied text beside the text. A copied picture or file comes with
 * text too, but only with its address or its name, and with no words in its markup.
 */
function isCopiedText(transfer: DataTransfer) {
  const [text, markup] = [transfer.getData('text/plain').trim(), transfer.getData('text/html')];
  if (text === '') return false;
  if (markup) return new DOMParser().parseFromString(markup, 'text/html').body.textContent.trim() !== '';
  return ![...transfer.files].every(({ name }) => text.includes(name));
}

/** Files that are pasted, or dropped anywhere on the screen. */
export function useDroppedFiles(onFiles: (files: PickedFile[]) => void) {
  const isWatched = useIsWatched();
  const take = useEffectEvent((event: Event, transfer: DataTransfer | null) => {
    if (!transfer?.files.length || (event.type === 'paste' && isCopiedText(transfer))) return;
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
