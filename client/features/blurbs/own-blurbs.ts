import { unique } from '@eme/protocol/core/collections';
import { parseOrRefuse, Refusal, type ErrorCode } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { blurbSlotOf } from '@eme/protocol/features/blurbs/api';
import {
  blurbWritingSchema,
  lacksText,
  MAX_LIVE_BLURBS,
  MAX_MENTIONS,
  MAX_PLAN_AHEAD_MS,
  type BlurbWriting,
  type Mention,
} from '@eme/protocol/features/blurbs/content';
import type { Core } from '../../core/core';
import { MAX_SEND_ATTEMPTS } from '../../core/outbox';
import { attempt } from '../../core/result';
import type { People } from '../people';
import type { Answers } from './answers';
import { circleOf, type Audience, type Audiences, type ChosenAudience } from './audiences';
import type { BlurbQueue } from './blurb-queue';
import type { DeviceTrust } from './device-trust';
import type { BlurbDraft, Drafts } from './drafts';
import { postedAtOf } from './feed';
import { mentionsIn } from './mentions';
import type { LocalPicture } from './pictures';
import type { Blurb, StateTables } from './state-tables';

/** One of the user's blurbs, as they should see it: with the change that is waiting, if there is one. */
export interface Circle {
  slot: string;
  blurbId: string;
  writing: BlurbWriting & { picture?: LocalPicture; mentions: Mention[] };
  /** Missing on a device that has not been told it. There, a change needs an audience chosen afresh. */
  audience?: ChosenAudience;
  /** As the server has it. Missing while it is waiting to be posted. */
  live?: Blurb;
  postedAt: number;
  /** A change that has failed is still being tried. */
  pending?: { type: 'post' | 'edit' | 'clear'; hasFailed: boolean; reason?: ErrorCode };
}

export type BlurbRequest = BlurbDraft & { audience: Audience };

/** The same parts in the same order, so that two can be compared as JSON. */
export const writingOf = ({ text, color, plan, poll, picture }: BlurbDraft) => ({ text, color, plan, poll, picture });

interface Parts {
  people: People;
  trust: DeviceTrust;
  tables: StateTables;
  audiences: Audiences;
  answers: Answers;
  drafts: Drafts;
  queue: BlurbQueue;
}

/** The user's own blurbs: up to three, each for a different audience. */
export class OwnBlurbs {
  constructor(
    private readonly core: Pick<Core, 'clock' | 'outbox' | 'platform' | 'store' | 'userId'>,
    private readonly parts: Parts,
  ) {}

  /** The newest first. One that is waiting to be cleared is still here, since friends still have it. */
  circles(): Circle[] {
    const { tables, queue } = this.parts;
    const live = tables.blurbs.allOf(this.core.userId);
    return unique([...live.map(({ slot }) => slot), ...queue.all().map((item) => item.queue)])
      .flatMap((slot) => this.circleIn(slot) ?? [])
      .sort((a, b) => b.postedAt - a.postedAt);
  }

  /** The blurb that a post to this audience takes the place of. */
  replacedBy(audience: Audience) {
    return this.circles().find((circle) => circle.audience && circleOf(circle.audience) === circleOf(audience));
  }

  /** A plan or a poll that stays live, but that some of its readers would no longer see, since a tile shows only the newest. */
  hiddenBy(audience: Audience) {
    const { audiences } = this.parts;
    const readerIds = new Set(audiences.readersOf(audience));
    const replacedId = this.replacedBy(audience)?.blurbId;
    return this.circles().find(
      ({ blurbId, writing, audience: its, pending }) =>
        blurbId !== replacedId &&
        pending?.type !== 'clear' &&
        (writing.plan ?? writing.poll) &&
        its &&
        audiences.readersOf(its).some((id) => readerIds.has(id)),
    );
  }

  hasRoomFor(audience: Audience) {
    return this.slotFor(audience) !== undefined;
  }

  mentionsIn(text: string, audience: Audience) {
    return mentionsIn(this.parts.people, text, this.parts.audiences.readersOf(audience));
  }

  /** It empties the draft, unless the request was written apart from it. */
  post(request: BlurbRequest, { keepDraft = false } = {}) {
    return attempt(() =>
      this.core.store.transact(async (tx) => {
        const { audiences, drafts, queue } = this.parts;
        const writing = this.checked(request, request.audience);
        if (audiences.needsConfirming(request.audience))
          throw new Refusal('invalid', { fields: { audience: 'unconfirmed' } });
        const slot = this.slotFor(request.audience);
        if (!slot) throw new Refusal('blurb_limit');
        const audience = audiences.choose(tx, request.audience);
        const blurbId = randomId(this.core.platform.random);
        // The upload of an earlier try, or of another blurb, is not this one's to claim.
        const picture = writing.picture && { ...writing.picture, file: { ...writing.picture.file, id: undefined } };
        await queue.put(tx, slot, { ...writing, picture, life: request.life, type: 'post', blurbId, audience });
        if (!keepDraft) await drafts.replace(tx, { text: '', color: writing.color });
      }),
    );
  }

  /** Changes what was written, the audience, or both. Refused with `not_found` once the blurb has ended. */
  edit(blurbId: string, change: { writing?: BlurbDraft; audience?: Audience }) {
    return attempt(() =>
      this.core.store.transact(async (tx) => {
        const { audiences, queue } = this.parts;
        const circle = this.circles().find((each) => each.blurbId === blurbId);
        if (!circle || circle.pending?.type === 'clear') throw new Refusal('not_found');
        const audience = change.audience ? audiences.choose(tx, change.audience) : circle.audience;
        if (!audience) throw new Refusal('invalid', { fields: { audience: 'required' } });
        const writing = change.writing ? this.checked(change.writing, audience, circle) : writingOf(circle.writing);
        const waiting = queue.waitingIn(circle.slot, tx)?.payload;
        const before = waiting?.type === 'clear' ? undefined : waiting;
        await queue.put(tx, circle.slot, {
          ...writing,
          type: before?.type ?? 'edit',
          life: before?.life,
          expiresAt: circle.live?.expiresAt,
          keepsWriting: !change.writing && (before ? before.keepsWriting : true),
          blurbId,
          audience,
        });
      }),
    );
  }

  clear(blurbId: string) {
    return attempt(() =>
      this.core.store.transact(async (tx) => {
        const circle = this.circles().find((each) => each.blurbId === blurbId);
        if (circle) await this.parts.queue.put(tx, circle.slot, { type: 'clear', blurbId });
      }),
    );
  }

  /** Tries the waiting changes now, rather than after their pause. */
  retry() {
    const { store, outbox } = this.core;
    return attempt(() => store.transact((tx) => this.parts.queue.all().forEach(({ id }) => outbox.retry(tx, id))));
  }

  /** Call it as the user starts to write, so that sharing does not wait for friends' new keys. */
  prepare() {
    return attempt(() => this.parts.trust.warm(this.parts.audiences.friendIds()));
  }

  private slotFor(audience: Audience) {
    const circles = this.circles();
    const same = this.replacedBy(audience);
    if (same) return same.slot;
    if (circles.length < MAX_LIVE_BLURBS) return blurbSlotOf(randomId(this.core.platform.random));
    return circles.find(({ pending }) => pending?.type === 'clear')?.slot;
  }

  private circleIn(slot: string): Circle | undefined {
    const { tables, audiences, queue } = this.parts;
    const [held, item] = [tables.blurbs.currentOf(this.core.userId, slot), queue.waitingIn(slot)];
    const pending = item && {
      type: item.payload.type,
      hasFailed: item.attempts >= MAX_SEND_ATTEMPTS || item.state !== 'sending',
      reason: item.reason,
    };
    if (!item || item.payload.type === 'clear') {
      if (!held) return undefined;
      const audience = audiences.ofBlurb(held);
      return {
        slot,
        blurbId: held.id,
        writing: held.content,
        audience,
        live: held,
        postedAt: postedAtOf(held),
        pending,
      };
    }
    const { type, blurbId, audience, text } = item.payload;
    const live = held?.id === blurbId ? held : undefined;
    if (type === 'edit' && !live) return undefined;
    const writing = { ...writingOf(item.payload), mentions: this.mentionsIn(text, audience) };
    return { slot, blurbId, writing, audience, live, postedAt: live ? postedAtOf(live) : item.queuedAt, pending };
  }

  private checked(draft: BlurbDraft, audience: Audience, editing?: Circle) {
    const now = this.core.clock.now();
    this.parts.trust.requireListed();
    const writing = writingOf({ ...parseOrRefuse(blurbWritingSchema, draft), picture: draft.picture });
    const refuse = (field: string, reason: string) => new Refusal('invalid', { fields: { [field]: reason } });
    if (lacksText(writing)) throw refuse('text', 'required');
    if (writing.plan && writing.poll) throw refuse('poll', 'invalid');
    if (this.mentionsIn(writing.text, audience).length > MAX_MENTIONS) throw refuse('text', 'too_many_mentions');
    const startsAt = writing.plan?.startsAt;
    const isNewTime = startsAt !== undefined && startsAt !== editing?.writing.plan?.startsAt;
    if (isNewTime && (startsAt < now || startsAt > now + MAX_PLAN_AHEAD_MS)) throw refuse('plan.startsAt', 'invalid');
    if (editing?.live && this.parts.answers.isAnswered(editing.live)) {
      const askedIn = ({ plan, poll }: BlurbWriting) => JSON.stringify([Boolean(plan), poll]);
      if (askedIn(writing) !== askedIn(editing.live.content)) throw new Refusal('blurb_answered');
    }
    return writing;
  }
}
