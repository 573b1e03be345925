import { chunk, groupBy } from '@eme/protocol/core/collections';
import type { ArchiveEntry, SegmentContent } from '@eme/protocol/features/archive/format';
import isEqual from 'fast-deep-equal';
import type { Core } from '../../core/core';
import { notePassedHeads } from '../../core/keys/passed-heads';
import type { Transaction } from '../../core/store/transaction';
import { storedMessageSchema, type Chat, type ChatFeature, type LoggedItem, type StoredItem } from '../chat';
import type { People } from '../people';
import { archivedFormOf, isArchived, stageOf, withMarksOf } from './entries';
import { isProfile, restoreProfile, restoreTitle } from './group-profiles';
import type { Journal } from './journal';
import type { OwnHistory } from './own-history';

/** Each step is one turn at the store, so the newest chats show at once, and can be answered meanwhile. */
const ENTRIES_PER_STEP = 200;

/** An item keeps its place, and what only the sending device knows of how the sending went. */
const OWN_FIELDS = ['at', 'seq', 'resentSeq', 'skippedSome'];

/** An item of a later version stays in the archive, where that version will find it. */
const isKnown = ({ item }: ArchiveEntry) =>
  !item ||
  (item.type === 'message'
    ? storedMessageSchema.safeParse(item).success
    : ['deleted', 'call', 'notice', 'profile'].includes(item.type));

/** The chat with the newest entry comes first, and each chat's entries stay together, so few pages are written twice. */
const newestChatFirst = (entries: ArchiveEntry[]) =>
  [...groupBy([...entries].reverse(), ({ chatId }) => chatId).values()].flat();

function peopleIn({ item }: ArchiveEntry): string[] {
  const { senderId, byId, userIds = [] } = (item ?? {}) as { senderId?: string; byId?: string; userIds?: string[] };
  return [senderId ?? [], byId ?? [], userIds].flat();
}

/** Merges segments into this device's timelines. Merging one twice does no harm. */
export class ArchiveReader {
  private readonly merging = new WeakSet<Transaction>();

  constructor(
    private readonly core: Pick<Core, 'store' | 'deviceLists' | 'lifetime'>,
    private readonly people: People,
    private readonly chat: ChatFeature,
    private readonly journal: Journal,
    private readonly history: OwnHistory,
  ) {}

  /** What such a transaction writes came from the archive, and need not be saved to it. */
  isMerging(tx: Transaction) {
    return this.merging.has(tx);
  }

  /** `isForeign` is for a segment of another archive, whose entries must also be saved to this one. */
  async merge(
    { entries, chats: records, heads }: SegmentContent,
    onProgress: (share: number) => void,
    isForeign = false,
  ) {
    if (!isForeign) await this.core.store.transact((tx) => notePassedHeads(this.core, tx, heads));
    const steps = chunk(newestChatFirst(entries), ENTRIES_PER_STEP).entries();
    for (const [number, unchecked] of steps) {
      const some = unchecked.filter(isKnown);
      const byChat = groupBy(some, ({ chatId }) => chatId);
      await this.chat.readers.ensure([...byChat.keys()]);
      const unlisted = [...byChat.keys()].flatMap((id) => (this.chat.chats.table.get(id) ? [] : (records[id] ?? [])));
      const members = unlisted.flatMap((record) => record.memberIds as string[]);
      await this.people.ensure([...some.flatMap(peopleIn), ...members]);
      await this.core.store.transact(async (tx) => {
        if (!isForeign) this.merging.add(tx);
        for (const [chatId, own] of byChat) await this.mergeChat(tx, chatId, records[chatId], own.reverse());
      });
      onProgress(Math.min(1, ((number + 1) * ENTRIES_PER_STEP) / entries.length));
    }
  }

  private async mergeChat(
    tx: Transaction,
    chatId: string,
    record: SegmentContent['chats'][string] | undefined,
    entries: ArchiveEntry[],
  ) {
    const { table, timelines } = this.chat.chats;
    // The server may no longer list the chat. A group's members only ever come from its signed revisions.
    if (record && !table.get(chatId, tx) && entries.some(({ item }) => item)) {
      const members = record.type === 'group' && { memberIds: [], adminIds: [] };
      table.put(tx, chatId, { ...(record as unknown as Chat), ...members, lastActivityAt: null, unread: 0 });
    }
    restoreTitle(tx, this.chat, chatId, record);
    const state = table.get(chatId, tx)?.state;
    if (!state || (state === 'declined' && record?.state === 'request')) return;

    await timelines.prefetchKeys(
      tx,
      chatId,
      entries.map(({ key }) => key),
    );
    const missing: ArchiveEntry[] = [];
    for (const entry of entries) {
      const own = await this.history.entryAt(tx, entry);
      if (isProfile(entry)) await restoreProfile(tx, this.chat, entry);
      else if (own) await this.reconcile(tx, entry, own);
      else if (!entry.item) await this.remove(tx, entry);
      else if (entry.item.type !== 'notice' || entry.at < (this.history.linesFrom.get(tx) ?? Infinity))
        missing.push(entry);
    }
    if (missing.length === 0) return;
    const items = missing.map(({ item, after }) => (after === undefined ? item : { ...item, seq: after + 0.5 }));
    await this.chat.mergeHistory(tx, chatId, items as unknown as LoggedItem[], { isFromArchive: true });

    // A reaction, a vote or an edit may have been waiting here for its message.
    for (const entry of missing.filter(({ item }) => item?.type === 'message')) {
      const merged = (await timelines.find(tx, chatId, entry.key))?.item ?? null;
      // It was left out, because the user has deleted its chat.
      if (!merged) await timelines.markSeen(tx, chatId, entry.key);
      if (!isArchived(merged) || !isEqual(archivedFormOf(merged), entry.item)) await this.journal.add(tx, entry);
    }
  }

  /** Both have it. Where they differ, the archive is right, unless this device has a change that is not saved yet. */
  private async reconcile(tx: Transaction, entry: ArchiveEntry, own: ArchiveEntry) {
    if (isEqual(own.item, entry.item)) return;
    const [archived, here] = [stageOf(entry.item), stageOf(own.item)];
    const isUnsaved = here === archived && (await this.journal.has(tx, entry));
    if (here > archived || !isEqual(withMarksOf(entry.item, own.item), entry.item)) await this.journal.add(tx, entry);
    if (!own.item) return;
    if (!entry.item) return this.remove(tx, entry);

    const { chats } = this.chat;
    const found = await chats.timelines.find(tx, entry.chatId, entry.key);
    const kept = Object.entries(own.item).filter(([field]) => OWN_FIELDS.includes(field));
    const updated =
      here > archived || isUnsaved || (here === archived && entry.item.type !== 'message')
        ? withMarksOf(own.item, entry.item)
        : withMarksOf({ ...entry.item, ...Object.fromEntries(kept) }, own.item);
    if (found && !isEqual(updated, own.item))
      await chats.replace(tx, entry.chatId, found, updated as unknown as StoredItem);
  }

  private async remove(tx: Transaction, { chatId, key }: ArchiveEntry) {
    const { chats } = this.chat;
    const found = await chats.timelines.find(tx, chatId, key);
    if (found) await chats.replace(tx, chatId, found, null);
    else await chats.timelines.markSeen(tx, chatId, key);
  }
}
