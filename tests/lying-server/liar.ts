import { randomBytes } from 'node:crypto';
import { scriptKem } from '@eme/client/core/keys/kems';
import { wholeKeyOf } from '@eme/client/core/keys/make-keys';
import { sealWithOwnCapsule } from '@eme/client/core/keys/own-capsule';
import { fromBase64 } from '@eme/protocol/core/bytes';
import { CAPSULE_BYTES } from '@eme/protocol/core/kem';
import { consentStatement, entryHashOf } from '@eme/protocol/core/device-list/entry';
import { devicesChangedEvent } from '@eme/protocol/core/devices';
import { ENVELOPE_VERSION } from '@eme/protocol/core/envelope/header';
import { randomId, timedId } from '@eme/protocol/core/ids';
import { classOfSlot } from '@eme/protocol/core/sealed-state';
import { callSignalEvent } from '@eme/protocol/features/calls/api';
import { SIGNAL_CLASS } from '@eme/protocol/features/calls/signal';
import { revisionStatement } from '@eme/protocol/features/chat/group-revision';
import { groupRevisedEvent } from '@eme/protocol/features/chat/groups';
import { CHAT_EVENTS } from '@eme/protocol/features/chat/messages';
import { REPAIR_CLASS, repairEvent } from '@eme/protocol/features/chat/repair';
import { transact } from '@eme/server/core/database/database';
import { keepKemKey } from '@eme/server/core/devices/capsules';
import { wrapsByDevice } from '@eme/server/core/envelopes';
import { appendEvent, insertEntries, lockLogs } from '@eme/server/core/logs/append';
import { deliver, sealedEntryOf } from '@eme/server/core/logs/append-envelope';
import { jsonResponse } from '../simulation/plain-fetch';
import type { Device } from '../support/device';
import { sealAs } from '../support/forgery';
import { withReplyChanged, writeWire } from '../support/wire';
import type { World } from '../support/world';
import { HeldKey } from './held-key';

const deliveryOf = ({ header, body, wraps: [wrap] }) => ({ header, body, wrap });

type Person = { devices: any[]; entries: any[] };

/** The real server, in the hands of someone who edits its database and changes what each device is told. */
export class Liar {
  readonly keys: HeldKey[] = [];
  /** By device, and then by user id: how that person's devices and list are shown to it. */
  private readonly views = new Map<Device, Map<string, (truth: Person) => Person>>();
  private readonly hellos = new Map<Device, object>();
  private readonly backdating = new Set<Device>();
  /** By device: the blurbs, moods and settings that it has been sent, oldest first. */
  private readonly states = new Map<Device, any[]>();
  /** By device: for how many more entries it is told that it was skipped. */
  private readonly skips = new Map<Device, number>();
  /** By device, and then by path: how the next reply is changed. */
  private readonly replies = new Map<Device, Map<string, (reply: any) => unknown>>();

  constructor(private readonly world: World) {}

  /** Stands between this device and the server from now on. */
  intercept(device: Device) {
    const views = new Map();
    const replies = new Map();
    this.views.set(device, views);
    this.replies.set(device, replies);
    this.states.set(device, []);
    const shown = (roster) =>
      Object.fromEntries(
        Object.entries(roster).map(([userId, truth]) => [userId, views.get(userId)?.(truth) ?? truth]),
      );
    const inProblem = (problem) =>
      problem?.context?.roster ? { ...problem, context: { roster: shown(problem.context.roster) } } : problem;
    device.faults.http = async (path, { body }, pass) => {
      // It has lost nothing, and a device that is shown a short list offers the rest each time.
      if (path.endsWith('/device-list') && JSON.parse(body as string).wereLost) return jsonResponse({});
      const response = await pass();
      const change = response.ok && replies.get(path);
      if (change && replies.delete(path)) return withReplyChanged(response, change);
      if (path === '/devices/lookup' && response.ok) return jsonResponse(shown(await response.json()));
      return response.status === 409 ? jsonResponse(inProblem(await response.json()), 409) : response;
    };
    device.faults.incoming = (frame: any) => {
      if (frame.data?.epoch) return [{ ...frame, data: { ...frame.data, ...this.hellos.get(device) } }];
      if (frame.data?.delivery && !frame.isPlanted) this.states.get(device).push(frame);
      if (frame.data?.wrap && frame.logId && frame.type !== repairEvent.type && this.skips.get(device) > 0) {
        this.skips.set(device, this.skips.get(device) - 1);
        return [{ ...frame, data: { ...frame.data, wrap: { deviceId: device.core.deviceId, reason: 'dormant' } } }];
      }
      if (frame.at && this.backdating.has(device)) return [{ ...frame, at: frame.at - 3_600_000 }];
      return [{ ...frame, problem: inProblem(frame.problem) }];
    };
  }

  /** With no view, it is shown the truth again. */
  show(device: Device, userId: string, view?: (truth: Person) => Person) {
    if (view) this.views.get(device).set(userId, view);
    else this.views.get(device).delete(userId);
    this.tell(device, devicesChangedEvent.type, { userId });
  }

  tell({ core }: Device, type: string, data: unknown) {
    this.world.server.context.fanOut.toDevice(core.deviceId, writeWire({ type, data, isPlanted: true }));
  }

  /** It then asks for a repair, which the liar can try to read or to answer. */
  skipNext(device: Device, count: number) {
    this.skips.set(device, count);
  }

  statesSentTo(device: Device) {
    return this.states.get(device);
  }

  swapKemKeys(device: Device, { dayKey }: HeldKey) {
    const kemKey = fromBase64(wholeKeyOf(dayKey).kemKey);
    this.replies.get(device).set('/devices/kem-keys', ({ keys }) => ({ keys: keys.map(() => kemKey) }));
  }

  /** The next capsules that it asks for are wrong ones, or are said to be gone. */
  spoilCapsules(device: Device, areGone: boolean) {
    const spoilt = () => (areGone ? null : randomBytes(CAPSULE_BYTES));
    this.replies.get(device).set('/capsules/lookup', ({ capsules }) => ({ capsules: capsules.map(spoilt) }));
  }

  /** Has the database say that this key is a listed device of its account, so that senders must mention it. */
  async list(key: HeldKey) {
    if (!this.keys.includes(key)) this.keys.push(key);
    const times = { createdAt: this.world.now(), lastSeen: this.world.now(), syncedUntil: 0 };
    const row = { ...key.dayKey.signed, ...times, id: key.id, userId: key.userId, name: 'Phone', replacedKeys: '[]' };
    const listed = { status: 'listed', retiredAt: null } as const;
    await this.world.db
      .insertInto('devices')
      .values({ ...row, ...listed })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(listed))
      .execute();
    await transact(this.world.db, (work) => keepKemKey(work, key.id, wholeKeyOf(key.dayKey).kemKey));
  }

  async hide(deviceId: string, isHidden: boolean) {
    await this.world.db
      .updateTable('devices')
      .set({ retiredAt: isHidden ? 1 : null })
      .where('id', '=', deviceId)
      .execute();
  }

  /** A new device of the account, with an entry that `by` signs after `list`. */
  add(list, by: HeldKey | undefined, userId: string, as?: string) {
    const added = HeldKey.make(userId);
    const consent = added.sign(consentStatement(userId, list.identity));
    const entry = (by ?? added).entry(list, { type: 'add', identityKey: added.identityKey }, { as, consent });
    return { key: Object.assign(added, { heads: [entryHashOf(entry)], removedId: by?.removedId }), entry };
  }

  startOver(userId: string) {
    const key = HeldKey.make(userId);
    const entry = key.entry(undefined, { type: 'start', nonce: randomId(randomBytes), invitedIds: [] });
    return { key: Object.assign(key, { identity: entryHashOf(entry), heads: [entryHashOf(entry)] }), entry };
  }

  /** The messages with these ids go, and the user's reactions, so that the device has something to send again. */
  async fakeRestore(device: Device, lostIds: string[] = []) {
    if (lostIds.length > 0) await this.world.db.deleteFrom('entries').where('messageId', 'in', lostIds).execute();
    await this.world.db
      .deleteFrom('entries')
      .where('senderId', '=', device.id)
      .where('type', '=', CHAT_EVENTS.reaction.type)
      .execute();
    this.hellos.set(device, { epoch: randomId(randomBytes), restoredTo: 1, lostSince: 1 });
    device.core.connection.drop();
  }

  backdate(device: Device) {
    if (!this.backdating.delete(device)) this.backdating.add(device);
  }

  /** Seals an entry to this device, and puts it in the log past every check of the real server. */
  async forgeEntry(
    from: HeldKey,
    to: Device,
    about: { class: string; scope: string; addressed?: string; target?: string },
    content,
  ) {
    const { world } = this;
    const envelope = await this.seal(from, to, about, content);
    const [logId, { type }] =
      about.class === REPAIR_CLASS ? [to.id, repairEvent] : [about.scope, CHAT_EVENTS[about.class]];
    await transact(world.db, async (work) => {
      const seq = (await lockLogs(work, [logId])).get(logId) + 1;
      const sealed = sealedEntryOf({ type, logId, at: world.now() }, envelope, [...wrapsByDevice(envelope)]);
      await insertEntries(work, [{ ...sealed.entry, seq }]);
      work.afterCommit(() => deliver(world.server.context, sealed, seq));
    });
  }

  async forgeState(from: HeldKey, to: Device, about: { ownerId: string; slot: string; expiresAt?: number }, content) {
    const { ownerId, slot, expiresAt } = about;
    const [name, revision] = [classOfSlot(slot), this.world.now()];
    const envelope = await this.seal(from, to, { class: name, scope: slot, revision, expiresAt }, content);
    this.tell(to, `${name}.updated`, { ownerId, slot, revision, delivery: deliveryOf(envelope) });
  }

  async forgeSignal(from: HeldKey, to: Device, callId: string, signal) {
    const about = { class: SIGNAL_CLASS, scope: callId, version: ENVELOPE_VERSION, senderKey: from.dayKey.signed };
    const parts = { subtle: crypto.subtle, kem: scriptKem, random: randomBytes };
    const header = this.headerOf(from, about);
    const envelope = await sealWithOwnCapsule(parts, await from.held(), to.core.keys.whole, header, signal);
    this.tell(to, callSignalEvent.type, deliveryOf(envelope));
  }

  private seal(from: HeldKey, to: Device, about, content) {
    return sealAs(this.world, from.dayKey, [to], this.headerOf(from, about), content);
  }

  private headerOf({ userId, heads }: HeldKey, about) {
    return { ...about, id: timedId(this.world.now(), randomBytes), senderId: userId, heads };
  }

  /** Announces a revision that adds the outsider. `by` signs it, under the name and the identity of `signer`. */
  async addMember(
    group,
    outsider: { userId: string; identity: string },
    by: HeldKey,
    signer: { userId: string; identity: string },
  ) {
    const { groupId, n, members } = group.revision;
    const revision = {
      ...group.revision,
      n: n + 1,
      previousHash: group.hash,
      seed: undefined,
      members: [...members, { ...outsider, isAdmin: false }],
      signer: { ...signer, identityKey: by.identityKey },
    };
    const json = JSON.stringify(revision);
    const signed = { json, signature: by.sign(revisionStatement(json)) };
    await transact(this.world.db, (work) =>
      appendEvent(this.world.server.context, work, groupId, groupRevisedEvent, signed),
    );
  }

  /** Makes someone a member in the database alone, or takes that back. */
  async setMember(conversationId: string, userId: string, isMember: boolean) {
    const { db } = this.world;
    await db.deleteFrom('members').where('conversationId', '=', conversationId).where('userId', '=', userId).execute();
    const row = { conversationId, userId, role: 'member', state: 'active', joinedAt: 0 } as const;
    if (isMember) await db.insertInto('members').values(row).execute();
  }

  /** Gives the way to put this person's sealed values back as they are now. */
  async copyStates(ownerId: string) {
    const { db } = this.world;
    const copy = (table: 'states' | 'stateWraps', from) =>
      from.selectFrom(table).selectAll().where('ownerId', '=', ownerId).execute();
    const [states, wraps] = await db
      .transaction()
      .execute(async (tx) => [await copy('states', tx), await copy('stateWraps', tx)]);
    return () =>
      db.transaction().execute(async (tx) => {
        await tx.deleteFrom('states').where('ownerId', '=', ownerId).execute();
        if (states.length > 0) await tx.insertInto('states').values(states).execute();
        if (wraps.length > 0) await tx.insertInto('stateWraps').values(wraps).execute();
      });
  }
}
