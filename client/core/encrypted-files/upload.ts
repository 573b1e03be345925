import type { Bytes } from '@eme/protocol/core/bytes';
import {
  continueUploadEndpoint,
  UPLOAD_PART_BYTES,
  uploadMediaEndpoint,
  type UploadPurpose,
  type UploadState,
} from '@eme/protocol/core/encrypted-file';
import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import type { ByteSource } from '../files';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { postBytes } from '../net/http';
import type { Platform } from '../platform';
import type { LocalStore } from '../store/local-store';

interface Uploading {
  /** The name under which the store keeps how far it has come. */
  record: string;
  purpose: UploadPurpose;
  signal: AbortSignal;
  onProgress: (bytesSent: number) => void;
}

/** Reads the next part while one is being sent. A part's bytes are good until another is asked for. */
function partsOf(sealed: ByteSource) {
  // A buffer that lives as long as a request is slow to be collected, so all the parts share two.
  const buffers: Bytes[] = [];
  let turn = 0;
  let ahead: Promise<{ offset: number; part: Bytes }> | undefined;

  async function read(offset: number) {
    const buffer = (buffers[turn] ??= new Uint8Array(Math.min(sealed.size, UPLOAD_PART_BYTES)));
    const part = buffer.subarray(0, sealed.size - offset);
    part.set(await sealed.read(offset, offset + part.length, part));
    return { offset, part };
  }

  return async (offset: number) => {
    const ready = await ahead;
    const { part } = ready?.offset === offset ? ready : await read(offset);
    turn = 1 - turn;
    ahead = offset + part.length < sealed.size ? read(offset + part.length) : undefined;
    // Its failure is reported when its turn comes.
    ahead?.catch(() => undefined);
    return part;
  };
}

/** Gives the upload's id. */
export async function uploadInParts(
  { api, connection, platform, store }: { api: Api; connection: Connection; platform: Platform; store: LocalStore },
  sealed: ByteSource,
  { record, purpose, signal, onProgress }: Uploading,
) {
  const partAt = partsOf(sealed);

  async function sendPartAfter(state?: UploadState) {
    const offset = state?.receivedBytes ?? 0;
    const part = await partAt(offset);
    return api.authorized((accessToken) => {
      const access = { platform, serverUrl: api.serverUrl, accessToken };
      if (!state) return postBytes(access, uploadMediaEndpoint, { totalBytes: sealed.size, purpose }, part);
      return postBytes(access, continueUploadEndpoint, { id: state.id, offset }, part).catch((error: unknown) => {
        // The server has swept what it had, so the upload starts again.
        if (!isRefusal(error, 'not_found')) throw error;
        return undefined;
      });
    });
  }

  const resumed = await store.transact((tx) => tx.get<UploadState>(record));
  let state = resumed;
  try {
    while (!state || state.receivedBytes < sealed.size) {
      onProgress(state?.receivedBytes ?? 0);
      state = await sendPartAfter(state);
      if (signal.aborted) throw new Refusal('file_gone');
      const unfinished = state && state.receivedBytes < sealed.size ? state : undefined;
      if (sealed.size > UPLOAD_PART_BYTES) await store.transact((tx) => tx.set(record, unfinished));
    }
    return state.id;
  } catch (error) {
    // Time offline uses up no attempts, and nor does a try that got further. Otherwise it is the upload that fails.
    if (!isRefusal(error, 'unreachable', 'timeout') || state !== resumed) throw error;
    await connection.checkTime();
    throw new Refusal('upload_broken');
  }
}
