import { idSchema, sequenceSchema } from '@eme/protocol/core/ids';
import {
  hashSchema,
  memberIn,
  parseRevision,
  type Member,
  type ParsedRevision,
  type Revision,
  type SignedRevision,
} from '@eme/protocol/features/chat/group-revision';
import { profileHashOf, type GroupProfile } from '@eme/protocol/features/chat/groups';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { Signal } from '../../../core/concurrency';
import type { Core } from '../../../core/core';
import { defineSettingFamily } from '../../../core/setting-keys';
import type { Table } from '../../../core/store/table';
import type { Transaction } from '../../../core/store/transaction';
import type { Chats } from '../chats';
import { confirmedIn, presentIn, type Group, type Line } from './group';

/** The newest head that any of the user's devices has taken, so that a new one does not start from the server's word. */
export const groupHeadKeyOf = defineSettingFamily(
  'group-head/',
  z.object({
    n: sequenceSchema,
    hash: hashSchema,
    unconfirmedIds: z.array(idSchema),
    unconfirmedAdminIds: z.array(idSchema),
    hasUnprovenOrder: z.boolean().optional(),
  }),
  { narrower: 'set' },
);

interface RevisionRecord {
  signed: SignedRevision;
  unconfirmedIds: string[];
  /** Lines that wait until the log reaches this revision, so that they stand in their place among the messages. */
  lines?: Line[];
}

const recordName = (groupId: string, hash: string) => `group-revisions/${groupId}/${hash}`;

/** Keeps the groups that this device has checked, and is the only writer of a group chat's members and title. */
export class GroupStore {
  readonly table: Table<Group>;
  readonly profiles: Table<{ hash: string; profile: GroupProfile }>;
  /** After a commit: a group whose revision, members or profile changed. */
  readonly changed = new Signal<[groupId: string]>();
  /** In the transaction that takes a revision which puts someone out, or opens a link with no admin's word for it. */
  readonly linksDoubted = new Signal<[tx: Transaction, groupId: string]>();
  /** A revision names nobody's identity for someone who had no device list. It never stands for these people. */
  private readonly changedIdentities: Table<true>;

  constructor(
    private readonly core: Pick<Core, 'userId' | 'store' | 'settings' | 'deviceLists' | 'identities'>,
    private readonly chats: Chats,
  ) {
    this.table = core.store.table('groups', 16);
    this.profiles = core.store.table('group-profiles', 32);
    this.changedIdentities = core.store.table('changed-identities');
    core.identities.onChanged(async (tx, userId, cause) => {
      if (cause === 'fork') return;
      this.changedIdentities.put(tx, userId, true);
      await this.reconsider(tx, userId);
    });
    core.deviceLists.onChanged((tx, userId, before, after) =>
      before?.identity === after.identity ? undefined : this.reconsider(tx, userId),
    );
  }

  isCurrent({ userId, identity }: Pick<Member, 'userId' | 'identity'>, tx?: Transaction) {
    if (identity === null) return !this.changedIdentities.get(userId, tx);
    return identity === (this.core.deviceLists.identityOf(userId, tx) ?? identity);
  }

  presentIn(group: Group, tx?: Transaction) {
    return presentIn(group, (member) => this.isCurrent(member, tx));
  }

  /** Members who have started over, and wait for an admin to let them back in. */
  startedOverIn(group: Group) {
    return confirmedIn(group).filter((member) => !this.isCurrent(member) && !group.goneIds.includes(member.userId));
  }

  /** The group's profile, if this device has the one that its revision names. */
  profileOf(groupId: string, tx?: Transaction) {
    const held = this.profiles.get(groupId, tx);
    return held?.hash === this.table.get(groupId, tx)?.profileHash ? held?.profile : undefined;
  }

  lacksProfile(groupId: string, tx?: Transaction) {
    return Boolean(this.table.get(groupId, tx)?.profileHash) && !this.profileOf(groupId, tx);
  }

  put(tx: Transaction, group: Group) {
    const { settings, userId } = this.core;
    const { groupId, n } = group.revision;
    const { hash, unconfirmedIds, unconfirmedAdminIds, hasUnprovenOrder, forkHash } = group;
    const before = this.table.get(groupId, tx);
    this.table.put(tx, groupId, group);
    const present = this.presentIn(group, tx);
    this.chats.table.patch(tx, groupId, {
      onServer: true,
      memberIds: present.map((member) => member.userId),
      adminIds: present.filter(({ isAdmin }) => isAdmin).map((member) => member.userId),
      ...(group.profileHash === null && group.voucher && memberIn(group.revision, userId) && { title: null }),
    });
    const shared = settings.get(groupHeadKeyOf(groupId), tx);
    const isSharedHead = shared?.hash === before?.hash || shared?.hash === forkHash;
    if (group.hasBeenMember && (!shared || n > shared.n || isSharedHead))
      settings.edit(tx, groupHeadKeyOf(groupId), { n, hash, unconfirmedIds, unconfirmedAdminIds, hasUnprovenOrder });
    const isPutOut = (member: Member) =>
      member.userId !== group.revision.signer.userId && !memberIn(group.revision, member.userId);
    const isNewLink = (link: Revision['links'][number]) => !before?.revision.links.some((old) => isEqual(old, link));
    const opensUnproven = hasUnprovenOrder && group.revision.links.some(isNewLink);
    if (before?.revision.members.some(isPutOut) || opensUnproven) this.linksDoubted.emit(tx, groupId);
    tx.afterCommit(() => this.changed.emit(groupId));
  }

  /** Takes a profile from anyone, but only the one that the revision names. */
  async offerProfile(tx: Transaction, groupId: string, profile: GroupProfile, place?: { seq: number; at: number }) {
    const group = this.table.get(groupId, tx);
    const hash = profileHashOf(profile);
    const before = this.profiles.get(groupId, tx);
    if (group?.profileHash !== hash || before?.hash === hash) return;
    this.profiles.put(tx, groupId, { hash, profile });
    this.chats.table.patch(tx, groupId, { title: profile.title });
    tx.afterCommit(() => this.changed.emit(groupId));
    // Someone who was out of the group for a while did not see the profile change, and gets no line for it.
    const previous = await this.revisionAt(tx, groupId, group.revision.previousHash ?? '');
    if (!before || !place || previous?.revision.profileHash !== before.hash) return;
    const byId = group.voucher?.userId;
    const changes = [
      ['title', { notice: 'renamed', title: profile.title }],
      ['description', { notice: 'described' }],
      ['picture', { notice: 'pictured' }],
    ] as const;
    const lines = changes.flatMap(([field, line]) =>
      before.profile[field] === profile[field] ? [] : { ...line, byId },
    );
    await this.write(tx, groupId, lines, place);
  }

  async write(tx: Transaction, groupId: string, lines: Line[], place?: { seq: number; at: number }) {
    if (this.chats.table.get(groupId, tx)?.state === 'declined') return;
    for (const line of lines) await this.chats.addNotice(tx, groupId, { ...line, seq: place?.seq }, place?.at);
  }

  keep(tx: Transaction, { signed, revision, hash }: ParsedRevision, unconfirmedIds: string[], lines?: Line[]) {
    tx.set(recordName(revision.groupId, hash), { signed, unconfirmedIds, lines } satisfies RevisionRecord);
  }

  async revisionAt(tx: Transaction, groupId: string, hash: string) {
    const record = await tx.get<RevisionRecord>(recordName(groupId, hash));
    const parsed = record && parseRevision(groupId, record.signed);
    return parsed && { ...parsed, unconfirmedIds: record.unconfirmedIds };
  }

  async takeWaitingLines(tx: Transaction, groupId: string, hash: string) {
    const record = await tx.get<RevisionRecord>(recordName(groupId, hash));
    if (record?.lines) tx.set(recordName(groupId, hash), { ...record, lines: undefined });
    return record?.lines ?? [];
  }

  private async reconsider(tx: Transaction, userId: string) {
    for (const [groupId, group] of this.table.entries(tx)) {
      const member = memberIn(group.revision, userId);
      const memberIds = this.chats.table.get(groupId, tx)?.memberIds ?? [];
      const counted = memberIds.includes(userId);
      if (!member || counted === this.isCurrent(member, tx)) continue;
      this.put(tx, group);
      if (counted && userId !== this.core.userId && memberIds.includes(this.core.userId))
        await this.write(tx, groupId, [{ notice: 'started-over', userIds: [userId] }]);
    }
  }
}
