import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { unique } from '@eme/protocol/core/collections';
import { MAX_GALLERY_FILE_BYTES, MAX_GALLERY_ITEMS, type GalleryItem } from '@eme/protocol/features/media/api';
import { imageSize } from 'image-size';
import type { Context } from '../../core/context';
import { packagePath } from '../../core/package-path';

const FOLDERS = { sticker: 'stickers', gif: 'gifs' } as const;

/** The file's name holds its tags: `thumbs up, yes, agree.gif`. A starter file also has its emoji's keywords. */
async function describe(kind: GalleryItem['kind'], path: string, keywords?: string): Promise<GalleryItem> {
  if ((await stat(path)).size > MAX_GALLERY_FILE_BYTES) throw new Error('It is over 2 MB');
  const bytes = await readFile(path);
  const { type, width, height } = imageSize(bytes);
  if (type !== 'png' && type !== 'gif') throw new Error('It is neither a PNG nor a GIF');
  const words = [parse(path).name, keywords ?? []].flat().join().split(',');
  const tags = unique(words.map((word) => word.trim()));
  const id = createHash('sha256').update(kind).update(bytes).digest('hex').slice(0, 32);
  return { id, kind, mime: `image/${type}`, width, height, tags };
}

/** The operator's stickers and GIFs, then the starter set, by id. */
export async function readGallery({ settings, log }: Context) {
  const gallery = new Map<string, { item: GalleryItem; path: string }>();
  const keywords = JSON.parse(await readFile(packagePath('server/gallery/keywords.json'), 'utf8')) as Record<
    string,
    string
  >;
  for (const root of [join(settings.DATA_DIR, 'gallery'), packagePath('server/gallery')]) {
    for (const [kind, name] of Object.entries(FOLDERS)) {
      const folder = join(root, name);
      for (const file of existsSync(folder) ? (await readdir(folder)).sort() : []) {
        const path = join(folder, file);
        try {
          if (gallery.size === MAX_GALLERY_ITEMS) throw new Error('The gallery is full');
          const item = await describe(kind as GalleryItem['kind'], path, keywords[file]);
          gallery.set(item.id, { item, path });
        } catch (error) {
          log.warn({ path, reason: (error as Error).message }, 'A file was left out of the gallery');
        }
      }
    }
  }
  return gallery;
}
