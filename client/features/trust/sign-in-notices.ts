import { SECOND } from '@eme/protocol/core/time';
import type { Core } from '../../core/core';
import type { Concern, OwnDevices } from './own-devices';

declare module '../../core/notices' {
  interface NoticeSubjects {
    'account-safety': { concern: Concern };
  }
}

const THREAD = 'account-safety';
/** A known device that signs in again has no device for a moment, and that is no news. */
const SETTLE_MS = 3 * SECOND;

/** Notifies of a new sign-in, or of a change that waits, for as long as the user has not dealt with it. */
export function raiseSignInNotices(
  core: Pick<Core, 'store' | 'notices' | 'settings' | 'lifetime'>,
  devices: OwnDevices,
) {
  const { store, notices, settings, lifetime } = core;
  const announced = store.value<Concern | null>('announced-concern', null);
  const update = () =>
    store.transact((tx) => {
      const concern = (settings.access === 'approved' && devices.concern) || null;
      if (concern === announced.get(tx)) return;
      announced.set(tx, concern);
      if (concern) notices.show(tx, { thread: THREAD, kind: 'other', type: 'account-safety', concern });
      else notices.clear(tx, THREAD);
    });
  for (const { rows } of [devices.overview, devices.seenIds])
    rows.subscribe(() => lifetime.after(SETTLE_MS, () => lifetime.background(update())));
}
