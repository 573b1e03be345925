import type { LocalFileReference } from '@eme/protocol/core/encrypted-file';
import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { contentBaseSchema, type ContentBase } from '@eme/protocol/features/chat/content';
import { clearMediaEndpoint, storageUseEndpoint } from '@eme/protocol/features/media/api';
import {
  CAPTIONED_KINDS,
  MAX_ALBUM_FILES,
  MEDIA_CONTENT_KINDS,
  mediaContentSchema,
  type MediaContent,
} from '@eme/protocol/features/media/content';
import type { LocalFile } from '@eme/protocol/features/media/file';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { ChatFeature } from '../chat';
import {
  checkSize,
  factsOf,
  withoutMetadata,
  withPreviewsThatFit,
  type Attachment,
  type MediaAttachment,
} from './attachment';
import { filesOf, isMedia, withFiles, type PendingContent, type PendingMedia } from './content';
import { Gallery } from './gallery';
import { SharedItems } from './shared-items';
import { Uploads } from './uploads';

type Needs = 'api' | 'clock' | 'encryptedFiles' | 'files' | 'lifetime' | 'outbox' | 'platform' | 'store';

/** The kinds of message that carry files, and the ways to send them. */
export class Media {
  readonly files;
  readonly gallery: Gallery;
  readonly shared: SharedItems;
  private readonly uploads: Uploads;

  constructor(
    private readonly core: Pick<Core, Needs>,
    private readonly chat: ChatFeature,
  ) {
    this.files = core.encryptedFiles;
    this.gallery = new Gallery(core);
    this.shared = new SharedItems(core, chat);
    this.uploads = new Uploads(core, chat);

    chat.kinds.register<MediaContent>(MEDIA_CONTENT_KINDS, {
      schema: mediaContentSchema,
      snippet: (content) =>
        withFiles(
          content,
          filesOf(content)
            .slice(0, 1)
            .map((file) => ({ ...file, preview: undefined })),
        ),
      searchText: (content) => (content.kind === 'file' ? `${content.file.name}\n${content.text}` : content.text),
      files: (content) => (content.kind === 'album' ? content.files : [content.file]),
      isEditable: ({ kind }) => CAPTIONED_KINDS.includes(kind),
      uploadAgain: (content) => this.uploadAgain(content),
      sendCopy: (chatId, content) =>
        this.queue(
          chatId,
          filesOf(content),
          (file) => this.files.copy(file),
          (copies) => withFiles(content, copies),
        ),
    });
    core.outbox.discarded.listen(({ kind, payload }) => {
      const content = payload as PendingContent;
      if ((kind === 'upload' || kind === 'message') && isMedia(content)) this.discard(filesOf(content));
    });
  }

  /** Resolves once the file is encrypted and safely in the outbox. */
  send(chatId: string, attachment: Attachment, caption: Partial<ContentBase> = {}) {
    return this.sendFiles(
      chatId,
      [attachment],
      caption,
      (base, [file]) => ({ ...base, kind: attachment.kind, file }) as PendingMedia,
    );
  }

  /** Photos and videos, as one message. */
  sendAlbum(chatId: string, attachments: MediaAttachment[], caption: Partial<ContentBase> = {}) {
    return this.sendFiles(chatId, attachments, caption, (base, files) => ({
      ...base,
      kind: 'album',
      files: withPreviewsThatFit(base, files as LocalFile[]),
    }));
  }

  storageUse() {
    return attempt(() => this.core.api.call(storageUseEndpoint, {}));
  }

  clearFromServer(olderThanDays: number) {
    return attempt(() => this.core.api.call(clearMediaEndpoint, { olderThanDays }));
  }

  private sendFiles(
    chatId: string,
    attachments: Attachment[],
    caption: Partial<ContentBase>,
    contentOf: (base: ContentBase, files: LocalFileReference[]) => PendingMedia,
  ) {
    return attempt(async () => {
      const base = parseOrRefuse(contentBaseSchema, { text: '', ...caption });
      if (attachments.length === 0) throw new Refusal('invalid');
      if (attachments.length > MAX_ALBUM_FILES) throw new Refusal('too_large');
      attachments.forEach(checkSize);
      const encrypt = async (each: Attachment) => ({
        ...factsOf(each),
        ...(await this.files.add(await withoutMetadata(each))),
      });
      await this.queue(chatId, attachments, encrypt, (files) => contentOf(base, files));
    });
  }

  /** Makes a file of each source, and queues their message. If any step fails, nothing is left behind. */
  private async queue<Source>(
    chatId: string,
    sources: Source[],
    fileOf: (source: Source) => Promise<LocalFileReference>,
    contentOf: (files: LocalFileReference[]) => PendingMedia,
  ) {
    this.chat.outbound.checkWritable(chatId);
    const files: LocalFileReference[] = [];
    try {
      for (const source of sources) files.push(await fileOf(source));
      await this.core.store.transact((tx) => this.uploads.queue(tx, chatId, contentOf(files)));
    } catch (error) {
      this.discard(files);
      throw error;
    }
  }

  private async uploadAgain(content: MediaContent) {
    const files = [];
    for (const file of filesOf(content)) files.push({ ...file, id: await this.files.upload(file) });
    return withFiles(content, files);
  }

  private discard(files: LocalFileReference[]) {
    for (const file of files) this.files.discard(file);
  }
}
