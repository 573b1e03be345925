import { deviceIdOf } from '@eme/protocol/core/devices';
import {
  authorityOf,
  canStart,
  follows,
  hasValidSignature,
  isUpgrade,
  memberIn,
  successorIn,
  type Authority,
  type Member,
  type ParsedRevision,
  type Revision,
} from '@eme/protocol/features/chat/group-revision';
import type { Core } from '../../../core/core';
import type { Transaction } from '../../../core/store/transaction';
import {
  advanced,
  confirmedIn,
  doubtLinesFor,
  linesFor,
  unconfirmedBeyond,
  type Group,
  type IsAccepted,
  type Line,
} from './group';
import type { GroupStore } from './group-store';

export interface Step {
  group: Group;
  lines: Line[];
}

/**
 * Decides what a revision is worth. A forged one is ignored. One whose signer can no longer be checked, or whose
 * device has since been removed, is followed so that the group does not get stuck, but it adds nobody by itself,
 * and nobody takes over on the strength of it.
 */
export class RevisionChecks {
  constructor(
    private readonly core: Pick<Core, 'userId' | 'platform' | 'deviceLists' | 'identities'>,
    private readonly groups: GroupStore,
  ) {}

  namesMe(tx: Transaction, revision: Revision) {
    const me = memberIn(revision, this.core.userId);
    return me !== undefined && this.groups.isCurrent(me, tx);
  }

  /** The first revision that a device takes. `known` are the members that it had before groups were signed. */
  async first(tx: Transaction, next: ParsedRevision, known?: Member[]): Promise<Step | undefined> {
    const { userId } = this.core;
    const { revision, hash } = next;
    const signature = canStart(revision) ? await this.signatureOf(tx, next) : 'forged';
    if (signature === 'forged') return undefined;
    const { signer, profileHash, members } = revision;
    const isInvitation = !known && !isUpgrade(revision) && signature === 'listed';
    const isAccepted = this.isAcceptedIn(tx);
    const isEvident = (member: Member) =>
      member.userId === userId || (member.userId === signer.userId && isAccepted(member));
    const trusted = isInvitation ? members : (known ?? members.filter(isEvident));
    const keepsAdmins = known?.every((member) => !member.isAdmin || memberIn(revision, member.userId)?.isAdmin);
    const group: Group = {
      ...this.taken(tx, next),
      ...unconfirmedBeyond(trusted, revision, isAccepted),
      hasUnprovenOrder: !isInvitation && !(signature === 'listed' && keepsAdmins),
      earlierIds: known?.map((member) => member.userId),
      voucher: isInvitation ? signer : undefined,
      profileHash,
      hash,
    };
    const opening: Line = revision.seed
      ? { notice: 'created', byId: signer.userId }
      : { notice: 'added', userIds: [userId], byId: signer.userId };
    const lines = known ? linesFor(known, group, undefined) : isInvitation ? [opening] : [];
    return { group, lines: [...lines, ...this.startedOverLines(tx, [], group), ...doubtLinesFor(undefined, group)] };
  }

  /** A group as a revision has it, with no questions asked. */
  taken(tx: Transaction, { revision, hash }: ParsedRevision): Group {
    const { profileHash, signer: voucher } = revision;
    const nobody = { unconfirmedIds: [], unconfirmedAdminIds: [], goneIds: [] };
    return { revision, hash, profileHash, voucher, ...nobody, hasBeenMember: this.namesMe(tx, revision) };
  }

  async next(tx: Transaction, before: Group, next: ParsedRevision): Promise<Step | undefined> {
    const { revision } = next;
    if (!follows(revision, before)) return undefined;
    const isNamed = this.namesMe(tx, revision);
    if (!before.hasBeenMember) return isNamed ? this.first(tx, next) : { group: this.taken(tx, next), lines: [] };
    const authority = authorityOf(before.revision, revision);
    const signature = authority ? await this.signatureOf(tx, next) : 'forged';
    const signer = memberIn(before.revision, revision.signer.userId);
    // Someone who has started over may still leave, but then only by a device that is on their list.
    const isNamedIdentity = (signer?.identity ?? revision.signer.identity) === revision.signer.identity;
    if (!authority || signature === 'forged' || (signature === 'doubtful' && !isNamedIdentity)) return undefined;

    const provenAs = signature === 'listed' && this.counts(tx, before, revision, authority) ? authority : undefined;
    const group = advanced(before, next, provenAs, this.isAcceptedIn(tx));
    if (!isNamed && !this.namesMe(tx, before.revision)) return { group, lines: [] };
    const known = confirmedIn(before).filter(
      ({ userId }) => !before.goneIds.includes(userId) || memberIn(revision, userId),
    );
    const lines = [...linesFor(known, group, provenAs), ...this.startedOverLines(tx, known, group)];
    return { group, lines: [...lines, ...doubtLinesFor(before, group)] };
  }

  isAcceptedIn(tx: Transaction): IsAccepted {
    const { deviceLists, identities } = this.core;
    return ({ userId, identity }) =>
      identity === deviceLists.identityOf(userId, tx) && !identities.hasChanged(userId, tx);
  }

  /** Newcomers who are named by an identity that they no longer have. Each line offers to let one back in. */
  private startedOverLines(tx: Transaction, before: Member[], after: Group): Line[] {
    return confirmedIn(after)
      .filter(({ userId }) => userId !== this.core.userId && !memberIn({ members: before }, userId))
      .filter((member) => !this.groups.isCurrent(member, tx))
      .map(({ userId }) => ({ notice: 'started-over', userIds: [userId] }));
  }

  private counts(tx: Transaction, before: Group, next: Revision, authority: Authority) {
    const { userId } = next.signer;
    // That an admin's account is deleted is only the server's word, so it makes nobody else an admin here.
    const members = this.groups.presentIn(userId === this.core.userId ? before : { ...before, goneIds: [] }, tx);
    if (authority === 'succession') return !before.hasUnprovenOrder && successorIn(members)?.userId === userId;
    const isAdmin = memberIn({ members }, userId)?.isAdmin === true;
    const namesSuccessor = next.members.some(
      (member) => member.isAdmin && !memberIn(before.revision, member.userId)?.isAdmin,
    );
    return isAdmin || (authority === 'leaving' && !namesSuccessor);
  }

  private async signatureOf(tx: Transaction, next: ParsedRevision): Promise<'listed' | 'doubtful' | 'forged'> {
    const { platform, deviceLists } = this.core;
    const { userId, identity, identityKey } = next.revision.signer;
    if (!(await hasValidSignature(platform.subtle, next))) return 'forged';
    const status = deviceLists.signerStatus(userId, identity, deviceIdOf(identityKey), tx);
    if (status === 'listed') return 'listed';
    return status === 'unknown' && deviceLists.identityOf(userId, tx) === identity ? 'forged' : 'doubtful';
  }
}
