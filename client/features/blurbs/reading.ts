import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { choiceIdOf, responseContentSchema, type PlanAnswer } from '@eme/protocol/features/blurbs/content';
import { openTotals } from '@eme/protocol/features/blurbs/totals';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Table } from '../../core/store/table';
import type { ChatFeature } from '../chat';
import type { People } from '../people';
import type { Feed } from './feed';
import type { OwnResponses, ResponseChange } from './own-responses';
import { blurbsMutedKeyOf, followedKeyOf, SEEN_BY_KEY } from './preferences';
import type { SeenMarks } from './seen-marks';
import type { Blurb } from './state-tables';

export type ReadingNeeds = Pick<Core, 'clock' | 'platform' | 'settings' | 'store'>;

/** What the user does with a friend's blurb. */
export class Reading {
  /** Replies that were typed and not sent, by the author's id. */
  readonly replyDrafts: Table<string>;

  constructor(
    private readonly core: ReadingNeeds,
    private readonly people: People,
    private readonly chat: ChatFeature,
    private readonly responses: OwnResponses,
    private readonly feed: Feed,
    private readonly seenMarks: SeenMarks,
  ) {
    this.replyDrafts = core.store.table('blurb-reply-drafts');
  }

  /** The user's response, counting what is still waiting to go out. */
  responseTo(blurb: Blurb) {
    return this.responses.to(blurb);
  }

  markSeen(blurb: Blurb) {
    return attempt(() =>
      this.core.store.transact((tx) => {
        const { seenMarks } = this;
        if (!seenMarks.has('blurb', blurb)) seenMarks.add(tx, 'blurb', blurb.id);
        if (this.feed.mentionsMe(blurb) && !seenMarks.has('mention', blurb)) seenMarks.add(tx, 'mention', blurb.id);
        const isWanted = blurb.content.wantsSeen && this.core.settings.get(SEEN_BY_KEY);
        if (isWanted && !this.responseTo(blurb).seen) this.responses.change(tx, blurb, { seen: true });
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
      const { voteSecret = randomId(this.core.platform.random) } = this.responseTo(blurb);
      return { vote: choiceIdOf(choice), voteSecret };
    });
  }

  /** A poll's totals, once the author's device has counted the user's vote among them. */
  totalsOf(blurb: Blurb) {
    const { poll, tally } = blurb.content;
    const { vote, voteSecret } = this.responseTo(blurb);
    if (!poll || !tally?.sealedTotals || !vote || !voteSecret) return undefined;
    return openTotals(tally.sealedTotals, poll.choices.length, [voteSecret]);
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

  private respond(blurb: Blurb, changeOf: () => ResponseChange | undefined) {
    return attempt(() =>
      this.core.store.transact((tx) => {
        const change = changeOf();
        if (change) this.responses.change(tx, blurb, change);
      }),
    );
  }
}
