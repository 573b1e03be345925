import { fromUtf8, toUtf8, type Bytes } from '@eme/protocol/core/bytes';
import { isRefusal } from '@eme/protocol/core/errors';
import { segmentContentSchema, type Segment, type SegmentContent } from '@eme/protocol/features/archive/format';
import { deflateSync, inflateSync } from 'fflate';
import type { EncryptedFiles } from '../../core/encrypted-files/encrypted-files';
import { sourceOfBytes } from '../../core/files';

/** Deleting an old message uploads its segment again, so none is much larger than this. */
const MAX_SEGMENT_BYTES = 320 * 1024;
/** Others' words are compressed together with the user's, so an exact size could say how alike they are. */
const PADDING_BYTES = 4 * 1024;

function pack(content: SegmentContent): Bytes {
  const packed = deflateSync(toUtf8(JSON.stringify(content)));
  const padded = new Uint8Array(Math.ceil(packed.length / PADDING_BYTES) * PADDING_BYTES);
  padded.set(packed);
  return padded;
}

/** Entries of the same moment stay together, since their time must name one segment. */
function halvesOf(content: SegmentContent): SegmentContent[] | undefined {
  const { entries } = content;
  const middle = entries[entries.length >> 1]?.at ?? 0;
  const cut = entries.findIndex(({ at }) => at >= middle) || entries.findIndex(({ at }) => at > middle);
  if (cut <= 0) return undefined;
  return [entries.slice(0, cut), entries.slice(cut)].map((half) => {
    const chatIds = new Set(half.map(({ chatId }) => chatId));
    const chats = Object.fromEntries(Object.entries(content.chats).filter(([id]) => chatIds.has(id)));
    return { ...content, entries: half, chats };
  });
}

/** The server no longer has this segment, or has damaged it. */
export class LostSegment extends Error {
  constructor(readonly id: string) {
    super('A segment of the archive is lost');
  }
}

/** Segments on their way to and from the server. None stays on the device. */
export class SegmentFiles {
  /** The newest segment is rewritten again and again, and this saves fetching it each time. */
  private last?: { id: string; content: SegmentContent };

  constructor(private readonly files: EncryptedFiles) {}

  async download(segment: Segment): Promise<SegmentContent> {
    if (this.last?.id === segment.id) return this.last.content;
    try {
      // Damage on the way is not damage on the server, so it gets a second try.
      const bytes = await this.files.readBytes(segment).catch((error: unknown) => {
        if (!isRefusal(error, 'file_damaged')) throw error;
        return this.files.readBytes(segment);
      });
      const content = segmentContentSchema.parse(JSON.parse(fromUtf8(new Uint8Array(inflateSync(bytes)))));
      this.last = { id: segment.id, content };
      return content;
    } catch (error) {
      throw isRefusal(error, 'file_gone', 'file_damaged') ? new LostSegment(segment.id) : error;
    } finally {
      this.files.discard(segment);
    }
  }

  /** Gives one segment or more, each under a fresh key. */
  async upload(content: SegmentContent): Promise<Segment[]> {
    const bytes = pack(content);
    const halves = bytes.length > MAX_SEGMENT_BYTES && halvesOf(content);
    if (halves) {
      const segments = [];
      for (const half of halves) segments.push(...(await this.upload(half)));
      return segments;
    }
    const file = await this.files.add(sourceOfBytes(bytes));
    const id = await this.files.upload(file, 'archive').finally(() => this.files.discard(file));
    this.last = { id, content };
    const { entries } = content;
    return [{ ...file, id, from: entries[0]?.at ?? 0, to: entries.at(-1)?.at ?? 0, count: entries.length }];
  }
}
