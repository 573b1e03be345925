import { CAPTIONED_KINDS } from '@eme/protocol/features/media/content';
import { usePreventRemove } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { LocalFile } from '@eme/protocol/features/media/file';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { explainPermission } from '@/components/explain-permission';
import { IconButton } from '@/components/IconButton';
import { LinkedText } from '@/components/LinkedText';
import { ModalLayer } from '@/components/ModalLayer';
import { Spinner } from '@/components/Spinner';
import { showToast } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useCover } from '@/core/cover';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { directionOf } from '@/core/i18n/direction';
import { files } from '@/core/platform/files';
import type { PlainFile } from '@/core/platform/files-types';
import { useArrowKeys } from '../hooks/use-arrow-keys';
import { useMediaFile } from '../hooks/use-media-file';
import { usePaging, viewedFilesOf, type Viewing } from '../hooks/use-paging';
import { useMediaTexts } from '../texts';
import { isVideo, PictureTile } from './PictureTile';
import { FetchFailure, ProgressLine } from './transfer-parts';
import { Swipeable, Video, ZoomablePicture, type OnDrag } from './viewer-pages';

const SWIPE_DISTANCE = 50;
const POSTER = { width: 280, height: 210 };

interface Props {
  chatId: string;
  opened: Viewing;
  onClose: () => void;
}

/** Fills the window with one picture or video, and pages through the chat's others. */
export function MediaViewer({ chatId, opened, onClose }: Props) {
  const t = useMediaTexts();
  const common = useCommonTexts();
  const { viewing, older, newer, move } = usePaging(chatId, opened, onClose);
  const { content, index } = viewing;
  const all = viewedFilesOf(content);
  const file = all[index] as LocalFile;
  // A video can be large, so one that is only paged past is not fetched.
  const [askedFor, setAskedFor] = useState(file.key);
  const isWanted = !isVideo(file) || askedFor === file.key;
  const { plain, problem, retry } = useMediaFile(file, isWanted);
  const label = t(
    content.kind === 'sticker' || content.kind === 'gif' ? content.kind : isVideo(file) ? 'video' : 'photo',
  );

  useCover('layer');
  // A browser's Back closes the viewer, not the screen under it.
  usePreventRemove(true, onClose);
  useArrowKeys((side) => move(side === 'left' ? 'older' : 'newer'));
  const onDrag: OnDrag = ({ translationX, translationY }) => {
    if (Math.abs(translationX) > Math.max(SWIPE_DISTANCE, Math.abs(translationY)))
      move(translationX > 0 ? 'older' : 'newer');
  };

  async function save(saved: PlainFile) {
    if (await files.saveToLibrary(saved)) showToast({ text: t('saved') });
    else await explainPermission(common('save'), t('libraryDenied'));
  }

  return (
    <ModalLayer label={label} onClose={onClose}>
      <View style={styles.viewer}>
        <View style={styles.bar}>
          <IconButton icon={X} label={common('close')} onPress={onClose} />
          <Txt role="status" color="onBar" style={styles.grow}>
            {all.length > 1 && t('placeInAlbum', { place: index + 1, total: all.length })}
          </Txt>
          {plain && files.canShare && <IconButton icon={Share} label={t('share')} onPress={() => files.share(plain)} />}
          {plain && <IconButton icon={Download} label={common('save')} onPress={() => save(plain)} />}
          <ProgressLine file={file} />
        </View>
        <View style={styles.stage}>
          {plain && !isVideo(file) ? (
            <ZoomablePicture key={plain.uri} uri={plain.uri} file={file} label={label} onDrag={onDrag} />
          ) : (
            <Swipeable onDrag={onDrag}>
              {!isWanted && (
                <PictureTile file={file} label={t('play')} size={POSTER} onOpen={() => setAskedFor(file.key)} />
              )}
              {problem && (
                <View>
                  <FetchFailure problem={problem} onRetry={retry} />
                </View>
              )}
              {isWanted && !plain && !problem && <Spinner color="gold" />}
              {plain && <Video key={plain.uri} uri={plain.uri} />}
            </Swipeable>
          )}
          {older && (
            <View style={styles.previous}>
              <IconButton icon={ChevronLeft} label={t('previous')} fill="bar" onPress={() => move('older')} />
            </View>
          )}
          {newer && (
            <View style={styles.next}>
              <IconButton icon={ChevronRight} label={t('next')} fill="bar" onPress={() => move('newer')} />
            </View>
          )}
        </View>
        {CAPTIONED_KINDS.includes(content.kind) && content.text !== '' && (
          <ScrollView key={viewing.messageKey} tabIndex={0} style={styles.captionBox}>
            <Txt color="onBar" direction={directionOf(content.text)} style={styles.caption}>
              <LinkedText text={content.text} />
            </Txt>
          </ScrollView>
        )}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  viewer: { flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom, backgroundColor: theme.colors.stage },
  bar: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs, padding: theme.space.xs },
  grow: { flex: 1 },
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  previous: { position: 'absolute', left: theme.space.sm },
  next: { position: 'absolute', right: theme.space.sm },
  captionBox: { flexGrow: 0, maxHeight: '35%' },
  caption: { maxWidth: 720, alignSelf: 'center', padding: theme.space.lg },
}));
