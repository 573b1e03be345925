import { coalesce } from '@eme/client/core/concurrency';
import type { ChatMessage } from '@eme/client/features/chat/model';
import type { SharedList } from '@eme/client/features/media/shared-items';
import type { Problem } from '@eme/protocol/core/errors';
import { useEffect, useState } from 'react';
import { useSession } from '@/core/session';

const PAGE = 45;

/** The newest messages of one of a chat's lists. `messages` is missing until they have been read. */
export function useSharedList(chatId: string, list: SharedList) {
  const { shared } = useSession().media;
  const [limit, setLimit] = useState(PAGE);
  const [read, setRead] = useState<{ messages?: ChatMessage[]; problem?: Problem }>({});

  useEffect(() => {
    let isCurrent = true;
    const load = coalesce(async () => {
      const result = await shared.read(chatId, list, { towards: 'older', limit });
      if (isCurrent) setRead(result.ok ? { messages: result.value } : { problem: result.problem });
    });
    void load();
    const stop = shared.changed.listen((changedId) => void (changedId === chatId && load()));
    return () => {
      isCurrent = false;
      stop();
    };
  }, [shared, chatId, list, limit]);

  // Doubling keeps the cost of reading the list again in step with its length.
  const loadMore = () => void (read.messages?.length === limit && setLimit(2 * limit));
  return { ...read, loadMore };
}
