import { chunk } from '@eme/protocol/core/collections';
import { covers, unite, upTo } from '@eme/protocol/features/chat/ranges';
import {
  joinReceipts,
  listReceiptsEndpoint,
  receiptEvent,
  receiptOf,
  receiptPauseMs,
  RECEIPTS_PER_REPORT,
  REPORT_DELAY_MS,
  reportReceiptsCommand,
  saysAllOf,
  type Receipt,
  type ReceiptReport,
} from '@eme/protocol/features/chat/receipts';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import type { Chat } from './model';

const reportOf = ({ id, mine, opened = [], seen = [] }: Chat): ReceiptReport => ({
  conversationId: id,
  receipt: receiptOf(upTo(opened, mine.delivered), seen),
  readUpTo: mine.read,
});

/** Tells the other members which entries this device has opened and shown, and learns the same of theirs. */
export class Receipts {
  /** While this is false, what the user reads is told only to their own devices. */
  sharesReading = () => true;
  private readonly unreported = new Set<string>();
  /** When each chat may next be reported, in elapsed time. */
  private readonly restsUntil = new Map<string, number>();

  constructor(
    private readonly core: Pick<Core, 'userId' | 'platform' | 'store' | 'api' | 'sync' | 'connection' | 'lifetime'>,
    private readonly chats: Chats,
  ) {
    core.sync.onEvent(receiptEvent, ({ conversationId, userId, receipt, readUpTo = 0 }) =>
      core.store.transact(async (tx) => {
        if (userId === core.userId) await this.readUpTo(tx, conversationId, readUpTo);
        else this.noteTheirs(tx, conversationId, receipt);
      }),
    );
    core.sync.afterLogs(() => this.catchUp());
  }

  /** Everything that this device holds is read, or everything as far as `upToSeq`. */
  markRead(chatId: string, upToSeq = Infinity) {
    return attempt(() =>
      this.core.store.transact(async (tx) => {
        const chat = this.chats.table.get(chatId, tx);
        if (chat?.state !== 'active') return;
        const { mine, opened = [], seen = [] } = chat;
        const last = Math.min(upToSeq, mine.delivered);
        const shown = this.sharesReading() ? upTo(opened, last) : [];
        if (last <= mine.read && covers(seen, shown)) return;
        this.chats.table.patch(tx, chatId, { seen: unite(seen, shown) });
        await this.readUpTo(tx, chatId, last);
        this.reportAfter(tx, chatId);
      }),
    );
  }

  /** For any entry that this device has opened. Naming those that are no messages too keeps the gaps few. */
  noteOpened(tx: Transaction, chatId: string, seq: number) {
    const chat = this.chats.table.get(chatId, tx);
    if (!chat) return;
    this.chats.table.patch(tx, chatId, { opened: unite(chat.opened ?? [], [[seq, seq]]) });
    if (seq <= chat.mine.delivered) this.reportAfter(tx, chatId);
  }

  /** For a message from someone else that this device now holds. */
  noteDelivered(tx: Transaction, chatId: string, seq: number) {
    const mine = this.chats.table.get(chatId, tx)?.mine;
    if (mine && seq > mine.delivered) this.chats.table.patch(tx, chatId, { mine: { ...mine, delivered: seq } });
    this.noteOpened(tx, chatId, seq);
  }

  private async readUpTo(tx: Transaction, chatId: string, read: number) {
    const chat = this.chats.table.get(chatId, tx);
    if (!chat || read <= chat.mine.read) return;
    this.chats.table.patch(tx, chatId, { mine: { ...chat.mine, read } });
    if (read >= chat.mine.delivered) this.chats.table.patch(tx, chatId, { unread: 0 });
    else await this.chats.summarize(tx, chatId);
  }

  private noteTheirs(tx: Transaction, chatId: string, receipt: Receipt) {
    const known = this.chats.table.get(chatId, tx)?.theirs;
    if (known && !saysAllOf(known, receipt))
      this.chats.table.patch(tx, chatId, { theirs: joinReceipts([known, receipt]) });
  }

  private async catchUp() {
    const listed = await this.core.api.listAll(listReceiptsEndpoint);
    await this.core.store.transact(async (tx) => {
      for (const { conversationId, receipt, readUpTo, theirs } of listed) {
        await this.readUpTo(tx, conversationId, readUpTo);
        this.noteTheirs(tx, conversationId, theirs);
        const chat = this.chats.table.get(conversationId, tx);
        if (chat && (chat.mine.read > readUpTo || !saysAllOf(receipt, reportOf(chat).receipt)))
          this.reportAfter(tx, conversationId);
      }
    });
  }

  private reportAfter(tx: Transaction, chatId: string) {
    tx.afterCommit(() => {
      if (this.unreported.has(chatId)) return;
      this.unreported.add(chatId);
      const { lifetime, platform } = this.core;
      const restMs = (this.restsUntil.get(chatId) ?? -Infinity) - platform.elapsed();
      lifetime.after(Math.max(REPORT_DELAY_MS, restMs), () => {
        if (this.unreported.has(chatId)) lifetime.background(this.report());
      });
    });
  }

  /** A report that is lost is made again by the next sync, which compares receipts with the server's. */
  readonly report = coalesce(async () => {
    const reports = [...this.unreported].flatMap((conversationId) => {
      const chat = this.chats.table.get(conversationId);
      if (chat?.state !== 'active') return [];
      this.restsUntil.set(conversationId, this.core.platform.elapsed() + receiptPauseMs(chat.memberIds.length));
      return reportOf(chat);
    });
    this.unreported.clear();
    for (const some of chunk(reports, RECEIPTS_PER_REPORT))
      await this.core.connection.request(reportReceiptsCommand, some);
  });
}
