import type { PendingMedia } from '@eme/client/features/media/media';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useTimelineItem } from '@/features/chat';
import { MediaViewer } from './MediaViewer';

/** What fills the screen. A message that is not sent yet has no key. */
interface Viewing {
  content: PendingMedia;
  messageKey?: string;
}

const useViewing = create<Viewing | null>(() => null);

export const openViewer = (viewing: Viewing) => useViewing.setState(viewing, true);
const close = () => useViewing.setState(null, true);

/** It closes with its chat, and if its message is deleted meanwhile. */
export function OpenViewer() {
  const viewing = useViewing();
  const item = useTimelineItem(viewing?.messageKey);
  const isOpen = viewing !== null && !(viewing.messageKey && item !== undefined && item?.type !== 'message');
  useEffect(() => close, []);
  // A browser's Back closes the viewer, not the chat under it.
  usePreventRemove(isOpen, close);
  return isOpen && <MediaViewer content={viewing.content} onClose={close} />;
}
