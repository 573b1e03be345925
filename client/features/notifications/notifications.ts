import { SECOND } from '@eme/protocol/core/time';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { BlurbsFeature } from '../blurbs';
import type { ChatFeature } from '../chat';
import { Answers, type AnswerNeeds } from './answers';
import { AwayMail, type AwayMailNeeds } from './away-mail';
import { raiseBlurbNotices } from './blurb-notices';
import { ChatNotices, type ChatNoticeNeeds } from './chat-notices';
import { SocketPushChannel } from './push-channel';

/** This is less than the half minute that systems give a background task. */
const BACKGROUND_TIME_MS = 20 * SECOND;

/** Notifications of chats and blurbs, the answers to them, and what a device does while the app is not in front. */
export class Notifications {
  readonly awayMail: AwayMail;
  private readonly answers: Answers;

  constructor(
    private readonly core: Pick<Core, ChatNoticeNeeds | AwayMailNeeds | AnswerNeeds | 'logs' | 'userId' | 'connection'>,
    private readonly chat: Pick<ChatFeature, 'kinds' | 'chats' | 'outbound' | 'receipts' | 'drafts' | 'readers'>,
    blurbs: BlurbsFeature,
  ) {
    this.awayMail = new AwayMail(core);
    this.answers = new Answers(core, chat);
    new ChatNotices(core, chat.chats, chat.kinds, chat.readers, new SocketPushChannel(core));
    raiseBlurbNotices(core, blurbs);
  }

  /** Marks the chat read, and queues the reply if there is one. Systems repeat answers, so each `id` counts once. */
  answer(id: string, chatId: string, reply = '') {
    return attempt(() => this.answers.take(id, chatId, reply));
  }

  /** A resting device sends no pings of its own, and only answers the server's checks, which spares its battery. */
  setResting(isResting: boolean) {
    this.core.connection.isResting = isResting;
  }

  /** For a device that the system has just woken. It waits, within its time, until it has all that came meanwhile. */
  catchUp() {
    const { connection, sync } = this.core;
    connection.tryNow();
    return this.withinTime((done) => {
      // A socket that still lives has brought everything. A dead one is replaced, and the new one syncs.
      connection.checkTime().then(
        () => sync.phase.getState() === 'synced' && done(),
        () => undefined,
      );
      return [sync.finished.listen(done)];
    });
  }

  /** For a task that is about to end: waits, within its time, until the outbox has gone out. What has not stays queued. */
  async finishSending() {
    const { connection, outbox, sync } = this.core;
    connection.tryNow();
    await this.withinTime((done) => {
      const check = () => sync.phase.getState() === 'synced' && !this.hasSomethingToSend && done();
      check();
      return [sync.phase.subscribe(check), outbox.items.rows.subscribe(check)];
    });
    await this.answers.review();
    await attempt(() => this.chat.receipts.report());
  }

  /** A queue whose first item has been refused is not worth waiting for. */
  get hasSomethingToSend() {
    const { outbox } = this.core;
    return outbox.items.all().some(({ queue }) => outbox.queued(queue)[0]?.reason === undefined);
  }

  /** `watch` calls back when the wait is over, and gives the ways to stop watching. */
  private async withinTime(watch: (done: () => void) => (() => void)[]) {
    const { lifetime } = this.core;
    if (lifetime.ended) return;
    const stops: (() => void)[] = [];
    await new Promise<void>((done) => {
      stops.push(...watch(done), lifetime.after(BACKGROUND_TIME_MS, done), lifetime.onEnd(done));
    });
    stops.forEach((stop) => stop());
  }
}
