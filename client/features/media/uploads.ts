import { isRefusal } from '@eme/protocol/core/errors';
import { SECOND } from '@eme/protocol/core/time';
import type { MediaContent } from '@eme/protocol/features/media/content';
import type { Core } from '../../core/core';
import type { OutboxItem } from '../../core/outbox';
import type { Transaction } from '../../core/store/transaction';
import { uploadQueueOf, type ChatFeature } from '../chat';
import { filesOf, withFiles, type PendingMedia } from './content';

/** Later messages wait this long for an upload, and not at all for one that is larger than this. */
export const LONG_UPLOAD_MS = 8 * SECOND;
export const LONG_UPLOAD_BYTES = 20 * 1024 * 1024;
/** Nor do they wait for one that keeps breaking. */
const BREAKS_TO_WAIT_FOR = 2;

type Upload = PendingMedia & { chatId: string };

/**
 * An upload waits in its chat's queue and becomes its message in place, so the chat keeps its order.
 * One that is long or that fails steps aside into a queue of its own, where it holds up nothing.
 */
export class Uploads {
  private readonly enqueue;
  private readonly running = new Map<string, Promise<void>>();

  constructor(
    private readonly core: Pick<Core, 'clock' | 'encryptedFiles' | 'lifetime' | 'outbox' | 'store'>,
    private readonly chat: ChatFeature,
  ) {
    this.enqueue = core.outbox.define<Upload>('upload', (item) =>
      item.queue === item.payload.chatId ? this.uploadInTurn(item) : this.upload(item.id),
    );
  }

  queue(tx: Transaction, chatId: string, content: PendingMedia) {
    const { chats } = this.chat;
    const id = chats.newId();
    const isLong = filesOf(content).reduce((sum, { bytes }) => sum + bytes, 0) > LONG_UPLOAD_BYTES;
    this.enqueue(tx, { id, queue: isLong ? uploadQueueOf(chatId, id) : chatId, payload: { ...content, chatId } });
    chats.table.patch(tx, chatId, { lastActivityAt: this.core.clock.now() });
  }

  private async uploadInTurn({ id, attempts, payload: { chatId } }: OutboxItem<Upload>) {
    const { lifetime, outbox, store } = this.core;
    let cancelTimer = () => {};
    const isLong = new Promise<void>((resolve) => (cancelTimer = lifetime.after(LONG_UPLOAD_MS, resolve)));
    try {
      await Promise.race([this.upload(id), isLong]);
    } catch (error) {
      const mayPass = isRefusal(error, 'upload_broken') && attempts < BREAKS_TO_WAIT_FOR;
      if (mayPass || isRefusal(error, 'unreachable', 'timeout')) throw error;
      attempts += 1;
    } finally {
      cancelTimer();
    }
    if (!this.waiting(id)) return;
    await store.transact((tx) => {
      if (this.waiting(id, tx)) outbox.items.patch(tx, id, { queue: uploadQueueOf(chatId, id), attempts });
    });
  }

  /** An upload that steps aside goes on, so its new queue joins the try that is under way. */
  private upload(id: string) {
    const running = this.running.get(id) ?? this.uploadFiles(id).finally(() => this.running.delete(id));
    this.running.set(id, running);
    return running;
  }

  private async uploadFiles(id: string) {
    const { encryptedFiles, store } = this.core;
    for (let item = this.waiting(id); item; item = this.waiting(id)) {
      const { payload } = item;
      const next = filesOf(payload).find((file) => !file.id);
      const fileId = next && (await encryptedFiles.upload(next));
      const files = filesOf(payload).map((file) => (file === next ? { ...file, id: fileId } : file));
      await store.transact((tx) => this.noteUploaded(tx, id, withFiles(payload, files)));
    }
  }

  private noteUploaded(tx: Transaction, id: string, payload: Upload) {
    const { items } = this.core.outbox;
    const item = this.waiting(id, tx);
    // It was cancelled as the upload ended.
    if (!item) return;
    if (filesOf(payload).some((file) => !file.id)) return items.patch(tx, id, { payload });
    const { chatId, ...content } = payload;
    this.chat.outbound.queue(tx, chatId, content as MediaContent, id);
    items.patch(tx, id, { order: item.order, queuedAt: item.queuedAt });
  }

  private waiting(id: string, tx?: Transaction) {
    const item = this.core.outbox.items.get(id, tx);
    return item?.kind === 'upload' ? (item as OutboxItem<Upload>) : undefined;
  }
}
