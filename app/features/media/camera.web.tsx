import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/IconButton';
import { showDialog } from '@/components/modal-host';
import { ModalLayer } from '@/components/ModalLayer';
import { useOnCovered } from '@/core/cover';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { explainCamera, openSystemCamera } from './pickers';
import type { PickedFile } from './prepare-attachment';
import { useMediaTexts } from './texts';

const PREVIEW = { flex: 1, minHeight: 0, width: '100%' };

function Webcam({ stream, onDone }: { stream: MediaStream; onDone: (picture?: Blob | null) => void }) {
  const t = useMediaTexts();
  const common = useCommonTexts();
  const video = useRef<HTMLVideoElement>(null);
  const [isLive, setLive] = useState(false);
  const close = () => onDone();
  useOnCovered(close);
  useEffect(() => () => stream.getTracks().forEach((track) => track.stop()), [stream]);

  function take() {
    const { videoWidth: width, videoHeight: height } = video.current as HTMLVideoElement;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.drawImage(video.current as HTMLVideoElement, 0, 0);
    canvas.toBlob(onDone, 'image/jpeg', 0.95);
  }

  function attach(element: HTMLVideoElement | null) {
    video.current = element;
    if (element && !element.srcObject) element.srcObject = stream;
  }

  return (
    <ModalLayer isDialog label={t('camera')} onClose={close}>
      <View style={styles.stage}>
        <IconButton icon={X} label={common('close')} onPress={close} />
        <video ref={attach} autoPlay muted playsInline onPlaying={() => setLive(true)} style={PREVIEW} />
        <View style={styles.shutter}>
          <IconButton
            icon={Camera}
            label={t('takePhoto')}
            color="onGold"
            fill="gold"
            disabled={!isLive}
            onPress={take}
          />
        </View>
      </View>
    </ModalLayer>
  );
}

/** A phone's browser opens its camera app. A laptop's would open a file chooser instead, so there we show the webcam. */
export async function openCamera(): Promise<PickedFile[]> {
  if (matchMedia('(pointer: coarse)').matches) return openSystemCamera();
  const stream = await navigator.mediaDevices.getUserMedia({ video: { width: { ideal: 1920 } } }).catch(explainCamera);
  if (!(stream instanceof MediaStream)) return [];
  const picture = await new Promise<Blob | null | undefined>((resolve) =>
    showDialog(<Webcam stream={stream} onDone={resolve} />),
  );
  showDialog(undefined);
  return picture ? [{ uri: URL.createObjectURL(picture), mime: picture.type }] : [];
}

const styles = StyleSheet.create((theme) => ({
  stage: { flex: 1, padding: theme.space.xs, backgroundColor: theme.colors.stage },
  shutter: { alignItems: 'center', padding: theme.space.lg },
}));
