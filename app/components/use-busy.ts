import { useRef, useState } from 'react';

/** Runs one press at a time. If the handler returns a promise, the control is busy until it settles. */
export function useBusy(onPress: () => unknown) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function press() {
    if (running.current) return;
    const outcome = onPress();
    if (!(outcome instanceof Promise)) return;
    setBusy((running.current = true));
    void outcome.finally(() => setBusy((running.current = false)));
  }

  return { busy, press };
}
