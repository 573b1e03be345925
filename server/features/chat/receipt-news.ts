import { joinReceipts, receiptEvent, receiptPauseMs, type Receipt } from '@eme/protocol/features/chat/receipts';
import type { FanOut } from '../../core/socket/fan-out';
import { isCrowd } from './seats';

interface News {
  /** The receipts that have grown, by member. */
  receipts: Map<string, Receipt>;
  sharingIds: Set<string>;
}

/** Each receipt joined with all that come before it. */
function runningJoins(receipts: Receipt[]) {
  let joined: Receipt | undefined;
  return receipts.map((receipt) => (joined = joined ? joinReceipts([joined, receipt]) : receipt));
}

/**
 * Members see the others' receipts joined into one. So however many report, each is sent one event for all of them, and a
 * large group then rests before its next.
 */
export class ReceiptNews {
  private readonly resting = new Map<string, { timer: NodeJS.Timeout; news?: News }>();

  constructor(private readonly fanOut: FanOut) {}

  add(conversationId: string, news: News) {
    const rest = this.resting.get(conversationId);
    if (rest) {
      const receipts = new Map([...(rest.news?.receipts ?? []), ...news.receipts]);
      rest.news = { ...news, receipts };
      return;
    }
    this.tell(conversationId, news);
    const pauseMs = receiptPauseMs(news.sharingIds.size);
    if (pauseMs > 0) this.resting.set(conversationId, { timer: setTimeout(() => this.wake(conversationId), pauseMs) });
  }

  /** Devices on other servers stay connected, so they would not fetch what is still held here. */
  stop() {
    for (const [conversationId, { timer, news }] of this.resting) {
      clearTimeout(timer);
      if (news) this.tell(conversationId, news);
    }
    this.resting.clear();
  }

  private wake(conversationId: string) {
    const news = this.resting.get(conversationId)?.news;
    this.resting.delete(conversationId);
    if (news) this.add(conversationId, news);
  }

  private tell(conversationId: string, { receipts, sharingIds }: News) {
    const send = (userIds: string[], receipt: Receipt) =>
      this.fanOut.tell(userIds, receiptEvent, { conversationId, receipt }, isCrowd(sharingIds));
    const fromStart = runningJoins([...receipts.values()]);
    const fromEnd = runningJoins([...receipts.values()].reverse()).reverse();
    const silentIds = [...sharingIds].filter((userId) => !receipts.has(userId));
    send(silentIds, fromEnd[0] as Receipt);
    // A member's own receipt must not tell them that their message has been read.
    [...receipts.keys()].forEach((userId, index) => {
      const others = [fromStart[index - 1], fromEnd[index + 1]].filter((receipt) => receipt !== undefined);
      if (others.length > 0 && sharingIds.has(userId)) send([userId], joinReceipts(others));
    });
  }
}
