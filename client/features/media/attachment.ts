import { toUtf8 } from '@eme/protocol/core/bytes';
import { MAX_FILE_BYTES } from '@eme/protocol/core/encrypted-file';
import { parseOrRefuse, Refusal } from '@eme/protocol/core/errors';
import { MAX_CONTENT_BYTES, type ContentBase } from '@eme/protocol/features/chat/content';
import { MAX_GALLERY_FILE_BYTES } from '@eme/protocol/features/media/api';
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

/** Every sticker and GIF of the starter set fits in this. */
const LEAST_PADDED_BYTES = 32 * 1024;

/** The server knows the sizes of its own gallery's files. Decoders ignore zeros after the end of a PNG or a GIF. */
function padded(source: ByteSource): ByteSource {
  const size = Math.max(LEAST_PADDED_BYTES, 2 ** Math.ceil(Math.log2(source.size)));
  return {
    size,
    async read(from, to) {
      const bytes = new Uint8Array(Math.min(to, size) - from);
      if (from < source.size) bytes.set(await source.read(from, Math.min(to, source.size)));
      return bytes;
    },
  };
}

function cleaned({ mime, source }: MediaAttachment) {
  if (mime.startsWith('video/')) return videoWithoutMetadata(source);
  if (mime === 'image/webp') return webpWithoutMetadata(source);
  return mime === 'image/gif' ? gifWithoutMetadata(source) : source;
}

/** The size of a sticker or a GIF counts as metadata too, since it would tell which one was chosen. */
export async function withoutMetadata(attachment: Attachment) {
  if (attachment.kind === 'file') return attachment.source;
  const source = await cleaned(attachment);
  const mayBeFromGallery = ['sticker', 'gif'].includes(attachment.kind) && source.size <= MAX_GALLERY_FILE_BYTES;
  return mayBeFromGallery && attachment.mime !== 'image/webp' ? padded(source) : source;
}

/** For each file's id, and the content's own fields. */
const SPARE_BYTES = 4096;

/** Thirty previews can be more than an envelope holds. The first files keep theirs, since the grid shows those. */
export function withPreviewsThatFit(caption: ContentBase, files: LocalFile[]) {
  const bare = files.map(({ preview: _preview, ...file }) => file);
  let room = MAX_CONTENT_BYTES - SPARE_BYTES - toUtf8(JSON.stringify([caption, bare])).length;
  return files.map((file, index) => ((room -= file.preview?.length ?? 0) >= 0 ? file : (bare[index] as LocalFile)));
}
