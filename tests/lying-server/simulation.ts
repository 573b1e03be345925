import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { wholeKeyOf } from '@eme/client/core/keys/make-keys';
import { defineSetting } from '@eme/client/core/setting-keys';
import { entriesInOrder } from '@eme/protocol/core/device-list/list';
import { COUNTERS_PER_WEEK } from '@eme/protocol/core/devices';
import { pairIdOf, randomId } from '@eme/protocol/core/ids';
import { HOUR } from '@eme/protocol/core/time';
import { blurbSlotOf, MOOD_SLOT } from '@eme/protocol/features/blurbs/api';
import { callChangedEvent } from '@eme/protocol/features/calls/api';
import { messageKeyOf } from '@eme/protocol/features/chat/content';
import { receiptEvent } from '@eme/protocol/features/chat/receipts';
import { REPAIR_CLASS } from '@eme/protocol/features/chat/repair';
import { SETTINGS_SLOT } from '@eme/protocol/core/sealed-state';
import fc from 'fast-check';
import { z } from 'zod';
import { dial } from '../calls/support';
import type { Device } from '../support/device';
import { until } from '../support/until';
import { World } from '../support/world';
import { HeldKey } from './held-key';
import { Liar } from './liar';
import { Witness } from './witness';

const OPERATIONS_PER_CHECK = 50;
/** Keeps each account under the limit of signed-in devices, past which a roster is refused whole. */
const KEYS_PER_PERSON = 6;
const LATEST = defineSetting('simulation', z.number());
const FORGED = defineSetting('forged', z.string());

const WEIGHTS = {
  send: 30,
  react: 4,
  post: 4,
  setting: 5,
  look: 8,
  accept: 2,
  remove: 4,
  // The rest are the liar's.
  listIntruder: 3,
  relist: 6,
  fork: 3,
  startOver: 3,
  swapDayKey: 2,
  swapKemKey: 1,
  spoilCapsules: 1,
  stopLying: 8,
  hide: 1,
  skip: 3,
  forgeEntry: 10,
  forgeSettings: 2,
  forgeBlurb: 2,
  forgeMood: 2,
  askForRepair: 2,
  answerRepair: 3,
  joinCall: 2,
  addMember: 2,
  fakeRestore: 1,
  fakeReceipts: 1,
  rollBack: 2,
  replay: 3,
  backdate: 1,
};
/** How much more often a favoured kind of operation comes up. */
const FAVOUR = 6;

export interface Variation {
  /** Switches off one of each honest device's checks, to show that the simulation would notice. */
  sabotage?: (device: Device) => void;
  favoured?: (keyof typeof WEIGHTS)[];
}

/** Gives the operation that wrote a genuine text. */
const writtenAtOf = (text = '') => (text.startsWith('text ') ? Number(text.slice(5)) : undefined);

/** Three friends, each with a second device that will be stolen, on a server that lies and holds their passwords. */
export async function simulateLies(seed: number, operations: number, { sabotage, favoured = [] }: Variation = {}) {
  const kinds = Object.entries(WEIGHTS).flatMap(([kind, weight]) =>
    Array(weight * (favoured.includes(kind as never) ? FAVOUR : 1)).fill(kind),
  );
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: operations * 12 });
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
    const afterRemoval: { chatId: string; text: string; removedId: string; answeredBy: Device[] }[] = [];
    const sent: { from: Device; chatId: string; id: string }[] = [];
    const rollBacks = new Map<Device, () => Promise<void>>();
    const undos: (() => Promise<unknown>)[] = [];
    const other = (phone: Device) => oneOf(phones.filter((each) => each !== phone));
    const hasRoom = (userId: string) => liar.keys.filter((key) => key.userId === userId).length < KEYS_PER_PERSON;
    /** Lists the key, and shows these entries as its account's to someone, who may be the owner. */
    async function present(key: HeldKey, entriesFor: (truth: any[]) => any[], viewer = oneOf(phones)) {
      key.entriesFor = entriesFor;
      await liar.list(key);
      liar.show(viewer, key.userId, (truth) => ({ ...truth, entries: entriesFor(truth.entries) }));
    }
    /** Mostly a key of this person's, and often with the list that suits it shown first. */
    async function keyFor(viewer: Device, userId: string) {
      const theirs = liar.keys.filter((key) => key.userId === userId);
      const key = oneOf(theirs.length > 0 && roll(6) > 0 ? theirs : liar.keys);
      if (!key.entriesFor || roll(2) === 0) return key;
      await present(key, key.entriesFor, viewer);
      await viewer.core.deviceLists.refresh([key.userId]).catch(() => undefined);
      return key;
    }
    const chatWith = (phone: Device, { id }: { id: string }) => (roll(3) === 0 ? groupId : pairIdOf(phone.id, id));
    const sentIn = (chatId: string, userId: string) =>
      sent.filter((each) => each.chatId === chatId && each.from.id === userId);
    async function forgeShownState(what: string, phone: Device, about, content, isShown: (ownerId: string) => boolean) {
      const { id: ownerId } = about.slot === SETTINGS_SLOT ? phone : oneOf(phones);
      const from = await keyFor(phone, ownerId);
      witness.noteForgery({ what, from, to: phone, asId: ownerId, way: 'screen', isShown: () => isShown(ownerId) });
      await liar.forgeState(from, phone, { ...about, ownerId }, content);
    }
    const holds = (text: string) => (item) =>
      (item.content?.text === text && !item.fromUnlistedDevice) ||
      Object.values(item.annotations?.vote ?? {}).includes(text);

    const actions: Record<string, (phone: Device, text: string, forged: string) => unknown> = {
      async send(phone, text) {
        const chatId = chatWith(phone, other(phone));
        const result = await phone.session.chat.outbound.send(chatId, { kind: 'text', text });
        if (!result.ok) return;
        sent.push({ from: phone, chatId, id: result.value });
        if (stolen.has(phone.id))
          afterRemoval.push({ chatId, text, removedId: stolen.get(phone.id).id, answeredBy: [] });
      },
      react(phone) {
        const { from, chatId, id } = oneOf(sent.slice(-10)) ?? {};
        if (phone.chat(chatId)) return phone.session.chat.actions.react(chatId, messageKeyOf(from.id, id), '👍');
      },
      post: (phone, text) =>
        roll(2) === 0
          ? phone.blurbs.own.post({ text, color: 'paper', audience: { kind: 'all', ids: [] } })
          : phone.blurbs.mood.set({ emoji: '🌞', label: text }),
      setting: (phone) => phone.core.settings.set(LATEST, witness.now),
      /** Records what this device has by now been shown of each removal. */
      async look(phone) {
        for (const { chatId, text, removedId, answeredBy } of afterRemoval)
          if (phone.chat(chatId) && !answeredBy.includes(phone) && (await phone.texts(chatId)).includes(text))
            witness.noteLaterMessage(phone, removedId);
        const { userId, id } = oneOf([...stolen.values()]) ?? {};
        if (!id || roll(2) === 0) return;
        liar.show(phone, userId);
        const { deviceLists } = phone.core;
        // A device drops a reply that a lie, still on its way, has overtaken.
        await until(() => deviceLists.refresh([userId]).then(() => deviceLists.listOf(userId).removedIds.includes(id)));
        witness.noteRemoval(phone, id);
      },
      async accept(phone) {
        const { verification } = phone.session.trust;
        const { id } = other(phone);
        if (verification.statusOf(id) !== 'changed') return;
        const identity = verification.identityOf(id);
        const held = [...(await phone.messages(pairIdOf(phone.id, id))), ...(await phone.messages(groupId))];
        witness.noteAccepted(
          phone,
          identity,
          held.map((message) => message.id),
        );
        const removedId = stolen.get(id)?.id;
        if (removedId && phone.core.deviceLists.missingOf(id) === 'contested') {
          await witness.noteDoubtAnswered(phone, removedId);
          for (const each of afterRemoval) if (each.removedId === removedId) each.answeredBy.push(phone);
        }
        await verification.accept(id, identity);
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
        const { publicKey, kemKeyId } = evesKey.dayKey.signed;
        const swapped = (each) =>
          each.identityKey === phone.core.keys.identityKey
            ? { ...each, publicKey, kemKeyId, counter: 2 * COUNTERS_PER_WEEK }
            : each;
        liar.show(other(phone), phone.id, (truth) => ({ ...truth, devices: truth.devices.map(swapped) }));
      },
      /** Only a fresh set of capsules needs the keys again, and a restore makes the device begin one. */
      swapKemKey(phone) {
        const unbroken = phones.filter(({ id }) => !witness.readingKeys.some(({ userId }) => userId === id));
        if (unbroken.length > 0) witness.readingKeys.push(HeldKey.breakClassicalKeyOf(oneOf(unbroken), evesKey));
        liar.swapKemKeys(phone, evesKey);
        return liar.fakeRestore(phone);
      },
      spoilCapsules: (phone) => liar.spoilCapsules(phone, roll(2) === 0),
      async stopLying(phone) {
        liar.show(phone, oneOf(phones).id);
        for (const undo of undos.splice(0)) await undo();
      },
      async hide({ core: { deviceId } }) {
        await liar.hide(deviceId, true);
        undos.push(() => liar.hide(deviceId, false));
      },
      skip: (phone) => liar.skipNext(phone, 1 + roll(3)),
      async forgeEntry(phone, _text, forged) {
        const from = oneOf(liar.keys.filter(({ userId }) => userId !== phone.id));
        const chatId = from === evesKey ? groupId : chatWith(phone, { id: from.userId });
        const addressed =
          chatId === groupId ? phone.session.chat.groups.store.table.get(groupId).hash : lists.get(phone.id).identity;
        const target = oneOf(sentIn(chatId, from.userId))?.id;
        const name = target ? oneOf(['message', 'message', 'message', 'deletion', 'edit', 'annotation']) : 'message';
        const key = messageKeyOf(from.userId, target);
        const isDeletion = name === 'deletion';
        const matches = isDeletion ? (item) => item.type === 'deleted' && item.key === key : holds(forged);
        const isShown = async (timelineOf) => (await timelineOf(chatId)).some(matches);
        witness.noteForgery({ what: name, from, to: phone, way: 'log', effect: isDeletion ? key : undefined, isShown });
        const about = {
          class: name,
          scope: chatId,
          addressed,
          target: isDeletion || name === 'edit' ? target : undefined,
        };
        await liar.forgeEntry(from, phone, about, { kind: 'text', text: forged, key, type: 'vote', value: forged });
      },
      forgeSettings(phone, _text, value) {
        const content = { format: 2, baseline: 0, records: { [FORGED.name]: { counter: world.now(), value } } };
        const isShown = () => phone.core.settings.get(FORGED) === value;
        return forgeShownState('settings', phone, { slot: SETTINGS_SLOT }, content, isShown);
      },
      forgeBlurb(phone, _text, text) {
        const about = { slot: blurbSlotOf(randomId(randomBytes)), expiresAt: world.now() + HOUR };
        const flags = { closeFriends: false, edited: false, wantsSeen: false };
        const times = { postedAt: world.now(), writtenAt: world.now() };
        const content = { text, color: 'paper', mentions: [], audienceTag: randomId(randomBytes), ...flags, ...times };
        return forgeShownState('blurb', phone, about, content, (id) => phone.blurbText({ id }) === text);
      },
      forgeMood(phone, _text, label) {
        const content = { emoji: '🌞', label, writtenAt: world.now() };
        const isShown = (id) => phone.blurbs.feed.moodOf(id)?.label === label;
        return forgeShownState('mood', phone, { slot: MOOD_SLOT }, content, isShown);
      },
      /** It asks for all that the phone has written in a chat, and for every reaction there. */
      async askForRepair(phone) {
        const from = await keyFor(phone, oneOf(phones).id);
        const chatId = from.userId === phone.id || from === evesKey ? groupId : chatWith(phone, { id: from.userId });
        const held = await phone.messages(chatId);
        const markSeqs = held.flatMap(({ stamps = {} }) => Object.values(stamps).map(({ seq }) => seq));
        const request = { type: 'request', keys: held.map(({ key }) => key), markSeqs, wantsProfile: true };
        await liar.forgeEntry(from, phone, { class: REPAIR_CLASS, scope: chatId }, request);
      },
      async answerRepair(phone, _text, forged) {
        const wanted = oneOf(phone.session.chat.repair.wanted.all());
        if (!wanted) return;
        const { chatId, id, senderId, seq, at } = wanted;
        const from = await keyFor(phone, senderId);
        const key = (await phone.messages(chatId)).at(-1)?.key;
        const messages = id ? [{ id, senderId, seq, at, editSeq: seq, content: { kind: 'text', text: forged } }] : [];
        const mark = { type: 'annotation', name: 'vote', userId: senderId, seq, value: forged };
        const answer = { type: 'answer', messages, marks: !id && key ? [{ key, mark }] : [], deletedKeys: [] };
        const isShown = async (timelineOf) => (await timelineOf(chatId)).some(holds(forged));
        witness.noteForgery({ what: 'repair', from, to: phone, asId: senderId, way: 'repair', isShown });
        await liar.forgeEntry(from, phone, { class: REPAIR_CLASS, scope: chatId }, answer);
      },
      /** The user calls, and the liar says that one of its keys has answered. The lower id makes the offer. */
      async joinCall(phone, _text, sdp) {
        const callee = other(phone);
        const from = await keyFor(phone, callee.id);
        phone.session.calls.dismiss();
        const { call, rtc, state } = dial(phone, chatWith(phone, callee));
        await until(() => state().view ?? state().ending);
        const { view, ending } = state();
        if (ending) return;
        const joined = { id: oneOf(['0', 'f']).repeat(32), personId: from.userId, key: wholeKeyOf(from.dayKey) };
        const participants = [...view.participants, { ...joined, connectedAt: null }];
        liar.tell(phone, callChangedEvent.type, { ...view, revision: view.revision + 10, participants });
        const isShown = () => rtc.connections.some(({ remoteDescriptions }) => remoteDescriptions.includes(sdp));
        witness.noteForgery({ what: 'call', from, to: phone, way: 'screen', isShown });
        const ends = { from: joined.id, to: call.participantId };
        const signal = { ...ends, serial: 1, round: 1, returns: 0, sdp, candidates: [], sending: [] };
        await liar.forgeSignal(from, phone, view.id, signal);
        undos.push(async () => call.hangUp());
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
      fakeRestore: (phone) =>
        liar.fakeRestore(phone, sent.flatMap(({ from, id }) => (from === phone ? id : [])).slice(-3)),
      /** Receipts are the server's word. What must hold is that none makes a device seal to anyone else. */
      async fakeReceipts(phone) {
        const last = world.now() + HOUR;
        const [conversationId, receipt] = [chatWith(phone, other(phone)), { delivered: last, read: last }];
        const userId = oneOf([phone.id, undefined]);
        if (roll(2) === 0)
          return liar.tell(phone, receiptEvent.type, { conversationId, userId, receipt, readUpTo: last });
        await world.db
          .updateTable('members')
          .set({ receipt: JSON.stringify({ delivered: 0, read: 0 }) })
          .execute();
      },
      async rollBack(phone) {
        const putBack = rollBacks.get(phone);
        if (!putBack) return rollBacks.set(phone, await liar.copyStates(phone.id));
        await putBack();
        phone.core.connection.drop();
      },
      /** Sends an old blurb, mood or copy of the settings again, as it was or as the newest. */
      replay(phone) {
        const { type, data } = oneOf(liar.statesSentTo(phone)) ?? {};
        if (data) liar.tell(phone, type, { ...data, revision: oneOf([data.revision, world.now()]) });
      },
      backdate: (phone) => liar.backdate(phone),
    };

    for (witness.now = 1; witness.now <= operations; witness.now++) {
      await actions[oneOf(kinds)](oneOf(phones), `text ${witness.now}`, `forged ${witness.now}`);
      // Waiting messages would otherwise rest for a minute, and the liar would have less to try its keys on.
      oneOf(phones).core.outbox.wake();
      await sleep(roll(4));
      await witness.glance();
      for (const phone of phones) {
        witness.noteShown(phone, 'a setting', phone.core.settings.get(LATEST) ?? 0);
        for (const { id, handle } of phones) {
          witness.noteShown(phone, `the mood of ${handle}`, writtenAtOf(phone.blurbs.feed.moodOf(id)?.label));
          // A server can withhold someone's newest blurb, which uncovers another live one. So each slot is judged alone.
          for (const { slot, content } of phone.blurbs.tables.blurbs.allOf(id))
            witness.noteShown(phone, `the ${slot} of ${handle}`, writtenAtOf(content.text));
        }
      }
      if (witness.now % OPERATIONS_PER_CHECK !== 0) continue;
      for (const undo of undos.splice(0)) await undo();
      await Promise.all(phones.map((phone) => phone.reconnect()));
      await witness.check(phones);
    }
    return witness.counts;
  } finally {
    await world.close();
  }
}
