import { z } from 'zod';
import { contentBaseSchema } from '../chat/content';
import { documentSchema, MEDIA_KINDS, mediaFileSchema } from './file';

export const MAX_ALBUM_FILES = 30;

const singleSchema = contentBaseSchema.extend({ kind: z.enum(MEDIA_KINDS), file: mediaFileSchema });

/** Photos and videos that were sent together. */
const albumSchema = contentBaseSchema.extend({
  kind: z.literal('album'),
  files: z
    .array(mediaFileSchema.refine(({ mime }) => !mime.startsWith('audio/')))
    .min(1)
    .max(MAX_ALBUM_FILES),
});

const documentContentSchema = contentBaseSchema.extend({ kind: z.literal('file'), file: documentSchema });

export const mediaContentSchema = z.discriminatedUnion('kind', [singleSchema, albumSchema, documentContentSchema]);
export type MediaContent = z.infer<typeof mediaContentSchema>;

export const MEDIA_CONTENT_KINDS = [...MEDIA_KINDS, 'album', 'file'] as const;
/** The kinds whose text is a caption. A sticker's or a GIF's is its name, which is for screen readers. */
export const CAPTIONED_KINDS: readonly string[] = ['photo', 'video', 'album', 'file'];

declare module '../chat/content' {
  interface MessageContents {
    media: MediaContent;
  }
}
