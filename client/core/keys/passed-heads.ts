import { unique } from '@eme/protocol/core/collections';
import type { PassedHeads } from '@eme/protocol/core/device-list/passed-heads';
import type { Core } from '../core';
import type { Transaction } from '../store/transaction';

// A message that one of the user's devices passes to another has lost its header, and with it its sender's heads.
// They travel beside it, or a server could show a device what was written after a removal and still hide the removal.

/** Only a list with a removal, or with entries that the server withholds, has anything to tell. */
export function headsToPass({ deviceId, deviceLists }: Pick<Core, 'deviceId' | 'deviceLists'>, userIds: string[]) {
  const passed: PassedHeads = {};
  for (const userId of unique(userIds)) {
    const { current, awaited = [] } = deviceLists.table.get(userId) ?? {};
    if (!current) continue;
    const { identity, heads, entries, removedIds } = current;
    const named = [
      ...(removedIds.length > 0 ? heads.map((head) => ({ deviceId, head })) : []),
      ...awaited.flatMap(({ identity: of, deviceId: by, head }) =>
        by && of === identity && !entries[head] ? { deviceId: by, head } : [],
      ),
    ];
    if (named.length > 0) passed[userId] = { identity, named };
  }
  return passed;
}

/** Nothing more is sealed to those whose heads this device lacks, until it has the entries. It asks for them at once. */
export function notePassedHeads(
  { deviceLists, lifetime }: Pick<Core, 'deviceLists' | 'lifetime'>,
  tx: Transaction,
  passed: PassedHeads = {},
) {
  const known = Object.entries(passed).filter(([id, { identity }]) => deviceLists.identityOf(id, tx) === identity);
  for (const [userId, { named }] of known)
    for (const { deviceId, head } of named) deviceLists.noteHeads(tx, userId, deviceId, [head]);
  tx.afterCommit(() => lifetime.background(deviceLists.ensure(known.map(([userId]) => userId))));
}
