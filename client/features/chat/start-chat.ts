import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { pairIdOf, randomId } from '@eme/protocol/core/ids';
import { isBlank } from '@eme/protocol/core/text';
import { groupIdOf, groupTitleSchema, MAX_GROUP_MEMBERS } from '@eme/protocol/features/chat/conversations';
import type { Person } from '@eme/protocol/features/people/profile';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { People } from '../people/people';
import { emptyChat, type Chats } from './chats';

const namingSchema = z.object({ title: groupTitleSchema.nullable() });

/** Creates the conversation on this device alone, and gives its id. A direct one that exists is opened instead. */
export function startChat(core: Core, people: People, chats: Chats, others: Person[], name = '') {
  return attempt(async () => {
    const { userId, store, clock, platform } = core;
    const [first] = others;
    if (!first || others.some(({ id }) => id === userId)) throw new Refusal('invalid');
    if (others.length + 1 > MAX_GROUP_MEMBERS) throw new Refusal('group_full');
    const type = others.length === 1 ? 'direct' : 'group';
    const { title } = parseOrRefuse(namingSchema, { title: type === 'direct' || isBlank(name) ? null : name });
    const seed = type === 'group' ? randomId(platform.random) : undefined;
    const id = seed ? groupIdOf(userId, seed) : pairIdOf(userId, first.id);
    const memberIds = [userId, ...others.map((other) => other.id)];
    const adminIds = seed ? [userId] : [];
    const createdAt = clock.now();
    const fresh = emptyChat(
      { id, type, title, memberIds, adminIds, state: 'active', requestedBy: null, asOf: 0, createdAt },
      false,
    );

    await store.transact((tx) => {
      people.remember(tx, others);
      const known = chats.table.get(id, tx);
      const chat = known?.type === type ? known : { ...fresh, seed };
      // A request with messages in it is still to be answered; anything else becomes a chat.
      const state = chat.state === 'request' && chat.latest ? 'request' : 'active';
      chats.table.put(tx, id, { ...chat, state, lastActivityAt: chat.lastActivityAt ?? createdAt });
    });
    return id;
  });
}
