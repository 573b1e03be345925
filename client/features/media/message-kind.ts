import { mediaContentSchema } from '@eme/protocol/features/media/content';
import { MEDIA_KINDS } from '@eme/protocol/features/media/file';
import type { EncryptedFiles } from '../../core/encrypted-files/encrypted-files';
import type { MessageKinds } from '../chat';

export function registerMediaKinds(kinds: MessageKinds, files: EncryptedFiles) {
  kinds.register(MEDIA_KINDS, {
    schema: mediaContentSchema,
    snippet: (content) => ({ ...content, file: { ...content.file, preview: undefined } }),
    files: ({ file }) => [file],
    uploadAgain: async (content) => ({ ...content, file: { ...content.file, id: await files.upload(content.file) } }),
    isEditable: ({ kind }) => kind === 'photo' || kind === 'video',
  });
}
