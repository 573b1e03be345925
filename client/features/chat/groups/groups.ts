import { unique } from '@eme/protocol/core/collections';
import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { MAX_GROUP_MEMBERS, memberIn, type Member, type Revision } from '@eme/protocol/features/chat/group-revision';
import { groupDetailsSchema, holdLeavingEndpoint, type GroupDetails } from '@eme/protocol/features/chat/groups';
import type { Core } from '../../../core/core';
import { attempt } from '../../../core/result';
import { ifStillAllowed } from '../../../core/sync/restore';
import type { Relations } from '../../people';
import type { Chats } from '../chats';
import { confirmedIn, hasUnconfirmed, type Group } from './group';
import type { GroupSigner, Proposal } from './group-signer';
import type { GroupStore } from './group-store';

export type GroupChange =
  | ({ type: 'details' } & Partial<GroupDetails>)
  /** They are added as the user knows them, or else as `identities` says: a link's user, or someone let back in. */
  | { type: 'add'; userIds: string[]; identities?: Record<string, string> }
  /** Removing oneself is leaving, which needs no admin. */
  | { type: 'remove'; userId: string }
  | { type: 'role'; userId: string; isAdmin: boolean }
  /** Opens the user's own link, in place of their last. */
  | { type: 'open-link'; id: string }
  | { type: 'withdraw-link'; id: string }
  /** Takes out the members and the roles that this device has no proof of. */
  | { type: 'drop-unconfirmed' }
  /** Changes nothing, and so vouches for the group as this device has it. */
  | { type: 'sign-again' };

const NO_DETAILS: GroupDetails = { title: null, description: '', picture: null };

const linksOfAdmins = (links: Revision['links'], members: Member[]) =>
  links.filter(({ ownerId }) => memberIn({ members }, ownerId)?.isAdmin);

/** What the user can do to a group. Each action needs the server, and resolves once the change shows here. */
export class Groups {
  constructor(
    private readonly core: Pick<Core, 'userId' | 'store' | 'api' | 'outbox' | 'deviceLists'>,
    private readonly relations: Relations,
    private readonly chats: Chats,
    readonly store: GroupStore,
    private readonly signer: GroupSigner,
  ) {}

  change(groupId: string, change: GroupChange) {
    return attempt(() => this.make(groupId, change));
  }

  /** Like `change`, but it throws its refusal. */
  make(groupId: string, change: GroupChange) {
    const isLeaving = change.type === 'remove' && change.userId === this.core.userId;
    return this.signer.revise(groupId, (group) => (isLeaving ? this.leavingOf(group) : this.proposalOf(group, change)));
  }

  /**
   * Admits the identity that this device holds at the tap, and none that the server shows afterwards. It is no answer
   * to their changed safety number, so the direct chat and blurbs stay held.
   */
  letBackIn(groupId: string, userId: string) {
    const identity = this.core.deviceLists.identityOf(userId);
    return attempt(async () => {
      if (!identity) throw new Refusal('not_found');
      await this.make(groupId, { type: 'add', userIds: [userId], identities: { [userId]: identity } });
    });
  }

  /** The user accepts the group as the server shows it, with whoever no admin has signed in. */
  confirm(groupId: string, shown: Pick<Group, 'hash'>) {
    return attempt(() =>
      this.core.store.transact((tx) => {
        const group = this.store.table.get(groupId, tx);
        if (group?.hash !== shown.hash) throw new Refusal('group_changed');
        const settled = { unconfirmedIds: [], unconfirmedAdminIds: [], forkHash: undefined, withheldHash: undefined };
        this.store.put(tx, { ...group, ...settled });
        tx.afterCommit(() => this.core.outbox.wake());
      }),
    );
  }

  /** Comes before deleting the account. The server adds each leaving only if the deletion goes through. */
  async signLeavings() {
    const { api, deviceLists } = this.core;
    for (const [id, group] of deviceLists.isListed ? this.store.table.entries() : []) {
      const leaving = this.leavingOf(group);
      if (leaving)
        await ifStillAllowed(api.call(holdLeavingEndpoint, { id, revision: this.signer.signAfter(group, leaving) }));
    }
  }

  /** The last admin hands over to the longest-standing friend, since a stranger may never answer the invitation. */
  private leavingOf(group: Group): Proposal | undefined {
    const { userId } = this.core;
    const { revision } = group;
    if (!memberIn(revision, userId)) return undefined;
    const present = this.store.presentIn(group);
    const others = present.filter((member) => member.userId !== userId);
    const isLastAdmin = memberIn({ members: present }, userId)?.isAdmin && !others.some(({ isAdmin }) => isAdmin);
    const friendIds = this.relations.friendIds.getState();
    const successor = isLastAdmin ? (others.find((member) => friendIds.has(member.userId)) ?? others[0]) : undefined;
    const members = revision.members
      .filter((member) => member.userId !== userId)
      .map((member) => (member.userId === successor?.userId ? { ...member, isAdmin: true } : member));
    return { members, profileHash: revision.profileHash, links: linksOfAdmins(revision.links, members) };
  }

  private async proposalOf(group: Group, change: GroupChange): Promise<Proposal | undefined> {
    const { userId, deviceLists } = this.core;
    const { revision } = group;
    if (!memberIn({ members: this.store.presentIn(group) }, userId)?.isAdmin) throw new Refusal('admins_only');
    if (group.withheldHash) throw new Refusal('group_withheld');
    // An admin's signature vouches for every member, so it must not carry along someone who was slipped in.
    if (hasUnconfirmed(group) && change.type !== 'drop-unconfirmed') throw new Refusal('members_unconfirmed');

    const kept = confirmedIn(group)
      .filter((member) => !group.goneIds.includes(member.userId))
      .map((member) =>
        this.store.isCurrent(member)
          ? { ...member, identity: member.identity ?? deviceLists.identityOf(member.userId) ?? null }
          : { ...member, isAdmin: false },
      );
    const base = { members: kept, profileHash: group.profileHash, links: revision.links, mergedHash: group.forkHash };
    const changed = await this.changedPartOf(group, base, change);
    if (!changed) return undefined;
    const { members, links, ...rest } = { ...base, ...changed };
    if (members.length > MAX_GROUP_MEMBERS) throw new Refusal('group_full');
    if (!members.some(({ isAdmin }) => isAdmin)) throw new Refusal('last_admin');
    return { ...rest, members, links: linksOfAdmins(links, members) };
  }

  /** It gives nothing if what is asked for holds already, so a repeated request is harmless. */
  private async changedPartOf(
    group: Group,
    base: Proposal,
    change: GroupChange,
  ): Promise<Partial<Proposal> | undefined> {
    const { userId } = this.core;
    const { groupId } = group.revision;
    const { members, links } = base;
    const profile = this.store.profileOf(groupId);
    switch (change.type) {
      case 'details': {
        const { type: _type, ...asked } = change;
        const title = this.chats.table.get(groupId)?.title ?? null;
        const before = { ...NO_DETAILS, title, ...profile };
        const details = parseOrRefuse(groupDetailsSchema, { ...before, ...asked });
        const isSame =
          profile && (Object.keys(NO_DETAILS) as (keyof GroupDetails)[]).every((key) => details[key] === before[key]);
        return isSame ? undefined : this.signer.withSalt({ ...before, ...details });
      }
      case 'add': {
        const asked = (await this.signer.membersFor(unique(change.userIds))).map((member) => {
          const identity = change.identities?.[member.userId];
          if (identity && identity !== this.core.deviceLists.identityOf(member.userId)) throw new Refusal('forbidden');
          return identity ? { ...member, identity } : member;
        });
        const added = asked.filter((member) => {
          const known = memberIn(base, member.userId);
          if (known && !this.store.isCurrent(known) && !this.store.isCurrent(member))
            throw new Refusal('identity_changed');
          return !known || !this.store.isCurrent(known);
        });
        const others = members.filter((member) => !memberIn({ members: added }, member.userId));
        return added.length > 0 ? { members: [...others, ...added], profile } : undefined;
      }
      case 'remove':
        return (
          memberIn(base, change.userId) && { members: members.filter((member) => member.userId !== change.userId) }
        );
      case 'role': {
        const subject = memberIn({ members: this.store.presentIn(group) }, change.userId);
        if (!subject || subject.isAdmin === change.isAdmin) return undefined;
        return {
          members: members.map((each) => (each.userId === change.userId ? { ...each, isAdmin: change.isAdmin } : each)),
        };
      }
      case 'open-link':
        if (links.some(({ id }) => id === change.id)) return undefined;
        return { links: [...links.filter(({ ownerId }) => ownerId !== userId), { id: change.id, ownerId: userId }] };
      case 'withdraw-link':
        return links.some(({ id }) => id === change.id)
          ? { links: links.filter(({ id }) => id !== change.id) }
          : undefined;
      case 'drop-unconfirmed':
        return hasUnconfirmed(group) ? {} : undefined;
      case 'sign-again':
        return {};
    }
  }
}
