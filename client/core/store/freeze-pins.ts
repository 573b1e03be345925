import { StoredValue } from './stored-value';
import { Table } from './table';
import type { Transaction } from './transaction';

export const FROZEN_PINS = { name: 'frozen-pins', records: 4 };
export const TAKES_VERSION_1 = 'takes-version-1';

/** Version 0.1.0 trusted the devices that it had pinned. They are kept as they stood, to judge each first device list by. */
export async function freezePins(tx: Transaction) {
  const frozen = new Table<string[]>(FROZEN_PINS.name, FROZEN_PINS.records);
  for (const record of new Table('pins', 32).recordNames) {
    for (const [userId, devices] of (await tx.get<[string, Record<string, { listed: boolean }>][]>(record)) ?? []) {
      const listedIds = Object.keys(devices).filter((id) => devices[id]?.listed);
      frozen.put(tx, userId, listedIds);
    }
  }
  if (frozen.all(tx).length > 0) new StoredValue(new Table<boolean>(TAKES_VERSION_1, 1), false).set(tx, true);
}
