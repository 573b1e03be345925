import { attempt } from '@eme/client/core/result';
import type { Attachment } from '@eme/client/features/media/attachment';
import { toBase64 } from '@eme/protocol/core/bytes';
import { MAX_VOICE_MS, WAVEFORM_BARS } from '@eme/protocol/features/media/file';
import { RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { explainPermission } from '@/components/explain-permission';
import { runAction, showProblem, showToast } from '@/components/toasts';
import { useIsInCall } from '@/core/cover';
import { useIsWatched } from '@/core/navigation/use-is-watched';
import { files } from '@/core/platform/files';
import { useMediaTexts } from '../texts';
import { voiceFileOf } from '../voice-file';
import { pauseNote } from '../voice-playback';

const OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000, isMeteringEnabled: true };
const TICK_MS = 100;
/** Anything shorter is a slip of the thumb. */
const MIN_VOICE_MS = 400;

/** The loudest moment of each stretch, as a share of the loudest of all. */
function waveformOf(decibels: number[]) {
  const levels = decibels.map((level) => 10 ** (level / 40));
  const loudest = Math.max(...levels, 0.01);
  const bars = Uint8Array.from({ length: WAVEFORM_BARS }, (_, bar) => {
    const from = Math.floor((bar * levels.length) / WAVEFORM_BARS);
    const stretch = levels.slice(from, from + Math.ceil(levels.length / WAVEFORM_BARS));
    return (255 * Math.max(0, ...stretch)) / loudest;
  });
  return toBase64(bars);
}

/** `held` ends when the finger lifts; `free` by its buttons; `stopped` records no more, and waits for them. */
type Phase = 'idle' | 'starting' | 'held' | 'free' | 'stopped';

export function useRecorder(send: (attachment: Attachment) => Promise<unknown>) {
  const t = useMediaTexts();
  const recorder = useAudioRecorder(OPTIONS);
  const isWatched = useIsWatched();
  const isInCall = useIsInCall();
  const [phase, setPhase] = useState<Phase>('idle');
  const [elapsedMs, setElapsedMs] = useState(0);
  const take = useRef({ isHeld: false, isLive: false, decibels: [] as number[] }).current;

  async function start(isHeld: boolean) {
    if (phase !== 'idle') return;
    if (isInCall) return showToast({ text: t('notInCall') });
    Object.assign(take, { isHeld, decibels: [] });
    pauseNote();
    setElapsedMs(0);
    setPhase('starting');
    const started = await attempt(async () => {
      if (!(await requestRecordingPermissionsAsync()).granted) throw new Error('The microphone was refused');
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      take.isLive = true;
    });
    // The finger may have lifted to answer the system's question.
    setPhase(started.ok ? (take.isHeld ? 'held' : 'free') : 'idle');
    if (!started.ok) await explainPermission(t('microphoneTitle'), t('microphoneHint'));
  }

  async function stop() {
    if (!take.isLive) return;
    take.isLive = false;
    await recorder.stop();
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }

  async function finish(keep: boolean) {
    take.isHeld = false;
    if (phase === 'idle' || phase === 'starting') return;
    setPhase('idle');
    const stopped = await attempt(() => stop().then(() => recorder.uri));
    if (!stopped.ok) return showProblem(stopped.problem);
    const uri = stopped.value;
    if (!uri) return;
    const look = { durationMs: Math.min(elapsedMs, MAX_VOICE_MS), waveform: waveformOf(take.decibels) };
    // A browser may still have to fetch its encoder. If that fails, the recording is kept for Retry.
    await runAction(() =>
      attempt(async () => {
        if (keep && elapsedMs >= MIN_VOICE_MS) await send({ kind: 'voice', ...look, ...(await voiceFileOf(uri)) });
        files.discard(uri);
      }),
    );
  }

  const tick = useEffectEvent(() => {
    const { durationMillis, metering = -160 } = recorder.getStatus();
    take.decibels.push(metering);
    setElapsedMs(Math.round(durationMillis));
    // Nothing is recorded behind another screen, where the user could forget it, or once a call rings.
    if (isWatched && !isInCall && durationMillis + TICK_MS < MAX_VOICE_MS) return;
    take.isHeld = false;
    setPhase('stopped');
    void stop();
  });
  useEffect(() => {
    const timer = phase === 'held' || phase === 'free' ? setInterval(() => tick(), TICK_MS) : undefined;
    return () => clearInterval(timer);
  }, [phase]);

  // Leaving the screen gives the microphone back. A layout effect ends before the recorder is released.
  const abandon = useEffectEvent(() => void finish(false));
  useLayoutEffect(() => () => abandon(), []);

  /** Lifting the finger sends, and sliding it away cancels. Neither touches a recording that a tap began. */
  const release = (keep: boolean) => take.isHeld && void finish(keep);

  return { phase, elapsedMs, start, finish, release };
}

export type Recorder = ReturnType<typeof useRecorder>;
