import { MAX_ALBUM_FILES } from '@eme/protocol/features/media/content';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import { explainPermission } from '@/components/explain-permission';
import type { PickedFile } from './prepare-attachment';
import { useMediaTexts } from './texts';

const filesIn = ({ assets }: ImagePickerResult): PickedFile[] =>
  (assets ?? []).map(({ uri, type, mimeType, fileName }) => ({
    uri,
    name: fileName,
    mime: mimeType ?? (type === 'video' ? 'video/mp4' : 'image/jpeg'),
  }));

export const pickFromLibrary = (mediaTypes: 'images' | 'videos') =>
  launchImageLibraryAsync({
    mediaTypes,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MAX_ALBUM_FILES,
    // H.264 rather than HEVC, which not every device plays.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).then(filesIn);

/** They get no type, so that even a picture is sent as it is. */
export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name, mime: '' }));
}

export const explainCamera = () => explainPermission(useMediaTexts.now('cameraTitle'), useMediaTexts.now('cameraHint'));

export async function openSystemCamera() {
  if ((await requestCameraPermissionsAsync()).granted)
    return filesIn(await launchCameraAsync({ mediaTypes: ['images', 'videos'] }));
  await explainCamera();
  return [];
}
