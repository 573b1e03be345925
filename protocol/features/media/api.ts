import { z } from 'zod';
import { defineEndpoint } from '../../core/contract';
import { idSchema } from '../../core/ids';

const storageUseSchema = z.object({ usedBytes: z.number(), quotaBytes: z.number() });
export type StorageUse = z.infer<typeof storageUseSchema>;

export const storageUseEndpoint = defineEndpoint({
  method: 'GET',
  path: '/storage',
  summary: 'Say how much of its room for media and mail this account uses',
  access: 'user',
  input: z.object({}),
  reply: storageUseSchema,
});

export const clearMediaEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/media',
  summary: "Remove the files of this account's messages from the server. The messages stay",
  access: 'user',
  input: z.object({ olderThanDays: z.coerce.number<number>().int().min(0).max(36_500) }),
  reply: storageUseSchema,
});

export const GALLERY_KINDS = ['sticker', 'gif'] as const;
export const MAX_GALLERY_ITEMS = 500;
export const MAX_GALLERY_FILE_BYTES = 2 * 1024 * 1024;

const galleryItemSchema = z.object({
  /** Made from the content, so a device can keep the file for good. */
  id: idSchema,
  kind: z.enum(GALLERY_KINDS),
  mime: z.enum(['image/png', 'image/gif']),
  width: z.number(),
  height: z.number(),
  /** The first is its name. */
  tags: z.array(z.string()),
});
export type GalleryItem = z.infer<typeof galleryItemSchema>;

export const listGalleryEndpoint = defineEndpoint({
  method: 'GET',
  path: '/gallery',
  summary: 'List every sticker and GIF. Devices search the list themselves',
  access: 'user',
  input: z.object({}),
  reply: z.object({ items: z.array(galleryItemSchema) }),
});

export const galleryFileEndpoint = defineEndpoint({
  method: 'GET',
  path: '/gallery/:id',
  summary: 'Download a sticker or a GIF',
  access: 'user',
  raw: 'reply',
  input: z.object({ id: idSchema }),
  reply: z.unknown(),
});
