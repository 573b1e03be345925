import { usePreventRemove } from '@react-navigation/native';
import { useStore } from 'zustand';
import { MediaViewer } from '@/features/media/components/MediaViewer';
import { useOpenChat } from '../hooks/use-open-chat';
import { useTimelineItem } from '../hooks/use-timeline-item';

/** It closes if its message is deleted meanwhile. */
export function OpenViewer() {
  const { state } = useOpenChat();
  const viewing = useStore(state, (open) => open.viewing);
  const item = useTimelineItem(viewing?.messageKey);
  const isOpen = viewing !== undefined && !(viewing.messageKey && item !== undefined && item?.type !== 'message');
  const close = () => state.setState({ viewing: undefined });
  // A browser's Back closes the viewer, not the chat under it.
  usePreventRemove(isOpen, close);
  return isOpen && <MediaViewer content={viewing.content} onClose={close} />;
}
