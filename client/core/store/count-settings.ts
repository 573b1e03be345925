import type { SettingRecord, SettingValue } from '../settings-copy';
import { Table } from './table';
import { takeRows } from './take-rows';
import type { Transaction } from './transaction';

/** Version 0.1.0 kept the settings as bare values, with the unsent edits beside them. Each now gets a counter. */
export async function countSettings(tx: Transaction) {
  const standing = await tx.get<[string, { revision: number; onServer: number }][]>('settings-standing/0');
  const { revision = 0, onServer = 0 } = standing?.[0]?.[1] ?? {};
  const edits = await takeRows<{ value: SettingValue }>(tx, 'settings-edits', 1);
  const records = new Table<SettingRecord>('settings-records', 8);
  for (const [name, value] of await takeRows<SettingValue>(tx, 'settings', 8))
    records.put(tx, name, { counter: revision, value });
  // An unsent edit would have gone on top of whatever the server holds.
  for (const [name, { value }] of edits) records.put(tx, name, { counter: Math.max(revision + 1, Date.now()), value });
  if (!standing && edits.length === 0) return;
  const progress = { revision, onServer, isUnsent: edits.length > 0, fields: { format: 2, baseline: revision } };
  tx.set('settings-progress/0', [['value', progress]]);
}
