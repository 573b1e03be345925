import { foundAmong } from '@eme/client/features/mail/mailbox';
import type { Problem } from '@eme/protocol/core/errors';
import type { MailSearch } from '@eme/protocol/features/mail/api';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/core/session';

/** What the device holds matches at once and offline. The server's pages are added, starting after `delayMs`. */
export function useFoundMail({ query, threadId }: Omit<MailSearch, 'cursor'>, delayMs = 0) {
  const { mailbox } = useSession().mail;
  const rows = useStore(mailbox.mails.rows);
  const search = useMemo(() => ({ query, threadId }), [query, threadId]);
  const [answer, setAnswer] = useState<{ search: object; cursor?: string | null; problem?: Problem }>();
  const { cursor, problem } = answer?.search === search ? answer : {};
  const latest = useRef(0);

  const load = useCallback(
    async (after?: string) => {
      const turn = ++latest.current;
      const result = await mailbox.search({ ...search, cursor: after });
      if (turn === latest.current)
        setAnswer(result.ok ? { search, cursor: result.value } : { search, cursor: after, problem: result.problem });
    },
    [mailbox, search],
  );
  useEffect(() => {
    const timer = setTimeout(() => void load(), delayMs);
    return () => clearTimeout(timer);
  }, [load, delayMs]);

  return {
    mails: useMemo(() => foundAmong(rows.values(), { ...search, cursor: cursor ?? undefined }), [rows, search, cursor]),
    isWaiting: cursor === undefined && !problem,
    hasMore: typeof cursor === 'string',
    problem,
    loadMore: async () => (cursor === null ? undefined : load(cursor)),
  };
}
