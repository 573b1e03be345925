import { z } from 'zod';
import { sequenceSchema } from '../../core/ids';

/** A run of sequence numbers, with both ends included. */
export const rangeSchema = z.tuple([sequenceSchema, sequenceSchema]).refine(([from, to]) => from <= to);
export type Range = z.infer<typeof rangeSchema>;

/** Past this the oldest ranges are forgotten, which can only make a receipt claim less. */
export const MAX_RANGES = 200;

/** Gives sorted ranges that neither touch nor overlap, as the other functions here expect. */
export function unite(...sets: Range[][]): Range[] {
  const united: Range[] = [];
  for (const [from, to] of ([] as Range[]).concat(...sets).sort(([a], [b]) => a - b)) {
    const last = united.at(-1);
    if (last && from <= last[1] + 1) last[1] = Math.max(last[1], to);
    else united.push([from, to]);
  }
  return united.slice(-MAX_RANGES);
}

export function subtract(ranges: Range[], taken: Range[]): Range[] {
  const rest: Range[] = [];
  for (const [start, to] of ranges) {
    let from = start;
    for (const [takenFrom, takenTo] of taken) {
      if (takenTo < from || takenFrom > to) continue;
      if (takenFrom > from) rest.push([from, takenFrom - 1]);
      from = takenTo + 1;
    }
    if (from <= to) rest.push([from, to]);
  }
  return rest;
}

export const upTo = (ranges: Range[], last: number) => subtract(ranges, [[last + 1, Number.MAX_SAFE_INTEGER]]);

export const covers = (ranges: Range[], others: Range[]) => subtract(others, ranges).length === 0;
