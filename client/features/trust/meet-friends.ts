import type { Core } from '../../core/core';
import type { Relations } from '../people';

/**
 * Notes who each friend is as soon as they are one. Otherwise a friend who starts over before the first message
 * would be taken on trust, with no warning.
 */
export function meetFriends(core: Pick<Core, 'sync' | 'clock' | 'deviceLists' | 'identities'>, relations: Relations) {
  const { sync, clock, deviceLists, identities } = core;
  const unmetIds = () =>
    [...relations.friendIds.getState()].filter((id) => !deviceLists.table.get(id) && !identities.trustIn(id).accepted);
  const feature = sync.addFeature('meeting-friends', () => deviceLists.ensure(unmetIds()));
  relations.friendIds.subscribe(() => {
    if (unmetIds().length === 0) return;
    feature.expectFetch(clock.now());
    void feature.retry();
  });
}
