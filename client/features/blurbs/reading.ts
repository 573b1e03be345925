import { isRefusal, parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { RESPONSE_CLASS, responseSlotFor } from '@eme/protocol/features/blurbs/api';
import {
  choiceIdOf,
  responseContentSchema,
  type PlanAnswer,
  type ResponseContent,
} from '@eme/protocol/features/blurbs/content';
import type { Core } from '../../core/core';
import type { OutboxItem } from '../../core/outbox';
import { attempt } from '../../core/result';
import { retryOnConflict } from '../../core/sealed-state';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import type { ChatFeature } from '../chat';
import type { People } from '../people';
import type { Feed } from './feed';
import { blurbsMutedKeyOf, followedKeyOf, SEEN_BY_KEY } from './preferences';
import type { SeenMarks } from './seen-marks';
import type { Blurb, StateTables } from './state-tables';

interface ResponseChange {
  authorId: string;
  blurbId: string;
  change: Partial<ResponseContent>;
}

const NO_RESPONSE: ResponseContent = { emoji: null, seen: false };

export type ReadingNeeds = Pick<
  Core,
  'clock' | 'lifetime' | 'outbox' | 'platform' | 'settings' | 'states' | 'store' | 'userId'
>;

/** What the user does with a friend's blurb. */
export class Reading {
  /** Replies that were typed and not sent, by the author's id. */
  readonly replyDrafts: Table<string>;
  private readonly enqueue;

  constructor(
    private readonly core: ReadingNeeds,
    private readonly people: People,
    private readonly chat: ChatFeature,
    private readonly tables: StateTables,
    private readonly feed: Feed,
    private readonly seenMarks: SeenMarks,
  ) {
    this.replyDrafts = core.store.table('blurb-reply-drafts');
    this.enqueue = core.outbox.define<ResponseChange>(RESPONSE_CLASS, (item) => this.send(item), { untiring: true });
    tables.blurbs.changed.listen((before, after) => {
      if (!before || before.id === after?.id || this.waitingFor(before).length === 0) return;
      const dropping = core.store.transact((tx) =>
        this.waitingFor(before).forEach(({ id }) => core.outbox.remove(tx, id)),
      );
      core.lifetime.background(dropping);
    });
  }

  /** The user's response, counting what is still waiting to go out. */
  responseTo(blurb: Blurb): ResponseContent & { isWaiting: boolean } {
    const changes = this.waitingFor(blurb).map(({ payload }) => payload.change);
    const isWaiting = changes.some((change) => !change.seen);
    return {
      ...changes.reduce<ResponseContent>((all, change) => ({ ...all, ...change }), this.sentTo(blurb)),
      isWaiting,
    };
  }

  markSeen(blurb: Blurb) {
    return attempt(() =>
      this.core.store.transact((tx) => {
        const { seenMarks } = this;
        if (!seenMarks.has('blurb', blurb)) seenMarks.add(tx, 'blurb', blurb.id);
        if (this.feed.mentionsMe(blurb) && !seenMarks.has('mention', blurb)) seenMarks.add(tx, 'mention', blurb.id);
        const isWanted = blurb.content.wantsSeen && this.core.settings.get(SEEN_BY_KEY);
        if (isWanted && !this.responseTo(blurb).seen) this.queue(tx, blurb, { seen: true });
      }),
    );
  }

  /** Null takes the reaction back. */
  react(blurb: Blurb, emoji: string | null) {
    return this.respond(blurb, () => parseOrRefuse(responseContentSchema.pick({ emoji: true }), { emoji }));
  }

  /** Null takes the answer back. */
  answer(blurb: Blurb, answer: PlanAnswer | null) {
    return this.respond(blurb, () => {
      if (!blurb.content.plan) throw new Refusal('invalid');
      return this.responseTo(blurb).answer === answer ? undefined : { answer, answeredAt: this.core.clock.now() };
    });
  }

  /** Null takes the vote back. */
  vote(blurb: Blurb, position: number | null) {
    return this.respond(blurb, () => {
      if (position === null) return { vote: null };
      const choice = blurb.content.poll?.choices[position];
      if (choice === undefined) throw new Refusal('invalid');
      return { vote: choiceIdOf(choice) };
    });
  }

  saveReply(authorId: string, text: string) {
    const { replyDrafts } = this;
    return attempt(() =>
      this.core.store.transact((tx) => (text ? replyDrafts.put(tx, authorId, text) : replyDrafts.remove(tx, authorId))),
    );
  }

  /** A normal message that points at the blurb, and holds none of its text. */
  async reply({ ownerId: authorId, id: blurbId }: Pick<Blurb, 'ownerId' | 'id'>, text: string) {
    const author = this.people.profiles.get(authorId);
    const started = await this.chat.start(author ? [author] : []);
    if (!started.ok) return started;
    const sent = await this.chat.outbound.send(
      started.value,
      { kind: 'text', text, replyTo: { type: 'blurb', authorId, blurbId } },
      { keepDraft: true },
    );
    if (sent.ok) await this.saveReply(authorId, '');
    return sent;
  }

  setMuted(userId: string, isMuted: boolean) {
    return attempt(() => this.core.settings.set(blurbsMutedKeyOf(userId), isMuted || null));
  }

  setFollowed(userId: string, isFollowed: boolean) {
    return attempt(() => this.core.settings.set(followedKeyOf(userId), isFollowed || null));
  }

  private respond(blurb: Blurb, changeOf: () => ResponseChange['change'] | undefined) {
    return attempt(() =>
      this.core.store.transact((tx) => {
        const change = changeOf();
        if (change) this.queue(tx, blurb, change);
      }),
    );
  }

  private queue(tx: Transaction, blurb: Blurb, change: ResponseChange['change']) {
    const { ownerId: authorId, id: blurbId } = blurb;
    if (!this.feed.blurbOf(authorId, blurbId)) throw new Refusal('not_found');
    const id = randomId(this.core.platform.random);
    this.enqueue(tx, { id, queue: responseSlotFor(blurb), payload: { authorId, blurbId, change } });
  }

  private waitingFor(blurb: Blurb) {
    return this.core.outbox
      .queued<ResponseChange>(responseSlotFor(blurb))
      .filter(({ payload }) => payload.blurbId === blurb.id);
  }

  private sentTo(blurb: Blurb): ResponseContent {
    const sent = this.tables.responses.currentOf(this.core.userId, responseSlotFor(blurb));
    return sent?.id === blurb.id ? sent.content : NO_RESPONSE;
  }

  /** A change is laid over the response as the server has it, so a vote on one device keeps a reaction from another. */
  private async send({ queue: slot, payload: { authorId, blurbId, change } }: OutboxItem<ResponseChange>) {
    const { states, store, userId } = this.core;
    const { responses } = this.tables;
    let onServer: number | undefined;
    const write = async () => {
      const blurb = this.feed.blurbOf(authorId, blurbId);
      if (!blurb) return;
      const value = { id: blurbId, slot, expiresAt: blurb.expiresAt, content: { ...this.sentTo(blurb), ...change } };
      const { replaces, after } = responses.basisOf(slot);
      const written = await states.write({
        ...value,
        replaces: onServer ?? replaces,
        after,
        userIds: [userId, authorId],
      });
      await store.transact((tx) => responses.record(tx, written.revision, value));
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
