import { pairIdOf } from '@eme/protocol/core/ids';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';
import type { People, Relations } from '../people';
import type { Chats } from './chats';
import { pinnedChatKeyOf } from './list-settings';
import type { ChatStarter } from './start-chat';

interface Parts {
  people: People;
  relations: Relations;
  chats: Chats;
  starter: ChatStarter;
}

/** A direct chat has no log before its first message, so its pin is all that the user's other devices hear of it. */
export function listPinnedChats(
  core: Pick<Core, 'userId' | 'lifetime' | 'store' | 'settings' | 'sync'>,
  { people, relations, chats, starter }: Parts,
) {
  const { userId, lifetime, store, settings, sync } = core;
  const unlistedIds = (tx?: Transaction) =>
    settings.idsOf(pinnedChatKeyOf, tx).filter((id) => (chats.table.get(id, tx)?.lastActivityAt ?? null) === null);

  const list = coalesce(async () => {
    const wanted = unlistedIds();
    if (wanted.length === 0) return;
    const peerIds = [userId, ...relations.friendIds.getState()].filter((id) => wanted.includes(pairIdOf(userId, id)));
    await people.ensure(peerIds);
    await store.transact(async (tx) => {
      for (const id of peerIds) if (unlistedIds(tx).includes(pairIdOf(userId, id))) await starter.openDirect(tx, id);
    });
  });

  // A chat that has a log is met through it, so this waits for the logs.
  sync.finished.listen(() => lifetime.background(list()));
  settings.values.subscribe(() => sync.phase.getState() === 'synced' && lifetime.background(list()));
}
