import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import type { MessageContent } from '@eme/protocol/features/chat/content';
import { clearMediaEndpoint, storageUseEndpoint } from '@eme/protocol/features/media/api';
import { captionedSchema, type MediaContent } from '@eme/protocol/features/media/content';
import { fileLookSchema, maxBytesOf, type FileLook, type LocalFile } from '@eme/protocol/features/media/file';
import type { Core } from '../../core/core';
import type { ByteSource } from '../../core/files';
import type { OutboxItem } from '../../core/outbox';
import { attempt } from '../../core/result';
import type { ChatFeature } from '../chat/chat';
import { uploadQueueOf } from '../chat/model';
import { Gallery } from './gallery';
import { registerMediaKinds } from './message-kind';
import { gifWithoutMetadata, webpWithoutMetadata } from './picture-without-metadata';
import { videoWithoutMetadata } from './video-without-metadata';

/** A message's content, before or after its file is uploaded. */
export type PendingContent = MessageContent | PendingMedia;
export type PendingMedia = Omit<MediaContent, 'file'> & { file: LocalFile };
export type OutgoingMessage = OutboxItem<PendingContent>;
type Upload = PendingMedia & { chatId: string };

/** A photo must have been drawn anew, which leaves its metadata behind. */
export interface Attachment extends FileLook {
  kind: MediaContent['kind'];
  source: ByteSource;
}

export function checkSize({ mime }: Pick<FileLook, 'mime'>, bytes: number) {
  if (bytes === 0) throw new Refusal('file_unreadable');
  if (bytes > maxBytesOf(mime)) throw new Refusal(mime.startsWith('video/') ? 'video_too_large' : 'file_too_large');
}

function withoutMetadata({ mime, source }: Attachment) {
  if (mime.startsWith('video/')) return videoWithoutMetadata(source);
  if (mime === 'image/webp') return webpWithoutMetadata(source);
  return mime === 'image/gif' ? gifWithoutMetadata(source) : source;
}

/** Sends files. Each waits in a queue beside its chat's, so that text goes on flowing while it is uploaded. */
export class Media {
  readonly files;
  readonly gallery: Gallery;
  private readonly enqueue;

  constructor(
    private readonly core: Pick<Core, 'api' | 'clock' | 'encryptedFiles' | 'files' | 'outbox' | 'platform' | 'store'>,
    private readonly chat: ChatFeature,
  ) {
    this.files = core.encryptedFiles;
    this.gallery = new Gallery(core);
    this.enqueue = core.outbox.define<Upload>('upload', (item) => this.upload(item));
    registerMediaKinds(chat.kinds, this.files);

    const discardFileOf = (content: PendingContent) => 'file' in content && this.files.discard(content.file);
    chat.chats.timelines.dropped.listen(({ content }) => discardFileOf(content));
    core.outbox.discarded.listen(({ kind, payload }) => {
      if (kind === 'upload' || kind === 'message') discardFileOf(payload as PendingContent);
    });
  }

  /** Resolves once the file is encrypted and safely in the outbox. */
  send(chatId: string, attachment: Attachment, caption: Partial<Pick<MediaContent, 'text' | 'replyTo'>> = {}) {
    return attempt(async () => {
      const { store, clock } = this.core;
      const { chats, outbound } = this.chat;
      const { kind, source } = attachment;
      const words = parseOrRefuse(captionedSchema, { text: '', ...caption, kind });
      outbound.checkWritable(chatId);
      checkSize(attachment, source.size);
      const look = parseOrRefuse(fileLookSchema, attachment);
      const file = { ...look, ...(await this.files.add(await withoutMetadata(attachment))) };
      await store.transact((tx) => {
        this.enqueue(tx, { id: chats.newId(), queue: uploadQueueOf(chatId), payload: { ...words, file, chatId } });
        chats.table.patch(tx, chatId, { lastActivityAt: clock.now() });
      });
    });
  }

  storageUse() {
    return attempt(() => this.core.api.call(storageUseEndpoint, {}));
  }

  clearFromServer(olderThanDays: number) {
    return attempt(() => this.core.api.call(clearMediaEndpoint, { olderThanDays }));
  }

  /** A chat's unsent messages, then its files that are still to be uploaded. */
  unsentIn(chatId: string) {
    return [chatId, uploadQueueOf(chatId)].flatMap((queue) => this.core.outbox.queued<PendingContent>(queue));
  }

  private async upload({ id, payload: { chatId, ...content } }: OutboxItem<Upload>) {
    const { store, outbox } = this.core;
    const file = { ...content.file, id: await this.files.upload(content.file) };
    await store.transact((tx) => {
      // It was cancelled as the upload ended.
      if (!outbox.items.get(id, tx)) return;
      outbox.items.remove(tx, id);
      this.chat.outbound.queue(tx, chatId, { ...content, file });
    });
  }
}
