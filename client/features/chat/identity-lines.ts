import type { Core } from '../../core/core';
import type { Chats } from './chats';

/** Writes a line into each chat with someone whose safety number has changed. The server has no say in it. */
export function writeIdentityLines({ identities }: Pick<Core, 'identities'>, chats: Chats) {
  identities.onChanged(async (tx, userId, cause) => {
    // A group has a line of its own for someone who starts over, which does not say that a verified contact gets nothing.
    const concernsGroups = cause === 'fork' || identities.trustIn(userId, tx).verified !== undefined;
    for (const { id, type, state, memberIds } of chats.table.all(tx)) {
      if (state !== 'declined' && memberIds.includes(userId) && (type === 'direct' || concernsGroups))
        await chats.addNotice(tx, id, { notice: 'identity-changed', userIds: [userId] });
    }
  });
}
