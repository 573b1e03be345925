import { chunk, groupBy, unique } from '@eme/protocol/core/collections';
import { isRefusal } from '@eme/protocol/core/errors';
import type { LogEntry } from '@eme/protocol/core/logs';
import {
  changeMailEndpoint,
  eraseMailEndpoint,
  listMailEndpoint,
  lookUpMailEndpoint,
  mailArrivedEvent,
  mailChangedEvent,
  MAILS_PER_LOOKUP,
  type MailChange,
} from '@eme/protocol/features/mail/api';
import {
  boxOf,
  folderSchema,
  isInInbox,
  positionOf,
  type MailOverview,
  type MailSummary,
} from '@eme/protocol/features/mail/model';
import { coalesce, Signal } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';

/** Each box keeps this many mails from one start of the app to the next. */
const KEPT_PER_BOX = 200;
const NO_CATEGORIES: MailOverview = { items: [], unread: {} };

/** Newest first. Mail from below the cursor is left out, since there may be a gap above it. */
export function listOf(mails: Iterable<MailSummary>, box: string, cursor?: string | null) {
  return [...mails]
    .filter((mail) => boxOf(mail) === box && positionOf(mail) >= (cursor ?? ''))
    .sort((a, b) => b.receivedAt - a.receivedAt || (a.id < b.id ? 1 : -1));
}

/** The part of the mailbox that this device holds. Pages are fetched when asked for, and the log keeps them true. */
export class Mailbox {
  readonly mails: Table<MailSummary>;
  /** For each box that has been fetched: where its older mail starts, or null if all of it is here. */
  readonly cursors: Table<string | null>;
  readonly overview: StoredValue<MailOverview>;
  readonly sync;
  readonly arrived = new Signal<[Transaction, MailSummary]>();
  /** It is emitted for each change. The mail is missing if it has left this device. */
  readonly changed = new Signal<[Transaction, id: string, mail?: MailSummary]>();
  private readonly unsentReads: Table<true>;
  /** What `lookUp` found, until it is stored. */
  private readonly found = new Map<string, MailSummary | undefined>();
  private foundOverview?: MailOverview;
  /** For each page on its way, the mails that have changed since it was asked for. */
  private readonly overtaking = new Set<Set<string>>();
  private resorts = 0;
  private isTrimmed = false;

  constructor(private readonly core: Pick<Core, 'api' | 'store' | 'sync'>) {
    const { store } = core;
    this.mails = store.table('mails', 16);
    this.cursors = store.table('mail-cursors');
    this.overview = store.value('mail-overview', NO_CATEGORIES);
    this.unsentReads = store.table('mail-reads');

    this.sync = core.sync.addFeature('mail', ({ since }) => this.catchUp(since));
    this.sync.on(mailArrivedEvent, {
      prepare: (entries) => this.lookUp(entries.map(({ data }) => data.id)),
      apply: (tx, { data: { id } }) => {
        this.storeFound(tx);
        const mail = this.mails.get(id, tx);
        if (mail) this.arrived.emit(tx, mail);
      },
    });
    this.sync.on(mailChangedEvent, {
      prepare: (entries) => this.lookUp(this.affectedBy(entries)),
      apply: (tx, { data }) => {
        this.storeFound(tx);
        if (data.resorted) this.forgetPages(tx);
      },
    });
  }

  list(box: string) {
    return listOf(this.mails.all(), box, this.cursors.get(box));
  }

  /** Fetches the box's next page, or its first. */
  loadMore(box: string) {
    return attempt(async () => {
      const folder = folderSchema.safeParse(box).data;
      for (let isStored = false; !isStored;) {
        const [cursor, resorts, overtaken] = [this.cursors.get(box), this.resorts, new Set<string>()];
        if (cursor === null) return;
        this.overtaking.add(overtaken);
        try {
          const page = await this.core.api.call(listMailEndpoint, {
            ...(folder ? { folder } : { categoryId: box }),
            cursor,
          });
          isStored = await this.core.store.transact((tx) => {
            if (resorts !== this.resorts) return false;
            for (const mail of page.items) if (!overtaken.has(mail.id)) this.put(tx, mail.id, mail);
            if (this.cursors.get(box, tx) === cursor) this.cursors.put(tx, box, page.nextCursor);
            return true;
          });
        } finally {
          this.overtaking.delete(overtaken);
        }
      }
    });
  }

  move(id: string, place: Pick<MailChange, 'folder' | 'categoryId'>) {
    return attempt(async () => {
      const mail = await this.core.api.call(changeMailEndpoint, { id, ...place });
      await this.core.store.transact((tx) => this.put(tx, id, mail));
    });
  }

  erase(id: string) {
    return attempt(async () => {
      await this.core.api.call(eraseMailEndpoint, { id });
      await this.core.store.transact((tx) => this.put(tx, id, undefined));
    });
  }

  /** Works offline: the server is told when it can be. */
  async markRead(id: string) {
    await this.core.store.transact((tx) => {
      const mail = this.mails.get(id, tx);
      if (!mail || mail.read) return;
      this.unsentReads.put(tx, id, true);
      this.put(tx, id, mail);
      const { items, unread } = this.overview.get(tx);
      const box = boxOf(mail);
      if (unread[box]) this.overview.set(tx, { items, unread: { ...unread, [box]: unread[box] - 1 } });
    });
    await this.sendReads();
  }

  private async catchUp(since: number) {
    const { store } = this.core;
    if (!this.isTrimmed) await store.transact((tx) => this.trim(tx));
    this.isTrimmed = true;
    await this.sendReads();
    if (since > 0) return;
    // On a new device, or after the server was restored, the log does not say what is there.
    await this.lookUp([...this.mails.entries().keys()]);
    await store.transact((tx) => {
      this.storeFound(tx);
      this.forgetPages(tx);
    });
  }

  private readonly sendReads = coalesce(async () => {
    for (const id of this.unsentReads.entries().keys()) {
      await this.core.api.call(changeMailEndpoint, { id, read: true }).catch((error: unknown) => {
        if (!isRefusal(error, 'not_found')) throw error;
      });
      await this.core.store.transact((tx) => this.unsentReads.remove(tx, id));
    }
  });

  private put(tx: Transaction, id: string, given: MailSummary | undefined) {
    const mail = given && this.unsentReads.get(id, tx) ? { ...given, read: true } : given;
    for (const overtaken of this.overtaking) overtaken.add(id);
    if (JSON.stringify(mail) === JSON.stringify(this.mails.get(id, tx))) return;
    if (mail) this.mails.put(tx, id, mail);
    else this.mails.remove(tx, id);
    this.changed.emit(tx, id, mail);
  }

  private affectedBy(entries: LogEntry<{ ids: string[]; resorted?: boolean }>[]) {
    const isResorted = entries.some(({ data }) => data.resorted);
    const movable = isResorted ? this.mails.all().filter((mail) => isInInbox(mail) || mail.categoryId) : [];
    if (isResorted) this.resorts += 1;
    return [...entries.flatMap(({ data }) => data.ids), ...movable.map(({ id }) => id)];
  }

  private async lookUp(wanted: string[]) {
    for (const ids of wanted.length > 0 ? chunk(unique(wanted), MAILS_PER_LOOKUP) : [[]]) {
      const { items, overview } = await this.core.api.call(lookUpMailEndpoint, { ids });
      for (const id of ids) this.found.set(id, undefined);
      for (const mail of items) this.found.set(mail.id, mail);
      this.foundOverview = overview;
    }
  }

  private storeFound(tx: Transaction) {
    for (const [id, mail] of this.found) this.put(tx, id, mail);
    if (this.foundOverview) this.overview.set(tx, this.foundOverview);
    this.found.clear();
    this.foundOverview = undefined;
  }

  private forgetPages(tx: Transaction) {
    this.resorts += 1;
    for (const box of this.cursors.entries(tx).keys()) this.cursors.remove(tx, box);
  }

  private trim(tx: Transaction) {
    for (const [box, mails] of groupBy(this.mails.all(tx), boxOf)) {
      const [last, ...dropped] = listOf(mails, box).slice(KEPT_PER_BOX - 1);
      if (!last || dropped.length === 0) continue;
      for (const { id } of dropped) this.put(tx, id, undefined);
      const cursor = this.cursors.get(box, tx);
      if (cursor !== undefined && (cursor ?? '') < positionOf(last)) this.cursors.put(tx, box, positionOf(last));
    }
  }
}
