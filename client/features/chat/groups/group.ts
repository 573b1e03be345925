import {
  memberIn,
  type Authority,
  type Member,
  type ParsedRevision,
  type Revision,
} from '@eme/protocol/features/chat/group-revision';
import type { ChatNotice } from '../model';

// What a device believes about a group, and how one revision changes that. Nothing here has side effects.

export interface Group {
  revision: Revision;
  hash: string;
  /** Members and admins that the head names without proof. They count once the user or a later admin confirms them. */
  unconfirmedIds: string[];
  unconfirmedAdminIds: string[];
  /** No admin has vouched for the members' order and roles since an unproven revision, so they entitle nobody to take over. */
  hasUnprovenOrder?: boolean;
  /** Members whose accounts are deleted, by the server's word. */
  goneIds: string[];
  /** The last admin who vouched for the whole group, and the profile that they named. */
  voucher?: Revision['signer'];
  profileHash: string | null;
  /** This device's head before it met a fork. */
  forkHash?: string;
  /** A head that a member sealed by, and that the server has not shown. */
  withheldHash?: string;
  /** The revisions after this number were fetched ahead of the log, which may still hold messages from members since removed. */
  logIsAt?: number;
  /** The members that this device knew in version 0.1.0, whose messages from then may still be waiting. */
  earlierIds?: string[];
  /** False for someone who has started over and has not been let back in. */
  hasBeenMember: boolean;
}

/** Whether this is still the person whom a revision named, and not someone who has started over. */
export type IsCurrent = (member: Member) => boolean;

/** Whether the user has this identity for that person: by its device list, with no change left unanswered. */
export type IsAccepted = (member: Pick<Member, 'userId' | 'identity'>) => boolean;

export type Line = Pick<ChatNotice, 'notice' | 'userIds' | 'byId'>;

const idsOf = (members: Member[]) => members.map(({ userId }) => userId);

export const confirmedIn = ({ revision, unconfirmedIds, unconfirmedAdminIds }: Group): Member[] =>
  revision.members
    .filter(({ userId }) => !unconfirmedIds.includes(userId))
    .map((member) => (unconfirmedAdminIds.includes(member.userId) ? { ...member, isAdmin: false } : member));

/** Those who get wraps, and whose messages and signatures count. */
export const presentIn = (group: Group, isCurrent: IsCurrent) =>
  confirmedIn(group).filter((member) => isCurrent(member) && !group.goneIds.includes(member.userId));

export const hasUnconfirmed = (group: Group) => group.unconfirmedIds.length + group.unconfirmedAdminIds.length > 0;

/** Whoever `revision` names beyond the members and admins in `known`. A missing identity is no blank for the signer to fill. */
export function unconfirmedBeyond(known: Member[], revision: Revision, isAccepted: IsAccepted) {
  const knownAs = ({ userId, identity }: Member) => {
    const member = memberIn({ members: known }, userId);
    return member && (member.identity === identity || (member.identity === null && isAccepted({ userId, identity })))
      ? member
      : undefined;
  };
  return {
    unconfirmedIds: idsOf(revision.members.filter((member) => !knownAs(member))),
    unconfirmedAdminIds: idsOf(revision.members.filter((member) => member.isAdmin && !knownAs(member)?.isAdmin)),
  };
}

/** `provenAs` is missing if the signer's device has been removed, or if the signer does not count here. */
export function advanced(
  group: Group,
  { revision, hash }: ParsedRevision,
  provenAs: Authority | undefined,
  isAccepted: IsAccepted,
): Group {
  const goneIds = group.goneIds.filter((userId) => memberIn(revision, userId));
  const isSettled = (other?: string) =>
    !other || other === hash || (provenAs === 'admin' && other === revision.mergedHash);
  const next = {
    ...group,
    revision,
    hash,
    goneIds,
    hasUnprovenOrder: provenAs === undefined || (provenAs !== 'admin' && group.hasUnprovenOrder),
    withheldHash: isSettled(group.withheldHash) ? undefined : group.withheldHash,
  };
  const vouched = provenAs === 'admin' && { voucher: revision.signer, profileHash: revision.profileHash };
  if (vouched && isSettled(group.forkHash))
    return { ...next, ...vouched, unconfirmedIds: [], unconfirmedAdminIds: [], forkHash: undefined };

  const isSuccessor = (userId: string) =>
    provenAs !== undefined && memberIn(revision, userId)?.isAdmin && !memberIn(group.revision, userId)?.isAdmin;
  const known = confirmedIn(group).map((member) =>
    isSuccessor(member.userId) ? { ...member, isAdmin: true } : member,
  );
  const doubted = { ...next, ...vouched, ...unconfirmedBeyond(known, revision, isAccepted) };
  return hasUnconfirmed(doubted) ? doubted : { ...doubted, forkHash: undefined };
}

/** What the chat says about a step from the members in `before`. Only what was proven is put down to its signer. */
export function linesFor(before: Member[], after: Group, provenAs: Authority | undefined): Line[] {
  const { revision } = after;
  const byId = revision.signer.userId;
  const counted = confirmedIn(after);
  const was = (userId: string) => memberIn({ members: before }, userId);
  const joined = counted.filter(({ userId }) => !was(userId));
  const stayed = counted.filter(({ userId }) => was(userId));
  const returned = stayed.filter(({ userId, identity }) => (was(userId)?.identity ?? identity) !== identity);
  const left = before.filter(({ userId }) => !memberIn(revision, userId));
  const promoted = counted.filter(({ userId, isAdmin }) => isAdmin && was(userId)?.isAdmin === false);
  const demoted = stayed.filter(
    (member) => !member.isAdmin && was(member.userId)?.isAdmin && !returned.includes(member),
  );
  const line = (notice: Line['notice'], members: Member[], by?: string): Line[] =>
    members.length > 0 ? [{ notice, userIds: idsOf(members), byId: by }] : [];

  if (provenAs === 'succession') return line('took-over', promoted);
  if (provenAs === 'leaving') return [...line('left', left), ...line('succeeded', promoted, byId)];
  if (!provenAs) return line('dropped', left);
  return [
    ...line('added', joined, byId),
    ...line('let-back-in', returned, byId),
    ...line('removed', left, byId),
    ...line('promoted', promoted, byId),
    ...line('demoted', demoted, byId),
  ];
}

/** Names those who have become unconfirmed with this step. */
export function doubtLinesFor(before: Group | undefined, after: Group): Line[] {
  const userIds = after.unconfirmedIds.filter((id) => !before?.unconfirmedIds.includes(id));
  const adminIds = after.unconfirmedAdminIds.filter(
    (id) => !before?.unconfirmedAdminIds.includes(id) && !userIds.includes(id),
  );
  return [
    ...(userIds.length > 0 ? [{ notice: 'unconfirmed', userIds } as const] : []),
    ...(adminIds.length > 0 ? [{ notice: 'unconfirmed-admin', userIds: adminIds } as const] : []),
  ];
}
