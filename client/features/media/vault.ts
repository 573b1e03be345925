import { toBase64 } from '@eme/protocol/core/bytes';
import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import { hashedId } from '@eme/protocol/core/ids';
import { uploadMediaEndpoint } from '@eme/protocol/features/media/api';
import { sealedSizeOf, type FileLook, type LocalFile } from '@eme/protocol/features/media/file';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../../core/core';
import type { Append, ByteSource } from '../../core/files';
import { download } from '../../core/net/download';
import { parseReply, refusalFrom } from '../../core/net/http';
import { openFile, sealFile } from './file-cipher';

const PROGRESS_STEPS = 50;
/** Longer than for a request: the server answers only once the whole file is on its disk. */
const UPLOAD_STALL_MS = 60_000;

/** Known before the server has named the file, and says nothing of its key. */
export const localNameOf = ({ key }: Pick<LocalFile, 'key'>) => hashedId('file', key);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The encrypted files on this device, and their way to and from the server. */
export class Vault {
  /** From 0 to 1 for each transfer that is under way, by local name. */
  readonly progress = createStore<Record<string, number>>(() => ({}));
  private readonly transfers = new Map<string, AbortController>();
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(private readonly core: Core) {
    core.lifetime.onEnd(() => this.transfers.forEach((transfer) => transfer.abort()));
  }

  async add(source: ByteSource, look: FileLook): Promise<LocalFile> {
    const { files, platform } = this.core;
    const file = { ...look, key: toBase64(platform.random(32)), bytes: source.size, hash: '' };
    await files.write(localNameOf(file), async (append) => {
      file.hash = await sealFile(platform.subtle, file.key, source, append);
    });
    return file;
  }

  async has(file: LocalFile) {
    return (await this.core.files.open(localNameOf(file))) !== undefined;
  }

  /** Decrypts a file, fetching it first if it is not here. A damaged copy is dropped, so that the next try fetches it. */
  async reveal(file: LocalFile, append: Append) {
    const { files, platform } = this.core;
    if (!(await this.has(file))) await this.fetch(file);
    const source = await files.open(localNameOf(file));
    if (!source) throw new Refusal('file_gone');
    try {
      await openFile(platform.subtle, file, source, append);
    } catch (error) {
      if (isRefusal(error, 'file_damaged')) await files.remove(localNameOf(file));
      throw error;
    }
  }

  /** Gives the id that the server has for it. */
  async upload(file: LocalFile) {
    const { api, files, lifetime, connection } = this.core;
    if (!(await this.has(file))) throw new Refusal('file_gone');
    return api.authorized((accessToken) =>
      this.transfer(file, async (transfer, onProgress) => {
        let cancelTimer = () => {};
        const watch = (bytesSent: number) => {
          cancelTimer();
          cancelTimer = lifetime.after(UPLOAD_STALL_MS, () => transfer.abort());
          onProgress(bytesSent);
        };
        watch(0);
        const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/octet-stream' };
        const url = api.serverUrl + uploadMediaEndpoint.path;
        const reply = await files
          .upload(localNameOf(file), url, { headers, signal: transfer.signal, onProgress: watch })
          .catch(() => undefined)
          .finally(() => cancelTimer());
        const body = parseJson(reply?.body ?? '');
        if (reply?.status === uploadMediaEndpoint.status) return parseReply(uploadMediaEndpoint.reply, body).id;
        if (!isRefusal(refusalFrom(body), 'unreachable')) throw refusalFrom(body);
        // Time offline uses up no attempts. If the server answers, it is the upload that fails.
        await connection.checkTime();
        throw new Refusal(reply?.status === 413 ? 'too_large' : 'upload_broken');
      }),
    );
  }

  stop(file: LocalFile) {
    this.transfers.get(localNameOf(file))?.abort();
  }

  discard(file: LocalFile) {
    this.stop(file);
    this.core.lifetime.background(this.core.files.remove(localNameOf(file)));
  }

  private fetch(file: LocalFile) {
    const name = localNameOf(file);
    const fetching =
      this.downloads.get(name) ??
      this.transfer(file, ({ signal }, onProgress) =>
        this.core.files.write(name, async (append) => {
          let received = 0;
          const appendCounted: Append = (bytes) => {
            if ((received += bytes.length) > sealedSizeOf(file.bytes)) throw new Refusal('file_damaged');
            onProgress(received);
            return append(bytes);
          };
          await download(this.core, `/media/${file.id}`, appendCounted, signal).catch((error: unknown) => {
            throw isRefusal(error, 'not_found') ? new Refusal('file_gone') : error;
          });
        }),
      ).finally(() => this.downloads.delete(name));
    this.downloads.set(name, fetching);
    return fetching;
  }

  private async transfer<Value>(
    file: LocalFile,
    run: (transfer: AbortController, onProgress: (bytes: number) => void) => Promise<Value>,
  ) {
    const name = localNameOf(file);
    const transfer = new AbortController();
    const onProgress = (bytes: number) => {
      const share = Math.floor((bytes / sealedSizeOf(file.bytes)) * PROGRESS_STEPS) / PROGRESS_STEPS;
      const isNews = this.transfers.get(name) === transfer && this.progress.getState()[name] !== share;
      if (isNews) this.progress.setState({ [name]: share });
    };
    this.transfers.set(name, transfer);
    onProgress(0);
    try {
      return await run(transfer, onProgress);
    } finally {
      this.transfers.delete(name);
      this.progress.setState(({ [name]: _ended, ...others }) => others, true);
    }
  }
}
