import { parseOrRefuse, type Problem } from '@eme/protocol/core/errors';
import { hashedId, randomId } from '@eme/protocol/core/ids';
import { sendMailEndpoint } from '@eme/protocol/features/mail/send';
import { Signal } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { isTemporary, MAX_SEND_ATTEMPTS, type OutboxItem } from '../../core/outbox';
import { problemFrom } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { Bodies } from './bodies';
import { headingOf, type SavedDraft } from './draft';
import { discardUploads, releaseFiles, uploadAttachment } from './draft-files';
import { loadHtmlTools } from './load-html-tools';

const KIND = 'mail';

export type OutgoingMail = OutboxItem<SavedDraft>;

/** Mail on its way to the server. It waits in the outbox while there is no connection, and through restarts. */
export class Sending {
  /** The server will not take this mail, so it is a draft again. */
  readonly refused = new Signal<[Transaction, id: string, SavedDraft]>();
  /** A mail has left the outbox: sent, or refused for this problem. */
  readonly settled = new Signal<[id: string, problem?: Problem]>();
  private readonly enqueue;

  constructor(
    private readonly core: Pick<Core, 'api' | 'encryptedFiles' | 'lifetime' | 'outbox' | 'platform' | 'store'>,
    private readonly bodies: Bodies,
  ) {
    const send = (item: OutgoingMail) => this.send(item).catch((error: unknown) => this.giveUp(item, error));
    this.enqueue = core.outbox.define(KIND, send, { untiring: true });
  }

  queue(tx: Transaction, draft: SavedDraft) {
    const id = randomId(this.core.platform.random);
    this.enqueue(tx, { id, queue: KIND, payload: draft });
    return id;
  }

  unsent(): OutgoingMail[] {
    return this.core.outbox.queued(KIND);
  }

  private async send({ id, payload: draft }: OutgoingMail) {
    const { api, outbox, store } = this.core;
    const html = await this.htmlOf(draft);
    const attachments = [...draft.attachments];
    for (const [index, attachment] of attachments.entries()) {
      if (attachment.source || !attachment.file) continue;
      attachments[index] = { ...attachment, source: await uploadAttachment(this.core, attachment.file, attachment) };
      await store.transact((tx) =>
        outbox.items.patch(tx, id, { payload: { ...draft, attachments: [...attachments] } }),
      );
    }
    const content = { ...headingOf(draft), html, replyToId: draft.replyToId };
    // The same draft is sent once, however often it is tried and whichever uploads it then has.
    const files = attachments.map(({ file, source }) => file?.hash ?? source);
    const requestId = hashedId('draft', draft.nonce, JSON.stringify([content, files]));
    const sources = attachments.map(({ source }) => source);
    await api.call(
      sendMailEndpoint,
      parseOrRefuse(sendMailEndpoint.input, { ...content, requestId, attachments: sources }),
    );
    await store.transact(async (tx) => {
      outbox.items.remove(tx, id);
      await releaseFiles(this.core, tx, attachments);
      tx.afterCommit(() => this.settled.emit(id));
    });
  }

  private async htmlOf({ html, quote, replyToId }: SavedDraft) {
    const { writtenHtmlOf, replyHtmlOf, forwardHtmlOf } = await loadHtmlTools();
    const written = writtenHtmlOf(html);
    if (!quote) return written;
    return (replyToId ? replyHtmlOf : forwardHtmlOf)(written, quote.intro, await this.bodies.get(quote.mailId));
  }

  /** Throws what another try may mend, for the outbox to try again. */
  private async giveUp({ id, attempts }: OutgoingMail, error: unknown) {
    const { outbox, store } = this.core;
    const problem = problemFrom(error);
    const isFault = problem.code === 'internal' || problem.code === 'device_failed';
    if (isTemporary(problem.code) || (isFault && attempts + 1 < MAX_SEND_ATTEMPTS)) throw error;
    await store.transact((tx) => {
      const draft = (outbox.items.get(id, tx) as OutgoingMail | undefined)?.payload;
      if (!draft) return;
      // A draft may outlast its uploads, so what the device holds is uploaded anew next time.
      const attachments = draft.attachments.map((each) => (each.file ? { ...each, source: undefined } : each));
      outbox.items.remove(tx, id);
      this.refused.emit(tx, id, { ...draft, attachments, problem });
      tx.afterCommit(() => {
        discardUploads(
          this.core,
          draft.attachments.filter(({ file }) => file),
        );
        this.settled.emit(id, problem);
      });
    });
  }
}
