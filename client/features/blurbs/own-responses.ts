import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { blurbRespondedToIn, RESPONSE_CLASS, responseSlotFor } from '@eme/protocol/features/blurbs/api';
import type { ResponseContent } from '@eme/protocol/features/blurbs/content';
import type { Core } from '../../core/core';
import type { OutboxItem } from '../../core/outbox';
import { retryOnConflict } from '../../core/sealed-state';
import type { Transaction } from '../../core/store/transaction';
import type { Feed } from './feed';
import type { Blurb, StateTables } from './state-tables';

export type ResponseChange = Partial<ResponseContent>;

interface QueuedResponse {
  authorId: string;
  blurbId: string;
  /** Missing when a response that the server lost is only sent again. */
  change?: ResponseChange;
}

const NO_RESPONSE: ResponseContent = { emoji: null, seen: false };

export type OwnResponsesNeeds = Pick<
  Core,
  'clock' | 'deviceId' | 'lifetime' | 'outbox' | 'platform' | 'states' | 'store' | 'sync' | 'userId'
>;

/** Takes the user's reactions, answers and votes to the server, and again if a restore has lost them. */
export class OwnResponses {
  private readonly enqueue;

  constructor(
    private readonly core: OwnResponsesNeeds,
    private readonly tables: StateTables,
    private readonly feed: Feed,
  ) {
    this.enqueue = core.outbox.define<QueuedResponse>(RESPONSE_CLASS, (item) => this.send(item), { untiring: true });
    tables.blurbs.changed.listen((before, after) => {
      if (after && this.lostTo(after)) this.sendLostAgain();
      if (!before || before.id === after?.id || this.waitingFor(before).length === 0) return;
      const dropping = core.store.transact((tx) =>
        this.waitingFor(before).forEach(({ id }) => core.outbox.remove(tx, id)),
      );
      core.lifetime.background(dropping);
    });
    core.sync.onRestored((restoredTo) => core.store.transact((tx) => this.keepLost(tx, restoredTo)));
    core.sync.finished.listen(() => this.sendLostAgain());
  }

  /** It counts what is still waiting to go out. */
  to(blurb: Blurb): ResponseContent & { isWaiting: boolean } {
    const changes = this.waitingFor(blurb).flatMap(({ payload }) => payload.change ?? []);
    const isWaiting = changes.some((change) => !change.seen) || this.lostTo(blurb) !== undefined;
    return { ...this.withWaiting(blurb, this.sentTo(blurb)), isWaiting };
  }

  change(tx: Transaction, blurb: Blurb, change: ResponseChange) {
    if (!this.feed.blurbOf(blurb.ownerId, blurb.id)) throw new Refusal('not_found');
    // The server refuses the change until it has the blurb back.
    const lost = this.tables.lostResponses.get(responseSlotFor(blurb), tx);
    if (lost?.id === blurb.id)
      this.tables.lostResponses.patch(tx, lost.slot, { content: { ...lost.content, ...change } });
    this.queue(tx, blurb, change);
  }

  private queue(tx: Transaction, blurb: Blurb, change?: ResponseChange) {
    const id = randomId(this.core.platform.random);
    const payload = { authorId: blurb.ownerId, blurbId: blurb.id, change };
    this.enqueue(tx, { id, queue: responseSlotFor(blurb), payload });
  }

  private waitingFor(blurb: Pick<Blurb, 'id' | 'ownerId' | 'slot'>) {
    return this.core.outbox
      .queued<QueuedResponse>(responseSlotFor(blurb))
      .filter(({ payload }) => payload.blurbId === blurb.id);
  }

  private withWaiting(blurb: Pick<Blurb, 'id' | 'ownerId' | 'slot'>, content: ResponseContent) {
    return this.waitingFor(blurb).reduce((all, { payload }) => ({ ...all, ...payload.change }), content);
  }

  private sentTo(blurb: Blurb) {
    return this.lostTo(blurb) ?? this.heldTo(blurb) ?? NO_RESPONSE;
  }

  private heldTo(blurb: Blurb) {
    const held = this.tables.responses.currentOf(this.core.userId, responseSlotFor(blurb));
    return held?.id === blurb.id ? held.content : undefined;
  }

  /** What the server has lost, unless another of the user's devices has a later word. */
  private lostTo(blurb: Blurb) {
    const lost = this.tables.lostResponses.get(responseSlotFor(blurb));
    const isLatest = lost?.id === blurb.id && (lost.content.writtenAt ?? 0) >= (this.heldTo(blurb)?.writtenAt ?? 0);
    return isLatest ? lost.content : undefined;
  }

  /** They are kept apart, since the blurb may be lost too, and then it comes back only when its author does. */
  private keepLost(tx: Transaction, restoredTo: number) {
    const { responses, lostResponses } = this.tables;
    for (const row of responses.rowsOf(this.core.userId)) {
      const live = responses.liveIn(row);
      if (live?.senderDeviceId !== this.core.deviceId || row.revision <= restoredTo) continue;
      const blurb = { ...blurbRespondedToIn(live.slot), id: live.id };
      lostResponses.put(tx, live.slot, { ...live, content: this.withWaiting(blurb, live.content) });
    }
  }

  private sendLostAgain() {
    const { lostResponses } = this.tables;
    if (lostResponses.all().length === 0) return;
    const queueing = this.core.store.transact((tx) => {
      for (const { slot, id } of lostResponses.all(tx)) {
        const blurb = this.feed.blurbOf(blurbRespondedToIn(slot).ownerId, id);
        if (blurb) this.queue(tx, blurb);
      }
    });
    this.core.lifetime.background(queueing);
  }

  /** A change is laid over the response as the server has it, so a vote on one device keeps a reaction from another. */
  private async send({ queue: slot, payload: { authorId, blurbId, change } }: OutboxItem<QueuedResponse>) {
    const { clock, states, store, userId } = this.core;
    const { responses, lostResponses } = this.tables;
    let onServer: number | undefined;
    const write = async () => {
      const blurb = this.feed.blurbOf(authorId, blurbId);
      if (!blurb) return;
      const content = change ? { ...this.sentTo(blurb), ...change, writtenAt: clock.now() } : this.lostTo(blurb);
      if (!content) return store.transact((tx) => lostResponses.remove(tx, slot));
      const value = { id: blurbId, slot, expiresAt: blurb.expiresAt, content };
      const { replaces, after } = responses.basisOf(slot);
      const written = await states.write({
        ...value,
        replaces: onServer ?? replaces,
        after,
        userIds: [userId, authorId],
      });
      await store.transact((tx) => {
        lostResponses.remove(tx, slot);
        return responses.record(tx, written.revision, value);
      });
    };
    const catchUp = (claimed?: number) => {
      onServer = claimed;
      return this.tables.catchUp();
    };
    try {
      await retryOnConflict({ write, catchUp });
    } catch (error) {
      // The blurb went first.
      if (!isRefusal(error, 'not_found')) throw error;
    }
  }
}
