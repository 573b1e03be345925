import { chunk, groupBy } from '@eme/protocol/core/collections';
import type { ArchiveEntry, Segment, SegmentContent } from '@eme/protocol/features/archive/format';
import { retryOnConflict } from '../../core/sealed-state';
import { idOf, isSameLine, joined, type EntryPlace } from './entries';
import type { Journal } from './journal';
import type { KnownIndex } from './known-index';
import type { OwnHistory } from './own-history';
import type { SegmentFiles } from './segment-files';

/** About one segment's worth. Each batch is committed alone, so a long first backup resumes where it stopped. */
const PLACES_PER_BATCH = 3000;
/** New messages go into the newest segment until it is this large, so that saving a few stays cheap. */
const OPEN_SEGMENT_BYTES = 32 * 1024;
/** Once this many small segments have been closed, they are joined into one. */
const SEGMENTS_PER_JOIN = 5;
const SMALL_SEGMENT_BYTES = 56 * 1024;

/** The new content for a run of neighbouring segments. With none, it begins a segment. */
interface Rewrite {
  replaced: Segment[];
  places: EntryPlace[];
}

function planRewrites(segments: Segment[], places: EntryPlace[]): Rewrite[] {
  const last = segments.at(-1);
  const closedUpTo = !last ? -Infinity : last.bytes >= OPEN_SEGMENT_BYTES ? last.to : Infinity;
  const positionOf = ({ at }: EntryPlace) =>
    at > closedUpTo ? segments.length : Math.max(0, segments.filter(({ from }) => from <= at).length - 1);
  const byPosition = groupBy(places, positionOf);
  const rewrites = [...byPosition].map(([at, own]) => ({ replaced: segments.slice(at, at + 1), places: own }));

  const run = segments.slice(-SEGMENTS_PER_JOIN);
  const isJoinable = run.length === SEGMENTS_PER_JOIN && run.every(({ bytes }) => bytes < SMALL_SEGMENT_BYTES);
  if (!byPosition.has(segments.length) || !isJoinable) return rewrites;
  const isInRun = ({ replaced }: Rewrite) => replaced.some((segment) => run.includes(segment));
  const joint = { replaced: run, places: rewrites.filter(isInRun).flatMap((rewrite) => rewrite.places) };
  return [joint, ...rewrites.filter((rewrite) => !isInRun(rewrite))];
}

/** Adds to what a segment held, and never drops an entry. Undefined when there is nothing new. */
function withEntries(held: ArchiveEntry[], offered: ArchiveEntry[]) {
  const byId = new Map(held.map((entry) => [idOf(entry), entry]));
  const lines = held.filter(({ item }) => item?.type === 'notice');
  const news = offered.flatMap((entry) => {
    const old = byId.get(idOf(entry));
    if (old) return joined(entry, old) ?? [];
    return entry.item?.type === 'notice' && lines.some((line) => isSameLine(entry, line)) ? [] : entry;
  });
  for (const entry of news) byId.set(idOf(entry), entry);
  return news.length > 0 ? [...byId.values()].sort((a, b) => a.at - b.at) : undefined;
}

const overlaid = (older: SegmentContent, newer: SegmentContent, entries: ArchiveEntry[]): SegmentContent => ({
  ...older,
  ...newer,
  entries,
  chats: { ...older.chats, ...newer.chats },
  heads: { ...older.heads, ...newer.heads },
});

/** Saves what the journal names, by rewriting only the segments that it falls in. */
export class ArchiveWriter {
  constructor(
    private readonly known: KnownIndex,
    private readonly journal: Journal,
    private readonly history: OwnHistory,
    private readonly files: SegmentFiles,
  ) {}

  async save() {
    const { places, forget } = await this.journal.take();
    const batches = places.length > 0 ? chunk(places, PLACES_PER_BATCH) : [[]];
    let isPartial = false;
    for (const batch of batches) {
      const hasMore = batch !== batches.at(-1);
      const isCommitted: boolean = await retryOnConflict({
        write: () => this.saveBatch(batch, hasMore, isPartial && !hasMore),
        catchUp: (claimed) => this.known.fetch(claimed),
      });
      isPartial ||= isCommitted;
    }
    await forget();
  }

  /** Gives whether it wrote the index. */
  private async saveBatch(places: EntryPlace[], isPartial: boolean, mustCommit: boolean) {
    const base = this.known.stored.get();
    let { segments } = this.known;
    const readIds: string[] = [];
    let isChanged = false;
    for (const rewrite of planRewrites(segments, places)) {
      const uploaded = await this.rewrite(rewrite);
      if (!uploaded) continue;
      isChanged = true;
      segments = [...segments.filter((segment) => !rewrite.replaced.includes(segment)), ...uploaded];
      if (rewrite.replaced.every(({ id }) => base.readIds.includes(id))) readIds.push(...uploaded.map(({ id }) => id));
    }
    if (!isChanged && !mustCommit && !this.known.isOutdated) return false;
    await this.known.commit(base, { segments: segments.sort((a, b) => a.from - b.from), isPartial }, readIds);
    return true;
  }

  private async rewrite({ replaced, places }: Rewrite) {
    let held: SegmentContent = { entries: [], chats: {} };
    for (const segment of replaced) {
      const content = await this.files.download(segment);
      held = overlaid(held, content, [...held.entries, ...content.entries]);
    }
    const own = await this.history.read(places);
    const entries = withEntries(held.entries, own.entries) ?? (replaced.length > 1 ? held.entries : undefined);
    return entries && this.files.upload(overlaid(held, own, entries));
  }
}
