import type { LocalPicture } from '@eme/client/features/blurbs/index';
import type { Attachment } from '@eme/client/features/media/index';
import { launchImageLibraryAsync } from 'expo-image-picker';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlay from 'lucide-react-native/icons/image-play';
import Sticker from 'lucide-react-native/icons/sticker';
import { useState } from 'react';
import { OptionRow } from '@/components/OptionRow';
import { Paragraph } from '@/components/Paragraph';
import { runAction, showProblem } from '@/components/toasts';
import { files } from '@/core/platform/files';
import { useSession } from '@/core/session';
import { GalleryPanel, prepareAttachment } from '@/features/media';
import { useBlurbWritingTexts } from '../writing-texts';
import { useBlurbTexts } from '../texts';

export function PictureStep({ onDone }: { onDone: (picture: LocalPicture) => void }) {
  const t = useBlurbTexts();
  const writingTexts = useBlurbWritingTexts();
  const { pictures } = useSession().blurbs;
  const [gallery, setGallery] = useState<'sticker' | 'gif'>();
  const add = (attachment: Attachment) => runAction(() => pictures.add(attachment), onDone);

  async function pickPhoto() {
    const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
    if (!asset) return;
    const prepared = await prepareAttachment({ uri: asset.uri, mime: asset.mimeType ?? 'image/jpeg' });
    if (!prepared.ok) return showProblem(prepared.problem);
    await add(prepared.value);
    files.discard(asset.uri);
  }

  if (gallery) return <GalleryPanel kind={gallery} onChoose={add} onClose={() => setGallery(undefined)} />;
  return (
    <>
      <OptionRow icon={ImageIcon} label={t('photo')} onPress={pickPhoto} />
      <OptionRow icon={Sticker} label={t('sticker')} onPress={() => setGallery('sticker')} />
      <OptionRow icon={ImagePlay} label={t('gif')} onPress={() => setGallery('gif')} />
      <Paragraph text={writingTexts('pictureHint')} />
    </>
  );
}
