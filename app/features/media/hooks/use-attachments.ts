import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { useEffect, useRef, useState } from 'react';
import { showToast } from '@/components/toasts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { files } from '@/core/platform/files';
import { prepareAttachment, type PickedFile, type Prepared } from '../prepare-attachment';
import { useMediaTexts } from '../texts';
import { useDroppedFiles } from './use-dropped-files';

const MAX_AT_ONCE = 10;

/** The photos and videos that wait above the composer for a caption. */
export function useAttachments() {
  const t = useMediaTexts();
  const errorText = useErrorTexts();
  const [chosen, setChosen] = useState<Prepared[]>([]);
  const [preparing, setPreparing] = useState(0);
  /** The pickers' copies that are still ours to discard. */
  const held = useRef(new Set<string>()).current;
  useEffect(() => () => held.forEach((uri) => files.discard(uri)), [held]);

  async function add(picked: PickedFile[]) {
    const room = MAX_AT_ONCE - chosen.length - preparing;
    if (picked.length > room) showToast({ text: t('tooMany', { count: MAX_AT_ONCE }), isError: true });
    for (const { uri } of picked) held.add(uri);
    const taken = picked.slice(0, room);
    setPreparing((count) => count + taken.length);
    for (const file of taken) {
      const result = await prepareAttachment(file);
      if (result.ok) setChosen((before) => [...before, result.value]);
      else showToast({ title: file.name ?? undefined, text: errorText(result.problem.code), isError: true });
      setPreparing((count) => count - 1);
    }
  }
  useDroppedFiles((dropped) => void add(dropped));

  async function pick(kind: 'photo' | 'video') {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kind === 'photo' ? 'images' : 'videos',
      allowsMultipleSelection: true,
      selectionLimit: MAX_AT_ONCE,
      // H.264 rather than HEVC, which not every device plays.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const usualMime = kind === 'photo' ? 'image/jpeg' : 'video/mp4';
    await add(
      (assets ?? []).map(({ uri, mimeType, fileName }) => ({ uri, name: fileName, mime: mimeType ?? usualMime })),
    );
  }

  function remove(attachment: Prepared) {
    setChosen((before) => before.filter((each) => each !== attachment));
    files.discard(attachment.uri);
  }

  /** Hands each to `send` in turn. Those that it does not accept come back. */
  async function sendAll(send: (attachment: Prepared, index: number) => Promise<boolean>) {
    setChosen([]);
    setPreparing((count) => count + chosen.length);
    for (const { uri } of chosen) held.delete(uri);
    for (const [index, attachment] of chosen.entries()) {
      if (await send(attachment, index)) files.discard(attachment.uri);
      else {
        held.add(attachment.uri);
        setChosen((before) => [...before, attachment]);
      }
      setPreparing((count) => count - 1);
    }
  }

  return { chosen, preparing, pick, remove, sendAll };
}

export type Attachments = ReturnType<typeof useAttachments>;
