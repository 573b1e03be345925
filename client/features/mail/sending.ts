import { parseOrRefuse, type ErrorCode, type Problem } from '@eme/protocol/core/errors';
import { hashedId, randomId } from '@eme/protocol/core/ids';
import { sendMailEndpoint } from '@eme/protocol/features/mail/send';
import { Signal } from '../../core/concurrency';
import type { Core } from '../../core/core';
import { isTemporary, MAX_SEND_ATTEMPTS, type OutboxItem } from '../../core/outbox';
import { attempt, problemFrom } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import type { Bodies } from './bodies';
import { headingOf, type SavedDraft } from './draft';
import { discardUploads, releaseFiles, uploadAttachment } from './draft-files';
import { loadHtmlTools } from './load-html-tools';

const KIND = 'mail';

/** The server gives these before it has taken a mail. */
const NOT_TAKEN_CODES: ErrorCode[] = ['rate_limited', 'server_full'];

interface QueuedDraft extends SavedDraft {
  /** A request to send it has left, and its answer may have been lost. */
  mayHaveArrived?: boolean;
}

export type OutgoingMail = OutboxItem<QueuedDraft>;

/** Mail on its way to the server. It waits in the outbox while there is no connection, and through restarts. */
export class Sending {
  /** This mail was refused or taken back, so it is a draft again. */
  readonly returned = new Signal<[Transaction, id: string, SavedDraft]>();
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

  /** Makes the mail a draft again, under the same id. Gives false if the server may have it already. */
  takeBack(id: string) {
    return attempt(() =>
      this.core.store.transact((tx) => {
        const draft = this.queuedDraft(tx, id);
        if (!draft || draft.mayHaveArrived) return false;
        this.returnToDrafts(tx, id, draft);
        return true;
      }),
    );
  }

  private queuedDraft(tx: Transaction, id: string) {
    return (this.core.outbox.items.get(id, tx) as OutgoingMail | undefined)?.payload;
  }

  /** Gives false if the mail has been taken back. */
  private note(id: string, change: Partial<QueuedDraft>) {
    return this.core.store.transact((tx) => {
      const draft = this.queuedDraft(tx, id);
      if (draft) this.core.outbox.items.patch(tx, id, { payload: { ...draft, ...change } });
      return draft !== undefined;
    });
  }

  private async send({ id, payload: draft }: OutgoingMail) {
    const { api, outbox, store } = this.core;
    const html = await this.htmlOf(draft);
    const attachments = [...draft.attachments];
    for (const [index, attachment] of attachments.entries()) {
      if (attachment.source || !attachment.file) continue;
      const uploaded = { ...attachment, source: await uploadAttachment(this.core, attachment.file, attachment) };
      attachments[index] = uploaded;
      if (!(await this.note(id, { attachments: [...attachments] }))) return discardUploads(this.core, [uploaded]);
    }
    const content = { ...headingOf(draft), html, replyToId: draft.replyToId };
    // The same draft is sent once, however often it is tried and whichever uploads it then has.
    const files = attachments.map(({ file, source }) => file?.hash ?? source);
    const requestId = hashedId('draft', draft.nonce, JSON.stringify([content, files]));
    const sources = attachments.map(({ source }) => source);
    const request = parseOrRefuse(sendMailEndpoint.input, { ...content, requestId, attachments: sources });
    if (!(await this.note(id, { mayHaveArrived: true }))) return;
    await api.call(sendMailEndpoint, request).catch(async (error: unknown) => {
      if (NOT_TAKEN_CODES.includes(problemFrom(error).code))
        await this.note(id, { mayHaveArrived: draft.mayHaveArrived });
      throw error;
    });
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
    const problem = problemFrom(error);
    const isFault = problem.code === 'internal' || problem.code === 'device_failed';
    if (isTemporary(problem.code) || (isFault && attempts + 1 < MAX_SEND_ATTEMPTS)) throw error;
    await this.core.store.transact((tx) => {
      const draft = this.queuedDraft(tx, id);
      if (!draft) return;
      this.returnToDrafts(tx, id, { ...draft, problem });
      tx.afterCommit(() => this.settled.emit(id, problem));
    });
  }

  private returnToDrafts(tx: Transaction, id: string, queued: QueuedDraft) {
    // A draft may outlast its uploads, so what the device holds is uploaded anew next time.
    const attachments = queued.attachments.map((each) => (each.file ? { ...each, source: undefined } : each));
    const held = queued.attachments.filter(({ file }) => file);
    const draft = { ...queued, attachments, mayHaveArrived: undefined };
    this.core.outbox.remove(tx, id);
    this.returned.emit(tx, id, draft);
    tx.afterCommit(() => discardUploads(this.core, held));
  }
}
