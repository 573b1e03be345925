import { Table } from './table';
import type { Transaction } from './transaction';

/** For a migration: reads a table as it was stored, and removes its records. */
export async function takeRows<Row>(tx: Transaction, name: string, records: number) {
  const rows: [string, Row][] = [];
  for (const record of new Table(name, records).recordNames) {
    rows.push(...((await tx.get<[string, Row][]>(record)) ?? []));
    tx.remove(record);
  }
  return rows;
}
