import { fromBase64, toBase64 } from '@eme/protocol/core/bytes';
import { isRefusal, problemOf } from '@eme/protocol/core/errors';
import { AVATAR_PIXELS } from '@eme/protocol/features/account/avatar';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { showProblem } from '@/components/toasts';

/** A JPEG has no transparency, and browsers and Android would make those parts black. */
async function onWhite(picture: ImageRef) {
  const { default: png } = await import('upng-js');
  const { base64 = '' } = await picture.saveAsync({ format: SaveFormat.PNG, base64: true });
  const decoded = png.decode(new Uint8Array(fromBase64(base64)).buffer);
  const pixels = new Uint8Array(png.toRGBA8(decoded)[0] as ArrayBuffer);
  const opaque = pixels.map((value, at) => {
    const opacity = (pixels[at | 3] as number) / 255;
    return at % 4 === 3 ? 255 : Math.round(value * opacity + 255 * (1 - opacity));
  });
  const flat = new Uint8Array(png.encode([opaque.buffer], decoded.width, decoded.height, 0));
  return ImageManipulator.manipulate(`data:image/png;base64,${toBase64(flat)}`).renderAsync();
}

/** Drawing it anew leaves its location and other metadata behind. */
async function pickAndCrop(pixels: number) {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  const { width, height } = await ImageManipulator.manipulate(asset.uri).renderAsync();
  const side = Math.min(width, height);
  const square = await ImageManipulator.manipulate(asset.uri)
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: pixels, height: pixels })
    .renderAsync();
  const opaque = asset.mimeType === 'image/jpeg' ? square : await onWhite(square);
  return (await opaque.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true })).base64;
}

/** A square JPEG in base64. It is undefined if the user backs out, or has been told why there is none. */
export const pickSquarePicture = (pixels = AVATAR_PIXELS) =>
  pickAndCrop(pixels).catch((error) => void showProblem(isRefusal(error) ? error.problem : problemOf('not_a_picture')));
