import { parseOrRefuse } from '@eme/protocol/core/errors';
import { pinContentSchema, type PinContent } from '@eme/protocol/features/chat/content';
import { MAX_PINNED_MESSAGES } from '@eme/protocol/features/chat/messages';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import type { Arrivals } from './arrivals';
import type { Chats } from './chats';
import { changeMessage } from './message-changes';
import type { TimelineItem } from './model';
import type { Outbound } from './outbound';

type OutgoingPin = PinContent & { chatId: string };

const queueOf = (chatId: string) => `pin/${chatId}`;
const pinSeqOf = (item: TimelineItem | null) => (item?.type === 'message' ? item.pinSeq : undefined);

/** Any member pins a message for all. The pin is part of the message, so it goes wherever the message goes. */
export class PinnedMessages {
  /** Each chat's pinned messages, the last pinned first. */
  readonly table: Table<{ key: string; seq: number }[]>;
  private readonly enqueue;

  constructor(
    private readonly core: Pick<Core, 'store' | 'outbox'>,
    private readonly chats: Chats,
    arrivals: Arrivals,
    private readonly outbound: Outbound,
  ) {
    this.table = core.store.table('pinned-messages', 4);
    this.enqueue = core.outbox.define<OutgoingPin>(
      'pin',
      ({ id, payload: { chatId, ...content } }) =>
        outbound.transmitAbout(content.key, { class: 'pin', scope: chatId, id }, content),
      { untiring: true },
    );
    arrivals.onMark('pin', pinContentSchema, ({ isPinned }, stamp) => ({ ...stamp, type: 'pin', value: isPinned }));
    chats.timelines.onWrite((tx, chatId, before, after) => this.follow(tx, chatId, before, after));
  }

  /** The keys of a chat's pinned messages, with this user's changes that are still to be sent. */
  keysIn(chatId: string): string[] {
    let keys = (this.table.get(chatId) ?? []).map(({ key }) => key);
    for (const { payload } of this.core.outbox.queued<OutgoingPin>(queueOf(chatId))) {
      const others = keys.filter((key) => key !== payload.key);
      keys = payload.isPinned ? [payload.key, ...others].slice(0, MAX_PINNED_MESSAGES) : others;
    }
    return keys;
  }

  isUnsent(chatId: string, key: string) {
    return this.core.outbox.queued<OutgoingPin>(queueOf(chatId)).some(({ payload }) => payload.key === key);
  }

  /** Past the limit, the message that was pinned first is unpinned. */
  setPinned(chatId: string, key: string, isPinned: boolean) {
    return attempt(async () => {
      const content = parseOrRefuse(pinContentSchema, { key, isPinned });
      this.outbound.checkWritable(chatId);
      await this.core.store.transact((tx) => this.queue(tx, chatId, content));
    });
  }

  queue(tx: Transaction, chatId: string, content: PinContent) {
    this.enqueue(tx, { id: this.chats.newId(), queue: queueOf(chatId), payload: { ...content, chatId } });
  }

  private follow(tx: Transaction, chatId: string, before: TimelineItem | null, after: TimelineItem | null) {
    const [key, seq] = [(after ?? before)?.key, pinSeqOf(after)];
    if (!key || seq === pinSeqOf(before)) return;
    const others = (this.table.get(chatId, tx) ?? []).filter((pin) => pin.key !== key);
    const pins = (seq === undefined ? others : [...others, { key, seq }]).sort((a, b) => b.seq - a.seq);
    if (pins.length === 0) return this.table.remove(tx, chatId);
    this.table.put(tx, chatId, pins.slice(0, MAX_PINNED_MESSAGES));
    const pushedOut = pins[MAX_PINNED_MESSAGES];
    if (!pushedOut) return;
    // Not at once, since the timeline is in the middle of a write.
    tx.beforeCommit(async () => {
      if (!this.table.get(chatId, tx)?.some((pin) => pin.key === pushedOut.key))
        await changeMessage(tx, this.chats, chatId, pushedOut.key, { type: 'pin', seq: pushedOut.seq, value: false });
    });
  }
}
