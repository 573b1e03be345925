import { rosterChangedSchema } from '@eme/protocol/core/devices';
import type { Envelope } from '@eme/protocol/core/envelope/format';
import { isRefusal, parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { messageContentSchema, type MessageContent } from '@eme/protocol/features/chat/content';
import { createConversationEndpoint } from '@eme/protocol/features/chat/conversations';
import { CHAT_EVENTS, sendCommand, type ChatClass } from '@eme/protocol/features/chat/messages';
import type { Core } from '../../core/core';
import type { Sealing } from '../../core/keys/sealer';
import { parseReply } from '../../core/net/http';
import type { OutboxItem } from '../../core/outbox';
import { attempt } from '../../core/result';
import type { People } from '../people/people';
import type { Relations } from '../people/relations';
import type { Chats } from './chats';
import type { Inbound } from './inbound';
import { otherMemberIds, peerIdOf, type Chat } from './model';

/** Members and devices change now and then. Only this many refusals in a row count as a failed attempt. */
const MAX_ROSTER_REFUSALS = 3;

export type OutgoingMessage = OutboxItem<MessageContent>;
type ChatHeader = Sealing['header'] & { class: ChatClass };

/** Takes messages from the composer to the conversation's log. */
export class Outbound {
  private readonly enqueue;

  constructor(
    private readonly core: Core,
    private readonly people: People,
    private readonly relations: Relations,
    private readonly chats: Chats,
    private readonly inbound: Inbound,
  ) {
    this.enqueue = core.outbox.define<MessageContent>('message', async ({ id, queue: chatId, payload }) => {
      await this.introduce(this.chatOf(chatId));
      await this.transmit({ class: 'message', scope: chatId, id }, payload);
    });
  }

  /** Resolves, with the message's id, once it is safely in the outbox. */
  send(chatId: string, draft: MessageContent) {
    return attempt(async () => {
      const payload = parseOrRefuse(messageContentSchema, draft);
      const id = this.chats.newId();
      const peerId = peerIdOf(this.chatOf(chatId), this.core.userId);
      if (peerId && this.relations.stanceTo(peerId) === 'blocked') throw new Refusal('forbidden');
      await this.core.store.transact((tx) => {
        this.enqueue(tx, { id, queue: chatId, payload });
        this.chats.table.patch(tx, chatId, { lastActivityAt: this.core.clock.now() });
      });
      return id;
    });
  }

  retry(messageId: string) {
    return attempt(() => this.core.store.transact((tx) => this.core.outbox.retry(tx, messageId)));
  }

  remove(messageId: string) {
    return attempt(() => this.core.store.transact((tx) => this.core.outbox.remove(tx, messageId)));
  }

  /** Seals for the members' current devices, sends, and applies the entry that the server made of it. */
  async transmit(header: ChatHeader, content: unknown) {
    const { connection, logs, deviceId } = this.core;
    for (let refusals = 1; ; refusals++) {
      const envelope = await this.seal(header, content);
      try {
        const { seq, at } = await connection.request(sendCommand, envelope);
        const { wraps, skips, ...body } = envelope;
        const data = { ...body, wrap: wraps.find((wrap) => wrap.deviceId === deviceId) };
        if (skips.length > 0) this.inbound.partlySkipped.add(header.id);
        await logs.take([{ type: CHAT_EVENTS[header.class].type, logId: header.scope, seq, at, data }]);
        return void this.inbound.partlySkipped.delete(header.id);
      } catch (error) {
        if (!isRefusal(error, 'roster_changed')) throw error;
        await this.learnRoster(header.scope, error.problem.context);
        if (refusals === MAX_ROSTER_REFUSALS) throw error;
      }
    }
  }

  private chatOf(chatId: string): Chat {
    const chat = this.chats.table.get(chatId);
    if (!chat) throw new Refusal('not_found');
    return chat;
  }

  /** Nobody is contacted before the first message. Writing to a non-contact is what makes a request. */
  private async introduce(chat: Chat) {
    const { api, store, userId } = this.core;
    const peerId = peerIdOf(chat, userId);
    const stance = peerId && this.relations.stanceTo(peerId);
    if (stance === 'blocked') throw new Refusal('forbidden');
    if (peerId && stance !== 'open') await this.relations.setStance(peerId, 'open');
    if (chat.onServer) return;
    const { id, type, title, seed } = chat;
    await api.call(createConversationEndpoint, { id, type, title, seed, otherIds: otherMemberIds(chat, userId) });
    await store.transact((tx) => this.chats.table.patch(tx, id, { onServer: true }));
  }

  private async seal(header: ChatHeader, content: unknown): Promise<Envelope> {
    const { sealer, pins, userId } = this.core;
    const chat = this.chatOf(header.scope);
    const sealing = { header, content, userIds: chat.memberIds };
    const peerId = peerIdOf(chat, userId);
    let sealed = await sealer.seal(sealing);
    if (!peerId || !sealed.unreachedIds.includes(peerId)) return sealed.envelope;
    // A direct message that nobody could read waits, unless what we know of their devices is just out of date.
    await pins.refresh([peerId]);
    sealed = await sealer.seal(sealing);
    if (sealed.unreachedIds.includes(peerId)) throw new Refusal('no_reader');
    return sealed.envelope;
  }

  private async learnRoster(chatId: string, context: unknown) {
    const { roster } = parseReply(rosterChangedSchema, context);
    const memberIds = Object.keys(roster);
    await this.people.ensure(memberIds);
    await this.core.pins.learn(roster);
    await this.core.store.transact((tx) => this.chats.noteMembers(tx, chatId, memberIds));
  }
}
