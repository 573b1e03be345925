import { deviceIdOf, isSignedBy } from '@eme/protocol/core/devices';
import { deletionStatementOf, signedDeletionEvent } from '@eme/protocol/features/chat/messages';
import type { Core } from '../../core/core';
import type { Arrivals } from './arrivals';
import type { Readers } from './readers';

/**
 * Someone who has left a group, or blocked the sender, is sent nothing sealed. They learn of a deletion
 * in their own log, by the sender's signature, which the server cannot make up.
 */
export function takeSignedDeletions(
  core: Pick<Core, 'platform' | 'logs' | 'deviceLists'>,
  readers: Readers,
  arrivals: Arrivals,
) {
  const { platform, logs, deviceLists } = core;
  logs.on(signedDeletionEvent, {
    prepare: (entries) => deviceLists.refresh(entries.map(({ data }) => data.senderId)),
    async apply(tx, { at, data: { conversationId: chatId, senderId, target, identityKey, signature } }) {
      if (!deviceLists.deviceIdsOf(senderId, tx).includes(deviceIdOf(identityKey))) return;
      if (!(await readers.mayChange(tx, chatId, { senderId, identityKey }, target))) return;
      if (await isSignedBy(platform.subtle, identityKey, signature, deletionStatementOf(chatId, senderId, target)))
        await arrivals.delete(tx, { chatId, senderId, target, at });
    },
  });
}
