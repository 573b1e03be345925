import { mentionsUser } from '@eme/protocol/features/chat/mentions';
import { coalesce, createQueue } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { Notice } from '../../core/notices';
import type { Transaction } from '../../core/store/transaction';
import type { Chats, ChatMessage, MessageKinds, Chat, Readers } from '../chat';
import { deliveryIn, openedPreviewOf, previewOf, type Preview } from './preview';
import { LINES_PER_NOTICE, type PushChannel, type PushPayload } from './push-channel';

/** One line of a chat's notification. It is taken away once the chat is read as far as `seq`. */
export type NoticeLine = Exclude<Preview, { type: 'request' }> & { seq: number };

declare module '../../core/notices' {
  interface NoticeSubjects {
    /** The thread of both is the conversation's id. */
    chat: { lines: NoticeLine[]; count: number };
    request: object;
  }
}

export type ChatNoticeNeeds =
  'userId' | 'logs' | 'deviceId' | 'notices' | 'lifetime' | 'store' | 'sealer' | 'identities';

type ChatNotice = Notice & { type: 'chat' };

/** Keeps one notification for each conversation that has something unread. */
export class ChatNotices {
  private readonly inTurn = createQueue();

  constructor(
    private readonly core: Pick<Core, ChatNoticeNeeds>,
    private readonly chats: Chats,
    private readonly kinds: MessageKinds,
    private readonly readers: Readers,
    channel: PushChannel,
  ) {
    const { notices, lifetime } = core;
    channel.register(core.deviceId);
    channel.onMessage((payload) => lifetime.background(this.inTurn(() => this.receive(payload))));

    const stale = new Set<string>();
    const update = coalesce(() =>
      core.store.transact(async (tx) => {
        for (const chatId of stale) {
          stale.delete(chatId);
          await this.update(tx, chatId);
        }
      }),
    );
    const updateSoon = (chatId: string) => stale.add(chatId) && lifetime.background(update());
    chats.timelines.onWrite((tx, chatId, before, after) => {
      if (before?.type === 'message') tx.afterCommit(() => notices.table.get(chatId) && updateSoon(chatId));
      else if (after?.type === 'message' && this.breaksMute(tx, chatId, after))
        tx.beforeCommit(() => this.addLine(tx, chatId, openedPreviewOf(after)));
    });
    chats.table.rows.subscribe((now, before) => {
      for (const chatId of notices.table.entries().keys()) {
        const [chat, was] = [now.get(chatId), before.get(chatId)];
        if (chat?.state !== was?.state || chat?.mine.read !== was?.mine.read) updateSoon(chatId);
      }
    });
  }

  private async receive(payload: PushPayload) {
    const { core, chats, kinds } = this;
    const { notices, store } = core;
    const thread = payload.conversationId;
    if (notices.isWatched(thread) || this.chats.isMuted(thread)) return;
    const preview = await previewOf({ core, chats, kinds }, payload);
    await store.transact(async (tx) => {
      const chat = chats.table.get(thread, tx);
      const before = notices.table.get(thread, tx);
      if (!chat || preview.type === 'request') {
        // A request alerts only once, however many messages it holds.
        if ((chat?.state ?? 'request') === 'request' && !before)
          notices.show(tx, { thread, kind: 'messages', type: 'request' });
        return;
      }
      if (preview.type === 'unopened' && (await this.readers.wasWaitingFor(tx, thread, deliveryIn(payload)))) return;
      await this.addLine(tx, thread, preview);
    });
  }

  /** A mention notifies in a muted group, when it comes from the log and not with older history. */
  private breaksMute(tx: Transaction, chatId: string, { senderId, seq, content }: ChatMessage) {
    const { userId, logs } = this.core;
    if (senderId === userId || !mentionsUser(content, userId) || seq <= logs.cursorOf(chatId)) return false;
    const chat = this.chats.table.get(chatId, tx);
    return chat?.type === 'group' && chat.state === 'active' && this.chats.isMuted(chatId);
  }

  private async addLine(tx: Transaction, chatId: string, preview: Exclude<Preview, { type: 'request' }>) {
    const { notices } = this.core;
    const chat = this.chats.table.get(chatId, tx) as Chat;
    const before = notices.table.get(chatId, tx);
    const earlier = before?.type === 'chat' ? before.lines : [];
    const line = await this.currentLine(tx, chatId, { ...preview, seq: chat.mine.delivered + 1 });
    const isRepeat = line.type === 'opened' && earlier.some((each) => each.type === 'opened' && each.key === line.key);
    if (line.seq > chat.mine.read && !isRepeat)
      notices.show(tx, this.noticeOf(chat, [...earlier, line].slice(-LINES_PER_NOTICE)));
  }

  /** Takes out what has been read, on any device, or deleted, and shows what has been edited. */
  private async update(tx: Transaction, chatId: string) {
    const { notices } = this.core;
    const notice = notices.table.get(chatId, tx);
    const chat = this.chats.table.get(chatId, tx);
    if (notice?.type === 'request' && chat?.state !== 'request') notices.clear(tx, chatId);
    if (notice?.type !== 'chat' || !chat) return;
    const lines = [];
    for (const shown of notice.lines) {
      const line = await this.currentLine(tx, chatId, shown);
      if (line.seq > chat.mine.read) lines.push(line);
    }
    const revised = this.noticeOf(chat, lines);
    if (revised.count === 0) notices.clear(tx, chatId);
    else if (JSON.stringify(revised) !== JSON.stringify(notice)) notices.revise(tx, revised);
  }

  /** The line as its message reads now. `seq` is 0 for a message that is not in the chat. */
  private async currentLine(tx: Transaction, chatId: string, line: NoticeLine): Promise<NoticeLine> {
    if (line.type !== 'opened') return line;
    const item = (await this.chats.timelines.find(tx, chatId, line.key))?.item;
    return item?.type === 'message' ? { ...openedPreviewOf(item), seq: item.seq } : { ...line, seq: 0 };
  }

  private noticeOf(chat: Chat, lines: NoticeLine[]): ChatNotice {
    return { thread: chat.id, kind: 'messages', type: 'chat', lines, count: Math.max(chat.unread, lines.length) };
  }
}
