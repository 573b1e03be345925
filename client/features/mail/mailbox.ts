import { chunk, groupBy, unique } from '@eme/protocol/core/collections';
import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import type { LogEntry } from '@eme/protocol/core/logs';
import { hasAllWords, searchWordsOf } from '@eme/protocol/core/search';
import { SECOND } from '@eme/protocol/core/time';
import {
  changeMailEndpoint,
  emptyTrashEndpoint,
  eraseMailEndpoint,
  listMailEndpoint,
  lookUpMailEndpoint,
  mailArrivedEvent,
  mailChangedEvent,
  MAILS_PER_LOOKUP,
  searchMailEndpoint,
  type MailChange,
  type MailSearch,
} from '@eme/protocol/features/mail/api';
import {
  boxOf,
  folderSchema,
  isInInbox,
  positionOf,
  searchedTextOf,
  type MailOverview,
  type MailSummary,
} from '@eme/protocol/features/mail/model';
import { Signal } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import { UnsentChanges, withChange, type UnsentChange } from './unsent-changes';

/** Each box keeps this many mails from one start of the app to the next. */
const KEPT_PER_BOX = 200;
const UNSENT_WAIT_MS = 10 * SECOND;
const NO_CATEGORIES: MailOverview = { items: [], unread: {} };

/** Newest first. Mail from below the cursor is left out, since there may be a gap above it. */
function inOrder(
  mails: Iterable<MailSummary>,
  cursor: string | null | undefined,
  isWanted: (mail: MailSummary) => boolean,
) {
  return [...mails]
    .filter((mail) => isWanted(mail) && positionOf(mail) >= (cursor ?? ''))
    .sort((a, b) => b.receivedAt - a.receivedAt || (a.id < b.id ? 1 : -1));
}

export const listOf = (mails: Iterable<MailSummary>, box: string, cursor?: string | null) =>
  inOrder(mails, cursor, (mail) => boxOf(mail) === box);

/** The same choice as the server's search makes. */
export function foundAmong(mails: Iterable<MailSummary>, { query = '', threadId, cursor }: MailSearch) {
  const words = searchWordsOf(query);
  return inOrder(
    mails,
    cursor,
    (mail) => (!threadId || mail.threadId === threadId) && hasAllWords(searchedTextOf(mail), words),
  );
}

/** The part of the mailbox that this device holds. Pages are fetched when asked for, and the log keeps them true. */
export class Mailbox {
  readonly mails: Table<MailSummary>;
  /** For each box that has been fetched: where its older mail starts, or null if all of it is here. */
  readonly cursors: Table<string | null>;
  readonly overview: StoredValue<MailOverview>;
  readonly sync;
  readonly unsent: UnsentChanges;
  readonly arrived = new Signal<[Transaction, MailSummary]>();
  /** It is emitted for each change. The mail is missing if it has left this device. */
  readonly changed = new Signal<[Transaction, id: string, mail?: MailSummary]>();
  /** The mail, or the category that it was to go to, has been deleted meanwhile. */
  readonly moveRefused = new Signal<[id: string]>();
  /** What `lookUp` found, until it is stored. */
  private readonly found = new Map<string, MailSummary | undefined>();
  private foundOverview?: MailOverview;
  /** For each page on its way, the mails that have changed since it was asked for. */
  private readonly overtaking = new Set<Set<string>>();
  private resorts = 0;
  private isTrimmed = false;

  constructor(private readonly core: Pick<Core, 'api' | 'lifetime' | 'outbox' | 'platform' | 'store' | 'sync'>) {
    const { store } = core;
    this.mails = store.table('mails', 16);
    this.cursors = store.table('mail-cursors');
    this.overview = store.value('mail-overview', NO_CATEGORIES);
    this.unsent = new UnsentChanges(
      core,
      (change) => this.sendChange(change),
      (tx, id, mail) => this.put(tx, id, mail),
    );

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
      if (this.cursors.get(box) === null) return;
      let cursor: string | undefined;
      await this.storePage(
        () => {
          cursor = this.cursors.get(box) ?? undefined;
          return this.core.api.call(listMailEndpoint, { ...(folder ? { folder } : { categoryId: box }), cursor });
        },
        (tx, next) => this.cursors.get(box, tx) === cursor && this.cursors.put(tx, box, next),
      );
    });
  }

  /** Stores a page of the server's hits, for `foundAmong` to find. It gives the cursor of the next page. */
  search(search: MailSearch) {
    return attempt(() => this.storePage(() => this.core.api.call(searchMailEndpoint, search)));
  }

  /** It needs the server, which must first learn what this device has put in Trash or taken out of it. */
  emptyTrash() {
    return attempt(async () => {
      if (!(await this.unsent.areSentWithin(UNSENT_WAIT_MS))) throw new Refusal('unreachable');
      await this.core.api.call(emptyTrashEndpoint, {});
      await this.sync.refresh();
    });
  }

  /** A page is asked for again if the mail was sorted anew while it was on its way. */
  private async storePage(
    fetch: () => Promise<{ items: MailSummary[]; nextCursor: string | null }>,
    alsoStore?: (tx: Transaction, nextCursor: string | null) => unknown,
  ) {
    for (;;) {
      const [resorts, overtaken] = [this.resorts, new Set<string>()];
      this.overtaking.add(overtaken);
      try {
        const { items, nextCursor } = await fetch();
        const isStored = await this.core.store.transact((tx) => {
          if (resorts !== this.resorts) return false;
          for (const mail of items) if (!overtaken.has(mail.id)) this.put(tx, mail.id, mail);
          alsoStore?.(tx, nextCursor);
          return true;
        });
        if (isStored) return nextCursor;
      } finally {
        this.overtaking.delete(overtaken);
      }
    }
  }

  /** Like marking and erasing, it shows at once and works offline. The server is told when it can be. */
  move(ids: string[], place: Pick<MailChange, 'folder' | 'categoryId'>) {
    return this.change(ids.map((id) => ({ id, ...place })));
  }

  /** What the server makes of a move of these mails that has just been asked for. */
  async outcomeOfMove(ids: string[], withinMs: number) {
    const refusedIds: string[] = [];
    const stopListening = this.moveRefused.listen((id) => void refusedIds.push(id));
    const isAnswered = await this.unsent.areSentWithin(withinMs);
    stopListening();
    return refusedIds.some((id) => ids.includes(id)) ? 'refused' : isAnswered ? 'moved' : 'waiting';
  }

  markRead(ids: string[], read = true) {
    return this.change(ids.map((id) => ({ id, read })));
  }

  erase(ids: string[]) {
    return this.change(ids.map((id) => ({ id, erased: true })));
  }

  /** Each mail may have a change of its own, as when a move of several is undone. */
  change(changes: UnsentChange[]) {
    return attempt(() =>
      this.core.store.transact((tx) => {
        for (const change of changes) {
          const before = this.mails.get(change.id, tx);
          const after = withChange(before, change);
          if (before && JSON.stringify(after) === JSON.stringify(before)) continue;
          this.unsent.add(tx, change);
          this.put(tx, change.id, after);
          this.countUnread(tx, before, -1);
          this.countUnread(tx, after, 1);
        }
      }),
    );
  }

  private countUnread(tx: Transaction, mail: MailSummary | undefined, step: number) {
    if (!mail || mail.read || !isInInbox(mail)) return;
    const overview = this.overview.get(tx);
    const count = Math.max(0, (overview.unread[boxOf(mail)] ?? 0) + step);
    this.overview.set(tx, { ...overview, unread: { ...overview.unread, [boxOf(mail)]: count } });
  }

  private async sendChange({ erased, ...change }: UnsentChange) {
    const { api, store } = this.core;
    try {
      if (!erased) return await api.call(changeMailEndpoint, change);
      await api.call(eraseMailEndpoint, { id: change.id });
    } catch (error) {
      if (!isRefusal(error, 'not_found') && !isRefusal(error, 'invalid')) throw error;
      // The mail or its category has gone meanwhile, so what the server has stands.
      const { items, overview } = await api.call(lookUpMailEndpoint, { ids: [change.id] });
      await store.transact((tx) => this.overview.set(tx, overview));
      if (change.folder ?? change.categoryId) this.moveRefused.emit(change.id);
      return items[0];
    }
  }

  private async catchUp(since: number) {
    const { store } = this.core;
    if (!this.isTrimmed) await store.transact((tx) => this.trim(tx));
    this.isTrimmed = true;
    if (since > 0) return;
    // On a new device, or after the server was restored, the log does not say what is there.
    await this.lookUp([...this.mails.entries().keys()]);
    await store.transact((tx) => {
      this.storeFound(tx);
      this.forgetPages(tx);
    });
  }

  private put(tx: Transaction, id: string, given: MailSummary | undefined) {
    const mail = this.unsent.applyTo(tx, given);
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
