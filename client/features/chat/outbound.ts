import { rosterChangedSchema } from '@eme/protocol/core/devices';
import { packDelivery, packEnvelope, type Envelope } from '@eme/protocol/core/envelope/format';
import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import { messageKeyOf, type MessageContent, type ReceivedContent } from '@eme/protocol/features/chat/content';
import { createConversationEndpoint } from '@eme/protocol/features/chat/conversations';
import { CHAT_EVENTS, sendCommand, type ChatClass } from '@eme/protocol/features/chat/messages';
import type { Core } from '../../core/core';
import type { Sealing } from '../../core/keys/sealer';
import { parseReply } from '../../core/net/http';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { Relations } from '../people';
import type { Chats } from './chats';
import type { Drafts } from './drafts';
import type { Inbound } from './inbound';
import type { MessageKinds } from './kinds';
import { isMemberOf, peerIdOf, type Chat } from './model';
import type { ChatReaders, Readers } from './readers';

/** Members and devices change now and then. Only this many refusals in a row count as a failed attempt. */
const MAX_ROSTER_REFUSALS = 3;

type ChatHeader = Sealing['header'] & { class: ChatClass };

/** A message that is sent again, or edited, can be opened only by those whom it was first meant for. */
interface Resend {
  firstAddressed: string | undefined;
  allowedIds: () => Promise<string[]>;
}

/** Takes messages from the composer to the conversation's log. */
export class Outbound {
  /** The tries that are under way, by message id. */
  readonly inFlight = new Map<string, Promise<void>>();
  /** When a message that is sent now must disappear. */
  deadlineFor: (chatId: string, id: string, content: ReceivedContent) => number | undefined = () => undefined;
  private readonly enqueue;

  constructor(
    private readonly core: Pick<
      Core,
      | 'userId'
      | 'deviceId'
      | 'clock'
      | 'store'
      | 'api'
      | 'connection'
      | 'sync'
      | 'logs'
      | 'outbox'
      | 'deviceLists'
      | 'identities'
      | 'sealer'
    >,
    private readonly relations: Relations,
    private readonly chats: Chats,
    private readonly readers: Readers,
    private readonly kinds: MessageKinds,
    private readonly drafts: Drafts,
    private readonly inbound: Inbound,
  ) {
    this.enqueue = core.outbox.define<MessageContent>('message', ({ id, queue: chatId, payload }) => {
      const trying = this.sendQueued(chatId, id, payload);
      this.inFlight.set(id, trying);
      return trying.finally(() => this.inFlight.delete(id));
    });
  }

  /** Resolves, with the message's id, once it is safely in the outbox. The chat's draft ends in the same write. */
  send(chatId: string, content: MessageContent, { keepDraft = false } = {}) {
    return attempt(async () => {
      const payload = this.kinds.check(content);
      this.checkWritable(chatId);
      if (!keepDraft) this.drafts.forgetUnsaved(chatId);
      return this.core.store.transact((tx) => {
        if (!keepDraft) this.drafts.table.remove(tx, chatId);
        return this.queue(tx, chatId, payload);
      });
    });
  }

  isWritable(chat: Chat) {
    const { userId } = this.core;
    const peerId = peerIdOf(chat, userId);
    return isMemberOf(chat, userId) && !(peerId && this.relations.stanceTo(peerId) === 'blocked');
  }

  checkWritable(chatId: string) {
    if (!this.isWritable(this.chatOf(chatId))) throw new Refusal('forbidden');
  }

  /** Gives the message's id. */
  queue(tx: Transaction, chatId: string, payload: MessageContent, id = this.chats.newId()) {
    this.enqueue(tx, { id, queue: chatId, payload });
    this.chats.table.patch(tx, chatId, { lastActivityAt: this.core.clock.now() });
    return id;
  }

  retry(messageId: string) {
    return attempt(() => this.core.store.transact((tx) => this.core.outbox.retry(tx, messageId)));
  }

  /** Seals for the members' current devices, sends, and applies the entry that the server made of it. */
  async transmit(header: ChatHeader, content: unknown, signature?: string, resend?: Resend) {
    const { connection, logs, deviceId } = this.core;
    for (let refusals = 1; ; refusals++) {
      const readers = await this.readers.of(header.scope, await resend?.allowedIds());
      const { userIds, identities, addressed } = readers;
      const envelope = await this.seal({
        header: { ...header, addressed, firstAddressed: resend?.firstAddressed },
        content,
        userIds,
        identities,
      });
      // It was taken back while it was being sealed.
      if (this.inFlight.has(header.id) && !this.core.outbox.items.get(header.id)) return;
      try {
        const { seq, at } = await connection.request(sendCommand, { ...packEnvelope(envelope), signature });
        const { body, wraps, skips } = envelope;
        const wrap = wraps.find((each) => each.deviceId === deviceId) ?? ({ reason: 'bad_key' } as const);
        const data = packDelivery({ body, wrap });
        if (skips.some(({ reason }) => reason === 'bad_key' || reason === 'unapproved'))
          this.inbound.partlySkipped.add(header.id);
        await logs.take([{ type: CHAT_EVENTS[header.class].type, logId: header.scope, seq, at, data }]);
        return void this.inbound.partlySkipped.delete(header.id);
      } catch (error) {
        if (!isRefusal(error, 'roster_changed', 'group_changed')) throw error;
        if (error.problem.code === 'group_changed') await this.readers.catchUp(header.scope, readers);
        else await this.learnRoster(header.scope, readers, error.problem.context);
        if (refusals === MAX_ROSTER_REFUSALS) throw error;
      }
    }
  }

  /** For an entry that acts on a message. It is given up if that is gone, or the user is no longer in the chat. */
  async transmitAbout(key: string, header: ChatHeader, content: unknown) {
    const message = await this.itemOf(header.scope, key);
    if (message?.type !== 'message') return;
    const { expiresAt, addressed } = message;
    const allowedIds = () =>
      this.readers.othersWhere(header.scope, (tx, chat, id) => this.readers.wasAddressed(tx, chat, addressed, id));
    // A message from version 0.1.0 has no record of whom it was for.
    const resend = header.class === 'edit' && addressed ? { firstAddressed: addressed, allowedIds } : undefined;
    try {
      // Like a message, it makes a request to someone who is no longer a friend.
      await this.introduce(this.chatOf(header.scope));
      await this.transmit({ ...header, expiresAt }, content, undefined, resend);
    } catch (error) {
      if (!isRefusal(error, 'not_found', 'forbidden')) throw error;
    }
  }

  /** If the server has swept its files while the message waited, they are uploaded again. */
  async transmitMessage(chatId: string, id: string, content: ReceivedContent, resend?: Resend) {
    const { store, outbox, userId } = this.core;
    // A message that is sent again keeps its deadline.
    const earlier = await this.itemOf(chatId, messageKeyOf(userId, id));
    const expiresAt = earlier ? earlier.expiresAt : this.deadlineFor(chatId, id, content);
    const transmit = (sent: ReceivedContent) => {
      const mediaIds = this.kinds.filesOf(this.kinds.read(sent)).map((file) => file.id);
      return this.transmit(
        { class: 'message', scope: chatId, id, expiresAt, ...(mediaIds.length > 0 && { mediaIds }) },
        sent,
        undefined,
        resend,
      );
    };
    try {
      await transmit(content);
    } catch (error) {
      const known = this.kinds.read(content);
      const payload = isRefusal(error, 'media_missing') && (await this.kinds.of(known).uploadAgain?.(known));
      if (!payload) throw error;
      await store.transact((tx) => outbox.items.patch(tx, id, { payload }));
      await transmit(payload);
    }
  }

  private async sendQueued(chatId: string, id: string, content: ReceivedContent) {
    const { sync, logs } = this.core;
    await this.introduce(this.chatOf(chatId));
    // Just after connecting, the log may still hold a new timer, or this message itself with the deadline that it was given.
    if (sync.phase.getState() !== 'synced') await logs.catchUp([chatId]);
    await this.transmitMessage(chatId, id, content);
  }

  async itemOf(chatId: string, key: string) {
    return (await this.core.store.transact((tx) => this.chats.timelines.find(tx, chatId, key)))?.item;
  }

  private chatOf(chatId: string): Chat {
    const chat = this.chats.table.get(chatId);
    if (!chat) throw new Refusal('not_found');
    return chat;
  }

  /** Nobody is contacted before the first message. Writing to a non-contact is what makes a request. */
  async introduce(chat: Chat) {
    const { api, store, userId } = this.core;
    const peerId = peerIdOf(chat, userId);
    const stance = peerId && this.relations.stanceTo(peerId);
    if (stance === 'blocked') throw new Refusal('forbidden');
    if (peerId && stance !== 'open') await this.relations.setStance(peerId, 'open');
    if (chat.type === 'group') return this.readers.ensureSigned(chat.id);
    if (chat.onServer) return;
    const { id } = chat;
    await api.call(createConversationEndpoint, { id, otherId: peerId ?? userId });
    await store.transact((tx) => this.chats.table.patch(tx, id, { onServer: true }));
  }

  private async seal(sealing: Sealing): Promise<Envelope> {
    const { sealer, deviceLists, identities, userId } = this.core;
    const peerId = sealing.header.class === 'message' && peerIdOf(this.chatOf(sealing.header.scope), userId);
    let sealed = await sealer.seal(sealing);
    if (!peerId || !sealed.unreachedIds.includes(peerId)) return sealed.envelope;
    // A direct message that nobody could read waits, unless what we know of their devices is just out of date.
    await deviceLists.refresh([peerId]);
    sealed = await sealer.seal(sealing);
    if (sealed.unreachedIds.includes(peerId))
      throw new Refusal(identities.hasChanged(peerId) ? 'identity_changed' : 'no_reader');
    return sealed.envelope;
  }

  private async learnRoster(chatId: string, readers: ChatReaders, context: unknown) {
    const { roster } = parseReply(rosterChangedSchema, context);
    await this.core.deviceLists.learn(roster);
    await this.readers.catchUp(chatId, readers, Object.keys(roster));
  }
}
