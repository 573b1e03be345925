import { entriesInOrder } from '@eme/protocol/core/device-list/list';
import { COUNTERS_PER_WEEK } from '@eme/protocol/core/devices';
import { HOUR } from '@eme/protocol/core/time';
import { receiptEvent } from '@eme/protocol/features/chat/receipts';
import type { Device } from '../support/device';
import { HeldKey } from './held-key';
import type { Operations, Scene } from './scene';

/** Keeps each account under the limit of signed-in devices, past which a roster is refused whole. */
const KEYS_PER_PERSON = 6;

/** What the server says falsely about devices, keys, members and the past. */
export function liesIn(scene: Scene): Operations {
  const { world, liar, witness, phones, lists, groupId, eve, evesKey, outsider, stolen, sent, undos } = scene;
  const { roll, oneOf, other, chatWith, present } = scene;
  const rollBacks = new Map<Device, () => Promise<void>>();
  const hasRoom = (userId: string) => liar.keys.filter((key) => key.userId === userId).length < KEYS_PER_PERSON;

  return {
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
}
