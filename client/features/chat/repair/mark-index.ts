import type { Transaction } from '../../../core/store/transaction';
import { marksOn } from '../marks';
import type { TimelineItem } from '../model';
import type { Timelines } from '../timelines';

/** Part of the stored format. */
const POSITIONS_PER_RECORD = 256;

const recordName = (chatId: string, seq: number) => `marks/${chatId}/${Math.floor(seq / POSITIONS_PER_RECORD)}`;

const seqsOn = (item: TimelineItem | null) =>
  new Set(item?.type === 'message' ? Object.values(item.stamps ?? {}).map(({ seq }) => seq) : []);

/** Finds a mark by its place in the log. A device that missed one knows only that, since its message is named inside the envelope. */
export class MarkIndex {
  onAdded?: (tx: Transaction, chatId: string, seq: number) => void;

  constructor(private readonly timelines: Timelines) {
    timelines.onWrite(async (tx, chatId, before, after) => {
      const [old, now] = [seqsOn(before), seqsOn(after)];
      for (const seq of old) if (!now.has(seq)) await this.write(tx, chatId, seq, undefined);
      for (const seq of now) {
        if (old.has(seq)) continue;
        await this.write(tx, chatId, seq, after?.key);
        this.onAdded?.(tx, chatId, seq);
      }
    });
  }

  /** Undefined also for a mark that a later one has replaced, or whose message is gone. */
  async find(tx: Transaction, chatId: string, seq: number) {
    const key = (await tx.get<Record<number, string>>(recordName(chatId, seq)))?.[seq];
    const message = key === undefined ? undefined : (await this.timelines.find(tx, chatId, key))?.item;
    if (message?.type !== 'message') return undefined;
    const mark = marksOn(message).find((each) => each.seq === seq);
    return mark && { message, mark };
  }

  private async write(tx: Transaction, chatId: string, seq: number, key: string | undefined) {
    const name = recordName(chatId, seq);
    tx.set(name, { ...(await tx.get<Record<number, string>>(name)), [seq]: key });
  }
}
