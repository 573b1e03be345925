import { coalesce, createQueue } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { Notice } from '../../core/notices';
import type { Transaction } from '../../core/store/transaction';
import type { Chats } from '../chat/chats';
import type { MessageKinds } from '../chat';
import { muteKeyOf, type Chat } from '../chat/model';
import type { Verification } from '../trust/verification';
import { previewOf, type Preview } from './preview';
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

export type ChatNoticeNeeds = 'deviceId' | 'notices' | 'lifetime' | 'store' | 'settings' | 'sealer';

type ChatNotice = Notice & { type: 'chat' };

/** Keeps one notification for each conversation that has something unread. */
export class ChatNotices {
  private readonly inTurn = createQueue();

  constructor(
    private readonly core: Pick<Core, ChatNoticeNeeds>,
    private readonly chats: Chats,
    private readonly kinds: MessageKinds,
    private readonly verification: Verification,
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
    chats.timelines.dropped.listen((_message, chatId) => notices.table.get(chatId) && updateSoon(chatId));
    chats.table.rows.subscribe((now, before) => {
      for (const chatId of notices.table.entries().keys()) {
        const [chat, was] = [now.get(chatId), before.get(chatId)];
        if (chat?.state !== was?.state || chat?.mine.read !== was?.mine.read) updateSoon(chatId);
      }
    });
  }

  private async receive(payload: PushPayload) {
    const { core, chats, kinds, verification } = this;
    const { notices, settings, store } = core;
    const thread = payload.conversationId;
    if (notices.isWatched(thread) || settings.get(muteKeyOf(thread))) return;
    const preview = await previewOf({ core, chats, kinds, verification }, payload);
    await store.transact(async (tx) => {
      const chat = chats.table.get(thread, tx);
      const before = notices.table.get(thread, tx);
      if (!chat || preview.type === 'request') {
        // A request alerts only once, however many messages it holds.
        if ((chat?.state ?? 'request') === 'request' && !before)
          notices.show(tx, { thread, kind: 'messages', type: 'request' });
        return;
      }
      const earlier = before?.type === 'chat' ? before.lines : [];
      const seq = preview.type === 'opened' ? await this.seqOf(tx, thread, preview.key) : chat.mine.delivered + 1;
      if (
        seq <= chat.mine.read ||
        (preview.type === 'opened' && earlier.some((line) => line.type === 'opened' && line.key === preview.key))
      )
        return;
      notices.show(tx, this.noticeOf(chat, [...earlier, { ...preview, seq }].slice(-LINES_PER_NOTICE)));
    });
  }

  /** Takes out what has been read, on any device, or deleted. */
  private async update(tx: Transaction, chatId: string) {
    const { notices } = this.core;
    const notice = notices.table.get(chatId, tx);
    const chat = this.chats.table.get(chatId, tx);
    if (notice?.type === 'request' && chat?.state !== 'request') notices.clear(tx, chatId);
    if (notice?.type !== 'chat' || !chat) return;
    const lines = [];
    for (const line of notice.lines) {
      const seq = line.type === 'opened' ? await this.seqOf(tx, chatId, line.key) : line.seq;
      if (seq > chat.mine.read) lines.push(line);
    }
    const revised = this.noticeOf(chat, lines);
    if (revised.count === 0) notices.clear(tx, chatId);
    else if (lines.length < notice.lines.length || revised.count !== notice.count) notices.revise(tx, revised);
  }

  /** Gives 0 for a message that is not in the chat. */
  private async seqOf(tx: Transaction, chatId: string, key: string) {
    const item = (await this.chats.timelines.find(tx, chatId, key))?.item;
    return item?.type === 'message' ? item.seq : 0;
  }

  private noticeOf(chat: Chat, lines: NoticeLine[]): ChatNotice {
    return { thread: chat.id, kind: 'messages', type: 'chat', lines, count: Math.max(chat.unread, lines.length) };
  }
}
