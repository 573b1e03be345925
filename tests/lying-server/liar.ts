import { randomBytes } from 'node:crypto';
import { scriptKem } from '@eme/client/core/keys/kems';
import { holdKey, makeDayKey, makeIdentity, wholeKeyOf, type DayKey } from '@eme/client/core/keys/make-keys';
import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { consentStatement, entryHashOf, entryStatement } from '@eme/protocol/core/device-list/entry';
import { nextEntry } from '@eme/protocol/core/device-list/list';
import { COUNTERS_PER_WEEK, deviceIdOf, devicesChangedEvent } from '@eme/protocol/core/devices';
import { openEnvelope } from '@eme/protocol/core/envelope/open';
import { openCapsule, pairKeyFrom } from '@eme/protocol/core/envelope/pair-key';
import { randomId, timedId } from '@eme/protocol/core/ids';
import { revisionStatement } from '@eme/protocol/features/chat/group-revision';
import { groupRevisedEvent } from '@eme/protocol/features/chat/groups';
import { CHAT_EVENTS } from '@eme/protocol/features/chat/messages';
import { transact } from '@eme/server/core/database/database';
import { keepKemKey } from '@eme/server/core/devices/capsules';
import { wrapsByDevice } from '@eme/server/core/envelopes';
import { appendEvent, insertEntries, lockLogs } from '@eme/server/core/logs/append';
import { sealedEntryOf } from '@eme/server/core/logs/append-envelope';
import nacl from 'tweetnacl';
import type { Device } from '../support/device';
import { sealAs } from '../support/forgery';
import type { World } from '../support/world';

/** A device whose secrets the liar holds. */
export class HeldKey {
  readonly id: string;
  /** The heads that it names in what it forges. */
  heads: string[] = [];
  /** For a device that was removed, or that such a device added: the id of the removed one. */
  removedId?: string;
  /** For a device that began a new identity: that identity. */
  identity?: string;
  private held?: Promise<any>;
  private readonly pairKeys = new Map<string, Promise<any>>();

  private constructor(
    readonly userId: string,
    private readonly identitySecret: string,
    readonly dayKey: DayKey,
  ) {
    this.id = deviceIdOf(dayKey.signed.identityKey);
  }

  static make(userId: string) {
    const { identitySecret } = makeIdentity(randomBytes);
    return new HeldKey(userId, identitySecret, makeDayKey(randomBytes, userId, identitySecret, COUNTERS_PER_WEEK));
  }

  static takeFrom(device: Device) {
    const [, saved] = [...device.disk.secrets].find(([name]) => name.startsWith('device-keys'));
    const { identitySecret, dayKeys } = JSON.parse(saved);
    const key = new HeldKey(device.id, identitySecret, dayKeys.at(-1));
    return Object.assign(key, { removedId: key.id, heads: device.core.deviceLists.own.heads });
  }

  get identityKey() {
    return this.dayKey.signed.identityKey;
  }

  sign(statement: Uint8Array) {
    return toBase64(nacl.sign.detached(statement, fromBase64(this.identitySecret)));
  }

  /** With `as`, the entry names another signer than the one whose signature it has. */
  entry(list, change, { as = this.identityKey, consent = undefined } = {}) {
    const entry = nextEntry(this.userId, list, change, as);
    return { ...entry, signature: this.sign(entryStatement(entry)), consent };
  }

  /** Tries every wrap, whichever device it claims to be for, with the capsule that was made for that device. */
  async open(envelope, capsuleFor: (wrap) => Uint8Array | undefined): Promise<string | undefined> {
    const { senderKey, capsuleSet, capsule: own } = envelope.header;
    for (const wrap of envelope.wraps) {
      const capsule = own ? fromBase64(own) : capsuleFor(wrap);
      if (!capsule) continue;
      const name = [senderKey.publicKey, own ?? capsuleSet, wrap.deviceId, wrap.counter].join();
      if (!this.pairKeys.has(name)) this.pairKeys.set(name, this.pairKeyFor(senderKey, wrap.deviceId, capsule));
      const pairKey = await this.pairKeys.get(name);
      const json = pairKey && openEnvelope(envelope, wrap, pairKey);
      if (json) return json;
    }
    return undefined;
  }

  private async pairKeyFor(senderKey, deviceId: string, capsule: Uint8Array) {
    const held = await (this.held ??= holdKey(crypto.subtle, this.dayKey));
    const secret = await openCapsule(scriptKem, held.kemSeed, capsule);
    return pairKeyFrom(crypto.subtle, senderKey, { ...held, deviceId }, secret);
  }
}

type Person = { devices: any[]; entries: any[] };

/** The real server, in the hands of someone who edits its database and changes what each device is told. */
export class Liar {
  readonly keys: HeldKey[] = [];
  /** By device, and then by user id: how that person's devices and list are shown to it. */
  private readonly views = new Map<Device, Map<string, (truth: Person) => Person>>();
  private readonly hellos = new Map<Device, object>();
  private readonly backdating = new Set<Device>();

  constructor(private readonly world: World) {}

  /** Stands between this device and the server from now on. */
  intercept(device: Device) {
    const views = new Map();
    this.views.set(device, views);
    const shown = (roster) =>
      Object.fromEntries(
        Object.entries(roster).map(([userId, truth]) => [userId, views.get(userId)?.(truth) ?? truth]),
      );
    const inProblem = (problem) =>
      problem?.context?.roster ? { ...problem, context: { roster: shown(problem.context.roster) } } : problem;
    device.faults.http = async (path, _init, pass) => {
      const response = await pass();
      if (path === '/devices/lookup' && response.ok) return Response.json(shown(await response.json()));
      return response.status === 409 ? Response.json(inProblem(await response.json()), { status: 409 }) : response;
    };
    device.faults.incoming = (frame: any) => {
      if (frame.data?.epoch) return [{ ...frame, data: { ...frame.data, ...this.hellos.get(device) } }];
      if (frame.at && this.backdating.has(device)) return [{ ...frame, at: frame.at - 3_600_000 }];
      return [{ ...frame, problem: inProblem(frame.problem) }];
    };
  }

  /** With no view, it is shown the truth again. */
  show(device: Device, userId: string, view?: (truth: Person) => Person) {
    if (view) this.views.get(device).set(userId, view);
    else this.views.get(device).delete(userId);
    this.world.server.context.fanOut.toDevice(
      device.core.deviceId,
      JSON.stringify({ type: devicesChangedEvent.type, data: { userId } }),
    );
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

  fakeRestore(device: Device) {
    this.hellos.set(device, { epoch: randomId(randomBytes), restoredTo: 1, lostSince: 1 });
    device.core.connection.drop();
  }

  backdate(device: Device) {
    if (!this.backdating.delete(device)) this.backdating.add(device);
  }

  /** Seals an entry to these devices, and puts it in the log past every check of the real server. */
  async forge(
    from: HeldKey,
    to: Device[],
    about: { class: string; scope: string; addressed?: string; target?: string },
    content,
  ) {
    const { world } = this;
    const header = { ...about, id: timedId(world.now(), randomBytes), senderId: from.userId, heads: from.heads };
    const envelope = await sealAs(world, from.dayKey, to, header, content);
    await transact(world.db, async (work) => {
      const seq = (await lockLogs(work, [about.scope])).get(about.scope) + 1;
      const place = { type: CHAT_EVENTS[about.class].type, logId: about.scope, seq, at: world.now() };
      const { entry, deliver } = sealedEntryOf(place, envelope, [...wrapsByDevice(envelope)]);
      await insertEntries(work, [entry]);
      work.afterCommit(() => deliver(world.server.context));
    });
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
