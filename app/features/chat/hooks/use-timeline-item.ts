import type { TimelineItem } from '@eme/client/features/chat/model';
import { useEffect, useState } from 'react';
import { useSession } from '@/core/session';
import { useOpenChat } from './use-open-chat';

/** An item from anywhere in the open chat, kept up to date. Null when it is not on this device; undefined while it is read. */
export function useTimelineItem(key: string | undefined): TimelineItem | null | undefined {
  const { lifetime, chat } = useSession();
  const { chatId } = useOpenChat();
  const [found, setFound] = useState<{ key: string; item: TimelineItem | null }>();

  useEffect(() => {
    if (key === undefined) return;
    const { timelines } = chat.chats;
    let position: number | undefined;
    lifetime.background(
      chat.findItem(chatId, key).then((place) => {
        position = place?.position;
        setFound({ key, item: place?.item ?? null });
      }),
    );
    return timelines.changed.listen((changedId, changes) => {
      if (changedId !== chatId) return;
      // It may have moved, and another may then be at its old position.
      const [at, item = null] = [...changes].find(([, each]) => each?.key === key) ?? [];
      if (at === undefined && (position === undefined || !changes.has(position))) return;
      position = at;
      setFound({ key, item });
    });
  }, [lifetime, chat, chatId, key]);

  return found?.key === key ? found?.item : undefined;
}
