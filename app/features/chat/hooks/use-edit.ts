import type { Problem } from '@eme/protocol/core/errors';
import { isBlank } from '@eme/protocol/core/text';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/core/session';
import { useOpenChat } from './use-open-chat';
import { useTimelineItem } from './use-timeline-item';

/** The message that the composer is editing, if any. Its text is kept apart, so that the draft is still there afterwards. */
export function useEdit(onRefused: (problem: Problem) => void) {
  const { chat } = useSession();
  const { chatId, state } = useOpenChat();
  const key = useStore(state, (open) => open.editKey);
  const item = useTimelineItem(key);
  const [typed, setTyped] = useState<{ key?: string; text?: string }>({});
  if (typed.key !== key) setTyped({ key });

  useEffect(() => {
    if (item !== undefined && item?.type !== 'message') state.setState({ editKey: undefined });
  }, [item, state]);

  if (item?.type !== 'message') return undefined;
  const text = typed.text ?? chat.edits.contentOf(item).text;
  const cancel = () => state.setState({ editKey: undefined });
  return {
    key: item.key,
    text,
    type: (changed: string) => setTyped({ key, text: changed }),
    // A caption may be taken away, but a text message is deleted instead.
    canSave: item.content.kind !== 'text' || !isBlank(text),
    cancel,
    save: async () => {
      const result = await chat.edits.edit(chatId, item, { text, mentions: chat.mentionsIn(chatId, text) });
      if (result.ok) cancel();
      else onRefused(result.problem);
    },
  };
}
