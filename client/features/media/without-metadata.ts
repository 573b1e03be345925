import { fromUtf8, toUtf8, type Bytes } from '@eme/protocol/core/bytes';
import { Refusal } from '@eme/protocol/core/errors';
import { sourceOfBytes, type ByteSource } from '../../core/files';

/** Where MP4 and QuickTime files keep their location, and other notes that playing does not need. */
const NOTE_BOXES = ['udta', 'meta', 'uuid', 'XMP_', 'free', 'skip'];
/** The boxes that may hold those, in the order that they nest. */
const PARENT_BOXES = ['moov', 'trak', 'mdia'];
const MAX_BOXES = 50_000;
const FREE = toUtf8('free');

interface NoteBox {
  start: number;
  bodyStart: number;
  end: number;
}

async function findNoteBoxes(source: ByteSource) {
  const found: NoteBox[] = [];
  let boxes = 0;
  let hasMovie = false;
  let length = source.size;

  async function walk(from: number, to: number, depth: number) {
    for (let start = from; start + 8 <= to;) {
      const head = new Uint8Array(16);
      head.set(await source.read(start, Math.min(start + 16, to)));
      const view = new DataView(head.buffer);
      const type = fromUtf8(head.subarray(4, 8));
      // A size of 1 says that the real one follows in 64 bits, and 0 that the box runs to the end.
      const isLong = view.getUint32(0) === 1;
      const size = isLong ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : view.getUint32(0) || to - start;
      const box = { start, bodyStart: start + (isLong ? 16 : 8), end: start + size };
      if (++boxes > MAX_BOXES) throw new Refusal('video_format');
      if (box.end < box.bodyStart || box.end > to) {
        // Some cameras put notes of their own after the last box. Those are cut off.
        if (depth > 0 || !hasMovie || type === 'mdat') throw new Refusal('video_format');
        return void (length = start);
      }
      if (NOTE_BOXES.includes(type)) found.push(box);
      else if (type === PARENT_BOXES[depth]) await walk(box.bodyStart, box.end, depth + 1);
      hasMovie ||= type === 'moov';
      start = box.end;
    }
  }

  await walk(0, source.size, 0);
  if (!hasMovie) throw new Refusal('video_format');
  return { notes: found, length };
}

/** The same video with its notes turned into empty `free` boxes. Nothing moves, so nothing is encoded again. */
export async function videoWithoutMetadata(source: ByteSource): Promise<ByteSource> {
  const { notes, length } = await findNoteBoxes(source);
  return {
    size: length,
    async read(from, to) {
      const bytes = await source.read(from, to);
      for (const { start, bodyStart, end } of notes) {
        if (end <= from || start >= to) continue;
        bytes.fill(0, Math.max(0, bodyStart - from), end - from);
        FREE.forEach((letter, index) => (bytes[start + 4 + index - from] = letter));
      }
      return bytes;
    },
  };
}

const GIF = { extension: 0x21, image: 0x2c, timing: 0xf9, looping: 'NETSCAPE2.0' };

const paletteBytes = (flags = 0) => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);

/** The same GIF with every extension blanked but those for timing and looping. */
export async function gifWithoutMetadata(source: ByteSource): Promise<ByteSource> {
  const bytes: Bytes = await source.read(0, source.size);
  let at = 13 + paletteBytes(bytes[10]);
  while (bytes[at] === GIF.extension || bytes[at] === GIF.image) {
    const isImage = bytes[at] === GIF.image;
    const isKept = isImage || bytes[at + 1] === GIF.timing || fromUtf8(bytes.subarray(at + 3, at + 14)) === GIF.looping;
    at += isImage ? 11 + paletteBytes(bytes[at + 9]) : 2;
    for (let length = bytes[at++]; length; length = bytes[at++]) {
      if (!isKept) bytes.fill(0, at, at + length);
      at += length;
    }
  }
  return sourceOfBytes(bytes.subarray(0, at + 1));
}
