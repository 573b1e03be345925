import { blurbRespondedToIn } from '@eme/protocol/features/blurbs/api';
import type { ResponseContent } from '@eme/protocol/features/blurbs/content';
import { Signal } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { Table } from '../../core/store/table';
import type { Answers } from './answers';
import type { Feed } from './feed';
import { markOf, type SeenMarks } from './seen-marks';
import type { StateValue } from './state-table';
import type { Blurb, StateTables } from './state-tables';

export interface BlurbAlert {
  /** `post` is a new blurb from a friend whom the user follows. `answer` is "I'm in" to the user's plan. */
  type: 'mention' | 'post' | 'reaction' | 'answer';
  userId: string;
  blurbId: string;
  /** The blurb's text, or the emoji. */
  text: string;
}

type ResponseValue = StateValue<ResponseContent>;

/** Decides what about blurbs is worth a notification. Posting by itself notifies nobody. */
export class Alerts {
  readonly raised = new Signal<[BlurbAlert]>();
  /** The deadline of each blurb that has alerted, so that no later version of it does so again. */
  private readonly alerted: Table<number>;

  constructor(
    private readonly core: Pick<Core, 'clock' | 'lifetime' | 'store' | 'userId'>,
    tables: StateTables,
    private readonly feed: Feed,
    private readonly seenMarks: SeenMarks,
    private readonly answers: Answers,
  ) {
    this.alerted = core.store.table('blurb-alerted');
    tables.blurbs.changed.listen((before, after) => after && this.onBlurb(after, before));
    tables.responses.changed.listen((before, after) => after && this.onResponse(after, before));
  }

  /** The alert as it should read now, or undefined once it is over. */
  renewed(alert: BlurbAlert): BlurbAlert | undefined {
    const { type, userId, blurbId } = alert;
    if (type === 'mention' || type === 'post') {
      const blurb = this.feed.blurbOf(userId, blurbId);
      if (!blurb || this.seenMarks.has(type === 'post' ? 'blurb' : 'mention', blurb)) return undefined;
      return blurb.content.text === alert.text ? alert : { ...alert, text: blurb.content.text };
    }
    const own = this.feed.blurbOf(this.core.userId, blurbId);
    const response = own && this.answers.responseFrom(userId, own);
    if (!own || !(type === 'reaction' ? response?.emoji : response?.answer === 'in')) return undefined;
    return type === 'reaction' || own.content.text === alert.text ? alert : { ...alert, text: own.content.text };
  }

  private onBlurb(blurb: Blurb, before?: Blurb) {
    const { feed } = this;
    const earlier = before?.id === blurb.id ? before : undefined;
    if (blurb.ownerId === this.core.userId || feed.isMuted(blurb.ownerId)) return;
    if (feed.mentionsMe(blurb)) {
      if (!feed.mentionsMe(earlier)) this.raiseOnce('mention', blurb);
    } else if (!earlier && feed.isFollowed(blurb.ownerId) && feed.blurbOf(blurb.ownerId)?.id === blurb.id) {
      this.raiseOnce('post', blurb);
    }
  }

  private onResponse({ ownerId: userId, id: blurbId, slot, content }: ResponseValue, before?: ResponseValue) {
    if (userId === this.core.userId || blurbRespondedToIn(slot).ownerId !== this.core.userId) return;
    const earlier = before?.id === blurbId ? before.content : undefined;
    if (content.emoji && content.emoji !== earlier?.emoji)
      this.raise({ type: 'reaction', userId, blurbId, text: content.emoji });
    if (
      content.answer === 'in' &&
      earlier?.answer !== 'in' &&
      this.feed.blurbOf(this.core.userId, blurbId)?.content.plan
    )
      this.raise({ type: 'answer', userId, blurbId, text: '' });
  }

  private raiseOnce(type: 'mention' | 'post', { id: blurbId, ownerId: userId, content, expiresAt = 0 }: Blurb) {
    const { store, lifetime, clock } = this.core;
    const noting = store.transact((tx) => {
      const key = markOf(type, blurbId);
      if (this.alerted.get(key, tx)) return;
      for (const [other, deadline] of this.alerted.entries(tx))
        if (deadline <= clock.now()) this.alerted.remove(tx, other);
      this.alerted.put(tx, key, expiresAt);
      tx.afterCommit(() => this.raise({ type, userId, blurbId, text: content.text }));
    });
    lifetime.background(noting);
  }

  private raise(alert: BlurbAlert) {
    const current = this.renewed(alert);
    if (current) this.raised.emit(current);
  }
}
