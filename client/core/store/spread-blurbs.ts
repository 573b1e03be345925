import { takeRows } from './take-rows';
import { Table } from './table';
import type { Transaction } from './transaction';

const RECORDS = { blurb: 128, mood: 8, 'blurb-response': 8 };

/** Version 0.1.0 kept all blurbs in 8 records, so each arrival rewrote many. A value now also names its slot. */
export async function spreadBlurbs(tx: Transaction) {
  for (const [className, records] of Object.entries(RECORDS)) {
    const table = new Table(`shelf-${className}`, records);
    for (const [key, { note, ...row }] of await takeRows<{ slot: string; note?: object }>(tx, `shelf-${className}`, 8))
      table.put(tx, key, note ? { ...row, value: { ...note, slot: row.slot } } : row);
  }
  for (const name of ['blurb-unreached', 'mood-unreached']) await takeRows(tx, name, 1);
}
