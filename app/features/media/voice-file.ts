import type { Attachment } from '@eme/client/features/media/media';
import { files } from '@/core/platform/files';

export type VoiceFile = Pick<Attachment, 'mime' | 'source'>;

/** Phones record AAC, which plays everywhere. */
export const voiceFileOf = async (uri: string): Promise<VoiceFile> => ({
  mime: 'audio/mp4',
  source: await files.sourceOf(uri),
});
