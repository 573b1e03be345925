import type { LocalFileReference } from '@eme/protocol/core/encrypted-file';
import { discardUploadEndpoint, uploadAttachmentEndpoint } from '@eme/protocol/features/mail/send';
import type { Core } from '../../core/core';
import type { ByteSource } from '../../core/files';
import { postBytes } from '../../core/net/http';
import type { Transaction } from '../../core/store/transaction';
import type { DraftAttachment } from './draft';

type Needs = Pick<Core, 'api' | 'encryptedFiles' | 'lifetime' | 'platform' | 'store'>;

/** Each file belongs to one mail, so they can all have the same holder. */
const HOLDER = 'mail';

export async function holdAttachment({ encryptedFiles, store }: Needs, content: ByteSource) {
  const file = await encryptedFiles.add(content);
  await store.transact((tx) => encryptedFiles.hold(tx, HOLDER, file));
  return file;
}

export async function uploadAttachment(
  { api, encryptedFiles, platform }: Needs,
  file: LocalFileReference,
  { filename, mime = '' }: DraftAttachment,
) {
  const bytes = await encryptedFiles.readBytes(file);
  const { id } = await api.authorized((accessToken) =>
    postBytes({ platform, serverUrl: api.serverUrl, accessToken }, uploadAttachmentEndpoint, { filename, mime }, bytes),
  );
  return { uploadId: id };
}

/** If this fails, the server removes them in time. */
export function discardUploads({ api, lifetime }: Needs, attachments: DraftAttachment[]) {
  for (const { source } of attachments)
    if (source && 'uploadId' in source) lifetime.background(api.call(discardUploadEndpoint, { id: source.uploadId }));
}

export async function releaseFiles({ encryptedFiles }: Needs, tx: Transaction, attachments: DraftAttachment[]) {
  for (const { file } of attachments) if (file) await encryptedFiles.release(tx, HOLDER, file);
}

/** For attachments that will never be sent. */
export function releaseAttachments(core: Needs, tx: Transaction, attachments: DraftAttachment[]) {
  tx.afterCommit(() => discardUploads(core, attachments));
  return releaseFiles(core, tx, attachments);
}
