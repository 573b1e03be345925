import type { Result } from '@eme/client/core/result';
import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** Asks once typing pauses, and drops the answers to earlier queries. `search` must keep its identity. */
export function useTypedSearch<Found>(query: string, search: (query: string) => Promise<Result<Found>>) {
  const [answer, setAnswer] = useState<{ query: string; result: Result<Found> }>();
  const result = answer?.query === query ? answer.result : undefined;
  const isSearching = query !== '' && !result;

  useEffect(() => {
    if (!isSearching) return;
    let isCurrent = true;
    const ask = () => search(query).then((found) => isCurrent && setAnswer({ query, result: found }));
    const timer = setTimeout(() => void ask(), TYPING_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [search, query, isSearching]);

  return {
    found: result?.ok ? result.value : undefined,
    isSearching,
    problem: result?.ok === false ? result.problem : undefined,
    retry: () => setAnswer(undefined),
  };
}
