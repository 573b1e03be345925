import { AVATAR_PIXELS } from '@eme/protocol/features/account/avatar';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** A square JPEG in base64, or undefined if the user backs out. Drawing it anew leaves its location and other metadata behind. */
export async function pickSquarePicture(): Promise<string | undefined> {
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
    .resize({ width: AVATAR_PIXELS, height: AVATAR_PIXELS })
    .renderAsync();
  return (await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true })).base64;
}
