import { parseOrRefuse } from '@eme/protocol/core/errors';
import { isBlank } from '@eme/protocol/core/text';
import { SECOND } from '@eme/protocol/core/time';
import { textContentSchema } from '@eme/protocol/features/chat/content';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { StoredValue } from '../../core/store/stored-value';
import type { Feed } from '../blurbs/feed';
import type { ChatFeature } from '../chat/chat';
import type { Verification } from '../trust/verification';
import { raiseBlurbNotices } from './blurb-notices';
import { ChatNotices, type ChatNoticeNeeds } from './chat-notices';
import { SocketPushChannel } from './push-channel';

const REMEMBERED_ANSWERS = 50;
/** Less than the half minute that systems give a background task. */
const SENDING_TIME_MS = 20 * SECOND;

/** Notifications of chats and blurbs, and the answers to them that come from a watch or the lock screen. */
export class Notifications {
  private readonly answered: StoredValue<string[]>;

  constructor(
    private readonly core: Pick<Core, ChatNoticeNeeds | 'logs' | 'userId' | 'outbox' | 'sync'>,
    private readonly chat: Pick<ChatFeature, 'kinds' | 'chats' | 'outbound' | 'receipts'>,
    verification: Verification,
    feed: Feed,
  ) {
    this.answered = core.store.value<string[]>('answered-notices', []);
    new ChatNotices(core, chat.chats, chat.kinds, verification, new SocketPushChannel(core));
    raiseBlurbNotices(core, feed);
  }

  /** Marks the chat read, and queues the reply if there is one. Systems repeat answers, so each `id` counts once. */
  answer(id: string, chatId: string, reply = '') {
    return attempt(async () => {
      const { store, notices } = this.core;
      const { outbound, receipts, chats } = this.chat;
      if (chats.table.get(chatId)?.state !== 'active') return;
      const content = isBlank(reply) ? undefined : parseOrRefuse(textContentSchema, { kind: 'text', text: reply });
      const isNew = await store.transact((tx) => {
        if (this.answered.get(tx).includes(id)) return false;
        this.answered.set(tx, [...this.answered.get(tx), id].slice(-REMEMBERED_ANSWERS));
        if (content) outbound.queue(tx, chatId, content);
        notices.clear(tx, chatId);
        return true;
      });
      if (isNew) await receipts.markRead(chatId);
    });
  }

  /** For a task that is about to end: waits, within its time, until the answer has gone out. What has not stays queued. */
  async finishSending(chatId: string) {
    const { lifetime, outbox, sync } = this.core;
    const stops: (() => void)[] = [];
    await new Promise<void>((resolve) => {
      const check = () => sync.phase.getState() === 'synced' && outbox.queued(chatId).length === 0 && resolve();
      stops.push(sync.phase.subscribe(check), outbox.items.rows.subscribe(check));
      stops.push(lifetime.after(SENDING_TIME_MS, resolve), lifetime.onEnd(resolve));
      check();
    });
    stops.forEach((stop) => stop());
    await attempt(() => this.chat.receipts.report());
  }
}
