import type { GalleryItem } from '@eme/protocol/features/media/api';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileIcon from 'lucide-react-native/icons/file';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlay from 'lucide-react-native/icons/image-play';
import Plus from 'lucide-react-native/icons/plus';
import Sticker from 'lucide-react-native/icons/sticker';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { afterModals } from '@/components/modal-host';
import { OptionRow } from '@/components/OptionRow';
import { Paragraph } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
import { Slot } from '@/core/Slot';
import { openCamera } from '../camera';
import { pickDocuments, pickFromLibrary } from '../pickers';
import type { PickedFile } from '../prepare-attachment';
import { useMediaTexts } from '../texts';

interface Props {
  onPick: (picker: () => Promise<PickedFile[]>) => Promise<void>;
  onGallery: (kind: GalleryItem['kind']) => void;
}

export function AttachButton({ onPick, onGallery }: Props) {
  const t = useMediaTexts();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const choose = (run: () => unknown) => () => {
    close();
    afterModals(run);
  };
  return (
    <>
      <IconButton icon={Plus} label={t('attach')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('attach')} onClose={close}>
          <OptionRow icon={Camera} label={t('camera')} onPress={choose(() => onPick(openCamera))} />
          <OptionRow
            icon={ImageIcon}
            label={t('photo')}
            onPress={choose(() => onPick(() => pickFromLibrary('images')))}
          />
          <OptionRow
            icon={Clapperboard}
            label={t('video')}
            onPress={choose(() => onPick(() => pickFromLibrary('videos')))}
          />
          <OptionRow icon={FileIcon} label={t('file')} onPress={choose(() => onPick(pickDocuments))} />
          <OptionRow icon={Sticker} label={t('sticker')} onPress={choose(() => onGallery('sticker'))} />
          <OptionRow icon={ImagePlay} label={t('gif')} onPress={choose(() => onGallery('gif'))} />
          <Slot name="AttachRow" choose={choose} />
          <Paragraph text={t('attachHint')} />
        </Sheet>
      )}
    </>
  );
}
