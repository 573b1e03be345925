import { packEnvelope } from '@eme/protocol/core/envelope/format';
import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { lookUpConversationsEndpoint } from '@eme/protocol/features/chat/conversations';
import {
  revisionStatement,
  type Member,
  type Revision,
  type SignedRevision,
} from '@eme/protocol/features/chat/group-revision';
import {
  addRevisionEndpoint,
  GROUP_PROFILE_CLASS,
  profileHashOf,
  type GroupDetails,
  type GroupProfile,
} from '@eme/protocol/features/chat/groups';
import { createQueue } from '../../../core/concurrency';
import type { Core } from '../../../core/core';
import { EARLIER_IDENTITY } from '../../../core/keys/identities';
import type { Chats } from '../chats';
import { isMemberOf, otherMemberIds, type Chat } from '../model';
import type { Group } from './group';
import type { GroupChains } from './group-chains';
import type { GroupStore } from './group-store';

/** Others may sign at the same moment. Only this many lost races in a row are a failure. */
const MAX_CONFLICTS = 8;

export type RevisionBody = Pick<Revision, 'members' | 'profileHash' | 'links' | 'mergedHash'>;

export interface Proposal extends RevisionBody {
  /** To be sealed for the members and sent along, because it is new or some of them are. */
  profile?: GroupProfile;
}

type Needs = 'userId' | 'platform' | 'store' | 'api' | 'logs' | 'keys' | 'sealer' | 'deviceLists' | 'identities';

/** Signs revisions and hands them to the server. They take effect here as anyone's do, by coming back in the log. */
export class GroupSigner {
  private readonly inTurn = createQueue();

  constructor(
    private readonly core: Pick<Core, Needs>,
    private readonly chats: Chats,
    private readonly groups: GroupStore,
    private readonly chains: GroupChains,
  ) {}

  /** Gives a group its first revision, unless it has one: a group made on this device, or one from version 0.1.0. */
  async ensureSigned(groupId: string) {
    if (this.groups.table.get(groupId)) return;
    await this.inTurn(() => this.retrying(groupId, () => this.signFirst(groupId)));
  }

  /** `propose` is asked again if someone else signs first. It gives nothing if there is nothing to change. */
  async revise(groupId: string, propose: (group: Group) => Proposal | undefined | Promise<Proposal | undefined>) {
    await this.ensureSigned(groupId);
    await this.inTurn(() =>
      this.retrying(groupId, async () => {
        const group = this.groups.table.get(groupId);
        if (!group) throw new Refusal('not_found');
        const proposal = await propose(group);
        if (proposal) await this.submit(groupId, this.signAfter(group, proposal), proposal);
      }),
    );
  }

  signAfter({ revision, hash }: Group, { members, profileHash, links, mergedHash }: RevisionBody) {
    const { groupId, n } = revision;
    return this.sign({ groupId, n: n + 1, previousHash: hash, mergedHash, members, profileHash, links });
  }

  withSalt(details: GroupDetails) {
    const profile = { ...details, salt: randomId(this.core.platform.random) };
    return { profile, profileHash: profileHashOf(profile) };
  }

  /** These people as the user knows them. A signature must not vouch for a change that the user has not answered. */
  async membersFor(userIds: string[], adminIds: string[] = []): Promise<Member[]> {
    await this.core.deviceLists.refresh(userIds);
    return userIds.map((userId) => ({
      userId,
      identity: this.identityFor(userId),
      isAdmin: adminIds.includes(userId),
    }));
  }

  private identityFor(userId: string) {
    const { identities } = this.core;
    const { list, accepted, verified } = identities.trustIn(userId);
    if (!identities.hasChanged(userId)) return (list ?? accepted)?.identity ?? null;
    // No list has the earlier identity, so whoever is named by it waits to be let back in.
    return [verified, accepted?.identity].find((known) => known && known !== list?.identity) ?? EARLIER_IDENTITY;
  }

  private async retrying(groupId: string, attempt: () => Promise<void>) {
    for (let conflicts = 0; ; conflicts++) {
      try {
        return await attempt();
      } catch (error) {
        if (!isRefusal(error, 'revision_conflict') || conflicts === MAX_CONFLICTS) throw error;
        await this.core.logs.catchUp([groupId]);
        await this.chains.refresh(groupId);
      }
    }
  }

  private async signFirst(groupId: string) {
    const chat = this.chats.table.get(groupId);
    if (!chat || this.groups.table.get(groupId)) return;
    const facts = chat.onServer ? await this.lookUp(chat) : chat;
    if (!facts) return;
    // The members of an old group knew each other by no identity, so each judges a changed one for themselves.
    const members = (await this.membersFor(facts.memberIds, facts.adminIds)).map((member) =>
      chat.onServer && member.identity === EARLIER_IDENTITY ? { ...member, identity: null } : member,
    );
    const body = { members, links: [], ...this.withSalt({ title: facts.title, description: '', picture: null }) };
    const { profile, ...named } = body;
    const signed = this.sign({
      groupId,
      n: 1,
      previousHash: null,
      seed: chat.onServer ? undefined : chat.seed,
      ...named,
    });
    // The server's table of an old group proves nothing, so the title goes only to those whom this device knew.
    await this.submit(groupId, signed, {
      ...named,
      profile,
      members: members.filter(({ userId }) => isMemberOf(chat, userId)),
    });
    await this.core.store.transact((tx) => this.groups.offerProfile(tx, groupId, profile));
  }

  /** Gives nothing if the group has a revision after all, or the user is no longer in it. */
  private async lookUp(chat: Chat) {
    const { api, store, userId } = this.core;
    const { items } = await api.call(lookUpConversationsEndpoint, { ids: [chat.id] });
    await this.chains.ensure([chat.id]);
    const facts = items.find(({ id }) => id === chat.id);
    if (!facts || this.groups.table.get(chat.id)) return undefined;
    if (facts.memberIds.includes(userId)) return facts;
    await store.transact(async (tx) => {
      this.chats.table.patch(tx, chat.id, { memberIds: otherMemberIds(chat, userId), adminIds: [] });
      if (isMemberOf(chat, userId)) await this.groups.write(tx, chat.id, [{ notice: 'dropped', userIds: [userId] }]);
    });
    return undefined;
  }

  private sign(revision: Omit<Revision, 'signer'>): SignedRevision {
    const { userId, keys, deviceLists } = this.core;
    const identity = deviceLists.identityOf(userId);
    if (!identity || !deviceLists.isListed) throw new Refusal('device_unapproved');
    const signer = { userId, identity, identityKey: keys.identityKey };
    const json = JSON.stringify({ ...revision, signer } satisfies Revision);
    return { json, signature: keys.sign(revisionStatement(json)) };
  }

  private async submit(id: string, revision: SignedRevision, { members, profile }: Proposal) {
    const { api, logs, sealer, deviceLists } = this.core;
    const userIds = members.map(({ userId }) => userId);
    if (profile) await deviceLists.refresh(userIds);
    const current = members.filter((member) => this.groups.isCurrent(member));
    const identities = Object.fromEntries(current.map(({ userId }) => [userId, deviceLists.identityOf(userId)]));
    const header = { class: GROUP_PROFILE_CLASS, scope: id, id: this.chats.newId() };
    const sealed = profile && (await sealer.seal({ header, content: profile, userIds, identities }));
    await api.call(addRevisionEndpoint, { id, revision, profile: sealed && packEnvelope(sealed.envelope) });
    await logs.catchUp([id]);
  }
}
