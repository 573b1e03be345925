import { chunk, unique } from '@eme/protocol/core/collections';
import type { ArchiveEntry, SegmentContent } from '@eme/protocol/features/archive/format';
import type { Core } from '../../core/core';
import { headsToPass } from '../../core/keys/passed-heads';
import type { StoredValue } from '../../core/store/stored-value';
import type { Transaction } from '../../core/store/transaction';
import { type Chat, type ChatFeature } from '../chat';
import { archivedFormOf, isArchived, type EntryPlace } from './entries';
import { isProfile, profileItemOf, profilePlaceOf } from './group-profiles';
import type { Journal } from './journal';

/** Each step is one turn at the store, so arriving messages wait for at most one. */
const ITEMS_PER_STEP = 500;
/** How far back a line looks for the message that it follows. It is bounded, so that saving many lines stays linear. */
const LOOK_BACK_ITEMS = 100;

/** What lasts of a chat. The rest is worked out from its messages, or comes from the server. */
function recordOf({ latest, unread, opened, seen, requestFrom, ...record }: Chat) {
  return record;
}

/** Reads this device's timelines in the archive's terms. */
export class OwnHistory {
  /** From this time on, this device has written its own lines about joins and warnings, and needs no other's. */
  readonly linesFrom: StoredValue<number | null>;

  constructor(
    private readonly core: Pick<Core, 'deviceId' | 'clock' | 'store' | 'logs' | 'deviceLists'>,
    private readonly chat: Pick<ChatFeature, 'chats' | 'groups'>,
    private readonly journal: Journal,
  ) {
    this.linesFrom = core.store.value<number | null>('archive-lines-from', null);
  }

  async read(places: EntryPlace[]): Promise<SegmentContent> {
    const entries: ArchiveEntry[] = [];
    for (const some of chunk(places, ITEMS_PER_STEP)) {
      await this.core.store.transact(async (tx) => {
        for (const place of some) {
          const entry = await this.entryAt(tx, place);
          if (entry) entries.push(entry);
        }
      });
    }
    const chats = unique(entries.map(({ chatId }) => chatId)).flatMap((id) => this.chat.chats.table.get(id) ?? []);
    const senderIds = entries.flatMap(({ item }) => (item?.type === 'message' ? (item.senderId as string) : []));
    const heads = headsToPass(this.core, senderIds);
    return { entries, chats: Object.fromEntries(chats.map((chat) => [chat.id, recordOf(chat)])), heads };
  }

  /** Undefined if this device has nothing to say of it. */
  async entryAt(tx: Transaction, { chatId, key, at }: EntryPlace): Promise<ArchiveEntry | undefined> {
    const { timelines } = this.chat.chats;
    const base = { chatId, key, at, asOf: this.core.logs.cursors.get(chatId, tx) ?? 0 };
    if (isProfile(base)) {
      const item = profileItemOf(tx, this.chat, chatId);
      return item && { ...base, item };
    }
    const found = await timelines.find(tx, chatId, key);
    if (!found) return (await timelines.hasSeen(tx, chatId, key)) ? { ...base, item: null } : undefined;
    if (!isArchived(found.item)) return undefined;
    const by = found.item.type === 'notice' ? this.core.deviceId : undefined;
    const after = found.item.seq ? undefined : await this.seqBefore(tx, chatId, found.position);
    return { ...base, item: archivedFormOf(found.item), by, after };
  }

  /** Puts every item of this device in the journal. */
  async scan() {
    const { store, clock } = this.core;
    const { table, timelines } = this.chat.chats;
    let linesFrom = clock.now();
    const hasHistory = ({ latest }: Chat) =>
      latest && !(latest.type === 'notice' && latest.notice === 'earlier-history');
    for (const { id: chatId } of table.all().filter(hasHistory)) {
      for (let from: number | undefined, isDone = false; !isDone;) {
        await store.transact(async (tx) => {
          const { first, next } = await timelines.boundsOf(tx, chatId);
          const start = from ?? first;
          from = Math.min(next, start + ITEMS_PER_STEP);
          isDone = from === next;
          for (const { item } of await timelines.range(tx, chatId, start, from)) {
            if (!isArchived(item)) continue;
            await this.journal.add(tx, { chatId, key: item.key, at: item.at });
            if (item.type === 'notice') linesFrom = Math.min(linesFrom, item.at);
          }
        });
      }
    }
    await this.noteProfiles([...this.chat.groups.store.profiles.entries().keys()]);
    await store.transact((tx) => this.linesFrom.set(tx, this.linesFrom.get(tx) ?? linesFrom));
  }

  noteProfiles(groupIds: string[]) {
    return this.core.store.transact(async (tx) => {
      for (const id of groupIds) await this.journal.add(tx, profilePlaceOf(this.chat, id));
    });
  }

  private async seqBefore(tx: Transaction, chatId: string, position: number) {
    const { timelines } = this.chat.chats;
    const { first } = await timelines.boundsOf(tx, chatId);
    const items = await timelines.range(tx, chatId, Math.max(first, position - LOOK_BACK_ITEMS), position);
    return items.reverse().find(({ item }) => item.seq)?.item.seq ?? 0;
  }
}
