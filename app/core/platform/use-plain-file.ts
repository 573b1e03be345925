import type { Fill } from '@eme/client/core/files';
import { attempt, type Result } from '@eme/client/core/result';
import { useEffect, useEffectEvent, useState } from 'react';
import { files } from './files';
import type { FileFacts, PlainFile } from './files-types';

/** Long enough for a message that moves from the outbox to the timeline to keep its picture. */
const LINGER_MS = 1000;

interface Shared {
  users: number;
  loading: Promise<Result<PlainFile>>;
  file?: PlainFile;
}

const inUse = new Map<string, Shared>();

function borrow(id: string, facts: FileFacts, fill: Fill) {
  const shared = inUse.get(id) ?? { users: 0, loading: attempt(() => files.createPlain(facts, fill)) };
  const forget = () => inUse.get(id) === shared && inUse.delete(id);
  inUse.set(id, shared);
  shared.users += 1;
  const loading = shared.loading.then((result) => {
    if (result.ok) shared.file = result.value;
    else forget();
    return result;
  });
  const giveBack = () =>
    setTimeout(() => {
      if (--shared.users > 0) return;
      forget();
      void loading.then(() => shared.file?.dispose());
    }, LINGER_MS);
  return { loading, giveBack };
}

/** A decrypted copy that lasts for as long as some screen shows it. With no id, there is none yet. */
export function usePlainFile(id: string | undefined, facts: FileFacts, fill: Fill) {
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState<{ of: string; result: Result<PlainFile> }>();
  const load = useEffectEvent(() => (id === undefined ? undefined : borrow(id, facts, fill)));
  const wanted = `${id}/${tries}`;
  useEffect(() => {
    let isCurrent = true;
    const borrowed = load();
    void borrowed?.loading.then((result) => isCurrent && setOutcome({ of: wanted, result }));
    return () => {
      isCurrent = false;
      borrowed?.giveBack();
    };
  }, [wanted]);
  const result = outcome?.of === wanted ? outcome.result : undefined;
  return {
    plain: result?.ok ? result.value : inUse.get(id ?? '')?.file,
    problem: result?.ok === false ? result.problem : undefined,
    retry: () => setTries(tries + 1),
  };
}
