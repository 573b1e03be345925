import { MAX_RANGES, unite, upTo, type Range } from '@eme/protocol/features/chat/ranges';
import { joinReceipts, receiptOf, reportReceiptsCommand, statusAt } from '@eme/protocol/features/chat/receipts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const LAST = 6 * MAX_RANGES;
const ALL = Array.from({ length: LAST }, (_, index) => index + 1);

/** Entries that one device opens, in any order, with more gaps between them than a receipt can name. */
const openings = fc.shuffledSubarray(ALL, { minLength: 2 * MAX_RANGES, maxLength: 4 * MAX_RANGES });

function receiptAfter(seqs: number[], readUpTo: number) {
  const opened = seqs.reduce<Range[]>((ranges, seq) => unite(ranges, [[seq, seq]]), []);
  return receiptOf(opened, upTo(opened, readUpTo));
}

test('past its limit of gaps, a receipt still names only what was opened, and all of the newest of that', () => {
  const devices = fc.array(fc.tuple(openings, fc.nat(LAST)), { minLength: 1, maxLength: 3 });
  const property = fc.property(devices, (all) => {
    const receipts = all.map(([seqs, readUpTo]) => receiptAfter(seqs, readUpTo));
    const joined = receipts.reduce((held, receipt) => joinReceipts([held, receipt]));
    for (const receipt of [...receipts, joined])
      reportReceiptsCommand.input.parse([{ conversationId: '0'.repeat(32), receipt, readUpTo: 0 }]);

    const opened = new Set(all.flatMap(([seqs]) => seqs));
    const read = new Set(all.flatMap(([seqs, readUpTo]) => seqs.filter((seq) => seq <= readUpTo)));
    const truthAt = (seq: number) => (read.has(seq) ? 'read' : opened.has(seq) ? 'delivered' : 'sent');
    const order = ['sent', 'delivered', 'read'];
    expect(ALL.filter((seq) => order.indexOf(statusAt(seq, joined)) > order.indexOf(truthAt(seq)))).toEqual([]);
    const newest = ALL.slice(-MAX_RANGES);
    expect(newest.map((seq) => statusAt(seq, joined))).toEqual(newest.map(truthAt));
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});
