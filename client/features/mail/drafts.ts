import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS } from '@eme/protocol/features/mail/model';
import { sendMailEndpoint } from '@eme/protocol/features/mail/send';
import { createStore } from 'zustand/vanilla';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { ByteSource } from '../../core/files';
import { attempt, type Result } from '../../core/result';
import type { Table } from '../../core/store/table';
import { headingOf, isEmpty, type DraftAttachment, type MailDraft, type SavedDraft } from './draft';
import { holdAttachment, releaseAttachments } from './draft-files';
import type { Sending } from './sending';

export interface ChosenFile {
  filename: string;
  mime: string;
  content: ByteSource;
}

/** Mail that is being written. A draft is stored from its first change until it goes to the outbox or is discarded. */
export class MailDrafts {
  readonly table: Table<SavedDraft>;
  /** What has been typed this run, which may be ahead of the table. Null once it is sent or discarded. */
  readonly edited = createStore<ReadonlyMap<string, SavedDraft | null>>(() => new Map());
  /** The drafts that are taking in files, which goes on when their screen has closed. */
  readonly attaching = createStore<Record<string, Promise<Result>>>(() => ({}));

  constructor(
    private readonly core: Pick<Core, 'api' | 'encryptedFiles' | 'lifetime' | 'platform' | 'store'>,
    private readonly sending: Sending,
  ) {
    this.table = core.store.table('mail-drafts', 8);
    // It gets a key of its own, since another reply to the same mail may have been begun.
    sending.returned.listen((tx, id, draft) => this.table.put(tx, id, draft));
  }

  get(key: string): SavedDraft | undefined {
    const edited = this.edited.getState();
    return edited.has(key) ? (edited.get(key) ?? undefined) : this.table.get(key);
  }

  /** `start` is what the draft held before its first change. Resolves once the change is stored. */
  edit(key: string, start: MailDraft, change: Partial<MailDraft>) {
    const draft = { ...this.getOrStart(key, start), ...change, problem: undefined };
    return attempt(() => this.set(key, isEmpty(draft) ? null : draft));
  }

  /** Files are kept on the device, and uploaded when the mail is sent. */
  attach(key: string, start: MailDraft, choose: () => Promise<ChosenFile[]>) {
    const attached = () => (this.get(key) ?? start).attachments;
    const earlier = this.attaching.getState()[key];
    const attaching = attempt(async () => {
      await earlier;
      const files = await choose();
      const sizes = [...attached().map(({ bytes }) => bytes), ...files.map(({ content }) => content.size)];
      if (sizes.length > MAX_ATTACHMENTS) throw new Refusal('too_large');
      if (sizes.reduce((sum, size) => sum + size, 0) > MAX_ATTACHMENT_BYTES) throw new Refusal('attachments_too_large');
      for (const { filename, mime, content } of files) {
        const attachment = { file: await holdAttachment(this.core, content), filename, mime, bytes: content.size };
        await this.set(key, { ...this.getOrStart(key, start), attachments: [...attached(), attachment] });
      }
    }).finally(() =>
      this.attaching.setState(
        ({ [key]: last, ...rest }) => (last && last !== attaching ? { ...rest, [key]: last } : rest),
        true,
      ),
    );
    this.attaching.setState({ [key]: attaching });
    return attaching;
  }

  async detach(key: string, start: MailDraft, attachment: DraftAttachment) {
    const attachments = (this.get(key) ?? start).attachments.filter((each) => each !== attachment);
    const result = await this.edit(key, start, { attachments });
    return result.ok ? attempt(() => this.release([attachment])) : result;
  }

  discard(key: string) {
    return attempt(async () => {
      await this.attaching.getState()[key];
      const attachments = this.get(key)?.attachments ?? [];
      await this.set(key, null);
      await this.release(attachments);
    });
  }

  /** Moves the draft to the outbox, with the files that it is still taking in. Gives its id there. */
  send(key: string, start: MailDraft) {
    return attempt(async () => {
      const attached = await this.attaching.getState()[key];
      if (attached && !attached.ok) throw new Refusal(attached.problem.code);
      const draft = { ...this.getOrStart(key, start), problem: undefined };
      parseOrRefuse(sendMailEndpoint.input, { ...headingOf(draft), html: draft.html });
      return this.core.store.transact((tx) => {
        this.table.remove(tx, key);
        tx.afterCommit(() => this.remember(key, null));
        return this.sending.queue(tx, draft);
      });
    });
  }

  private getOrStart(key: string, start: MailDraft): SavedDraft {
    return this.get(key) ?? { ...start, nonce: randomId(this.core.platform.random) };
  }

  private release(attachments: DraftAttachment[]) {
    return this.core.store.transact((tx) => releaseAttachments(this.core, tx, attachments));
  }

  private remember(key: string, draft: SavedDraft | null) {
    this.edited.setState(new Map(this.edited.getState()).set(key, draft), true);
  }

  private set(key: string, draft: SavedDraft | null) {
    this.remember(key, draft);
    return this.save();
  }

  /** Resolves once all that has been typed is stored. */
  readonly save = coalesce(() =>
    this.core.store.transact((tx) => {
      for (const [key, draft] of this.edited.getState()) {
        if (!draft) this.table.remove(tx, key);
        else if (draft !== this.table.get(key)) this.table.put(tx, key, draft);
      }
    }),
  );
}
