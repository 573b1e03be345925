import { Refusal } from '@eme/protocol/core/errors';
import { pairIdOf } from '@eme/protocol/core/ids';
import { FRIEND_SCOPE } from '@eme/protocol/features/invitations/api';
import type { InvitationLink, Link } from '@eme/protocol/features/invitations/link';
import { isContact } from '@eme/protocol/features/people/api';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import { isMemberOf, type ChatFeature } from '../chat';
import type { People, Relations } from '../people';
import { sendToIdentity } from './envelopes';

/** A link that the user has presented, until its maker's device has let them in. */
export interface PendingUse {
  id: string;
  inviterId: string;
  /** Missing for a friend link. */
  group?: { title?: string };
  isRefused?: true;
}

/** Uses other people's links. */
export class Joining {
  /** By the id of the conversation that it leads to. */
  readonly pending: Table<PendingUse>;

  constructor(
    private readonly core: Pick<Core, 'userId' | 'clock' | 'store' | 'api' | 'sealer' | 'deviceLists'>,
    private readonly people: People,
    private readonly relations: Relations,
    private readonly chat: Pick<ChatFeature, 'chats' | 'starter'>,
  ) {
    this.pending = core.store.table('pending-link-uses');
    relations.onChange((tx, relation) => {
      if (isContact(relation)) this.pending.remove(tx, pairIdOf(core.userId, relation.userId));
    });
    chat.chats.timelines.onWrite((tx, chatId) => {
      if (this.pending.get(chatId, tx)?.group && this.isIn(chatId, tx)) this.pending.remove(tx, chatId);
    });
  }

  /** Whose link it is, by the server's word and not by the name that the link carries. */
  async makerOf(link: Link) {
    const found = await this.people.findByHandle(link.handle);
    const isOther = found.ok && link.kind !== 'profile' && found.value.id !== link.inviterId;
    return isOther ? attempt<never>(() => Promise.reject(new Refusal('link_expired'))) : found;
  }

  /** Gives the id of the conversation that the link leads to. A group is there only once the user has been let in. */
  follow(link: Link) {
    return attempt(async () => {
      const maker = await this.makerOf(link);
      if (!maker.ok) throw new Refusal(maker.problem.code);
      if (link.kind === 'group') {
        if (!this.isIn(link.groupId)) await this.present(link, link.groupId);
        return link.groupId;
      }
      const { id: inviterId } = maker.value;
      const isStranger = inviterId !== this.core.userId && !this.relations.friendIds.getState().has(inviterId);
      if (link.kind === 'friend' && isStranger) await this.present(link, pairIdOf(this.core.userId, inviterId));
      return this.core.store.transact((tx) => this.chat.starter.openDirect(tx, inviterId));
    });
  }

  dismiss(chatId: string) {
    return attempt(() => this.core.store.transact((tx) => this.pending.remove(tx, chatId)));
  }

  noteRefusal(tx: Transaction, fromId: string, useId: string) {
    for (const [chatId, { id, inviterId }] of this.pending.entries(tx))
      if (id === useId && inviterId === fromId) this.pending.patch(tx, chatId, { isRefused: true });
  }

  private isIn(groupId: string, tx?: Transaction) {
    const chat = this.chat.chats.table.get(groupId, tx);
    return chat !== undefined && isMemberOf(chat, this.core.userId);
  }

  private async present(link: InvitationLink, chatId: string) {
    const { store, clock, deviceLists } = this.core;
    const { inviterId, identity, secret } = link;
    await deviceLists.refresh([inviterId]);
    const hasExpired = link.kind === 'friend' && link.expiresAt <= clock.now();
    if (hasExpired || deviceLists.identityOf(inviterId) !== identity) throw new Refusal('link_expired');
    if (link.kind === 'friend') await this.relations.setStance(inviterId, 'open');

    const id = this.chat.chats.newId();
    const group = link.kind === 'group' ? { title: link.title } : undefined;
    // The answer can come before the server's reply does.
    await store.transact((tx) => this.pending.put(tx, chatId, { id, inviterId, group }));
    try {
      const place = { id, scope: group ? chatId : FRIEND_SCOPE };
      await sendToIdentity(this.core, { userId: inviterId, identity }, place, { type: 'use', secret });
    } catch (error) {
      await this.dismiss(chatId);
      throw error;
    }
  }
}
