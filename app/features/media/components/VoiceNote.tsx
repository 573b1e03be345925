import { fromBase64 } from '@eme/protocol/core/bytes';
import { WAVEFORM_BARS, type LocalFile } from '@eme/protocol/features/media/file';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { clockText } from '@/core/i18n/clock-text';
import { useMediaFile } from '../hooks/use-media-file';
import { useMediaTexts } from '../texts';
import { changeSpeed, pauseNote, playNote, seekNote, usePlayback, type Note } from '../voice-playback';
import { FetchFailure, ProgressLine } from './transfer-parts';

const BAR_PITCH = 4;
const STEP = 0.1;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -STEP, ArrowRight: STEP };

interface WaveformProps {
  file: LocalFile;
  isOwn: boolean;
  share: number;
  onSeek: (share: number) => void;
  onMenu?: () => void;
}

function Waveform({ file, isOwn, share, onSeek, onMenu }: WaveformProps) {
  const t = useMediaTexts();
  const levels = file.waveform ? fromBase64(file.waveform) : new Uint8Array(WAVEFORM_BARS);
  // A key press has no place.
  const follow = ({ nativeEvent: { locationX } }: GestureResponderEvent) =>
    locationX >= 0 && onSeek(locationX / BAR_PITCH / WAVEFORM_BARS);
  const onKeyDown = ({ key }: { key: string }) => KEY_STEPS[key] && onSeek(share + KEY_STEPS[key]);
  return (
    <Pressable
      role="slider"
      accessible
      tabIndex={0}
      aria-label={t('position')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(share + (nativeEvent.actionName === 'increment' ? STEP : -STEP))
      }
      onPressIn={follow}
      onPressMove={follow}
      onLongPress={onMenu}
      {...{ onKeyDown }}
      style={styles.waveform}
    >
      {[...levels].map((level, index) => (
        <View key={index} style={styles.bar(Math.round(3 + level / 10), isOwn, index < share * WAVEFORM_BARS)} />
      ))}
    </Pressable>
  );
}

export function VoiceNote({ file, messageKey, isOwn, onMenu }: Note & Pick<WaveformProps, 'isOwn' | 'onMenu'>) {
  const t = useMediaTexts();
  const { plain, problem, retry } = useMediaFile(file);
  const isChosen = usePlayback(({ note }) => note?.file.key === file.key);
  const isPlaying = usePlayback((playback) => isChosen && playback.isPlaying);
  const seconds = usePlayback((playback) => (isChosen ? playback.seconds : 0));
  const speed = usePlayback((playback) => playback.speed);
  const speedText = `${speed.toLocaleString(useTranslation().i18n.language)}×`;
  const length = (file.durationMs ?? 0) / 1000;
  const note = { file, messageKey };

  if (problem) return <FetchFailure problem={problem} onRetry={retry} />;
  return (
    <View role="group" aria-label={t('voice')} style={styles.note}>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'pause' : 'play')}
        color={isOwn ? 'goldBright' : 'onGold'}
        fill={isOwn ? 'onGold' : 'gold'}
        disabled={!plain}
        onPress={() => (isPlaying ? pauseNote() : playNote(note))}
      />
      <Waveform
        file={file}
        isOwn={isOwn}
        onMenu={onMenu}
        share={Math.min(1, seconds / length || 0)}
        onSeek={(share) => plain && seekNote(note, length * Math.min(1, Math.max(0, share)))}
      />
      <Touchable aria-label={`${t('speed')}, ${speedText}`} onPress={changeSpeed} style={styles.speed}>
        <Txt size="small" weight="semibold" color={isOwn ? 'onGold' : 'text'}>
          {speedText}
        </Txt>
        <Txt size="caption" color={isOwn ? 'onGoldQuiet' : 'quiet'}>
          {clockText(1000 * (seconds || length))}
        </Txt>
      </Touchable>
      <ProgressLine file={file} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: theme.space.xs,
  },
  speed: { minWidth: theme.size.touch, minHeight: theme.size.touch, alignItems: 'center', justifyContent: 'center' },
  waveform: { height: theme.size.touch, flexDirection: 'row', alignItems: 'center', _web: { cursor: 'pointer' } },
  bar: (height: number, isOwn: boolean, isPlayed: boolean) => ({
    width: BAR_PITCH - 1.5,
    height,
    marginRight: 1.5,
    borderRadius: 2,
    opacity: isPlayed ? 1 : 0.45,
    pointerEvents: 'none',
    backgroundColor: isOwn ? theme.colors.onGold : theme.colors[isPlayed ? 'goldText' : 'text'],
  }),
}));
