import { unique } from '@eme/protocol/core/collections';
import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import type { LogEntry } from '@eme/protocol/core/logs';
import {
  changeGroupEndpoint,
  groupChangedEvent,
  groupChangeSchema,
  MAX_GROUP_MEMBERS,
  type GroupChange,
} from '@eme/protocol/features/chat/conversations';
import type { z } from 'zod';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { People } from '../people/people';
import type { Chats } from './chats';
import type { Chat, ChatNotice } from './model';

type GroupChanged = z.infer<typeof groupChangedEvent.data>;

function noticeOf({ change, byId }: GroupChanged): Pick<ChatNotice, 'notice' | 'userIds' | 'title'> {
  if (change.type === 'rename') return { notice: 'renamed', title: change.title };
  if (change.type === 'add') return { notice: 'added', userIds: change.userIds };
  const userIds = [change.userId];
  if (change.type === 'role') return { notice: change.isAdmin ? 'promoted' : 'demoted', userIds };
  return { notice: change.userId === byId ? 'left' : 'removed', userIds };
}

function membersAfter(memberIds: string[], change: GroupChange) {
  if (change.type === 'add') return unique([...memberIds, ...change.userIds]);
  return change.type === 'remove' ? memberIds.filter((id) => id !== change.userId) : memberIds;
}

export class Groups {
  constructor(
    private readonly core: Core,
    private readonly people: People,
    private readonly chats: Chats,
  ) {
    core.logs.on(groupChangedEvent, {
      prepare: async (entries) => {
        await chats.ensure(entries.map(({ logId }) => logId));
        await people.ensure(
          entries.flatMap(({ data }) => [data.byId, ...data.memberIds, ...(noticeOf(data).userIds ?? [])]),
        );
      },
      apply: (tx, entry) => this.apply(tx, entry),
    });
  }

  /** Needs the server, unless the group is still only on this device. Resolves once the change shows here. */
  change(chatId: string, asked: GroupChange) {
    return attempt(async () => {
      const { api, logs, store } = this.core;
      const change = parseOrRefuse(groupChangeSchema, asked);
      const chat = this.chats.table.get(chatId);
      if (!chat) throw new Refusal('not_found');
      if (membersAfter(chat.memberIds, change).length > MAX_GROUP_MEMBERS) throw new Refusal('group_full');
      if (!chat.onServer) {
        await this.people.ensure(membersAfter([], change));
        return store.transact((tx) => this.changeUnsent(tx, chat, change));
      }
      await api.call(changeGroupEndpoint, { id: chatId, change });
      await logs.catchUp([chatId]);
    });
  }

  private changeUnsent(tx: Transaction, { id, memberIds }: Chat, change: GroupChange) {
    const after = membersAfter(memberIds, change);
    if (change.type === 'role' || (after.length < 2 && after.includes(this.core.userId)))
      throw new Refusal('forbidden');
    this.chats.table.patch(tx, id, change.type === 'rename' ? { title: change.title } : { memberIds: after });
  }

  private async apply(tx: Transaction, { logId: chatId, seq, at, data }: LogEntry<GroupChanged>) {
    const { chats } = this;
    const { byId, change, title, memberIds, adminIds } = data;
    const chat = chats.table.get(chatId, tx);
    const notice = noticeOf(data);
    // Someone who comes back is also served what happened while they were out, which is not theirs to show.
    if (chat?.type !== 'group' || ![...memberIds, ...(notice.userIds ?? [])].includes(this.core.userId)) return;
    const isShown = chat.state !== 'declined';
    if (isShown) await chats.addNotice(tx, chatId, { ...notice, byId }, at);
    if (seq <= chat.asOf) return;

    // The line above explains one change. Any other difference gets a line of its own.
    const isReturning = !chat.memberIds.includes(this.core.userId);
    const explained = isReturning || !isShown ? memberIds : membersAfter(chat.memberIds, change);
    chats.table.patch(tx, chatId, { title, adminIds, memberIds: explained, asOf: seq, onServer: true });
    await chats.noteMembers(tx, chatId, memberIds);
  }
}
