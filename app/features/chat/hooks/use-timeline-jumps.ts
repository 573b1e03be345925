import type { TimelineWindow } from '@eme/client/features/chat/timeline-window';
import { useEffect, useEffectEvent } from 'react';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession } from '@/core/session';
import { useOpenChat } from './use-open-chat';

const HIGHLIGHT_MS = 2000;

/** Opens the conversation, and moves it to the message that a quote or a search hit names. `toEnd` scrolls down in place. */
export function useTimelineJumps(timeline: TimelineWindow, toEnd: () => void) {
  const { lifetime } = useSession();
  const { state, jumps } = useOpenChat();
  const params = useRouteParams<'Conversation'>();
  const scrollToEnd = useEffectEvent(toEnd);

  useEffect(() => timeline.follow(), [timeline]);

  useEffect(() => {
    let clearHighlight: (() => void) | undefined;
    function jump(key?: string) {
      const { moves, hasNewer } = timeline.state.getState();
      // Even a message that is loaded is reached by a move: a list that was at its end would pull back there.
      if (moves === 0) lifetime.background(timeline.open(key));
      else if (key !== undefined || hasNewer) lifetime.background(timeline.jumpTo(key));
      else scrollToEnd();
      clearHighlight?.();
      state.setState({ highlightedKey: key });
      if (key) clearHighlight = lifetime.after(HIGHLIGHT_MS, () => state.setState({ highlightedKey: undefined }));
    }
    if (timeline.state.getState().moves === 0 || params.messageKey) jump(params.messageKey);
    return jumps.listen(jump);
  }, [lifetime, timeline, state, jumps, params]);
}
