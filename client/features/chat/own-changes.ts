import { DAY } from '@eme/protocol/core/time';
import { REPAIR_WINDOW_MS } from '@eme/protocol/features/chat/repair';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';
import { marksOn } from './marks';
import type { TimelineItem } from './model';
import type { Timelines } from './timelines';

export interface OwnChange {
  chatId: string;
  /** The message that was changed. */
  key: string;
  at: number;
}

const dayOf = (time: number) => Math.floor(time / DAY);
const recordName = (day: number) => `own-changes/${day}`;

/** Which messages the user has edited, deleted or marked, by day. After a restore, that finds them without reading every chat. */
export class OwnChanges {
  constructor(
    private readonly core: Pick<Core, 'userId' | 'clock'>,
    timelines: Timelines,
  ) {
    timelines.onWrite(async (tx, chatId, before, after) => {
      if (!after) return;
      const at = this.timeOfChange(before, after);
      if (at <= core.clock.now() - REPAIR_WINDOW_MS) return;
      const { key } = after;
      const others = (await tx.get<OwnChange[]>(recordName(dayOf(at))))?.filter((each) => each.key !== key);
      tx.set(recordName(dayOf(at)), [...(others ?? []), { chatId, key, at }]);
    });
  }

  /** Oldest first, as far back as anything is sealed again. */
  async since(tx: Transaction, time: number) {
    const now = this.core.clock.now();
    const changes: OwnChange[] = [];
    for (let day = dayOf(Math.max(time, now - REPAIR_WINDOW_MS)); day <= dayOf(now); day++)
      changes.push(...((await tx.get<OwnChange[]>(recordName(day))) ?? []));
    return changes.filter(({ at }) => at >= time).sort((a, b) => a.at - b.at);
  }

  /** 0 if the user did nothing. */
  private timeOfChange(before: TimelineItem | null, after: TimelineItem) {
    const { userId, clock } = this.core;
    if (after.type === 'deleted') return after.senderId === userId && before?.type === 'message' ? clock.now() : 0;
    const latestIn = (item: TimelineItem | null) =>
      item?.type === 'message'
        ? Math.max((item.senderId === userId && item.editedAt) || 0, ...marksOn(item).map(({ sent }) => sent?.at ?? 0))
        : 0;
    return latestIn(after) > latestIn(before) ? latestIn(after) : 0;
  }
}
