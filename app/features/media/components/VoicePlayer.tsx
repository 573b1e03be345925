import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import Pause from 'lucide-react-native/icons/pause';
import { useEffect } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/toasts';
import { Txt } from '@/components/Txt';
import { useOnCovered } from '@/core/cover';
import { clockText } from '@/core/i18n/clock-text';
import { useTimelineItem } from '@/features/chat';
import { useMediaFile } from '../hooks/use-media-file';
import { useMediaTexts } from '../texts';
import { pauseNote, stopNote, usePlayback, type Note } from '../voice-playback';

function Sound({ uri }: { uri: string }) {
  const player = useAudioPlayer(uri, { updateInterval: 100 });
  const isPlaying = usePlayback((playback) => playback.isPlaying);
  const seek = usePlayback((playback) => playback.seek);
  const speed = usePlayback((playback) => playback.speed);

  useEffect(() => {
    let hasStarted = false;
    const listening = player.addListener(
      'playbackStatusUpdate',
      ({ currentTime, isBuffering, didJustFinish, error }) => {
        if (error) showToast({ text: useMediaTexts.now('cannotPlayNote'), isError: true });
        if (didJustFinish || error) return stopNote();
        // A browser's status says that it is not playing while it seeks, but the player itself knows better.
        const { playing } = player;
        if (playing) usePlayback.setState({ seconds: currentTime });
        // The system has paused it, as it does when headphones are pulled out.
        if (hasStarted && !playing && !isBuffering) pauseNote();
        hasStarted = playing;
      },
    );
    return () => listening.remove();
  }, [player]);
  useEffect(() => void (seek && player.seekTo(seek.seconds)), [player, seek]);
  useEffect(() => player.setPlaybackRate(speed, 'high'), [player, speed]);
  useEffect(() => {
    if (!isPlaying) return player.pause();
    void setAudioModeAsync({ playsInSilentMode: true });
    player.play();
  }, [player, isPlaying]);
  return null;
}

function ChosenNote({ note: { file, messageKey } }: { note: Note }) {
  const t = useMediaTexts();
  const { plain } = useMediaFile(file);
  const item = useTimelineItem(messageKey);
  const isGone = item !== undefined && item?.type !== 'message';
  const isPlaying = usePlayback((playback) => playback.isPlaying);
  const time = usePlayback(({ seconds }) => clockText(1000 * seconds));
  useEffect(() => void (isGone && stopNote()), [isGone]);
  return (
    <>
      {plain && <Sound uri={plain.uri} />}
      {isPlaying && (
        <View role="group" aria-label={t('playing')} style={styles.pill}>
          <IconButton icon={Pause} label={t('pause')} onPress={pauseNote} />
          <Txt size="small" color="onBar">{`${t('voice')} · ${time}`}</Txt>
        </View>
      )}
    </>
  );
}

/** Plays the open chat's voice note, and keeps Pause in reach wherever its bubble has scrolled to. */
export function VoicePlayer() {
  const note = usePlayback((playback) => playback.note);
  useOnCovered(pauseNote);
  useEffect(() => stopNote, []);
  return note && <ChosenNote key={note.file.key} note={note} />;
}

const styles = StyleSheet.create((theme) => ({
  pill: {
    position: 'absolute',
    top: theme.space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: theme.space.lg,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.bar,
  },
}));
