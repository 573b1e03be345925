import type { Core } from '../../core/core';
import type { Arrival, Arrivals } from './arrivals';

/**
 * Version 0.1.0 held back what came from a verified contact's unknown device. Those messages are shown now, marked
 * like any other from a device that is not on its owner's list.
 */
export function releaseHeldArrivals({ store, lifetime }: Pick<Core, 'store' | 'lifetime'>, arrivals: Arrivals) {
  const held = store.table<{ arrival: Arrival }>('held-arrivals', 4);
  const release = () =>
    store.transact(async (tx) => {
      const all = held.all(tx).map(({ arrival }) => arrival);
      for (const id of held.entries(tx).keys()) held.remove(tx, id);
      for (const arrival of all.sort((a, b) => a.seq - b.seq)) {
        // Such a device may take back its own messages, and do nothing else.
        const isOwnDeletion = arrival.class === 'deletion' && all.some(({ id }) => id === arrival.target);
        if (arrival.class === 'message' || isOwnDeletion)
          await arrivals.apply(tx, { ...arrival, fromUnlistedDevice: true });
      }
    });
  held.rows.subscribe((rows) => rows.size > 0 && lifetime.background(release()));
}
