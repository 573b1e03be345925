import type { LocalFile } from '@eme/protocol/features/media/file';
import { View } from 'react-native';
import { useMediaTexts } from '../texts';
import { isVideo, PictureTile } from './PictureTile';

const SHOWN = 4;
const GAP = 2;

interface Props {
  files: LocalFile[];
  width: number;
  onOpen: (index: number) => void;
  onMenu?: () => void;
}

/** Two columns. With an odd number the first takes a whole row, and the last tile counts those that do not fit. */
export function AlbumGrid({ files, width, onOpen, onMenu }: Props) {
  const t = useMediaTexts();
  const shown = files.slice(0, SHOWN);
  const side = (width - GAP) / 2;
  return (
    <View style={{ width, flexDirection: 'row', flexWrap: 'wrap', gap: GAP }}>
      {shown.map((file, index) => (
        <PictureTile
          key={index}
          file={file}
          label={`${t(isVideo(file) ? 'video' : 'photo')}, ${t('placeInAlbum', { place: index + 1, total: files.length })}`}
          size={{ width: index === 0 && shown.length % 2 === 1 ? width : side, height: side }}
          more={index === SHOWN - 1 && files.length > SHOWN ? files.length - SHOWN : undefined}
          onOpen={() => onOpen(index)}
          onMenu={onMenu}
        />
      ))}
    </View>
  );
}
