import { z } from 'zod';
import { Signal } from './concurrency';
import type { Lifetime } from './lifetime';
import type { PrivateSettings } from './private-settings';
import { defineSettingFamily } from './setting-keys';
import type { LocalStore } from './store/local-store';
import type { Table } from './store/table';
import type { Transaction } from './store/transaction';

export const NOTICE_KINDS = ['messages', 'email', 'meetings', 'other'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** In the private settings. */
export const bannerOffKeyOf = defineSettingFamily('banner-off/', z.boolean(), { narrower: 'set' });

/** What each type of notice says. Features add theirs to this interface. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface NoticeSubjects {}

/** A thread has one notice: a later one takes its place. */
export type Notice = { thread: string; kind: NoticeKind } & {
  [Type in keyof NoticeSubjects]: { type: Type } & NoticeSubjects[Type];
}[keyof NoticeSubjects];

/** What the system's notification list should hold. It is stored, so that a later run can still take one down. */
export class Notices {
  readonly table: Table<Notice>;
  readonly raised = new Signal<[Notice]>();
  readonly revised = new Signal<[Notice]>();
  readonly cleared = new Signal<[thread: string]>();
  private readonly watched = new Set<string>();

  constructor(
    private readonly store: LocalStore,
    private readonly settings: PrivateSettings,
    private readonly lifetime: Lifetime,
  ) {
    this.table = store.table('notices', 8);
  }

  /** Alerts the user, once the transaction has committed. */
  show(tx: Transaction, notice: Notice) {
    if (this.isWatched(notice.thread)) return;
    this.table.put(tx, notice.thread, notice);
    // A later entry of the same catch-up may have replaced or cleared it.
    tx.afterCommit(() => this.table.get(notice.thread) === notice && this.raised.emit(notice));
  }

  /** Changes what one says, without alerting. */
  revise(tx: Transaction, notice: Notice) {
    this.table.put(tx, notice.thread, notice);
    tx.afterCommit(() => this.revised.emit(notice));
  }

  clear(tx: Transaction, thread: string) {
    if (!this.table.get(thread, tx)) return;
    this.table.remove(tx, thread);
    tx.afterCommit(() => this.table.get(thread) ?? this.cleared.emit(thread));
  }

  /** While the user is looking at what a thread is about, it has no notice. Gives the way to stop. */
  watch(thread: string) {
    this.watched.add(thread);
    this.lifetime.background(this.store.transact((tx) => this.clear(tx, thread)));
    return () => void this.watched.delete(thread);
  }

  isWatched(thread: string) {
    return this.watched.has(thread);
  }

  wantsBanner({ kind }: Notice) {
    return this.settings.get(bannerOffKeyOf(kind)) !== true;
  }
}
