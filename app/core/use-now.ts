import { SECOND } from '@eme/protocol/core/time';
import { useEffect, useState } from 'react';
import { useSession } from './session';

/** The server's time; by default often enough for ages shown in minutes. */
export function useNow(everyMs = 20 * SECOND) {
  const session = useSession();
  const [now, setNow] = useState(() => session.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(session.now()), everyMs);
    return () => clearInterval(timer);
  }, [session, everyMs]);
  return now;
}
