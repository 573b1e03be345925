import type { BlurbContent } from '@eme/protocol/features/blurbs/content';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { ChatFeature } from '../chat';
import type { People, Relations } from '../people';
import { circleOf, type Audiences } from './audiences';
import type { BlurbQueue } from './blurb-queue';
import type { Copies } from './copies';
import type { DeviceTrust } from './device-trust';
import type { OwnMood } from './own-mood';
import type { Publisher, Version } from './publisher';
import type { Blurb, StateTables } from './state-tables';
import { nextTallyAt } from './tally';
import type { Versions } from './versions';

interface Parts {
  people: People;
  relations: Relations;
  chats: ChatFeature['chats'];
  trust: DeviceTrust;
  tables: StateTables;
  audiences: Audiences;
  queue: BlurbQueue;
  versions: Versions;
  publisher: Publisher<BlurbContent>;
  mood: OwnMood;
  copies: Copies;
}

export type UpkeepNeeds = Pick<
  Core,
  'clock' | 'deviceId' | 'encryptedFiles' | 'lifetime' | 'outbox' | 'settings' | 'sync' | 'userId'
>;

const derivedIn = ({ mentions, wantsSeen }: BlurbContent) => JSON.stringify([mentions, wantsSeen]);

/** Keeps the user's live blurbs and mood true as friends, lists, devices and answers change. Any of their devices does it. */
export class Upkeep {
  /** Something is left to do once the changes that are being sent have gone. */
  private isOwed = false;
  private failures = 0;
  private cancelRetry?: () => void;
  private cancelTally?: () => void;
  private groupReaders = '';

  constructor(
    private readonly core: UpkeepNeeds,
    private readonly parts: Parts,
  ) {
    const { people, relations, chats, trust, tables, publisher } = parts;
    const reconcileSoon = () => this.inBackground(this.reconcile);
    const refreshSoon = () => this.live().length > 0 && this.inBackground(this.refresh);

    core.sync.finished.listen(reconcileSoon);
    trust.changed.listen(reconcileSoon);
    relations.friendIds.subscribe(reconcileSoon);
    core.settings.values.subscribe(reconcileSoon);
    core.outbox.items.rows.subscribe(() => this.isOwed && !this.isSending() && reconcileSoon());
    chats.table.rows.subscribe(() => this.haveGroupsChanged() && reconcileSoon());
    tables.blurbs.changed.listen((_before, after) => {
      if (after?.ownerId === core.userId && after.senderDeviceId !== core.deviceId) reconcileSoon();
    });
    for (const store of [tables.responses.table.rows, people.profiles.rows]) store.subscribe(refreshSoon);
    core.sync.onRestored((restoredTo) => publisher.reinstate(restoredTo, (live) => this.restored(live)));
  }

  /** Asks the server who has each value, and seals it again if that is not exactly its audience. */
  readonly reconcile = coalesce(async () => {
    const { publisher, mood, copies } = this.parts;
    this.isOwed = false;
    if (!this.isReady()) return;
    // A new device gets the answers first, so that it never counts them as missing.
    await copies.serveNewDevices();
    await publisher.endOrphans();
    for (const { slot } of this.live()) {
      const blurb = this.live().find((each) => each.slot === slot);
      const version = blurb && this.versionOf(blurb);
      if (!version) continue;
      if (this.isReplaced(blurb))
        await publisher.publish(slot, (live) => (live && this.isReplaced(live) ? 'erase' : undefined));
      else if (await publisher.isMisplaced(slot, version.readerIds))
        await publisher.publish(slot, (live) => live && this.versionOf(live));
    }
    await mood.reconcile();
    await this.refresh();
  });

  /** Passes on new answers, names and the choice of "Seen by". */
  readonly refresh = coalesce(async () => {
    const { clock, lifetime } = this.core;
    this.cancelTally?.();
    if (!this.isReady()) return;
    const ifDue = (live?: Blurb) => {
      const version = live && this.versionOf(live);
      return version && this.dueAt(live, version) <= clock.now() ? version : undefined;
    };
    for (const blurb of this.live()) if (ifDue(blurb)) await this.parts.publisher.publish(blurb.slot, ifDue);
    const next = Math.min(...this.live().map((live) => this.dueAt(live, this.versionOf(live))));
    if (next < Infinity) this.cancelTally = lifetime.after(next - clock.now(), () => this.inBackground(this.refresh));
  });

  private dueAt({ content }: Blurb, version?: Version<BlurbContent>) {
    if (!version) return Infinity;
    if (derivedIn(version.content) !== derivedIn(content)) return 0;
    return version.content.tally === content.tally ? Infinity : nextTallyAt(content);
  }

  /** The same blurb for its audience as that is now. Undefined while a change to it is waiting, which does the same. */
  private versionOf(live: Blurb) {
    const audience = this.parts.audiences.ofBlurb(live);
    if (!audience || this.parts.queue.waitingIn(live.slot)) return undefined;
    return this.parts.versions.of(live, audience);
  }

  /** Two devices can each post to one audience before they hear of the other, and an edit can give a blurb another's. */
  private isReplaced(blurb: Blurb) {
    const circleIn = (each: Blurb) => {
      const audience = this.parts.audiences.ofBlurb(each);
      return audience && circleOf(audience);
    };
    const isLater = ({ content, id }: Blurb) =>
      (content.writtenAt - blurb.content.writtenAt || id.localeCompare(blurb.id)) > 0;
    return this.live().some((other) => isLater(other) && circleIn(other) === circleIn(blurb));
  }

  /** The server may have lost the picture with the blurb. */
  private async restored(live: Blurb) {
    const { picture } = live.content;
    if (!picture || !(await this.core.encryptedFiles.has(picture.file))) return this.versionOf(live);
    const file = { ...picture.file, id: await this.core.encryptedFiles.upload(picture.file) };
    return this.versionOf({ ...live, content: { ...live.content, picture: { ...picture, file } } });
  }

  private haveGroupsChanged() {
    const { audiences } = this.parts;
    const before = this.groupReaders;
    const groups = this.live()
      .flatMap((blurb) => audiences.ofBlurb(blurb) ?? [])
      .filter(({ kind }) => kind === 'group');
    this.groupReaders = groups.map((audience) => audiences.readersOf(audience).join()).join('/');
    return groups.length > 0 && this.groupReaders !== before;
  }

  private live() {
    return this.parts.tables.blurbs.allOf(this.core.userId);
  }

  private isSending() {
    return this.parts.queue.all().some(({ attempts }) => attempts === 0) || this.parts.mood.isSending;
  }

  private isReady() {
    if (this.parts.queue.all().length > 0 || this.parts.mood.isWaiting) this.isOwed = true;
    return !this.isSending() && this.core.sync.phase.getState() === 'synced' && this.parts.trust.isListed;
  }

  /** Taking a blurb from someone must not wait for the next connection because one request failed. */
  private inBackground(work: () => Promise<void>) {
    const { lifetime } = this.core;
    work().then(
      () => (this.failures = 0),
      (error: unknown) => {
        lifetime.report(error);
        this.cancelRetry?.();
        this.cancelRetry = lifetime.after(lifetime.backoff(this.failures++), () => this.inBackground(this.reconcile));
      },
    );
  }
}
