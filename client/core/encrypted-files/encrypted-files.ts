import { toBase64, type Bytes } from '@eme/protocol/core/bytes';
import { sealedSizeOf, type LocalFileReference, type UploadPurpose } from '@eme/protocol/core/encrypted-file';
import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import { hashedId } from '@eme/protocol/core/ids';
import { createStore } from 'zustand/vanilla';
import type { Append, ByteSource, FileStore } from '../files';
import type { Lifetime } from '../lifetime';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { download } from '../net/download';
import type { Platform } from '../platform';
import type { LocalStore } from '../store/local-store';
import type { Transaction } from '../store/transaction';
import { openFile, resealFile, sealFile } from './cipher';
import { uploadInParts } from './upload';

const PROGRESS_STEPS = 50;

/** Known before the server has named the file, and says nothing of its key. */
export const localNameOf = ({ key }: Pick<LocalFileReference, 'key'>) => hashedId('file', key);

const holdersRecordOf = (file: LocalFileReference) => `file-holders/${localNameOf(file)}`;
const uploadRecordOf = (file: LocalFileReference) => `file-upload/${localNameOf(file)}`;

interface Needs {
  platform: Platform;
  api: Api;
  connection: Connection;
  store: LocalStore;
  files: FileStore;
  lifetime: Lifetime;
}

/** The encrypted files on this device, and their way to and from the server. */
export class EncryptedFiles {
  /** From 0 to 1 for each transfer that is under way, by local name. */
  readonly progress = createStore<Record<string, number>>(() => ({}));
  private readonly transfers = new Map<string, AbortController>();
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(private readonly core: Needs) {
    core.lifetime.onEnd(() => this.transfers.forEach((transfer) => transfer.abort()));
  }

  /** Encrypts under a new key, into this device's storage. */
  async add(source: ByteSource): Promise<LocalFileReference> {
    const { files, platform } = this.core;
    const file = { key: toBase64(platform.random(32)), bytes: source.size, hash: '' };
    await files.write(localNameOf(file), async (append) => {
      file.hash = await sealFile(platform.subtle, file.key, source, append);
    });
    return file;
  }

  async has(file: LocalFileReference) {
    return (await this.core.files.open(localNameOf(file))) !== undefined;
  }

  /** Decrypts a file, fetching it first if it is not here. */
  read(file: LocalFileReference, append: Append) {
    return this.withSealed(file, (sealed) => openFile(this.core.platform.subtle, file, sealed, append));
  }

  /** For a file that is small enough to hold in memory. */
  async readBytes(file: LocalFileReference): Promise<Bytes> {
    const whole = new Uint8Array(file.bytes);
    let at = 0;
    await this.read(file, (bytes) => {
      whole.set(bytes, at);
      at += bytes.length;
      return Promise.resolve();
    });
    return whole;
  }

  /** The same content under a new key and with no id, so that neither file depends on the other. */
  async copy<File extends LocalFileReference>(file: File): Promise<Omit<File, 'id'>> {
    const { files, platform } = this.core;
    const { id: _id, ...rest } = file;
    const copy = { ...rest, key: toBase64(platform.random(32)), hash: '' };
    await this.withSealed(file, (sealed) =>
      files.write(localNameOf(copy), async (append) => {
        copy.hash = await resealFile(platform.subtle, file, sealed, copy.key, append);
      }),
    );
    return copy;
  }

  /** Gives the id that the server has for it. One that broke off goes on from where it was, after a restart too. */
  async upload(file: LocalFileReference, purpose: UploadPurpose = 'files') {
    const sealed = await this.core.files.open(localNameOf(file));
    if (!sealed) throw new Refusal('file_gone');
    return this.transfer(file, ({ signal }, onProgress) =>
      uploadInParts(this.core, sealed, { record: uploadRecordOf(file), purpose, signal, onProgress }),
    );
  }

  /** Notes that `holder`, such as a message, points at a file. The file stays until its last holder lets go. */
  async hold(tx: Transaction, holder: string, file: LocalFileReference) {
    const holders = (await tx.get<string[]>(holdersRecordOf(file))) ?? [];
    if (!holders.includes(holder)) tx.set(holdersRecordOf(file), [...holders, holder]);
  }

  async release(tx: Transaction, holder: string, file: LocalFileReference) {
    const others = ((await tx.get<string[]>(holdersRecordOf(file))) ?? []).filter((each) => each !== holder);
    tx.set(holdersRecordOf(file), others.length > 0 ? others : undefined);
    tx.afterCommit(() => this.discard(file));
  }

  /** Stops a file's transfer and removes it from this device, unless something holds it. */
  discard(file: LocalFileReference) {
    const { store, files, lifetime } = this.core;
    const removing = store.transact(async (tx) => {
      if (await tx.get(holdersRecordOf(file))) return;
      this.transfers.get(localNameOf(file))?.abort();
      if (await tx.get(uploadRecordOf(file))) tx.remove(uploadRecordOf(file));
      await files.remove(localNameOf(file));
    });
    lifetime.background(removing);
  }

  /** A damaged copy is dropped, so that the next try fetches it. */
  private async withSealed(file: LocalFileReference, use: (sealed: ByteSource) => Promise<void>) {
    const { files } = this.core;
    if (file.id && !(await this.has(file))) await this.fetch(file);
    const sealed = await files.open(localNameOf(file));
    if (!sealed) throw new Refusal('file_gone');
    try {
      await use(sealed);
    } catch (error) {
      if (isRefusal(error, 'file_damaged')) await files.remove(localNameOf(file));
      throw error;
    }
  }

  private fetch(file: LocalFileReference) {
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
    file: LocalFileReference,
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
