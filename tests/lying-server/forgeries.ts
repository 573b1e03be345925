import { randomBytes } from 'node:crypto';
import { wholeKeyOf } from '@eme/client/core/keys/make-keys';
import { defineSetting } from '@eme/client/core/setting-keys';
import { randomId } from '@eme/protocol/core/ids';
import { SETTINGS_SLOT } from '@eme/protocol/core/sealed-state';
import { HOUR } from '@eme/protocol/core/time';
import { blurbSlotOf, MOOD_SLOT } from '@eme/protocol/features/blurbs/api';
import { callChangedEvent } from '@eme/protocol/features/calls/api';
import { messageKeyOf } from '@eme/protocol/features/chat/content';
import { hasTarget } from '@eme/protocol/features/chat/messages';
import { REPAIR_CLASS } from '@eme/protocol/features/chat/repair';
import { z } from 'zod';
import { dial } from '../calls/support';
import type { Device } from '../support/device';
import { until } from '../support/until';
import type { Operations, Scene } from './scene';

const FORGED = defineSetting('forged', z.string());

/** What the server seals with the keys that it holds. */
export function forgeriesIn(scene: Scene): Operations {
  const { world, liar, witness, phones, lists, groupId, evesKey, sent, undos } = scene;
  const { roll, oneOf, other, chatWith, present } = scene;
  /** Mostly a key of this person's, and often with the list that suits it shown first. */
  async function keyFor(viewer: Device, userId: string) {
    const theirs = liar.keys.filter((key) => key.userId === userId);
    const key = oneOf(theirs.length > 0 && roll(6) > 0 ? theirs : liar.keys);
    if (!key.entriesFor || roll(2) === 0) return key;
    await present(key, key.entriesFor, viewer);
    await viewer.core.deviceLists.refresh([key.userId]).catch(() => undefined);
    return key;
  }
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

  return {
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
      const way = name === 'message' ? 'log' : 'past';
      witness.noteForgery({ what: name, from, to: phone, way, effect: isDeletion ? key : undefined, isShown });
      const about = {
        class: name,
        scope: chatId,
        addressed,
        target: hasTarget(name) ? target : undefined,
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
      witness.noteForgery({ what: 'repair', from, to: phone, asId: senderId, way: 'past', isShown });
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
  };
}
