import type { LocalFileReference } from '@eme/protocol/core/encrypted-file';
import type { ContentBase, MessageContent } from '@eme/protocol/features/chat/content';
import { MEDIA_CONTENT_KINDS } from '@eme/protocol/features/media/content';
import type { LocalDocument, LocalFile, MediaKind } from '@eme/protocol/features/media/file';

/** A media message's content, before or after its files are uploaded. */
export type PendingMedia = ContentBase &
  (
    { kind: MediaKind; file: LocalFile } | { kind: 'album'; files: LocalFile[] } | { kind: 'file'; file: LocalDocument }
  );
export type PendingContent = MessageContent | PendingMedia;

export const isMedia = (content: PendingContent): content is PendingMedia =>
  MEDIA_CONTENT_KINDS.some((kind) => kind === content.kind);

export const filesOf = (content: PendingMedia): LocalFileReference[] =>
  content.kind === 'album' ? content.files : [content.file];

/** The same content, with its files replaced in order. */
export const withFiles = <Content extends PendingMedia>(content: Content, files: LocalFileReference[]): Content =>
  content.kind === 'album' ? { ...content, files } : { ...content, file: files[0] };

/** The photos and videos, which is what a chat's viewer pages through. */
export function picturesOf(content: PendingContent): LocalFile[] {
  if (content.kind === 'album') return content.files;
  return content.kind === 'photo' || content.kind === 'video' ? [content.file] : [];
}
