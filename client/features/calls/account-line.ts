import { deviceIdOf } from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import type { Room } from '@eme/protocol/features/calls/api';
import type { Seat } from '@eme/protocol/features/calls/call';
import { SIGNAL_CLASS, signalSchema } from '@eme/protocol/features/calls/signal';
import { isContact } from '@eme/protocol/features/people/api';
import type { Core } from '../../core/core';
import type { ChatFeature } from '../chat/chat';
import { isMemberOf, peerIdOf } from '../chat/model';
import type { Relations } from '../people/relations';
import type { Verification } from '../trust/verification';
import type { CallLine } from './live-call';

export interface CallParts {
  core: Core;
  chat: ChatFeature;
  relations: Relations;
  verification: Verification;
}

/** A contact's chat, or a group that the user has accepted. */
export function isCallable({ core, chat, relations }: CallParts, chatId: string) {
  const known = chat.chats.table.get(chatId);
  if (known?.state !== 'active' || !isMemberOf(known, core.userId)) return false;
  const peerId = peerIdOf(known, core.userId);
  return !peerId || isContact(relations.table.get(peerId));
}

export const isTrustedIn = ({ chat, verification }: CallParts, chatId: string, { personId, key }: Seat) =>
  chat.chats.table.get(chatId)?.memberIds.includes(personId) === true &&
  !verification.awaitsApproval(personId, deviceIdOf(key.identityKey));

export function accountLine(parts: CallParts, room: Room): CallLine {
  const { core, chat } = parts;
  const chatId = 'conversationId' in room ? room.conversationId : undefined;
  const isTrusted = (seat: Seat) =>
    'bookingId' in room ? seat.personId === room.bookingId : isTrustedIn(parts, room.conversationId, seat);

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
