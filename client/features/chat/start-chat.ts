import { unique } from '@eme/protocol/core/collections';
import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { pairIdOf, randomId } from '@eme/protocol/core/ids';
import { isBlank } from '@eme/protocol/core/text';
import { groupIdOf, MAX_GROUP_MEMBERS } from '@eme/protocol/features/chat/group-revision';
import { groupDetailsSchema } from '@eme/protocol/features/chat/groups';
import type { Person } from '@eme/protocol/features/people/profile';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { People } from '../people';
import { emptyChat, type Chats } from './chats';
import type { GroupStore } from './groups/group-store';
import type { GroupUpkeep } from './groups/group-upkeep';

/** Starts conversations, offline too. A direct one stays on this device until its first message. */
export class ChatStarter {
  constructor(
    private readonly core: Pick<Core, 'userId' | 'platform' | 'clock' | 'store'>,
    private readonly people: People,
    private readonly chats: Chats,
    private readonly groups: GroupStore,
    private readonly upkeep: GroupUpkeep,
  ) {}

  /** Gives the conversation's id. With one person it is the direct chat, and that person may be the user. */
  start(others: Person[], title = '') {
    const [first] = others;
    if (others.length !== 1 || !first) return this.startGroup(others, title);
    return attempt(() =>
      this.core.store.transact((tx) => {
        this.people.remember(tx, others);
        return this.openDirect(tx, first.id);
      }),
    );
  }

  /** The group reaches its members as soon as the server can be reached. */
  startGroup(others: Person[], name = '') {
    return attempt(async () => {
      const { userId, store, clock, platform } = this.core;
      if (others.length === 0 || others.some(({ id }) => id === userId)) throw new Refusal('invalid');
      const memberIds = unique([userId, ...others.map(({ id }) => id)]);
      if (memberIds.length > MAX_GROUP_MEMBERS) throw new Refusal('group_full');
      const { title } = parseOrRefuse(groupDetailsSchema.pick({ title: true }), { title: isBlank(name) ? null : name });
      const seed = randomId(platform.random);
      const id = groupIdOf(userId, seed);
      const createdAt = clock.now();
      const facts = { id, title, memberIds, adminIds: [userId], requestedBy: null, createdAt };
      await store.transact((tx) => {
        this.people.remember(tx, others);
        const chat = emptyChat({ ...facts, type: 'group', state: 'active' }, false);
        this.chats.table.put(tx, id, { ...chat, seed, lastActivityAt: createdAt });
      });
      this.upkeep.schedule([id]);
      return id;
    });
  }

  async openDirect(tx: Transaction, otherId: string) {
    const { userId, clock } = this.core;
    const { table, timelines } = this.chats;
    const id = pairIdOf(userId, otherId);
    const createdAt = clock.now();
    const known = table.get(id, tx);
    // Only a lying server gives a group the id of a direct chat.
    if (known?.type === 'group') {
      await timelines.removeFrom(tx, id, -Infinity);
      this.groups.table.remove(tx, id);
    }
    const facts = { id, title: null, memberIds: unique([userId, otherId]), adminIds: [], requestedBy: null, createdAt };
    const chat = known?.type === 'direct' ? known : emptyChat({ ...facts, type: 'direct', state: 'active' }, false);
    // A request with messages in it is still to be answered. Anything else becomes a chat.
    const state = chat.state === 'request' && chat.latest ? 'request' : 'active';
    table.put(tx, id, { ...chat, state, lastActivityAt: chat.lastActivityAt ?? createdAt });
    return id;
  }
}
