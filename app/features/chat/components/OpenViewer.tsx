import { useStore } from 'zustand';
import { MediaViewer } from '@/features/media/components/MediaViewer';
import { useOpenChat } from '../hooks/use-open-chat';
import { useTimelineItem } from '../hooks/use-timeline-item';

/** It closes if its message is deleted meanwhile. */
export function OpenViewer() {
  const { state } = useOpenChat();
  const viewing = useStore(state, (open) => open.viewing);
  const item = useTimelineItem(viewing?.messageKey);
  if (!viewing || (viewing.messageKey && item !== undefined && item?.type !== 'message')) return null;
  return <MediaViewer content={viewing.content} onClose={() => state.setState({ viewing: undefined })} />;
}
