import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { firstCharacters, splitAtHandles } from '@eme/protocol/core/text';
import { BLURB_SLOT } from '@eme/protocol/features/blurbs/api';
import {
  BLURB_LIFETIME_MS,
  blurbContentSchema,
  MAX_MENTION_NAME_LENGTH,
  MAX_MENTIONS,
  type BlurbColor,
  type BlurbContent,
  type Mention,
} from '@eme/protocol/features/blurbs/content';
import type { Core } from '../../core/core';
import type { OutboxItem } from '../../core/outbox';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import type { Transaction } from '../../core/store/transaction';
import type { People } from '../people/people';
import { audienceTagOf, type Audience, type Audiences, type ChosenAudience } from './audiences';
import { SEEN_BY_KEY } from './preferences';
import { Publisher, type Publication } from './publisher';
import type { StateValue } from './state-table';
import type { StateTables } from './state-tables';

export interface BlurbWords {
  text: string;
  color: BlurbColor;
}

export interface BlurbRequest extends BlurbWords {
  audience: Audience;
  /** The audience's list as the user first saw it, where they may have changed it since. */
  listStartedAs?: string[];
}

/** A `post` starts a new 24 hours; an `edit` keeps the deadline and the reactions. */
export type BlurbChange =
  { type: 'clear' } | (BlurbWords & { type: 'post' | 'edit'; blurbId: string; audience: ChosenAudience });

const wordsSchema = blurbContentSchema.pick({ text: true, color: true });
const NO_DRAFT: BlurbWords = { text: '', color: 'paper' };

/** The user's own blurb: what they are writing, what is waiting to go out, and what is live. */
export class OwnBlurb {
  readonly draft: StoredValue<BlurbWords>;
  /** A post waited for 24 hours and was dropped. Its text is back in the draft, unless another was there. */
  readonly wasDropped: StoredValue<boolean>;
  readonly publisher: Publisher<BlurbContent>;
  private readonly enqueue;

  constructor(
    private readonly core: Core,
    private readonly people: People,
    private readonly tables: StateTables,
    private readonly audiences: Audiences,
  ) {
    this.draft = core.store.value('blurb-draft', NO_DRAFT);
    this.wasDropped = core.store.value('blurb-dropped', false);
    this.publisher = new Publisher(core, tables, tables.blurbs, BLURB_SLOT);
    this.enqueue = core.outbox.define<BlurbChange>(BLURB_SLOT, (item) => this.send(item));
    core.sync.onRestored((restoredTo) => this.publisher.reinstate(restoredTo, (live) => this.publicationOf(live)));
  }

  get live() {
    return this.tables.blurbs.currentOf(this.core.userId);
  }

  get waiting(): OutboxItem<BlurbChange> | undefined {
    return this.core.outbox.queued<BlurbChange>(BLURB_SLOT).at(-1);
  }

  /** Missing on a device that has not been told it. There, a change needs an audience chosen afresh. */
  get audience(): Audience | undefined {
    const change = this.waiting?.payload;
    if (change) return change.type === 'clear' ? undefined : change.audience;
    return this.live && this.audiences.ofBlurb(this.live.id, this.live.content.audienceTag);
  }

  saveDraft(words: BlurbWords) {
    return attempt(() => this.core.store.transact((tx) => this.draft.set(tx, words)));
  }

  post(request: BlurbRequest) {
    return this.queue(request, (tx) => {
      this.draft.set(tx, { ...NO_DRAFT, color: request.color });
      return { type: 'post', blurbId: randomId(this.core.platform.random) };
    });
  }

  edit(request: BlurbRequest) {
    return this.queue(request, () => {
      const change = this.waiting?.payload;
      if (change && change.type !== 'clear') return { type: change.type, blurbId: change.blurbId };
      if (change || !this.live) throw new Refusal('not_found');
      return { type: 'edit', blurbId: this.live.id };
    });
  }

  clear() {
    return attempt(() => this.core.store.transact((tx) => this.replaceWaiting(tx, { type: 'clear' })));
  }

  retry() {
    return attempt(() =>
      this.core.store.transact((tx) => void (this.waiting && this.core.outbox.retry(tx, this.waiting.id))),
    );
  }

  /** Seals the live blurb again if its audience has gained or lost someone, or a device. */
  async reconcile() {
    const prepare = (live?: StateValue<BlurbContent>) => this.publicationOf(live);
    const wanted = prepare(this.live);
    if (typeof wanted !== 'object') return;
    const isOutdated = this.live?.content.wantsSeen !== this.wantsSeen && this.audiences.hasLists;
    if (isOutdated || (await this.publisher.isMisplaced(wanted.readerIds))) await this.publisher.publish(prepare);
  }

  mentionsIn(text: string, readerIds: string[]): Mention[] {
    const handles = splitAtHandles(text).flatMap((piece, index) => (index % 2 === 1 ? piece.toLowerCase() : []));
    if (handles.length === 0) return [];
    return readerIds
      .flatMap((id) => this.people.profiles.get(id) ?? [])
      .filter(({ handle }) => handles.includes(handle))
      .slice(0, MAX_MENTIONS)
      .map(({ id, handle, displayName }) => {
        const name = displayName.length > MAX_MENTION_NAME_LENGTH ? firstCharacters(displayName, 3) : displayName;
        return { userId: id, handle, name };
      });
  }

  /** The same blurb, for its audience as that is now. */
  private publicationOf(live?: StateValue<BlurbContent>): Publication<BlurbContent> {
    const audience = live && this.audiences.ofBlurb(live.id, live.content.audienceTag);
    if (!live || !audience || this.waiting) return undefined;
    const readerIds = this.audiences.resolve(audience);
    const mentions = live.content.mentions.filter(({ userId }) => readerIds.includes(userId));
    const content = { ...live.content, mentions, wantsSeen: this.wantsSeen };
    return { id: live.id, expiresAt: live.expiresAt, content, readerIds };
  }

  private get wantsSeen() {
    return this.core.settings.get(SEEN_BY_KEY) === true;
  }

  private queue(request: BlurbRequest, identify: (tx: Transaction) => { type: 'post' | 'edit'; blurbId: string }) {
    return attempt(async () => {
      const words = parseOrRefuse(wordsSchema, request);
      await this.core.store.transact((tx) => {
        const audience = this.audiences.choose(tx, request.audience, request.listStartedAs);
        this.replaceWaiting(tx, { ...words, ...identify(tx), audience });
      });
    });
  }

  /** The user has been told that a post was dropped. */
  forgetDropped() {
    return this.core.store.transact((tx) => this.wasDropped.set(tx, false));
  }

  private replaceWaiting(tx: Transaction, payload: BlurbChange) {
    this.core.outbox.clear(tx, BLURB_SLOT);
    this.wasDropped.set(tx, false);
    this.enqueue(tx, { id: randomId(this.core.platform.random), queue: BLURB_SLOT, payload });
  }

  private async send({ id: itemId, payload: change, queuedAt }: OutboxItem<BlurbChange>) {
    const { clock, store, outbox } = this.core;
    if (change.type === 'post' && clock.now() - queuedAt >= BLURB_LIFETIME_MS) {
      return store.transact((tx) => {
        this.wasDropped.set(tx, true);
        if (!this.draft.get(tx).text) this.draft.set(tx, { text: change.text, color: change.color });
      });
    }
    await this.publisher.publish((live) => {
      const isOvertaken = live && live.senderDeviceId !== this.core.deviceId && live.content.writtenAt > queuedAt;
      if (isOvertaken || !outbox.items.get(itemId)) return undefined;
      if (change.type === 'clear') return 'erase';
      const { text, color, blurbId: id, audience } = change;
      // A post whose reply was lost is already live, and keeps its deadline.
      const same = live?.id === id ? live : undefined;
      if (change.type === 'edit' && !same) return undefined;
      const readerIds = this.audiences.resolve(audience);
      const content = {
        text,
        color,
        mentions: this.mentionsIn(text, readerIds),
        closeFriends: audience.kind === 'close',
        edited: same !== undefined && (same.content.edited || same.content.text !== text),
        wantsSeen: this.wantsSeen,
        writtenAt: queuedAt,
        audienceTag: audienceTagOf(audience, id),
      };
      return { id, content, readerIds, expiresAt: same?.expiresAt ?? clock.now() + BLURB_LIFETIME_MS };
    });
  }
}
