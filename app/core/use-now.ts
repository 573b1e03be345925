import { SECOND } from '@eme/protocol/core/time';
import { useEffect, useState } from 'react';
import { useSession } from './session';

/** The server's time, often enough for ages shown in minutes. */
export function useNow() {
  const { clock } = useSession().core;
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 20 * SECOND);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
