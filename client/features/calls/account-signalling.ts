import { deviceIdOf } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import type { Room } from '@eme/protocol/features/calls/api';
import type { Participant } from '@eme/protocol/features/calls/call';
import { SIGNAL_CLASS, signalSchema } from '@eme/protocol/features/calls/signal';
import { isContact } from '@eme/protocol/features/people/api';
import { isMemberOf, peerIdOf } from '../chat';
import type { Signalling } from './live-call';
import type { CallParts } from './parts';

export type SignallingNeeds = 'keys' | 'connection' | 'platform' | 'sealer' | 'store' | 'lifetime';

/** Calls are possible in a contact's chat, and in a group that the user has accepted. */
export function isCallable({ core, chat, relations }: CallParts, chatId: string) {
  const known = chat.chats.table.get(chatId);
  if (known?.state !== 'active' || !isMemberOf(known, core.userId)) return false;
  const peerId = peerIdOf(known, core.userId);
  return !peerId || isContact(relations.table.get(peerId));
}

/** Their device is on their list, and they are who the user, or the group, takes them to be. */
export const isTrustedIn = ({ core, chat }: CallParts, chatId: string, { personId, key }: Participant) =>
  chat.chats.table.get(chatId)?.memberIds.includes(personId) === true &&
  core.identities.isTrusted(personId, deviceIdOf(key.identityKey), chat.readers.identityNamedIn(chatId, personId));

/** Signals go over the account's own socket, sealed with this device's keys. */
export function accountSignalling(parts: CallParts<SignallingNeeds>, room: Room): Signalling {
  const { core, chat } = parts;
  const chatId = 'conversationId' in room ? room.conversationId : undefined;
  const isMember = ({ personId }: Participant) => chat.chats.table.get(chatId ?? '')?.memberIds.includes(personId);

  return {
    async prepare() {
      const known = chat.chats.table.get(chatId ?? '');
      if (chatId && !isCallable(parts, chatId)) throw new Refusal('cannot_ring');
      if (known) await chat.outbound.introduce(known);
      return core.keys.whole;
    },
    request: (command, data) => core.connection.request(command, data),
    async seal(to, callId, content) {
      const sealing = { header: { class: SIGNAL_CLASS, scope: callId, id: randomId(core.platform.random) }, content };
      const named = chat.readers.identityNamedIn(chatId ?? '', to.personId);
      const identities = named === undefined ? undefined : { [to.personId]: named };
      const envelope =
        'bookingId' in room
          ? await core.sealer.sealToGuest(sealing, room.bookingId, to.key)
          : isMember(to) && (await core.sealer.sealToDevice({ ...sealing, identities }, to.personId, to.key));
      if (!envelope) throw new Refusal('device_unapproved');
      return envelope;
    },
    async open(from, callId, delivery) {
      const expected = { class: SIGNAL_CLASS, scope: callId };
      if ('bookingId' in room) return core.sealer.openFromGuest(delivery, expected, signalSchema, room.bookingId);
      await core.sealer.prepareToOpen([delivery]);
      const opened = await core.store.transact((tx) => core.sealer.open(delivery, expected, signalSchema, tx));
      return opened.ok && isTrustedIn(parts, room.conversationId, from) ? opened.content : undefined;
    },
    report: (error) => core.lifetime.report(error),
  };
}
