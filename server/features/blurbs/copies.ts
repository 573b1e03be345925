import { writeWrap } from '@eme/protocol/core/envelope/wraps';
import { Refusal } from '@eme/protocol/core/errors';
import {
  BLURB_CLASS,
  COPIES_CLASS,
  copiesUpdatedEvent,
  MAX_COPIES_BYTES,
  MOOD_SLOT,
  RESPONSE_CLASS,
  SEEN_CLASS,
} from '@eme/protocol/features/blurbs/api';
import { BLURB_LIFETIME_MS } from '@eme/protocol/features/blurbs/content';
import type { Work } from '../../core/database/database';
import { requireOwnDevices, type StateRules } from '../../core/state/rules';

/** Lists a device as skipped for whatever another one was given, so that it hears when any of that changes or ends. */
function addressAlike({ db }: Work, deviceId: string, likeDeviceId: string) {
  const given = db
    .selectFrom('stateWraps')
    .innerJoin('states', (join) =>
      join.onRef('states.ownerId', '=', 'stateWraps.ownerId').onRef('states.slot', '=', 'stateWraps.slot'),
    )
    .select((row) => [
      'states.ownerId',
      'states.slot',
      row.val(deviceId).as('deviceId'),
      row.lit(0).as('opens'),
      row.val(writeWrap({ reason: 'unapproved' })).as('wrap'),
    ])
    .where('deviceId', '=', likeDeviceId)
    .where('class', 'in', [BLURB_CLASS, MOOD_SLOT, RESPONSE_CLASS, SEEN_CLASS]);
  return db
    .insertInto('stateWraps')
    .columns(['ownerId', 'slot', 'deviceId', 'opens', 'wrap'])
    .expression(given)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** What one device passes on to its account's newer devices. Each device has one slot for it. */
export const copiesRules: StateRules = {
  event: copiesUpdatedEvent,
  maxBytes: MAX_COPIES_BYTES,
  maxLifetimeMs: BLURB_LIFETIME_MS,
  async onWrite(work, write) {
    const { caller, slot, devices } = write;
    if (slot !== `${COPIES_CLASS}:${caller.deviceId}`) throw new Refusal('not_found');
    requireOwnDevices(write);
    for (const { id, status } of devices)
      if (id !== caller.deviceId && status !== 'waiting') await addressAlike(work, id, caller.deviceId);
  },
};
