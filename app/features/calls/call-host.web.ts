import type { CallHost } from './call-host-types';

const RING_CYCLE_MS = 2500;
const NOTES_HZ = [659, 831, 988, 831];
const NOTE_SECONDS = 0.22;

function chime(audio: AudioContext) {
  if (audio.state !== 'running') return;
  for (const [index, frequency] of NOTES_HZ.entries()) {
    const start = audio.currentTime + index * NOTE_SECONDS;
    const [tone, fade] = [new OscillatorNode(audio, { frequency }), new GainNode(audio)];
    fade.gain.setValueAtTime(0.2, start).exponentialRampToValueAtTime(0.001, start + 2 * NOTE_SECONDS);
    tone.connect(fade).connect(audio.destination);
    tone.start(start);
    tone.stop(start + 2 * NOTE_SECONDS);
  }
}

/** Browsers keep it silent until the page has been touched. */
function playRing() {
  const audio = new AudioContext();
  audio.onstatechange = () => chime(audio);
  const timer = setInterval(() => chime(audio), RING_CYCLE_MS);
  return () => {
    clearInterval(timer);
    void audio.close();
  };
}

/** A browser chooses where sound goes by itself. */
export const callHost: CallHost = { playRing, holdForCall: () => () => undefined };
