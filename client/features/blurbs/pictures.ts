import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { PICTURE_KINDS, type BlurbPicture } from '@eme/protocol/features/blurbs/content';
import { fileLookSchema, type LocalFile } from '@eme/protocol/features/media/file';
import type { Core } from '../../core/core';
import { attempt } from '../../core/result';
import type { Transaction } from '../../core/store/transaction';
import { checkSize, withoutMetadata, type Attachment } from '../media';

/** A picture before or after it is uploaded. */
export type LocalPicture = Pick<BlurbPicture, 'kind'> & { file: LocalFile };

/** A picture's file stays on this device only while a blurb, a draft or a waiting change holds it. */
export async function swapPicture(
  { encryptedFiles }: Pick<Core, 'encryptedFiles'>,
  tx: Transaction,
  holder: string,
  before?: LocalPicture,
  after?: LocalPicture,
) {
  if (before?.file.key === after?.file.key) return;
  if (before) await encryptedFiles.release(tx, holder, before.file);
  if (after) await encryptedFiles.hold(tx, holder, after.file);
}

export const createPictures = ({ encryptedFiles }: Pick<Core, 'encryptedFiles'>) => ({
  /** Strips and encrypts a picture. Put it in a draft or an edit, or discard it. */
  add: (attachment: Attachment) =>
    attempt(async (): Promise<LocalPicture> => {
      const kind = PICTURE_KINDS.find((each) => each === attachment.kind);
      if (!kind || attachment.kind === 'file' || !attachment.mime.startsWith('image/'))
        throw new Refusal('file_unreadable');
      checkSize(attachment);
      const look = parseOrRefuse(fileLookSchema, attachment);
      return { kind, file: { ...look, ...(await encryptedFiles.add(await withoutMetadata(attachment))) } };
    }),
  /** Does nothing to one that is in use. */
  discard: ({ file }: LocalPicture) => encryptedFiles.discard(file),
});
