import { unique } from '@eme/protocol/core/collections';
import { Refusal } from '@eme/protocol/core/errors';
import { MAX_FORWARD_CHATS, MAX_SELECTED_MESSAGES } from '@eme/protocol/features/chat/messages';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Edits } from './edits';
import type { MessageKinds } from './kinds';
import type { ChatMessage } from './model';
import type { Outbound } from './outbound';

/** Sends copies of messages to other chats. A copy names neither its first author nor what it answered. */
export class Forwarding {
  constructor(
    private readonly core: Pick<Core, 'store'>,
    private readonly kinds: MessageKinds,
    private readonly outbound: Outbound,
    private readonly edits: Edits,
  ) {}

  canForward({ content }: ChatMessage) {
    const { schema, isLine, files, sendCopy } = this.kinds.of(content);
    return schema !== undefined && !isLine && (files === undefined || sendCopy !== undefined);
  }

  /** Resolves once every copy is in the outbox. They go in the order in which the messages were written. */
  forward(messages: ChatMessage[], chatIds: string[]) {
    return attempt(async () => {
      if (chatIds.length > MAX_FORWARD_CHATS || messages.length > MAX_SELECTED_MESSAGES) throw new Refusal('too_large');
      if (!messages.every((message) => this.canForward(message))) throw new Refusal('invalid');
      for (const chatId of chatIds) this.outbound.checkWritable(chatId);
      const contents = [...messages].sort((a, b) => a.seq - b.seq).map((message) => this.edits.contentOf(message));
      for (const content of contents) {
        const copy = { ...content, replyTo: undefined, mentions: undefined, forwarded: true as const };
        const kind = this.kinds.of(content);
        for (const chatId of unique(chatIds)) {
          if (kind.sendCopy) await kind.sendCopy(chatId, copy);
          else await this.core.store.transact((tx) => this.outbound.queue(tx, chatId, copy));
        }
      }
    });
  }
}
