import type { LocalFile } from '@eme/protocol/features/media/file';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { Txt } from '@/components/Txt';
import { useIsInCall } from '@/core/cover';
import { useMediaTexts } from '../texts';
import { Picture } from './Picture';

const FILL = { width: '100%', height: '100%' } as const;
const CENTRED = { ...FILL, alignItems: 'center', justifyContent: 'center' } as const;

/** Is given how far a finger moved, once it has lifted. */
export type OnDrag = (drag: { translationX: number; translationY: number }) => void;

/** For a page that does not zoom. */
export function Swipeable({ onDrag, children }: { onDrag: OnDrag; children: ReactNode }) {
  return (
    <GestureDetector gesture={Gesture.Pan().activeOffsetX([-30, 30]).runOnJS(true).onEnd(onDrag)}>
      <View style={CENTRED}>{children}</View>
    </GestureDetector>
  );
}

export function Video({ uri }: { uri: string }) {
  const t = useMediaTexts();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isInCall = useIsInCall();
  useEffect(() => player.play(), [player]);
  useEffect(() => void (isInCall && player.pause()), [player, isInCall]);
  if (status !== 'error')
    return <VideoView player={player} nativeControls playsInline contentFit="contain" style={FILL} />;
  return (
    <Txt color="onBar" centered>
      {t('cannotPlay')}
    </Txt>
  );
}

interface PictureProps {
  uri: string;
  file: LocalFile;
  label: string;
  onDrag: OnDrag;
}

/** Pinch, or tap twice. While it is enlarged, a drag moves the picture and turns no page. */
export function ZoomablePicture({ uri, file: { width = 1, height = 1 }, label, onDrag }: PictureProps) {
  const [room, setRoom] = useState<{ width: number; height: number }>();
  const zoom = useRef<ResumableZoomRefType>(null);
  const onPanEnd: OnDrag = (drag) => zoom.current?.getState().scale === 1 && onDrag(drag);
  return (
    <View style={FILL} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room && (
        <ResumableZoom ref={zoom} maxScale={4} extendGestures onPanEnd={onPanEnd}>
          <Picture uri={uri} fit="contain" label={label} style={fitContainer(width / height, room)} />
        </ResumableZoom>
      )}
    </View>
  );
}
