import type { MediaAttachment } from '@eme/client/features/media/attachment';
import { files } from '@/core/platform/files';

export type VoiceFile = Pick<MediaAttachment, 'mime' | 'source'>;

/** Phones record AAC, which plays everywhere. */
export const voiceFileOf = async (uri: string): Promise<VoiceFile> => ({
  mime: 'audio/mp4',
  source: await files.sourceOf(uri),
});
