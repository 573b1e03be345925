import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { hashedId, randomId } from '@eme/protocol/core/ids';
import { splitAddresses } from '@eme/protocol/features/mail/address';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS } from '@eme/protocol/features/mail/model';
import { discardUploadEndpoint, sendMailEndpoint, uploadAttachmentEndpoint } from '@eme/protocol/features/mail/send';
import { createStore } from 'zustand/vanilla';
import { coalesce } from '../../core/concurrency';
import type { Core } from '../../core/core';
import type { ByteSource } from '../../core/files';
import { postBytes } from '../../core/net/http';
import { attempt } from '../../core/result';
import type { Table } from '../../core/store/table';
import type { Bodies } from './bodies';
import type { DraftAttachment, MailDraft } from './draft';
import { loadHtmlTools } from './load-html-tools';

export type SavedDraft = MailDraft & { nonce: string };

export interface ChosenFile {
  filename: string;
  mime: string;
  content: ByteSource;
}

/** Mail that is being written. A draft is stored from its first change until it is sent or discarded. */
export class MailDrafts {
  readonly table: Table<SavedDraft>;
  /** What has been typed this run, which may be ahead of the table. Null once it is sent or discarded. */
  readonly edited = createStore<ReadonlyMap<string, SavedDraft | null>>(() => new Map());

  constructor(
    private readonly core: Pick<Core, 'api' | 'lifetime' | 'platform' | 'store'>,
    private readonly bodies: Bodies,
  ) {
    this.table = core.store.table('mail-drafts', 8);
  }

  get(key: string): SavedDraft | undefined {
    const edited = this.edited.getState();
    return edited.has(key) ? (edited.get(key) ?? undefined) : this.table.get(key);
  }

  /** `start` is what the draft held before its first change. Resolves once the change is stored. */
  edit(key: string, start: MailDraft, change: Partial<MailDraft>) {
    const draft = { ...(this.get(key) ?? { ...start, nonce: randomId(this.core.platform.random) }), ...change };
    const { to, cc, subject, body, attachments, quote } = draft;
    return attempt(() => this.set(key, to || cc || subject || body || attachments.length > 0 || quote ? draft : null));
  }

  /** Files go to the server at once, so that the draft keeps them through a restart. */
  attach(key: string, start: MailDraft, files: ChosenFile[]) {
    const attached = () => (this.get(key) ?? start).attachments;
    return attempt(async () => {
      const sizes = [...attached().map(({ bytes }) => bytes), ...files.map(({ content }) => content.size)];
      if (sizes.length > MAX_ATTACHMENTS) throw new Refusal('too_large');
      if (sizes.reduce((sum, size) => sum + size, 0) > MAX_ATTACHMENT_BYTES) throw new Refusal('attachments_too_large');
      for (const { filename, mime, content } of files) {
        const { api, platform } = this.core;
        const bytes = await content.read(0, content.size);
        const { id } = await api.authorized((accessToken) =>
          postBytes(
            { platform, serverUrl: api.serverUrl, accessToken },
            uploadAttachmentEndpoint,
            { filename, mime },
            bytes,
          ),
        );
        const attachment = { source: { uploadId: id }, filename, bytes: content.size };
        await this.edit(key, start, { attachments: [...attached(), attachment] });
      }
    });
  }

  detach(key: string, start: MailDraft, attachment: DraftAttachment) {
    this.discardUploads([attachment]);
    return this.edit(key, start, {
      attachments: (this.get(key) ?? start).attachments.filter((each) => each !== attachment),
    });
  }

  discard(key: string) {
    this.discardUploads(this.get(key)?.attachments ?? []);
    return attempt(() => this.set(key, null));
  }

  /** The draft goes only when the server has the mail. Sending the same draft again sends it once. */
  send(key: string, start: MailDraft) {
    return attempt(async () => {
      const stored = this.edit(key, start, {});
      const draft = this.get(key) ?? start;
      const input = parseOrRefuse(sendMailEndpoint.input, {
        requestId: hashedId('draft', JSON.stringify(draft)),
        to: splitAddresses(draft.to),
        cc: splitAddresses(draft.cc),
        subject: draft.subject,
        html: await this.htmlOf(draft),
        replyToId: draft.replyToId,
        attachments: draft.attachments.map(({ source }) => source),
      });
      await stored;
      await this.core.api.call(sendMailEndpoint, input);
      await this.set(key, null);
    });
  }

  private async htmlOf({ body, quote, replyToId }: MailDraft) {
    const { htmlOfFormatted, quotedHtmlOf } = await loadHtmlTools();
    if (!quote) return htmlOfFormatted(body);
    const { html } = await this.bodies.get(quote.mailId);
    return htmlOfFormatted(body) + quotedHtmlOf(html, quote.intro, { keepAttachedPictures: !replyToId });
  }

  private set(key: string, draft: SavedDraft | null) {
    this.edited.setState(new Map(this.edited.getState()).set(key, draft), true);
    return this.save();
  }

  private readonly save = coalesce(() =>
    this.core.store.transact((tx) => {
      for (const [key, draft] of this.edited.getState()) {
        if (!draft) this.table.remove(tx, key);
        else if (draft !== this.table.get(key)) this.table.put(tx, key, draft);
      }
    }),
  );

  /** If this fails, the server removes them in time. */
  private discardUploads(attachments: DraftAttachment[]) {
    const { api, lifetime } = this.core;
    for (const { source } of attachments)
      if ('uploadId' in source) lifetime.background(api.call(discardUploadEndpoint, { id: source.uploadId }));
  }
}
