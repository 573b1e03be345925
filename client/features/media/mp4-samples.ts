import { Refusal } from '@eme/protocol/core/errors';
import type { ByteSource } from '../../core/files';
import { bodyOf, childOf, uint64At, type Box } from './mp4-boxes';

// Where a track's samples lie in its file, by the tables of ISO/IEC 14496-12, sections 8.7 and 8.8.

export interface Range {
  start: number;
  end: number;
}

/** Samples lie in chunks. One table gives each chunk's place, one its number of samples, and one their sizes. */
export async function trackSamples(source: ByteSource, track: Box): Promise<Range[]> {
  const table = (type: string) => childOf(track, 'mdia', 'minf', 'stbl', type);
  const isWide = table('co64') !== undefined;
  const offsets = await bodyOf(source, table(isWide ? 'co64' : 'stco'));
  const runs = await bodyOf(source, table('stsc'));
  const sizes = await bodyOf(source, table('stsz'));
  const fixedSize = sizes.getUint32(4);
  const ranges: Range[] = [];
  for (let chunk = 0, run = 0, sample = 0; chunk < offsets.getUint32(4); chunk++) {
    // A run names its first chunk, counting from 1.
    if (run + 1 < runs.getUint32(4) && runs.getUint32(8 + 12 * (run + 1)) === chunk + 1) run++;
    const count = runs.getUint32(12 + 12 * run);
    const start = isWide ? uint64At(offsets, 8 + 8 * chunk) : offsets.getUint32(8 + 4 * chunk);
    let end = start + fixedSize * count;
    for (let index = 0; fixedSize === 0 && index < count; index++) end += sizes.getUint32(12 + 4 * sample++);
    ranges.push({ start, end });
  }
  return ranges;
}

const HEADER = { baseOffset: 0x1, description: 0x2, duration: 0x8, size: 0x10, basedOnFragment: 0x20000 };
const RUN = { offset: 0x1, firstFlags: 0x4, duration: 0x100, size: 0x200, flags: 0x400, delay: 0x800 };

/** The bytes that these optional fields of four bytes take up. */
const widthOf = (flags: number, ...fields: number[]) => 4 * fields.filter((field) => flags & field).length;

/** For one track's `part` of a fragment. A camera that writes as it films describes its samples this way. */
export async function fragmentSamples(source: ByteSource, fragment: Box, part: Box, defaultSize: number) {
  const header = await bodyOf(source, childOf(part, 'tfhd'));
  const flags = header.getUint32(0);
  const hasBase = (flags & HEADER.baseOffset) !== 0;
  // Otherwise each part's place follows from the one before it, and leaving one out would move the rest.
  if (!hasBase && !(flags & HEADER.basedOnFragment)) throw new Refusal('video_format');
  const base = hasBase ? uint64At(header, 8) : fragment.start;
  const sizeAt = (hasBase ? 16 : 8) + widthOf(flags, HEADER.description, HEADER.duration);
  const fixedSize = flags & HEADER.size ? header.getUint32(sizeAt) : defaultSize;
  const ranges: Range[] = [];
  for (const box of part.children.filter(({ type }) => type === 'trun')) {
    const run = await bodyOf(source, box);
    const [fields, count] = [run.getUint32(0), run.getUint32(4)];
    const start = fields & RUN.offset ? base + run.getInt32(8) : (ranges.at(-1)?.end ?? base);
    const firstSizeAt = 8 + widthOf(fields, RUN.offset, RUN.firstFlags, RUN.duration);
    const stride = widthOf(fields, RUN.duration, RUN.size, RUN.flags, RUN.delay);
    let end = fields & RUN.size ? start : start + fixedSize * count;
    for (let index = 0; fields & RUN.size && index < count; index++) end += run.getUint32(firstSizeAt + stride * index);
    ranges.push({ start, end });
  }
  return ranges;
}
