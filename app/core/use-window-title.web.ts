import { useEffect } from 'react';
import { useCommonTexts } from './i18n/common-texts';

/** Puts a count before the app's name in the tab. It names no chat, because the browser's history keeps titles. */
export function useWindowTitle(unread: number) {
  const name = useCommonTexts()('appName');
  useEffect(() => {
    document.title = unread > 0 ? `(${unread}) ${name}` : name;
    return () => void (document.title = name);
  }, [unread, name]);
}
