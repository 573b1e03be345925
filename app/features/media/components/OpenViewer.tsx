import { useEffect } from 'react';
import { create } from 'zustand';
import { useOpenChat } from '@/features/chat';
import type { Viewing } from '../hooks/use-paging';
import { MediaViewer } from './MediaViewer';

const useOpened = create<Viewing | null>(() => null);

export const openViewer = (viewing: Viewing) => useOpened.setState(viewing, true);
const close = () => useOpened.setState(null, true);

/** The viewer that a bubble opens. It closes with its chat. */
export function OpenViewer() {
  const { chatId } = useOpenChat();
  const opened = useOpened();
  useEffect(() => close, []);
  return opened && <MediaViewer chatId={chatId} opened={opened} onClose={close} />;
}
