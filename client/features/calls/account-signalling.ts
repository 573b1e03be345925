import { deviceIdOf } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import type { Room } from '@eme/protocol/features/calls/api';
import type { Participant } from '@eme/protocol/features/calls/call';
import { SIGNAL_CLASS, signalSchema } from '@eme/protocol/features/calls/signal';
import { isContact } from '@eme/protocol/features/people/api';
import { isMemberOf, peerIdOf } from '../chat/model';
import type { Signalling } from './live-call';
import type { CallParts } from './parts';

export type SignallingNeeds = 'keys' | 'connection' | 'platform' | 'sealer' | 'pins' | 'store' | 'lifetime';

/** Calls are possible in a contact's chat, and in a group that the user has accepted. */
export function isCallable({ core, chat, relations }: CallParts, chatId: string) {
  const known = chat.chats.table.get(chatId);
  if (known?.state !== 'active' || !isMemberOf(known, core.userId)) return false;
  const peerId = peerIdOf(known, core.userId);
  return !peerId || isContact(relations.table.get(peerId));
}

export const isTrustedIn = ({ chat, verification }: CallParts, chatId: string, { personId, key }: Participant) =>
  chat.chats.table.get(chatId)?.memberIds.includes(personId) === true &&
  !verification.awaitsApproval(personId, deviceIdOf(key.identityKey));

/** Signals go over the account's own socket, sealed with this device's keys. */
export function accountSignalling(parts: CallParts<SignallingNeeds>, room: Room): Signalling {
  const { core, chat } = parts;
  const chatId = 'conversationId' in room ? room.conversationId : undefined;
  const isTrusted = (participant: Participant) =>
    'bookingId' in room
      ? participant.personId === room.bookingId
      : isTrustedIn(parts, room.conversationId, participant);

  return {
    async prepare() {
      const known = chat.chats.table.get(chatId ?? '');
      if (chatId && !isCallable(parts, chatId)) throw new Refusal('cannot_ring');
      if (known) await chat.outbound.introduce(known);
      return core.keys.current;
    },
    request: (command, data) => core.connection.request(command, data),
    async seal(to, callId, content) {
      if (!isTrusted(to)) throw new Refusal('device_unapproved');
      const header = { class: SIGNAL_CLASS, scope: callId, id: randomId(core.platform.random) };
      const envelope = await core.sealer.sealToDevice({ header, content }, to.personId, to.key);
      if (!envelope) throw new Refusal('device_unapproved');
      return envelope;
    },
    async open(from, callId, delivery) {
      if (!isTrusted(from)) return undefined;
      const expected = { class: SIGNAL_CLASS, scope: callId };
      // A member's device is pinned, and announced in the chat if it is new. A guest's key is not worth keeping.
      if (chatId) await core.pins.ensure([from.personId]);
      const opened = await core.store.transact((tx) =>
        core.sealer.open(delivery, expected, signalSchema, chatId ? tx : undefined),
      );
      return opened.ok ? opened.content : undefined;
    },
    report: (error) => core.lifetime.report(error),
  };
}
