import { callEndedEvent, type EndedCall } from '@eme/protocol/features/calls/api';
import type { CallKind } from '@eme/protocol/features/calls/call';
import type { Transaction } from '../../core/store/transaction';
import type { CallRecord } from '../chat';
import { isCallable } from './account-signalling';
import type { CallParts } from './parts';

export type CallLineNeeds = 'logs' | 'notices' | 'store' | 'lifetime';

declare module '../../core/notices' {
  interface NoticeSubjects {
    /** It goes once the chat is read as far as `seq`, which version 0.1.0 did not store. */
    'missed-call': { chatId: string; callerId: string; callKind: CallKind; seq?: number };
  }
}

export const missedThreadOf = (chatId: string) => `missed-call/${chatId}`;

function resultFor(userId: string, call: EndedCall): CallRecord['result'] | undefined {
  // Others in a group may have talked while this person reached nobody.
  if (call.outcome === 'answered' && call.spentMs?.[userId] === 0) return 'unconnected';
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
    async apply(tx, { logId: chatId, seq, at, data }) {
      const { id: key, kind, callerId, startedAt } = data;
      const durationMs = data.spentMs?.[core.userId] ?? data.durationMs;
      const result = resultFor(core.userId, data);
      if (!result || chats.table.get(chatId, tx)?.state !== 'active') return;
      if (await chats.timelines.hasSeen(tx, chatId, key)) return;
      await chats.add(tx, chatId, { type: 'call', key, seq, at, kind, result, durationMs, callerId, startedAt });

      const thread = missedThreadOf(chatId);
      if (result !== 'missed') return core.notices.clear(tx, thread);
      // A missed call is unread until the chat is read past it, like a message.
      chat.receipts.noteDelivered(tx, chatId, seq);
      const isWanted = !chats.isMuted(chatId) && relations.stanceTo(callerId, tx) !== 'blocked';
      if (isWanted && seq > (chats.table.get(chatId, tx)?.mine.read ?? 0) && isCallable(parts, chatId))
        core.notices.show(tx, { thread, kind: 'other', type: 'missed-call', chatId, callerId, callKind: kind, seq });
    },
  });

  // The chat may be read on another device.
  chats.table.rows.subscribe((rows) => {
    for (const notice of core.notices.table.all()) {
      if (notice.type !== 'missed-call' || (notice.seq ?? Infinity) > (rows.get(notice.chatId)?.mine.read ?? 0))
        continue;
      const isStill = (tx: Transaction) => core.notices.table.get(notice.thread, tx) === notice;
      core.lifetime.background(core.store.transact((tx) => isStill(tx) && core.notices.clear(tx, notice.thread)));
    }
  });
}
