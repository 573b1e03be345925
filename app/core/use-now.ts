import { SECOND } from '@eme/protocol/core/time';
import { useEffect, useState } from 'react';
import { useSession } from './session';

/** The server's time; by default often enough for ages shown in minutes. */
export function useNow(everyMs = 20 * SECOND) {
  const { clock } = useSession().core;
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);
  return now;
}
