import { useEffect, useEffectEvent } from 'react';
import { isModalOpen } from '@/components/modal-host';
import { useIsCovered } from './cover';

function nameOf({ key = '', ctrlKey, metaKey, altKey, shiftKey }: Partial<KeyboardEvent>) {
  const modifiers = [(ctrlKey || metaKey) && 'Mod', altKey && 'Alt', shiftKey && 'Shift'];
  return [...modifiers, key.length === 1 ? key.toUpperCase() : key].filter(Boolean).join('+');
}

/** Runs on a key such as `Mod+K` or `Alt+ArrowUp`, wherever the focus is, unless a modal or a call has the screen. */
export function useShortcut(shortcut: string, run: () => void) {
  const isCovered = useIsCovered();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (nameOf(event) !== shortcut || event.isComposing || isCovered || isModalOpen()) return;
    // A field has first claim on a plain key: Escape ends a reply before it closes the chat.
    if (!shortcut.includes('+')) return void setTimeout(() => event.defaultPrevented || run());
    event.preventDefault();
    run();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event);
    // On the way down, since react-native-web's inputs stop keys from bubbling.
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}
