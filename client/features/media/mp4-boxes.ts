import { fromUtf8 } from '@eme/protocol/core/bytes';
import { Refusal } from '@eme/protocol/core/errors';
import type { ByteSource } from '../../core/files';

/** The boxes that hold others, each with the box that it must lie in. */
const PARENTS: Record<string, string | undefined> = {
  moov: 'file',
  moof: 'file',
  mfra: 'file',
  mvex: 'moov',
  trak: 'moov',
  mdia: 'trak',
  minf: 'mdia',
  stbl: 'minf',
  traf: 'moof',
};
const MAX_BOXES = 200_000;

export interface Box {
  type: string;
  start: number;
  bodyStart: number;
  end: number;
  children: Box[];
}

export const uint64At = (view: DataView, at: number) => view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

/** The boxes of an MP4 or a QuickTime file, and where the last one ends. Only their headers are read. */
export async function readBoxes(source: ByteSource) {
  let count = 0;
  let hasMovie = false;
  let length = source.size;

  async function walk(from: number, to: number, parent: string) {
    const boxes: Box[] = [];
    for (let start = from; start + 8 <= to;) {
      const head = new Uint8Array(16);
      head.set(await source.read(start, Math.min(start + 16, to)));
      const view = new DataView(head.buffer);
      const type = fromUtf8(head.subarray(4, 8));
      // A size of 1 says that the real one follows in 64 bits, and 0 that the box runs to the end.
      const isLong = view.getUint32(0) === 1;
      const end = start + (isLong ? uint64At(view, 8) : view.getUint32(0) || to - start);
      const bodyStart = start + (isLong ? 16 : 8);
      if (++count > MAX_BOXES) throw new Refusal('video_format');
      if (end < bodyStart || end > to) {
        // Some cameras put notes of their own after the last box. Those are cut off.
        if (parent !== 'file' || !hasMovie || type === 'mdat') throw new Refusal('video_format');
        length = start;
        break;
      }
      const children = PARENTS[type] === parent ? await walk(bodyStart, end, type) : [];
      boxes.push({ type, start, bodyStart, end, children });
      hasMovie ||= type === 'moov';
      start = end;
    }
    return boxes;
  }

  const boxes = await walk(0, source.size, 'file');
  if (!hasMovie) throw new Refusal('video_format');
  return { boxes, length };
}

export const childOf = (box: Box, ...path: string[]) =>
  path.reduce<Box | undefined>((parent, wanted) => parent?.children.find(({ type }) => type === wanted), box);

export async function bodyOf(source: ByteSource, box: Box | undefined) {
  if (!box) throw new Refusal('video_format');
  // A copy, so that nothing can be read beyond the box.
  return new DataView(Uint8Array.from(await source.read(box.bodyStart, box.end)).buffer);
}
