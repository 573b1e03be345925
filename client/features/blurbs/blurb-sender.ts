import { isRefusal, type Refusal } from '@eme/protocol/core/errors';
import { blurbLimitSchema } from '@eme/protocol/features/blurbs/api';
import type { BlurbContent, BlurbPicture } from '@eme/protocol/features/blurbs/content';
import type { Core } from '../../core/core';
import { parseReply } from '../../core/net/http';
import type { Answers } from './answers';
import { circleOf, type Audiences } from './audiences';
import type { BlurbQueue, BlurbWrite, QueuedChange } from './blurb-queue';
import type { Drafts } from './drafts';
import { deadlineOf } from './lives';
import { writingOf } from './own-blurbs';
import type { Publisher } from './publisher';
import type { Blurb, StateTables } from './state-tables';
import type { Versions } from './versions';

interface Parts {
  tables: StateTables;
  audiences: Audiences;
  answers: Answers;
  drafts: Drafts;
  queue: BlurbQueue;
  versions: Versions;
  publisher: Publisher<BlurbContent>;
}

export type BlurbSenderNeeds = Pick<
  Core,
  'clock' | 'deviceId' | 'encryptedFiles' | 'lifetime' | 'logs' | 'outbox' | 'states' | 'store' | 'sync' | 'userId'
>;

/** Takes a waiting change to the server. It is safe to run twice for one change. */
export class BlurbSender {
  constructor(
    private readonly core: BlurbSenderNeeds,
    private readonly parts: Parts,
  ) {
    // A change of audience that is still waiting holds the blurb's text, which must go when the blurb does.
    parts.tables.blurbs.changed.listen((before, after) => {
      if (before?.ownerId !== core.userId || after) return;
      const dropping = core.store.transact(async (tx) => {
        const item = parts.queue.waitingIn(before.slot, tx);
        if (item?.payload.type === 'edit' && item.payload.keepsWriting) await parts.queue.remove(tx, item);
      });
      core.lifetime.background(dropping);
    });
  }

  async send(item: QueuedChange) {
    const change = item.payload;
    if (change.type === 'clear') {
      // An edit on another device does not save a blurb from being cleared. A newer post there is not the one meant.
      const isOther = (live?: Blurb) => live?.id !== change.blurbId && this.isOvertaken(item, live);
      return this.parts.publisher.publish(item.queue, (live) =>
        isOther(live) || !this.isWanted(item) ? undefined : 'erase',
      );
    }
    try {
      await this.write(item, change);
    } catch (error) {
      if (isRefusal(error, 'media_missing')) await this.notePicture(item, change, undefined);
      if (!isRefusal(error, 'blurb_limit') || !(await this.makeRoom(change, error))) throw error;
      await this.write(item, (this.core.outbox.items.get(item.id)?.payload ?? change) as BlurbWrite);
    }
  }

  private async write(item: QueuedChange, change: BlurbWrite) {
    const { store, clock, userId } = this.core;
    const { tables, audiences, drafts, queue, publisher } = this.parts;
    const lastChance = change.type === 'post' ? deadlineOf(change.life ?? 'day', item.queuedAt) : change.expiresAt;
    const isLate = () => (lastChance ?? Infinity) <= clock.now();
    const picture = isLate() ? undefined : await this.uploaded(item, change);
    await this.catchUpFor(change);
    const inUse = tables.blurbs.allOf(userId).flatMap((blurb) => audiences.ofBlurb(blurb) ?? []);
    await store.transact((tx) => audiences.keep(tx, [change.audience, ...inUse]));

    let isDropped = false;
    await publisher.publish(item.queue, (live) => {
      // A post whose reply was lost is already live, and keeps its deadline.
      const same = live?.id === change.blurbId ? live : undefined;
      isDropped = !same && (isLate() || change.type === 'edit');
      if (!this.isWanted(item) || this.isOvertaken(item, live)) return undefined;
      // The blurb that a dropped post was to replace goes all the same.
      if (isDropped) return change.type === 'post' ? 'erase' : undefined;
      return isLate() ? undefined : this.versionOf(item, { ...change, picture }, same);
    });

    await store.transact(async (tx) => {
      if (!this.isWanted(item)) return;
      const { kind, id, ids } = change.audience;
      const draft = { ...writingOf(change), audience: { kind, id, ids }, life: change.life };
      if (isDropped && !change.keepsWriting) await drafts.takeBack(tx, draft);
      await queue.remove(tx, item);
    });
  }

  /** Sending starts before a sync has read everything, and the server checks only the lists. */
  private async catchUpFor({ type, audience }: BlurbWrite) {
    if (audience.kind === 'group' && audience.id) await this.core.logs.catchUp([audience.id]);
    if (type === 'edit' && this.core.sync.phase.getState() !== 'synced') await this.parts.tables.catchUp();
  }

  private versionOf(item: QueuedChange, change: BlurbWrite & { picture?: BlurbPicture }, same?: Blurb) {
    const { clock, userId: ownerId } = this.core;
    const now = clock.now();
    const before = same?.content;
    const writing = { ...writingOf(change), picture: change.picture };
    // A vote can cross an edit, and then the choices stay as they were voted on.
    if (same?.content.poll && this.parts.answers.isAnswered(same))
      Object.assign(writing, { poll: before?.poll, plan: undefined });
    const shownOf = ({ text, plan, poll, picture }: Partial<BlurbContent>) =>
      JSON.stringify([text, plan, poll, picture?.file.key]);
    const content = {
      ...(before ?? { postedAt: now }),
      ...writing,
      edited: before !== undefined && (before.edited || shownOf(before) !== shownOf(writing)),
      writtenAt: item.queuedAt,
    };
    const expiresAt = same?.expiresAt ?? deadlineOf(change.life ?? 'day', now);
    return this.parts.versions.of(
      { id: change.blurbId, ownerId, slot: item.queue, expiresAt, content },
      change.audience,
    );
  }

  private async uploaded(item: QueuedChange, change: BlurbWrite): Promise<BlurbPicture | undefined> {
    const { picture } = change;
    if (!picture) return undefined;
    const id = picture.file.id ?? (await this.core.encryptedFiles.upload(picture.file));
    if (id !== picture.file.id) await this.notePicture(item, change, id);
    return { ...picture, file: { ...picture.file, id } };
  }

  private notePicture(item: QueuedChange, change: BlurbWrite, id: string | undefined) {
    const picture = change.picture && { ...change.picture, file: { ...change.picture.file, id } };
    return this.core.store.transact((tx) =>
      this.core.outbox.items.patch(tx, item.id, { payload: { ...change, picture } }),
    );
  }

  /** Erases a blurb that this post should replace, or one that only a lost device could read. False if there is none. */
  private async makeRoom({ audience }: BlurbWrite, refusal: Refusal) {
    const { tables, audiences } = this.parts;
    await tables.catchUp();
    const spare = parseReply(blurbLimitSchema, refusal.problem.context).find(({ slot }) => {
      const live = tables.blurbs.currentOf(this.core.userId, slot);
      const its = live && audiences.ofBlurb(live);
      return !live || (its && circleOf(its) === circleOf(audience));
    });
    if (!spare) return false;
    await this.core.states.erase(spare.slot, spare.revision);
    await tables.catchUp();
    return true;
  }

  private isWanted({ id }: QueuedChange) {
    return this.core.outbox.items.get(id) !== undefined;
  }

  /** The latest change wins, whichever device it was made on. */
  private isOvertaken({ queuedAt }: QueuedChange, live?: Blurb) {
    return live !== undefined && live.senderDeviceId !== this.core.deviceId && live.content.writtenAt > queuedAt;
  }
}
