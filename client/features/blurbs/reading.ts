import { isRefusal, parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { RESPONSE_CLASS, responseSlotFor } from '@eme/protocol/features/blurbs/api';
import { responseContentSchema, type ResponseContent } from '@eme/protocol/features/blurbs/content';
import type { Core } from '../../core/core';
import type { OutboxItem } from '../../core/outbox';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { ChatFeature } from '../chat/chat';
import type { People } from '../people/people';
import type { Blurb, Feed } from './feed';
import { blurbsMutedKeyOf, SEEN_BY_KEY, seenKeyOf } from './preferences';
import type { StateTables } from './state-tables';

interface Response {
  authorId: string;
  blurbId: string;
  change: Partial<ResponseContent>;
}

const NO_RESPONSE: ResponseContent = { emoji: null, seen: false };

/** What the user does with a friend's blurb. */
export class Reading {
  private readonly enqueue;

  constructor(
    private readonly core: Core,
    private readonly people: People,
    private readonly chat: ChatFeature,
    private readonly tables: StateTables,
    private readonly feed: Feed,
  ) {
    this.enqueue = core.outbox.define<Response>(RESPONSE_CLASS, (item) => this.send(item), { untiring: true });
    // A row goes at its blurb's deadline, also when the blurb was cleared before that.
    tables.blurbs.table.rows.subscribe(
      (now, before) => now.size < before.size && core.lifetime.background(this.forgetEnded()),
    );
    core.sync.afterLogs(() => this.forgetEnded());
  }

  /** Counts one that is still waiting to go out. */
  reactionTo(blurb: Blurb) {
    const waiting = this.core.outbox
      .queued<Response>(responseSlotFor(blurb.ownerId))
      .filter(({ payload }) => payload.blurbId === blurb.id);
    return waiting.reduce((all, { payload }) => ({ ...all, ...payload.change }), this.sentTo(blurb)).emoji;
  }

  markSeen(blurb: Blurb) {
    return attempt(() =>
      this.core.store.transact((tx) => {
        const { settings } = this.core;
        if (this.feed.isSeen(blurb)) return;
        settings.edit(tx, seenKeyOf(blurb.ownerId), [blurb.id, blurb.expiresAt ?? 0]);
        if (blurb.content.wantsSeen && settings.get(SEEN_BY_KEY)) this.respond(tx, blurb, { seen: true });
      }),
    );
  }

  /** Null takes the reaction back. */
  react(blurb: Blurb, emoji: string | null) {
    return attempt(async () => {
      const change = parseOrRefuse(responseContentSchema.pick({ emoji: true }), { emoji });
      await this.core.store.transact((tx) => this.respond(tx, blurb, change));
    });
  }

  /** A normal message that points at the blurb, and holds none of its text. */
  async reply({ ownerId: authorId, id: blurbId }: Pick<Blurb, 'ownerId' | 'id'>, text: string) {
    const author = this.people.profiles.get(authorId);
    const started = await this.chat.start(author ? [author] : []);
    if (!started.ok) return started;
    return this.chat.outbound.send(
      started.value,
      { kind: 'text', text, replyTo: { type: 'blurb', authorId, blurbId } },
      { keepDraft: true },
    );
  }

  setMuted(userId: string, muted: boolean) {
    return attempt(() => this.core.settings.set(blurbsMutedKeyOf(userId), muted || null));
  }

  private respond(tx: Transaction, { ownerId: authorId, id: blurbId }: Blurb, change: Response['change']) {
    if (this.feed.blurbOf(authorId)?.id !== blurbId) throw new Refusal('not_found');
    this.enqueue(tx, {
      id: randomId(this.core.platform.random),
      queue: responseSlotFor(authorId),
      payload: { authorId, blurbId, change },
    });
  }

  private sentTo({ ownerId, id }: Blurb): ResponseContent {
    const sent = this.tables.responses.currentOf(this.core.userId, responseSlotFor(ownerId));
    return sent?.id === id ? sent.content : NO_RESPONSE;
  }

  private async send({ queue: slot, payload: { authorId, blurbId, change } }: OutboxItem<Response>) {
    const { states, store, userId } = this.core;
    const { responses } = this.tables;
    const blurb = this.feed.blurbOf(authorId);
    if (blurb?.id !== blurbId) return;
    const note = { id: blurbId, expiresAt: blurb.expiresAt, content: { ...this.sentTo(blurb), ...change } };
    try {
      const { revision } = await states.overwrite({
        ...responses.basisOf(slot),
        ...note,
        slot,
        userIds: [userId, authorId],
      });
      await store.transact((tx) => responses.record(tx, slot, revision, note));
    } catch (error) {
      // The blurb went first.
      if (!isRefusal(error, 'not_found')) throw error;
    }
  }

  /** A blurb that has ended leaves no mark of having been seen, and no response waiting. */
  private forgetEnded() {
    const { store, settings, outbox, clock } = this.core;
    return store.transact((tx) => {
      for (const authorId of settings.idsOf(seenKeyOf)) {
        const expiresAt = settings.get(seenKeyOf(authorId))?.[1] ?? 0;
        if (expiresAt <= clock.now()) settings.edit(tx, seenKeyOf(authorId), null);
      }
      for (const { id, kind, payload } of outbox.items.all(tx) as OutboxItem<Response>[]) {
        if (kind === RESPONSE_CLASS && this.feed.blurbOf(payload.authorId)?.id !== payload.blurbId)
          outbox.remove(tx, id);
      }
    });
  }
}
