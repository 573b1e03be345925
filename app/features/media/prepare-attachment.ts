import { sourceOfBytes, type ByteSource } from '@eme/client/core/files';
import { attempt } from '@eme/client/core/result';
import { checkSize, type Attachment, type MediaAttachment } from '@eme/client/features/media/attachment';
import { videoWithoutMetadata } from '@eme/client/features/media/video-without-metadata';
import { fromBase64, fromUtf8 } from '@eme/protocol/core/bytes';
import { Refusal } from '@eme/protocol/core/errors';
import { MAX_PREVIEW_BYTES } from '@eme/protocol/features/media/file';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { files } from '@/core/platform/files';
import { useMediaTexts } from './texts';
import { stillOf } from './video-still';

const PHOTO_PIXELS = 2560;
/** A photo's preview is blurred and soon replaced. A video's stays until it is played. */
const PREVIEW_PIXELS = { photo: 32, video: 200 };

export interface PickedFile {
  uri: string;
  mime: string;
  name?: string | null;
}

/** `note` names what the user should know before sending it. */
type Noted = Attachment & { note?: 'sentAsItIs' | 'videoAsFile' };
/** `uri` is the picker's copy, which is discarded once this is sent or removed. */
export type Prepared = Noted & { uri: string };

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

async function previewOf(
  picture: Picture,
  pixels: number,
): Promise<Pick<MediaAttachment, 'preview' | 'width' | 'height'>> {
  const { base64, original } = await redraw(picture, pixels, SaveFormat.JPEG, 0.5);
  return fromBase64(base64).length > MAX_PREVIEW_BYTES
    ? previewOf(picture, pixels / 2)
    : { preview: base64, ...original };
}

/** A JPEG is far smaller than a PNG, but would make transparent parts black. */
async function canBeTransparent(mime: string, source: ByteSource) {
  if (mime !== 'image/avif') return !/^image\/(jpeg|hei[cf]|bmp)$/.test(mime);
  // An AVIF names its transparency among the properties at its start.
  return fromUtf8(await source.read(0, Math.min(source.size, 8192))).includes('auxiliary:alpha');
}

async function photoOf({ uri, mime }: PickedFile, source: ByteSource): Promise<Attachment> {
  const preview = await previewOf(uri, PREVIEW_PIXELS.photo);
  // These can move, and are cleaned without being drawn anew.
  if (mime === 'image/gif' || mime === 'image/webp') return { ...preview, kind: 'photo', mime, source };
  const isPng = await canBeTransparent(mime, source);
  const { base64, width, height } = await redraw(uri, PHOTO_PIXELS, isPng ? SaveFormat.PNG : SaveFormat.JPEG, 0.85);
  const redrawn = sourceOfBytes(fromBase64(base64));
  return { ...preview, kind: 'photo', mime: isPng ? 'image/png' : 'image/jpeg', width, height, source: redrawn };
}

/** One that this device cannot play goes as a file, and is still cleaned if it is an MP4 or a MOV. */
async function videoOf({ uri, mime }: PickedFile, asFile: Noted): Promise<Noted> {
  const cleaned = await attempt(() => videoWithoutMetadata(asFile.source));
  if (!cleaned.ok) return asFile;
  const look = await attempt(async () => {
    const { still, durationMs } = await stillOf(uri);
    return { durationMs, ...(await previewOf(still, PREVIEW_PIXELS.video)) };
  });
  if (!look.ok) return { ...asFile, source: cleaned.value, note: 'videoAsFile' };
  return { ...look.value, kind: 'video', mime: mime === 'video/quicktime' ? mime : 'video/mp4', source: asFile.source };
}

async function attachmentOf(file: PickedFile): Promise<Noted> {
  const source = await files.sourceOf(file.uri);
  const asFile = { kind: 'file', name: file.name || useMediaTexts.now('file'), source, note: 'sentAsItIs' } as const;
  checkSize(asFile);
  if (file.mime.startsWith('video/')) return videoOf(file, asFile);
  if (!file.mime.startsWith('image/')) return asFile;
  return photoOf(file, source).catch(() => Promise.reject(new Refusal('file_unreadable')));
}

export const prepareAttachment = (file: PickedFile) =>
  attempt(async (): Promise<Prepared> => {
    const attachment = await attachmentOf(file);
    checkSize(attachment);
    return { ...attachment, uri: file.uri };
  });
