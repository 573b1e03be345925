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
    const { current, former = [] } = deviceLists.table.get(userId) ?? {};
    const held = [current ?? [], former].flat().filter(({ removedIds }) => removedIds.length > 0);
    const named = [
      ...held.flatMap(({ identity, heads }) => heads.map((head) => ({ identity, head }))),
      ...deviceLists.awaitedOf(userId).filter((namer) => namer.deviceId ?? namer.passedBy),
    ];
    if (named.length > 0) passed[userId] = named.map((each) => ({ passedBy: deviceId, ...each }));
  }
  return passed;
}

/** Nothing more is sealed to those whose heads this device lacks, until it has the entries. It asks for them at once. */
export function notePassedHeads(
  { deviceLists, lifetime }: Pick<Core, 'deviceLists' | 'lifetime'>,
  tx: Transaction,
  passed: PassedHeads = {},
  /** The device that sealed them, where that is known. */
  passerId?: string,
) {
  const userIds = Object.keys(passed);
  for (const userId of userIds)
    for (const { head, passedBy, ...namer } of passed[userId] ?? [])
      deviceLists.noteHeads(tx, userId, { ...namer, passedBy: passerId ?? passedBy }, [head]);
  tx.afterCommit(() => lifetime.background(deviceLists.ensure(userIds)));
}
