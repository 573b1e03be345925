import { hashedId, sequenceSchema } from '@eme/protocol/core/ids';
import type { MessageContent } from '@eme/protocol/features/chat/content';
import { timerContentSchema, timerDurationSchema } from '@eme/protocol/features/chat/timers';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { defineSettingFamily } from '../../core/setting-keys';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import type { ChatMessage, ChatNotice } from './model';
import type { Outbound } from './outbound';

/**
 * A chat's timer, and the place in the log and the time of the message that set it. It is in the private settings,
 * so that a new device knows it before it can send.
 */
export const timerKeyOf = defineSettingFamily(
  'timer/',
  z.object({
    durationMs: timerDurationSchema,
    seq: sequenceSchema,
    at: z.number(),
    /** The timer before it, if someone else changed that. */
    formerMs: timerDurationSchema,
  }),
  { narrower: 'set' },
);

/** How long a chat's messages last. Any member sets that for all, with a message that announces it. */
export class Timers {
  constructor(
    private readonly core: Pick<Core, 'userId' | 'clock' | 'settings' | 'outbox'>,
    private readonly chats: Chats,
    private readonly outbound: Outbound,
  ) {
    chats.kinds.register(['timer'], { schema: timerContentSchema, isLine: true });
    outbound.deadlineFor = (chatId, id, { kind }) => (kind === 'timer' ? undefined : this.deadlineFor(chatId, id));
    chats.timelines.onWrite((tx, chatId, before, after) => {
      if (after?.type === 'message' && before?.type !== 'message') this.adopt(tx, chatId, after);
      if (after?.type === 'notice' && !before) this.repeatForNewMembers(tx, chatId, after);
    });
  }

  durationIn(chatId: string): number | null {
    return this.core.settings.get(timerKeyOf(chatId))?.durationMs ?? null;
  }

  /** A change that is still in the outbox. */
  unsentIn(chatId: string) {
    const unsent = this.core.outbox.queued<MessageContent>(chatId).map(({ payload }) => payload);
    return unsent.filter((content) => content.kind === 'timer').at(-1);
  }

  /** It takes its turn among the chat's messages, so it holds for all that are written after it. Null turns it off. */
  set(chatId: string, durationMs: number | null) {
    return this.outbound.send(chatId, { kind: 'timer', text: '', durationMs }, { keepDraft: true });
  }

  /** A message that waited while someone else changed the timer lasts no longer than its writer was shown. */
  private deadlineFor(chatId: string, id: string) {
    const { settings, outbox, clock } = this.core;
    const timer = settings.get(timerKeyOf(chatId));
    const isOlder = timer && (outbox.items.get(id)?.queuedAt ?? Infinity) < timer.at;
    const durationMs = Math.min(timer?.durationMs ?? Infinity, (isOlder && timer.formerMs) || Infinity);
    return durationMs === Infinity ? undefined : clock.now() + durationMs;
  }

  private adopt(tx: Transaction, chatId: string, message: ChatMessage) {
    const { senderId, content, seq: ownSeq, at } = message;
    if (content.kind !== 'timer' || message.fromUnlistedDevice) return;
    const { settings } = this.core;
    const seq = Math.min(content.repeats ?? ownSeq, ownSeq);
    const former = settings.get(timerKeyOf(chatId), tx);
    if (seq <= (former?.seq ?? 0)) return;
    const formerMs = senderId === this.core.userId ? null : (former?.durationMs ?? null);
    settings.edit(tx, timerKeyOf(chatId), { durationMs: content.durationMs, seq, at, formerMs });
  }

  /** New members cannot read what came before them, so whoever adds them tells them the timer, or that it is now off. */
  private repeatForNewMembers(tx: Transaction, chatId: string, { notice, byId, at }: ChatNotice) {
    const timer = this.core.settings.get(timerKeyOf(chatId), tx);
    if (!['added', 'let-back-in'].includes(notice) || byId !== this.core.userId || !timer || at < timer.at) return;
    // All of the adder's devices come to the same id, so the server takes it once.
    const id = at.toString(16).padStart(12, '0') + hashedId('timer', chatId).slice(12);
    this.outbound.queue(tx, chatId, { kind: 'timer', text: '', durationMs: timer.durationMs, repeats: timer.seq }, id);
  }
}
