import { pack } from '@eme/protocol/core/bytes';
import { chunk, unique } from '@eme/protocol/core/collections';
import { phraseIdsOf } from '@eme/protocol/core/device-list/list';
import { ciphertextIn } from '@eme/protocol/core/envelope/body';
import type { Envelope, packDelivery } from '@eme/protocol/core/envelope/format';
import { RECOVERY_COUNTER, TAG_BYTES, writeWrap, type Skip, type Wrap } from '@eme/protocol/core/envelope/wraps';
import { Refusal } from '@eme/protocol/core/errors';
import {
  classOfSlot,
  CLOCK_SLACK_MS,
  RECOVERABLE_SLOTS,
  SETTINGS_SLOT,
  type StateVersion,
  type writeStateEndpoint,
} from '@eme/protocol/core/sealed-state';
import type { z } from 'zod';
import type { Context } from '../context';
import { ROWS_PER_STATEMENT, transact, type Work } from '../database/database';
import { requireCapsules } from '../devices/capsules';
import { isCovered } from '../devices/day-keys';
import { currentDevices, deviceListOf, rosterOf } from '../devices/queries';
import { checkSender, wrapsByDevice } from '../envelopes';
import { lockLogs } from '../logs/append';
import type { DeviceCaller } from '../sessions';
import type { AddressedDevice, StateRules } from './rules';

type WriteRequest = z.infer<typeof writeStateEndpoint.input>;

const frameOf = (rules: StateRules, version: StateVersion, delivery: ReturnType<typeof packDelivery> | null = null) =>
  pack({ type: rules.event.type, data: { ...version, delivery } });

/** One above the value's own revision: enough to outrank it, and below whatever is written next. */
const goneFrameOf = (rules: StateRules, { ownerId, slot, revision }: StateVersion) =>
  frameOf(rules, { ownerId, slot, revision: revision + 1 });

function checkEnvelope(envelope: Envelope, { slot, replaces }: WriteRequest, rules: StateRules, now: number) {
  const { scope, revision = 0, expiresAt } = envelope.header;
  const fits = scope === slot && envelope.header.class === classOfSlot(slot) && revision > replaces;
  const isDeadlineAsRuled =
    rules.isDeadlineOptional ?? (expiresAt === undefined) === (rules.maxLifetimeMs === undefined);
  if (!fits || !isDeadlineAsRuled) {
    throw new Refusal('invalid', {
      detail: 'The header needs the slot, its class, a higher revision, and a deadline if the class has them',
    });
  }
  if (ciphertextIn(envelope.body).length > rules.maxBytes + TAG_BYTES) throw new Refusal('too_large');
  const latest = now + CLOCK_SLACK_MS;
  const isDeadlineWrong =
    expiresAt !== undefined && (expiresAt <= now || expiresAt > latest + (rules.maxLifetimeMs ?? 0));
  if (isDeadlineWrong || revision > Math.max(latest, replaces + 1)) throw new Refusal('clock_wrong');
}

/**
 * Wraps for retired devices are dropped. If an addressee has a device that was missed, or sealed to
 * under a key past its grace, the refusal carries that person's devices.
 */
async function addressedDevices({ db }: Work, envelope: Envelope, now: number): Promise<AddressedDevice[]> {
  const wraps = wrapsByDevice(envelope);
  const devices = new Map<string, AddressedDevice>();
  for (const ids of chunk([...wraps.keys()], ROWS_PER_STATEMENT)) {
    const owners = db.selectFrom('devices').select('userId').where('id', 'in', ids);
    const found = currentDevices(db)
      .select(['id', 'userId', 'counter', 'replacedKeys', 'status'])
      .where('userId', 'in', owners);
    for (const device of await found.execute()) devices.set(device.id, device);
  }
  const isRecoverable = RECOVERABLE_SLOTS.includes(envelope.header.scope);
  const missed = [...devices.values()].filter((device) => !isCovered(device, wraps.get(device.id), now, isRecoverable));
  if (missed.length === 0) return [...devices.values()];
  const roster = await rosterOf(db, unique(missed.map(({ userId }) => userId)));
  throw new Refusal('roster_changed', { context: { roster } });
}

/** The recovery phrases that this value must have wraps for. One that left a phrase out would end its backup. */
async function addressedPhrases({ db }: Work, { header, wraps }: Envelope) {
  if (!RECOVERABLE_SLOTS.includes(header.scope)) return [];
  const list = await deviceListOf(db, header.senderId);
  const phraseIds = phraseIdsOf(list);
  const addressed = phraseIds.filter((id) => wraps.some(({ deviceId }) => deviceId === id));
  // After a restore the sender can know of a removal that the server does not.
  const isAhead = header.heads?.some((head) => !list?.entries[head]);
  if (isAhead || addressed.length === phraseIds.length)
    return addressed.map((id) => ({ id, counter: RECOVERY_COUNTER }));
  throw new Refusal('roster_changed', { context: { roster: await rosterOf(db, [header.senderId]) } });
}

const stateAt = ({ db }: Work, ownerId: string, slot: string) =>
  db
    .selectFrom('states')
    .select(['revision', 'expiresAt'])
    .where('ownerId', '=', ownerId)
    .where('slot', '=', slot)
    .executeTakeFirst();

/** Compare-and-set. Devices that held the old value and are not given the new one are told that it is gone. */
export function writeState(context: Context, rules: StateRules, caller: DeviceCaller, request: WriteRequest) {
  const { slot, replaces, settingsRevision, envelope } = request;
  const ownerId = caller.userId;
  const now = context.now();
  if (envelope) {
    checkSender(envelope, caller);
    checkEnvelope(envelope, request, rules, now);
  }

  return transact(context.db, async (work) => {
    const { db } = work;
    await lockLogs(work, [ownerId]);
    const old = await stateAt(work, ownerId, slot);
    const live = old && (old.expiresAt ?? Infinity) > now ? old.revision : 0;
    const areSettingsStale =
      settingsRevision !== undefined && settingsRevision !== (await stateAt(work, ownerId, SETTINGS_SLOT))?.revision;
    if (live !== replaces || areSettingsStale) throw new Refusal('revision_conflict', { context: { revision: live } });

    const former = await db
      .deleteFrom('stateWraps')
      .where('ownerId', '=', ownerId)
      .where('slot', '=', slot)
      .returning(['deviceId', 'opens'])
      .execute();
    await db.deleteFrom('states').where('ownerId', '=', ownerId).where('slot', '=', slot).execute();
    const devices = envelope ? await addressedDevices(work, envelope, now) : [];
    const formerReaderIds = former.filter(({ opens }) => opens).map(({ deviceId }) => deviceId);
    await rules.onWrite(work, { caller, slot, header: envelope?.header, devices, formerReaderIds });
    await context.hooks.stateReplaced.run(work, ownerId, slot, envelope?.header);

    const gone = goneFrameOf(rules, { ownerId, slot, revision: old?.revision ?? 0 });
    // Each frame holds the whole body, so it is made only as it is sent.
    const frames = new Map(former.map(({ deviceId }) => [deviceId, () => gone]));
    if (envelope) {
      const { id, revision = 0, expiresAt } = envelope.header;
      const version = { ownerId, slot, revision };
      const { body } = envelope;
      const wraps = wrapsByDevice(envelope);
      const readers = [...devices, ...(await addressedPhrases(work, envelope))];
      await requireCapsules(db, envelope, readers);
      const rows = readers.map((device) => {
        const wrap = wraps.get(device.id) as Wrap | Skip;
        return { ownerId, slot, deviceId: device.id, wrap: writeWrap(wrap), opens: Number('box' in wrap) };
      });
      await db
        .insertInto('states')
        .values({ ...version, class: classOfSlot(slot), id, expiresAt, bytes: body.length, body })
        .execute();
      for (const some of chunk(rows, ROWS_PER_STATEMENT)) await db.insertInto('stateWraps').values(some).execute();
      for (const { deviceId, wrap } of rows) frames.set(deviceId, () => frameOf(rules, version, { body, wrap }));
    }
    frames.delete(caller.deviceId);
    work.afterCommit(() => frames.forEach((frame, deviceId) => context.fanOut.toDevice(deviceId, frame())));
    return {};
  });
}

/** Takes a value away from one person's devices, or with no `fromUserId` erases it, and tells those devices. */
export async function withdrawState(
  context: Context,
  work: Work,
  rules: StateRules,
  { ownerId, slot, fromUserId }: { ownerId: string; slot: string; fromUserId?: string },
) {
  const { db } = work;
  const state = await stateAt(work, ownerId, slot);
  if (!state) return;
  const all = db.deleteFrom('stateWraps').where('ownerId', '=', ownerId).where('slot', '=', slot).returning('deviceId');
  const theirs = (userId: string) =>
    all.where('deviceId', 'in', db.selectFrom('devices').select('id').where('userId', '=', userId));
  const withdrawn = await (fromUserId ? theirs(fromUserId) : all).execute();
  if (!fromUserId) {
    await db.deleteFrom('states').where('ownerId', '=', ownerId).where('slot', '=', slot).execute();
    await context.hooks.stateReplaced.run(work, ownerId, slot);
  }
  const frame = goneFrameOf(rules, { ownerId, slot, revision: state.revision });
  work.afterCommit(() => withdrawn.forEach(({ deviceId }) => context.fanOut.toDevice(deviceId, frame)));
}
