import { z } from 'zod';
import { contentBaseSchema } from '../chat/content';
import { MEDIA_KINDS, sealedFileSchema } from './file';

/** All of a media message but its file. */
export const captionedSchema = contentBaseSchema.extend({ kind: z.enum(MEDIA_KINDS) });

export const mediaContentSchema = captionedSchema.extend({ file: sealedFileSchema });
export type MediaContent = z.infer<typeof mediaContentSchema>;

declare module '../chat/content' {
  interface MessageContents {
    media: MediaContent;
  }
}
