import { fromUtf8, toUtf8 } from '@eme/protocol/core/bytes';
import { Refusal } from '@eme/protocol/core/errors';
import type { ByteSource } from '../../core/files';
import { fragmentSamples, trackSamples, type Range } from './mp4-samples';
import { bodyOf, childOf, readBoxes, type Box } from './mp4-boxes';

/** Where MP4 and QuickTime files keep their location, and other notes that playing does not need. */
const NOTE_BOXES = ['udta', 'meta', 'uuid', 'XMP_', 'gps ', 'free', 'skip'];
/** Picture and sound. A camera records its route in a track of any other type: data, text or subtitles. */
const KEPT_TRACK_TYPES = ['vide', 'soun'];
const FREE = toUtf8('free');

const everyBoxIn = (boxes: Box[]): Box[] => boxes.flatMap((box) => [box, ...everyBoxIn(box.children)]);

/** The boxes that describe the tracks which are neither picture nor sound, and where their samples lie. */
async function findOtherTracks(source: ByteSource, all: Box[]) {
  const ofType = (wanted: string) => all.filter(({ type }) => type === wanted);
  const boxes: Box[] = [];
  const samples: Range[][] = [];
  const defaultSizes = new Map<number, number>();
  for (const track of ofType('trak')) {
    const handler = await bodyOf(source, childOf(track, 'mdia', 'hdlr'));
    if (KEPT_TRACK_TYPES.includes(fromUtf8(new Uint8Array(handler.buffer, handler.byteOffset + 8, 4)))) continue;
    const header = await bodyOf(source, childOf(track, 'tkhd'));
    defaultSizes.set(header.getUint32(header.getUint8(0) === 1 ? 20 : 12), 0);
    boxes.push(track);
    samples.push(await trackSamples(source, track));
  }
  if (boxes.length === 0) return { boxes, samples: [] };
  for (const defaults of ofType('trex')) {
    const body = await bodyOf(source, defaults);
    if (!defaultSizes.has(body.getUint32(4))) continue;
    defaultSizes.set(body.getUint32(4), body.getUint32(16));
    boxes.push(defaults);
  }
  for (const fragment of ofType('moof')) {
    for (const part of fragment.children.filter(({ type }) => type === 'traf')) {
      const defaultSize = defaultSizes.get((await bodyOf(source, childOf(part, 'tfhd'))).getUint32(4));
      if (defaultSize === undefined) continue;
      boxes.push(part);
      samples.push(await fragmentSamples(source, fragment, part, defaultSize));
    }
  }
  // Links between tracks, and indexes, may name a track that is gone. A player does without them.
  return { boxes: [...boxes, ...['tref', 'tfra', 'sidx'].flatMap(ofType)], samples: samples.flat() };
}

/**
 * The same video with only its picture and sound. Everything else is zeroed, and its boxes become `free` ones.
 * Nothing moves, so nothing is encoded again.
 */
export async function videoWithoutMetadata(source: ByteSource): Promise<ByteSource> {
  const { boxes, length } = await readBoxes(source);
  const all = everyBoxIn(boxes);
  const others = await findOtherTracks(source, all).catch((error: unknown) => {
    // A table that claims more entries than it holds.
    throw error instanceof RangeError ? new Refusal('video_format') : error;
  });
  const emptied = [...all.filter(({ type }) => NOTE_BOXES.includes(type)), ...others.boxes];
  const zeroed = [...emptied.map(({ bodyStart, end }) => ({ start: bodyStart, end })), ...others.samples];
  return {
    size: length,
    async read(from, to, room) {
      const bytes = await source.read(from, to, room);
      for (const { start, bodyStart } of emptied) {
        if (bodyStart > from && start < to) FREE.forEach((letter, index) => (bytes[start + 4 + index - from] = letter));
      }
      for (const { start, end } of zeroed) {
        if (end > from && start < to) bytes.fill(0, Math.max(0, start - from), end - from);
      }
      return bytes;
    },
  };
}
