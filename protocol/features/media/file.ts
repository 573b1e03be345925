import { z } from 'zod';
import { base64Of, base64UpTo } from '../../core/bytes';
import { fileReferenceSchema, MAX_FILE_BYTES } from '../../core/encrypted-file';
import { lineSchema } from '../../core/text';
import { MINUTE } from '../../core/time';

const MB = 1024 * 1024;
/** For everything but video. Small enough to fetch without being asked. */
export const MAX_SMALL_FILE_BYTES = 20 * MB;
export const MAX_VOICE_MS = 5 * MINUTE;
export const MAX_PREVIEW_BYTES = 8 * 1024;
export const WAVEFORM_BARS = 36;

/** The only types that are ever handed to a viewer or a player. None of them can carry a script. */
export const FILE_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/gif': 'gif',
  'image/webp': 'webp',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/wav': 'wav',
} as const;
export type MediaMime = keyof typeof FILE_EXTENSIONS;

export const MEDIA_KINDS = ['photo', 'video', 'voice', 'sticker', 'gif'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const maxBytesOf = (mime: MediaMime) => (mime.startsWith('video/') ? MAX_FILE_BYTES : MAX_SMALL_FILE_BYTES);

const pixels = z.number().int().positive().max(65_535);

/** What a recipient needs to draw a file's place before it is here. */
export const fileLookSchema = z.object({
  mime: z.enum(Object.keys(FILE_EXTENSIONS) as [MediaMime]),
  width: pixels.optional(),
  height: pixels.optional(),
  durationMs: z.number().int().nonnegative().optional(),
  /** A tiny JPEG. */
  preview: base64UpTo(MAX_PREVIEW_BYTES).optional(),
  /** One byte of loudness for each bar. */
  waveform: base64Of(WAVEFORM_BARS).optional(),
});
export type FileLook = z.infer<typeof fileLookSchema>;

export const mediaFileSchema = fileLookSchema
  .extend(fileReferenceSchema.shape)
  .refine(({ mime, bytes }) => bytes <= maxBytesOf(mime), 'too_large');
export type MediaFile = z.infer<typeof mediaFileSchema>;
/** Before the server has given it an id. */
export type LocalFile = Omit<MediaFile, 'id'> & { id?: string };

/** One line with no direction overrides, which could make "fdp.exe" read as "exe.pdf". */
export const fileNameSchema = lineSchema(255);

/** Any other file. It has no type, since it is only ever saved or shared. */
export const documentSchema = fileReferenceSchema.extend({ name: fileNameSchema });
export type LocalDocument = Omit<z.infer<typeof documentSchema>, 'id'> & { id?: string };
