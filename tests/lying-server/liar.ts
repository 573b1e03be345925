import { randomBytes } from 'node:crypto';
import { makeDayKey, makeIdentity } from '@eme/client/core/keys/make-keys';
import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { consentStatement, entryHashOf, entryStatement } from '@eme/protocol/core/device-list/entry';
import { nextEntry } from '@eme/protocol/core/device-list/list';
import { deviceIdOf, devicesChangedEvent } from '@eme/protocol/core/devices';
import { ENVELOPE_VERSION } from '@eme/protocol/core/envelope/format';
import { openEnvelope } from '@eme/protocol/core/envelope/open';
import { padJson } from '@eme/protocol/core/envelope/padding';
import { agreePairKey, importDaySecret } from '@eme/protocol/core/envelope/pair-key';
import { sealEnvelope } from '@eme/protocol/core/envelope/seal';
import { randomId, timedId } from '@eme/protocol/core/ids';
import { revisionStatement } from '@eme/protocol/features/chat/group-revision';
import { groupRevisedEvent } from '@eme/protocol/features/chat/groups';
import { CHAT_EVENTS } from '@eme/protocol/features/chat/messages';
import { transact } from '@eme/server/core/database/database';
import { bodyJsonOf, deliveryJsonOf } from '@eme/server/core/envelopes';
import { appendEvent, entryFrameOf, insertEntries, lockLogs } from '@eme/server/core/logs/append';
import nacl from 'tweetnacl';
import type { Device } from '../support/device';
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
  private readonly pairKeys = new Map<string, Promise<any>>();

  private constructor(
    readonly userId: string,
    private readonly identitySecret: string,
    readonly dayKey: { signed: any; secretKey: string },
  ) {
    this.id = deviceIdOf(dayKey.signed.identityKey);
  }

  static make(userId: string) {
    const { identitySecret } = makeIdentity(randomBytes);
    return new HeldKey(userId, identitySecret, makeDayKey(randomBytes, userId, identitySecret, 1));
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

  pairKeyWith(publicKey: string) {
    if (!this.pairKeys.has(publicKey)) {
      const secret = importDaySecret(crypto.subtle, fromBase64(this.dayKey.secretKey));
      this.pairKeys.set(
        publicKey,
        secret.then((ours) => agreePairKey(crypto.subtle, ours, publicKey)),
      );
    }
    return this.pairKeys.get(publicKey);
  }

  /** Tries every wrap, whichever device it claims to be for. */
  async open(envelope): Promise<string | undefined> {
    const pairKey = await this.pairKeyWith(envelope.header.senderKey.publicKey);
    return envelope.wraps.map((wrap) => openEnvelope(envelope, wrap, pairKey)).find(Boolean);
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
    const header = {
      ...about,
      version: ENVELOPE_VERSION,
      id: timedId(this.world.now(), randomBytes),
      senderId: from.userId,
      senderKey: from.dayKey.signed,
      heads: from.heads,
    };
    const addressees = [];
    for (const { core } of to) {
      const { counter, publicKey } = core.keys.current;
      addressees.push({ deviceId: core.deviceId, counter, pairKey: await from.pairKeyWith(publicKey) });
    }
    const envelope = sealEnvelope(header, padJson(content), { addressees, skips: [] }, randomBytes);
    await transact(this.world.db, async (work) => {
      const seq = (await lockLogs(work, [about.scope])).get(about.scope) + 1;
      const [data, wraps] = [bodyJsonOf(envelope), JSON.stringify(envelope.wraps)];
      const type = CHAT_EVENTS[about.class].type;
      const entry = {
        logId: about.scope,
        seq,
        at: this.world.now(),
        type,
        senderId: from.userId,
        messageId: header.id,
        bytes: data.length,
        data,
        wraps,
      };
      await insertEntries(work, [entry]);
      work.afterCommit(() => {
        for (const wrap of envelope.wraps)
          this.world.server.context.fanOut.toDevice(
            wrap.deviceId,
            entryFrameOf(entry, deliveryJsonOf(data, JSON.stringify(wrap))),
          );
      });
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
