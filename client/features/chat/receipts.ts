import { chunk } from '@eme/protocol/core/collections';
import {
  listReceiptsEndpoint,
  receiptEvent,
  RECEIPTS_PER_REPORT,
  reportPositionsCommand,
  type Position,
} from '@eme/protocol/features/chat/receipts';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';

/** Long enough to join "delivered" and "read" for an open chat, and a burst of messages, into one report. */
const REPORT_DELAY_MS = 100;

const isAhead = (a: Position, b: Position) => a.delivered > b.delivered || a.read > b.read;

/** Delivered and read positions: state that only moves forward, reported in batches. */
export class Receipts {
  private readonly unreported = new Set<string>();
  private scheduled = false;

  constructor(
    private readonly core: Core,
    private readonly chats: Chats,
  ) {
    core.sync.onEvent(receiptEvent, ({ conversationId, userId, ...position }) =>
      core.store.transact(async (tx) => {
        if (userId === core.userId) await this.readUpTo(tx, conversationId, position.read);
        else this.noteTheirs(tx, conversationId, position);
      }),
    );
    core.sync.afterLogs(() => this.catchUp());
  }

  markRead(chatId: string) {
    return attempt(() =>
      this.core.store.transact(async (tx) => {
        const chat = this.chats.table.get(chatId, tx);
        if (chat?.state !== 'active' || chat.mine.read >= chat.mine.delivered) return;
        await this.readUpTo(tx, chatId, chat.mine.delivered);
        this.reportAfter(tx, chatId);
      }),
    );
  }

  /** For a message from someone else that this device now holds. */
  noteDelivered(tx: Transaction, chatId: string, seq: number) {
    const mine = this.chats.table.get(chatId, tx)?.mine;
    if (!mine || seq <= mine.delivered) return;
    this.chats.table.patch(tx, chatId, { mine: { ...mine, delivered: seq } });
    this.reportAfter(tx, chatId);
  }

  private async readUpTo(tx: Transaction, chatId: string, read: number) {
    const chat = this.chats.table.get(chatId, tx);
    if (!chat || read <= chat.mine.read) return;
    this.chats.table.patch(tx, chatId, { mine: { ...chat.mine, read } });
    if (read >= chat.mine.delivered) this.chats.table.patch(tx, chatId, { unread: 0 });
    else await this.chats.summarize(tx, chatId);
  }

  private noteTheirs(tx: Transaction, chatId: string, { delivered, read }: Position) {
    const known = this.chats.table.get(chatId, tx)?.theirs;
    if (!known || !isAhead({ delivered, read }, known)) return;
    const theirs = { delivered: Math.max(delivered, known.delivered), read: Math.max(read, known.read) };
    this.chats.table.patch(tx, chatId, { theirs });
  }

  private async catchUp() {
    const listed = await this.core.api.listAll(listReceiptsEndpoint);
    await this.core.store.transact(async (tx) => {
      for (const { conversationId, mine, theirs } of listed) {
        await this.readUpTo(tx, conversationId, mine.read);
        this.noteTheirs(tx, conversationId, theirs);
        const chat = this.chats.table.get(conversationId, tx);
        if (chat && isAhead(chat.mine, mine)) this.reportAfter(tx, conversationId);
      }
    });
  }

  private reportAfter(tx: Transaction, chatId: string) {
    tx.afterCommit(() => {
      this.unreported.add(chatId);
      if (this.scheduled) return;
      this.scheduled = true;
      this.core.lifetime.after(REPORT_DELAY_MS, () => this.core.lifetime.background(this.report()));
    });
  }

  /** A report that is lost is made again by the next sync, which compares positions with the server's. */
  readonly report = coalesce(async () => {
    this.scheduled = false;
    const reports = [...this.unreported].flatMap((conversationId) => {
      const chat = this.chats.table.get(conversationId);
      return chat?.state === 'active' ? { conversationId, ...chat.mine } : [];
    });
    this.unreported.clear();
    for (const some of chunk(reports, RECEIPTS_PER_REPORT))
      await this.core.connection.request(reportPositionsCommand, some);
  });
}
