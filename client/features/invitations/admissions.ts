import { isRefusal } from '@eme/protocol/core/errors';
import { idSchema } from '@eme/protocol/core/ids';
import { FRIEND_SCOPE, REFUSAL_SCOPE } from '@eme/protocol/features/invitations/api';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import { defineSettingFamily } from '../../core/setting-keys';
import type { Table } from '../../core/store/table';
import type { Transaction } from '../../core/store/transaction';
import { ifStillAllowed } from '../../core/sync/restore';
import type { ChatFeature } from '../chat';
import type { Relations } from '../people';
import { sendToIdentity } from './envelopes';
import { friendLinkKey, type OwnLinks } from './own-links';

/** Someone has presented the secret of one of the user's links. It admits that sender, and nobody else. */
export interface LinkUse {
  /** The envelope's id, which starts with the time. */
  id: string;
  /** The group's id, or `FRIEND_SCOPE`. */
  scope: string;
  userId: string;
  identity: string;
  secret: string;
  at: number;
}

/** The last use that one of the user's devices has dealt with, so that one which was away does not let someone in twice. */
const settledKeyOf = defineSettingFamily('link-used/', idSchema, { narrower: 'set' });
const subjectOf = ({ scope, userId }: LinkUse) => `${scope}/${userId}`;

type Needs = 'userId' | 'store' | 'api' | 'logs' | 'outbox' | 'sealer' | 'settings' | 'deviceLists';

/** Checks the secrets that others present, and lets them in: by itself, or once the user has said so. */
export class Admissions {
  /** Uses of a link that asks first. Read them with `waitingIn`. */
  readonly asked: Table<LinkUse>;
  private readonly enqueue;

  constructor(
    private readonly core: Pick<Core, Needs>,
    private readonly relations: Relations,
    private readonly chat: Pick<ChatFeature, 'chats' | 'groups' | 'starter'>,
    private readonly links: OwnLinks,
  ) {
    this.asked = core.store.table('join-requests');
    this.enqueue = core.outbox.define<LinkUse>('link-use', ({ payload }) => this.consider(payload), { untiring: true });
  }

  receive(tx: Transaction, use: LinkUse) {
    this.enqueue(tx, { id: `link-use/${use.userId}/${use.id}`, queue: `link-use/${use.scope}`, payload: use });
  }

  waitingIn(groupId: string) {
    return this.asked.all().filter((use) => use.scope === groupId && !this.isSettled(use) && this.isGood(use));
  }

  answer(use: LinkUse, isWelcome: boolean) {
    return attempt(async () => {
      if (this.isSettled(use)) return;
      await (isWelcome ? this.admit(use) : this.refuse(use));
      await this.settle(use);
    });
  }

  private async consider(use: LinkUse) {
    const { store, logs } = this.core;
    const isForGroup = use.scope !== FRIEND_SCOPE;
    // Another admin may have withdrawn the link.
    if (isForGroup && this.chat.chats.table.get(use.scope)) await logs.catchUp([use.scope]);
    if (this.isSettled(use) || this.relations.stanceTo(use.userId) === 'blocked') return;
    // Nothing is stored for a wrong secret, since anyone can send one.
    if (!this.isGood(use)) return this.refuse(use);
    if (isForGroup && this.links.groupLinkOf(use.scope)?.asksFirst)
      return store.transact((tx) => this.asked.put(tx, subjectOf(use), use));
    try {
      await this.admit(use);
    } catch (error) {
      if (!isRefusal(error, 'group_full', 'too_many_friends', 'admins_only', 'forbidden', 'not_found')) throw error;
      await this.refuse(use);
    }
    await this.settle(use);
  }

  private isGood({ scope, secret, at }: LinkUse) {
    if (scope !== FRIEND_SCOPE) return this.links.groupLinkOf(scope)?.secret === secret;
    const link = this.core.settings.get(friendLinkKey);
    return link?.secret === secret && at < link.expiresAt;
  }

  private isSettled(use: LinkUse) {
    return use.id <= (this.core.settings.get(settledKeyOf(subjectOf(use))) ?? '');
  }

  private async admit({ scope, userId, identity }: LinkUse) {
    if (scope !== FRIEND_SCOPE)
      return this.chat.groups.make(scope, { type: 'add', userIds: [userId], identities: { [userId]: identity } });
    await this.core.deviceLists.refresh([userId]);
    if (this.core.deviceLists.identityOf(userId) !== identity) return;
    await this.relations.setStance(userId, 'open');
    await this.core.store.transact((tx) => this.chat.starter.openDirect(tx, userId));
  }

  private refuse(use: LinkUse) {
    const place = { id: this.chat.chats.newId(), scope: REFUSAL_SCOPE };
    return ifStillAllowed(sendToIdentity(this.core, use, place, { type: 'refusal', useId: use.id }));
  }

  private settle(use: LinkUse) {
    return this.core.store.transact((tx) => {
      this.core.settings.edit(tx, settledKeyOf(subjectOf(use)), use.id);
      this.asked.remove(tx, subjectOf(use));
    });
  }
}
