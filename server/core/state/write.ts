import { chunk, unique } from '@eme/protocol/core/collections';
import type { Envelope } from '@eme/protocol/core/envelope/format';
import { Refusal } from '@eme/protocol/core/errors';
import { classOfSlot, nextRevision, type StateVersion } from '@eme/protocol/core/sealed-state';
import type { Context } from '../context';
import { ROWS_PER_STATEMENT, transact, type Work } from '../database/database';
import { acceptsCounter } from '../devices/day-keys';
import { currentDevices, rosterOf } from '../devices/queries';
import { bodyJsonOf, checkSender, deliveryJsonOf, wrapsByDevice } from '../envelopes';
import { lockLogs } from '../logs/append';
import type { DeviceCaller } from '../sessions';
import type { AddressedDevice, StateRules } from './rules';

interface WriteRequest {
  slot: string;
  replaces: number;
  envelope: Envelope | null;
}

export const stateFrameOf = (type: string, version: StateVersion, deliveryJson = 'null') =>
  `{"type":"${type}","data":${JSON.stringify(version).slice(0, -1)},"delivery":${deliveryJson}}}`;

function checkEnvelope(envelope: Envelope, caller: DeviceCaller, { slot, replaces }: WriteRequest, rules: StateRules) {
  checkSender(envelope, caller);
  const { header } = envelope;
  if (header.scope !== slot || header.class !== classOfSlot(slot) || (header.revision ?? 0) <= replaces) {
    throw new Refusal('invalid', { detail: 'The header must name the slot, its class and a higher revision' });
  }
  // The slack is the authentication tag and base64's rounding.
  if (Buffer.byteLength(envelope.ciphertext, 'base64') > rules.maxBytes + 16) throw new Refusal('too_large');
}

/** Wraps for devices that have been retired are dropped. A stale day key is refused with the new one. */
async function addressedDevices(context: Context, { db }: Work, envelope: Envelope): Promise<AddressedDevice[]> {
  const wraps = wrapsByDevice(envelope);
  const devices: AddressedDevice[] = [];
  for (const ids of chunk([...wraps.keys()], ROWS_PER_STATEMENT)) {
    const found = currentDevices(db).select(['id', 'userId', 'counter', 'replacedKeys']).where('id', 'in', ids);
    devices.push(...(await found.execute()));
  }
  const stale = devices.filter((device) => {
    const wrap = wraps.get(device.id);
    return wrap && 'counter' in wrap && !acceptsCounter(device, wrap.counter, context.now());
  });
  if (stale.length === 0) return devices;
  const roster = await rosterOf(db, unique(stale.map(({ userId }) => userId)));
  throw new Refusal('roster_changed', { context: { roster } });
}

/** Compare-and-set. Devices that held the old value and are not given the new one are told that it is gone. */
export function writeState(context: Context, rules: StateRules, caller: DeviceCaller, request: WriteRequest) {
  const { slot, replaces, envelope } = request;
  const ownerId = caller.userId;
  if (envelope) checkEnvelope(envelope, caller, request, rules);

  return transact(context.db, async (work) => {
    const { db } = work;
    await lockLogs(work, [ownerId]);
    const current = await db
      .deleteFrom('stateWraps')
      .where('ownerId', '=', ownerId)
      .where('slot', '=', slot)
      .returning('deviceId')
      .execute();
    const old = await db
      .deleteFrom('states')
      .where('ownerId', '=', ownerId)
      .where('slot', '=', slot)
      .returning(['revision', 'expiresAt'])
      .executeTakeFirst();
    const live = old && (old.expiresAt ?? Infinity) > context.now() ? old.revision : 0;
    if (live !== replaces) throw new Refusal('revision_conflict', { context: { revision: live } });

    const version = { ownerId, slot, revision: envelope?.header.revision ?? nextRevision(replaces, context.now()) };
    const gone = stateFrameOf(rules.event.type, version);
    const frames = new Map(current.map(({ deviceId }) => [deviceId, gone]));
    if (envelope) {
      const { header } = envelope;
      const devices = await addressedDevices(context, work, envelope);
      await rules.check(work, { caller, header, devices });
      const body = bodyJsonOf(envelope);
      const wraps = wrapsByDevice(envelope);
      const rows = devices.map(({ id }) => ({ ownerId, slot, deviceId: id, wrap: JSON.stringify(wraps.get(id)) }));
      await db
        .insertInto('states')
        .values({ ...version, class: header.class, expiresAt: header.expiresAt, body })
        .execute();
      for (const some of chunk(rows, ROWS_PER_STATEMENT)) await db.insertInto('stateWraps').values(some).execute();
      for (const { deviceId, wrap } of rows) {
        frames.set(deviceId, stateFrameOf(rules.event.type, version, deliveryJsonOf(body, wrap)));
      }
    }
    frames.delete(caller.deviceId);
    work.afterCommit(() => frames.forEach((frame, deviceId) => context.fanOut.toDevice(deviceId, frame)));
    return { revision: version.revision };
  });
}

export async function sweepExpiredStates({ db, now }: Context) {
  await db.deleteFrom('states').where('expiresAt', '<=', now()).execute();
}
