import { isRefusal, parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { editContentSchema, messageKeyOf, type EditContent } from '@eme/protocol/features/chat/content';
import { canEdit } from '@eme/protocol/features/chat/messages';
import type { Core } from '../../core/core';
import type { OutboxItem } from '../../core/outbox';
import { attempt } from '../../core/result';
import type { Arrivals } from './arrivals';
import type { Chats } from './chats';
import { changeMessage } from './message-changes';
import { resendIdOf, type ChatMessage } from './model';
import type { Outbound } from './outbound';

type OutgoingEdit = EditContent & { chatId: string; target: string };

const queueOf = (key: string) => `edit/${key}`;

/** Changes the text or caption of one's own message. A device keeps only the last version. */
export class Edits {
  private readonly enqueue;

  constructor(
    private readonly core: Pick<Core, 'userId' | 'clock' | 'store' | 'outbox'>,
    private readonly chats: Chats,
    arrivals: Arrivals,
    private readonly outbound: Outbound,
  ) {
    this.enqueue = core.outbox.define<OutgoingEdit>('edit', (item) => this.send(item), { untiring: true });
    // The key holds the sender, so nobody can edit another's message.
    arrivals.on(
      'edit',
      editContentSchema,
      (tx, { chatId, senderId, target = '', seq, firstSeq, at, content, expiresAt }) =>
        changeMessage(
          tx,
          chats,
          chatId,
          messageKeyOf(senderId, target),
          { type: 'edit', seq, firstSeq, at, content },
          expiresAt,
        ),
    );
    chats.timelines.onWrite((tx, _chatId, before, after) => {
      if (before?.type === 'message' && before.senderId === core.userId && after?.type !== 'message')
        core.outbox.clear(tx, queueOf(before.key));
    });
  }

  canEdit({ senderId, at, content }: ChatMessage) {
    return senderId === this.core.userId && canEdit(at, this.core.clock.now()) && this.chats.kinds.isEditable(content);
  }

  /** This user's newest message in the chat that can still be edited. */
  lastEditable(chatId: string) {
    return this.core.store.transact(async (tx) => {
      let found: ChatMessage | undefined;
      await this.chats.timelines.walkBack(tx, chatId, (item) => {
        if (item.type === 'message' && this.canEdit(item)) found = item;
        return !found && canEdit(item.at, this.core.clock.now());
      });
      return found;
    });
  }

  /** Resolves once the edit is safely in the outbox. */
  edit(chatId: string, message: ChatMessage, words: EditContent) {
    return attempt(async () => {
      const { store, outbox, clock } = this.core;
      if (!this.canEdit(message)) throw new Refusal(canEdit(message.at, clock.now()) ? 'forbidden' : 'edit_window');
      const content = parseOrRefuse(editContentSchema, words);
      this.chats.kinds.check({ ...message.content, ...content });
      this.outbound.checkWritable(chatId);
      if (content.text === this.contentOf(message).text) return;
      await store.transact(async (tx) => {
        if ((await this.chats.timelines.find(tx, chatId, message.key))?.item.type !== 'message')
          throw new Refusal('not_found');
        outbox.clear(tx, queueOf(message.key));
        const payload = { ...content, chatId, target: message.id };
        this.enqueue(tx, { id: this.chats.newId(), queue: queueOf(message.key), payload });
      });
    });
  }

  /** What the user sees of a message, and so what they quote and forward. */
  contentOf({ key, senderId, content }: ChatMessage): ChatMessage['content'] {
    const edit = senderId === this.core.userId && this.unsent(key);
    return edit ? { ...content, text: edit.text, mentions: edit.mentions } : content;
  }

  /** The edit of this message that the server does not have yet. */
  unsent(key: string): EditContent | undefined {
    return this.core.outbox.queued<OutgoingEdit>(queueOf(key)).at(-1)?.payload;
  }

  private async send({ id, queuedAt, payload: { chatId, target, ...content } }: OutboxItem<OutgoingEdit>) {
    const { store, outbox, userId } = this.core;
    const key = messageKeyOf(userId, target);
    // It must not overtake its message, since a reader keeps no words of a disappearing one ahead of it.
    const resend = outbox.items.get(resendIdOf(key));
    if (resend) throw new Refusal(resend.reason ?? 'unavailable');
    try {
      await this.outbound.transmitAbout(key, { class: 'edit', scope: chatId, id, target }, content);
    } catch (error) {
      if (!isRefusal(error, 'edit_window')) throw error;
    }
    await store.transact(async (tx) => {
      const item = (await this.chats.timelines.find(tx, chatId, key))?.item;
      const isUnchanged =
        item?.type === 'message' && item.content.text !== content.text && (item.editedAt ?? 0) < queuedAt;
      if (isUnchanged) await this.chats.addNotice(tx, chatId, { notice: 'not-edited' });
    });
  }
}
