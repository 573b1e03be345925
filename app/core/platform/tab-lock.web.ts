import type { Host } from './host-types';

const LOCK = 'eme-store';
/** Held by the service worker for as long as it uses the store. */
export const WORKER_LOCK = 'eme-worker';
/** A tab that is frozen cannot answer, and cannot write either, so its lock is then taken. */
const HANDOVER_WAIT_MS = 2000;

const handover = new BroadcastChannel(LOCK);
let letGo: (() => void) | undefined;
handover.onmessage = () => letGo?.();

/** Gives the store up, by way of `onLost`. */
export const releaseStore = () => letGo?.();

function hold(options: LockOptions, onLost: () => Promise<void>) {
  return new Promise<boolean>((resolve) => {
    let granted = false;
    navigator.locks
      .request(LOCK, options, async (lock) => {
        resolve((granted = lock !== null));
        if (!granted) return;
        await new Promise<void>((asked) => (letGo = asked));
        await onLost();
      })
      .catch(() => (granted ? onLost() : resolve(false)));
  });
}

async function isWithWorker() {
  const { held = [] } = await navigator.locks.query();
  const holderOf = (lock: string) => held.find(({ name }) => name === lock)?.clientId;
  return holderOf(LOCK) === holderOf(WORKER_LOCK);
}

export const claimStore: Host['claimStore'] = async ({ takeOver, onLost }) => {
  if (await hold({ ifAvailable: true }, onLost)) return true;
  if (!takeOver && !(await isWithWorker())) return false;
  handover.postMessage('hand over');
  return (await hold({ signal: AbortSignal.timeout(HANDOVER_WAIT_MS) }, onLost)) || hold({ steal: true }, onLost);
};
