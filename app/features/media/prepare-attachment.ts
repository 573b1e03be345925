import { sourceOfBytes } from '@eme/client/core/files';
import { attempt } from '@eme/client/core/result';
import { checkSize, type Attachment } from '@eme/client/features/media/media';
import { videoWithoutMetadata } from '@eme/client/features/media/video-without-metadata';
import { fromBase64 } from '@eme/protocol/core/bytes';
import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import { MAX_PREVIEW_BYTES } from '@eme/protocol/features/media/file';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { files } from '@/core/platform/files';
import { stillOf } from './video-still';

const PHOTO_PIXELS = 2560;
/** A photo's preview is blurred and soon replaced. A video's stays until it is played. */
const PREVIEW_PIXELS = { photo: 32, video: 200 };

export interface PickedFile {
  uri: string;
  mime: string;
  name?: string | null;
}

/** `uri` is the picker's copy, which is discarded once this is sent or removed. */
export type Prepared = Attachment & { uri: string };

type Picture = Parameters<typeof ImageManipulator.manipulate>[0];

/** Drawing a picture anew turns it upright, and leaves its location and other metadata behind. */
async function redraw(picture: Picture, maxPixels: number, format: SaveFormat, compress: number) {
  const context = ImageManipulator.manipulate(picture);
  const { width, height } = await context.renderAsync();
  const scale = Math.min(1, maxPixels / Math.max(width, height));
  const size = { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
  const image = await context.resize(size).renderAsync();
  const { uri, base64 = '' } = await image.saveAsync({ format, compress, base64: true });
  files.discard(uri);
  return { ...size, base64, original: { width, height } };
}

async function previewOf(picture: Picture, pixels: number): Promise<Pick<Attachment, 'preview' | 'width' | 'height'>> {
  const { base64, original } = await redraw(picture, pixels, SaveFormat.JPEG, 0.5);
  return fromBase64(base64).length > MAX_PREVIEW_BYTES
    ? previewOf(picture, pixels / 2)
    : { preview: base64, ...original };
}

async function attachmentOf({ uri, mime }: PickedFile): Promise<Attachment> {
  if (mime.startsWith('video/')) {
    const source = await files.sourceOf(uri);
    const look = { mime: mime === 'video/quicktime' ? mime : 'video/mp4' } as const;
    checkSize(look, source.size);
    // So that a format which cannot be cleaned is refused now, rather than at Send.
    await videoWithoutMetadata(source);
    const { still, durationMs } = await stillOf(uri);
    return { ...look, kind: 'video', source, durationMs, ...(await previewOf(still, PREVIEW_PIXELS.video)) };
  }
  const preview = await previewOf(uri, PREVIEW_PIXELS.photo);
  if (mime === 'image/gif') return { ...preview, kind: 'photo', mime, source: await files.sourceOf(uri) };
  // Only a camera's formats are sure to have no transparent parts, which a JPEG would make black.
  const isPng = !/^image\/(jpeg|hei[cf])$/.test(mime);
  const { base64, width, height } = await redraw(uri, PHOTO_PIXELS, isPng ? SaveFormat.PNG : SaveFormat.JPEG, 0.85);
  const source = sourceOfBytes(fromBase64(base64));
  return { ...preview, kind: 'photo', mime: isPng ? 'image/png' : 'image/jpeg', width, height, source };
}

export const prepareAttachment = (file: PickedFile) =>
  attempt(async (): Promise<Prepared> => {
    try {
      const attachment = await attachmentOf(file);
      checkSize(attachment, attachment.source.size);
      return { ...attachment, uri: file.uri };
    } catch (error) {
      files.discard(file.uri);
      throw isRefusal(error) ? error : new Refusal('file_unreadable');
    }
  });
