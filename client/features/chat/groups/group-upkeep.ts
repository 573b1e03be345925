import { deviceIdOf } from '@eme/protocol/core/devices';
import { successorIn } from '@eme/protocol/features/chat/group-revision';
import type { Core } from '../../../core/core';
import { CatchUp } from '../../../core/sync/catch-up';
import { ifStillAllowed } from '../../../core/sync/restore';
import type { Chats } from '../chats';
import { isMemberOf, type Chat } from '../model';
import { hasUnconfirmed, type Group } from './group';
import type { GroupChains } from './group-chains';
import type { GroupSigner } from './group-signer';
import type { GroupStore } from './group-store';
import type { Groups } from './groups';

type Needs = 'userId' | 'lifetime' | 'store' | 'logs' | 'sync' | 'settings' | 'deviceLists';

/** A group that has just been met has no members here yet. One that the user left before groups were signed has the others. */
const hasLeftUnsigned = (chat: Chat, userId: string) => chat.memberIds.length > 0 && !isMemberOf(chat, userId);

/** Signs what a group needs without anybody asking. Each duty follows from the group's state, so none can be lost. */
export class GroupUpkeep {
  private readonly due = new Set<string>();
  private readonly catchUp: CatchUp;

  constructor(
    private readonly core: Pick<Core, Needs>,
    private readonly chats: Chats,
    private readonly store: GroupStore,
    private readonly chains: GroupChains,
    private readonly signer: GroupSigner,
    private readonly groups: Groups,
  ) {
    const isConnected = () => core.sync.phase.getState() !== 'idle' && !core.lifetime.ended;
    this.catchUp = new CatchUp(core.lifetime, isConnected, async () => {
      const ids = [...this.due];
      this.due.clear();
      try {
        if (core.settings.access === 'approved') await this.tendAll(ids);
      } catch (error) {
        for (const id of ids) this.due.add(id);
        throw error;
      }
    });
    const everyId = () => chats.table.all().flatMap(({ id, type }) => (type === 'group' ? id : []));
    core.sync.addFeature('groups', () => {
      for (const id of everyId()) this.due.add(id);
      return this.catchUp.run();
    });
    store.changed.listen((groupId) => this.schedule([groupId]));
    core.settings.approval.rows.subscribe(() => this.schedule(everyId()));
    core.deviceLists.onChanged((tx, userId) => {
      if (userId === core.userId) tx.afterCommit(() => this.schedule(everyId()));
    });
  }

  schedule(groupIds: string[]) {
    for (const id of groupIds) this.due.add(id);
    void this.catchUp.run();
  }

  private async tendAll(ids: string[]) {
    const { logs, store } = this.core;
    await this.chains.ensure(ids.filter((id) => this.chats.table.get(id)?.onServer));
    const ahead = ids.flatMap((id) => this.store.table.get(id) ?? []).filter(({ logIsAt }) => logIsAt !== undefined);
    if (ahead.length > 0) {
      await logs.catchUp(ahead.map(({ revision }) => revision.groupId));
      await store.transact((tx) => {
        for (const { revision, hash } of ahead)
          if (this.store.table.get(revision.groupId, tx)?.hash === hash)
            this.store.table.patch(tx, revision.groupId, { logIsAt: undefined });
      });
    }
    for (const id of ids) await ifStillAllowed(this.tend(id));
  }

  private async tend(groupId: string) {
    const { userId } = this.core;
    const chat = this.chats.table.get(groupId);
    const group = this.store.table.get(groupId);
    if (!chat || chat.state === 'declined') return;
    const wasDiscarded = !chat.onServer && chat.lastActivityAt === null;
    if (!group) return wasDiscarded || hasLeftUnsigned(chat, userId) ? undefined : this.signer.ensureSigned(groupId);
    if (group.withheldHash) await this.chains.refresh(groupId);
    if (this.isSuccessorIn(group)) return this.takeOver(groupId);
    if (!chat.adminIds.includes(userId)) return;
    if (group.forkHash && (await this.hasForkedItself(group)))
      await this.groups.make(groupId, { type: 'drop-unconfirmed' });
    else if (this.restsOnRemovedDevice(group)) await this.groups.make(groupId, { type: 'sign-again' });
  }

  private isSuccessorIn(group: Group) {
    return !hasUnconfirmed(group) && successorIn(this.store.presentIn(group))?.userId === this.core.userId;
  }

  private takeOver(groupId: string) {
    return this.signer.revise(groupId, (group) => {
      const { members, profileHash } = group.revision;
      const roles = members.map((member) => ({ ...member, isAdmin: member.userId === this.core.userId }));
      return this.isSuccessorIn(group) ? { members: roles, profileHash, links: [] } : undefined;
    });
  }

  /** A new device that only knows the other branch's hash cannot tell who was on it, so it leaves the choice to the user. */
  private hasForkedItself({ revision, forkHash = '' }: Group) {
    return this.core.store.transact((tx) => this.store.revisionAt(tx, revision.groupId, forkHash));
  }

  /** Members who have not taken the head yet would doubt it, now that the device which signed it is removed. */
  private restsOnRemovedDevice(group: Group) {
    const { userId, deviceLists } = this.core;
    return [group.voucher, group.revision.signer].some(
      (signer) =>
        signer?.userId === userId &&
        deviceLists.signerStatus(userId, signer.identity, deviceIdOf(signer.identityKey)) === 'removed',
    );
  }
}
