import { DAY } from '@eme/protocol/core/time';
import type { ArchiveEntry } from '@eme/protocol/features/archive/format';
import isEqual from 'fast-deep-equal';
import { marksOn, storedFormOf, withMark, type StoredItem, type StoredMessage, type TimelineItem } from '../chat';

/** Names one entry. Its time decides which segment holds it. */
export type EntryPlace = Pick<ArchiveEntry, 'chatId' | 'key' | 'at'>;

export const idOf = ({ chatId, key, at }: EntryPlace) => `${chatId}/${key}/${at}`;

/** These lines say what one device lacks, which is not true of the others. */
const DEVICE_NOTICES: string[] = ['earlier-history', 'missed'];

export function isArchived(item: TimelineItem | null): item is TimelineItem {
  if (!item || item.type === 'set-aside' || item.expiresAt !== undefined) return false;
  return item.type !== 'notice' || !DEVICE_NOTICES.includes(item.notice);
}

/** An item as the archive holds it: plain JSON, without the fields that are undefined. */
export const archivedFormOf = (item: TimelineItem) =>
  JSON.parse(JSON.stringify(item.type === 'message' ? storedFormOf(item) : item)) as StoredItem &
    Record<string, unknown>;

/** Edits, deletion for everyone and removal only ever follow in that order, so a later one is never undone. */
export function stageOf(item: ArchiveEntry['item']): number {
  if (!item) return Infinity;
  if (item.type === 'deleted') return Number.MAX_SAFE_INTEGER;
  const editSeq = item.firstEditSeq ?? item.editSeq;
  return typeof editSeq === 'number' ? editSeq : 0;
}

type ArchivedItem = ArchiveEntry['item'];

/** Either device may have missed a reaction, a vote or a pin that the other has, so the later of each is kept. */
export function withMarksOf(item: ArchivedItem, other: ArchivedItem): ArchivedItem {
  if (item?.type !== 'message' || other?.type !== 'message') return item;
  const marks = marksOn(other as unknown as StoredMessage);
  return JSON.parse(JSON.stringify(marks.reduce(withMark, item as unknown as StoredMessage))) as ArchivedItem;
}

/** Undefined if `entry` adds nothing. Within one stage, the device that had read further is believed. */
export function joined(entry: ArchiveEntry, old: ArchiveEntry): ArchiveEntry | undefined {
  const [stage, oldStage] = [stageOf(entry.item), stageOf(old.item)];
  const [newer, older] = (stage === oldStage ? entry.asOf > old.asOf : stage > oldStage) ? [entry, old] : [old, entry];
  const item = withMarksOf(newer.item, older.item);
  return isEqual(item, old.item) ? undefined : { ...newer, item };
}

/** A device that was away writes its line when it comes back. */
const SAME_LINE_WITHIN_MS = 7 * DAY;

/** Each device writes its own line about one event, under a key of its own. */
export function isSameLine(a: ArchiveEntry, b: ArchiveEntry) {
  const wordsOf = ({ item }: ArchiveEntry) => ({ ...item, key: null, at: null, seq: null });
  return (
    a.by !== b.by &&
    a.chatId === b.chatId &&
    Math.abs(a.at - b.at) < SAME_LINE_WITHIN_MS &&
    isEqual(wordsOf(a), wordsOf(b))
  );
}
