import { callEndedEvent, type EndedCall } from '@eme/protocol/features/calls/api';
import type { CallKind } from '@eme/protocol/features/calls/call';
import { muteKeyOf, type CallRecord } from '../chat/model';
import { isCallable } from './account-signalling';
import type { CallParts } from './parts';

export type CallLineNeeds = 'logs' | 'notices' | 'settings';

declare module '../../core/notices' {
  interface NoticeSubjects {
    'missed-call': { chatId: string; callerId: string; callKind: CallKind };
  }
}

export const missedThreadOf = (chatId: string) => `missed-call/${chatId}`;

function resultFor(userId: string, call: EndedCall): CallRecord['result'] | undefined {
  if (call.joinedIds.includes(userId)) return call.outcome;
  if (call.declinedIds.includes(userId)) return 'declined';
  return call.missedIds.includes(userId) ? 'missed' : undefined;
}

/** Writes a line into the chat for each call that has ended, and notifies of a missed one. */
export function writeCallLines(parts: CallParts<CallLineNeeds>) {
  const { core, chat, relations } = parts;
  const { chats } = chat;
  core.logs.on(callEndedEvent, {
    prepare: (entries) => chats.ensure(entries.map(({ logId }) => logId)),
    async apply(tx, { logId: chatId, at, data }) {
      const { id: key, kind, durationMs, callerId } = data;
      const result = resultFor(core.userId, data);
      if (!result || chats.table.get(chatId, tx)?.state !== 'active') return;
      if (await chats.timelines.hasSeen(tx, chatId, key)) return;
      await chats.add(tx, chatId, { type: 'call', key, at, kind, result, durationMs });

      const thread = missedThreadOf(chatId);
      if (result !== 'missed') return core.notices.clear(tx, thread);
      const isWanted = !core.settings.get(muteKeyOf(chatId)) && relations.stanceTo(callerId, tx) !== 'blocked';
      if (isWanted && isCallable(parts, chatId))
        core.notices.show(tx, { thread, kind: 'other', type: 'missed-call', chatId, callerId, callKind: kind });
    },
  });
}
