import { chunk, groupBy, unique } from '@eme/protocol/core/collections';
import type { LogEntry } from '@eme/protocol/core/logs';
import {
  follows,
  isUpgrade,
  memberIn,
  parseRevision,
  type Member,
  type ParsedRevision,
  type SignedRevision,
} from '@eme/protocol/features/chat/group-revision';
import {
  addRevisionEndpoint,
  GROUP_PROFILE_CLASS,
  groupProfileEvent,
  groupProfileSchema,
  groupRevisedEvent,
  GROUPS_PER_LOOKUP,
  lookUpRevisionsEndpoint,
  memberGoneEvent,
  REVISIONS_PER_GROUP_PAGE,
} from '@eme/protocol/features/chat/groups';
import type { Core } from '../../../core/core';
import type { Transaction } from '../../../core/store/transaction';
import { ifStillAllowed } from '../../../core/sync/restore';
import type { People } from '../../people';
import type { Chats } from '../chats';
import { isMemberOf, type Chat } from '../model';
import type { Receipts } from '../receipts';
import { confirmedIn, doubtLinesFor, hasUnconfirmed, linesFor, unconfirmedBeyond, type Group } from './group';
import { groupHeadKeyOf, type GroupStore } from './group-store';
import { RevisionChecks, type Step } from './revision-checks';

type Needs = 'userId' | 'platform' | 'store' | 'api' | 'logs' | 'sealer' | 'settings' | 'deviceLists' | 'identities';

interface Fetched {
  revisions: ParsedRevision[];
  goneIds: string[];
}

const NOTHING: Fetched = { revisions: [], goneIds: [] };

/** Before its first revision, a group from version 0.1.0 has the members that this device last showed. */
const membersOf = ({ memberIds, adminIds }: Chat): Member[] =>
  memberIds.map((userId) => ({ userId, identity: null, isAdmin: adminIds.includes(userId) }));

/** Leaves out whatever the server has put before the revision with this hash that does not lead to it. */
function chainThrough(revisions: ParsedRevision[], hash?: string) {
  let start = revisions.findIndex((each) => each.hash === hash);
  while (start > 0 && revisions[start]?.revision.previousHash === revisions[start - 1]?.hash) start--;
  return revisions.slice(Math.max(0, start));
}

/** Follows each group's chain of revisions: from its log, or by asking the server when that is not enough. */
export class GroupChains {
  private readonly checks: RevisionChecks;

  constructor(
    private readonly core: Pick<Core, Needs>,
    private readonly people: People,
    private readonly chats: Chats,
    private readonly groups: GroupStore,
    receipts: Pick<Receipts, 'noteOpened'>,
  ) {
    this.checks = new RevisionChecks(core, groups);
    const meet = (entries: LogEntry[]) => this.ensure(entries.map(({ logId }) => logId));
    core.logs.on(groupRevisedEvent, {
      prepare: (entries) => this.prepare(entries),
      apply: async (tx, entry) => {
        receipts.noteOpened(tx, entry.logId, entry.seq);
        await this.apply(tx, entry);
      },
    });
    core.logs.on(groupProfileEvent, {
      prepare: async (entries) => {
        await meet(entries);
        await core.sealer.prepareToOpen(entries.map(({ data }) => data));
      },
      apply: async (tx, { logId, seq, at, data }) => {
        receipts.noteOpened(tx, logId, seq);
        const opened = await core.sealer.open(
          data,
          { class: GROUP_PROFILE_CLASS, scope: logId },
          groupProfileSchema,
          tx,
        );
        if (opened.ok) await groups.offerProfile(tx, logId, opened.content, { seq, at });
      },
    });
    core.logs.on(memberGoneEvent, {
      prepare: meet,
      apply: async (tx, { logId, seq, data }) => {
        receipts.noteOpened(tx, logId, seq);
        await this.noteGone(tx, logId, [...(groups.table.get(logId, tx)?.goneIds ?? []), data.userId]);
      },
    });
  }

  /** Fetches the conversations that this device has not met, and the revisions of those that are groups. */
  async ensure(chatIds: string[]) {
    await this.chats.ensure(chatIds);
    // The settings hold the heads that the user's other devices have taken.
    if (this.core.settings.access !== 'approved') return;
    const unmet = unique(chatIds).filter(
      (id) => this.chats.table.get(id)?.type === 'group' && !this.groups.table.get(id),
    );
    for (const ids of chunk(unmet, GROUPS_PER_LOOKUP)) {
      const fetched = await this.fetch(ids.map((id) => ({ id, after: 0 })));
      await this.core.store.transact(async (tx) => {
        for (const [id, chain] of fetched) await this.meet(tx, id, chain);
      });
    }
  }

  /** Compares this device's head with the server's. It takes what is new, and puts back what the server has lost. */
  async refresh(groupId: string) {
    const { store, api } = this.core;
    const group = this.groups.table.get(groupId);
    if (!group) return this.ensure([groupId]);
    const fetchAfter = async (after: number) => (await this.fetch([{ id: groupId, after }])).get(groupId) ?? NOTHING;
    const newer = await fetchAfter(group.revision.n - 1);
    if (newer.revisions[0]?.hash === group.hash) return store.transact((tx) => this.extend(tx, groupId, newer));

    const whole = await fetchAfter(0);
    const lost = await store.transact((tx) => this.revisionsAfter(tx, group, whole.revisions.at(-1)?.hash));
    if (!lost) return store.transact((tx) => this.takeFork(tx, groupId, whole.revisions));
    for (const revision of lost) await ifStillAllowed(api.call(addRevisionEndpoint, { id: groupId, revision }));
  }

  private async prepare(entries: LogEntry<SignedRevision>[]) {
    await this.ensure(entries.map(({ logId }) => logId));
    for (const [groupId, own] of groupBy(entries, ({ logId }) => logId)) {
      const group = this.groups.table.get(groupId);
      const revisions = own.flatMap(({ data }) => parseRevision(groupId, data) ?? []);
      const unknown = await this.core.store.transact(async (tx) => {
        const records = await Promise.all(revisions.map(({ hash }) => this.groups.revisionAt(tx, groupId, hash)));
        return revisions.filter((_, index) => !records[index]);
      });
      if (!group || !unknown[0]) continue;
      if (follows(unknown[0].revision, group)) await this.learnPeopleIn(unknown);
      else await this.refresh(groupId);
    }
  }

  private async apply(tx: Transaction, { logId: groupId, seq, at, data }: LogEntry<SignedRevision>) {
    const next = parseRevision(groupId, data);
    const group = this.groups.table.get(groupId, tx);
    if (!next || !group) return;
    const step = await this.checks.next(tx, group, next);
    if (step) this.take(tx, next, { ...step.group, logIsAt: undefined });
    else if (next.hash === group.hash) this.groups.put(tx, { ...group, logIsAt: undefined });
    const lines = step?.lines ?? (await this.groups.takeWaitingLines(tx, groupId, next.hash));
    await this.groups.write(tx, groupId, lines, { seq, at });
  }

  private take(tx: Transaction, next: ParsedRevision, group: Group) {
    this.groups.keep(tx, next, group.unconfirmedIds);
    this.groups.put(tx, group);
  }

  private async meet(tx: Transaction, groupId: string, { revisions: fetched, goneIds }: Fetched) {
    const { userId, settings } = this.core;
    const chat = this.chats.table.get(groupId, tx);
    const last = fetched.at(-1);
    if (!chat || !last || this.groups.table.get(groupId, tx)) return;
    const shared = settings.get(groupHeadKeyOf(groupId), tx);
    const known = !shared && chat.onServer && isMemberOf(chat, userId) ? membersOf(chat) : undefined;
    const revisions = chainThrough(fetched, shared?.hash);
    const start = revisions.findIndex(
      ({ revision, hash }) => known !== undefined || hash === shared?.hash || this.checks.namesMe(tx, revision),
    );

    // Someone who has started over is in none of the revisions, and only follows the group from outside.
    let group = start < 0 ? this.checks.taken(tx, last) : undefined;
    for (const next of start < 0 ? [] : revisions.slice(start)) {
      let step: Step | undefined = await (group
        ? this.checks.next(tx, group, next)
        : this.checks.first(tx, next, known));
      // The user's other devices have checked this one already, perhaps while its signer could still be checked.
      if (next.hash === shared?.hash) {
        const { n: _n, hash: _hash, ...doubts } = shared;
        const lines = step?.lines.filter(({ notice }) => !notice.startsWith('unconfirmed')) ?? [];
        step = { group: { ...this.checks.taken(tx, next), ...doubts }, lines };
      }
      if (!step) continue;
      group = step.group;
      this.groups.keep(tx, next, group.unconfirmedIds, known ? undefined : step.lines);
      if (known) await this.groups.write(tx, groupId, step.lines);
    }
    if (!group) return;
    const lacksShared = shared && !revisions.some(({ hash }) => hash === shared.hash);
    const met = lacksShared ? this.doubted(tx, group, shared.hash) : { ...group, logIsAt: shared?.n ?? 0 };
    this.groups.put(tx, { ...met, goneIds });
  }

  /** The server lacks the head that the user's other devices have, so it may be showing an old or a false branch. */
  private doubted(tx: Transaction, group: Group, forkHash: string): Group {
    const user = group.revision.members.filter(({ userId }) => userId === this.core.userId);
    return {
      ...group,
      ...unconfirmedBeyond(user, group.revision, this.checks.isAcceptedIn(tx)),
      forkHash,
      hasUnprovenOrder: true,
    };
  }

  private async extend(tx: Transaction, groupId: string, { revisions, goneIds }: Fetched) {
    for (const next of revisions) {
      const group = this.groups.table.get(groupId, tx);
      const step = group && (await this.checks.next(tx, group, next));
      if (!step) continue;
      this.take(tx, next, { ...step.group, logIsAt: group.logIsAt ?? group.revision.n });
      await this.groups.write(tx, groupId, step.lines);
    }
    await this.noteGone(tx, groupId, goneIds);
  }

  /** Takes the server's branch, on which only those count who were on this device's branch too. */
  private async takeFork(tx: Transaction, groupId: string, revisions: ParsedRevision[]) {
    const mine = this.groups.table.get(groupId, tx);
    if (!mine || revisions.some(({ hash }) => hash === mine.hash)) return;
    let group: Group | undefined;
    let hasBranched = false;
    for (const next of revisions) {
      const isShared = await this.groups.revisionAt(tx, groupId, next.hash);
      const step = isShared
        ? undefined
        : await (group ? this.checks.next(tx, group, next) : this.checks.first(tx, next));
      if (isShared) group = { ...this.checks.taken(tx, next), hasUnprovenOrder: true };
      else if (step) group = step.group;
      hasBranched ||= step !== undefined;
      if (step)
        this.groups.keep(
          tx,
          next,
          unconfirmedBeyond(confirmedIn(mine), next.revision, this.checks.isAcceptedIn(tx)).unconfirmedIds,
        );
    }
    if (!group || !hasBranched) return;
    const doubted = { ...group, ...unconfirmedBeyond(confirmedIn(mine), group.revision, this.checks.isAcceptedIn(tx)) };
    const forked = { ...doubted, forkHash: hasUnconfirmed(doubted) ? mine.hash : undefined };
    this.groups.put(tx, forked);
    const lines = [...linesFor(confirmedIn(mine), forked, undefined), ...doubtLinesFor(mine, forked)];
    await this.groups.write(tx, groupId, [{ notice: 'forked' }, ...lines]);
  }

  /** This device's revisions after `hash`, or all of them without one. It gives nothing if `hash` is not on its branch. */
  private async revisionsAfter(tx: Transaction, group: Group, hash?: string) {
    const revisions: SignedRevision[] = [];
    for (let at: string | null = group.hash; at !== hash;) {
      const found: ParsedRevision | undefined = at
        ? await this.groups.revisionAt(tx, group.revision.groupId, at)
        : undefined;
      if (!found) return hash ? undefined : revisions;
      revisions.unshift(found.signed);
      at = found.revision.previousHash;
    }
    return revisions;
  }

  private async noteGone(tx: Transaction, groupId: string, claimedIds: string[]) {
    const group = this.groups.table.get(groupId, tx);
    if (!group) return;
    const goneIds = unique(claimedIds).filter((id) => id !== this.core.userId && memberIn(group.revision, id));
    const userIds = goneIds.filter((id) => !group.goneIds.includes(id));
    if (userIds.length === 0 && goneIds.length === group.goneIds.length) return;
    this.groups.put(tx, { ...group, goneIds });
    if (userIds.length > 0) await this.groups.write(tx, groupId, [{ notice: 'gone', userIds }]);
  }

  private async fetch(wanted: { id: string; after: number }[]) {
    const fetched = new Map<string, Fetched>();
    for (let groups = wanted; groups.length > 0;) {
      const { items } = await this.core.api.call(lookUpRevisionsEndpoint, { groups });
      groups = groups.flatMap(({ id, after }) => {
        const item = items.find((each) => each.id === id);
        const page = item?.revisions.flatMap((signed) => parseRevision(id, signed) ?? []) ?? [];
        const reached = page.at(-1)?.revision.n ?? after;
        if (!item || reached <= after) return [];
        fetched.set(id, { revisions: [...(fetched.get(id)?.revisions ?? []), ...page], goneIds: item.goneIds });
        return page.length === REVISIONS_PER_GROUP_PAGE ? { id, after: reached } : [];
      });
    }
    await this.learnPeopleIn([...fetched.values()].flatMap(({ revisions }) => revisions));
    return fetched;
  }

  /** A signature is judged by its signer's newest device list, a takeover by the admins', and a first identity by its owner's. */
  private async learnPeopleIn(parsed: ParsedRevision[]) {
    const revisions = parsed.map(({ revision }) => revision);
    const heads = revisions.flatMap(({ groupId }) => this.groups.table.get(groupId)?.revision ?? []);
    const members = [...revisions, ...unique(heads)].flatMap((revision) => revision.members);
    const inQuestion = [
      ...members.filter((member) => member.isAdmin || member.identity === null || !this.groups.isCurrent(member)),
      ...revisions.filter(isUpgrade).flatMap((revision) => revision.members),
    ];
    await Promise.all([
      this.people.ensure(unique(members.map(({ userId }) => userId))),
      this.core.deviceLists.refresh(
        [...revisions.map(({ signer }) => signer), ...inQuestion].map(({ userId }) => userId),
      ),
    ]);
  }
}
