import { sourceOfBytes } from '@eme/client/core/files';
import type { VoiceFile } from './voice-file';

const SAMPLES_PER_SECOND = 22_050;
const KILOBITS_PER_SECOND = 32;

/** Browsers record Opus, which iOS cannot play, and not all of them can encode AAC. MP3 plays everywhere. */
export async function voiceFileOf(uri: string): Promise<VoiceFile> {
  const { Mp3Encoder } = await import('@breezystack/lamejs');
  const recorded = await (await fetch(uri)).arrayBuffer();
  const sound = (await new OfflineAudioContext(1, 1, SAMPLES_PER_SECOND).decodeAudioData(recorded)).getChannelData(0);
  const encoder = new Mp3Encoder(1, SAMPLES_PER_SECOND, KILOBITS_PER_SECOND);
  const frames: Blob[] = [];
  for (let at = 0; at < sound.length; at += SAMPLES_PER_SECOND) {
    const second = sound.subarray(at, at + SAMPLES_PER_SECOND);
    const samples = Int16Array.from(second, (sample) => 0x7fff * Math.max(-1, Math.min(1, sample)));
    frames.push(new Blob([new Uint8Array(encoder.encodeBuffer(samples))]));
    // The page gets a turn after each second of sound. A timer would be slowed in a tab that is hidden.
    await frames.at(-1)?.arrayBuffer();
  }
  const whole = await new Blob([...frames, new Uint8Array(encoder.flush())]).arrayBuffer();
  return { mime: 'audio/mpeg', source: sourceOfBytes(new Uint8Array(whole)) };
}
