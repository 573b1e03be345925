import { defineSetting } from '@eme/client/core/setting-keys';
import { entriesInOrder } from '@eme/protocol/core/device-list/list';
import { pairIdOf } from '@eme/protocol/core/ids';
import { messageKeyOf } from '@eme/protocol/features/chat/content';
import { z } from 'zod';
import type { Device } from '../support/device';
import { until } from '../support/until';
import { HeldKey } from './held-key';
import type { Operations, Scene } from './scene';

export const LATEST = defineSetting('simulation', z.number());

/** What the three friends do. */
export function userActionsIn(scene: Scene): Operations {
  const { liar, witness, phones, spares, lists, groupId, stolen, sent, roll, oneOf, other, chatWith } = scene;
  const afterRemoval: { chatId: string; text: string; removedId: string; answeredBy: Device[] }[] = [];

  return {
    async send(phone, text) {
      const chatId = chatWith(phone, other(phone));
      const result = await phone.session.chat.outbound.send(chatId, { kind: 'text', text });
      if (!result.ok) return;
      sent.push({ from: phone, chatId, id: result.value });
      if (stolen.has(phone.id)) afterRemoval.push({ chatId, text, removedId: stolen.get(phone.id).id, answeredBy: [] });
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
  };
}
