import type { Host } from './host-types';

const LOCK = 'eme-store';
/** A tab that is frozen cannot answer, and cannot write either, so its lock is then taken. */
const HANDOVER_WAIT_MS = 2000;

const handover = new BroadcastChannel(LOCK);

function hold(options: LockOptions, onLost: () => Promise<void>) {
  return new Promise<boolean>((resolve) => {
    let granted = false;
    navigator.locks
      .request(LOCK, options, async (lock) => {
        resolve((granted = lock !== null));
        if (!granted) return;
        await new Promise((asked) => (handover.onmessage = asked));
        await onLost();
      })
      .catch(() => (granted ? onLost() : resolve(false)));
  });
}

export const claimStore: Host['claimStore'] = async ({ takeOver, onLost }) => {
  if (!takeOver) return hold({ ifAvailable: true }, onLost);
  handover.postMessage('hand over');
  return (await hold({ signal: AbortSignal.timeout(HANDOVER_WAIT_MS) }, onLost)) || hold({ steal: true }, onLost);
};
