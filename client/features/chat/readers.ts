import { deviceIdOf } from '@eme/protocol/core/devices';
import type { Delivery } from '@eme/protocol/core/envelope/format';
import type { EnvelopeHeader } from '@eme/protocol/core/envelope/header';
import { Refusal } from '@eme/protocol/core/errors';
import { pairIdOf } from '@eme/protocol/core/ids';
import { messageKeyOf } from '@eme/protocol/features/chat/content';
import { memberIn } from '@eme/protocol/features/chat/group-revision';
import { hasTarget, type ChatClass } from '@eme/protocol/features/chat/messages';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import type { GroupChains } from './groups/group-chains';
import type { GroupSigner } from './groups/group-signer';
import type { GroupStore } from './groups/group-store';
import { otherMemberIds, peerIdOf, type Chat } from './model';

export interface ChatReaders {
  /** Everyone whose devices the server expects to be named. Those without an entry in `identities` get skips. */
  userIds: string[];
  identities: Record<string, string | undefined>;
  /** For the header. It is the sender's lasting record of who was meant. */
  addressed: string | undefined;
}

/** One of someone's devices. */
type Writer = { senderId: string; identityKey: string };

/** Says who may read and write in a conversation: the pair that its id names, or the members of its signed revision. */
export class Readers {
  constructor(
    private readonly core: Pick<Core, 'userId' | 'store' | 'logs' | 'deviceLists' | 'identities'>,
    private readonly chats: Chats,
    private readonly groups: GroupStore,
    private readonly chains: GroupChains,
    private readonly signer: GroupSigner,
  ) {}

  /** Fetches what is needed to judge entries of these conversations. */
  ensure(chatIds: string[]) {
    return this.chains.ensure(chatIds);
  }

  ensureSigned(groupId: string) {
    return this.signer.ensureSigned(groupId);
  }

  /** Whom to seal to now, which may need the server. With `onlyIds`, the user and those people alone get wraps. */
  async of(chatId: string, onlyIds?: string[]): Promise<ChatReaders> {
    const { userId, deviceLists, identities } = this.core;
    const chat = this.chats.table.get(chatId);
    if (!chat) throw new Refusal('not_found');
    const isAllowed = (id: string) => id === userId || (onlyIds?.includes(id) ?? true);
    // In a group an admin says who someone is. In a direct chat only the user can.
    const identityOf = (id: string) =>
      chat.type === 'direct' ? identities.acceptedOf(id) : deviceLists.identityOf(id);
    const identitiesOf = (ids: string[]) => Object.fromEntries(ids.filter(isAllowed).map((id) => [id, identityOf(id)]));
    if (chat.type === 'direct') {
      await deviceLists.ensure(chat.memberIds);
      const addressed = identityOf(peerIdOf(chat, userId) ?? userId);
      return { userIds: chat.memberIds, identities: identitiesOf(chat.memberIds), addressed };
    }

    await this.signer.ensureSigned(chatId);
    if (this.groups.table.get(chatId)?.withheldHash) await this.chains.refresh(chatId);
    const group = this.groups.table.get(chatId);
    if (!group) throw new Refusal('not_found');
    if (group.withheldHash) throw new Refusal('group_withheld');
    const userIds = group.revision.members.map((member) => member.userId).filter((id) => !group.goneIds.includes(id));
    await deviceLists.ensure(userIds);
    const presentIds = this.groups.presentIn(group).map((member) => member.userId);
    if (!presentIds.includes(userId)) throw new Refusal('not_found');
    return { userIds, identities: identitiesOf(presentIds), addressed: group.hash };
  }

  /** In a group: the identity that its revision gives someone who counts there. A direct chat names none. */
  identityNamedIn(chatId: string, userId: string) {
    const chat = this.chats.table.get(chatId);
    if (chat?.type !== 'group') return undefined;
    return (chat.memberIds.includes(userId) && this.core.deviceLists.identityOf(userId)) || null;
  }

  /** Who someone must be to be sealed to in this conversation: whom its revision names, or whom the user has accepted. */
  readerIdentityIn(chatId: string, userId: string) {
    const { deviceLists, identities } = this.core;
    if (userId === this.core.userId) return deviceLists.identityOf(userId);
    const chat = this.chats.table.get(chatId);
    if (!chat?.memberIds.includes(userId)) return undefined;
    return chat.type === 'direct' ? identities.acceptedOf(userId) : deviceLists.identityOf(userId);
  }

  /** After the server has refused an envelope for its readers. The server's own list of them is never taken. */
  async catchUp(chatId: string, { addressed, userIds }: ChatReaders, serverIds?: string[]) {
    const isSame = serverIds?.length === userIds.length && serverIds.every((id) => userIds.includes(id));
    if (isSame || this.chats.table.get(chatId)?.type !== 'group') return;
    await this.core.logs.catchUp([chatId]);
    if (this.groups.table.get(chatId)?.hash === addressed) await this.chains.refresh(chatId);
  }

  /** Whether an envelope that has opened comes from someone who may write here. */
  async admits(tx: Transaction, chat: Chat, header: EnvelopeHeader) {
    const { senderId, addressed } = header;
    const namesRevision = addressed?.length === 64;
    if (chat.type === 'direct') return chat.memberIds.includes(senderId) && !namesRevision;
    if (pairIdOf(this.core.userId, senderId) === chat.id) return false;
    // A deletion reaches only its sender's own message.
    if (header.class === 'deletion') return true;
    if (header.version === 1 && addressed === undefined) return this.admitsVersion1(tx, chat, header);
    const group = this.groups.table.get(chat.id, tx);
    if (!group || !namesRevision) return false;

    const isNewest = addressed === group.hash;
    const named = isNewest ? group : await this.groups.revisionAt(tx, chat.id, addressed);
    if (chat.memberIds.includes(senderId)) {
      if (named || group.withheldHash) return true;
      this.groups.put(tx, { ...group, withheldHash: addressed });
      await this.groups.write(tx, chat.id, [{ notice: 'withheld', userIds: [senderId] }]);
      return true;
    }
    // This device may have learnt ahead of the log that the sender was removed, or has started over.
    const isWhereLogIs = isNewest || (named && named.revision.n >= (group.logIsAt ?? Infinity));
    const member =
      isWhereLogIs && named && !named.unconfirmedIds.includes(senderId) && memberIn(named.revision, senderId);
    if (!member) return false;
    const wroteAs = this.core.deviceLists.identityListing(senderId, deviceIdOf(header.senderKey.identityKey), tx);
    return member.identity === wroteAs || this.groups.isCurrent(member, tx);
  }

  /** The identity that lists this device, if it is a changed one that neither the user nor an admin here has answered for. */
  unacceptedIdentityOf(tx: Transaction, chatId: string, { senderId, identityKey }: Writer) {
    const { identities, deviceLists } = this.core;
    const list = identities.hasChanged(senderId, tx) && deviceLists.listOf(senderId, tx);
    if (!list || !list.devices[deviceIdOf(identityKey)]) return undefined;
    const chat = this.chats.table.get(chatId, tx);
    return chat?.type === 'group' && chat.memberIds.includes(senderId) ? undefined : list.identity;
  }

  /** Such an identity writes under the line that warns of it, so all that it may change is what it wrote there. */
  async mayChange(tx: Transaction, chatId: string, writer: Writer, messageId?: string) {
    const identity = this.unacceptedIdentityOf(tx, chatId, writer);
    if (!identity || !messageId) return !identity;
    const item = (await this.chats.timelines.find(tx, chatId, messageKeyOf(writer.senderId, messageId)))?.item;
    return item?.type === 'message' && item.unacceptedIdentity === identity;
  }

  /**
   * Version 0.1.0 knew no revisions. A stranger may have joined while this device was away, and nothing could repair
   * their message, so it is shown under a warning. Their reactions and pins are left out.
   */
  private async admitsVersion1(tx: Transaction, chat: Chat, { senderId, class: name }: EnvelopeHeader) {
    const earlierIds = this.groups.table.get(chat.id, tx)?.earlierIds ?? [];
    if (chat.memberIds.includes(senderId) || earlierIds.includes(senderId)) return true;
    if (name !== 'message') return hasTarget(name as ChatClass);
    await this.groups.write(tx, chat.id, [{ notice: 'unconfirmed-sender', userIds: [senderId] }]);
    return true;
  }

  /** Whether an entry of a group left the user out because they had started over, and had not been let back in. */
  async wasWaitingFor(tx: Transaction, chatId: string, { header: { addressed }, wrap }: Delivery) {
    const isLeftOut = 'reason' in wrap && wrap.reason === 'unapproved';
    if (!isLeftOut || !addressed || !this.groups.table.get(chatId, tx)) return false;
    // A device holds every revision from the first that names the user as they are now.
    return !(await this.isNamedIn(tx, chatId, addressed, this.core.userId));
  }

  /** Whether this person, as they are now, was among those whom a header addressed, and may still read. */
  async wasAddressed(tx: Transaction, chat: Chat, addressed: string | undefined, userId: string) {
    if (addressed === undefined || !chat.memberIds.includes(userId)) return false;
    if (chat.type === 'direct')
      return userId === this.core.userId || addressed === this.core.deviceLists.identityOf(userId, tx);
    return this.isNamedIn(tx, chat.id, addressed, userId);
  }

  /** Whether the group's revision with this hash names this person as they are now. */
  private async isNamedIn(tx: Transaction, groupId: string, hash: string, userId: string) {
    const named = await this.groups.revisionAt(tx, groupId, hash);
    const member = named && memberIn(named.revision, userId);
    return member !== undefined && this.groups.isCurrent(member, tx);
  }

  /** The other members for whom `allows` holds now. */
  othersWhere(chatId: string, allows: (tx: Transaction, chat: Chat, readerId: string) => Promise<boolean>) {
    return this.core.store.transact(async (tx) => {
      const chat = this.chats.table.get(chatId, tx) as Chat;
      const ids: string[] = [];
      for (const id of otherMemberIds(chat, this.core.userId)) if (await allows(tx, chat, id)) ids.push(id);
      return ids;
    });
  }
}
