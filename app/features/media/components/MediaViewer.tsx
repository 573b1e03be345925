import type { LocalFile, MediaKind } from '@eme/protocol/features/media/file';
import { useVideoPlayer, VideoView } from 'expo-video';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { explainPermission } from '@/components/explain-permission';
import { IconButton } from '@/components/IconButton';
import { ModalLayer } from '@/components/ModalLayer';
import { Spinner } from '@/components/Spinner';
import { showToast } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { files } from '@/core/platform/files';
import type { PlainFile } from '@/core/platform/files-types';
import { useMediaFile } from '../hooks/use-media-file';
import { SHOWS_TEXT, useMediaTexts } from '../texts';
import { FetchFailure, ProgressLine } from './transfer-parts';

const FILL = { width: '100%', height: '100%' } as const;

function Video({ uri }: { uri: string }) {
  const player = useVideoPlayer(uri);
  useEffect(() => player.play(), [player]);
  return <VideoView player={player} nativeControls playsInline contentFit="contain" style={FILL} />;
}

/** Pinch, or tap twice. */
function ZoomablePicture({
  uri,
  file: { width = 1, height = 1 },
  label,
}: {
  uri: string;
  file: LocalFile;
  label: string;
}) {
  const [room, setRoom] = useState<{ width: number; height: number }>();
  return (
    <View style={FILL} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room && (
        <ResumableZoom maxScale={4}>
          <Image aria-label={label} source={{ uri }} style={fitContainer(width / height, room)} />
        </ResumableZoom>
      )}
    </View>
  );
}

interface Props {
  content: { kind: MediaKind; file: LocalFile; text: string };
  onClose: () => void;
}

export function MediaViewer({ content: { kind, file, text }, onClose }: Props) {
  const t = useMediaTexts();
  const common = useCommonTexts();
  const { plain, problem, retry } = useMediaFile(kind, file);

  async function save(saved: PlainFile) {
    if (await files.saveToLibrary(saved)) showToast({ text: t('saved') });
    else {
      onClose();
      await explainPermission(common('save'), t('libraryDenied'));
    }
  }

  return (
    <ModalLayer label={t(kind)} onClose={onClose}>
      <View style={styles.viewer}>
        <View style={styles.bar}>
          <IconButton icon={X} label={common('close')} onPress={onClose} />
          <View style={styles.grow} />
          {plain && files.canShare && <IconButton icon={Share} label={t('share')} onPress={() => files.share(plain)} />}
          {plain && <IconButton icon={Download} label={common('save')} onPress={() => save(plain)} />}
          <ProgressLine file={file} />
        </View>
        <View style={styles.stage}>
          {problem && (
            <View>
              <FetchFailure problem={problem} onRetry={retry} />
            </View>
          )}
          {!plain && !problem && <Spinner color="gold" />}
          {plain && kind === 'video' && <Video uri={plain.uri} />}
          {plain && kind !== 'video' && <ZoomablePicture uri={plain.uri} file={file} label={t(kind)} />}
        </View>
        {SHOWS_TEXT.includes(kind) && text !== '' && (
          <Txt color="onBar" centered numberOfLines={4} style={styles.caption}>
            {text}
          </Txt>
        )}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  viewer: { flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom, backgroundColor: theme.colors.stage },
  bar: { flexDirection: 'row', padding: theme.space.xs },
  grow: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  caption: { padding: theme.space.lg },
}));
