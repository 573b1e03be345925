import {
  deletionContentSchema,
  messageKeyOf,
  reactionContentSchema,
  receivedContentSchema,
  type ReceivedContent,
} from '@eme/protocol/features/chat/content';
import { canDeleteForEveryone, type ChatClass } from '@eme/protocol/features/chat/messages';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from './chats';
import type { Mark, Stamp } from './marks';
import { changeMessage, takeEarlyChanges, withEarlyChanges } from './message-changes';
import type { DeletedMessage, StoredMessage } from './model';
import type { Receipts } from './receipts';
import type { Positioned } from './timelines';
import type { Typing } from './typing';

/** An entry that has been opened and found genuine. */
export interface Arrival<Content = unknown> {
  class: ChatClass;
  chatId: string;
  seq: number;
  firstSeq?: number;
  at: number;
  id: string;
  senderId: string;
  content: Content;
  /** The id of the sender's own message that it acts on. */
  target?: string;
  /** It is a deletion that the server serves where the message stood. */
  inPlace?: boolean;
  expiresAt?: number;
  addressed?: string;
  /** It was sent again after a restore, so a reaction to it can have come first. */
  isResent?: boolean;
  skippedSome?: true;
  fromUnlistedDevice?: true;
  unacceptedIdentity?: string;
}

type Deletion = Pick<Arrival, 'chatId' | 'senderId' | 'at'> & Partial<Arrival>;

type Handler<Content> = (tx: Transaction, arrival: Arrival<Content>) => void | Promise<void>;

/** What each class of entry does to its conversation. */
export class Arrivals {
  private readonly classes = new Map<ChatClass, { schema: z.ZodType; handle: Handler<never> }>();

  constructor(
    private readonly core: Pick<Core, 'userId' | 'outbox'>,
    private readonly chats: Chats,
    private readonly receipts: Receipts,
    private readonly typing: Typing,
  ) {
    this.on('message', receivedContentSchema, (tx, arrival) => this.addMessage(tx, arrival));
    this.on('deletion', deletionContentSchema, (tx, arrival) => this.delete(tx, arrival));
    this.onMark('reaction', reactionContentSchema, ({ emoji }, stamp, userId) => ({
      ...stamp,
      type: 'reaction',
      userId,
      value: emoji,
    }));
  }

  on<Content>(name: ChatClass, schema: z.ZodType<Content>, handle: Handler<Content>) {
    this.classes.set(name, { schema, handle });
  }

  /** For a class whose content names a message, and puts a mark on it. */
  onMark<Content extends { key: string }>(
    name: ChatClass,
    schema: z.ZodType<Content>,
    markOf: (content: Content, stamp: Stamp, senderId: string) => Mark,
  ) {
    this.on(name, schema, (tx, { chatId, senderId, seq, firstSeq, at, addressed, content }) => {
      const stamp = { seq, firstSeq, sent: senderId === this.core.userId ? { at, addressed } : undefined };
      return changeMessage(tx, this.chats, chatId, content.key, markOf(content, stamp, senderId));
    });
  }

  schemaOf(name: ChatClass): z.ZodType {
    return this.classes.get(name)?.schema ?? z.never();
  }

  async apply(tx: Transaction, arrival: Arrival) {
    if (arrival.senderId === this.core.userId) this.core.outbox.items.remove(tx, arrival.id);
    this.receipts.noteOpened(tx, arrival.chatId, arrival.seq);
    await this.classes.get(arrival.class)?.handle(tx, arrival as Arrival<never>);
  }

  /** An entry that is here already has a second place in the log: it was sent again, or it is a deletion. */
  async noteRepeat(tx: Transaction, chatId: string, seq: number, found?: Positioned) {
    this.receipts.noteOpened(tx, chatId, seq);
    if (found?.item.type === 'message' && found.item.senderId === this.core.userId && found.item.seq !== seq)
      await this.chats.replace(tx, chatId, found, { ...found.item, resentSeq: seq });
  }

  private async addMessage(tx: Transaction, arrival: Arrival<ReceivedContent>) {
    const { chats } = this;
    const { chatId, id, senderId, seq, at, content, expiresAt, addressed, skippedSome, fromUnlistedDevice } = arrival;
    const key = messageKeyOf(senderId, id);
    const message: StoredMessage = {
      type: 'message',
      key,
      id,
      senderId,
      seq,
      at,
      content,
      expiresAt,
      addressed,
      skippedSome,
      fromUnlistedDevice,
      unacceptedIdentity: arrival.unacceptedIdentity,
    };
    if (await chats.timelines.hasSeen(tx, chatId, key)) {
      // It could not be shown at first. Its place is still there, unless it was deleted meanwhile.
      const place = await chats.timelines.find(tx, chatId, key);
      if (place?.item.type !== 'set-aside') return;
      await chats.replace(tx, chatId, place, await withEarlyChanges(tx, chats, chatId, message));
    } else await chats.add(tx, chatId, arrival.isResent ? await withEarlyChanges(tx, chats, chatId, message) : message);
    if (senderId === this.core.userId) return;
    this.receipts.noteDelivered(tx, chatId, seq);
    tx.afterCommit(() => this.typing.stop(chatId, senderId));
  }

  /** The key holds the sender, so nobody can delete another's message. */
  async delete(tx: Transaction, { chatId, senderId, target, seq, at, inPlace, expiresAt }: Deletion) {
    const { chats } = this;
    if (!target) return;
    const key = messageKeyOf(senderId, target);
    const found = await chats.timelines.find(tx, chatId, key);
    const place = found?.item ?? { seq, at, expiresAt };
    const deleted: DeletedMessage = {
      type: 'deleted',
      key,
      senderId,
      seq: place.seq,
      at: place.at,
      expiresAt: place.expiresAt,
    };
    if (found) {
      if (!canDeleteForEveryone(found.item.at, at)) return;
      await chats.replace(tx, chatId, found, deleted);
    } else if (inPlace && !(await chats.timelines.hasSeen(tx, chatId, key))) await chats.add(tx, chatId, deleted);
    else await chats.timelines.markSeen(tx, chatId, key);
    await takeEarlyChanges(tx, chatId, key);
    // One's own message that was waiting on a lost acknowledgement must not be sent again.
    if (senderId === this.core.userId) this.core.outbox.items.remove(tx, target);
  }
}
