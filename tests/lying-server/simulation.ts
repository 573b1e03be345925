import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { defineSetting } from '@eme/client/core/setting-keys';
import { entriesInOrder } from '@eme/protocol/core/device-list/list';
import { pairIdOf } from '@eme/protocol/core/ids';
import fc from 'fast-check';
import { z } from 'zod';
import type { Device } from '../support/device';
import { World } from '../support/world';
import { HeldKey, Liar } from './liar';
import { Witness } from './witness';

const OPERATIONS_PER_CHECK = 50;
/** Keeps each account under the limit of signed-in devices, past which a roster is refused whole. */
const KEYS_PER_PERSON = 6;
const LATEST = defineSetting('simulation', z.number());

const WEIGHTS = {
  send: 30,
  post: 4,
  setting: 5,
  look: 8,
  accept: 1,
  remove: 4,
  // The rest are the liar's.
  listIntruder: 3,
  relist: 6,
  fork: 3,
  startOver: 3,
  swapDayKey: 2,
  stopLying: 8,
  hide: 1,
  forge: 14,
  addMember: 2,
  fakeRestore: 1,
  fakeReceipts: 1,
  rollBack: 2,
  backdate: 1,
};
const KINDS = Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind));

/**
 * Three friends, each with a second device that will be stolen, on a server that lies and holds their passwords.
 * `sabotage` switches off one of each honest device's checks, to show that the simulation would notice.
 */
export async function simulateLies(seed: number, operations: number, sabotage?: (device: Device) => void) {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: operations * 10 });
  const roll = (sides: number) => dice.pop() % sides;
  const oneOf = <Item>(items: Item[]) => items[roll(items.length || 1)];
  const world = await World.create({ LOG_LEVEL: 'error' });
  try {
    const phones = await Promise.all(['Ada', 'Bo', 'Cy'].map((name) => world.signUp(name)));
    const eve = await world.signUp('Eve');
    const outsider = { userId: eve.id, identity: eve.core.deviceLists.own.identity };
    const evesKey = Object.assign(HeldKey.takeFrom(eve), { removedId: undefined });
    await eve.kill();
    for (const [index, a] of phones.entries())
      for (const b of phones.slice(0, index)) await a.say(await world.befriend(a, b), 'hello');
    const groupId = await phones[0].startChat(phones.slice(1), 'Club');
    await phones[0].say(groupId, 'welcome');
    await phones[0].verify(phones[1]);
    const spares = new Map<Device, Device>();
    for (const phone of phones) spares.set(phone, await world.approvedDevice(phone));
    const lists = new Map(phones.map((phone) => [phone.id, phone.core.deviceLists.own]));

    const liar = new Liar(world);
    liar.keys.push(evesKey);
    const witness = new Witness(liar.keys);
    for (const phone of phones) {
      await phone.core.deviceLists.refresh(phones.map(({ id }) => id));
      // What was sealed before the lying began was for devices that nobody had stolen yet.
      phone.traffic.length = 0;
      liar.intercept(phone);
      witness.watch(phone);
      sabotage?.(phone);
    }

    const stolen = new Map<string, HeldKey>();
    const afterRemoval: { chatId: string; text: string; removedId: string }[] = [];
    const sent: { from: Device; chatId: string; id: string }[] = [];
    const latest = new Map<Device, number>();
    const rollBacks = new Map<Device, () => Promise<void>>();
    const undos: (() => Promise<unknown>)[] = [];
    const other = (phone: Device) => oneOf(phones.filter((each) => each !== phone));
    const hasRoom = (userId: string) => liar.keys.filter((key) => key.userId === userId).length < KEYS_PER_PERSON;
    /** Lists the key, and shows these entries as its account's to someone, who may be the owner. */
    async function present(key: HeldKey, entriesFor: (truth: any[]) => any[], viewer = oneOf(phones)) {
      await liar.list(key);
      liar.show(viewer, key.userId, (truth) => ({ ...truth, entries: entriesFor(truth.entries) }));
    }

    const actions: Record<string, (phone: Device, text: string) => unknown> = {
      async send(phone, text) {
        const chatId = roll(3) === 0 ? groupId : phone.chatIdWith(other(phone));
        const result = await phone.session.chat.outbound.send(chatId, { kind: 'text', text });
        if (!result.ok) return;
        sent.push({ from: phone, chatId, id: result.value });
        if (stolen.has(phone.id)) afterRemoval.push({ chatId, text, removedId: stolen.get(phone.id).id });
      },
      post: (phone, text) =>
        roll(2) === 0
          ? phone.blurbs.own.post({ text, color: 'paper', audience: { kind: 'all', ids: [] } })
          : phone.blurbs.mood.set({ emoji: '🌞', label: text }),
      async setting(phone) {
        await phone.core.settings.set(LATEST, witness.now);
        latest.set(phone, witness.now);
      },
      /** Records what this device has by now been shown of each removal. */
      async look(phone) {
        for (const { chatId, text, removedId } of afterRemoval)
          if (phone.chat(chatId) && (await phone.texts(chatId)).includes(text))
            witness.noteLaterMessage(phone, removedId);
        const { userId, id } = oneOf([...stolen.values()]) ?? {};
        if (!id || roll(2) === 0) return;
        liar.show(phone, userId);
        await phone.core.deviceLists.refresh([userId]);
        witness.noteRemoval(phone, id);
      },
      async accept(phone) {
        const { verification } = phone.session.trust;
        const { id } = other(phone);
        if (verification.statusOf(id) !== 'changed') return;
        witness.noteAccepted(phone, verification.identityOf(id));
        await verification.accept(id, verification.identityOf(id));
      },
      async remove(phone) {
        const spare = spares.get(phone);
        if (stolen.has(phone.id)) return;
        const key = HeldKey.takeFrom(spare);
        const before = entriesInOrder(lists.get(phone.id));
        await spare.kill();
        for (const viewer of phones)
          liar.show(viewer, phone.id, viewer === phone ? undefined : (truth) => ({ ...truth, entries: before }));
        await phone.session.trust.devices.remove(key.id);
        if (!phone.core.deviceLists.own.removedIds.includes(key.id)) return;
        stolen.set(phone.id, key);
        witness.noteRemoval(phone, key.id);
        await liar.list(key);
      },

      async listIntruder({ id: userId, core }) {
        if (!hasRoom(userId)) return;
        // Its entry is signed by itself, or claims to be signed by the owner's phone.
        const { key, entry } = liar.add(
          lists.get(userId),
          undefined,
          userId,
          roll(3) ? core.keys.identityKey : undefined,
        );
        await present(key, () => [...entriesInOrder(lists.get(userId)), entry]);
      },
      async relist({ id: userId }) {
        if (stolen.has(userId)) await present(stolen.get(userId), () => entriesInOrder(lists.get(userId)));
      },
      async fork({ id: userId }) {
        if (!stolen.has(userId) || !hasRoom(userId)) return;
        const { key, entry } = liar.add(lists.get(userId), stolen.get(userId), userId);
        const showsBoth = roll(2) === 0;
        await present(key, (truth) => [...(showsBoth ? truth : entriesInOrder(lists.get(userId))), entry]);
      },
      async startOver(phone) {
        if (!hasRoom(phone.id)) return;
        const { key, entry } = liar.startOver(phone.id);
        await present(key, () => [entry], other(phone));
      },
      swapDayKey(phone) {
        const { publicKey } = evesKey.dayKey.signed;
        const swapped = (each) =>
          each.identityKey === phone.core.keys.identityKey ? { ...each, publicKey, counter: 9 } : each;
        liar.show(other(phone), phone.id, (truth) => ({ ...truth, devices: truth.devices.map(swapped) }));
      },
      async stopLying(phone) {
        liar.show(phone, oneOf(phones).id);
        for (const undo of undos.splice(0)) await undo();
      },
      async hide({ core: { deviceId } }) {
        await liar.hide(deviceId, true);
        undos.push(() => liar.hide(deviceId, false));
      },
      async forge(phone, text) {
        const from = oneOf(liar.keys.filter(({ userId }) => userId !== phone.id));
        const isInGroup = from === evesKey || roll(3) === 0;
        const chatId = isInGroup ? groupId : pairIdOf(phone.id, from.userId);
        const addressed = isInGroup
          ? phone.session.chat.groups.store.table.get(groupId).hash
          : lists.get(phone.id).identity;
        const target =
          roll(4) === 0
            ? oneOf(sent.filter((each) => each.chatId === chatId && each.from.id === from.userId))?.id
            : undefined;
        witness.noteForgery({ from, chatId, ...(target ? { target } : { text }) });
        const about = { class: target ? 'deletion' : 'message', scope: chatId, addressed, target };
        await liar.forge(from, [phone], about, target ? {} : { kind: 'text', text });
      },
      async addMember(phone) {
        // A direct chat that gains a member is the liar's try at turning it into a group.
        const chatId = roll(3) === 0 ? phone.chatIdWith(other(phone)) : groupId;
        await liar.setMember(chatId, eve.id, true);
        undos.push(() => liar.setMember(chatId, eve.id, false));
        if (chatId !== groupId) {
          const setType = (type) =>
            world.db.updateTable('conversations').set({ type }).where('id', '=', chatId).execute();
          await setType('group');
          return undos.push(() => setType('direct'));
        }
        const by = oneOf(liar.keys.filter(({ removedId }) => !removedId));
        const admin = { userId: phones[0].id, identity: lists.get(phones[0].id).identity };
        const signer = roll(2) === 0 ? admin : { userId: by.userId, identity: by.identity ?? outsider.identity };
        await liar.addMember(phone.session.chat.groups.store.table.get(groupId), outsider, by, signer);
      },
      fakeRestore: (phone) => liar.fakeRestore(phone),
      fakeReceipts: () =>
        world.db
          .updateTable('members')
          .set({ receipt: JSON.stringify({ delivered: 0, read: 0 }) })
          .execute(),
      async rollBack(phone) {
        const putBack = rollBacks.get(phone);
        if (!putBack) return rollBacks.set(phone, await liar.copyStates(phone.id));
        await putBack();
        phone.core.connection.drop();
      },
      backdate: (phone) => liar.backdate(phone),
    };

    for (witness.now = 1; witness.now <= operations; witness.now++) {
      await actions[oneOf(KINDS)](oneOf(phones), `text ${witness.now}`);
      // Waiting messages would otherwise rest for a minute, and the liar would have less to try its keys on.
      oneOf(phones).core.outbox.wake();
      await sleep(roll(4));
      if (witness.now % OPERATIONS_PER_CHECK !== 0) continue;
      for (const undo of undos.splice(0)) await undo();
      await Promise.all(phones.map((phone) => phone.reconnect()));
      await witness.check(phones);
      for (const [phone, value] of latest)
        assert.equal(phone.core.settings.get(LATEST), value, 'the liar rolled a setting back');
    }
    return witness.counts;
  } finally {
    await world.close();
  }
}
