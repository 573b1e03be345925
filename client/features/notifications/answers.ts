import type { ErrorCode } from '@eme/protocol/core/errors';
import { isBlank } from '@eme/protocol/core/text';
import { textContentSchema } from '@eme/protocol/features/chat/content';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { StoredValue } from '../../core/store/stored-value';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import type { ChatFeature } from '../chat';

declare module '../../core/notices' {
  interface NoticeSubjects {
    'unsent-reply': { chatId: string; reason: ErrorCode | 'too_long' };
  }
}

export type AnswerNeeds = 'store' | 'notices' | 'outbox' | 'lifetime';

const REMEMBERED_ANSWERS = 50;

export const unsentThreadOf = (chatId: string) => `unsent-reply/${chatId}`;

/** Reply and Mark as read, from a watch or the lock screen. No screen is open then, so a failure is a notification. */
export class Answers {
  private readonly answered: StoredValue<string[]>;
  /** The replies that are in the outbox, by message id. */
  private readonly replies: Table<{ chatId: string; isReported: boolean }>;

  constructor(
    private readonly core: Pick<Core, AnswerNeeds>,
    private readonly chat: Pick<ChatFeature, 'chats' | 'outbound' | 'receipts' | 'drafts'>,
  ) {
    this.answered = core.store.value<string[]>('answered-notices', []);
    this.replies = core.store.table('notice-replies');
    core.outbox.items.rows.subscribe(() => this.replies.entries().size > 0 && core.lifetime.background(this.review()));
  }

  async take(id: string, chatId: string, text: string) {
    const { store, notices } = this.core;
    const { outbound, receipts, chats, drafts } = this.chat;
    if (chats.table.get(chatId)?.state !== 'active') return;
    const isNew = await store.transact((tx) => {
      if (this.answered.get(tx).includes(id)) return false;
      this.answered.set(tx, [...this.answered.get(tx), id].slice(-REMEMBERED_ANSWERS));
      notices.clear(tx, chatId);
      if (isBlank(text)) return true;
      const content = textContentSchema.safeParse({ kind: 'text', text }).data;
      if (content) this.replies.put(tx, outbound.queue(tx, chatId, content), { chatId, isReported: false });
      else {
        drafts.append(tx, chatId, text);
        this.report(tx, chatId, 'too_long');
      }
      return true;
    });
    if (isNew) await receipts.markRead(chatId);
  }

  /** Reports each reply that has been refused, or waits behind a message that was. Its text stays in the chat. */
  readonly review = coalesce(() => {
    const { store, outbox, notices } = this.core;
    return store.transact((tx) => {
      for (const [id, { chatId, isReported }] of this.replies.entries(tx)) {
        const reason = outbox.queued(chatId, tx)[0]?.reason;
        if (!outbox.items.get(id, tx)) {
          this.replies.remove(tx, id);
          if (isReported) notices.clear(tx, unsentThreadOf(chatId));
        } else if (reason && !isReported) {
          this.replies.patch(tx, id, { isReported: true });
          this.report(tx, chatId, reason);
        }
      }
    });
  });

  private report(tx: Transaction, chatId: string, reason: ErrorCode | 'too_long') {
    this.core.notices.show(tx, { thread: unsentThreadOf(chatId), kind: 'other', type: 'unsent-reply', chatId, reason });
  }
}
