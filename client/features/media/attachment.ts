import { toUtf8 } from '@eme/protocol/core/bytes';
import { MAX_FILE_BYTES } from '@eme/protocol/core/encrypted-file';
import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { MAX_CONTENT_BYTES, type ContentBase } from '@eme/protocol/features/chat/content';
import {
  fileLookSchema,
  fileNameSchema,
  maxBytesOf,
  type FileLook,
  type LocalFile,
  type MediaKind,
} from '@eme/protocol/features/media/file';
import type { ByteSource } from '../../core/files';
import { gifWithoutMetadata, webpWithoutMetadata } from './picture-without-metadata';
import { videoWithoutMetadata } from './video-without-metadata';

/** A JPEG or a PNG must have been drawn anew, which leaves its metadata behind. */
export type MediaAttachment = FileLook & { kind: MediaKind; source: ByteSource };
/** Any file, which is sent as it is. */
export interface DocumentAttachment {
  kind: 'file';
  name: string;
  source: ByteSource;
}
export type Attachment = MediaAttachment | DocumentAttachment;

export function checkSize(attachment: Attachment) {
  const { size } = attachment.source;
  const limit = attachment.kind === 'file' ? MAX_FILE_BYTES : maxBytesOf(attachment.mime);
  if (size === 0) throw new Refusal('file_empty');
  if (size > limit) throw new Refusal(limit === MAX_FILE_BYTES ? 'file_too_large' : 'picture_too_large');
}

/** What the message says of the file, beside its key. */
export const factsOf = (attachment: Attachment) =>
  attachment.kind === 'file'
    ? { name: parseOrRefuse(fileNameSchema, attachment.name) }
    : parseOrRefuse(fileLookSchema, attachment);

export function withoutMetadata(attachment: Attachment) {
  const { source } = attachment;
  if (attachment.kind === 'file') return source;
  if (attachment.mime.startsWith('video/')) return videoWithoutMetadata(source);
  if (attachment.mime === 'image/webp') return webpWithoutMetadata(source);
  return attachment.mime === 'image/gif' ? gifWithoutMetadata(source) : source;
}

/** For each file's id, and the content's own fields. */
const SPARE_BYTES = 4096;

/** Thirty previews can be more than an envelope holds. The first files keep theirs, since the grid shows those. */
export function withPreviewsThatFit(caption: ContentBase, files: LocalFile[]) {
  const bare = files.map(({ preview: _preview, ...file }) => file);
  let room = MAX_CONTENT_BYTES - SPARE_BYTES - toUtf8(JSON.stringify([caption, bare])).length;
  return files.map((file, index) => ((room -= file.preview?.length ?? 0) >= 0 ? file : (bare[index] as LocalFile)));
}
